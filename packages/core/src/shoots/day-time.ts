import { collectionNamed, collectionsIn } from '../records/collections';
import { type DayDraft, editorOf } from '../records/draft';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { workBlocks } from '../schedule/running-order';
import {
  clockChange,
  clockIn,
  dateIn,
  daysBetween,
  daysLater,
  formatMinutes,
  HOUR,
  instantAt,
  type Moment,
  toMs,
} from '../time';
import type { Shoot } from './shoot';

type DateAndZone = Pick<Shoot, 'date' | 'timeZone'>;

/** The crew call, or else the start of the first block. */
export function generalCall(day: Day): string | undefined {
  const blocks = workBlocks(day);
  return (blocks.find(({ type }) => type === 'crew_call') ?? blocks[0])?.plannedStart;
}

/** Without this, three hours from 00:30 to 02:30 read as a mistake. */
export function clockChangeNote(day: Day, until: Moment = day.shoot.wrapTime): string | undefined {
  const change = clockChange(generalCall(day) ?? day.shoot.wrapTime, until, day.shoot.timeZone);
  if (change === 0) return undefined;
  return `The clocks go ${change > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(change))} during this shoot. Lengths are in real minutes.`;
}

/** What a typed clock time means on this shoot: on a night shoot, 01:00 is after midnight. */
export function timeOnDay(day: Day, clock: string): string {
  const { date, timeZone, wrapTime } = day.shoot;
  const end = toMs(wrapTime);
  const start = toMs(workBlocks(day)[0]?.plannedStart ?? end - 12 * HOUR);
  const sameDay = instantAt(date, clock, timeZone);
  const distance = (instant: string): number => Math.max(0, start - toMs(instant), toMs(instant) - end);
  return sortBy([sameDay, instantAt(daysLater(date, 1), clock, timeZone)], distance)[0] ?? sameDay;
}

/** The same clock time, as far into the day, on another date or in another zone. */
export function keepClockTime(instant: string, from: DateAndZone, to: DateAndZone): string {
  const date = daysLater(to.date, daysBetween(from.date, dateIn(instant, from.timeZone)));
  return instantAt(date, clockIn(instant, from.timeZone), to.timeZone);
}

/** Moves every planned time after the shoot's date or zone has changed. What really happened stays put. */
export function movePlan(day: DayDraft, from: DateAndZone): void {
  const to = day.shoot;
  for (const name of collectionsIn('shoot')) {
    const { plannedTimes } = collectionNamed(name);
    if (!plannedTimes) continue;
    const editor = editorOf(day, name);
    for (const record of editor.all()) {
      const moved = plannedTimes.map((field) => [
        field,
        record[field] && keepClockTime(String(record[field]), from, to),
      ]);
      editor.update(record.id, Object.fromEntries(moved));
    }
  }
}
