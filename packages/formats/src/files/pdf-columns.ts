import { sortBy } from '@shootday/core';
import { isFigure } from '../sheets/text-cells';
import { isWholeNumber } from '../sheets/words';
import { joined, type Piece } from './pdf-cells';
import type { PrintedLine } from './pdf-lines';

export interface Span {
  left: number;
  right: number;
}

const overlap = (a: Span, b: Span): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const under = <T extends Span>(columns: readonly T[], cell: Span): T[] =>
  columns.filter((column) => overlap(column, cell) > 0);

function widen(column: Span, { left, right }: Span): void {
  Object.assign(column, { left: Math.min(column.left, left), right: Math.max(column.right, right) });
}

const CELL_PADDING_POINTS = 4;

/** A heading may be centred, and figures set to the right, so that one column's texts never overlap. */
function joinMisaligned(columns: Span[], lines: readonly PrintedLine[], headings: readonly Span[]): Span[] {
  const filledBy = new Map(
    columns.map((column) => [
      column,
      new Set(lines.filter(({ cells }) => under(cells, column).some((cell) => under(columns, cell)[0] === column))),
    ]),
  );
  const isHeaded = (column: Span): boolean => under(headings, column).length > 0;
  return columns.filter((column, index) => {
    const own = [...(filledBy.get(column) ?? [])];
    const free = [columns[index - 1], columns[index + 1]].filter(
      (other): other is Span => !!other && isHeaded(other) && !own.some((line) => filledBy.get(other)?.has(line)),
    );
    const holdsFigures =
      own.filter(({ cells }) => under(cells, column).every(({ text }) => isFigure(text))).length * 2 > own.length;
    const [home] = sortBy(
      free,
      // Figures that almost touch the next heading are set against the right edge of their own cells.
      (other) => Number(holdsFigures && other.left > column.left && other.left - column.right < CELL_PADDING_POINTS),
      (other) => Math.min(2, filledBy.get(other)?.size ?? 0),
      (other) => (holdsFigures ? other.left : -overlap(column, other)),
    );
    if (isHeaded(column) || !home) return true;
    widen(home, column);
    for (const line of own) filledBy.get(home)?.add(line);
    return false;
  });
}

/** The strips of the page that a table's texts stand in. A text that crosses two is a merged cell, and makes none. */
export function columnsOf(lines: readonly PrintedLine[], headings?: readonly Span[]): Span[] {
  const columns: Span[] = [];
  for (const { cells } of sortBy(lines, ({ cells: { length } }) => -length))
    for (const { left, right } of cells.length > 1 ? cells : []) {
      const [column, another] = under(columns, { left, right });
      if (!column) columns.push({ left, right });
      else if (!another) widen(column, { left, right });
    }
  const inOrder = sortBy(columns, ({ left }) => left);
  // With no headings, only whole numbers are taken to have strayed: a cast of "1" among those of "1, 2".
  const texts = (): Span[] =>
    lines.flatMap(({ cells }) => cells.filter(({ text }) => cells.length > 1 && !isWholeNumber(text)));
  return joinMisaligned(inOrder, lines, headings ?? texts());
}

/** A line's texts, each in its column. */
export function placed(cells: readonly Piece[], columns: readonly Span[]): (Piece | undefined)[] {
  const row: (Piece | undefined)[] = Array.from({ length: Math.max(1, columns.length) });
  for (const cell of cells) {
    const column = under(columns, cell)[0] ?? sortBy(columns, (each) => -overlap(each, cell))[0];
    const index = column ? columns.indexOf(column) : 0;
    const earlier = row[index];
    row[index] = earlier ? joined(earlier, cell) : cell;
  }
  return row;
}
