import { EARLIEST_LIKELY } from '@shootday/core';
import { followsInOtherHalf, mayFollow } from '../../sheets/bare-starts';
import { describeDoubt } from '../../sheets/column';
import { clockAt, HALF_DAY, isBareTime, minuteOfDay, minutesOn } from '../../sheets/time-cells';
import type { Line } from '../line';
import type { Worksheet } from '../worksheet';

/** From here on, a day that opens with a bare time surely opens in the morning. */
const SURE_MORNING = '08:00';
const LIKELY_MORNING = '06:00';

/** People write "2:00" for the afternoon far more often than they call anyone at two at night. */
export function guessHalfOfDay(
  sheet: Worksheet,
  line: Line,
  field: string,
  sureMorning = EARLIEST_LIKELY,
  earliest = EARLIEST_LIKELY,
): void {
  const [text, clock] = [sheet.text(line, field), line.values[field]?.toString()];
  if (!clock || clock >= sureMorning || !isBareTime(text)) return;
  const afternoon = clockAt(minuteOfDay(clock) + HALF_DAY);
  const [likely, other, undo] = clock < earliest ? [afternoon, clock, 'Morning'] : [clock, afternoon, 'Afternoon'];
  line.values[field] = sheet.assumeAt(line, field, undo, describeDoubt(text, `is read as ${likely}`), undo)
    ? likely
    : other;
}

const startOf = ({ values }: Line): number => minuteOfDay(String(values.plannedStart));

/** The day's first start has none before it, so the first that says its half of the day places it. */
function inferOpening(sheet: Worksheet, line: Line, timed: Line[]): number {
  const [text, start] = [sheet.text(line, 'plannedStart'), startOf(line)];
  if (!isBareTime(text)) return start;
  const place = timed.findIndex((each) => !isBareTime(sheet.text(each, 'plannedStart')));
  const sure = timed[place];
  const fitsAfternoon = (each: Line): boolean =>
    startOf(each) >= start && sure !== undefined && startOf(each) + HALF_DAY <= startOf(sure);
  if (
    sure &&
    timed.slice(0, place).every(fitsAfternoon) &&
    /p/i.test(sheet.text(sure, 'plannedStart')) &&
    sure.values.type !== 'wrap'
  ) {
    const cause = `is read as ${clockAt(start + HALF_DAY)}, since ${clockAt(startOf(sure))} follows`;
    return sheet.assumeAt(line, 'plannedStart', 'opening', describeDoubt(text, cause), 'Morning')
      ? start + HALF_DAY
      : start;
  }
  const passesNoon = timed.some((each) => startOf(each) < start || each.values.type === 'wrap');
  if (sure || passesNoon) guessHalfOfDay(sheet, line, 'plannedStart');
  else guessHalfOfDay(sheet, line, 'plannedStart', SURE_MORNING, LIKELY_MORNING);
  return startOf(line);
}

/** Puts each of a schedule's starts in its half of the day, given the start before it. */
export function startResolver(sheet: Worksheet, lines: readonly Line[]): (line: Line, previous?: number) => number {
  const timed = lines.filter(({ values }) => values.plannedStart);
  const rows = new Set(lines.map(({ row }) => row));
  // As the file has them, since a person may retype one on the 24-hour clock.
  const cells = timed.map(({ row }) => sheet.table.rows[row]?.[sheet.mapping.indexOf('plannedStart')] ?? '');
  const has24Hours = cells.some((text) => /^(1[3-9]|2\d)[:.h]/.test(text));
  return (line, previous) => {
    if (previous === undefined) return inferOpening(sheet, line, timed);
    const [text, start] = [sheet.text(line, 'plannedStart'), startOf(line)];
    const meant = clockAt(start + HALF_DAY);
    const isWrap = line.values.type === 'wrap';
    const written = { text, start, previous, isWrap };
    if (!mayFollow(written)) {
      if (start < previous && minutesOn(previous, start) > HALF_DAY)
        sheet.note(line, 'plannedStart', describeDoubt(text, 'comes before the row above'));
      return start;
    }
    if (followsInOtherHalf(written, has24Hours)) {
      sheet.note(
        line,
        'plannedStart',
        describeDoubt(text, `is read as ${meant}, since it follows ${clockAt(previous)}`),
      );
      return minuteOfDay(meant);
    }
    if (start >= previous || isWrap || sheet.isExport) return start;
    // After a gap or a heading, the times may start again. A spreadsheet makes 1.3 of 1.30.
    const follows =
      !has24Hours && [text, `${text}0`].some(isBareTime) && (rows.has(line.row - 1) || Boolean(sheet.table.typed));
    if (!follows && sheet.isConfirmed('one day')) return start;
    const [likely, other] = follows ? [meant, clockAt(start)] : [clockAt(start), meant];
    const cause = describeDoubt(text, `follows ${clockAt(previous)}, and is read as ${likely}`);
    return minuteOfDay(sheet.assumeAt(line, 'plannedStart', `order ${line.row}`, cause, other) ? likely : other);
  };
}
