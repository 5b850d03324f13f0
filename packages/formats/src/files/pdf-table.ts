import { DAY_NUMBER } from '../sheets/dates';
import { isHeaderOfAnyKind, isHeadingWord } from '../sheets/headings';
import { isFigure, isShouted, squash } from '../sheets/text-cells';
import { currencySignIn, hasDigit, startsInLowerCase } from '../sheets/words';
import { joined, MAX_LEADING, type Piece, SOLID } from './pdf-cells';
import { columnsOf, placed, type Span, under } from './pdf-columns';
import { partFigures, type Row, withinEdges } from './pdf-edges';
import { type PrintedLine, withoutRepeatedHeadings } from './pdf-lines';
import type { Merge, Table } from './table';

/** A line, with its distance below the last in sizes of its type. The first on a page is infinitely far. */
type SpacedLine = PrintedLine & { gap: number };

/** Lines that share their columns. */
interface Block {
  lines: SpacedLine[];
  headings?: Span[];
}

/** A gap of this many usual ones is a blank line. */
const BLANK_LINE = 1.45;
const RECENT_LINES = 12;
const INDENT_POINTS = 12;
const MARGIN_POINTS = 90;
/** As a share of the type's size. */
const LETTER_WIDTH = 0.6;
const JOINED_SCRIPTS = /[\p{sc=Arabic}\p{Mc}]/u;

const median = (numbers: number[]): number => numbers.toSorted((a, b) => a - b)[(numbers.length - 1) >> 1] ?? 0;

function fits({ cells }: PrintedLine, { lines }: Block): boolean {
  const columns = columnsOf(lines.slice(-RECENT_LINES));
  const homes = cells.map((cell) => under(columns, cell));
  return homes.every(({ length }) => length === 1) && new Set(homes.flat()).size === cells.length;
}

/** A block starts at a row of headings, and after a gap or a title wherever the columns change. */
function blocksOf(lines: SpacedLine[], usualGap: number): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    const above = block?.lines.at(-1);
    // "13:00 Lunch" is two cells that touch.
    const isTitle = above?.cells.length === 1 && !isFigure(above.cells[0]?.text.split(' ')[0] ?? '');
    const isSetOff = line.gap > usualGap * BLANK_LINE || (isTitle && above.gap > MAX_LEADING);
    const texts = line.cells.map(({ text }) => text);
    const areBoldWords =
      texts.length > 2 &&
      line.cells.every(({ isBold }) => isBold) &&
      !texts.some(hasDigit) &&
      texts.some(isHeadingWord);
    const isHeadings = areBoldWords || isHeaderOfAnyKind(texts);
    const isUnderHeadings =
      above?.cells.some((cell) => block?.headings?.includes(cell)) && !line.cells.some(({ text }) => isFigure(text));
    if (block?.headings && isUnderHeadings && line.gap < (isHeadings ? MAX_LEADING : SOLID / 2)) {
      block.lines.push(line);
      block.headings.push(...line.cells);
    } else if (isHeadings) {
      // A heading that wraps may begin above the others.
      const upper = line.gap < Math.min(SOLID, usualGap * 0.95) ? (block?.lines.splice(-1) ?? []) : [];
      blocks.push({ lines: [...upper, line], headings: [...upper, line].flatMap(({ cells }) => cells) });
    } else if (!block || (isSetOff && line.cells.length > 1 && !fits(line, block))) blocks.push({ lines: [line] });
    else block.lines.push(line);
  }
  return blocks;
}

const isFull = (row: Row): boolean => row.filter(Boolean).length > Math.max(1, row.length / 2);

/** The usual gap between two rows: the widest on the way from one well-filled line to the next. */
function rowGap(lines: SpacedLine[], rows: Row[]): number {
  const full = rows.flatMap((row, index) => (isFull(row) ? index : []));
  return median(
    full.slice(1).map((end, at) => Math.max(...lines.slice((full[at] ?? 0) + 1, end + 1).map(({ gap }) => gap))),
  );
}

