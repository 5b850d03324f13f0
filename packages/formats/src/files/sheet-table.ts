import { DAY, groupBy, MINUTE } from '@shootday/core';
import { once } from '../sheets/once';
import type { CellPlace } from './table';
import { cleanCell, type Table } from './table';
import type { SheetParts } from './xlsx-parts';

/** A workbook has no time zones: the reader gives its clock times as UTC, and a bare time on a date in 1899. */
function dateText(date: Date, isAmongTimes: boolean): string {
  if (Number.isNaN(date.getTime())) return '';
  const [day = '', time = ''] = new Date(Math.round(date.getTime() / MINUTE) * MINUTE).toISOString().split('T');
  const clock = time.slice(0, 5);
  return day < '1905' ? `${clock}:00` : clock === '00:00' && !isAmongTimes ? day : `${day} ${clock}`;
}

/** With the zeros that a format such as "000" or "0.00" adds. It is never rounded to fit. */
function numberText(number: number, format?: string): string {
  // Excel shows 15 digits, and stores rounding noise beyond them.
  const text = String(Number(number.toPrecision(15)));
  if (!format || !/^[\d.]+$/.test(text)) return text;
  const [[whole = '', fraction = ''], [before = '', after = '']] = [text.split('.'), format.split('.')];
  return [whole.padStart(before.length, '0'), fraction.padEnd(after.length, '0')].filter(Boolean).join('.');
}

/** A colour marks heads where it is mostly on rows with one text. Stripes and status colours are on full rows. */
function colouredHeads(rows: string[][], fills: SheetParts['fills']): CellPlace[] {
  const isLone = once((row: number) => rows[row]?.filter(Boolean).length === 1);
  const written = fills.filter(({ row, column }) => rows[row]?.[column]);
  return [...groupBy(written, ({ fill }) => fill).values()].flatMap((cells) => {
    const full = new Set(cells.flatMap(({ row }) => (isLone(row) ? [] : row)));
    const lone = cells.filter(({ row }) => isLone(row));
    return lone.length >= full.size ? lone : [];
  });
}

/** A workbook's sheet of values as text. */
export function sheetTable(
  name: string,
  data: unknown[][],
  { faults = [], padded = [], emphasised = [], fills = [], ...layout }: Partial<SheetParts>,
): Table {
  const numbers = new Set<string>();
  // A date alone and its midnight are one value, so the rest of its column tells them apart.
  const timed = new Set(
    data.flatMap((cells) =>
      cells.flatMap((cell, column) => (cell instanceof Date && cell.getTime() % DAY > 0 ? column : [])),
    ),
  );
  function textOf(cell: unknown, column: number, format?: string): string {
    if (cell instanceof Date) return dateText(cell, timed.has(column));
    if (typeof cell !== 'number') return cleanCell(String(cell ?? ''));
    const text = numberText(cell, format);
    numbers.add(text);
    return text;
  }
  const rows = data.map((cells) => cells.map((cell, column) => textOf(cell, column)));
  function put(row: number, column: number, text: string): void {
    const cells = rows[row] ?? [];
    while (cells.length < column) cells.push('');
    cells[column] = text;
  }
  for (const { row, column, format } of padded) put(row, column, textOf(data[row]?.[column], column, format));
  for (const { row, column, text } of faults) put(row, column, text);
  const texts = emphasised.concat(colouredHeads(rows, fills)).flatMap(({ row, column }) => rows[row]?.[column] || []);
  return { name, rows, numbers, emphasised: new Set(texts), ...layout };
}
