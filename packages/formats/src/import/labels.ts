import { wholeDateIn } from '../sheets/dates';
import { BY_A_WORD, candidatesFor, isHeadingWord } from '../sheets/headings';
import { cardIn, isFigure, isShouted } from '../sheets/text-cells';
import { CREW_ROLE, isParticular } from '../sheets/trade-words';
import { hasDigit, hasLetter, joinLines, oneOf, opensWith, wordsOf } from '../sheets/words';
import { clocksIn, contactsIn, hasName, hasStreet, isName } from './facts';
import type { LooseRow } from './line';
import { cellKey } from './reading';

/** "Director: Ida Moss" in one cell, or a label with its value beside or below it. */
export interface Labelled {
  row: number;
  label: string;
  value: string;
}

interface Cell {
  key: string;
  text: string;
}

const MAX_LABEL_WORDS = 4;
export const MAX_LINES_BELOW = 4;
const LABEL_END = /:\s*|\n| [-–—] /;
const NEXT_LABEL =
  /\n(?=[^\n:]{1,29}[^\n:\d]:)|(?: [-–—|·/]|\.| ) +(?=(?:location|venue|site|parking|weather|nearest hospital):|sun(?:rise|set):? \d)/i;

/** A set may be the script's, and a spot the commercial, so these need a street to be places. */
const mayLabelPlace = oneOf('set, spot');
const labelsAnything = oneOf('name, title');
const isTooGeneral = (label: string): boolean => labelsAnything(label) || mayLabelPlace(label);
export const isUnitBase = opensWith('unit base, basecamp, base camp');
export const placeField = (label: string): string | undefined =>
  isTooGeneral(label)
    ? undefined
    : isUnitBase(label)
      ? 'parking'
      : candidatesFor(label.replace(/\d/g, ''), 0, 'locations').find(
          ({ column, distance }) => distance < BY_A_WORD || column.field !== 'onSiteContactName',
        )?.column.field;

/** Whatever stands over a name and its contacts is that person's role. */
export const isCard = (text: string): boolean => isName(cardIn(text.trim())?.name ?? '');

export function labelOf(cell: string): string | undefined {
  const [label = ''] = cell.split(LABEL_END, 1);
  if (!label || label.split(' ').length > MAX_LABEL_WORDS) return undefined;
  const isKnown = CREW_ROLE.test(label) || isParticular(label) || isHeadingWord(label) || placeField(label);
  return isKnown || cell === `${label}:` || isCard(cell.slice(label.length + 1)) ? label : undefined;
}

/** "Street" and "St Mary’s Hospital" could be labels too. Next to one that has no value yet, they are that value. */
function isSurelyALabel(cell: string, neighbour: string): boolean {
  const label = labelOf(cell);
  if (!label) return false;
  const words = wordsOf(label).filter(hasLetter);
  const isUsual = isParticular(words.join(' ')) || (isHeadingWord(label) && isParticular(words.at(-1) ?? ''));
  return (
    isUsual ||
    (cell === label && isUnitBase(label)) ||
    cell.startsWith(`${label}:`) ||
    CREW_ROLE.test(label) ||
    (isShouted(label) && isShouted(neighbour))
  );
}

/** Boxes stand side by side, so a few words before a time are the next one's label. */
const opensBox = (text: string, next = ''): boolean =>
  !hasDigit(text) &&
  !text.includes('@') &&
  wordsOf(text).length <= MAX_LABEL_WORDS &&
  isFigure(next) &&
  !contactsIn(next)[0];

const cellAt = ({ row, cells }: LooseRow, column: number): Cell => ({
  key: cellKey(row, column),
  text: cells[column] ?? '',
});

/** Those before the first that is missing. */
function leading<Item>(items: (Item | undefined)[]): Item[] {
  return items.slice(0, [...items, undefined].indexOf(undefined)).filter((item) => item !== undefined);
}

/** In any country, an address has a number and a few words. */
const mayBeAddress = (text: string): boolean =>
  hasStreet(text) ||
  (hasDigit(text) &&
    text.includes(', ') &&
    !isFigure(text) &&
    !contactsIn(text)[0] &&
    !clocksIn(text)[0] &&
    !wholeDateIn(text));

