import { COLLECTION_NAMES } from '@shootday/core';
import type { WholeDatabase } from './database';

/** Spreads workspaces over a cluster's shards. Sign-ins, limits and jobs are few, and stay on one. It is safe to repeat. */
export async function shardByWorkspace({ db, counters, log, presence, records }: WholeDatabase): Promise<void> {
  if ((await db.command({ hello: 1 })).msg !== 'isdbgrid')
    throw new Error('MONGODB_URL must name a sharded cluster’s mongos.');
  const key = { workspaceId: 'hashed' } as const;
  for (const collection of [...COLLECTION_NAMES.map(records), counters, log, presence]) {
    await collection.createIndex(key);
    await db.admin().command({ shardCollection: collection.namespace, key });
  }
}
