import { emptyTables, type Tables, WorkingCopy } from '@shootday/core';
import type { Versioned } from './stored-records';

/** One scope in memory. Readers see `tables`, which change only after a commit. Actions run on `workingCopy`. */
export class CachedScope {
  readonly tables: Tables = emptyTables();
  /** The last version that changed it, which is what its cursor names. */
  version = 0;
  private readonly entries = new Map<string, Versioned>();
  private working: WorkingCopy | undefined;

  constructor(readonly scope: string) {}

  get size(): number {
    return this.entries.size;
  }

  /** It outlives a commit, which brings `tables` level with it, so a write never copies a table again. */
  get workingCopy(): WorkingCopy {
    this.working ??= new WorkingCopy(this.scope, this.tables);
    return this.working;
  }

  discardWorkingCopy(): void {
    this.working = undefined;
  }

  absorb(entry: Versioned): void {
    const { collection, record, version } = entry;
    this.tables[collection].set(record.id, record);
    this.entries.set(`${collection}/${record.id}`, entry);
    this.version = Math.max(this.version, version);
  }

  changedSince(version: number): Versioned[] {
    return version >= this.version ? [] : [...this.entries.values()].filter((entry) => entry.version > version);
  }
}
