import { formatMinutes, parseClock, sum } from '@shootday/core';
import { DAY_MINUTES, HALF_DAY, minuteOfDay, minutesOn, splitDate, timesAmong } from '../../sheets/time-cells';
import { contactsIn, isName } from '../facts';
import type { Line, LooseRow } from '../line';
import { quoteRows, textOfRow } from '../quoting';
import { questionsIn } from '../reading';
import { isStamp } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { DAY_BREAK, marksADay } from './schedule-days';
import { TIME_FIELDS } from './schedule-times';

const TIMING = [...TIME_FIELDS, 'pageEighths', 'setting', 'fixed', 'mustEndBy', 'endsBySunset', 'shortestMinutes'];
const SUN = /sun(rise|set)(?: is)?(?: at)?\W*\d\S*( [ap]m)?/gi;

/** Whether a row has a time that the schedule lacks. A title's date stamp and sunrise are no part of one. */
export function hasOtherTime(row: LooseRow, isInTable: boolean, { lines, table }: Worksheet): boolean {
  const text = textOfRow(row).slice(0, 500);
  const headsADay = marksADay(text) && row.cells.filter(Boolean).length === 1;
  const isPreamble = table.typed && row.row < (lines[0]?.row ?? 0);
  if (isInTable && !headsADay && !isPreamble)
    return timesAmong(table.typed ? text.replace(SUN, '') : text).some(({ length }) => length > 2);
  // A day's heading matters only if that day is imported.
  if (
    isInTable &&
    headsADay &&
    (DAY_BREAK.test(text) ||
      !lines.some(({ section, row: at }) => section && (text.includes(section) || at === row.row + 1)))
  )
    return false;
  // Beside a phone, a time is that person's call.
  if (
    isStamp(text) ||
    (row.cells.some(isName) && contactsIn(text)[0]) ||
    row.cells.every((cell) => !cell || (splitDate(cell).date && !isInTable))
  )
    return false;
  const isKnown = (time: string): boolean => lines.some(({ values }) => values.plannedStart === parseClock(time));
  // "0630" is a time, where "1200" could be any number.
  const military = row.cells.filter((cell) => cell?.length === 4 && cell.startsWith('0') && parseClock(cell));
  return [...timesAmong(text.replace(SUN, '')), ...military].some((time) => time.length > 2 && !isKnown(time));
}

/** Where the clock goes back after a heading or a gap, the rest may be a rain plan or another unit. */
function askAboutSecondRun(sheet: Worksheet, lines: readonly Line[]): void {
  const startOf = ({ values }: Line): number => minuteOfDay(String(values.plannedStart));
  const restart = lines.findIndex((line, at) => {
    const above = lines[at - 1];
    return above && line.row > above.row + 1 && minutesOn(startOf(above), startOf(line)) > HALF_DAY;
  });
  const line = lines[restart];
  if (!line || line.values.type === 'wrap' || questionsIn(sheet).some(({ row }) => row === line.row)) return;
  sheet.askOnce('second run', `The times start again at ${quoteRows([line])}.`, 'Import it all', [
    sheet.omitting(lines.slice(restart), 'Stop before it'),
  ]);
}

/** Asks about a day that has no times, or more than it can hold. A list of scenes with their pages needs no times. */
export function checkDay(sheet: Worksheet, lines: readonly Line[]): void {
  if (lines.length === 0 || sheet.problems.some(({ severity, row }) => severity === 'question' && row === undefined))
    return;
  askAboutSecondRun(sheet, lines);
  const lengths = lines.map(({ values }) => Number(values.plannedMinutes ?? 0));
  const total = sum(lengths, Number);
  // Rooms or units that run side by side may add up to more.
  const mayOverlap = lines.every((line, at) => sheet.text(line, 'plannedStart') && (lengths[at] ?? 0) <= HALF_DAY);
  if (!sheet.lines.some((line) => TIMING.some((field) => sheet.text(line, field))))
    sheet.askOnce(
      'no times',
      'No row has a start, an end or a length, so this may not be a schedule.',
      'Import it with no times',
    );
  else if (total > DAY_MINUTES && !mayOverlap && sheet.has('plannedMinutes')) {
    const mapping = sheet.mapping.map((field) => (field === 'plannedMinutes' ? undefined : field));
    sheet.askOnce(
      'overflow',
      `The lengths add up to ${formatMinutes(total)}, which is more than a day.`,
      'They are right',
      [{ label: 'Do not read the lengths', mapping }],
    );
  }
}
