import { groupBy } from '@shootday/core';
import { BLANK } from '../sheets/cell-type';
import { SHEETS } from '../sheets/sheets';
import { oneOf } from '../sheets/words';
import type { Line } from './line';
import { cellKey } from './reading';
import type { Worksheet } from './worksheet';

const isDitto = oneOf(`", ”, „, 〃, ''`);
/** Merged over several rows, these belong to the rows together, as do amounts and lengths. */
const NOT_FOR_EACH = ['plannedStart', 'end', 'personName', 'firstName', 'lastName'];

const isWords = (cell: string): boolean => /\p{L}{2}/u.test(cell);

function fill(line: Line, column: number, text = ''): void {
  line.cells = Object.assign([...line.cells], { [column]: text });
}

/** Gives each row the text that a merged cell or a ditto mark stands for, in all columns or `only` these. */
export function fillDown({ kind, lines, mapping, options, table, headerRow }: Worksheet, only?: number[]): void {
  const fields = mapping.map((field, index) => (!only || only.includes(index) ? field : undefined));
  for (const [index, merges] of groupBy(table.merges ?? [], ({ column }) => column)) {
    const column = SHEETS[kind].find(({ field }) => field === fields[index]);
    // With no lengths to follow on by, what shares a start begins together.
    const isShared =
      column?.field === 'plannedStart' && !mapping.includes('plannedMinutes') && !mapping.includes('pageEighths');
    if (!column || (NOT_FOR_EACH.includes(column.field) && !isShared) || ['money', 'figure'].includes(column.type.look))
      continue;
    const lastRows = new Map(merges.map(({ row, lastRow }) => [row, lastRow]));
    let [text, until] = ['', headerRow];
    for (const line of lines) {
      if (line.row > until) [text, until] = [line.cells[index] ?? '', lastRows.get(line.row) ?? line.row];
      else if (options.cells?.[cellKey(line.row, index)] === undefined) fill(line, index, text);
    }
  }
  for (const [place, line] of lines.entries())
    for (const [index, cell] of line.cells.entries())
      if (place > 0 && fields[index] && isDitto(cell ?? '')) fill(line, index, lines[place - 1]?.cells[index] || cell);
}

export const assumeFromAbove = (sheet: Worksheet, line: Line, field: string, above: unknown): boolean =>
  sheet.assumeAt(line, field, 'from above', `The blank is read as “${above}”, from the row above.`, BLANK.label);

/**
 * A merged cell that was saved as CSV leaves a first column that names each group once, with blanks below. This gives
 * those rows their group, and says so.
 */
export function carryGroups(sheet: Worksheet, field: string): void {
  const named = sheet.lines.flatMap(({ values }) => values[field] ?? []);
  const leads = sheet.mapping.find(Boolean) === field && sheet.lines[0]?.values[field];
  if (!leads || new Set(named).size < named.length) return;
  const wordy = new Set(
    sheet.lines.flatMap(({ values, cells }) =>
      cells.flatMap((cell, index) => (values[field] && isWords(cell) ? index : [])),
    ),
  );
  for (const [place, line] of sheet.lines.entries()) {
    const above = sheet.lines[place - 1]?.values[field];
    // "Discount" under the rates is no part of the group above.
    const isAlike =
      (sheet.kind !== 'budget' || sheet.lines[place - 1]?.row === line.row - 1) &&
      line.cells.some((cell, index) => isWords(cell) && wordy.has(index));
    if (!above || line.values[field] || sheet.text(line, field) || !isAlike) continue;
    if (assumeFromAbove(sheet, line, field, above)) line.values[field] = above;
  }
}
