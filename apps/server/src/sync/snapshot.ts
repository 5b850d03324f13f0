import { type CollectionName, collectionsIn, idOfScope, scopeType, sortBy, WORKSPACE } from '@shootday/core';
import type { Document } from 'mongodb';
import type { CounterDocument, Database, LogDocument, RecordDocument } from '../database/database';
import type { CachedScope } from './cached-scope';
import { type LogRow, patchesIn } from './log-rows';
import { patched } from './patches';
import { recordKey, SCOPE_FIELDS, scopeOfDocument, toRecord, type Versioned } from './stored-records';

/** An action, and the scopes that it changed. Holding one changes a scope too. */
export type Settled = Pick<LogDocument, 'scopes' | 'version'> & {
  result: Pick<LogDocument['result'], 'id' | 'status'>;
};

export interface Snapshot {
  counter?: CounterDocument;
  /** The last version in the log. */
  version: number;
  /** As of the counter. */
  records: Versioned[];
  /** What the log holds beyond the counter, in order. */
  recent: LogRow[];
  settled: Settled[];
}

interface Wanted {
  /** Scopes to read whole. */
  whole: string[];
  /** Scopes that are held as of `since`. Without `since`, nothing is held. */
  held: string[];
  since?: number;
}

/** Each document comes with its collection's name for an `_id`, apart from the counter. */
function pipelineFor(
  { log }: Database,
  workspaceId: string,
  { whole, held, since }: Wanted,
  checkpoint: number,
): Document[] {
  const newer = { version: { $gt: since } };
  const from = (coll: string, match: Document, ...stages: Document[]): Document => ({
    $unionWith: { coll, pipeline: [{ $match: { workspaceId, ...match } }, ...stages, { $set: { _id: coll } }] },
  });
  function inScopes(type: 'shoot' | 'project'): Document[] {
    const field = SCOPE_FIELDS[type] ?? '';
    const among = (scopes: string[], match: Document = {}): Document[] => {
      const $in = scopes.filter((scope) => scopeType(scope) === type).map(idOfScope);
      return $in.length > 0 ? [{ [field]: { $in }, ...match }] : [];
    };
    const $or = [...among(whole), ...among(held, newer)];
    return $or.length > 0 ? collectionsIn(type).map((name) => from(name, { $or })) : [];
  }
  const trace = { $cond: [{ $gt: ['$version', checkpoint] }, '$trace', '$$REMOVE'] };
  const ofWorkspace = [...whole, ...held].includes(WORKSPACE) ? collectionsIn('workspace') : [];
  return [
    { $match: { _id: workspaceId, workspaceId } },
    ...ofWorkspace.map((name) => from(name, held.includes(WORKSPACE) ? newer : {})),
    ...inScopes('project'),
    ...inScopes('shoot'),
    from(
      log.collectionName,
      { version: { $gt: Math.min(checkpoint, since ?? checkpoint) } },
      { $project: { version: 1, scopes: 1, 'result.id': 1, 'result.status': 1, trace, pending: 1 } },
    ),
  ];
}

/** Reads a workspace's counter, records and log from one moment. */
export async function readSnapshot(database: Database, workspaceId: string, wanted: Wanted): Promise<Snapshot> {
  // The counter only rises, so an earlier reading bounds how much of the log is needed.
  const earlier = await database.counters.findOne({ _id: workspaceId, workspaceId });
  const documents = await database.counters
    .aggregate(pipelineFor(database, workspaceId, wanted, earlier?.version ?? 0), {
      readConcern: 'snapshot',
      batchSize: 100_000,
    })
    .toArray();

  let counter: CounterDocument | undefined;
  const records: Versioned[] = [];
  const logged: LogDocument[] = [];
  for (const document of documents) {
    if (document._id === workspaceId) {
      counter = document as CounterDocument;
    } else if (document._id === database.log.collectionName) {
      logged.push(document as LogDocument);
    } else {
      const collection = document._id as CollectionName;
      const record = toRecord(collection, document as RecordDocument);
      const scope = scopeOfDocument(collection, document as RecordDocument);
      records.push({ scope, collection, record, version: document.version });
    }
  }

  const rows = sortBy(logged, ({ version }) => version);
  const after = (version: number): LogDocument[] => rows.filter((row) => row.version > version);
  const checkpoint = counter?.version ?? 0;
  return {
    counter,
    records,
    version: rows.at(-1)?.version ?? checkpoint,
    recent: after(checkpoint),
    settled: wanted.since === undefined ? [] : after(wanted.since),
  };
}

/** The records that are news to the cache, with the unfiled part of the log applied. */
export function latestRecords(
  { records, recent }: Snapshot,
  cacheOf: (scope: string) => CachedScope | undefined,
): Versioned[] {
  const latest = new Map(records.map((entry) => [recordKey(entry, entry.record.id), entry]));
  for (const patch of recent.flatMap(patchesIn)) {
    const { scope, collection, version, fields } = patch;
    const cached = cacheOf(scope);
    if (!cached || version <= cached.version) continue;
    const key = recordKey(patch, fields.id);
    const record = patched(latest.get(key)?.record ?? cached.tables[collection].getEvenRemoved(fields.id), patch);
    latest.set(key, { scope, collection, version, record });
  }
  return [...latest.values()];
}
