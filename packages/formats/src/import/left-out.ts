import { count, sortBy } from '@shootday/core';
import type { KindRules, LooseRow, Worksheet } from './worksheet';

const MAX_QUOTED = 3;
const MAX_QUOTE_LENGTH = 50;

export const textOfRow = ({ cells }: LooseRow): string =>
  [...new Set(cells)].filter(Boolean).join(' - ').replaceAll('\n', ' ');

function quote(line: LooseRow): string {
  const text = textOfRow(line);
  return `row ${line.row + 1}, “${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

export const quoteRows = (lines: readonly LooseRow[]): string =>
  lines.slice(0, MAX_QUOTED).map(quote).join('; ') + (lines.length > MAX_QUOTED ? '; and more' : '');

/** Accounts for every row that is not imported, and asks once about all those that have a time, a name or an amount. */
export function askAboutLeftOut(sheet: Worksheet, { worthOf }: KindRules): void {
  const { table, headerRow, options, dropped } = sheet;
  const above = table.rows
    .slice(0, Math.max(0, headerRow))
    .flatMap((cells, row) => (cells.some(Boolean) ? { row, cells } : []));
  const loose = options.loose ?? [];
  const below = loose.filter(({ row }) => row >= headerRow);
  if (below[0])
    sheet.aboutFile('note', `Left out: ${count(below.length, 'row')} outside the table, from ${quote(below[0])}.`);

  const inside = new Set<LooseRow>(dropped);
  const doubtful = sortBy([...above, ...loose, ...dropped], ({ row }) => row).flatMap((line) => {
    const worth = worthOf?.(line, inside.has(line) ? 'within' : line.row < headerRow ? 'above' : 'below', sheet);
    return worth ? { line, worth } : [];
  });
  if (!doubtful[0]) return;
  const [has, is, them] = doubtful.length > 1 ? ['have', 'are', 'them'] : ['has', 'is', 'it'];
  const quoted = quoteRows(doubtful.map(({ line }) => line));
  const wanted = doubtful.flatMap(({ line }) => (inside.has(line) ? [[line.row, true]] : []));
  sheet.askOnce(
    'left out',
    `${count(doubtful.length, 'row')} that ${has} ${doubtful[0].worth} ${is} left out: ${quoted}.`,
    `Leave ${them} out`,
    wanted.length > 0
      ? [
          {
            label: `Import ${wanted.length < doubtful.length ? 'those in the table' : them}`,
            rows: Object.fromEntries(wanted),
            confirmed: { 'left out': true },
          },
        ]
      : [],
  );
}
