import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { ChangeStream } from 'mongodb';
import type { LogDocument } from '../database/database';
import type { CachedScope } from './cached-scope';
import { WorkspaceLog, type WorkspaceLogOptions } from './workspace-log';

const RECORDS_CACHED = 400_000;
// What an empty scope's tables weigh, in records.
const SCOPE_OVERHEAD = 30;

/** Every workspace's log in this process, under one bound on memory. */
export class WorkspaceLogs {
  private readonly workspaceLogs = new Map<string, WorkspaceLog>();
  private readonly recent: LRUCache<CachedScope, { workspaceLog: WorkspaceLog }>;
  private stream: ChangeStream<LogDocument> | undefined;
  private closed = false;

  constructor(
    private readonly options: WorkspaceLogOptions,
    recordsCached = RECORDS_CACHED,
  ) {
    this.recent = new LRUCache({
      maxSize: recordsCached,
      dispose: ({ workspaceLog }, scope, reason) => reason === 'evict' && workspaceLog.cache.evict(scope),
    });
  }

  /** It may lag another process by a moment. That is safe to write through, since the log refuses a stale commit. */
  of(workspaceId: string): WorkspaceLog {
    const workspaceLog: WorkspaceLog =
      this.workspaceLogs.get(workspaceId) ??
      new WorkspaceLog(workspaceId, this.options, (scope) =>
        this.recent.set(scope, { workspaceLog }, { size: Math.min(this.recent.maxSize, scope.size + SCOPE_OVERHEAD) }),
      );
    this.workspaceLogs.set(workspaceId, workspaceLog);
    return workspaceLog;
  }

  async exists(workspaceId: string): Promise<boolean> {
    return (
      this.workspaceLogs.has(workspaceId) ||
      (await this.options.database.counters.findOne({ _id: workspaceId, workspaceId })) !== null
    );
  }

  /** A log that holds every commit made before this call, by any process. */
  async current(workspaceId: string): Promise<WorkspaceLog> {
    const workspaceLog = this.of(workspaceId);
    await workspaceLog.catchUp();
    return workspaceLog;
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
    await Promise.all([
      this.stream?.close(),
      ...[...this.workspaceLogs.values()].map((workspaceLog) => workspaceLog.close()),
    ]);
  }

  private async follow(): Promise<void> {
    const { log, db } = this.options.database;
    const { operationTime } = await db.command({ ping: 1 });
    // Whatever was committed while there was no stream is fetched here, and all that follows comes through it.
    await Promise.all(
      [...this.workspaceLogs.values()].map(
        (workspaceLog) => workspaceLog.cache.subscribers.size > 0 && workspaceLog.catchUp(),
      ),
    );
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
      const workspaceLog = this.workspaceLogs.get(change.fullDocument.workspaceId);
      if (!workspaceLog?.cache.subscribers.size) continue;
      workspaceLog.catchUp(change.fullDocument.version).catch((err) => {
        this.options.log.warn({ err }, 'could not catch up');
        workspaceLog.cache.subscribers.dismiss();
      });
    }
  }
}
