import { HEADER_DEPTH } from '../files/limits';
import type { Table } from '../files/table';
import { KINDS } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { mentions } from '../sheets/words';
import { SIGNS } from './facts';
import { findHeaderRow } from './header';
import { isIncome } from './kinds/budget-sections';
import { mapColumns } from './map-columns';
import { wholeOf } from './regions';
import { most } from './samples';
import { fitOf, kindOf } from './table-kind';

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

/** The sheet of a workbook that looks most like this kind, and then each other that may hold more of it. */
export function likeliestSheets(tables: readonly Table[], kind: SheetKind): number[] {
  if (tables.length < 2) return [0];
  const merits = tables.map((table) => {
    const headerRow = findHeaderRow(table, kind);
    const named = mapColumns(table, kind, headerRow).filter(Boolean).length;
    if (table.rows.length <= headerRow + 1) return -1;
    if (table.hidden || isIncome(table.name ?? '')) return Math.min(named, 0.5);
    // "Name" and "Call" would make a crew list pass for a schedule.
    const other = kindOf(table, wholeOf(table), kind) ?? kind;
    if (other !== kind && findHeaderRow(table, other) === headerRow && !mentions(SHEET_NAMES[kind])(table.name ?? ''))
      return Math.min(named, 0.9);
    return named + (named > 0 && mentions(SHEET_NAMES[kind])(table.name ?? '') ? NAMED_MERIT : 0);
  });
  const best = merits.indexOf(Math.max(...merits));
  const headingsOf = (table: Table): string => table.rows[findHeaderRow(table, kind)]?.filter(Boolean).join() ?? '';
  const bestHeadings = tables[1] && tables[best] && headingsOf(tables[best]);
  function isRival(table: Table, index: number): boolean {
    if (index === best || table.hidden || (merits[index] ?? 0) < 0) return false;
    if (bestHeadings && headingsOf(table) === bestHeadings) return true;
    const holds = kindOf(table, wholeOf(table), kind);
    const rows = table.rows
      .slice(0, HEADER_DEPTH)
      .map((cells) => cells.join('\t'))
      .filter((text) => text.trim());
    return holds ? holds === kind : rows.length > 1 && most(rows, (text) => Boolean(SIGNS[kind]?.(text)));
  }
  return [best, ...tables.flatMap((table, index) => (isRival(table, index) ? index : []))];
}

/** Whether a sheet has a table, and neither its name nor its headings say that it lists something else. */
export function mayHold(table: Table, kind: SheetKind): boolean {
  const { name = '', hidden, rows } = table;
  const isNamed = (other: SheetKind): boolean => other !== kind && mentions(SHEET_NAMES[other])(name);
  if (hidden || KINDS.some(isNamed) || rows.filter((cells) => cells.filter(Boolean).length > 1).length < 4)
    return false;
  return (kindOf(table, wholeOf(table), kind) ?? kind) === kind || fitOf(table, wholeOf(table), kind) > 1;
}
