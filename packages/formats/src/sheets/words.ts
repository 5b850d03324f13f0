import { fold } from '@shootday/core';

export type TextTest = (text: string) => boolean;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');
export const hasDigit: TextTest = (text) => /\d/.test(text);
export const hasLetter: TextTest = (text) => /\p{L}/u.test(text);
export const startsInLowerCase: TextTest = ([first = '']) => first !== first.toUpperCase();
export const isWholeNumber: TextTest = (text) => text !== '' && digitsOf(text) === text;
export const currencySignIn = (text: string): string => /\p{Sc}/u.exec(text)?.[0] ?? '';

/** In lower case, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

// Each list below is parted by commas, as a column's other names are.

/** The whole text is one of these, in any case. */
export function oneOf(list: string): TextTest {
  const phrases = new Set(list.split(', '));
  return (text) => phrases.has(text.toLowerCase());
}

/** The text's first words are one of these. */
export function opensWith(list: string): TextTest {
  const phrases = list.split(', ');
  return (text) => {
    const words = `${wordsOf(text).join(' ')} `;
    return phrases.some((phrase) => words.startsWith(`${phrase} `));
  };
}

/** One of the text's words starts with one of these. */
export function mentions(list: string): TextTest {
  const stems = list.split(', ');
  return (text) => {
    const words = ` ${wordsOf(text).join(' ')}`;
    return stems.some((stem) => words.includes(` ${stem}`));
  };
}

export const isDash: TextTest = (text) => /^[-–—.]+$/.test(text);
export const isToBeConfirmed = oneOf('tba, tbc, tbd, tbh, n/a, vacant, open, still looking, ?, ??, ???, ????');
/** It stands where a value is not known yet. */
export const isPlaceholder: TextTest = (text) => isToBeConfirmed(text) || isDash(text);
export const isTickBox = oneOf('true, false');

/** Those that are filled, each on its own line. */
export const joinLines = (...texts: unknown[]): string => texts.filter(Boolean).join('\n');
