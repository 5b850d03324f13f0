import type { Table } from '../files/table';
import type { SheetKind } from '../sheets/sheets';
import { findHeaderRow } from './header';
import { mapColumns } from './map-columns';

const SHEET_NAMES: Record<SheetKind, RegExp> = {
  crew: /crew|cast|people|contact/i,
  shots: /shot/i,
  schedule: /schedule|rundown|timeline|run of|running order/i,
  budget: /budget|top ?sheet/i,
  locations: /location/i,
  script: /scene|script|breakdown/i,
};

/** The sheet of a workbook that looks most like this kind. */
export function likeliestSheet(tables: readonly Table[], kind: SheetKind): number {
  const merits = tables.map((table) => {
    const headerRow = findHeaderRow(table, kind);
    const named = mapColumns(table, kind, headerRow).filter(Boolean).length;
    if (table.rows.length <= headerRow + 1) return -1;
    if (table.hidden) return Math.min(named, 0.5);
    return named + (named > 0 && SHEET_NAMES[kind].test(table.name ?? '') ? 3 : 0);
  });
  return Math.max(0, merits.indexOf(Math.max(...merits)));
}
