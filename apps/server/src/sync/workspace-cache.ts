import { asWorkspace, groupBy, Refusal, WORKSPACE } from '@shootday/core';
import pLimit from 'p-limit';
import type { CounterDocument, WholeDatabase } from '../database/database';
import { CachedScope } from './cached-scope';
import { type Checkpointer, FIRST_EPOCH } from './checkpointer';
import { latestRecords, readSnapshot, type Settled } from './snapshot';
import type { Versioned } from './stored-records';
import { Subscribers } from './subscribers';

export const busy = (): Refusal => new Refusal('unavailable', 'The server is busy. Try again.');

/** One workspace's scopes in memory. Commits and catching up take turns, so each scope is always as of `version`. */
export class WorkspaceCache {
  version = 0;
  counter: Partial<CounterDocument> & { epoch: string } = { epoch: FIRST_EPOCH };
  readonly scopes = new Map<string, CachedScope>();
  readonly subscribers = new Subscribers();
  readonly inTurn = pLimit(1);
  private readonly oneReadAtATime = pLimit(1);
  /** The scope that is being read for a reader, and the last version that may have changed it. */
  private reading: { scope: string; changedAt: number } | undefined;

  constructor(
    private readonly workspaceId: string,
    private readonly database: WholeDatabase,
    private readonly checkpointer: Checkpointer,
    private readonly onUse: (scope: CachedScope) => void,
  ) {}

  /** What cursors begin with. A restore or an upgrade changes it, so that devices pull afresh. */
  get cursorEpoch(): string {
    return `${this.counter.epoch}-${Object.keys(this.counter.upgrades ?? {}).length}`;
  }

  async get(scope: string): Promise<CachedScope> {
    const cached = this.scopes.get(scope) ?? (await this.oneReadAtATime(() => this.readBesideCommits(scope)));
    if (!cached) throw new Error('A scope was loaded but not cached.');
    this.onUse(cached);
    return cached;
  }

  evict(cached: CachedScope): void {
    void this.inTurn(() => this.scopes.get(cached.scope) === cached && this.scopes.delete(cached.scope));
  }

  /** Call it in turn. */
  async load(scopes: string[]): Promise<void> {
    if ([WORKSPACE, ...scopes].some((scope) => !this.scopes.has(scope))) await this.refresh(scopes);
  }

  /** Takes in other processes' commits, and loads these scopes. Call it in turn. */
  async refresh(wanted: string[] = []): Promise<void> {
    const whole = [...new Set([WORKSPACE, ...wanted])].filter((scope) => !this.scopes.has(scope));
    const held = [...this.scopes.keys()];
    const since = held.length > 0 || this.subscribers.size > 0 || this.reading ? this.version : undefined;
    const snapshot = await readSnapshot(this.database, this.workspaceId, { whole, held, since });
    const { counter, version, recent, settled } = snapshot;
    // A primary that was just elected may answer from a moment ago.
    if (version < this.version) throw busy();

    const loaded = new Map(whole.map((scope) => [scope, new CachedScope(scope)]));
    const changed = latestRecords(snapshot, (scope) => loaded.get(scope) ?? this.scopes.get(scope));
    for (const entry of changed) loaded.get(entry.scope)?.absorb(entry);
    for (const [scope, cached] of loaded) {
      this.scopes.set(scope, cached);
      this.onUse(cached);
    }
    if (version === this.version) return;
    this.counter = counter ?? this.counter;
    this.checkpointer.add(recent, counter?.version);
    this.discardWorkingCopies();
    this.advance(
      version,
      changed.filter(({ scope }) => !loaded.has(scope)),
      settled,
    );
  }

  /** Brings the cache to a committed version, and tells the devices that are watching. */
  advance(version: number, records: Versioned[], settled: Settled[]): void {
    const { reading } = this;
    this.version = version;
    if (reading)
      reading.changedAt =
        settled.findLast(({ scopes }) => scopes.includes(reading.scope))?.version ?? reading.changedAt;
    const ranges = [...groupBy(records, ({ scope }) => scope)].flatMap(([scope, entries]) => {
      const cached = this.scopes.get(scope);
      if (!cached) return [];
      const from = cached.version;
      for (const entry of entries) cached.absorb(entry);
      this.onUse(cached);
      return [{ cached, from, entries }];
    });
    if (this.subscribers.size === 0) return;
    const tables = this.scopes.get(WORKSPACE)?.tables;
    const workspace = tables && asWorkspace(tables);
    if (workspace) this.subscribers.publish({ epoch: this.cursorEpoch, workspace, ranges, settled });
  }

  discardWorkingCopies(): void {
    for (const cached of this.scopes.values()) cached.discardWorkingCopy();
  }

  /** Commits go on during the read. Only if one of them changed this scope is it read again, in turn. */
  private async readBesideCommits(scope: string): Promise<CachedScope | undefined> {
    if (!this.scopes.has(WORKSPACE)) await this.inTurn(() => this.load([scope]));
    if (this.scopes.has(scope)) return this.scopes.get(scope);
    const reading = { scope, changedAt: this.version };
    this.reading = reading;
    try {
      const snapshot = await readSnapshot(this.database, this.workspaceId, { whole: [scope], held: [] });
      const cached = new CachedScope(scope);
      for (const entry of latestRecords(snapshot, (each) => (each === scope ? cached : undefined)))
        cached.absorb(entry);
      return await this.inTurn(async () => {
        if (snapshot.version > this.version) await this.refresh();
        if (reading.changedAt > snapshot.version) await this.load([scope]);
        else if (!this.scopes.has(scope)) this.scopes.set(scope, cached);
        return this.scopes.get(scope);
      });
    } finally {
      this.reading = undefined;
    }
  }
}
