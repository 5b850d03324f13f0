import { dequal } from 'dequal/lite';
import type { AnyCollection } from './collection';
import type { StoredRecord } from './fields';
import { Refusal } from './refusal';
import type { Rows, Table } from './table';

/** How an action reads and changes one collection. */
export class Editor<R extends StoredRecord> implements Rows<R> {
  constructor(
    readonly collection: AnyCollection,
    private readonly table: () => Table<R>,
    private readonly write: (record: R, before: R | undefined) => void,
    private readonly announce: (record: R) => void,
  ) {}

  get size(): number {
    return this.table().size;
  }

  get(id: string | undefined): R | undefined {
    return this.table().get(id);
  }

  getEvenRemoved(id: string): R | undefined {
    return this.table().getEvenRemoved(id);
  }

  all(): readonly R[] {
    return this.table().all();
  }

  where<F extends keyof R>(field: F, value: R[F]): R[] {
    return this.table().where(field, value);
  }

  whereKey<Value>(key: (record: R) => Value, value: Value): R[] {
    return this.table().whereKey(key, value);
  }

  require(id: string): R {
    const record = this.get(id);
    if (!record) throw new Refusal('not_found', `That ${this.collection.noun} is not there. It may have been removed.`);
    return record;
  }

  /** Like `require`, but a removed record comes back, flagged: what happened on set outranks a removal. */
  bringBack(id: string): R {
    const record = this.getEvenRemoved(id);
    return record?.removed ? this.put({ ...record, removed: undefined, broughtBack: true }) : this.require(id);
  }

  add(record: R): R {
    if (this.getEvenRemoved(record.id))
      throw new Refusal('exists', `Another ${this.collection.noun} already has that id.`);
    return this.put(record);
  }

  /** A field set to `undefined` is cleared. */
  update(id: string, fields: Partial<R>): R {
    // A spread that gains fields is five times slower in Node 20.
    return this.put(Object.assign({}, this.require(id), fields));
  }

  remove(id: string): void {
    this.put({ ...this.require(id), removed: true });
  }

  /** Writes a record so that triggers meet it as if it had just come back. */
  rewrite(record: R): void {
    this.announce(this.put(record));
  }

  put(fields: R): R {
    const record = {} as R;
    for (const field in fields) if (fields[field] !== undefined) record[field] = fields[field];
    const before = this.getEvenRemoved(record.id);
    if (!dequal(before, record)) this.write(record, before);
    return record;
  }
}
