import { groupBy, parseClock } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { candidatesFor } from '../../sheets/headings';
import { blockType, typeFromTitle } from '../../sheets/text-cells';
import { minuteOfDay, minutesOn, splitDate } from '../../sheets/time-cells';
import type { Mapping } from '../reading';
import { NAMED_TOTAL } from '../sift-rows';
import type { Habits, Line, Worksheet } from '../worksheet';
import { settleTimes } from './schedule-times';

const TIME_FIELDS = ['plannedStart', 'end', 'plannedMinutes'];
const MONTH =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)';
const DAY_HEADINGS = [
  /^\W*((shoot(ing)? )?day|(dreh)?tag|jour|d[ií]a)\s*#?(\d|(one|two|three|four|five)\b)/i,
  /^((mon|tues|wednes|thurs|fri|satur|sun)day\b|(mon|tue|wed|thu|fri|sat|sun)[., ]+(\w+ )?\d)/i,
  /^((mon|diens|donners|frei|sams|sonn)tag|mittwoch|(lun|mar|mercre|jeu|vendre|same)di|dimanche)\b/i,
  /^(lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo)\b/i,
  new RegExp(String.raw`^(\d+([./-])\d+\2\d+(?![.:]\d)|${MONTH}\.? \d|\d\d?(st|nd|rd|th|\.)?[ -]${MONTH}\b)`, 'i'),
];
const DAY_BREAK = /^\W*end (of )?(shoot(ing)? )?day\b/i;
const LONGEST_TITLE = 120;
const LONGEST_NIGHT_GAP = 5 * 60;

/** A shoot is one day. A date that changes as the work runs through midnight is still that day. */
function askAboutDays(sheet: Worksheet): Line[] {
  let [day, date, minute] = ['', '', Number.NaN];
  const days = groupBy(sheet.lines, (line) => {
    const { plannedStart, end } = line.values;
    const written =
      splitDate(sheet.text(line, 'date')).date ??
      line.values.date?.toString() ??
      splitDate(sheet.text(line, 'plannedStart')).date ??
      splitDate(sheet.text(line, 'end')).date ??
      line.section ??
      date;
    const now = minuteOfDay(String(plannedStart ?? end));
    const pastMidnight = now < minute && minutesOn(minute, now) <= LONGEST_NIGHT_GAP;
    if (written !== date && !pastMidnight) day = written;
    [date, minute] = [written, now];
    return day;
  });
  const [first, second] = [...days].filter(([name]) => name);
  const line = second?.[1][0];
  if (!first || !line) return sheet.lines;
  const answers = [...days].slice(0, 30).map(([name, lines]) => {
    const others = [...days.values()].flatMap((other) => (other === lines ? [] : other));
    return sheet.omitting(others, `Only ${name || 'the rows with no date'}`);
  });
  const at = ['date', ...TIME_FIELDS].find((field) => sheet.text(line, field).includes(second[0]));
  sheet.ask(line, at, describeDoubt(second[0], `is another day than “${first[0]}”. Import one day at a time`), answers);
  return first[1];
}

/** A file's own kinds of block, such as "Keynote", need no decision: the title or "Scene" stands in. */
function settleTypes(sheet: Worksheet): void {
  const column = sheet.mapping.indexOf('type');
  sheet.problems = sheet.problems.filter((problem) => problem.column !== column);
  for (const line of sheet.lines) {
    const { values } = line;
    if (!values.type) {
      values.type =
        values.setting || values.pageEighths ? 'scene' : typeFromTitle(values.sceneLabel, line === sheet.lines.at(-1));
      const written = sheet.text(line, 'type');
      if (written) sheet.note(line, 'type', describeDoubt(written, `is read as ${blockType.write(values.type, '')}`));
      values.sceneLabel ??= written.slice(0, 200) || (values.sceneNumber && `Scene ${values.sceneNumber}`);
    }
  }
}

