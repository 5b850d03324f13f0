import { MINUTE, messageOf, Refusal, SECOND } from '@shootday/core';
import type { JobDocument } from '../database/database';
import { MailFailure } from '../mail/mailer';
import type { Services } from '../services';
import { givingWay } from './giving-way';
import type { JobHandler } from './job-handler';

const AT_ONCE = 12;
const LEASE_MS = 30 * SECOND;
const POLL_MS = SECOND;
// With the backoff below, a job is tried for about a day.
const MOST_ATTEMPTS = 300;
const backoff = (attempts: number): number => Math.min(5 * MINUTE, SECOND * 2 ** (attempts - 1));

function isFinal(error: unknown): boolean {
  return (error instanceof Refusal && error.code !== 'unavailable') || (error instanceof MailFailure && error.refused);
}

/** Leases jobs from the database and runs them. A job whose process died is taken again when its lease ends. */
export class JobWorker {
  private readonly handlers: Map<string, JobHandler>;
  private readonly runners = new Set<Promise<void>>();
  private readonly giveWay = givingWay();
  private poll: NodeJS.Timeout | undefined;

  constructor(
    private readonly services: Services,
    handlers: readonly JobHandler[],
  ) {
    this.handlers = new Map(handlers.map((handler) => [handler.kind, handler]));
  }

  start(): void {
    this.poll = setInterval(() => this.wake(), POLL_MS);
    this.wake();
  }

  async stop(): Promise<void> {
    clearInterval(this.poll);
    this.poll = undefined;
    await Promise.all(this.runners);
  }

  wake(): void {
    if (!this.poll || this.runners.size >= AT_ONCE) return;
    const runner = this.runUntilNoneDue()
      .catch((err) => this.services.log.warn({ err }, 'could not reach the job queue'))
      .finally(() => this.runners.delete(runner));
    this.runners.add(runner);
  }

  /** Resolves when no job is due or running. */
  async drain(): Promise<void> {
    this.wake();
    while (this.runners.size > 0) await Promise.all(this.runners);
  }

  private async runUntilNoneDue(): Promise<void> {
    const { database, clock } = this.services;
    while (this.poll) {
      const job = await database.jobs.findOneAndUpdate(
        { dueAt: { $lte: new Date(clock()) }, kind: { $in: [...this.handlers.keys()] } },
        { $set: { dueAt: new Date(clock() + LEASE_MS) }, $inc: { attempts: 1 } },
        { sort: { dueAt: 1 }, returnDocument: 'after' },
      );
      if (!job) return;
      await this.giveWay();
      this.wake();
      await this.runLeased(job);
    }
  }

  private async runLeased(job: JobDocument): Promise<void> {
    const { database, clock, log } = this.services;
    const { _id, kind, attempts } = job;
    const postpone = (delay: number): Promise<unknown> =>
      database.jobs.updateOne({ _id, attempts }, { $set: { dueAt: new Date(clock() + delay) } });
    const renewal = setInterval(
      () => postpone(LEASE_MS).catch((err) => log.warn({ err, kind }, 'could not renew a lease')),
      LEASE_MS / 3,
    );
    try {
      await this.attempt(job);
      await database.jobs.deleteOne({ _id });
    } catch (err) {
      log.warn({ err, kind, attempts }, 'job will be retried');
      await postpone(backoff(attempts));
    } finally {
      clearInterval(renewal);
    }
  }

  private async attempt({ kind, payload, workspaceId, attempts, discarded }: JobDocument): Promise<void> {
    const handler = this.handlers.get(kind);
    const ledger = await this.services.ledgers.current(workspaceId);
    try {
      if (discarded) throw new Refusal('blocked', 'It was held back after a backup was restored.');
      await handler?.run(payload as never, ledger);
    } catch (err) {
      if (!isFinal(err) && attempts < MOST_ATTEMPTS) throw err;
      this.services.log.warn({ kind, attempts }, 'job given up');
      await handler
        ?.giveUp?.(payload as never, ledger, err instanceof MailFailure ? err.reason : messageOf(err))
        .catch((failure) => {
          if (!isFinal(failure)) throw failure;
        });
    }
  }
}
