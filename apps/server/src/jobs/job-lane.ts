import type { Collection, Filter } from 'mongodb';
import pLimit from 'p-limit';
import type { JobDocument } from '../database/database';

// `position` is a job's place among those of its action, so a small send never waits behind a large one.
const LANE_ORDER = { urgent: -1, workspaceId: 1, position: 1, dueAt: 1 } as const;
// A workspace that has the lane to itself keeps it this long, which saves two of a lease's three queries.
const TURN_WHEN_ALONE_MS = 200;

/** The jobs that wait on one thing, such as the mail server. Urgent ones go first, and workspaces take turns. */
export class JobLane {
  readonly runners = new Set<Promise<void>>();
  private readonly inTurn = pLimit(1);
  private lastWorkspaceId = '';
  private aloneAt = Number.NEGATIVE_INFINITY;

  constructor(
    private readonly jobs: Collection<JobDocument>,
    private readonly filter: Filter<JobDocument>,
    readonly atOnce: number,
  ) {}

  lease(now: number, length: number): Promise<JobDocument | null> {
    const due = { ...this.filter, dueAt: { $lte: new Date(now) } };
    const take = (filter: Filter<JobDocument>): Promise<JobDocument | null> =>
      this.jobs.findOneAndUpdate(
        { ...due, ...filter },
        { $set: { dueAt: new Date(now + length) }, $inc: { attempts: 1 }, $unset: { failed: true } },
        // The lease is not journalled: if a crash loses it, the job is only retried sooner.
        { sort: LANE_ORDER, returnDocument: 'after', writeConcern: { w: 1, journal: false } },
      );
    const takeNextWorkspace = async (): Promise<JobDocument | null> => {
      const first = await this.jobs.findOne(due, { sort: LANE_ORDER, readConcern: 'local' });
      if (!first) return null;
      const next = await take({
        urgent: first.urgent ?? { $exists: false },
        workspaceId: { $gt: this.lastWorkspaceId },
      });
      this.aloneAt = now;
      return next ?? take({});
    };
    return this.inTurn(async () => {
      const job = await (Math.abs(now - this.aloneAt) < TURN_WHEN_ALONE_MS ? take({}) : takeNextWorkspace());
      if (job?.workspaceId !== this.lastWorkspaceId) this.aloneAt = Number.NEGATIVE_INFINITY;
      this.lastWorkspaceId = job?.workspaceId ?? '';
      return job;
    });
  }
}
