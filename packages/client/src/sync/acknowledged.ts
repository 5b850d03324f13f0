import { DAY, groupBy, toMs } from '@shootday/core';
import { numberKey, type StoreTransaction } from '../store/store';
import type { Waiting } from './waiting';

// Actions that the server has taken. A server that is restored from a backup may have lost them.
export const KEPT_FOR_A_RESTORE_MS = 14 * DAY;

// A bucket a day, so that old ones are cleared without being read.
const DAYS = 'acknowledged';
const bucketOf = (day: number): string => `${DAYS}/${day}`;
const dayOf = ({ action }: Waiting): number => Math.floor(toMs(action.at) / DAY);

export async function keepAcknowledged(tx: StoreTransaction, entries: readonly Waiting[]): Promise<void> {
  const last = entries.at(-1);
  if (!last) return;
  const day = dayOf(last);
  await Promise.all([tx.put(DAYS, numberKey(day), day), tx.put(bucketOf(day), last.key, entries)]);
}

export async function listAcknowledged(tx: StoreTransaction): Promise<Waiting[]> {
  const days = await tx.list<number>(DAYS);
  return (await Promise.all(days.map((day) => tx.list<Waiting[]>(bucketOf(day))))).flat(2);
}

export async function rewriteAcknowledged(tx: StoreTransaction, rewrite: (entry: Waiting) => Waiting): Promise<void> {
  const entries = await listAcknowledged(tx);
  await forgetAcknowledged(tx);
  for (const ofOneDay of groupBy(entries.map(rewrite), dayOf).values()) await keepAcknowledged(tx, ofOneDay);
}

export async function forgetAcknowledged(tx: StoreTransaction, before = Number.POSITIVE_INFINITY): Promise<void> {
  for (const day of await tx.list<number>(DAYS)) {
    if ((day + 1) * DAY < before) await Promise.all([tx.clear(bucketOf(day)), tx.delete(DAYS, numberKey(day))]);
  }
}
