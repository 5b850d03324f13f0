import { parseMinutes } from '@shootday/core';
import { ROUGHLY } from '../sheets/trade-words';

const AT_THE_END = new RegExp(
  String.raw`^(.+?)(?: [([](?:${ROUGHLY})?(\d[^()]{0,25})[)\]]|(?: [-–—]|,) (?:${ROUGHLY})?(\d[^,–—-]{0,25}))$`,
);

/** "First look (20 minutes)" or "Portraits - 15 min" as its text and its length. */
export function splitLength(text: string): [text: string, length: string] {
  const [, rest = '', bracketed, length = bracketed ?? ''] = AT_THE_END.exec(text) ?? [];
  return /[\p{L}']/u.test(length) && parseMinutes(length) ? [rest, length] : [text, ''];
}
