import { EARLIEST_LIKELY, parseClock, USUAL_BLOCK_MINUTES } from '@shootday/core';
import { blockType } from '../../sheets/choice-cells';
import type { SheetRow } from '../../sheets/column';
import { wholeDateIn } from '../../sheets/dates';
import { clockAt, minuteOfDay, splitRange, timesAmong } from '../../sheets/time-cells';
import { namesCrewCall } from '../../sheets/trade-words';
import { hasDigit, joinLines, wordsOf } from '../../sheets/words';
import { type KeyTime, timeAbove } from '../key-times';
import type { Line, LooseRow } from '../line';
import { quoteRows, textOfRow } from '../quoting';
import type { Worksheet } from '../worksheet';
import { DAY_BREAK, marksADay } from './schedule-days';
import { isStrip } from './schedule-types';

const MAX_LUNCH_MINUTES = 90;
const MAX_PRE_CALL_MINUTES = 240;
const CLOCK = String.raw`(?:\d\d?[:.]?\d\d(?: ?[ap]m?\b)?|\d\d? ?[ap]m\b)`;
const HOURS = new RegExp(String.raw`\b${CLOCK}(?: ?[-–] ?| to )${CLOCK}(?![\d-])`, 'i');

/** After a date, a bare "Call" is the crew's. */
const namesCall = (heading: string): boolean =>
  namesCrewCall(heading) ||
  wordsOf(heading).some((word, at, words) => word === 'call' && hasDigit(words[at - 1] ?? ''));

/** The nearest line above a day's first row that is no row of headings. */
function headOf({ table, headings }: Worksheet, first: Line): LooseRow {
  const row = table.rows.findLastIndex(
    (cells, at) => at < first.row && cells.some(Boolean) && cells.join() !== headings.join(),
  );
  return { row, cells: table.rows[row] ?? [] };
}

/** The hours in a day's heading: "Day 2 - Tue 9 March - 0800-1900", or its call alone. */
function hoursOf(sheet: Worksheet, first?: Line): (string | undefined)[] {
  if (!first?.section || (sheet.has('plannedStart', 'end') && !sheet.hasDays)) return [];
  // Where a line ends each day, the section is only the day's number and date.
  const above = textOfRow(headOf(sheet, first));
  const getsOwnBlock = !sheet.hasDays && namesCrewCall(above);
  const headings = [first.section, marksADay(above) && !DAY_BREAK.test(above) && !getsOwnBlock ? above : ''];
  const ranges = headings.flatMap((text) => HOURS.exec(text.replace(wholeDateIn(text) ?? '', ''))?.[0] ?? []);
  const [, time = ''] = headings.find(namesCall)?.split(/call\D{0,12}/i) ?? [];
  const times = timesAmong(headings.find(namesCall) ?? '');
  return (
    splitRange(ranges[0] ?? '') ?? [
      parseClock((times.length === 1 ? times[0] : timesAmong(time)[0]) ?? time.slice(0, 4)),
    ]
  );
}

/** The block for a crew call, unless a person has left it out. */
function callBlock(sheet: Worksheet, { time, ...source }: KeyTime, more: SheetRow): Line | undefined {
  const { row } = source;
  const message = `A crew call at ${time} is taken from ${quoteRows([source])}.`;
  if (sheet.options.rows?.[row] === false || !sheet.assume('crew call', message, 'Leave the call out', [], [{ row }]))
    return undefined;
  return { row, cells: [], values: { type: 'crew_call', sceneLabel: 'Crew call', plannedStart: time, ...more } };
}

function insertCall(sheet: Worksheet, first: Line, call: KeyTime): void {
  const { plannedStart, day } = first.values;
  if (sheet.ofOtherDays.has(first) || (plannedStart && String(plannedStart) <= call.time)) return;
  const plannedMinutes = plannedStart ? minuteOfDay(String(plannedStart)) - minuteOfDay(call.time) : undefined;
  const block = callBlock(sheet, call, { plannedMinutes, day });
  if (block) sheet.lines.splice(sheet.lines.indexOf(first), 0, block);
}

/** Where a time falls among blocks that all have starts. */
interface Slot {
  /** The last block that starts by then, and its place. */
  before: Line;
  at: number;
  /** The minutes since that block's start, and until the next one's. */
  since: number;
  until?: number;
  /** The minutes that the block still runs, if the file gives it a length. */
  left?: number;
}

function slotAt(sheet: Worksheet, time: string): Slot | undefined {
  const offsets = sheet.lines.map(({ values }) => minuteOfDay(String(values.plannedStart)) - minuteOfDay(time));
  const at = offsets.findLastIndex((offset) => offset <= 0);
  const [before, since, until] = [sheet.lines[at], Math.abs(offsets[at] ?? 0), offsets[at + 1]];
  if (!before) return undefined;
  const hasLength =
    ['end', 'plannedMinutes'].some((field) => sheet.text(before, field)) ||
    splitRange(sheet.text(before, 'plannedStart'));
  const left = hasLength ? Math.max(0, Number(before.values.plannedMinutes ?? 0) - since) : undefined;
  return { before, at, since, until, left };
}

