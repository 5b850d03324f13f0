import { isUtf8 } from 'node:buffer';
import { Refusal } from '@shootday/core';

// Bytes alone do not bound memory: 12 MB of "{}," would parse to 250 MB, and be refused with a complaint about each.
const DEEPEST = 32;
const MAX_ENTRIES = 25_000;
const MAX_CONTAINERS = 120_000;
const MAX_VALUES = 500_000;
const MAX_KEY_LENGTH = 200;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,:[]{}');

function refusePast(max: number, found: number, what: string): void {
  if (found > max) throw new Refusal('too_large', `A request may have at most ${max.toLocaleString('en')} ${what}.`);
}

/** Refuses JSON that would be garbled or costly to parse, and builds nothing. Its syntax is the parser's concern. */
export function checkJsonShape(json: Buffer): void {
  if (!isUtf8(json)) throw new Refusal('invalid', 'The body must be JSON in UTF-8.');
  const entriesOutside: number[] = [];
  let entries = 0;
  let containers = 0;
  let values = 0;
  let textLength = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      const start = ++at;
      while (at < json.length && json[at] !== QUOTE) at += json[at] === BACKSLASH ? 2 : 1;
      textLength = at - start;
    } else if (byte === COLON) {
      refusePast(MAX_KEY_LENGTH, textLength, 'bytes in a field’s name');
    } else if (byte === COMMA) {
      refusePast(MAX_ENTRIES, ++entries, 'entries in one list or object');
      refusePast(MAX_VALUES, ++values, 'values');
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      refusePast(DEEPEST, entriesOutside.push(entries), 'levels of nesting');
      refusePast(MAX_CONTAINERS, ++containers, 'lists and objects');
      entries = 1;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      entries = entriesOutside.pop() ?? 0;
    }
  }
}
