import { Refusal } from '@shootday/core';

export function unreadable(
  what = 'not a table of cells',
  remedy = 'Save it as XLSX, CSV, DOCX or PDF, or copy its text and paste it',
): Refusal {
  return new Refusal('invalid', `The file is ${what}. ${remedy}.`);
}

export const lockedFile = (): Refusal => unreadable('locked with a password', 'Save a copy without one');

export const notText = (): Refusal => unreadable('not a table of cells: it has NUL or other control bytes');

export const pictureOnly = (what: string): Refusal =>
  unreadable(`${what}, with no text to read`, 'Ask for the file that it was made from, or type the rows in');
