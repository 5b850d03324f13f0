import { fold, groupBy, sum } from '@shootday/core';
import type { SheetRow } from '../../sheets/column';

const categoryOf = ({ name }: SheetRow): string => fold(String(name));
const amountOf = ({ planned }: SheetRow): number => Number(planned ?? 0);

function sumsOf(top: readonly SheetRow[], detail: readonly SheetRow[]): SheetRow[] {
  const categories = groupBy(detail, categoryOf);
  const linesOf = (row: SheetRow): SheetRow[] => categories.get(categoryOf(row)) ?? [];
  const sums = top.filter((row) => amountOf(row) !== 0 && sum(linesOf(row), amountOf) === amountOf(row));
  // Two days may each have the same one line for catering.
  return sums.some((row) => linesOf(row).filter(amountOf).length > 1) ? sums : [];
}

/** The rows of a budget's tables that only sum up another table's lines, as a top sheet does. */
export function summaryRows(tables: readonly SheetRow[][]): Set<SheetRow> {
  const found = new Set<SheetRow>();
  const rest = (rows: SheetRow[]): SheetRow[] => rows.filter((row) => !found.has(row));
  for (const top of tables)
    for (const detail of tables.filter((other) => other !== top))
      for (const row of sumsOf(top, rest(detail))) found.add(row);
  return found;
}
