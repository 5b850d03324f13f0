import { daysBetween, daysLater, formatDate, sortBy } from '@shootday/core';
import { type CellType, Doubt } from './cell-type';
import { meaningsOfDate } from './dates';
import { isWholeNumber } from './words';

const MAX_DAYS_IN_A_RANGE = 366;
const spell = (date: string): string => formatDate(date, 'plain');

function meanings(text: string, lastYear: number): string[] {
  return [...new Set(Object.values(meaningsOfDate(text, lastYear)))].filter(Boolean);
}

function theOnly([date, other]: string[]): string | Doubt {
  if (!date) return new Doubt('is not a date, such as 14 October 2026');
  return other ? new Doubt(`could be ${spell(date)} or ${spell(other)}. Spell the month out`) : date;
}

/** A date without its year is the one nearest to `near`. */
function readDate(text: string, near: string): string | Doubt {
  const year = Number(near.slice(0, 4));
  const whole = meanings(text, year + 10);
  const guesses = [year - 1, year, year + 1].map((each) => meanings(`${text} ${each}`, each)).filter(([date]) => date);
  const [nearest = []] = sortBy(guesses, ([date = near]) => Math.abs(daysBetween(near, date)));
  return theOnly(whole.length > 0 ? whole : nearest);
}

/** "14 Oct", "12 Oct to 3 Nov" or "12–16 Oct". */
function readRange(text: string, near: string): string[] | Doubt {
  const [from = '', to = from] = text.split(/\s+(?:to|until|-)\s+|\s*[–—]\s*|(?<=^\d\d?)-(?=\d\d? \p{L})/iu);
  const last = readDate(to, near);
  if (last instanceof Doubt) return last;
  const first = readDate(isWholeNumber(from) && from.length <= 2 ? `${last.slice(0, 8)}${from}` : from, last);
  if (first instanceof Doubt) return first;
  const length = daysBetween(first, last) + 1;
  if (length < 1 || length > MAX_DAYS_IN_A_RANGE) return new Doubt('must end after it starts, and within a year');
  return Array.from({ length }, (_, index) => daysLater(first, index));
}

export function datesNear(near: string): CellType {
  return {
    look: 'text',
    write(value) {
      const dates = new Set([value].flat().map(String));
      const firsts = [...dates].filter((date) => !dates.has(daysLater(date, -1))).sort();
      const lasts = [...dates].filter((date) => !dates.has(daysLater(date, 1))).sort();
      return firsts
        .map((first, index) => [...new Set([first, lasts[index] ?? first])].map(spell).join(' to '))
        .join('; ');
    },
    reader: () => (cell) => {
      // A comma before a year, or after a weekday, is part of its date.
      const ranges = cell
        .split(/[;\n]|(?<!day|mon|tue|wed|thu|fri|sat|sun),(?! ?\d{4}(?![-/.\d]))/i)
        .filter((part) => part.trim());
      const read = ranges.map((part) => readRange(part.trim(), near));
      return read.find((each) => each instanceof Doubt) ?? [...new Set(read.flat() as string[])].sort();
    },
  };
}

export function birthDateBefore(date: string): CellType {
  return {
    look: 'text',
    write: (value) => spell(String(value)),
    reader: () => (cell) => theOnly(meanings(cell, Number(date.slice(0, 4))).filter((born) => born <= date)),
  };
}
