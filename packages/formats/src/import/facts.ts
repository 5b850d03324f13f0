import { wholeDateIn } from '../sheets/dates';
import type { SheetKind } from '../sheets/sheets';
import { ADDRESS, PHONE_NUMBER } from '../sheets/text-cells';
import { splitDate, timesAmong } from '../sheets/time-cells';
import { CREW_ROLE, STREET } from '../sheets/trade-words';
import { currencySignIn, digitsOf, hasDigit, isWholeNumber, oneOf, startsInLowerCase, wordsOf } from '../sheets/words';
import { BARE_NAME } from '../typed/crew-line';

const PHONE_NUMBERS = new RegExp(PHONE_NUMBER, 'g');
/** It bounds the time that the patterns can take. */
const MAX_LENGTH = 500;

export const emailsIn = (text: string): string[] => text.slice(0, MAX_LENGTH).match(ADDRESS) ?? [];
export const phonesIn = (text: string): string[] =>
  text.slice(0, MAX_LENGTH).replace(ADDRESS, '').match(PHONE_NUMBERS) ?? [];
export const contactsIn = (text: string): string[] => [...emailsIn(text), ...phonesIn(text)];

/** Times of day. Scene 12A is none, and nor is the stamp of when a row was saved. */
export function clocksIn(text: string): string[] {
  if (splitDate(text).date) return [];
  return timesAmong(text.slice(0, MAX_LENGTH))
    .filter(({ length }) => length > 2)
    .filter((time) => !isWholeNumber(time.slice(0, -1)));
}

export const hasAmount = (text: string): boolean => Boolean(currencySignIn(text)) && hasDigit(text);
export const isName = (text: string): boolean => text.length < 60 && BARE_NAME.test(text) && !CREW_ROLE.test(text);

export const isParticle = oneOf(
  'van, von, de, den, der, ten, ter, te, het, t, op, in, zu, da, di, do, dos, du, del, la, le, el, al',
);

export function hasName(text: string): boolean {
  return text
    .slice(0, MAX_LENGTH)
    .replaceAll('\n', ' / ')
    .split(' ')
    .some((word, at, words) => isName(`${word} ${words[at + 1] ?? ''}`));
}

export function hasStreet(text: string): boolean {
  return text.split(/[,:] /).some((part) => STREET.test(part) && !wholeDateIn(part));
}

/** What most rows have on a sheet of this kind, whatever its headings. */
export const SIGNS: Partial<Record<SheetKind, (text: string) => unknown>> = {
  crew: (text) => contactsIn(text)[0],
  schedule: (text) => clocksIn(text)[0],
  budget: hasAmount,
  locations: (text) => text.split('\t').some(hasStreet),
};

/** "Ida", "Dr. Moss" or "Ida, Jo". */
export const listsNames = (text: string): boolean =>
  text
    .split(/ ?[,;&/+(\n] ?| and /)
    .some((name) => isName(name) || (!hasDigit(name) && wordsOf(name).length === 1 && !startsInLowerCase(name)));

const endsARowNumber = oneOf('., ), :, k, k.');

/** The number that a row of a list opens with: "4", "#4" or "4. Ruth", and not "2nd Guard" or "4 Weir Rd". */
export function numberOfRow(cells: readonly string[] = []): number | undefined {
  const [first = '', more] = (cells.find(Boolean) ?? '').replace('#', '').split(' ');
  const digits = digitsOf(first);
  const isNumber = first.startsWith(digits) && (first === digits ? !more : endsARowNumber(first.slice(digits.length)));
  return (isNumber && digits.length < 4 && Number(digits)) || undefined;
}
