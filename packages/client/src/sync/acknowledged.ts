import { DAY, groupBy, toMs } from '@shootday/core';
import { numberKey, type Shelves } from '../store/store';
import type { Waiting } from './waiting';

// Actions that the server has taken. A server that is restored from a backup may have lost them.
export const KEPT_FOR_A_RESTORE_MS = 14 * DAY;

// A shelf a day, so that old ones are cleared without being read.
const DAYS = 'acknowledged';
const shelfOf = (day: number): string => `${DAYS}/${day}`;
const dayOf = ({ action }: Waiting): number => Math.floor(toMs(action.at) / DAY);

export async function keepAcknowledged(shelves: Shelves, entries: readonly Waiting[]): Promise<void> {
  const last = entries.at(-1);
  if (!last) return;
  const day = dayOf(last);
  await Promise.all([shelves.put(DAYS, numberKey(day), day), shelves.put(shelfOf(day), last.key, entries)]);
}

export async function listAcknowledged(shelves: Shelves): Promise<Waiting[]> {
  const days = await shelves.list<number>(DAYS);
  return (await Promise.all(days.map((day) => shelves.list<Waiting[]>(shelfOf(day))))).flat(2);
}

export async function rewriteAcknowledged(shelves: Shelves, rewrite: (entry: Waiting) => Waiting): Promise<void> {
  const entries = await listAcknowledged(shelves);
  await forgetAcknowledged(shelves);
  for (const ofOneDay of groupBy(entries.map(rewrite), dayOf).values()) await keepAcknowledged(shelves, ofOneDay);
}

export async function forgetAcknowledged(shelves: Shelves, before = Number.POSITIVE_INFINITY): Promise<void> {
  for (const day of await shelves.list<number>(DAYS)) {
    if ((day + 1) * DAY < before)
      await Promise.all([shelves.clear(shelfOf(day)), shelves.delete(DAYS, numberKey(day))]);
  }
}