const hasFigure = (cell?: Piece): boolean => isFigure(cell?.text ?? '');
const isAmount = (cell?: Piece): boolean => hasFigure(cell) && Boolean(currencySignIn(cell?.text ?? ''));

/** Rows differ in height, so a small gap proves little. A figure does not wrap, and nor does a whole row or a blank. */
function isOwnRow(above: Row, row: Row, gap: number): boolean {
  const areStacked = (is: (cell?: Piece) => boolean): boolean => row.some((cell, at) => is(cell) && is(above[at]));
  if (gap <= SOLID) return areStacked(isFull(row) ? hasFigure : isAmount);
  const least = Math.max(3, row.some(hasFigure) ? 0 : above.filter(Boolean).length);
  const isWhole = isFull(above) && isFull(row) && row.filter(Boolean).length >= least;
  const isHead = Boolean(row[0]?.isBold) && row.filter(Boolean).length === 1;
  return gap > MAX_LEADING || isHead || isWhole || areStacked(hasFigure) || !areStacked(Boolean);
}

/** A heading may stand closer to its first row than the rows do to each other. */
function isHeadingOver(above: Row, row: Row, gap: number): boolean {
  const [heading, beside] = above.filter((cell) => cell !== undefined);
  const below = row[above.indexOf(heading)];
  if (!heading || !below || beside || !isFull(row)) return false;
  const isSetOff =
    gap > SOLID &&
    ((heading.isBold && !below.isBold) ||
      (isShouted(heading.text) && !isShouted(below.text) && !above.indexOf(heading)));
  return (
    isSetOff || heading.size > below.size + 1 || (hasFigure(below) && !hasDigit(heading.text.replace(DAY_NUMBER, '')))
  );
}

/** Whether a line holds the rest of some wrapped cells of the row above. */
function continues(above: Row, row: Row, gap: number, usual: number): boolean {
  if (isOwnRow(above, row, gap) || isHeadingOver(above, row, gap)) return false;
  if (gap < usual * 0.95) return true;
  return usual < SOLID && !isFull(row) && !row[0] && row.every((cell, at) => !cell || (above[at] && !hasFigure(cell)));
}

/** Whether a line is the rest of a paragraph that ran into the page's margin. */
function runsOn(above: Piece, { text, size, paragraph }: Piece, margin: number): boolean {
  const [word = ''] = text.split(' ');
  if (paragraph !== above.paragraph || above.right + word.length * size * LETTER_WIDTH < margin) return false;
  return (
    Boolean(paragraph) ||
    startsInLowerCase(word) ||
    (squash(word) !== '' && !hasDigit(word) && !word.endsWith(':') && endsMidSentence(above.text))
  );
}

const endsMidSentence = (text: string): boolean =>
  text.endsWith(',') ||
  (startsInLowerCase(text.slice(text.lastIndexOf(' ') + 1)) && !text.includes('@') && !text.endsWith('.'));

/** Headings that are not the usual ones are still words, in a line as full as any below. */
function likelyHeadings(lines: SpacedLine[]): Span[] | undefined {
  const { cells = [] } = lines.find((line) => line.cells.length > 1) ?? {};
  const isFullest = lines.every((line) => line.cells.length <= cells.length);
  return isFullest && !cells.some(({ text }) => isFigure(text)) ? cells : undefined;
}

