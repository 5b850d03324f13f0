import { formatDate, groupBy, sortBy } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { datesNear } from '../../sheets/date-cells';
import { DAY_NUMBER, isWeekday, MONTH, meaningsOfDate, wholeDateIn } from '../../sheets/dates';
import { minuteOfDay, minutesOn, splitDate } from '../../sheets/time-cells';
import { hasDigit, mentions, opensWith, wordsOf } from '../../sheets/words';
import { DASH } from '../../typed/lines';
import type { Line } from '../line';
import { quoted, textOfRow } from '../quoting';
import type { Worksheet } from '../worksheet';
import { TIME_FIELDS } from './schedule-times';

const DAY_HEADINGS = [
  /^\W*((shoot(ing)? )?day|(dreh)?tag|jour|d[ií]a)[\s#]*(\d|(one|two|three|four|five)\b)|^\d+\. (dreh)?tag\b/i,
  /^(mon|tue|wed|thu|fri|sat|sun)[., ]+(\w+ )?\d/i,
  new RegExp(String.raw`^(\d+([./-])\d+\2\d+(?![.:]\d)|${MONTH}\.? \d|\d\d?(st|nd|rd|th|\.)?[ -]${MONTH}\b)`, 'i'),
];
export const DAY_BREAK = /^\W*end (of )?(shoot(ing)? )?day\b/i;
const looksAhead = opensWith('advance, tomorrow, tomorrows');
const datesADraft = mentions('revis, draft, version, issued, updated, printed, exported, as of');
const MAX_NIGHT_GAP = 5 * 60;

export const marksADay = (text: string): boolean =>
  isWeekday(wordsOf(text)[0] ?? '') ||
  looksAhead(text) ||
  [...DAY_HEADINGS, DAY_BREAK].some((pattern) => pattern.test(text));

/** A stripboard marks where each day ends, not where it starts. */
function numberDays({ lines, dropped }: Worksheet): void {
  const breaks = sortBy(dropped, ({ row }) => row).filter(({ cells }) => DAY_BREAK.test(cells.find(Boolean) ?? ''));
  for (const line of breaks.length > 0 ? lines : []) {
    const before = breaks.filter(({ row }) => row < line.row).length;
    const text = breaks[before]?.cells.join(' ') ?? '';
    const [, number = before + 1] = DAY_NUMBER.exec(text.slice(0, 25)) ?? [];
    const heading = line.section && !DAY_BREAK.test(line.section) ? line.section : '';
    line.section = [`Day ${number}`, wholeDateIn(text) || wholeDateIn(heading)].filter(Boolean).join(', ');
  }
}

/** A date that changes as the work runs through midnight is still one day. */
function daysIn(sheet: Worksheet): Map<string, Line[]> {
  numberDays(sheet);
  let [day, date, minute] = ['', '', Number.NaN];
  return groupBy(sheet.lines, (line) => {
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
    // "Afternoon" is no new day, so long as the clock goes on.
    const goesOn = written === line.section && !marksADay(written) && now >= minute;
    if (written !== date && !pastMidnight && !goesOn) day = written;
    [date, minute] = [written, now];
    return day;
  });
}

/** A date among other text. With no year, it must stand apart, as in "Day 2 - Tue 16 Feb". */
function dateAmong(text: string): string | undefined {
  const parts = text.slice(0, 200).replace(DAY_NUMBER, '').split(DASH);
  return wholeDateIn(text) ?? parts.map((part) => part.trim()).find((part) => hasDigit(part) && marksADay(part));
}

const datesOf = (text: string): string[] => Object.values(meaningsOfDate(text, 2099)).filter(Boolean);

/** A sheet named "Fri 14 May" may give the year only in its title. */
function withYear(name: string, date: string, above: readonly { text: string }[]): string {
  const whole = above
    .flatMap(({ text }) => wholeDateIn(text) ?? [])
    .find((text) => datesOf(text).some((each) => datesOf(`${date} ${each.slice(0, 4)}`).includes(each)));
  return whole ? name.replace(date, whole) : name;
}

/** "Day 2" alone goes to the project's second day, whatever date the lines above it give. */
function withDate(sheet: Worksheet, name: string, [first]: readonly Line[]): string {
  if (!first || wholeDateIn(name)) return name;
  const previous = sheet.lines.findLast(({ row }) => row < first.row)?.row ?? -1;
  const above = sheet
    .rowsLeftOut()
    .filter(({ row }) => row > previous && row < first.row)
    .map((line) => ({ row: line.row, text: textOfRow(line) }));
  const own = dateAmong(name);
  if (own) return withYear(name, own, above);
  const found = above.findLast(({ text }) => dateAmong(text) && !datesADraft(text) && !DAY_BREAK.test(text));
  const onTab = !sheet.hasDays && dateAmong(sheet.table.name ?? '');
  if (!found) return onTab ? withYear(onTab, onTab, above) : name;
  const [{ row, text }, date = ''] = [found, dateAmong(found.text)];
  const top = sheet.hasDays ? (above.findLast((each) => each.text.includes(name))?.row ?? sheet.headerRow) : 0;
  const doubt = `date of ${name}`;
  // Any other date may be that of the whole file.
  if ((row >= top && (DAY_NUMBER.test(text) || marksADay(text))) || sheet.isConfirmed(doubt))
    return [DAY_NUMBER.exec(name)?.[0], date].filter(Boolean).join(', ');
  sheet.guess(doubt, `The day from row ${first.row + 1} is given no date, though ${quoted(date)} stands above it.`, [
    { label: 'Use that date', confirmed: { [doubt]: true } },
  ]);
  return name;
}

/** A file of one day goes into the day that is open, which may be the wrong one. */
function checkDate(sheet: Worksheet, name = ''): void {
  const { date } = sheet.options;
  const [first] = sheet.lines;
  if (!date || !first) return;
  const above = [...sheet.rowsOutside(), ...sheet.dropped].filter(({ row }) => row < first.row).map(textOfRow);
  const written = [name, ...above].flatMap((text) => (datesADraft(text) ? [] : (dateAmong(text) ?? [])));
  const read = datesNear(date).reader({ heading: '', currency: '', texts: [] });
  const dates = written.map((text) => read(text)).filter(Array.isArray);
  if (written[0] && dates[0] && !dates.flat().includes(date))
    sheet.guess('other date', `The file is dated ${quoted(written[0])}, and goes into ${formatDate(date)}.`, [
      sheet.omitting(sheet.lines, 'Leave its rows out'),
    ]);
}

/** The rows of each day. Unless all are wanted, it asks which. */
export function chooseDays(sheet: Worksheet): Line[][] {
  const days = daysIn(sheet);
  sheet.hasDays = days.size > 1;
  if (sheet.options.allDays) {
    for (const [name, lines] of days) {
      const day = withDate(sheet, name || sheet.table.name || '', lines) || 'No date';
      for (const { values } of lines) values.day = day;
    }
    return [...days.values()];
  }
  const [first, second] = days;
  const line = second?.[1][0];
  if (!line) checkDate(sheet, first?.[0]);
  if (!first || !line || sheet.isConfirmed('one day')) return [sheet.lines];
  const { day } = sheet.options;
  if (day !== undefined && days.has(day)) {
    sheet.ofOtherDays = new Set([...days].flatMap(([name, lines]) => (name === day ? [] : lines)));
    return [...days.values()];
  }
  const answers = [...days.keys()]
    .slice(0, 30)
    .map((name) => ({ label: `Only ${name || 'the rows with no date'}`, day: name }));
  const at = ['date', ...TIME_FIELDS].find((field) => sheet.text(line, field).includes(second[0]));
  sheet.ask(
    line,
    at,
    describeDoubt(second[0], `is another day than ${first[0] ? `“${first[0]}”` : 'the rows above'}`),
    [...answers, { label: 'It is all one day', confirmed: { 'one day': true, 'second run': true } }],
  );
  return [...days.values()];
}
