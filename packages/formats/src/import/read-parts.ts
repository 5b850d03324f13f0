import { fold, groupBy } from '@shootday/core';
import type { Table } from '../files/table';
import type { SheetRow } from '../sheets/column';
import { castKeyOf } from './cast-numbers';
import { numberOfRow } from './facts';
import type { Part } from './find-parts';
import { numberOfPlace } from './kinds/schedule-places';
import { summaryRows } from './kinds/top-sheet';
import { readTable } from './read-table';
import type { Reading, ReadOptions } from './reading';

/** They count from 1, unless the table numbers them itself. */
function placesIn(table: Table): ReadOptions['places'] {
  const { rows, sources } = readTable(table, 'locations');
  const numbers = sources.map((row) => numberOfPlace(table.rows[row]?.find(Boolean)) ?? numberOfRow(table.rows[row]));
  const areNumbered = numbers.some(Boolean);
  return rows.map(({ name }, at) => ({ name: String(name ?? ''), number: areNumbered ? numbers[at] : at + 1 }));
}

/** A call sheet numbers its characters and its locations, and its scenes give only the numbers. */
export function numberedIn(
  parts: readonly Part[],
  tables: readonly Table[],
): Pick<ReadOptions, 'characters' | 'places'> {
  const listed = parts.some(({ kind }) => kind === 'schedule')
    ? parts.find(({ kind }) => kind === 'locations')
    : undefined;
  return {
    characters: castKeyOf(parts, tables),
    places: listed && placesIn(listed.table),
  };
}

export const rowsOfKind = (readings: ReadonlyMap<number, Reading>, kind: Reading['kind']): SheetRow[] =>
  [...readings.values()].flatMap((reading) => (reading.kind === kind ? reading.rows : []));

/** A call sheet may name its director at the top, and again in the crew's table. */
function isListed(row: SheetRow, listed: SheetRow): boolean {
  return ['role', 'email'].every(
    (field) => !row[field] || !listed[field] || fold(`${row[field]}`) === fold(`${listed[field]}`),
  );
}

/** The readings of several tables of one kind, as one. Its headings and sources are those of the first. */
export function joinReadings([first, ...others]: [Reading, ...Reading[]]): Reading {
  const rows = [...first.rows];
  for (const other of others) {
    const people = groupBy(rows, ({ personName }) => personName);
    for (const row of other.rows) {
      const same = row.personName && people.get(row.personName)?.find((listed) => isListed(row, listed));
      if (same) Object.assign(same, { ...row, ...same });
      else rows.push(row);
    }
  }
  const all = [first, ...others];
  const problems = all.flatMap((each) => each.problems);
  const sums = summaryRows(first.kind === 'budget' ? all.map((each) => each.rows) : []);
  for (const { name } of sums)
    problems.push({
      severity: 'note',
      message: `Left out: “${name}” is the total of another table’s lines.`,
      answers: [],
    });
  return { ...first, rows: rows.filter((row) => !sums.has(row)), problems };
}
