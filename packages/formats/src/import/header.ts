import { HEADER_DEPTH } from '../files/limits';
import type { Table } from '../files/table';
import { LINE_COLUMNS } from '../sheets/columns/budget';
import { headingCount, headsField, holdsData, isHeadingWord, spelling, spellingsOf } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { namesAThirdParty } from '../sheets/trade-words';
import { currencySignIn, hasDigit, hasLetter, isPlaceholder, mentions } from '../sheets/words';
import { figureColumns, isTelling } from './samples';

const MIN_EXPORTED = 8;
const headsContact = mentions('name, phone, tel, cell, mob, email, mail');

/** Whether two rows make one header: both hold headings, and the lower splits a heading of the upper. */
export function isTwoTier(upper: readonly string[], lower: readonly string[], kind: SheetKind): boolean {
  const isHeadings = (cells: readonly string[], least: number): boolean =>
    !holdsData(cells) && cells.filter(Boolean).length > 1 && headingCount(cells, kind) >= least;
  const splits = lower.filter((cell, index) => cell && !upper[index] && index > upper.findIndex(Boolean)).length;
  if (splits === 0 || upper.some((cell) => cell.endsWith(':'))) return false;
  const texts = lower.filter(Boolean);
  if (isHeadings(upper, 1) && isHeadings(lower, Math.max(2, texts.length * 0.7))) return true;
  // With few usual words, the layout tells: headings span several columns, or both rows.
  const spansBoth = !lower[upper.findIndex(Boolean)];
  const areWords =
    texts.filter((text) => hasDigit(text) || text.includes('@')).length * (spansBoth ? 9 : 3) < texts.length;
  return splits > 1 && areWords && isHeadings(upper, 1) && (spansBoth || texts.filter(isHeadingWord).length > 1);
}

/** "Location, 48 Tanner St, Hospital, St Mary’s" is labels with their values, and heads no columns. */
export function isLabelledRow(cells: readonly string[]): boolean {
  const texts = cells.filter(Boolean);
  const alternates = texts.length % 2 === 0 && texts.every((text, at) => isHeadingWord(text) === (at % 2 === 0));
  return (
    texts.length > 2 && alternates && texts.some((text) => text.split(' ').length > 2 && holdsData(text.split(' ')))
  );
}

const wordsAmong = (cells: readonly string[] = []): string[] => cells.filter((cell) => cell.length > 1);

/**
 * "SOUND, Name, Call" repeats the headings, with its section in place of the first. This gives the first text of each
 * row. A bid's sections also have letters.
 */
export function sectionsOfRepeat(
  headings?: readonly string[],
  cells?: readonly string[],
): [string, string] | undefined {
  const [[first = '', ...later], [head = '', ...rest]] = [wordsAmong(headings), wordsAmong(cells)];
  return later.length > 1 && head !== first && rest.join() === later.join() ? [first, head] : undefined;
}

/** A wide table may have few usual headings, but it opens with those. */
export function opensWithHeadings(cells: readonly string[]): boolean {
  const texts = cells.filter(Boolean);
  return (
    texts.length > 2 &&
    !holdsData(texts) &&
    texts.slice(0, 2).every((text) => isHeadingWord(text) && !text.endsWith(':'))
  );
}

/** Headings in any language are words, over columns of which some hold figures. */
export function headsFigures(cells: readonly string[], below: string[][]): boolean {
  const figures = holdsData(cells) ? [] : figureColumns(below);
  // The first column may be headed by a sign, such as "#", or by nothing.
  const headed =
    figures.length > 1 || (!cells[0] && cells.filter(Boolean).length > 1)
      ? figures.filter((column) => column > 0)
      : figures;
  return (
    figures.length > 0 &&
    headed.every((column) =>
      hasLetter(cells[column] ?? '')
        ? !isPlaceholder(cells[column] ?? '') && (figures[2] || isTelling(cells[column] ?? ''))
        : currencySignIn(cells[column] ?? ''),
    )
  );
}

