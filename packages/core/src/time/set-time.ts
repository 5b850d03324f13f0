import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY, MINUTE, type Moment, SECOND, toIso, toMs } from './instants';
import { offsetAt } from './zones';

/** The minutes that the clocks go forward between two moments. Negative when they go back. */
export function clockChange(from: Moment, to: Moment, timeZone: string): number {
  return (offsetAt(toMs(to), timeZone) - offsetAt(toMs(from), timeZone)) / MINUTE;
}

function wallTime(moment: Moment, timeZone: string): string {
  const milliseconds = toMs(moment);
  return toIso(milliseconds + offsetAt(milliseconds, timeZone));
}

/** The date on set, as YYYY-MM-DD. */
export function dateIn(moment: Moment, timeZone: string): string {
  return wallTime(moment, timeZone).slice(0, 10);
}

/** The clock on set, whatever the device's zone: "18:30", or "6:30 PM". */
export function clockIn(moment: Moment, timeZone: string, twelveHour = false): string {
  const clock = wallTime(moment, timeZone).slice(11, 16);
  if (!twelveHour) return clock;
  const hour = Number(clock.slice(0, 2));
  return `${hour % 12 || 12}${clock.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/**
 * The instant at which a zone's clocks show `clock` on `date`. A time that comes twice is its first,
 * and one that is skipped moves on with the clocks.
 */
export function instantAt(date: string, clock: string, timeZone: string): string {
  const wall = toMs(`${date}T${clock}:00Z`);
  const before = wall - offsetAt(wall - DAY, timeZone);
  const after = wall - offsetAt(wall + DAY, timeZone);
  return toIso([before, after].find((instant) => instant + offsetAt(instant, timeZone) === wall) ?? before);
}

/** The same for a date and time with seconds and no offset, such as 2026-10-14T09:41:07. */
export function instantOfWallTime(text: string, timeZone: string): string {
  const minute = instantAt(text.slice(0, 10), text.slice(11, 16), timeZone);
  return toIso(toMs(minute) + Number(text.slice(17)) * SECOND);
}

/** The clock on set to the second: "18:30:07". */
export function timeOfDayIn(moment: Moment, timeZone: string): string {
  return wallTime(moment, timeZone).slice(11, 19);
}

export function daysLater(date: string, days: number): string {
  return toIso(toMs(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (toMs(to) - toMs(from)) / DAY;
}

/** The first time that the clock shows `clock`, from `moment` on. */
export function nextInstantAt(moment: Moment, clock: string, timeZone: string): string {
  const date = dateIn(moment, timeZone);
  const sameDay = instantAt(date, clock, timeZone);
  return toMs(sameDay) >= toMs(moment) ? sameDay : instantAt(daysLater(date, 1), clock, timeZone);
}

const DATE_PATTERNS = {
  long: 'EEEE d MMMM yyyy',
  medium: 'EEE d MMM yyyy',
  short: 'EEE d MMM',
  plain: 'd MMMM yyyy',
  month: 'MMM',
  day: 'd',
};

const MAX_FORMATTED_DATES = 5000;
// Lists show the same few dates again and again.
const formattedDates = new Map<string, string>();

export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'medium'): string {
  const text = formattedDates.get(style + date) ?? format(parseISO(date), DATE_PATTERNS[style]);
  if (formattedDates.size > MAX_FORMATTED_DATES) formattedDates.clear();
  formattedDates.set(style + date, text);
  return text;
}
