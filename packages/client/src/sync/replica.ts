import {
  type AnyRecord,
  type CollectionName,
  type Delta,
  emptyTables,
  type RecordsByCollection,
  type Tables,
} from '@shootday/core';
import { numberKey, type StoreTransaction } from '../store/store';

/** The server's records of one scope, as of a cursor. */
export interface Replica {
  cursor: string;
  version: number;
  tables: Tables;
}

// On disk a scope is one whole delta and the small ones after it: a first pull is one write, and opening is one read.
interface StoredScope {
  scope: string;
  cursor: string;
  deltas: number;
}

const INDEX = 'scopes';
const MAX_DELTAS = 300;
const NO_CURSOR = 'none';
const bucketOf = (scope: string): string => `scope/${scope}`;

function absorb(tables: Tables, { records, removed }: Delta, copy: boolean): void {
  for (const name of Object.keys({ ...records, ...removed }) as CollectionName[]) {
    // A newer server may have collections that this app does not know.
    if (!tables[name]) continue;
    const table = copy ? tables[name].copy() : tables[name];
    tables[name] = table;
    for (const record of records[name] ?? []) table.set(record.id, record);
    for (const id of removed[name] ?? []) {
      const record = table.getEvenRemoved(id);
      table.set(id, record && { ...record, removed: true });
    }
  }
}

export function follows(replica: Replica | undefined, { from }: Delta): boolean {
  return !from || from === replica?.cursor;
}

/** A new replica. Tables that the delta leaves alone keep their identity. */
export function advance(replica: Replica | undefined, delta: Delta): Replica {
  const tables = delta.from && replica ? { ...replica.tables } : emptyTables();
  absorb(tables, delta, true);
  return { cursor: delta.cursor, version: delta.version, tables };
}

function asWholeDelta({ cursor, version, tables }: Replica): Delta {
  const records = Object.fromEntries(Object.entries(tables).map(([name, table]) => [name, table.all()]));
  return { cursor, version, records, removed: {}, settled: [] };
}

export async function loadReplica(tx: StoreTransaction, scope: string): Promise<Replica | undefined> {
  const deltas = await tx.list<Delta>(bucketOf(scope));
  const tables = emptyTables();
  for (const delta of deltas) absorb(tables, delta, false);
  const last = deltas.pop();
  return last && { cursor: last.cursor, version: last.version, tables };
}

/** Earlier deltas on the disk hold what this one removed or erased. */
function takesAway({ removed, records: { shoots = [], projectDetails = [], workspaces = [] } }: Delta): boolean {
  return (
    Object.keys(removed).length > 0 ||
    [...shoots, ...projectDetails, ...workspaces].some(({ lastErasureAt }) => lastErasureAt)
  );
}

/** Stores the delta that led to `replica`. False when it does not follow the cursor on disk, which another tab has moved. */
export async function saveDelta(tx: StoreTransaction, scope: string, delta: Delta, replica: Replica): Promise<boolean> {
  const stored = await tx.get<StoredScope>(INDEX, scope);
  if (delta.from && stored?.cursor !== delta.from) return stored?.cursor === delta.cursor;

  const appends = delta.from && stored && stored.deltas < MAX_DELTAS && !takesAway(delta);
  const position = appends ? stored.deltas : 0;
  if (!appends) await tx.clear(bucketOf(scope));
  await tx.put(bucketOf(scope), numberKey(position), appends ? { ...delta, settled: [] } : asWholeDelta(replica));
  await tx.put(INDEX, scope, { scope, cursor: delta.cursor, deltas: position + 1 } satisfies StoredScope);
  return true;
}

/** Replaces a stored scope's records, in collections that may no longer be known. Its next pull is then a whole one. */
export async function rewriteReplica(
  tx: StoreTransaction,
  scope: string,
  rewrite: (records: RecordsByCollection) => RecordsByCollection,
): Promise<void> {
  const deltas = await tx.list<Delta>(bucketOf(scope));
  const stored = new Map<string, Map<string, AnyRecord>>();
  for (const [name, records] of deltas.flatMap((delta) => Object.entries(delta.records))) {
    const byId = stored.get(name) ?? new Map<string, AnyRecord>();
    for (const record of records) byId.set(record.id, record);
    stored.set(name, byId);
  }
  const records = rewrite(Object.fromEntries([...stored].map(([name, byId]) => [name, [...byId.values()]])));
  const whole: Delta = { cursor: NO_CURSOR, version: deltas.at(-1)?.version ?? 0, records, removed: {}, settled: [] };
  await tx.clear(bucketOf(scope));
  await tx.put(bucketOf(scope), numberKey(0), whole);
  await tx.put(INDEX, scope, { scope, cursor: NO_CURSOR, deltas: 1 } satisfies StoredScope);
}

export async function storedScopes(tx: StoreTransaction): Promise<string[]> {
  return (await tx.list<StoredScope>(INDEX)).map(({ scope }) => scope);
}

export async function eraseReplica(tx: StoreTransaction, scope: string): Promise<void> {
  await tx.clear(bucketOf(scope));
  await tx.delete(INDEX, scope);
}