/** A label with its row to itself may head rows that each give a name and its address. */
function placesUnder(under: readonly LooseRow[], column: number): Cell[][] {
  const givesPlace = ({ cells: { [column]: name, [column + 1]: address = '' } }: LooseRow): unknown =>
    name && !isSurelyALabel(name, '') && !isHeadingWord(name) && !address.includes(':') && mayBeAddress(address);
  return leading(
    under.map((next) => (givesPlace(next) ? [cellAt(next, column), cellAt(next, column + 1)] : undefined)),
  );
}

/** The lines that are set in under a value, with no label of their own. `column` is its label's, and `start` its own. */
function linesSetIn(label: string, [own, ...under]: readonly LooseRow[], column: number, start: number): Cell[] {
  const field = placeField(label);
  const lines = under.map((next) => {
    const { cells, indent = 0 } = next;
    const at = cells.findIndex((cell, index) => cell && index >= column);
    const text = cells[at] ?? '';
    // What a document sets in under a name may be any remark.
    const isIndented = indent > (own?.indent ?? 0) && field && (field !== 'name' || mayBeAddress(text));
    const hasLabel = `${text} `.includes(': ') || opensBox(text, cells[at + 1]);
    const isAnotherPerson = !field && hasName(text);
    const isUnder = at === start || (at === column && isIndented);
    return isUnder && !hasLabel && !isAnotherPerson ? cellAt(next, at) : undefined;
  });
  return leading(lines);
}

export function labelledIn(rows: readonly LooseRow[]): Labelled[] {
  const values = new Set<string>();
  function take(cells: Cell[]): string {
    for (const { key } of cells) values.add(key);
    return cells.map(({ text }) => text).join('\n');
  }
  function valueAmong(cells: Cell[], label: string): string {
    const isLabel = (text: string, at: number): unknown =>
      at === 0 ? isSurelyALabel(text, label) : labelOf(text) || opensBox(text, cells[at + 1]?.text);
    const end = [...cells, { text: '' }].findIndex(({ text }, at) => !text || isLabel(text, at));
    return take(cells.slice(0, end));
  }
  return rows.flatMap(({ row, cells, indent }, place) =>
    cells.flatMap((cell, column) => {
      // One cell may hold a label on each of its lines.
      const paragraphs = values.has(cellKey(row, column)) ? [] : cell.split(NEXT_LABEL);
      return paragraphs.flatMap((text) => {
        const label = labelOf(text);
        if (!label) return [];
        const beside = cells.flatMap((next, at) => (at > column && next ? cellAt({ row, cells }, at) : []));
        const under = rows
          .slice(place + 1, place + 1 + MAX_LINES_BELOW)
          .filter((next, at) => next.row === row + at + 1);
        const below = under.map((next) => cellAt(next, column));
        const places =
          !beside[0] && text.length <= label.length + 1 && placeField(label) === 'name'
            ? placesUnder(under, column)
            : [];
        if (places[0]) return places.map((own, at) => ({ row: at > 0 ? row + at + 1 : row, label, value: take(own) }));
        // Across blank cells, a label with its own value opens another box of the call sheet.
        const isAnotherBox = !cells[column + 1] && beside[1] && labelOf(beside[0]?.text ?? '');
        const [near = [], far = []] = isAnotherBox ? [below, beside] : [beside, below];
        // A box headed "Location" may open with a label of its own for the name.
        const [inner = '', named] = rows[place + 1]?.cells.slice(column) ?? [];
        const name =
          !beside[0] && placeField(label) === 'name' && isTooGeneral(inner) && !labelOf(named ?? '') && named;
        const opening =
          text.slice(label.length).replace(LABEL_END, '') || name || valueAmong(near, label) || valueAmong(far, label);
        const start = beside[0] ? cells.indexOf(beside[0].text, column + 1) : column + 1;
        const isOwn = text === paragraphs.at(-1) && (!beside[0] || values.has(beside[0].key));
        const setIn = isOwn ? linesSetIn(label, [{ row, cells, indent }, ...under], column, start) : [];
        const value = opening && joinLines(opening, valueAmong(setIn, label));
        // In a narrow box, an address wraps into the row below.
        const { text: next = '' } = below[0] ?? {};
        const wraps =
          placeField(label) &&
          text.endsWith(value) &&
          beside[0] &&
          next.includes(',') &&
          !labelOf(next) &&
          !next.includes(':');
        const isPlace = mayLabelPlace(label) && hasStreet(value);
        return value ? { row, label: isPlace ? 'Location' : label, value: wraps ? `${value} ${next}` : value } : [];
      });
    }),
  );
}
