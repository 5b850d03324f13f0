import { type CollectionName, groupBy, SECOND } from '@shootday/core';
import type { ClientSession } from 'mongodb';
import pLimit from 'p-limit';
import type { WholeDatabase } from '../database/database';
import { type LogRow, patchesIn, writesIn } from './log-rows';
import { merged, toWrite } from './patches';

export const FIRST_EPOCH = '1';
const LAG_MS = SECOND;

interface CheckpointerOptions {
  database: WholeDatabase;
  onJobs?(): void;
  onFault?(error: unknown): void;
}

/** Copies one workspace's log rows into the records and jobs, many at a time. The counter says how far it has got. */
export class Checkpointer {
  private reached = 0;
  private rows: LogRow[] = [];
  private timer: NodeJS.Timeout | undefined;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly workspaceId: string,
    private readonly options: CheckpointerOptions,
  ) {}

  /** Rows that another process logged come with the counter's version, since that process may have died. */
  add(rows: readonly LogRow[], reached = 0): void {
    const last = this.rows.at(-1)?.version ?? this.reached;
    this.reached = Math.max(this.reached, reached);
    for (const row of rows) if (row.version > last) this.rows.push(row);
    this.runSoon();
  }

  lags(name: CollectionName): boolean {
    return this.rows.some((row) => patchesIn(row).some(({ collection }) => collection === name));
  }

  /** Returns the version that the records have reached. */
  run(): Promise<number> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      const rows = [...this.rows];
      const version = rows.at(-1)?.version ?? 0;
      if (version > this.reached)
        await this.options.database.client.withSession((session) =>
          session.withTransaction(() => this.write(session, rows, version), {
            readConcern: { level: 'snapshot' },
            writeConcern: { w: 'majority', journal: true },
          }),
        );
      if (rows.some((row) => writesIn(row).jobs.length > 0)) this.options.onJobs?.();
      this.rows = this.rows.slice(rows.length);
      this.reached = Math.max(this.reached, version);
      return this.reached;
    });
  }

  /** Like `run`, but a failure is reported, and tried again later. */
  async tryToRun(): Promise<void> {
    try {
      await this.run();
    } catch (error) {
      this.options.onFault?.(error);
      this.runSoon();
    }
  }

  private runSoon(): void {
    if (this.rows.length > 0) this.timer ??= setTimeout(() => this.tryToRun(), LAG_MS).unref();
  }

  private async write(session: ClientSession, rows: LogRow[], version: number): Promise<void> {
    const { workspaceId } = this;
    const { counters, records, jobs, log } = this.options.database;
    const counter = await counters.findOneAndUpdate(
      { _id: workspaceId, workspaceId },
      { $max: { version }, $setOnInsert: { epoch: FIRST_EPOCH } },
      { session, upsert: this.reached === 0, returnDocument: 'before' },
    );
    // Another process may have written some of them, or more.
    const due = rows.filter((row) => row.version > (counter?.version ?? 0));
    for (const [name, patches] of groupBy(merged(due.flatMap(patchesIn)), ({ collection }) => collection))
      await records(name).bulkWrite(
        patches.map((patch) => toWrite(workspaceId, patch)),
        { session, ordered: false },
      );

    const withPending = due.filter(({ pending }) => pending);
    const newJobs = withPending.flatMap((row) => writesIn(row).jobs);
    if (newJobs.length > 0) await jobs.insertMany(newJobs, { session });
    const $in = withPending.map((row) => row.version);
    if ($in.length > 0)
      await log.updateMany({ workspaceId, version: { $in } }, { $unset: { pending: true } }, { session });
  }
}

export async function checkpointEveryWorkspace(database: WholeDatabase): Promise<void> {
  for (const { workspaceId, version } of await database.counters.find().toArray()) {
    const checkpointer = new Checkpointer(workspaceId, { database });
    checkpointer.add(
      await database.log
        .find({ workspaceId, version: { $gt: version } })
        .sort('version')
        .toArray(),
      version,
    );
    await checkpointer.run();
  }
}
