import { HEADER_DEPTH } from '../files/limits';
import type { Table } from '../files/table';
import { hasDigit, isWholeNumber, oneOf, opensWith } from '../sheets/words';

export type Numbered = [number: string, character: string];

const headsCharacters = oneOf('character, characters');
const opensKey = opensWith('cast, characters');

/** A stripboard's key to its cast numbers, on a sheet of its own. */
export function keyOnSheet({ rows }: Table): Numbered[] {
  const top = rows.slice(0, HEADER_DEPTH).findIndex(([, heading = '']) => headsCharacters(heading));
  const below = top < 0 ? [] : [...rows.slice(top + 1), []];
  const end = below.findIndex(([number = '', character]) => !isWholeNumber(number) || !character);
  return below.slice(0, end).map(([number = '', character = '']) => [number, character]);
}

/** A row such as "Cast: 1. Maud 2. Pip", with nothing else in it. */
export function keyInRow(cells: readonly string[]): Numbered[] {
  const [label = '', ...parts] = cells.join(' ').split(/(?:^|[\s,;|]+)(\d{1,3})(?:[.)]| ?[=–-]| ) ?(?=\p{Lu})/u);
  const pairs = parts.flatMap((number, at): Numbered[] => (at % 2 ? [] : [[number, parts[at + 1]?.trim() ?? '']]));
  const isKey =
    pairs.length > 1 &&
    (opensKey(label) || (!label.trim() && pairs.every(([number]) => cells.join(' ').includes(`${number}. `))));
  return isKey && pairs.every(([, name]) => !hasDigit(name.slice(0, -1))) ? pairs : [];
}
