import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { typed } from '../records/typed';
import type { Shoot } from '../shoots/shoot';
import {
  clockIn,
  floorToMinute,
  HOUR,
  instantAt,
  laterOf,
  MINUTE,
  type Moment,
  nextInstantAt,
  parseClock,
  toMs,
  twoDigits,
} from '../time';
import { generalCall, timeOnDay } from './day-time';

/** Each time of day that a typed time may mean, the literal one first. */
export type ClockReadings = readonly [literal: string, otherHalf?: string];

/** A bare time before this is far likelier to mean the afternoon. */
export const EARLIEST_LIKELY = '05:00';
const EARLIEST_CREW_CALL = '04:00';
const USUAL_PRE_CALL = 2 * HOUR;
const USUAL_DAY = 9 * HOUR;
// People finish hours early more often than hours late.
const LATENESS_WEIGHT = 1.5;

/** "1:30" could be either half of the day. "01:30", "13:30" and "1:30 am" say which. */
export const isBare = (text: string): boolean => /^([1-9]|1[0-2])([:.]\d\d)?(\s*[-–—].*\d)?$/.test(text);

export function clockReadings(text: string, clock: string): ClockReadings {
  const otherHalf = `${twoDigits((Number(clock.slice(0, 2)) + 12) % 24)}${clock.slice(2)}`;
  return isBare(text.trim()) ? [clock, otherHalf] : [clock];
}

export const TypedReadings = typed((text) => {
  const clock = parseClock(text);
  return clock === undefined ? undefined : clockReadings(text, clock);
}, 'a time, such as 07:30 or 7p');

/** The reading that lies in the working day, or nearest to it. */
export function likelyClock(day: Day, [literal, otherHalf = literal]: ClockReadings, lead = 0): string {
  const [call, wrap] = [generalCall(day), toMs(day.shoot.wrapTime)];
  const start = toMs(call ?? wrap - 12 * HOUR) - lead;
  const distance = (at: number): number => Math.max(0, start - at, at - wrap);
  return sortBy([literal, otherHalf], (clock) => distance(toMs(timeOnDay(day, clock))))[0] ?? literal;
}

/** The same for a call or an arrival, which may well come before the working day. */
export function likelyCall(day: Day, readings: ClockReadings): string {
  const { wrapTime, timeZone } = day.shoot;
  const opensInTheMorning = clockIn(generalCall(day) ?? toMs(wrapTime) - 12 * HOUR, timeZone) <= '12:00';
  return opensInTheMorning && readings[0] >= EARLIEST_LIKELY ? readings[0] : likelyClock(day, readings, USUAL_PRE_CALL);
}

/** When something ends that began at `start`: the reading after it that is nearest to when it was expected to. */
function likelyEnd(
  [literal, otherHalf = literal]: ClockReadings,
  start: Moment,
  expected: Moment,
  timeZone: string,
): string {
  const after = (clock: string): string => nextInstantAt(floorToMinute(start), clock, timeZone);
  const miss = (end: string): number =>
    Math.max(toMs(expected) - toMs(end), LATENESS_WEIGHT * (toMs(end) - toMs(expected)));
  return miss(after(otherHalf)) < miss(after(literal)) ? after(otherHalf) : after(literal);
}

export function likelyCheckOut({ shoot }: Day, checkedInAt: string, readings: ClockReadings): string {
  return laterOf(checkedInAt, likelyEnd(readings, checkedInAt, shoot.wrapTime, shoot.timeZone));
}

export function likelyWrap(day: Day, readings: ClockReadings): string {
  const { wrapTime, timeZone } = day.shoot;
  const call = generalCall(day) ?? toMs(wrapTime) - 12 * HOUR;
  return likelyEnd(readings, toMs(call) + MINUTE, wrapTime, timeZone);
}

/** For a day that has no times yet. */
export function likelyCallAndWrap(
  { date, timeZone }: Pick<Shoot, 'date' | 'timeZone'>,
  [literal, otherHalf = literal]: ClockReadings,
  wrap: ClockReadings,
): { callTime: string; wrapTime: string } {
  const callTime = instantAt(date, literal < EARLIEST_CREW_CALL ? otherHalf : literal, timeZone);
  return { callTime, wrapTime: likelyEnd(wrap, toMs(callTime) + MINUTE, toMs(callTime) + USUAL_DAY, timeZone) };
}
