import { parseClock, sum } from '@shootday/core';
import type { Merge } from '../../files/table';
import { HALF_DAY, minuteOfDay, minutesOn } from '../../sheets/time-cells';
import type { Line } from '../line';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { marksADay } from './schedule-days';

/** Where each day has a column, keeps only the chosen day's cells and those merged across the days. */
function keepChosenDay({ headings, mapping, lines, table }: Worksheet): boolean {
  const days = headings.flatMap((heading, index) => (marksADay(heading) ? index : []));
  const own = mapping.indexOf('sceneLabel');
  if (days.length < 2 || !days.includes(own)) return false;
  for (const line of lines) {
    const [first = '', ...later] = days.map((index) => line.cells[index]);
    line.cells = line.cells.map((cell, index) => (days.includes(index) && !mapping[index] ? '' : cell));
    if (table.emphasised?.has(first) && !later.some(Boolean)) line.cells[own] = first;
  }
  return true;
}

const startOf = (sheet: Worksheet, line: Line): number =>
  minuteOfDay(parseClock(sheet.text(line, 'plannedStart')) ?? '');

/** A cell that is merged down lasts until the slot after it. The day's last slot is as long as the one before. */
export function minutesOfSlots(sheet: Worksheet, { row, lastRow }: Merge): number | undefined {
  const slot = (at: number): Line => ({ row: at, cells: sheet.table.rows[at] ?? [], values: {} });
  const isTimed = (at: number): boolean => Boolean(parseClock(sheet.text(slot(at), 'plannedStart')));
  if (isTimed(lastRow + 1)) return minutesBetween(sheet, slot(row), slot(lastRow + 1));
  const lengths = [row, lastRow - 1].map((from) => minutesBetween(sheet, slot(from), slot(lastRow)) ?? 0);
  return (isTimed(lastRow) && sum(lengths, Number)) || undefined;
}

const minutesBetween = (sheet: Worksheet, from: Line, to: Line): number | undefined =>
  minutesOn(startOf(sheet, from), startOf(sheet, to)) % HALF_DAY || undefined;

/** A title that is merged down over slots of time is one block. It lasts until the next, or until a day's free slot. */
export function joinSlots(sheet: Worksheet): void {
  const isWeek = keepChosenDay(sheet);
  const merges = sheet.table.merges?.filter(({ column }) => sheet.mapping[column] === 'sceneLabel') ?? [];
  let above: Line | undefined;
  sheet.setAside((line) => {
    if (
      !(isWeek || merges[0]) ||
      loneText(line) !== sheet.text(line, 'plannedStart') ||
      Number.isNaN(startOf(sheet, line))
    ) {
      above = line;
      return false;
    }
    if (merges.some(({ row, lastRow }) => line.row > row && line.row <= lastRow))
      return line !== sheet.lines.at(-1) && 'the block above goes on';
    if (isWeek && above) above.values.plannedMinutes ??= minutesBetween(sheet, above, line);
    return isWeek && 'the day has nothing then';
  });
}
