import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { clockChange, daysLater, formatMinutes, HOUR, instantAt, type Moment, toMs } from '../time';
import type { Block } from './block';
import { workBlocks } from './running-order';

/** The crew call, or else the first block. */
export function openingBlock(day: Day): Block | undefined {
  const blocks = workBlocks(day);
  return blocks.find(({ type }) => type === 'crew_call') ?? blocks[0];
}

export const generalCall = (day: Day): string | undefined => openingBlock(day)?.plannedStart;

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
