import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { ChangeStream } from 'mongodb';
import type { LogDocument } from '../database/database';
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
  private stream: ChangeStream<LogDocument> | undefined;
  private closed = false;

  constructor(private readonly options: LedgerOptions) {}

  /** It may lag another process by a moment. That is safe to write through, since the log refuses a stale commit. */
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
    await Promise.all([this.stream?.close(), ...[...this.ledgers.values()].map((ledger) => ledger.close())]);
  }

  private async follow(): Promise<void> {
    const { log, db } = this.options.database;
    const { operationTime } = await db.command({ ping: 1 });
    // Whatever was committed while there was no stream is fetched here, and all that follows comes through it.
    await Promise.all([...this.ledgers.values()].map((ledger) => ledger.audience.size > 0 && ledger.catchUp()));
    if (this.closed) return;
    this.stream = log.watch(
      [
        { $match: { operationType: 'insert', 'fullDocument.writer': { $ne: this.options.writer } } },
        { $project: { operationType: 1, 'fullDocument.workspaceId': 1, 'fullDocument.version': 1 } },
      ],
      { startAtOperationTime: operationTime },
    );
    for await (const change of this.stream) {
      if (change.operationType !== 'insert') continue;
      const ledger = this.ledgers.get(change.fullDocument.workspaceId);
      if (!ledger?.audience.size) continue;
      ledger.catchUp(change.fullDocument.version).catch((err) => {
        this.options.log.warn({ err }, 'could not catch up');
        ledger.audience.dismiss();
      });
    }
  }
}
