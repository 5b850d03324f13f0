import { groupBy } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { MONTH } from '../../sheets/dates';
import { minuteOfDay, minutesOn, splitDate } from '../../sheets/time-cells';
import type { Line, Worksheet } from '../worksheet';
import { TIME_FIELDS } from './schedule-times';

const DAY_HEADINGS = [
  /^\W*((shoot(ing)? )?day|(dreh)?tag|jour|d[ií]a)\s*#?(\d|(one|two|three|four|five)\b)/i,
  /^((mon|tues|wednes|thurs|fri|satur|sun)day\b|(mon|tue|wed|thu|fri|sat|sun)[., ]+(\w+ )?\d)/i,
  /^((mon|diens|donners|frei|sams|sonn)tag|mittwoch|(lun|mar|mercre|jeu|vendre|same)di|dimanche)\b/i,
  /^(lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo)\b/i,
  new RegExp(String.raw`^(\d+([./-])\d+\2\d+(?![.:]\d)|${MONTH}\.? \d|\d\d?(st|nd|rd|th|\.)?[ -]${MONTH}\b)`, 'i'),
];
const DAY_BREAK = /^\W*end (of )?(shoot(ing)? )?day\b/i;
const MAX_NIGHT_GAP = 5 * 60;

export const marksADay = (text: string): boolean => [...DAY_HEADINGS, DAY_BREAK].some((pattern) => pattern.test(text));

/** A stripboard marks where each day ends, not where it starts. */
function numberDays(sheet: Worksheet): void {
  const sections = [...new Set(sheet.lines.map(({ section }) => section))];
  if (sections.some((section = '') => DAY_BREAK.test(section)))
    for (const line of sheet.lines) line.section = `Day ${sections.indexOf(line.section) + 1}`;
}

/** A shoot is one day. A date that changes as the work runs through midnight is still that day. */
export function askAboutDays(sheet: Worksheet): Line[] {
  numberDays(sheet);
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
    const pastMidnight = now < minute && minutesOn(minute, now) <= MAX_NIGHT_GAP;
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
