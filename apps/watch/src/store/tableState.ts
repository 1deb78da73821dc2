import type { Reducer } from '@reduxjs/toolkit';
import type { GroupedTable } from '../../../../src/core/dictionary/groupedTable';

/** redux-persist copies a slice's top-level fields on every action, so the buckets are one level down. */
export interface TableState<Entry> {
  table: GroupedTable<Entry>;
}

export function nestTable<Entry>(
  reducer: Reducer<GroupedTable<Entry>>,
): Reducer<TableState<Entry>> {
  return (state, action) => {
    const table = reducer(state?.table, action);
    return table === state?.table ? state : { table };
  };
}

/** Gives each bucket a storage key of its own, beside redux-persist's metadata. */
export function flattenTable<Entry>({
  table,
  ...metadata
}: TableState<Entry>): Record<string, unknown> {
  return { ...metadata, ...table };
}
