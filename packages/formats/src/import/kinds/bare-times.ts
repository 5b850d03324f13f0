import { describeDoubt } from '../../sheets/column';
import { clockAt, minuteOfDay } from '../../sheets/time-cells';
import type { Line, Worksheet } from '../worksheet';

export const HALF_DAY = 12 * 60;

/** "1:30" could be either half of the day. "01:30", "13:30" and "1:30 am" say which. */
export const isBare = (text: string): boolean => /^([1-9]|1[0-2])([:.]\d\d)?(\s*[-–—].*\d)?$/.test(text);

/** People write "2:00" for the afternoon far more often than they call anyone at two at night. */
export function askIfAfternoon(sheet: Worksheet, line: Line, field: string, earliestLikely = '05:00'): void {
  const [text, clock] = [sheet.text(line, field), line.values[field]?.toString()];
  if (!clock || clock >= earliestLikely || !isBare(text)) return;
  const afternoon = clockAt(minuteOfDay(clock) + HALF_DAY);
  sheet.ask(line, field, describeDoubt(text, `could be ${afternoon} or ${clock}`), [
    sheet.retyping(line, field, text.replace(/^[\d:.]+/, afternoon), 'Afternoon'),
    sheet.confirming(line, field, 'Morning'),
  ]);
}
