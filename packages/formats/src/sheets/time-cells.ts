import { count, formatMinutes, isBare, parseClock, parseMinutes, twoDigits } from '@shootday/core';
import type { Offer } from './cell-type';
import { BLANK, type CellType, Doubt, offerOf } from './cell-type';
import { MONTH } from './dates';
import { ROUGHLY } from './trade-words';
import { hasDigit, isWholeNumber, wordsOf } from './words';

export const DAY_MINUTES = 24 * 60;
export const HALF_DAY = 12 * 60;

export function minuteOfDay(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

/** The minutes from one time of day forward to another, across midnight if need be. */
export function minutesOn(from: number, to: number): number {
  return (((to - from) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

export function clockAt(minute: number): string {
  const inDay = minutesOn(0, Math.round(minute));
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

const DATED =
  /^(.*\d.*?)(?:T|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?:\s*[ap]\.?m\.?)?)(?:Z| ?\+\d\d:?\d\d| -\d{4}|-\d\d:?\d\d)?$/i;
const DATE = new RegExp(String.raw`\d[./-]\d+[./-]\d|${MONTH}`, 'i');
const ZONE = /\s\(?(?:[ECMP][SD]?T|UTC|GMT|BST|CES?T|MES?Z|AE[SD]T|IST)\)?$/;
const LEAD_IN = new RegExp(String.raw`^(?:${ROUGHLY}|at|@|12(?::00)? ?(?=noon|midnight)|(?:from|ab|von|de)\s)`, 'i');
const OPEN_END =
  /(?:\+|\sonwards?|\ssharp|\sapprox\.?|\stb[cd]|(?:[-–—]|\still?|\suntil)\s*(?:late|end|close|\?+|tb[acd])?)$/i;
const ASIDE = /\s?\((?![ap]\.?m)[^\d()]*\)$|\*$/i;
/** A night's schedule may count on past midnight: 25:30 is 01:30. */
const SMALL_HOURS = /(?<![\d:.])2[5-9](?=[:h]\d\d)/g;

/** Without what stands around a time and does not change it: "from 9pm EST", "**9:00** - late". */
export const timeIn = (cell: string): string =>
  cell
    .replaceAll('**', '')
    .replace(ASIDE, '')
    .replace(ZONE, '')
    .replace(LEAD_IN, '')
    .replace(OPEN_END, '')
    .replace(SMALL_HOURS, (hour) => twoDigits(Number(hour) - 24));

/** It does not say which half of the day it is in: "2:00", "about 5.45". */
export const isBareTime = (cell: string): boolean => isBare(timeIn(cell).trim());

/** "01.04.2023 15:50:30" as its date, still as written, and its time. */
export function splitDate(cell: string): { date?: string; time: string } {
  const [, date, time] = (cell.length < 60 && DATED.exec(cell.replace(ZONE, ''))) || [];
  if (!date || !time || !DATE.test(date)) return { time: cell };
  const start = ['→', '–', ' -'].some((mark) => date.endsWith(mark)) ? splitDate(date.slice(0, -1).trim()) : undefined;
  return start?.date ? { date: start.date, time: `${start.time} – ${time}` } : { date, time };
}

export const rangeParts = (cell: string): string[] =>
  timeIn(splitDate(cell).time).split(/[-–—→]|\s(?:to|until|till|bis|à)\s|(?<=[\dh])\sa\s(?=\d)/i);

/** "9:00 – 10:30" or "9-11am" as its two times. */
export function splitRange(cell: string): [start: string, end: string] | undefined {
  const [from = '', to = '', more] = rangeParts(cell);
  const [start, end] = [parseClock(from), parseClock(to)];
  if (!start || !end || more !== undefined) return undefined;
  const sharesAfternoon = /p/i.test(to) && !/[ap]/i.test(from) && minuteOfDay(start) + HALF_DAY <= minuteOfDay(end);
  return [sharesAfternoon ? clockAt(minuteOfDay(start) + HALF_DAY) : start, end];
}

const bareDecimal = (cell: string): number | undefined =>
  /^\d*[.,]\d+$/.test(cell) ? Number(cell.replace(',', '.')) : undefined;

/** With a point, only "07.30", "10.30 h" and "10.30 - 10.45" cannot be an amount or part of a date. */
const DOTTED_TIME = String.raw`(?<![\d.,])(?:0\d\.\d\d(?![\d.])|\d\d\.\d\d(?= ?(?:h|uhr)\b)|\d\d?\.\d\d(?= ?[-–] ?\d\d?\.\d\d(?![\d.])))`;
const TIMES = new RegExp(
  String.raw`\b(?:\d\d?(?:(?:[:.h]\d\d)? ?[ap]m?\b|[:h]\d\d|(?:\.\d\d)?(?=-?ish))|${DOTTED_TIME})`,
  'gi',
);

/** The times that stand among a text's words. */
export function timesAmong(cell: string): string[] {
  return [...new Set(cell.match(TIMES))].filter(parseClock);
}

/** Words say that there is no value, where a figure may be a slip that a person can put right. */
const blankIfWords = (cell: string): Offer | undefined =>
  hasDigit(cell) && !wordsOf(cell).some((word) => word.length > 1 && !hasDigit(word) && !['am', 'pm'].includes(word))
    ? undefined
    : BLANK;

function notATime(cell: string): Doubt {
  const offers = timesAmong(cell).map(offerOf);
  return new Doubt('is not a time, such as 07:30', offers, offers[0] ?? blankIfWords(cell));
}

export const clock: CellType = {
  look: 'clock',
  write: String,
  reader:
    ({ numbers, texts }) =>
    (cell) => {
      const written = parseClock(timeIn(splitDate(cell).time));
      const number = bareDecimal(cell);
      if (number === undefined) return written ?? splitRange(cell)?.[0] ?? notATime(cell);

      // A spreadsheet keeps a time as a fraction of a day, after the date's serial number if it has one.
      const isFraction = (other: string): boolean => (bareDecimal(other) ?? 1) < 1 && !parseClock(other);
      if (number > 20_000 || (number < 1 && (!written || numbers?.has(cell) || texts.some(isFraction))))
        return clockAt(number * DAY_MINUTES);
      const asMinutes = parseClock(number.toFixed(2));
      // Beside 9.15 or 9.45, 10.3 has only lost its zero.
      const showsMinutes = (other: string): boolean => other.endsWith('.15') || other.endsWith('.45');
      if (asMinutes && number >= 1 && (/[.,]\d\d$/.test(cell) || texts.some(showsMinutes))) return asMinutes;
      if (number >= 24) return notATime(cell);
      const meanings = [...new Set([asMinutes ?? [], clockAt(number * (number < 1 ? DAY_MINUTES : 60))].flat())];
      const offers = meanings.map(offerOf);
      return Number.isInteger(number)
        ? clockAt(number * 60)
        : new Doubt(
            `could be ${meanings.join(' or ')}`,
            offers,
            asMinutes && number >= 1 && !cell.endsWith('5') ? offerOf(number.toFixed(2)) : undefined,
          );
    },
};

export const IN_SECONDS = /\b(s|secs?|seconds?)\b/i;

/** Where a heading names the unit of its lengths. */
export function minutesPerUnit(heading: string): number | undefined {
  const words = heading.replaceAll('_', ' ').toLowerCase();
  if (words.includes('min')) return 1;
  if (/\b(h|hrs?|hours?)\b(?!:)/.test(words)) return 60;
  return IN_SECONDS.test(words) ? 1 / 60 : undefined;
}

export const MINUTES_AND_SECONDS = /^(\d{1,3}):([0-5]\d)$/;

export const length: CellType = {
  look: 'figure',
  write: String,
  reader({ heading, texts }) {
    const unit = minutesPerUnit(heading);
    // Nothing on a schedule lasts "30:00" hours.
    const stopwatch =
      /(?<!h:)\bm+:ss/i.test(heading) || texts.some((cell) => Number(MINUTES_AND_SECONDS.exec(cell)?.[1]) > 12);
    return (cell) => {
      const number = isWholeNumber(cell) ? Number(cell) : bareDecimal(cell);
      if (number === undefined) {
        const [, minutes, seconds] = (stopwatch && MINUTES_AND_SECONDS.exec(cell)) || [];
        if (minutes) return Math.round(Number(minutes) + Number(seconds) / 60);
        const [, least, most, unitText] = /^(\d+) ?(?:[-–]|to) ?(\d+)( ?[a-z.]*)$/i.exec(cell) ?? [];
        const ends = [most, least].map((end) => offerOf(`${end}${unitText}`));
        if (most) return new Doubt('is a range', ends, ends[0]);
        return (
          parseMinutes(cell.replace(LEAD_IN, '')) ??
          new Doubt('is not a length, such as 45 or 1h30', [], blankIfWords(cell))
        );
      }
      if (number < 1 && /[.,]\d{4}/.test(cell) && unit !== 60) return Math.round(number * DAY_MINUTES);
      if (unit || Number.isInteger(number) || number > 12) return Math.round(number * (unit || 1));
      return new Doubt('could be hours or minutes', [
        { label: formatMinutes(Math.round(number * 60)), text: `${cell} h` },
        { label: count(Math.round(number), 'minute'), text: `${cell} min` },
      ]);
    };
  },
};
