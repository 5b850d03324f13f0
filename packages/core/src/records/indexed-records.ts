import type { StoredRecord } from './fields';

/** Most values have one record, which is kept bare: a map for each would outweigh the records. */
type Index<R> = Map<unknown, R | Map<string, R>>;

/** A field, or a function of the record. A function is known by its identity, so it must be made once. */
export type IndexKey<R> = keyof R | ((record: R) => unknown);

const keyValue = <R>(record: R, key: IndexKey<R>): unknown => (typeof key === 'function' ? key(record) : record[key]);

function insert<R extends StoredRecord>(index: Index<R>, value: unknown, record: R): void {
  const group = index.get(value);
  if (group instanceof Map) group.set(record.id, record);
  else if (!group || group.id === record.id) index.set(value, record);
  else index.set(value, new Map<string, R>().set(group.id, group).set(record.id, record));
}

function remove<R>(index: Index<R>, value: unknown, id: string): void {
  const group = index.get(value);
  if (group instanceof Map) group.delete(id);
  else index.delete(value);
}

/** Records by id, and by any key that has been asked for. An index is built on first use and then kept current. */
export class IndexedRecords<R extends StoredRecord> {
  private indexes: Map<unknown, Index<R>> | undefined;

  constructor(readonly byId = new Map<string, R>()) {}

  where(key: IndexKey<R>, value: unknown): R[] {
    this.indexes ??= new Map();
    let index = this.indexes.get(key);
    if (!index) {
      index = new Map();
      for (const record of this.byId.values()) if (!record.removed) insert(index, keyValue(record, key), record);
      this.indexes.set(key, index);
    }
    const group = index.get(value);
    if (group instanceof Map) return [...group.values()];
    return group ? [group] : [];
  }

  set(id: string, record: R | undefined): void {
    const before = this.byId.get(id);
    const after = record?.removed ? undefined : record;
    for (const [anyKey, index] of this.indexes ?? []) {
      const key = anyKey as IndexKey<R>;
      if (before && !before.removed && (!after || keyValue(before, key) !== keyValue(after, key)))
        remove(index, keyValue(before, key), id);
      if (after) insert(index, keyValue(after, key), after);
    }
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
  }
}
