import { type Job, MINUTE, messageOf, Refusal, SECOND } from '@shootday/core';
import type { JobDocument } from '../database/database';
import { DeliveryFailure, ignoreIfFinal, isFinal, MAX_REASON_LENGTH } from '../deliveries/delivery-failure';
import type { Services } from '../services';
import { givingWay } from './giving-way';
import { jobDocument, type NewJob } from './job-document';
import type { JobHandler, JobQueue } from './job-handler';
import { JobLane } from './job-lane';

// PDFs are printed one at a time, so more than this would only queue out of turn.
const OTHER_JOBS_AT_ONCE = 4;
const AT_ONCE = { text: 12, 'web push': 12, 'expo push': 6, quick: 4 };
const LEASE_MS = 30 * SECOND;
const POLL_MS = SECOND;
// With the backoff below, a job is tried for about a day.
const MAX_ATTEMPTS = 300;
const backoff = (attempts: number): number => Math.min(5 * MINUTE, SECOND * 2 ** (attempts - 1));

/** Leases jobs from the database and runs them. A job whose process died is taken again when its lease ends. */
export class JobWorker implements JobQueue {
  private readonly handlers: Map<string, JobHandler>;
  private readonly lanes: JobLane[];
  private readonly giveWay = givingWay();
  private poll: NodeJS.Timeout | undefined;

  constructor(
    private readonly services: Services,
    handlers: readonly JobHandler[],
  ) {
    this.handlers = new Map(handlers.map((handler) => [handler.kind, handler]));
    const { database, mailer } = services;
    const kind = { $in: [...this.handlers.keys()] };
    // While one mail is on each connection, the next is being made ready.
    const named = Object.entries({ ...AT_ONCE, mail: 2 * mailer.connections }) as [Job['lane'], number][];
    this.lanes = [
      ...named.map(([lane, atOnce]) => new JobLane(database.jobs, { kind, lane }, atOnce)),
      new JobLane(database.jobs, { kind, lane: { $exists: false } }, OTHER_JOBS_AT_ONCE),
    ];
  }

  start(): void {
    this.poll = setInterval(() => this.wake(), POLL_MS);
    this.wake();
  }

  async stop(): Promise<void> {
    clearInterval(this.poll);
    this.poll = undefined;
    await Promise.all(this.runners());
  }

  wake(): void {
    for (const lane of this.lanes) this.addRunner(lane);
  }

  handlerOf(kind: string): JobHandler | undefined {
    return this.handlers.get(kind);
  }

  async enqueue(workspaceId: string, jobs: readonly NewJob[], delay = 0): Promise<void> {
    if (jobs.length === 0) return;
    const dueAt = new Date(this.services.clock() + delay);
    const documents = jobs.map((job, position) => jobDocument(workspaceId, job, dueAt, position));
    await this.services.database.jobs.bulkWrite(
      documents.map(({ _id, ...job }) => ({
        updateOne: { filter: { _id }, update: { $setOnInsert: job }, upsert: true },
      })),
    );
    this.wake();
  }

  /** Resolves when no job is due or running. */
  async drain(): Promise<void> {
    this.wake();
    while (this.runners().length > 0) await Promise.all(this.runners());
  }

  private runners(): Promise<void>[] {
    return this.lanes.flatMap(({ runners }) => [...runners]);
  }

  private addRunner(lane: JobLane): void {
    if (!this.poll || lane.runners.size >= lane.atOnce) return;
    const runner = this.runUntilNoneDue(lane)
      .catch((err) => this.services.log.warn({ err }, 'could not reach the job queue'))
      .finally(() => lane.runners.delete(runner));
    lane.runners.add(runner);
  }

  private async runUntilNoneDue(lane: JobLane): Promise<void> {
    while (this.poll) {
      const job = await lane.lease(this.services.clock(), LEASE_MS);
      if (!job) return;
      await this.giveWay();
      this.addRunner(lane);
      await this.runLeased(job);
    }
  }

  private async runLeased(job: JobDocument): Promise<void> {
    const { database, clock, log } = this.services;
    const { _id, kind, attempts } = job;
    const postpone = (delay: number, failed?: true): Promise<unknown> =>
      database.jobs.updateOne({ _id, attempts }, { $set: { dueAt: new Date(clock() + delay), failed } });
    const renewal = setInterval(
      () => postpone(LEASE_MS).catch((err) => log.warn({ err, kind }, 'could not renew a lease')),
      LEASE_MS / 3,
    );
    try {
      await this.attempt(job);
      await database.jobs.deleteOne({ _id });
    } catch (err) {
      log.warn({ err, kind, attempts }, 'job will be retried');
      await postpone(backoff(attempts), true);
    } finally {
      clearInterval(renewal);
    }
  }

  private async attempt(job: JobDocument): Promise<void> {
    const { kind, payload, workspaceId, attempts, discarded } = job;
    const handler = this.handlers.get(kind);
    const workspaceLog = await this.services.workspaceLogs.current(workspaceId);
    try {
      if (discarded) throw new Refusal('blocked', 'It was held back after a backup was restored.');
      await handler?.run(payload as never, workspaceLog, job);
    } catch (err) {
      const reason = (err instanceof DeliveryFailure ? err.reason : messageOf(err)).slice(0, MAX_REASON_LENGTH);
      if (!isFinal(err) && attempts < MAX_ATTEMPTS) {
        // The reason may change, so it is noted again, ever more seldom.
        if (err instanceof DeliveryFailure && Number.isInteger(Math.log2(attempts)))
          await handler?.record?.(payload as never, workspaceLog, { status: 'waiting', reason }).catch(ignoreIfFinal);
        throw err;
      }
      this.services.log.warn({ kind, attempts }, 'job given up');
      await handler?.record?.(payload as never, workspaceLog, { status: 'failed', reason }).catch(ignoreIfFinal);
      await handler?.giveUp?.(payload as never, workspaceLog).catch(ignoreIfFinal);
    }
  }
}
