import { z } from 'zod';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import { INPUT_MODES } from '../../src/core/settings/preferences';
import { toKeyId } from './touchSimulator';

const MAX_STROKE_DURATION_MS = 60_000;

const NAMED_KEYS = ['space', 'shift', 'mode', 'backspace', 'action'] as const;

const keySchema = z.union(
  [z.enum(NAMED_KEYS), z.enum([...'0123456789*#']).transform(toKeyId)],
  {
    error: `expected 0-9, *, #, ${NAMED_KEYS.join(', ')}`,
  },
);

/** A finger can slide a little past the screen's edge. */
const coordinateSchema = z.number().min(-1).max(2);

const touchSamplesSchema = z
  .array(
    z.tuple([
      coordinateSchema,
      coordinateSchema,
      z.number().min(0).max(MAX_STROKE_DURATION_MS),
    ]),
  )
  .min(1)
  .refine(
    samples =>
      samples.every(
        ([, , timeMs], index) => index === 0 || timeMs >= samples[index - 1][2],
      ),
    'expected times in ascending order',
  );

const stepFields = {
  tapKeys: z.string().regex(/^[0-9*#]*$/, 'expected only 0-9, * and #'),
  pressKey: keySchema,
  longPressKey: keySchema,
  waitMs: z.number().min(0),
  insertSymbol: z.string().min(1),
  selectCandidate: z.string(),
  touchSamples: touchSamplesSchema,
  setText: z.string(),
};

const stepSchema = z
  .object(stepFields)
  .partial()
  .refine(
    step => Object.keys(step).length === 1,
    `expected exactly one of ${Object.keys(stepFields).join(', ')}`,
  );

const scenarioSchema = z.object({
  languages: z.array(z.enum(LANGUAGE_CODES)),
  mode: z.enum(INPUT_MODES).default('t9'),
  inputType: z
    .enum(['text', 'password', 'email', 'uri', 'number', 'phone'])
    .default('text'),
  autoCapitalize: z.boolean().default(false),
  text: z.string().default(''),
  personalWords: z.array(z.string()).default([]),
  aliases: z.record(z.string(), z.string()).default({}),
  steps: z.array(stepSchema),
});

export type Step = z.infer<typeof stepSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws an error that names the first invalid field. */
export function parseScenario(line: string): Scenario {
  const result = scenarioSchema.safeParse(JSON.parse(line));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${z.core.toDotPath(path) || 'scenario'}: ${message}`);
  }
  return result.data;
}
