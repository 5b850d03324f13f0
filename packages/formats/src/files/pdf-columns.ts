import { parseClock, parseMinutes, sortBy, sum } from '@shootday/core';
import { isHeadingWord } from '../sheets/headings';
import { isFigure } from '../sheets/text-cells';
import { splitRange } from '../sheets/time-cells';
import { currencySignIn, isWholeNumber } from '../sheets/words';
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

const FIGURE_THEN_WORDS = /^(\W?\d[\d.,:/-]*(?: [AP]M)?) (\p{L}.*)/su;
/** As a share of the type's size. */
const DIGIT_WIDTH = 0.5;

const CELL_PADDING_POINTS = 4;

const isOneValue = (text: string): boolean =>
  text.length < 30 && !/ [A-Z]$/.test(text) && Boolean(parseMinutes(text) ?? parseClock(text) ?? splitRange(text));

/** A spreadsheet sets figures to the right, so that less than a space parts one from the next cell's words. */
export function partFigures(cells: Piece[], headings: readonly Span[]): Piece[] {
  return cells.flatMap((cell, index) => {
    const [, figure = '', words] = (!isOneValue(cell.text) && FIGURE_THEN_WORDS.exec(cell.text)) || [];
    const heading = headings.findLast(({ left }) => left <= cell.left + 1);
    const edge = cell.left + figure.length * cell.size * DIGIT_WIDTH;
    if (!words || !heading || cells.length >= headings.length || heading === headings.at(-1)) return cell;
    const isSetRight = cell.left - heading.left > 1 && edge > heading.right - cell.size;
    if (!isSetRight || (cells[index - 1]?.right ?? 0) > heading.left) return cell;
    return [
      { ...cell, text: figure, right: edge - cell.size / 3 },
      { ...cell, text: words, left: Math.min(edge + cell.size, cell.right - 1) },
    ];
  });
}

/** Counted in digits. */
const widthOf = (text: string): number => sum([...text], (letter) => (' .,'.includes(letter) ? 0.5 : 1));

/** An amount that fills its cell is only a space away from the figure before it. Its currency's sign shows the break. */
export function partAmounts(cell: Piece): Piece[] {
  const texts = cell.text.split(' ');
  const areAmounts = texts.every((text, at) => isFigure(text) && (at === 0 || currencySignIn(text)));
  if (texts.length < 2 || !areAmounts || cell.cell || cell.wraps?.length) return [cell];
  const digit = (cell.right - cell.left) / widthOf(cell.text);
  return texts.map((text, at) => {
    const right = cell.left + widthOf(texts.slice(0, at + 1).join(' ')) * digit;
    return { ...cell, text, left: right - widthOf(text) * digit, right };
  });
}

/** The next cell may open with a figure too. The space between them then stands where its column is known to start. */
export function partAtStarts(cells: Piece[], starts: readonly number[]): Piece[] {
  return cells.flatMap((cell) => {
    const space = cell.text.indexOf(' ');
    const left = starts.find(
      (start) => start > cell.left + 1 && start < cell.right && spaceNear(cell, start) === space,
    );
    if (!left || cell.wraps?.length || !isFigure(cell.text.slice(0, space))) return cell;
    return [
      { ...cell, text: cell.text.slice(0, space), right: left - 1 },
      { ...cell, text: cell.text.slice(space + 1), left },
    ];
  });
}

/** The place of the space that stands about this far right in a text. */
export function spaceNear({ text, left, right }: Piece, edge: number): number | undefined {
  const place = Math.round(((edge - left) / (right - left)) * text.length);
  return [-1, 0, -2, 1].map((offset) => place + offset).find((at) => text[at] === ' ');
}

/** A heading that fills its cell runs into the next. It is parted at the space where the rows below start a column. */
export function partHeadings(headings: Piece[], lines: readonly PrintedLine[]): Piece[] {
  return headings.flatMap((heading) => {
    const { text } = heading;
    const [, next] = lines.map(({ cells }) => under(cells, heading)).find(({ length }) => length === 2) ?? [];
    const space = next && spaceNear(heading, next.left);
    if (!next || !space || !isHeadingWord(text.slice(space))) return heading;
    return [
      { ...heading, text: text.slice(0, space), right: next.left - 1 },
      { ...heading, text: text.slice(space + 1), left: next.left },
    ];
  });
}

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
    const holdsFigures = own.every(({ cells }) => under(cells, column).every(({ text }) => isFigure(text)));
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
