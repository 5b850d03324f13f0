import { fold, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { BY_A_WORD, candidatesFor, isHeadingWord } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { cardIn, isFigure, isShouted, squash } from '../sheets/text-cells';
import { CREW_ROLE, isParticular } from '../sheets/trade-words';
import { hasDigit, hasLetter, oneOf, opensWith, wordsOf } from '../sheets/words';
import { readTypedCrew } from '../typed/crew';
import { BARE_NAME, entryIn } from '../typed/crew-line';
import { DASH, typedLine } from '../typed/lines';
import { contactsIn, hasStreet, isName } from './facts';
import type { LooseRow } from './line';
import { cellKey } from './reading';

/** "Director: Ida Moss" in one cell, or a label with its value beside or below it. */
interface Labelled {
  row: number;
  label: string;
  value: string;
}

const MAX_LABEL_WORDS = 4;
const MAX_LINES_BELOW = 4;
const LABEL_END = /:\s*|\n| [-–—] /;
const NEXT_LABEL =
  /\n(?=[^\n:]{1,29}[^\n:\d]:)|(?: [-–—|·/]|\.| ) +(?=(?:location|venue|site|parking|weather|nearest hospital):|sun(?:rise|set):? \d)/i;
const PLACE_FIELDS = ['name', 'address', 'onSiteContactName', 'onSiteContactPhone', 'parking', 'hospital', 'notes'];

const isTooGeneral = oneOf('name, title, set');
const isUnitBase = opensWith('unit base, basecamp, base camp');
const placeField = (label: string): string | undefined =>
  isTooGeneral(label)
    ? undefined
    : isUnitBase(label)
      ? 'parking'
      : candidatesFor(label.replace(/\d/g, ''), 0, 'locations').find(
          ({ column, distance }) => distance < BY_A_WORD || column.field !== 'onSiteContactName',
        )?.column.field;

/** Whatever stands over a name and its contacts is that person's role. */
const isCard = (text: string): boolean => isName(cardIn(text.trim())?.name ?? '');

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

function labelledIn(rows: readonly LooseRow[]): Labelled[] {
  const values = new Set<string>();
  function valueAmong(cells: { key: string; text: string }[], label: string): string {
    const isLabel = (text: string, at: number): unknown =>
      at === 0 ? isSurelyALabel(text, label) : labelOf(text) || opensBox(text, cells[at + 1]?.text);
    const own = cells.slice(
      0,
      [...cells, { text: '' }].findIndex(({ text }, at) => !text || isLabel(text, at)),
    );
    for (const { key } of own) values.add(key);
    return own.map(({ text }) => text).join('\n');
  }
  return rows.flatMap(({ row, cells }, place) =>
    cells.flatMap((cell, column) => {
      // One cell may hold a label on each of its lines.
      const paragraphs = values.has(cellKey(row, column)) ? [] : cell.split(NEXT_LABEL);
      return paragraphs.flatMap((text) => {
        const label = labelOf(text);
        if (!label) return [];
        const beside = cells.flatMap((next, at) => (at > column && next ? { key: cellKey(row, at), text: next } : []));
        const below = rows.slice(place + 1, place + 1 + MAX_LINES_BELOW).map((next, at) => ({
          key: cellKey(next.row, column),
          text: (next.row === row + at + 1 && next.cells[column]) || '',
        }));
        // Across blank cells, a label with its own value opens another box of the call sheet.
        const isAnotherBox = !cells[column + 1] && beside[1] && labelOf(beside[0]?.text ?? '');
        const [near = [], far = []] = isAnotherBox ? [below, beside] : [beside, below];
        // A box headed "Location" may open with a label of its own for the name.
        const [inner = '', named] = rows[place + 1]?.cells.slice(column) ?? [];
        const name =
          !beside[0] && placeField(label) === 'name' && isTooGeneral(inner) && !labelOf(named ?? '') && named;
        const value =
          text.slice(label.length).replace(LABEL_END, '') || name || valueAmong(near, label) || valueAmong(far, label);
        // In a narrow box, an address wraps into the row below.
        const { text: next = '' } = below[0] ?? {};
        const wraps =
          placeField(label) &&
          text.endsWith(value) &&
          beside[0] &&
          next.includes(',') &&
          !labelOf(next) &&
          !next.includes(':');
        const isPlace = fold(label) === 'set' && hasStreet(value);
        return value ? { row, label: isPlace ? 'Location' : label, value: wraps ? `${value} ${next}` : value } : [];
      });
    }),
  );
}

/** What these rows give for one of a location's fields, such as each "Nearest hospital: …". */
export function labelledAs(field: string, rows: readonly LooseRow[]): string[] {
  return labelledIn(rows).flatMap((each) => (placeField(each.label) === field ? detailOf(each) : []));
}

/** A unit base is where people park, and keeps its label to say so. */
const detailOf = ({ label, value }: Labelled): string =>
  (isUnitBase(label) ? `${label}: ` : '') + value.replaceAll(',\n', '\n').replaceAll('\n', ', ');

function peopleIn(labelled: Labelled[]): [Labelled[], Table | undefined] {
  const lineOf = ({ label, value }: Labelled): string => `${label}: ${value.replaceAll('\n', ' - ')}`;
  const people = labelled.filter(
    (each) =>
      (CREW_ROLE.test(each.label) || (isCard(each.value) && !placeField(each.label) && !isParticular(each.label))) &&
      BARE_NAME.test(entryIn(lineOf(each)).texts[1]),
  );
  const table = people.length > 0 ? readTypedCrew(people.map(lineOf).map(typedLine)) : undefined;
  return [people, table?.typed && { rows: table.rows, typed: { fields: table.typed.fields } }];
}

/** The heading just above an "Address:" is the name of that place. */
function withHeadingsAsNames(labelled: Labelled[], rows: readonly LooseRow[]): Labelled[] {
  const places = labelled.filter(({ label }) => placeField(label) === 'address');
  // Over the only address, it is the document's title.
  if (places.length < 2 || labelled.some(({ label }) => placeField(label) === 'name')) return labelled;
  const names = places.flatMap((place, at) => {
    const above = rows.findLast(({ row }) => row < place.row && !labelled.some((each) => each.row === row));
    const value = above && above.row > (places[at - 1]?.row ?? -1) && typedLine(above.cells.join(' ')).text;
    return value ? { row: above.row, label: `Location ${at + 1}`, value } : [];
  });
  return sortBy([...names, ...labelled], ({ row }) => row);
}

function placesIn(labelled: Labelled[]): [Labelled[], Table | undefined] {
  // "Addresses for Saturday" heads a list, with a whole address in each line.
  const isList = (value: string): boolean =>
    value.split('\n').filter((line) => DASH.test(line) && hasDigit(line)).length > 1;
  const fields = labelled.map(({ label, value }) => (!isList(value) && placeField(label)) || '');
  // Any other phone may be the production office's, and the only note is about the whole day.
  const used = labelled.filter((_, at) =>
    fields[at] === 'onSiteContactPhone'
      ? fields[at - 1] === 'onSiteContactName'
      : PLACE_FIELDS.includes(fields[at] ?? '') &&
        (fields[at] !== 'notes' || (fields[at - 1] && fields.indexOf('notes') < fields.lastIndexOf('notes'))),
  );
  const places: Record<string, string>[] = [];
  for (const each of used) {
    const [field = '', last] = [placeField(each.label), places.at(-1)];
    const value = field === 'name' ? each.value : detailOf(each);
    if (!last || (last[field] && (field === 'name' || field === 'address'))) places.push({ [field]: value });
    else last[field] = last[field] ? `${last[field]}; ${value}` : value;
  }
  // A call sheet's only hospital serves all its locations, and so does parking that follows them all.
  const [hospital, another] = places.flatMap((place) => place.hospital ?? []);
  const parking = places.slice(0, -1).every((place) => Object.keys(place).length === 1)
    ? places.at(-1)?.parking
    : undefined;
  const rows = places.flatMap((place) => {
    const [name, ...rest] = (place.name ?? place.address)?.split(/,?\n|, /) ?? [];
    const whole: Record<string, string | undefined> = {
      hospital: another ? undefined : hospital,
      parking,
      ...place,
      address: [...rest.filter((part) => !place.address?.includes(part)), place.address ?? []].flat().join(', '),
      name,
    };
    return name ? [PLACE_FIELDS.map((field) => whole[field] ?? '')] : [];
  });
  return [used, rows.length > 0 ? { rows, typed: { fields: PLACE_FIELDS } } : undefined];
}

interface LabelledTable {
  table: Table;
  /** Those that its labels are in. */
  rows: number[];
  /** A row without the lines that were read. */
  restOf(row: LooseRow): LooseRow;
}

/** The people or the locations that a call sheet names outside its tables. */
export function readLabelled(rows: readonly LooseRow[], kind: SheetKind): LabelledTable | undefined {
  if (kind !== 'crew' && kind !== 'locations') return undefined;
  const [used, table] =
    kind === 'crew' ? peopleIn(labelledIn(rows)) : placesIn(withHeadingsAsNames(labelledIn(rows), rows));
  function restOf({ row, cells }: LooseRow): LooseRow {
    const near = used.filter((each) => row >= each.row && row <= each.row + MAX_LINES_BELOW);
    const isUnread = (line: string): boolean =>
      !near.some(({ label, value }) => squash(label + value).includes(squash(line)));
    // What stands between two places is about one of them.
    const isStray =
      kind === 'locations' &&
      Boolean(table?.rows[1]) &&
      near.length > 0 &&
      row < (used.at(-1)?.row ?? 0) &&
      cells.filter(Boolean).length < 3;
    return { row, isStray, cells: cells.map((cell) => cell.split('\n').filter(isUnread).join('\n')) };
  }
  return table && { table, rows: used.map(({ row }) => row), restOf };
}
