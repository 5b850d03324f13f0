import { type CollectionName, collectionsIn, isShootScope, WORKSPACE } from '@shootday/core';
import type { Document } from 'mongodb';
import type { CounterDocument, Database, LogDocument, RecordDocument } from '../database/database';
import { toRecord, type Versioned } from './stored-records';

/** An applied action, and the scopes that it changed. */
export interface Settled {
  id: string;
  scopes: string[];
}

export interface Snapshot {
  counter?: CounterDocument;
  records: Versioned[];
  settled: Settled[];
}

interface Wanted {
  /** Scopes to read whole. */
  whole: string[];
  /** Scopes that are held as of `since`. Without `since`, nothing is held. */
  held: string[];
  since?: number;
}

/** Reads a workspace's counter and records from one moment, in one query. */
export async function readSnapshot(
  database: Database,
  workspaceId: string,
  { whole, held, since }: Wanted,
): Promise<Snapshot> {
  const newer = { version: { $gt: since } };
  const from = (coll: string, match: Document, ...stages: Document[]): Document => ({
    $unionWith: { coll, pipeline: [{ $match: { workspaceId, ...match } }, ...stages, { $set: { _id: coll } }] },
  });
  const [wholeShoots, heldShoots] = [whole.filter(isShootScope), held.filter(isShootScope)];
  const inShoots = {
    $or: [
      { shootId: { $in: wholeShoots } },
      ...(heldShoots.length > 0 ? [{ shootId: { $in: heldShoots }, ...newer }] : []),
    ],
  };
  const pipeline = [
    { $match: { _id: workspaceId, workspaceId } },
    ...collectionsIn('workspace').map((name) => from(name, held.includes(WORKSPACE) ? newer : {})),
    ...(wholeShoots.length + heldShoots.length > 0 ? collectionsIn('shoot').map((name) => from(name, inShoots)) : []),
    ...(since === undefined
      ? []
      : [from(database.log.collectionName, newer, { $project: { scopes: 1, 'result.id': 1 } })]),
  ];

  const snapshot: Snapshot = { records: [], settled: [] };
  for (const document of await database.counters
    .aggregate(pipeline, { readConcern: 'snapshot', batchSize: 100_000 })
    .toArray()) {
    if (document._id === workspaceId) {
      snapshot.counter = document as CounterDocument;
    } else if (document._id === database.log.collectionName) {
      const { result, scopes } = document as LogDocument;
      snapshot.settled.push({ id: result.id, scopes });
    } else {
      const collection = document._id as CollectionName;
      const record = toRecord(collection, document as RecordDocument);
      const scope = 'shootId' in record ? WORKSPACE : (document.shootId ?? WORKSPACE);
      snapshot.records.push({ scope, collection, record, version: document.version });
    }
  }
  return snapshot;
}