/** Riggers may start before the crew is called. */
function insertAfterPreCall(sheet: Worksheet, call: KeyTime): void {
  const { lines } = sheet;
  const slot = lines.every(({ values }) => values.plannedStart) && slotAt(sheet, call.time);
  if (!slot) return;
  const { before, at, since, until, left } = slot;
  const lead = minuteOfDay(call.time) - minuteOfDay(String(lines[0]?.values.plannedStart));
  const place = since ? at + 1 : at;
  if ((since && left) || lead <= 0 || lead > MAX_PRE_CALL_MINUTES || lines.slice(0, place).some(isStrip)) return;
  const { values } = before;
  const block = callBlock(sheet, call, { plannedMinutes: since ? until : 0, day: values.day });
  if (!block) return;
  if (since && left === undefined) values.plannedMinutes = since;
  lines.splice(place, 0, block);
}

/** Each day begins at the call in its heading. */
export function startAtCall(sheet: Worksheet, [first]: readonly Line[]): void {
  const [call] = hoursOf(sheet, first);
  if (!first || !call || call < EARLIEST_LIKELY) return;
  if (sheet.has('plannedStart', 'end')) insertCall(sheet, first, { ...headOf(sheet, first), time: call });
  else if (
    sheet.assumeAt(first, undefined, 'call', `It starts at ${call}, the call in the day’s heading.`, 'Give it no start')
  )
    first.values.plannedStart = call;
}

export function endAtWrap(sheet: Worksheet, lines: readonly Line[]): void {
  const [first, last] = [lines[0], lines.at(-1)];
  const [, plannedStart] = hoursOf(sheet, first);
  if (
    !plannedStart ||
    !first?.values.plannedStart ||
    !last ||
    last.values.type === 'wrap' ||
    sheet.ofOtherDays.has(last)
  )
    return;
  const values = { type: 'wrap', sceneLabel: 'Wrap', plannedStart, day: first.values.day };
  sheet.lines.splice(sheet.lines.indexOf(last) + 1, 0, { row: headOf(sheet, first).row, cells: [], values });
}

/** Scenes with no starts begin at a call sheet's shooting call. */
export function startAtFirstShot(sheet: Worksheet): void {
  const [[first], found] = [sheet.lines, timeAbove(sheet, 'first shot')];
  if (!first || !found || sheet.hasDays || sheet.has('plannedStart', 'end')) return;
  if (
    sheet.assume(
      'first shot',
      `The first scene starts at ${found.time}, from ${quoteRows([found])}.`,
      'Give it no start',
    )
  )
    first.values.plannedStart = found.time;
}

/** A call sheet gives the crew's call in a box above its schedule. */
export function addCrewCall(sheet: Worksheet): void {
  const [first, found] = [sheet.lines[0], timeAbove(sheet, 'call')];
  if (!first || !found || sheet.hasDays || sheet.lines.some(({ values }) => values.type === 'crew_call')) return;
  if (String(first.values.plannedStart ?? found.time) < found.time) insertAfterPreCall(sheet, found);
  else insertCall(sheet, first, found);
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
  const slot = slotAt(sheet, time);
  if (!slot) return;
  const { before, at, since, until, left } = slot;
  if (!since || left || (type === 'wrap' && until) || !isTaken()) return;
  if (type === 'lunch' && left === undefined) before.values.plannedMinutes = since;
  const plannedMinutes = until && until <= MAX_LUNCH_MINUTES ? until : undefined;
  lines.splice(at + 1, 0, { row, cells: [], values: { ...block, plannedMinutes } });
}

/** A person has chosen to leave this row's time out. */
export const isDeclined = (sheet: Worksheet, { row }: LooseRow): boolean =>
  (['call', 'lunch', 'wrap'] as const).some(
    (word) => sheet.isUndone(word === 'call' ? 'crew call' : word) && timeAbove(sheet, word)?.row === row,
  );

/** A day's wrap is a moment. One that the file gives a length may be the time to pack up. */
export function settleWraps(sheet: Worksheet): void {
  sheet.lines = sheet.lines.flatMap((line) => {
    const { type, plannedStart, plannedMinutes, day } = line.values;
    if (type !== 'wrap') return line;
    line.values.plannedMinutes = undefined;
    if (!plannedStart || !plannedMinutes || sheet.ofOtherDays.has(line)) return line;
    const end = clockAt(minuteOfDay(String(plannedStart)) + Number(plannedMinutes));
    const cause = `It sets the day’s wrap to ${plannedStart}. Its end, ${end}, is kept in Notes.`;
    if (sheet.assumeAt(line, undefined, 'long wrap', cause, 'Wrap at its end')) {
      line.values.notes = joinLines(`Until ${end}`, line.values.notes);
      return line;
    }
    Object.assign(line.values, { type: 'setup', plannedMinutes });
    return [line, { ...line, cells: [], values: { type, sceneLabel: 'Wrap', plannedStart: end, day } }];
  });
}