function rowsOf({ lines, headings = likelyHeadings(lines) }: Block, usualGap: number, margin: number): Row[] {
  const columns = columnsOf(lines, headings);
  const printed = lines.map(({ cells }) => placed(cells, columns));
  const usual = rowGap(lines, printed);
  const [firstFull, lastFull] = [printed.findIndex(isFull), printed.findLastIndex(isFull)];
  const rows: Row[] = [];
  // What stands below a table or between ruled ones is prose, whose lines are closer than the table's rows.
  let isProse = usual === 0 || printed.every((row, at) => !isFull(row) || lines[at]?.isRow);
  for (const [index, row] of printed.entries()) {
    const [{ gap = 0, isRow = false } = {}, above] = [lines[index], rows.at(-1)];
    const mayWrap = !isProse && index >= firstFull && !isRow && !lines[index - 1]?.isRow;
    const spills = row.some((cell, at) => cell && cell.right > (above?.[at + 1]?.left ?? Infinity));
    if (above && mayWrap && !spills && continues(above, row, gap, usual)) {
      for (const [at, cell] of row.entries()) if (cell) above[at] = above[at] ? joined(above[at], cell) : cell;
      continue;
    }
    const last = above?.findLast(Boolean);
    const [text, beside] = row.filter((cell) => cell !== undefined);
    if (
      above &&
      last &&
      text &&
      !beside &&
      !isRow &&
      !lines[index - 1]?.isRow &&
      gap < MAX_LEADING &&
      runsOn(last, text, margin)
    ) {
      above[above.indexOf(last)] = { ...joined(last, text), wraps: [] };
      continue;
    }
    isProse ||= index > lastFull + 2 || (index > lastFull && (spills || gap > usual * 1.1));
    const isInTable = isRow && !(lines[index - 1]?.isRow && text?.table !== last?.table);
    if (index === 0 || (!isInTable && Number.isFinite(gap) && gap > (usual || usualGap) * BLANK_LINE)) rows.push([]);
    rows.push(row);
  }
  if (headings) partFigures(rows);
  // Lines with no padding between them are paragraphs with tabs, which wrap only at the page's margin.
  return withinEdges(rows, columns, usual < SOLID ? margin : 0);
}

function mergesIn(rows: Row[]): Merge[] {
  return rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => {
      if (!cell?.reach) return [];
      const { reach, size } = cell;
      const top = Math.min(...cells.map((each) => each?.top ?? Infinity));
      const isCovered = (other: Row = []): boolean =>
        !other[column] && other.some((beside) => beside && beside.top > top && beside.top < reach + size / 2);
      let lastRow = row;
      while (isCovered(rows[lastRow + 1])) lastRow++;
      return lastRow > row ? { row, column, lastRow } : [];
    }),
  );
}

/** Printed pages as the rows of one sheet, with a blank row wherever the layout changes. */
export function printedTable(pages: PrintedLine[][], width: number): Table {
  const lines = withoutRepeatedHeadings(pages).flatMap((page) =>
    page.map((line, at) => ({
      ...line,
      gap: (line.top - (page[at - 1]?.bottom ?? -Infinity)) / line.size,
    })),
  );
  const usualGap = median(lines.map(({ gap }) => gap));
  const rows = blocksOf(lines, usualGap)
    .flatMap((block) => rowsOf(block, usualGap, width - MARGIN_POINTS))
    .slice(1);
  const [shaky, ...more] = rows.flat().filter((cell) => cell && (cell.overprints || JOINED_SCRIPTS.test(cell.text)));
  const examples = [shaky, ...more.slice(0, 4)].map((cell) => `“${cell?.text.slice(0, 40)}”`).join(', ');
  const usualSize = median(lines.map(({ size }) => size));
  return {
    doubts: shaky && [{ message: `A PDF may misspell joined or stacked letters, as in ${examples}.` }],
    cellDoubts: new Map(rows.flat().flatMap((cell) => (cell?.doubt ? [[cell.text, cell.doubt]] : []))),
    rows: rows.map((row) => row.map((cell) => cell?.text ?? '')),
    emphasised: new Set(
      rows.flat().flatMap((cell) => (cell && (cell.isBold || cell.size > usualSize + 1) ? cell.text : [])),
    ),
    merges: mergesIn(rows),
    strays: rows.flatMap((row, at) => (row.some((cell) => cell?.isStray) ? at : [])),
    isPrinted: true,
    indents: rows.map((row) => Math.round((row.find(Boolean)?.left ?? 0) / INDENT_POINTS)),
  };
}
