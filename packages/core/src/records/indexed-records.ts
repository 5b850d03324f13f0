import type { StoredRecord } from './fields';

type Index<R> = Map<unknown, Map<string, R>>;

function file<R extends StoredRecord>(index: Index<R>, value: unknown, record: R): void {
  const group = index.get(value);
  if (group) group.set(record.id, record);
  else index.set(value, new Map([[record.id, record]]));
}

/** Records by id, and by any field that has been asked for. An index is built on first use and then kept current. */
export class IndexedRecords<R extends StoredRecord> {
  private readonly indexes = new Map<PropertyKey, Index<R>>();

  constructor(readonly byId = new Map<string, R>()) {}

  where<F extends keyof R>(field: F, value: R[F]): R[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const record of this.byId.values()) if (!record.removed) file(index, record[field], record);
      this.indexes.set(field, index);
    }
    const group = index.get(value);
    return group ? [...group.values()] : [];
  }

  set(id: string, record: R | undefined): void {
    const before = this.byId.get(id);
    const after = record?.removed ? undefined : record;
    for (const [key, index] of this.indexes) {
      const field = key as keyof R;
      if (before && (!after || before[field] !== after[field])) index.get(before[field])?.delete(id);
      if (after) file(index, after[field], after);
    }
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
  }
}
