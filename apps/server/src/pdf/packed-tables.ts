import { type AnyRecord, type CollectionName, collectionNamed, Table } from '@shootday/core';

// A table's methods cannot cross to another process, so it travels as its records. Removed ones stay behind: the same
// templates run on phones, which never have them.
const PACKED = 'packed table';

const isPlain = (value: unknown): value is Record<string, unknown> => value?.constructor === Object;

function mapFields(value: unknown, convert: (field: unknown, key: string) => unknown): unknown {
  return isPlain(value)
    ? Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convert(field, key)]))
    : value;
}

export function packTables(source: unknown): unknown {
  return source instanceof Table ? { [PACKED]: source.all() } : mapFields(source, packTables);
}

export function unpackTables(source: unknown, name?: string): unknown {
  if (!isPlain(source) || !Array.isArray(source[PACKED])) return mapFields(source, unpackTables);
  const table = new Table<AnyRecord>(collectionNamed(name as CollectionName));
  for (const record of source[PACKED]) table.set(record.id, record);
  return table;
}
