import { collectionsOf, type MutableDay } from '../records/working-copy';
import { clockIn, dateIn, daysBetween, daysLater, instantAt } from '../time';
import type { Shoot } from './shoot';

export type DateAndZone = Pick<Shoot, 'date' | 'timeZone'>;

/** The same clock time, as far into the day, on another date or in another zone. */
export function keepClockTime(instant: string, from: DateAndZone, to: DateAndZone): string {
  const date = daysLater(to.date, daysBetween(from.date, dateIn(instant, from.timeZone)));
  return instantAt(date, clockIn(instant, from.timeZone), to.timeZone);
}

/** Moves every planned time after the shoot's date or zone has changed. What really happened stays put. */
export function movePlan(day: MutableDay, from: DateAndZone): void {
  const to = day.shoot;
  for (const [, editor] of collectionsOf(day, 'shoot')) {
    const { plannedTimes } = editor.collection;
    if (!plannedTimes) continue;
    for (const record of editor.all()) {
      const moved = plannedTimes.map((field) => [
        field,
        record[field] && keepClockTime(String(record[field]), from, to),
      ]);
      editor.update(record.id, Object.fromEntries(moved));
    }
  }
}
