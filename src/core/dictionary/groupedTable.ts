export type Group<Entry> = readonly Entry[];

export type Bucket<Entry> = Readonly<Record<string, Group<Entry>>>;

/**
 * An immutable two-level table. An update copies one bucket and one group, so
 * its cost hardly depends on the entry count, and every other bucket and group
 * keeps its identity for memoisation and for incremental serialisation.
 */
export type GroupedTable<Entry> = Readonly<Record<string, Bucket<Entry>>>;

export interface GroupAddress {
  bucketKey: string;
  groupKey: string;
}

/** Keeps keys such as "constructor" apart from `Object.prototype` and from storage metadata. */
const KEY_PREFIX = ':';

const EMPTY_BUCKET: Bucket<never> = {};
const EMPTY_GROUP: Group<never> = [];

export function getBucket<Entry>(
  table: GroupedTable<Entry>,
  bucketKey: string,
): Bucket<Entry> {
  return table[KEY_PREFIX + bucketKey] ?? EMPTY_BUCKET;
}

export function getGroup<Entry>(
  table: GroupedTable<Entry>,
  { bucketKey, groupKey }: GroupAddress,
): Group<Entry> {
  return getBucket(table, bucketKey)[KEY_PREFIX + groupKey] ?? EMPTY_GROUP;
}

/** An empty `group` removes its key, which can be a typed word. */
export function setGroup<Entry>(
  table: GroupedTable<Entry>,
  { bucketKey, groupKey }: GroupAddress,
  group: Group<Entry>,
): GroupedTable<Entry> {
  const bucket = { ...getBucket(table, bucketKey) };
  if (group.length === 0) {
    delete bucket[KEY_PREFIX + groupKey];
  } else {
    bucket[KEY_PREFIX + groupKey] = group;
  }
  return { ...table, [KEY_PREFIX + bucketKey]: bucket };
}

export function listBuckets<Entry>(
  table: GroupedTable<Entry>,
): Bucket<Entry>[] {
  return Object.values(table);
}

export function listEntries<Entry>(table: GroupedTable<Entry>): Entry[] {
  return listBuckets(table).flatMap(bucket => Object.values(bucket).flat());
}

export function createTable<Entry>(
  entries: Iterable<Entry>,
  getAddress: (entry: Entry) => GroupAddress,
): GroupedTable<Entry> {
  const table: Record<string, Record<string, Entry[]>> = {};
  for (const entry of entries) {
    const { bucketKey, groupKey } = getAddress(entry);
    const bucket = (table[KEY_PREFIX + bucketKey] ??= {});
    const group = (bucket[KEY_PREFIX + groupKey] ??= []);
    group.push(entry);
  }
  return table;
}

/** Buckets without a removed entry keep their identity, so they are not written again. */
export function removeEntries<Entry>(
  table: GroupedTable<Entry>,
  isRemoved: (entry: Entry) => boolean,
): GroupedTable<Entry> {
  const changedBuckets = Object.entries(table)
    .filter(([, bucket]) =>
      Object.values(bucket).some(group => group.some(isRemoved)),
    )
    .map(([bucketKey, bucket]) => {
      const groups = Object.entries(bucket)
        .map(
          ([groupKey, group]) =>
            [groupKey, group.filter(entry => !isRemoved(entry))] as const,
        )
        .filter(([, group]) => group.length > 0);
      return [bucketKey, Object.fromEntries(groups)];
    });
  return { ...table, ...Object.fromEntries(changedBuckets) };
}
