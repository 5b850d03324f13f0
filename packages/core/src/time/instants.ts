export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Records hold ISO strings; arithmetic uses milliseconds. */
export type Moment = string | number;

export function toMs(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function toIso(moment: Moment): string {
  return new Date(moment).toISOString();
}

export function floorToMinute(moment: Moment): number {
  return Math.floor(toMs(moment) / MINUTE) * MINUTE;
}

export function minutesLater(moment: Moment, minutes: number): string {
  return toIso(toMs(moment) + minutes * MINUTE);
}

/** Whole minutes as a clock shows them: both ends round down first. */
export function minutesBetween(from: Moment, to: Moment): number {
  return (floorToMinute(to) - floorToMinute(from)) / MINUTE;
}

/** Stored instants are all UTC with milliseconds, so they compare as text. */
export function laterOf(a: string, b: string): string {
  return a > b ? a : b;
}

export function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}

/** "45 min", "2 h", "1 h 45". */
export function formatMinutes(minutes: number): string {
  const sign = minutes < 0 ? '−' : '';
  const length = Math.abs(minutes);
  if (length < 60) return `${sign}${length} min`;
  return `${sign}${Math.floor(length / 60)} h${length % 60 ? ` ${twoDigits(length % 60)}` : ''}`;
}

/** "0:41", "38:10", "1:02:05". */
export function formatStopwatch(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}
