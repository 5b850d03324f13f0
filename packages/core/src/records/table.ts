import type { StoredRecord } from './fields';

/** The records of one collection in one scope. Removed ones are left out. */
export interface Rows<R extends StoredRecord> {
  readonly size: number;
  get(id: string | undefined): R | undefined;
  /** In no set order. The array keeps its identity until a record changes, so screens can memoise on it. */
  all(): readonly R[];
  where<F extends keyof R>(field: F, value: R[F]): R[];
}

type Index<R> = Map<unknown, Map<string, R>>;

function file<R extends StoredRecord>(index: Index<R>, value: unknown, record: R): void {
  index.set(value, (index.get(value) ?? new Map<string, R>()).set(record.id, record));
}

export class Table<R extends StoredRecord> implements Rows<R> {
  private list: readonly R[] | undefined;
  // Built on first use and then kept current, so that an action's cost does not grow with the shoot.
  private readonly indexes = new Map<PropertyKey, Index<R>>();

  constructor(
    private readonly live = new Map<string, R>(),
    private readonly removed = new Map<string, R>(),
  ) {}

  get size(): number {
    return this.live.size;
  }

  get(id: string | undefined): R | undefined {
    return id === undefined ? undefined : this.live.get(id);
  }

  getEvenRemoved(id: string): R | undefined {
    return this.live.get(id) ?? this.removed.get(id);
  }

  all(): readonly R[] {
    this.list ??= [...this.live.values()];
    return this.list;
  }

  where<F extends keyof R>(field: F, value: R[F]): R[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const record of this.live.values()) file(index, record[field], record);
      this.indexes.set(field, index);
    }
    return [...(index.get(value)?.values() ?? [])];
  }

  /** Without a record, forgets that the id ever existed. */
  set(id: string, record: R | undefined): void {
    const before = this.live.get(id);
    const after = record?.removed ? undefined : record;
    for (const [field, index] of this.indexes) {
      if (before) index.get(before[field as keyof R])?.delete(id);
      if (after) file(index, after[field as keyof R], after);
    }
    if (after) this.live.set(id, after);
    else this.live.delete(id);
    if (record?.removed) this.removed.set(id, record);
    else this.removed.delete(id);
    this.list = undefined;
  }

  copy(): Table<R> {
    return new Table(new Map(this.live), new Map(this.removed));
  }
}
