import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { ChangeStream } from 'mongodb';
import type { CounterDocument } from '../database/database';
import type { CachedScope } from './cached-scope';
import { Ledger, type LedgerOptions } from './ledger';

const RECORDS_CACHED = 400_000;
// What an empty scope's tables weigh, in records.
const SCOPE_OVERHEAD = 30;

/** Every workspace's ledger in this process, under one bound on memory. */
export class Ledgers {
  private readonly ledgers = new Map<string, Ledger>();
  private readonly recent = new LRUCache<CachedScope, { ledger: Ledger }>({
    maxSize: RECORDS_CACHED,
    dispose: ({ ledger }, scope, reason) => reason === 'evict' && ledger.evict(scope),
  });
  private stream: ChangeStream<CounterDocument> | undefined;
  private closed = false;

  constructor(private readonly options: LedgerOptions) {}

  /** It may lag another process by a moment. That is safe to write through, since a commit checks the counter. */
  of(workspaceId: string): Ledger {
    const ledger: Ledger =
      this.ledgers.get(workspaceId) ??
      new Ledger(workspaceId, this.options, (scope) =>
        this.recent.set(scope, { ledger }, { size: Math.min(RECORDS_CACHED, scope.size + SCOPE_OVERHEAD) }),
      );
    this.ledgers.set(workspaceId, ledger);
    return ledger;
  }

  async exists(workspaceId: string): Promise<boolean> {
    return (
      this.ledgers.has(workspaceId) ||
      (await this.options.database.counters.findOne({ _id: workspaceId, workspaceId })) !== null
    );
  }

  /** A ledger that holds every commit made before this call, by any process. */
  async current(workspaceId: string): Promise<Ledger> {
    const ledger = this.of(workspaceId);
    await ledger.catchUp();
    return ledger;
  }

  /** Passes other processes' commits on to the devices that are connected to this one. */
  followOtherProcesses(): void {
    void (async () => {
      while (!this.closed) {
        await this.follow().catch((err) => this.closed || this.options.log.warn({ err }, 'change stream lost'));
        await sleep(SECOND, undefined, { ref: false });
      }
    })();
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([this.stream?.close(), ...[...this.ledgers.values()].map((ledger) => ledger.idle())]);
  }

  private async follow(): Promise<void> {
    const { counters, db } = this.options.database;
    const { operationTime } = await db.command({ ping: 1 });
    // Whatever was committed while there was no stream is fetched here, and all that follows comes through it.
    await Promise.all([...this.ledgers.values()].map((ledger) => ledger.audience.size > 0 && ledger.catchUp()));
    if (this.closed) return;
    this.stream = counters.watch(
      [{ $match: { 'updateDescription.updatedFields.stamp': { $not: new RegExp(`^${this.options.writer}`) } } }],
      { startAtOperationTime: operationTime },
    );
    for await (const change of this.stream) {
      if (change.operationType !== 'update') continue;
      const ledger = this.ledgers.get(change.documentKey._id);
      if (!ledger?.audience.size) continue;
      ledger.catchUp(change.updateDescription.updatedFields?.version).catch((err) => {
        this.options.log.warn({ err }, 'could not catch up');
        ledger.audience.dismiss();
      });
    }
  }
}
