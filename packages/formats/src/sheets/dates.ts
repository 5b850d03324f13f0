import { fold, toIso } from '@shootday/core';
import { once } from './once';

/** In English, German, French and Spanish, without accents. */
const MONTHS = [
  'jan(?:uary?|v|vier)?|ene(?:ro)?',
  'feb(?:ruary?|rero)?|fev(?:r|rier)?',
  'mar(?:ch|z|s|zo)?|mrz',
  'a[pvb]r(?:il)?',
  'mayo?|mai',
  'jun(?:e|io?)?|juin',
  'jul(?:y|io?)?|juil(?:let)?',
  'aug(?:ust)?|aout|ago(?:sto)?',
  'sep(?:t|tember|ti?embre)?',
  'o[ck]t(?:ober|[ou]bre)?',
  'nov(?:ember|i?embre)?',
  'de[cz](?:ember|embre)?|dic(?:iembre)?',
];
const MONTH_NAMES = MONTHS.map((names) => new RegExp(`^(?:${names})$`));
export const isMonth = (word: string): boolean => MONTH_NAMES.some((names) => names.test(word));
export const MONTH = `(?:${MONTHS.join('|')})`;

const DAY = String.raw`\d\d?(?:st|nd|rd|th|er)?`;
const YEAR = String.raw`(?:19|20|['’])?\d\d`;
const GAP = '(?: of | de |[ ,./-]{0,3})';

/** A day, a month and a year, to be found among other text. */
export const WHOLE_DATE = String.raw`(?<![\w+]|\d[./-])(?:${[
  String.raw`(?:19|20)\d\d[./-]\d\d?[./-]\d\d?`,
  String.raw`[0-3]?\d[./-][0-3]?\d[./-]${YEAR}`,
  `${DAY}${GAP}${MONTH}${GAP}${YEAR}`,
  `${MONTH}${GAP}${DAY}[ ,./-]{1,2}${YEAR}`,
].join('|')})(?![./:-]?\d)`;

const A_WHOLE_DATE = new RegExp(WHOLE_DATE, 'i');

export const wholeDateIn = (text: string): string | undefined => A_WHOLE_DATE.exec(text)?.[0];

export const DAY_NUMBER = /\b(?:day|(?:dreh)?tag|jour|d[ií]a)[ #]{0,3}(\d+)(?: of \d+)?/i;

const weekdaysIn = once((locale: string) => {
  const { format } = new Intl.DateTimeFormat(locale, { weekday: 'long' });
  return Array.from({ length: 7 }, (_, day) => fold(format(new Date(2000, 0, day))));
});

export const isWeekday = (word: string): boolean =>
  ['en', 'de', 'fr', 'es'].some((locale) => weekdaysIn(locale).includes(fold(word)));

/** As YYYY-MM-DD. The two differ for "3/4/15", and one is missing for "25/3/15". */
export interface DateMeanings {
  dayFirst?: string;
  monthFirst?: string;
}

/** What a written date could be. A year of two figures is the latest one up to `lastYear`. */
export function meaningsOfDate(text: string, lastYear: number): DateMeanings {
  function dateOf(year = '', month?: string | number, day?: string): string | undefined {
    if (!/^(19|20)?\d\d$/.test(year) || Number(month) > 12 || Number(day) > 31) return undefined;
    const full = year.length > 2 ? Number(year) : lastYear - ((lastYear - Number(year)) % 100);
    const date = toIso(Date.UTC(full, Number(month) - 1, Number(day))).slice(0, 10);
    return Number(date.slice(5, 7)) === Number(month) ? date : undefined;
  }
  const plain = fold(text)
    .replace(/[t ]\d\d?:\d\d.*|\(.*/s, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const words = plain.split(/[^a-z]+/);
  const month = MONTH_NAMES.findIndex((names) => words.some((word) => names.test(word))) + 1;
  const figures = plain.match(/\d+/g) ?? [];
  if (figures.length !== (month ? 2 : 3)) return {};

  const [first = '', second, third] = figures;
  const isYearFirst = first.length === 4;
  if (!month && !isYearFirst)
    return { dayFirst: dateOf(third, second, first), monthFirst: dateOf(third, first, second) };
  const date = isYearFirst ? dateOf(first, month || second, third ?? second) : dateOf(second, month, first);
  return { dayFirst: date, monthFirst: date };
}
