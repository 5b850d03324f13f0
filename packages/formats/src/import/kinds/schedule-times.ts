import { count, formatMinutes, parseMinutes, USUAL_BLOCK_MINUTES } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import {
  clockAt,
  HALF_DAY,
  isBareTime,
  MINUTES_AND_SECONDS,
  minuteOfDay,
  minutesOn,
  rangeParts,
  splitRange,
} from '../../sheets/time-cells';
import { isToBeConfirmed } from '../../sheets/words';
import { splitLength } from '../../typed/lengths';
import { assumeFromAbove } from '../fill-down';
import type { Line } from '../line';
import { quoted } from '../quoting';
import type { Answer } from '../reading';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { startResolver } from './bare-times';

export const TIME_FIELDS = ['plannedStart', 'end', 'plannedMinutes'];
export const NO_LENGTH = `It has no length. A new block is given ${USUAL_BLOCK_MINUTES} minutes.`;
/** A call sheet may give no time between lunch and wrap. */
const MAX_MEAL_MINUTES = 3 * 60;

/** "5:00" is five minutes, not hours, where the next row starts five minutes later. */
function inferStopwatch(sheet: Worksheet, lines: readonly Line[]): void {
  const isClocked = (line: Line): boolean => MINUTES_AND_SECONDS.test(sheet.text(line, 'plannedMinutes'));
  const misses = lines.flatMap((line, index) => {
    const [start, next] = [line.values.plannedStart, lines[index + 1]?.values.plannedStart];
    if (!start || !next || start === next || !isClocked(line)) return [];
    const gap = minutesOn(minuteOfDay(String(start)), minuteOfDay(String(next))) % HALF_DAY;
    return Math.abs(gap - Number(line.values.plannedMinutes) / 60);
  });
  if (misses.filter((miss) => miss < 1).length * 2 <= misses.length) return;
  sheet.aboutFile('note', `${sheet.heading('plannedMinutes')} is read as minutes and seconds, to fit the starts.`);
  for (const { values } of lines.filter(isClocked))
    values.plannedMinutes &&= Math.round(Number(values.plannedMinutes) / 60);
}

function lengthToEnd(sheet: Worksheet, line: Line, start: number): number | undefined {
  const field = line.values.end ? 'end' : 'plannedStart';
  const text = sheet.text(line, field);
  const end = line.values.end?.toString() ?? splitRange(text)?.[1];
  const given = line.values.plannedMinutes as number | undefined;
  if (!end) return given;

  const span = minutesOn(start, minuteOfDay(end));
  const likely = span % HALF_DAY;
  const ending = (minutes: number): string =>
    `${field === 'end' ? '' : `${clockAt(start)}–`}${clockAt(start + minutes)}`;
  const offer = (minutes: number): Answer => sheet.retyping(line, field, ending(minutes), count(minutes, 'minute'));
  if (given !== undefined) {
    // Seconds are rounded in each cell, so the three may differ by a minute.
    if (Math.abs(given - span) > 1 && Math.abs(given - likely) > 1) {
      sheet.ask(line, field, describeDoubt(text, `makes it ${span} minutes long, but its length says ${given}`), [
        offer(given),
        sheet.retyping(line, 'plannedMinutes', `${span} min`, count(span, 'minute')),
      ]);
    }
    return given;
  }
  if (span <= HALF_DAY) return span;
  if (isBareTime(rangeParts(text).at(-1)?.trim() ?? '')) return likely;
  const asked = sheet.problems.length;
  const cause = `makes it ${formatMinutes(span)} long. It may mean ${clockAt(start + likely)}, which is ${count(likely, 'minute')}`;
  sheet.ask(line, field, describeDoubt(text, cause), [
    offer(likely),
    sheet.confirming(line, field, formatMinutes(span)),
  ]);
  return sheet.problems.length > asked ? likely : span;
}