function wordsOverFigures(rows: string[][]): number {
  const widths = rows.map((cells) => cells.filter(Boolean).length);
  const full = widths.filter((width) => width > 1).toSorted((a, b) => a - b);
  // Labels with their values may stand above a wider table.
  const least = Math.max(2, (full[full.length >> 1] ?? 0) * 0.7);
  const row = widths.findIndex((width) => width >= least);
  return headsFigures(rows[row] ?? [], rows.slice(row + 1)) ? row : -1;
}

/** Beside figures, "Sc. 4" is a value, "Shoot days:" a label, and "Day" a value if its column has it again. */
function possibleHeadings(cells: string[], rows: string[][]): string[] {
  if (!holdsData(cells)) return cells;
  const others = rows.filter((other) => other.some((cell, index) => cell !== cells[index]));
  return cells.map((cell, index) =>
    cell.endsWith(':') || hasDigit(cell) || others.some((other) => other[index] === cell) ? '' : cell,
  );
}

/** A box of figures may stand apart, to the right of a table's headings. */
function beforeGap(cells: string[]): string[] {
  const gap = cells.findIndex((cell, at) => !cell && !cells[at + 1] && cells[at - 1] && cells[at - 2] && cells[at - 3]);
  return gap < 0 ? cells : cells.slice(0, gap);
}

/** The first row that names the most fields, or −1. Of a header in two rows, it is the lower. */
export function findHeaderRow({ rows, region }: Table, kind: SheetKind): number {
  const top = rows.slice(0, (region?.top ?? 0) + HEADER_DEPTH);
  const widest = Math.max(0, ...top.map((cells) => cells.filter(Boolean).length));
  const counts = top.map((cells) => {
    const named = headingCount(possibleHeadings(cells, top), kind);
    // One match may be a title such as "Budget", or a value that happens to be a heading's word.
    const alone = cells.filter(Boolean).length < Math.min(2, widest) || holdsData(beforeGap(cells));
    return (named === 1 && alone) || isLabelledRow(cells) ? 0 : named;
  });
  const most = Math.max(0, ...counts);
  // A label such as "Date" may be all that is known, over a table whose headings are its own.
  const byLayout = most < 2 ? wordsOverFigures(top) : -1;
  if (most === 0 || byLayout >= 0) return byLayout;
  const best = counts.findIndex((named, row) => named === most || (named > 2 && isHeader(top[row] ?? [], kind)));
  return isTwoTier(rows[best] ?? [], rows[best + 1] ?? [], kind) ? best + 1 : best;
}

function isHeader(cells: readonly string[], kind: SheetKind): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || holdsData(filled)) return false;
  return headingCount(filled, kind) >= Math.max(3, filled.length * 0.7);
}

/** The heading of each column. In a header of two rows, "Guardian" over "Name" and "Phone" heads them both. */
export function headingsAt({ rows }: Table, kind: SheetKind, headerRow: number): string[] {
  const [upper = [], lower = []] = [rows[headerRow - 1], rows[headerRow]];
  if (!isTwoTier(upper, lower, kind)) return lower;
  const isAnothers = (text: string): boolean =>
    kind === 'crew' ? namesAThirdParty(text) : headsField(text, kind, 'onSiteContactName', 'hospital');
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    group = upper[index] || group;
    if (!lower[index]) return upper[index] ?? '';
    const both = `${group} ${lower[index]}`.trim();
    if (isAnothers(group) && headsContact(lower[index])) return both;
    return SHEETS[kind].some((column) => spellingsOf(column).includes(spelling(both))) ? both : lower[index];
  });
}

/** An export has more of its grid's titles than anyone types by chance. */
export function headsAnExport(headings: readonly string[], kind: SheetKind): boolean {
  const columns = [...SHEETS[kind], ...(kind === 'budget' ? LINE_COLUMNS : [])].filter(({ importOnly }) => !importOnly);
  return columns.filter(({ title }) => headings.includes(title)).length >= Math.min(columns.length, MIN_EXPORTED);
}
