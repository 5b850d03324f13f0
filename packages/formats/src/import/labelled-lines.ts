import type { Table } from '../files/table';
import { BY_A_WORD, candidatesFor, isHeadingWord } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { CREW_ROLE, isParticular } from '../sheets/trade-words';
import { oneOf } from '../sheets/words';
import { readTypedCrew } from '../typed/crew';
import { BARE_NAME, entryIn } from '../typed/crew-line';
import { typedLine } from '../typed/lines';
import type { LooseRow } from './worksheet';

/** "Director: Ida Moss" in one cell, or a label with its value beside or below it. */
interface Labelled {
  row: number;
  label: string;
  value: string;
}

const MAX_LABEL_WORDS = 4;
const LABEL_END = /:\s*|\n| [-–—] /;
const PLACE_FIELDS = ['name', 'address', 'onSiteContactName', 'parking', 'hospital'];

const isTooGeneral = oneOf('name, title, set');
const placeField = (label: string): string | undefined =>
  isTooGeneral(label)
    ? undefined
    : candidatesFor(label.replace(/\d/g, ''), 0, 'locations').find(
        ({ column, distance }) => distance < BY_A_WORD || column.field !== 'onSiteContactName',
      )?.column.field;

function labelOf(cell: string): string | undefined {
  const [label = ''] = cell.split(LABEL_END, 1);
  if (!label || label.split(' ').length > MAX_LABEL_WORDS) return undefined;
  const isKnown = CREW_ROLE.test(label) || isParticular(label) || isHeadingWord(label) || placeField(label);
  return isKnown || cell === `${label}:` ? label : undefined;
}

function labelledIn(rows: readonly LooseRow[]): Labelled[] {
  const untilLabel = (cells: string[]): string[] =>
    cells.slice(
      0,
      [...cells, ''].findIndex((cell) => !cell || labelOf(cell)),
    );
  return rows.flatMap(({ row, cells }, place) =>
    cells.flatMap((cell, column) => {
      // One cell may hold a label on each of its lines.
      const paragraphs = cell.split(/\n(?=[^\n:\d]{2,30}:)/);
      return paragraphs.flatMap((text) => {
        const label = labelOf(text);
        if (!label) return [];
        const beside = untilLabel(cells.slice(column + 1).filter(Boolean));
        const below = rows
          .slice(place + 1, place + 5)
          .map((next, at) => (next.row === row + at + 1 && next.cells[column]) || '');
        const value =
          text.slice(label.length).replace(LABEL_END, '') || beside.join('\n') || untilLabel(below).join('\n');
        return value ? { row, label, value } : [];
      });
    }),
  );
}

function peopleIn(labelled: Labelled[]): [Labelled[], Table | undefined] {
  const lineOf = ({ label, value }: Labelled): string => `${label}: ${value.replaceAll('\n', ' - ')}`;
  const people = labelled.filter(
    (each) => CREW_ROLE.test(each.label) && BARE_NAME.test(entryIn(lineOf(each)).texts[1]),
  );
  return [people, people.length > 0 ? readTypedCrew(people.map(lineOf).map(typedLine)) : undefined];
}

function placesIn(labelled: Labelled[]): [Labelled[], Table | undefined] {
  const used = labelled.filter(({ label }) => PLACE_FIELDS.includes(placeField(label) ?? ''));
  const places: Record<string, string>[] = [];
  for (const { label, value } of used) {
    const [field = '', last] = [placeField(label), places.at(-1)];
    if (!last || (last[field] && (field === 'name' || field === 'address'))) places.push({ [field]: value });
    else last[field] ??= field === 'name' ? value : value.replaceAll('\n', ', ');
  }
  const rows = places.flatMap((place) => {
    const [name, ...rest] = (place.name ?? place.address)?.split(/\n|, /) ?? [];
    const whole: Record<string, string | undefined> = { address: rest.join(', '), ...place, name };
    return name ? [PLACE_FIELDS.map((field) => whole[field] ?? '')] : [];
  });
  return [used, rows.length > 0 ? { rows, typed: { fields: PLACE_FIELDS } } : undefined];
}

/** The people or the locations that a call sheet names outside its tables, with the rows that name them. */
export function readLabelled(rows: readonly LooseRow[], kind: SheetKind): { table: Table; rows: number[] } | undefined {
  if (kind !== 'crew' && kind !== 'locations') return undefined;
  const [used, table] = (kind === 'crew' ? peopleIn : placesIn)(labelledIn(rows));
  return table && { table, rows: used.map(({ row }) => row) };
}
