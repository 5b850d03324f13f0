import type { Table } from '../files/table';
import type { SheetKind } from '../sheets/sheets';
import { mentions } from '../sheets/words';
import { findHeaderRow } from './header';
import { mapColumns } from './map-columns';
import { wholeOf } from './regions';
import { kindOf } from './table-kind';

/** A fitting name counts as much as this many headings. */
const NAMED_MERIT = 3;
const SHEET_NAMES: Record<SheetKind, string> = {
  crew: 'crew, cast, people, contact',
  shots: 'shot',
  schedule: 'schedule, rundown, timeline, run of, running order',
  budget: 'budget, topsheet, top sheet',
  locations: 'location',
  script: 'scene, script, breakdown',
};

/** The sheet of a workbook that looks most like this kind, and then each that looks nearly as much like it. */
export function likeliestSheets(tables: readonly Table[], kind: SheetKind): number[] {
  if (tables.length < 2) return [0];
  const merits = tables.map((table) => {
    const headerRow = findHeaderRow(table, kind);
    const named = mapColumns(table, kind, headerRow).filter(Boolean).length;
    if (table.rows.length <= headerRow + 1) return -1;
    if (table.hidden) return Math.min(named, 0.5);
    return named + (named > 0 && mentions(SHEET_NAMES[kind])(table.name ?? '') ? NAMED_MERIT : 0);
  });
  const highest = Math.max(...merits);
  const best = merits.indexOf(highest);
  const isRival = (table: Table, index: number): boolean =>
    index !== best &&
    (merits[index] ?? 0) > Math.max(1, highest - NAMED_MERIT) &&
    kindOf(table, wholeOf(table), kind) === kind;
  return [best, ...tables.flatMap((table, index) => (isRival(table, index) ? index : []))];
}
