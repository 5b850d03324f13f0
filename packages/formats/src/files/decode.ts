import { groupBy, sortBy } from '@shootday/core';
import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { type CharsetDoubt, withLineFeeds } from './table';
import { notText, unreadable } from './unreadable';

const UNICODE = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
/** What Excel saves a plain CSV in. */
const CHARSETS = {
  cp1252: 'Western',
  cp1250: 'Central European',
  cp1254: 'Turkish',
  cp1257: 'Baltic',
  'mac-roman': 'Mac',
  cp1251: 'Cyrillic',
  cp1253: 'Greek',
  cp1255: 'Hebrew',
  cp1256: 'Arabic',
  cp932: 'Japanese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  cp949: 'Korean',
};
/** A few names cannot tell these from Western. */
const LIKE_WESTERN = ['cp1250', 'cp1254', 'cp1257'];
const DETECTED = [...UNICODE, ...Object.keys(CHARSETS).filter((charset) => !LIKE_WESTERN.includes(charset))];
const WORDS_SHOWN = 3;

/** Nothing, for bytes that are not text. */
export function charsetOf(bytes: Uint8Array): string | undefined {
  return chardet
    .detect(bytes, { includeEncodings: DETECTED, maxBytes: bytes.length + 1 })
    .encoding?.replace('-SIG', '');
}

/** Bytes as text, with every line ending in a bare line feed. */
export function decode(bytes: Uint8Array, charset = charsetOf(bytes)): string {
  if (!charset) throw notText();
  if (!iconv.encodingExists(charset)) throw unreadable(`in an unknown character set, ${charset}`);
  return withLineFeeds(iconv.decode(Buffer.from(bytes), charset));
}

const accentedWords = (bytes: Uint8Array, charset: string): string[] =>
  [...new Set(decode(bytes, charset).split(/[\t\n -@|]+/))].filter((word) => /[^\0-~]/.test(word));

/** How each character set spells the accented words of a file that is not Unicode, the likeliest first. */
export function charsetDoubt(bytes: Uint8Array, guess: string): CharsetDoubt | undefined {
  const guessed = guess.toLowerCase().startsWith('utf') ? [] : accentedWords(bytes, guess);
  if (guessed.length === 0) return undefined;
  const spellings = Object.entries(CHARSETS).map(([charset, name]) => ({
    charset,
    name,
    words: accentedWords(bytes, charset),
  }));
  const rivals = spellings.filter(({ charset }) => charset === 'cp1250' || charset === 'cp1254');
  const isDisputed = (place: number): boolean =>
    /[a-z]/i.test(guessed[place] ?? '') && rivals.some(({ words }) => words[place] !== guessed[place]);
  const shown = sortBy([...guessed.keys()], (place) => (isDisputed(place) ? 0 : 1)).slice(0, WORDS_SHOWN);
  const distinct = [...groupBy(spellings, ({ words }) => words.join())].filter(([text]) => !text.includes('\ufffd'));
  return {
    isSlight: !shown.some(isDisputed),
    choices: sortBy(distinct, ([text]) => (text === guessed.join() ? 0 : 1))
      .flatMap(([, alike]) => alike.slice(0, 1))
      .map(({ charset, name, words }) => ({
        charset,
        label: `${shown.flatMap((place) => words[place]?.slice(0, 20) ?? []).join(', ')} (${name})`,
      })),
  };
}
