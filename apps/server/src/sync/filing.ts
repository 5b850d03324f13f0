import { groupBy, SECOND } from '@shootday/core';
import { type ClientSession, MongoServerError } from 'mongodb';
import pLimit from 'p-limit';
import type { Database } from '../database/database';
import type { Group } from './group';
import { merged, type Patch, patchesIn, toWrite } from './patches';

export const FIRST_EPOCH = '1';
const DUPLICATE_KEY = 11000;
const LAG_MS = SECOND;

/**
 * Writes one workspace to the database. An action is committed once its row is in the log, which takes one write. Its
 * records are filed in their collections behind it, many actions at a time, and the counter says how far that has got.
 */
export class Filing {
  /** The records in the database are at least this far. */
  private filed = 0;
  private logged = 0;
  /** All that lies between the two. */
  private unfiled: Patch[] = [];
  private timer: NodeJS.Timeout | undefined;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly workspaceId: string,
    private readonly onFault: (error: unknown) => void,
  ) {}

  /**
   * False when the group ran on stale knowledge: the log already has one of its versions or actions. The rows ahead of
   * that one may stand, since each was rightly run, so the caller must catch up before it tries again.
   */
  async commit(group: Group): Promise<boolean> {
    try {
      if (group.mayLag) {
        await this.database.log.insertMany([...group.log.values()], { ordered: true });
        for (const patch of group.patches) this.unfiled.push(patch);
        this.logged = group.version;
        this.fileSoon();
      } else {
        await this.inTurn(() => this.fileUpTo(group.version, group));
      }
      return true;
    } catch (error) {
      if (error instanceof MongoServerError && error.code === DUPLICATE_KEY) return false;
      throw error;
    }
  }

  /** Takes on what the database was found to hold unfiled, since the process that logged it may have died. */
  resume(filed: number, logged: number, unfiled: Patch[]): void {
    this.filed = Math.max(this.filed, filed);
    this.logged = logged;
    this.unfiled = unfiled;
    this.fileSoon();
  }

  /** Files all that is logged, and returns the version that this reaches. */
  file(): Promise<number> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      if (this.logged > this.filed) await this.fileUpTo(this.logged);
      return this.filed;
    });
  }

  private fileSoon(): void {
    if (this.timer || this.logged <= this.filed) return;
    const tryAgain = (error: unknown): void => {
      this.onFault(error);
      this.fileSoon();
    };
    this.timer = setTimeout(() => this.file().catch(tryAgain), LAG_MS).unref();
  }

  /** With a group, its log rows and jobs are part of the same transaction. */
  private async fileUpTo(version: number, group?: Group): Promise<void> {
    const { client, log, jobs } = this.database;
    const patches = this.unfiled.concat(group?.patches ?? []);
    const write = async (session: ClientSession): Promise<void> => {
      if (group) await log.insertMany([...group.log.values()], { session });
      await this.writeRecords(session, version, patches);
      if (group?.jobs.length) await jobs.insertMany(group.jobs, { session });
    };
    await client.withSession((session) =>
      session.withTransaction(write, {
        readConcern: { level: 'snapshot' },
        writeConcern: { w: 'majority', journal: true },
      }),
    );
    this.filed = Math.max(this.filed, version);
    this.unfiled = this.unfiled.filter((patch) => patch.version > version);
  }

  private async writeRecords(session: ClientSession, version: number, patches: Patch[]): Promise<void> {
    const { database, workspaceId } = this;
    const counter = await database.counters.findOneAndUpdate(
      { _id: workspaceId, workspaceId },
      { $max: { version }, $setOnInsert: { epoch: FIRST_EPOCH } },
      { session, upsert: this.filed === 0, returnDocument: 'before' },
    );
    // Another process may have filed some of them, or more.
    const due = merged(patches.filter((patch) => patch.version > (counter?.version ?? 0)));
    for (const [name, ofOne] of groupBy(due, ({ collection }) => collection)) {
      const writes = ofOne.map((patch) => toWrite(workspaceId, patch));
      await database.records(name).bulkWrite(writes, { session, ordered: false });
    }
  }
}

/** Files what every workspace's log holds beyond its counter. */
export async function fileWholeLog(database: Database): Promise<void> {
  for (const { workspaceId, version } of await database.counters.find().toArray()) {
    const rows = await database.log
      .find({ workspaceId, version: { $gt: version } }, { sort: { version: 1 } })
      .toArray();
    const filing = new Filing(database, workspaceId, () => undefined);
    filing.resume(version, rows.at(-1)?.version ?? version, rows.flatMap(patchesIn));
    await filing.file();
  }
}
