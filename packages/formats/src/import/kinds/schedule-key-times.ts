import { EARLIEST_LIKELY, parseClock, USUAL_BLOCK_MINUTES } from '@shootday/core';
import { blockType } from '../../sheets/choice-cells';
import { minuteOfDay, splitRange, timesAmong } from '../../sheets/time-cells';
import { namesCrewCall } from '../../sheets/trade-words';
import { hasDigit, wordsOf } from '../../sheets/words';
import { timeAbove } from '../key-times';
import type { Line, LooseRow } from '../line';
import { quoteRows, textOfRow } from '../quoting';
import type { Worksheet } from '../worksheet';
import { marksADay } from './schedule-days';

const MAX_LUNCH_MINUTES = 90;

/** After a date, a bare "Call" is the crew's. */
const namesCall = (heading: string): boolean =>
  namesCrewCall(heading) ||
  wordsOf(heading).some((word, at, words) => word === 'call' && hasDigit(words[at - 1] ?? ''));

/** A day with no starts of its own begins at the call in its heading. */
export function startAtCall(sheet: Worksheet, lines: readonly Line[]): void {
  const [first] = lines;
  if (!first?.section) return;
  // Where a line ends each day, the section is only the day's number and date.
  const above = textOfRow({ cells: sheet.table.rows[first.row - 1] ?? [] });
  const getsOwnBlock = !sheet.hasDays && namesCrewCall(above);
  const heading = [first.section, marksADay(above) && !getsOwnBlock ? above : ''].find(namesCall);
  if (!heading || sheet.has('plannedStart', 'end')) return;
  const [time = '', another] = timesAmong(heading);
  const call = parseClock(time);
  if (!call || call < EARLIEST_LIKELY || another) return;
  if (
    sheet.assumeAt(first, undefined, 'call', `It starts at ${call}, the call in the day’s heading.`, 'Give it no start')
  )
    first.values.plannedStart = call;
}

/** A call sheet gives the crew's call in a box above its schedule. */
export function addCrewCall(sheet: Worksheet): void {
  const [first, found] = [sheet.lines[0]?.values, timeAbove(sheet, 'call')];
  if (!first || !found || sheet.hasDays || sheet.lines.some(({ values }) => values.type === 'crew_call')) return;
  const { row, time: call } = found;
  if (sheet.options.rows?.[row] === false || (first.plannedStart && String(first.plannedStart) <= call)) return;
  if (!sheet.assume('crew call', `A crew call at ${call} is taken from ${quoteRows([found])}.`, 'Leave the call out'))
    return;
  const plannedMinutes = first.plannedStart ? minuteOfDay(String(first.plannedStart)) - minuteOfDay(call) : undefined;
  const values = { type: 'crew_call', sceneLabel: 'Crew call', plannedStart: call, plannedMinutes, day: first.day };
  sheet.lines.unshift({ row, cells: [], values });
}

/** Scenes with no starts follow on from the call. This is how many of them end by a time. */
function countEndingBy(lines: readonly Line[], call: string, time: string): number {
  let minute = minuteOfDay(call);
  return lines.filter(({ values: { plannedStart, plannedMinutes = USUAL_BLOCK_MINUTES } }) => {
    minute = (plannedStart ? minuteOfDay(String(plannedStart)) : minute) + Number(plannedMinutes);
    return minute <= minuteOfDay(time);
  }).length;
}

/** The same box gives lunch and wrap. Lunch ends the block before it, unless the file gives that a length of its own. */
export function addKeyTime(sheet: Worksheet, type: 'lunch' | 'wrap'): void {
  const [{ lines }, found] = [sheet, timeAbove(sheet, type)];
  if (!found || sheet.hasDays || lines.some(({ values }) => values.type === type)) return;
  const { row, time } = found;
  if (sheet.options.rows?.[row] === false) return;
  const sceneLabel = blockType.write(type, '');
  const isTaken = (): boolean =>
    sheet.assume(type, `${sceneLabel} at ${time} is taken from ${quoteRows([found])}.`, `Leave ${type} out`);
  const block = { type, sceneLabel, plannedStart: time, day: lines[0]?.values.day };
  if (lines.some(({ values }) => !values.plannedStart)) {
    const call = !sheet.has('plannedStart', 'end') && timeAbove(sheet, 'call');
    const place = call && countEndingBy(lines, call.time, time);
    if (place && (type === 'lunch' || place === lines.length) && isTaken())
      lines.splice(place, 0, { row, cells: [], values: block });
    return;
  }
  const offsets = lines.map(({ values }) => minuteOfDay(String(values.plannedStart)) - minuteOfDay(time));
  const at = offsets.findLastIndex((offset) => offset <= 0);
  const [before, since, until] = [lines[at], -(offsets[at] ?? 0), offsets[at + 1]];
  if (!before || !since || (type === 'wrap' && until)) return;
  const hasLength =
    ['end', 'plannedMinutes'].some((field) => sheet.text(before, field)) ||
    splitRange(sheet.text(before, 'plannedStart'));
  if (hasLength && Number(before.values.plannedMinutes) > since) return;
  if (!isTaken()) return;
  if (type === 'lunch' && !hasLength) before.values.plannedMinutes = since;
  const plannedMinutes = until && until <= MAX_LUNCH_MINUTES ? until : undefined;
  lines.splice(at + 1, 0, { row, cells: [], values: { ...block, plannedMinutes } });
}

/** A person has chosen to leave this row's time out. */
export const isDeclined = (sheet: Worksheet, { row }: LooseRow): boolean =>
  (['call', 'lunch', 'wrap'] as const).some(
    (word) => sheet.isUndone(word === 'call' ? 'crew call' : word) && timeAbove(sheet, word)?.row === row,
  );
