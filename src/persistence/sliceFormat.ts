import type { ZodType } from 'zod';

export interface ParsedSlice<State> {
  /** The valid part of the stored data. Undefined selects the initial state. */
  state: State | undefined;
  /** False if any stored data is missing from `state`. */
  isComplete: boolean;
}

export type StateParser<State> = (
  fields: Record<string, unknown>,
) => ParsedSlice<State>;

/** How one Redux slice is stored. */
export interface SliceFormat<State> {
  key: string;
  /** Raising it requires a migration from every earlier version. */
  version: number;
  /** The delay per changed top-level field before a write. */
  throttleMs?: number;
  /** Each stored field has a storage key of its own. The default is the state's top-level fields. */
  toStoredFields?: (state: State) => Record<string, unknown>;
  parseState: StateParser<State>;
}

/** Creates a parser that accepts or rejects a slice as a whole. */
export function createSchemaParser<State>(
  schema: ZodType<State>,
): StateParser<State> {
  return fields => {
    const { data, success } = schema.safeParse(fields);
    return { state: data, isComplete: success };
  };
}