/** A conference often names its breaks in another column than its talks. */
function borrowTitles(sheet: Worksheet): void {
  for (const line of sheet.lines) {
    if (!line.values.plannedStart || schedule.names.some((field) => sheet.text(line, field))) continue;
    const spare = line.cells.find(
      (cell, index) =>
        /\p{L}/u.test(cell) && !/^(true|false)$/i.test(cell) && (sheet.mapping[index] ?? 'notes') === 'notes',
    );
    if (!spare) continue;
    line.values.sceneLabel = spare.slice(0, 200);
    if (line.values.notes === line.values.sceneLabel) line.values.notes = undefined;
    sheet.note(line, 'sceneLabel', describeDoubt(spare, 'stands in for the missing title'));
  }
}

/** "Time" is often merged over a start and an end. */
function findEnds(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const start = mapping.indexOf('plannedStart');
  const holdsTimes = (index: number): boolean =>
    lines.slice(0, 20).some(({ cells }) => /\D/.test(cells[index] ?? '') && parseClock(cells[index] ?? ''));
  const end = [start + 1, start + 2].find(
    (index) => headings[start + 1] === '' && headings[index] === '' && holdsTimes(index),
  );
  return start < 0 || !end || mapping.includes('end') ? mapping : mapping.with(end, 'end');
}

/** "Description" holds the notes beside a title, and otherwise the titles, if it is short enough. */
function findTitles(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const notes = mapping.indexOf('notes');
  const couldBe = candidatesFor(headings[notes] ?? '', notes, 'schedule').some(
    ({ column }) => column.field === 'sceneLabel',
  );
  const areShort = lines.every(({ cells }) => (cells[notes] ?? '').length <= LONGEST_TITLE);
  if (!couldBe || !areShort || mapping.includes('sceneLabel')) return mapping;
  const other = headings.findIndex((heading, index) => !mapping[index] && /note|comment|remark/i.test(heading));
  return mapping.map((field, index) => (index === notes ? 'sceneLabel' : index === other ? 'notes' : field));
}

export const schedule: Habits = {
  names: ['sceneLabel', 'type', 'sceneNumber'],
  wanted: ['plannedStart'],
  adjust: (mapping, headings, lines) => findTitles(findEnds(mapping, headings, lines), headings, lines),
  otherRow: (line, sheet) =>
    !sheet.text(line, 'plannedStart') &&
    (sheet.has('plannedStart') || line === sheet.lines.at(-1)) &&
    NAMED_TOTAL.test(sheet.text(line, 'sceneLabel')) &&
    'it is a total',
  isSection: (text) => [...DAY_HEADINGS, DAY_BREAK].some((pattern) => pattern.test(text)),
  finish(sheet) {
    const isTimed = (line: Line): boolean =>
      TIME_FIELDS.some((field) => /\d|noon|midnight|^tb/i.test(sheet.text(line, field)));
    const anyTimed = sheet.lines.some(isTimed);
    borrowTitles(sheet);
    sheet.leaveOut((line) => {
      const { sceneLabel, type, sceneNumber, pageEighths } = line.values;
      const written = line.cells.filter(Boolean);
      const unreadable = written.length > 1 && TIME_FIELDS.some((field) => sheet.text(line, field));
      if (anyTimed && !isTimed(line) && !unreadable && !type && !pageEighths)
        return `“${sceneLabel ?? written[0]}” has no start, end or length`;
      return (
        !sceneLabel && !sceneNumber && !sheet.text(line, 'type') && !sheet.text(line, 'sceneLabel') && 'it has no title'
      );
    });
    // A stripboard marks where each day ends, not where it starts.
    const sections = [...new Set(sheet.lines.map(({ section }) => section))];
    if (sections.some((section = '') => DAY_BREAK.test(section)))
      for (const line of sheet.lines) line.section = `Day ${sections.indexOf(line.section) + 1}`;
    const firstDay = askAboutDays(sheet);
    settleTypes(sheet);
    settleTimes(sheet, firstDay);
    for (const { values } of sheet.lines) if (values.type === 'wrap') values.plannedMinutes = undefined;
  },
};
