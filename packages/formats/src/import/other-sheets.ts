import type { Table } from '../files/table';
import type { SheetRow } from '../sheets/column';
import type { SheetKind } from '../sheets/sheets';
import { mentions } from '../sheets/words';
import { marksADay } from './kinds/schedule-days';
import { summaryRows } from './kinds/top-sheet';
import { readTable } from './read-table';

const isUnnamed = mentions('sheet, tabelle, feuil, hoja');
const isSetApart = mentions(
  'old, copy, backup, archive, draft, previous, last, example, sample, template, guest, rsvp, hotel, room, flight, travel, parking, maybe, option, reject, income, funding, payment, 19, 20',
);

/** "Crew" and "Cast" are parts of one list, where "Crew 2024" or "Guests" may not be wanted. */
const namesAnotherList = (name: string): boolean => isSetApart(name) || marksADay(name);

/** Sheets with the same headings, and with other rows than each other, hold a scene or a category each. */
export function areSectionsOfOne(first: Table, other: Table, kind: SheetKind): boolean {
  if ((kind !== 'shots' && kind !== 'budget') || isUnnamed(other.name ?? '')) return false;
  const [one, two] = [readTable(first, kind), readTable(other, kind)];
  const keyOf = ({ name, label, description }: SheetRow): string => String(name ?? description ?? label);
  const known = new Set(one.rows.map(keyOf));
  return (
    one.headings.join() === two.headings.join() &&
    two.rows.filter((row) => known.has(keyOf(row))).length * 2 < two.rows.length
  );
}

/** Whether another sheet's table is likely more of the same list, or the detail of a budget's top sheet. */
export function belongsWith(first: Table, other: Table, kind: SheetKind): boolean {
  if (kind === 'schedule' || namesAnotherList(other.name ?? '')) return false;
  if (kind !== 'budget') return true;
  return (
    areSectionsOfOne(first, other, kind) ||
    summaryRows([first, other].map((table) => readTable(table, kind).rows)).size > 0
  );
}

/** A list of clips has lengths too, but none of a timed schedule's starts. */
export function mayBeAnotherDay(first: Table, other: Table): boolean {
  const isTimed = (table: Table): boolean => readTable(table, 'schedule').mapping.includes('plannedStart');
  return marksADay(other.name ?? '') || isTimed(other) || !isTimed(first);
}
