import { sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import type { SheetKind } from '../sheets/sheets';
import { squash } from '../sheets/text-cells';
import { CREW_ROLE, isParticular } from '../sheets/trade-words';
import { hasDigit } from '../sheets/words';
import { readTypedCrew } from '../typed/crew';
import { BARE_NAME, entryIn } from '../typed/crew-line';
import { DASH, typedLine } from '../typed/lines';
import { isCard, isUnitBase, type Labelled, labelledIn, MAX_LINES_BELOW, placeField } from './labels';
import type { LooseRow } from './line';

const PLACE_FIELDS = ['name', 'address', 'onSiteContactName', 'onSiteContactPhone', 'parking', 'hospital', 'notes'];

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
