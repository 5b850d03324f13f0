import type { Table } from '../files/table';
import { cleanCell } from '../files/table';
import { isShouted, squash } from '../sheets/text-cells';
import { isLight } from '../sheets/trade-words';
import { isMostlyList, typedLine } from './lines';

const OPENING = /^(?:sc(?:ene|\.)? ?)?(\d+[a-z]{0,2}(?: ?pt\b\.?)?)[\s.:)|–—-]+((?:int|ext|i\/e)\b.*)/i;
export const PAGES = /\b((?:\d\d? )?[1-7]\/8(?: ?(?:pgs?|pages?)\b\.?)?|\d\d? ?(?:pgs?|pages?)\b\.?)/i;
const WHOLE_PAGES = /(?<=\b(?:day|night|dawn|dusk|morning|evening)\b\D*) (\d\d?)\b/i;
const CAST = /\bcast(?: ids?)?:? *([^|()–—]+?)(?= - |[|()–—]|$)|(?<![\w/])(\d\d?(?:, ?\d\d?)*)(?![\w/])/i;
const EDGES = /^[\s|,;:()–—-]+|[\s|,;:(–—-]+$/g;
const FIELDS = ['sceneNumber', 'sceneLabel', 'pageEighths', 'cast', 'notes'];

/** "4 INT. KITCHEN - DAY 1 2/8 Cast: 1, 2" as its cells. */
export function stripIn(line: string, isAmongStrips = false): string[] | undefined {
  const [, number = '', rest = ''] = OPENING.exec(line) ?? [];
  const [heading = '', pages, ...after] = rest.split(isAmongStrips && !PAGES.test(rest) ? WHOLE_PAGES : PAGES);
  if (!pages) return undefined;
  const [cast = '', named, numbered = named ?? ''] = CAST.exec(after.join('')) ?? [];
  const words = heading.split(' ');
  const light = words.findLastIndex((word) => isShouted(word) && isLight(squash(word))) + 1 || words.length;
  const trimmed = (text: string): string => text.replace(EDGES, '');
  const notes = [words.slice(light).join(' '), after.join('').replace(cast, '')].map(trimmed).filter(Boolean);
  return [number, words.slice(0, light).join(' '), pages, numbered, notes.join('\n')].map(trimmed);
}

/** A line for each scene, with its pages. The other lines are its days' heads and its synopses. */
export function readOneLiner(lines: string[]): Table | undefined {
  const strips = lines.map((line) => stripIn(cleanCell(line), true));
  if (!lines.some((line) => stripIn(cleanCell(line))) || !isMostlyList(strips, lines.map(typedLine))) return undefined;
  return {
    rows: strips.map((cells, row) => cells ?? ['', typedLine(lines[row] ?? '').text]),
    strays: lines.slice(0, strips.findIndex(Boolean)).map((_, row) => row),
    typed: { fields: FIELDS },
  };
}
