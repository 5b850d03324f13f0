import { isDeepStrictEqual } from 'node:util';
import {
  type AnyRecord,
  idOfScope,
  OUTBOX,
  projectScope,
  type RecordsByCollection,
  type Upgrade,
  WORKSPACE,
} from '@shootday/core';
import type { AnyBulkWriteOperation, ClientSession } from 'mongodb';
import { SCOPE_FIELDS, toDocument } from '../sync/stored-records';
import type { CounterDocument, RecordDocument, WholeDatabase } from './database';

/** Each scope is upgraded in one transaction that also notes it on the counter, so none is upgraded twice. */
export async function upgradeRecords(database: WholeDatabase, upgrade: Upgrade): Promise<void> {
  if (!upgrade.records) return;
  const progress = `upgrades.${upgrade.name}`;
  for (const counter of await database.counters.find().toArray()) {
    const { _id, workspaceId, version } = counter;
    const upgradedAt = Object.fromEntries(upgrade.collections.map((name) => [`upgradedAt.${name}`, version]));
    for (const scope of await scopesOf(database, workspaceId, upgrade)) {
      await database.client.withSession((session) =>
        session.withTransaction(async () => {
          const { matchedCount } = await database.counters.updateOne(
            { _id, workspaceId, [progress]: { $not: { $gte: scope } } },
            { $set: { [progress]: scope, ...upgradedAt } },
            { session },
          );
          if (matchedCount > 0) await upgradeScope(database, session, counter, scope, upgrade);
        }),
      );
    }
  }
}

async function scopesOf({ records }: WholeDatabase, workspaceId: string, { scope }: Upgrade): Promise<string[]> {
  if (scope === 'project')
    return (await records('projectDetails').distinct('id', { workspaceId })).sort().map(projectScope);
  if (scope !== 'shoot') return [scope === 'outbox' ? OUTBOX : WORKSPACE];
  return (await records('shoots').distinct('id', { workspaceId })).sort();
}

async function upgradeScope(
  { db }: WholeDatabase,
  session: ClientSession,
  { workspaceId, version }: CounterDocument,
  scope: string,
  upgrade: Upgrade,
): Promise<void> {
  const field = SCOPE_FIELDS[upgrade.scope];
  const filter = { workspaceId, ...(field && { [field]: idOfScope(scope) }) };
  const projection = Object.fromEntries(['_id', 'version', ...Object.keys(filter)].map((field) => [field, 0]));
  const documentOf = (record: AnyRecord): RecordDocument => toDocument(workspaceId, { scope, record, version });

  const before: RecordsByCollection = {};
  for (const name of upgrade.collections)
    before[name] = await db.collection(name).find<AnyRecord>(filter, { session, projection }).toArray();

  for (const [name, records] of Object.entries(upgrade.records?.(structuredClone(before), scope) ?? {})) {
    if (!records) continue;
    const left = new Map(before[name]?.map((record) => [record.id, record]));
    const writes: AnyBulkWriteOperation<RecordDocument>[] = [];
    for (const record of records) {
      const replacement = documentOf(record);
      if (!isDeepStrictEqual(left.get(record.id), record))
        writes.push({ replaceOne: { filter: { _id: replacement._id, workspaceId }, replacement, upsert: true } });
      left.delete(record.id);
    }
    for (const record of left.values())
      writes.push({ deleteOne: { filter: { _id: documentOf(record)._id, workspaceId } } });
    if (writes.length > 0) await db.collection<RecordDocument>(name).bulkWrite(writes, { session });
  }
}
