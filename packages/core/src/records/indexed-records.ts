import type { StoredRecord } from './fields';

type Index<R> = Map<unknown, Map<string, R>>;

/** A field, or a function of the record. A function is known by its identity, so it must be made once. */
export type IndexKey<R> = keyof R | ((record: R) => unknown);

const keyValue = <R>(record: R, key: IndexKey<R>): unknown => (typeof key === 'function' ? key(record) : record[key]);

function insert<R extends StoredRecord>(index: Index<R>, value: unknown, record: R): void {
  const group = index.get(value);
  if (group) group.set(record.id, record);
  else index.set(value, new Map([[record.id, record]]));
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
    return group ? [...group.values()] : [];
  }

  set(id: string, record: R | undefined): void {
    const before = this.byId.get(id);
    const after = record?.removed ? undefined : record;
    for (const [anyKey, index] of this.indexes ?? []) {
      const key = anyKey as IndexKey<R>;
      if (before && (!after || keyValue(before, key) !== keyValue(after, key)))
        index.get(keyValue(before, key))?.delete(id);
      if (after) insert(index, keyValue(after, key), after);
    }
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
  }
}