/** Every block has a start, even one that the file has yet to settle. */
function reviewOpenStart(sheet: Worksheet, line: Line): void {
  const text = sheet.text(line, 'plannedStart');
  if (!isToBeConfirmed(text) || sheet.ofOtherDays.has(line)) return;
  const message = `Row ${line.row + 1}: ${quoted(text)} is no time, so it follows on at ${line.values.plannedStart}.`;
  sheet.guess('no start', message, [sheet.omitting([line], 'Leave the row out')], [{ row: line.row }]);
}

/** Gives each row a start and a length, from whichever of start, end and length the file has. A blank start follows on. */
export function inferTimes(sheet: Worksheet, lines: readonly Line[]): void {
  inferStopwatch(sheet, lines);
  const resolveStart = startResolver(sheet, lines);
  const firstToEnd = lines.find(({ values }) => values.end);
  let previous: number | undefined;
  let free: number | undefined;
  for (const line of lines) {
    const { values } = line;
    const end = values.end ? minuteOfDay(String(values.end)) : undefined;
    const countedBack =
      end !== undefined && values.plannedMinutes !== undefined ? end - Number(values.plannedMinutes) : undefined;
    const start = values.plannedStart ? resolveStart(line, previous) : (countedBack ?? free);
    if (start !== undefined) {
      values.plannedStart = clockAt(start);
      values.plannedMinutes = lengthToEnd(sheet, line, start);
      previous = minutesOn(0, start);
      reviewOpenStart(sheet, line);
    } else if (
      end !== undefined &&
      !sheet.text(line, 'plannedStart') &&
      line === firstToEnd &&
      lines[0] === sheet.lines.find((each) => !sheet.ofOtherDays.has(each))
    ) {
      if (!sheet.has('plannedStart')) sheet.mapping.push('plannedStart');
      const offered = clockAt(end - USUAL_BLOCK_MINUTES);
      sheet.ask(
        line,
        'plannedStart',
        `It ends at ${values.end}, but has no start or length. Give it a start, and the rest follow on.`,
        [{ ...sheet.retyping(line, 'plannedStart', offered, `Start at ${offered}`), mapping: sheet.mapping }],
      );
    }
    if (start !== undefined) free = values.plannedMinutes === undefined ? end : start + Number(values.plannedMinutes);
  }

  for (const [index, line] of lines.entries()) {
    const { plannedStart, plannedMinutes, type } = line.values;
    if (plannedMinutes !== undefined || type === 'wrap' || !plannedStart || sheet.text(line, 'plannedMinutes'))
      continue;
    line.values.plannedMinutes = parseMinutes(splitLength(String(line.values.sceneLabel))[1]);
    if (line.values.plannedMinutes) continue;
    // One row may have given a block for each room.
    const next = lines.slice(index, index + sheet.mapping.length + 1).find(({ row }) => row > line.row)
      ?.values.plannedStart;
    const untilNext = next ? minutesOn(minuteOfDay(String(plannedStart)), minuteOfDay(String(next))) : undefined;
    if (untilNext !== undefined && untilNext <= (type === 'lunch' ? MAX_MEAL_MINUTES : HALF_DAY))
      line.values.plannedMinutes = untilNext;
    else sheet.note(line, undefined, NO_LENGTH);
  }
}

/** Things that happen together have their time written once. */
export function shareStarts(sheet: Worksheet): void {
  // Among rows with lengths, one with none is a marker and no block.
  if (sheet.has('end', 'plannedMinutes')) return;
  const column = sheet.mapping.indexOf('plannedStart');
  for (const [at, line] of sheet.lines.entries()) {
    const above = sheet.lines[at - 1];
    if (above?.row !== line.row - 1 || !above.values.plannedStart || !line.values.sceneLabel || loneText(line))
      continue;
    const isUntimed =
      !line.written && !line.values.pageEighths && !TIME_FIELDS.some((field) => sheet.text(line, field));
    if (!isUntimed || !assumeFromAbove(sheet, line, 'plannedStart', sheet.text(above, 'plannedStart'))) continue;
    line.values.plannedStart = above.values.plannedStart;
    line.cells = Object.assign([...line.cells], { [column]: above.cells[column] });
  }
}
