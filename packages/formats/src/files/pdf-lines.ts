import { groupBy, sortBy } from '@shootday/core';
import { isHeaderOfAnyKind } from '../sheets/headings';
import { cellsOf, type Piece, SAME_BASELINE, wholeCell } from './pdf-cells';

export interface PrintedLine {
  /** Its texts from left to right, parted wherever the gap is wider than a space. */
  cells: Piece[];
  /** Its first and last baselines, which differ where a cell wraps. */
  top: number;
  bottom: number;
  size: number;
  /** It is a whole row of a tagged table. */
  isRow: boolean;
}

export interface PrintedPage {
  width: number;
  height: number;
  pieces: Piece[];
  lines: PrintedLine[];
}

/** The share of a page, at its top and its foot, where running lines stand. */
const MARGIN = 0.1;
const PAGE_NUMBER = /\b(?:page|seite|p[aá]gina) \d+(?: ?(?:\/|\p{L}+) ?\d+)?|^\W*\d+(?: (?:\/|of) \d+)?\W*$/giu;

export const isInMargin = (top: number, height: number): boolean =>
  top < height * MARGIN || top > height * (1 - MARGIN);

function onBaselines(pieces: Piece[]): Piece[][] {
  const lines: Piece[][] = [];
  for (const piece of sortBy(pieces, ({ y }) => y)) {
    const line = lines.at(-1);
    if (line?.[0] && piece.y - line[0].y < piece.size * SAME_BASELINE) line.push(piece);
    else lines.push([piece]);
  }
  return lines.map((line) => sortBy(line, ({ left }) => left));
}

function lineOf(cells: Piece[], isRow: boolean): PrintedLine {
  return {
    cells: sortBy(cells, ({ left }) => left),
    top: Math.min(...cells.map(({ top }) => top)),
    bottom: Math.max(...cells.map(({ bottom }) => bottom)),
    size: Math.max(...cells.map(({ size }) => size)),
    isRow,
  };
}

/** A page's pieces of text as its lines, from the top. */
export function linesOf(pieces: Piece[]): PrintedLine[] {
  const lines = [...groupBy(pieces, ({ row }) => row)].flatMap(([row, own]) => {
    if (!row) return onBaselines(cellsOf(own)).map((line) => lineOf(line, false));
    return lineOf(
      [...groupBy(own, ({ cell }) => cell).values()].map((cell) => wholeCell(onBaselines(cell).flat())),
      true,
    );
  });
  return sortBy(lines, ({ top, isRow, cells }) => (isRow ? top : (cells[0]?.y ?? top)));
}

export const textOfLine = ({ cells }: PrintedLine): string => cells.map(({ text }) => text).join(' ');

/** Each page's lines, without page numbers and without the repeats of a running head or foot. */
export function withoutRunningLines(pages: PrintedPage[]): PrintedLine[][] {
  const seen = new Set<string>();
  return pages.map(({ height, lines }) =>
    lines.filter((line, index) => {
      if (!isInMargin(line.top, height) || line.isRow || isHeaderOfAnyKind(line.cells.map(({ text }) => text)))
        return true;
      const text = textOfLine(line);
      const rest = text.replace(PAGE_NUMBER, '');
      const key = `${Math.round(line.top)} ${rest}`;
      return rest && !(rest !== text && index === lines.length - 1) && !seen.has(key) && seen.add(key);
    }),
  );
}
