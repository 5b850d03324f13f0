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
/** In sizes of its type, how far a page's foot stands from the text above. */
const FOOT_GAP = 3;
const PAGE_NUMBER = /\b(?:page|seite|p[aá]gina|pg?\.) \d+(?: ?(?:\/|\p{L}+) ?\d+)?|^\W*\d+(?: (?:\/|of) \d+)?\W*$/giu;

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

function withoutPageNumber(line: PrintedLine): string {
  const cells = line.cells.filter(({ text }) => !(text.includes(' ') && !text.replace(PAGE_NUMBER, '')));
  return textOfLine({ ...line, cells }).replace(PAGE_NUMBER, '');
}

export const isHeadings = ({ cells }: PrintedLine): boolean => isHeaderOfAnyKind(cells.map(({ text }) => text));

/** Each page's lines, without page numbers, a running foot, or the repeats of a running head. */
export function withoutRunningLines(pages: PrintedPage[]): PrintedLine[][] {
  const keyOf = (line: PrintedLine): string => `${Math.round(line.top)} ${withoutPageNumber(line)}`;
  const feet = groupBy(
    pages.flatMap(({ lines }) => lines.slice(1).slice(-1)),
    keyOf,
  );
  const seen = new Set([...feet].flatMap(([key, alike]) => (alike[1] ? key : [])));
  return pages.map(({ height, lines }) =>
    lines.flatMap((line, index) => {
      if (!isInMargin(line.top, height) || line.isRow || isHeadings(line)) return line;
      const [rest, isLast] = [withoutPageNumber(line), index === lines.length - 1];
      if (!rest || (isLast && rest !== textOfLine(line)) || seen.has(keyOf(line))) return [];
      seen.add(keyOf(line));
      const isFoot =
        isLast && line.cells.length > 1 && line.top - (lines[index - 1]?.bottom ?? line.top) > line.size * FOOT_GAP;
      return isFoot ? { ...line, cells: [{ ...wholeCell(line.cells), isStray: true }] } : line;
    }),
  );
}

/** A table that goes on from the page before opens the next with its headings again. */
export function withoutRepeatedHeadings(pages: PrintedLine[][]): PrintedLine[][] {
  let current: PrintedLine | undefined;
  const keyOf = ({ cells }: PrintedLine): string => cells.map(({ text, left }) => text + Math.round(left)).join();
  return pages.map((lines) => {
    const repeats = current && lines[0] && keyOf(lines[0]) === keyOf(current);
    current = lines.findLast(isHeadings) ?? current;
    return repeats ? lines.slice(1) : lines;
  });
}
