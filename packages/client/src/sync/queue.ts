import { type ActionResult, type RefusalCode, scopeOf } from '@shootday/core';
import { numberKey, type StoreTransaction } from '../store/store';
import { keepAcknowledged } from './acknowledged';
import type { Waiting } from './waiting';

/** An action that the server refused or held, kept for its author to read. */
export interface NotApplied extends Pick<Waiting, 'key' | 'action' | 'summary'> {
  status: 'refused' | 'held';
  code: RefusalCode;
  message: string;
}

export interface Queue {
  waiting: readonly Waiting[];
  notApplied: readonly NotApplied[];
}

const WAITING = 'queue';
const NOT_APPLIED = 'not-applied';

/** The scope whose pull settles an action. */
export function homeScope({ action }: Waiting): string {
  return scopeOf(action);
}

export async function loadQueue(tx: StoreTransaction): Promise<Queue> {
  const [waiting, notApplied] = await Promise.all([tx.list<Waiting>(WAITING), tx.list<NotApplied>(NOT_APPLIED)]);
  return { waiting, notApplied };
}

export async function rewriteQueue(
  tx: StoreTransaction,
  rewrite: (entry: Waiting | NotApplied) => Waiting | NotApplied,
): Promise<void> {
  for (const bucket of [WAITING, NOT_APPLIED]) {
    const entries = await tx.list<Waiting | NotApplied>(bucket);
    await Promise.all(entries.map((entry) => tx.put(bucket, entry.key, rewrite(entry))));
  }
}

async function lastPosition(tx: StoreTransaction): Promise<number> {
  return (await tx.get<number>('device', 'queued')) ?? 0;
}

/** With what another tab has added. The whole queue is read only if its newest entry is not known. */
export async function waitingOnDisk(tx: StoreTransaction, { waiting }: Queue): Promise<readonly Waiting[]> {
  const key = numberKey(await lastPosition(tx));
  return key === waiting.at(-1)?.key ? waiting : tx.list<Waiting>(WAITING);
}

export async function enqueue(tx: StoreTransaction, entry: Omit<Waiting, 'key'>): Promise<Waiting> {
  const position = (await lastPosition(tx)) + 1;
  const waiting = { ...entry, key: numberKey(position) };
  await Promise.all([tx.put('device', 'queued', position), tx.put(WAITING, waiting.key, waiting)]);
  return waiting;
}

/** Puts entries back in their old places, as not yet sent. */
export async function requeue(tx: StoreTransaction, entries: readonly Waiting[]): Promise<void> {
  await Promise.all(
    entries.flatMap(({ version, held, ...entry }) => [
      tx.put(WAITING, entry.key, entry),
      tx.delete(NOT_APPLIED, entry.key),
    ]),
  );
}

export async function dequeue(tx: StoreTransaction, queue: Queue, leaves: (entry: Waiting) => boolean): Promise<Queue> {
  const leaving = new Set(queue.waiting.filter(leaves));
  if (leaving.size === 0) return queue;
  await Promise.all([keepAcknowledged(tx, [...leaving]), ...[...leaving].map(({ key }) => tx.delete(WAITING, key))]);
  return { ...queue, waiting: queue.waiting.filter((entry) => !leaving.has(entry)) };
}

/** An applied action stays, with its version, until a pull includes it. Any other moves to "Not applied". */
export async function storeResults(
  tx: StoreTransaction,
  queue: Queue,
  results: readonly ActionResult[],
): Promise<Queue> {
  const byId = new Map(results.map((result) => [result.id, result]));
  const waiting: Waiting[] = [];
  const refused: NotApplied[] = [];
  const writes: Promise<void>[] = [];
  for (const entry of queue.waiting) {
    const { key, action, summary } = entry;
    const result = byId.get(action.id);
    if (!result) {
      waiting.push(entry);
    } else if (result.status === 'applied') {
      const applied = { ...entry, version: result.version };
      waiting.push(applied);
      writes.push(tx.put(WAITING, key, applied));
    } else {
      const notApplied = {
        key,
        action,
        summary,
        status: result.status,
        code: result.code ?? 'invalid',
        message: result.message ?? '',
      };
      refused.push(notApplied);
      if (result.status === 'held') writes.push(keepAcknowledged(tx, [{ ...entry, held: true }]));
      writes.push(tx.delete(WAITING, key), tx.put(NOT_APPLIED, key, notApplied));
    }
  }
  if (writes.length === 0) return queue;
  await Promise.all(writes);
  return { waiting, notApplied: refused.length > 0 ? [...queue.notApplied, ...refused] : queue.notApplied };
}

export async function dismiss(tx: StoreTransaction, queue: Queue, key: string): Promise<Queue> {
  await tx.delete(NOT_APPLIED, key);
  return { ...queue, notApplied: queue.notApplied.filter((entry) => entry.key !== key) };
}
