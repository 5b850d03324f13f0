import type { AnyCollection } from './collection';
import type { StoredRecord } from './fields';
import { IndexedRecords, type IndexKey } from './indexed-records';

/** The records of one collection in one scope. Removed ones are left out. */
export interface Rows<R extends StoredRecord> {
  readonly collection: AnyCollection;
  readonly size: number;
  get(id: string | undefined): R | undefined;
  /** Only the server is sure to have a removed record. */
  getEvenRemoved(id: string): R | undefined;
  /** In no set order. The array keeps its identity until a record changes, so screens can memoise on it. */
  all(): readonly R[];
  where<F extends keyof R>(field: F, value: R[F]): R[];
  whereKey<Value>(key: (record: R) => Value, value: Value): R[];
}

const MAX_OWN_CHANGES = 64;
const stands = <R extends StoredRecord>(record: R | undefined): record is R => record !== undefined && !record.removed;

/**
 * A device copies a table for every action, so a copy must not cost more as the shoot grows. Copies share their records,
 * and each keeps its own few changes on top, until it has enough of them to take the records for itself.
 */
export class Table<R extends StoredRecord> implements Rows<R> {
  size = 0;
  private records = new IndexedRecords<R>();
  /** Present for as long as `records` is shared. */
  private changes: Map<string, R | undefined> | undefined;
  private changed: IndexedRecords<R> | undefined;
  private list: readonly R[] | undefined;

  constructor(readonly collection: AnyCollection) {}

  get(id: string | undefined): R | undefined {
    const record = id === undefined ? undefined : this.getEvenRemoved(id);
    return stands(record) ? record : undefined;
  }

  getEvenRemoved(id: string): R | undefined {
    return this.changes?.has(id) ? this.changes.get(id) : this.records.byId.get(id);
  }

  all(): readonly R[] {
    if (this.list) return this.list;
    const { records, changes } = this;
    const list: (R | undefined)[] = [...records.byId.values()].map((record) =>
      changes?.has(record.id) ? changes.get(record.id) : record,
    );
    for (const [id, record] of changes ?? []) if (!records.byId.has(id)) list.push(record);
    this.list = list.filter(stands);
    return this.list;
  }

  where<F extends keyof R>(field: F, value: R[F]): R[] {
    return this.whereKey(field, value);
  }

  whereKey(field: IndexKey<R>, value: unknown): R[] {
    const { records, changes } = this;
    if (!changes?.size) return records.where(field, value);
    this.changed ??= new IndexedRecords(new Map([...changes].filter(([, record]) => record) as [string, R][]));
    return records
      .where(field, value)
      .filter(({ id }) => !changes.has(id))
      .concat(this.changed.where(field, value));
  }

  /** Without a record, forgets that the id ever existed. */
  set(id: string, record: R | undefined): void {
    this.size += Number(stands(record)) - Number(stands(this.getEvenRemoved(id)));
    this.list = undefined;
    (this.changes ?? this.records).set(id, record);
    this.changed?.set(id, record);
    if (!this.changes || this.changes.size <= MAX_OWN_CHANGES) return;

    this.records = new IndexedRecords(new Map(this.records.byId));
    for (const change of this.changes) this.records.set(...change);
    this.changes = undefined;
    this.changed = undefined;
  }

  copy(): Table<R> {
    this.changes ??= new Map();
    const copy = new Table<R>(this.collection);
    copy.size = this.size;
    copy.records = this.records;
    copy.changes = new Map(this.changes);
    return copy;
  }
}
