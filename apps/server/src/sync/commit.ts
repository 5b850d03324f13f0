import { groupBy } from '@shootday/core';
import { MongoServerError } from 'mongodb';
import type { Database } from '../database/database';
import type { Group } from './group';
import { documentId, toDocument } from './stored-records';

const DUPLICATE_KEY = 11000;
export const FIRST_EPOCH = '1';

class Overtaken extends Error {}

/**
 * Writes a group in one transaction: counter, log, records and jobs. It returns false, having written nothing, when the
 * group ran on stale knowledge: another process moved the counter, or one of its actions is already in the log.
 */
export async function commit(database: Database, group: Group, writer: string): Promise<boolean> {
  const { workspaceId, version } = group.start;
  const session = database.client.startSession();

  async function write(): Promise<void> {
    const counter = await database.counters.updateOne(
      { _id: workspaceId, workspaceId, version },
      { $set: { version: group.version, stamp: `${writer}/${group.version}` }, $setOnInsert: { epoch: FIRST_EPOCH } },
      { session, upsert: version === 0 },
    );
    if (counter.matchedCount + counter.upsertedCount === 0) throw new Overtaken();
    await database.log.insertMany([...group.log.values()], { session });

    for (const [name, entries] of groupBy(group.records.values(), ({ collection }) => collection)) {
      const writes = entries.map((entry) => {
        const document = toDocument(workspaceId, entry);
        return entry.isNew
          ? { insertOne: { document } }
          : { replaceOne: { filter: { _id: document._id, workspaceId }, replacement: document, upsert: true } };
      });
      await database.records(name).bulkWrite(writes, { session, ordered: false });
    }

    const jobs = group.jobs.map((job, index) => ({
      ...job,
      _id: documentId(workspaceId, `${version}`, `${index}`),
      workspaceId,
      attempts: 0,
    }));
    if (jobs.length > 0) await database.jobs.insertMany(jobs, { session });
  }

  try {
    await session.withTransaction(write, {
      readConcern: { level: 'snapshot' },
      writeConcern: { w: 'majority', journal: true },
    });
    return true;
  } catch (error) {
    if (error instanceof Overtaken || (error instanceof MongoServerError && error.code === DUPLICATE_KEY)) return false;
    throw error;
  } finally {
    await session.endSession();
  }
}
