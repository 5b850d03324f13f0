import { parseMinutes } from '@shootday/core';

const AT_THE_END =
  /^(.+?)(?: [([](?:~|approx\.? |about )?(\d[^()]{0,25})[)\]]|(?: [-–—]|,) (?:~|approx\.? |about )?(\d[^,–—-]{0,25}))$/;

/** "First look (20 minutes)" or "Portraits - 15 min" as its text and its length. */
export function splitLength(text: string): [text: string, length: string] {
  const [, rest = '', bracketed, length = bracketed ?? ''] = AT_THE_END.exec(text) ?? [];
  return /[\p{L}']/u.test(length) && parseMinutes(length) ? [rest, length] : [text, ''];
}
