import { groupBy } from '@shootday/core';
import { describeDoubt } from '../sheets/column';
import { isHeaderOfAnyKind, isHeadingWord } from '../sheets/headings';
import { isFigure, isShouted } from '../sheets/text-cells';
import { digitsOf, hasDigit, hasLetter, oneOf, opensWith, wordsOf } from '../sheets/words';
import { hasAmount } from './facts';
import { sectionsOfRepeat } from './header';
import type { Line } from './line';
import { isIgnored, isTakenAsHead } from './review-heads';
import type { KindRules, Worksheet } from './worksheet';

const TOTAL = '(?:(?:grand|sub|sous)[ -]?)?(?:totals?|sum|summe|zwischensumme|gesamt(?:summe|betrag|kosten)?)';
export const BARE_TOTAL = new RegExp(
  String.raw`^(?:${TOTAL}|headcount)(?: (?:crew|cast|people|shots|time|minutes|pages|rows|budget|costs?|netto|brutto|ht|ttc|general))?\s*(?::.*|[\d\s()]*)$`,
  'i',
);
export const NAMED_TOTAL = new RegExp(String.raw`^${TOTAL}\b|\b${TOTAL}:?$`, 'i');
export const REMARK = /^(#\s|\/\/|\*|(notes?|source)\b(?! \w)|page \d+\b|\(?\d+ rows)/i;
/** What a program adds to a list that it writes. */
export const isStamp = opensWith(
  'exported, generated, printed, updated, last updated, end of report, end of list, end of file',
);

const MAX_HEAD_WORDS = 6;
const MAX_TITLES = 10;
const isEnding = opensWith('end of, end day');
const isStruck = oneOf('omit, omitted, canceled, cancelled, released, declined, dropped, not available, unavailable');

/** The only text in a row. A merged cell may repeat it across the columns. */
export function loneText({ cells }: Pick<Line, 'cells'>): string | undefined {
  const first = cells.find(Boolean);
  return cells.every((cell) => !cell || cell === first) ? first : undefined;
}

/** "Total", or "Camera, Subtotal". Someone called Wai Sum has more to their row. */
export function isBareTotal({ cells }: Line): boolean {
  if (!cells.some((cell) => BARE_TOTAL.test(cell)) || cells.some((cell) => cell?.includes('@'))) return false;
  const [first = '', second = '', ...rest] = cells.filter(hasLetter);
  return BARE_TOTAL.test(first) || (BARE_TOTAL.test(second) && rest.every(hasDigit));
}

/** "Total for catering, 19". */
function isCount({ cells }: Line): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  return wordsOf(label)[0] === 'total' && figures.every((cell) => isFigure(cell) && cell.length < 10);
}

/** A template's "[Add item]", or a form's line to sign on. */
function isUnfilled({ cells }: Line): boolean {
  const isPrompt = (cell = ''): boolean =>
    cell.endsWith('___') || (cell.startsWith('[') && cell.indexOf(']') === cell.length - 1);
  return (
    cells.some((cell) => isPrompt(cell) && hasLetter(cell)) &&
    cells.every((cell = '') => isPrompt(cell) || (!hasLetter(cell) && !Number(digitsOf(cell))))
  );
}

export const isSentence = (text: string): boolean =>
  wordsOf(text).length > ([...'.!?,'].some((mark) => text.endsWith(mark)) ? 0 : MAX_HEAD_WORDS);

/** The texts that the file sets off from the rest of their column. Unless the rows open with one, that is only emphasis. */
function markedHeads({ table: { emphasised }, lines, kind }: Worksheet): string[] {
  const isMarked = (text = ''): boolean => Boolean(emphasised?.has(text));
  const full = lines.filter((line) => !loneText(line));
  const columnsWith = (test: (cell: string) => unknown): Set<number> =>
    new Set(full.flatMap(({ cells }) => cells.flatMap((cell, at) => (cell && test(cell) ? at : []))));
  const [marked, plain] = [columnsWith(isMarked), columnsWith((cell) => !isMarked(cell))];
  const [first, last] = [full[0]?.row ?? 0, full.at(-1)?.row ?? 0];
  const heads = lines.flatMap(({ row, cells }) => {
    const [at, isLone] = [cells.findIndex(hasLetter), Boolean(loneText({ cells }))];
    const text = cells[at] ?? '';
    // A budget's head may have its subtotal beside it.
    const differs = kind === 'budget' ? plain.has(at) || !marked.has(at) : isLone && !marked.has(at);
    const isTitle = row === 0 && row + 2 < first;
    return isMarked(text) && differs && !isTitle && !isSentence(text) && row < last ? { row, text, isLone } : [];
  });
  // A list of people may open with its own team, and head only the others.
  return [...groupBy(heads, ({ isLone }) => isLone).values()]
    .filter(
      (alike) =>
        (alike.some(({ row }) => row <= first) || (kind === 'crew' && alike[1])) &&
        alike.some(({ row }) => row > first),
    )
    .flatMap((alike) => alike.map(({ text }) => text));
}

/** Marked as a head by the file, or in capitals or ending in a colon, where the column's other cells are not. */
export function standsOut(text: string, field: string, sheet: Worksheet): boolean {
  const quiet = (line: Line): boolean => /\p{Ll}/u.test(sheet.text(line, field));
  return sheet.heads.has(text) || text.endsWith(':') || (isShouted(text) && sheet.lines.slice(0, 50).some(quiet));
}

/** A list that opens with a bare name, has well-filled rows under each such name, and marks no heads. */
export function isGrouped({ lines, heads: marked }: Worksheet): boolean {
  if (marked.size > 0) return false;
  const isRow = (line: Line): boolean => !loneText(line);
  const top = lines.slice(Math.max(0, lines.findIndex(isRow) - 1), lines.findLastIndex(isRow) + 1).slice(0, 21);
  const heads = top.slice(0, 20).flatMap((line, index) => (loneText(line) ? index : []));
  const isFull = (index: number): boolean => (top[index]?.cells.filter(Boolean).length ?? 0) > 2;
  return heads[0] === 0 && heads.length > 1 && heads.every((index) => isFull(index + 1));
}

/** Gives each row its section. `titles` are the rows just above a repeat of the headings. */
function findSections(
  sheet: Worksheet,
  { isSection, isFirstSection }: KindRules,
  titles: Set<Line>,
  opening?: string,
): void {
  const { table, headerRow } = sheet;
  const plain = (text: string): string => text.slice(0, 200).replace(/^[-=*—\s]+|[-=*—:\s]+$/g, '');
  const cells = table.rows.slice(0, Math.max(0, headerRow)).findLast((each) => each.some(Boolean)) ?? [];
  const title = loneText({ cells });
  // The file's own title is longer than a section's, and further from the headings.
  const isFilled = (row: number): boolean => Boolean(table.rows[row]?.some(Boolean));
  const isApart = !isFilled(headerRow - 1) && wordsOf(title ?? '').length > 2;
  const hasTitles = sheet.lines.some(
    (line) => titles.has(line) && loneText(line) && !(isApart && isFilled(line.row + 1)),
  );
  const sectionOf = (text: string): string | undefined => (isIgnored(sheet, plain(text)) ? undefined : plain(text));
  let section =
    title && isSection && (hasTitles || isFirstSection?.(title)) ? sectionOf(title) : opening && sectionOf(opening);
  const heads = new Map<Line, string>();
  for (const line of sheet.lines) {
    const text = isSection && !sheet.isWanted(line) && loneText(line);
    if (
      text &&
      (titles.has(line) ||
        isTakenAsHead(sheet, line) ||
        isSection(text, sheet.mapping[line.cells.indexOf(text)], sheet))
    ) {
      section = sectionOf(text);
      heads.set(line, `“${plain(text)}” ${isEnding(text) ? 'ends the rows above it' : 'heads the rows below it'}`);
    } else if (
      text &&
      table.typed &&
      sheet.kind === 'crew' &&
      !isSentence(text) &&
      !table.rows[line.row - 1]?.some(Boolean)
    )
      section = undefined;
    line.section = section;
  }
  sheet.setAside((line) => heads.has(line) && !line.section && 'it is a title');
  sheet.leaveOut((line) => heads.get(line));
}

/** With no headings, the rows start below the titles, and below a letterhead that is narrower than all of them. */
function firstRecordOf(lines: readonly Line[]): number {
  const rows = lines.slice(0, MAX_TITLES * 2).filter((line) => !loneText(line));
  const widthOf = ({ cells }: Line): number => cells.filter(Boolean).length;
  const isLetterhead = (line: Line): boolean =>
    line.cells.some((cell) => cell.includes(': ') || cell.endsWith(':')) &&
    rows.slice(-3).every((other) => widthOf(other) > widthOf(line));
  const first = rows.find((line) => !isLetterhead(line));
  return first && lines.indexOf(first) < (widthOf(first) > 2 || first.cells.some(hasAmount) ? MAX_TITLES : 4)
    ? first.row
    : 0;
}

/** Sets aside what is not a row of data: repeated headers, rules, totals, remarks and the heads of sections. */
export function siftRows(sheet: Worksheet, rules: KindRules): void {
  const { headings, options, table } = sheet;
  const header = headings.filter(Boolean).join().toLowerCase();
  const repeatsHeader = (line?: Line): boolean => line?.cells.filter(Boolean).join().toLowerCase() === header;
  const isRule = ({ cells }: Line): boolean => cells.every((cell) => /^([-=_*:\s]*|```\w*)$/.test(cell ?? ''));
  const titles = new Set(sheet.lines.filter((_, at) => repeatsHeader(sheet.lines[at + 1])));
  let opening = table.section;
  for (const line of sheet.lines) {
    const [first, head] = sectionsOfRepeat(table.rows[sheet.headerRow], line.cells) ?? [];
    if (!first) continue;
    line.cells = line.cells.map((cell) => (cell === head ? cell : ''));
    titles.add(line);
    if (sheet.kind === 'budget' && !isHeadingWord(first)) opening = first;
  }
  sheet.lines = sheet.lines.filter((line) => options.rows?.[line.row] ?? !(isRule(line) || repeatsHeader(line)));
  if (table.holds) return;
  if (table.emphasised?.size) sheet.heads = new Set(markedHeads(sheet));

  const firstRow = sheet.headerRow < 0 && !table.typed ? firstRecordOf(sheet.lines) : 0;
  // The last line above the rows heads them, if others like it head the later ones.
  function isHead(line: Line): boolean {
    const text = loneText(line);
    return Boolean(
      text &&
        rules.isSection &&
        (isShouted(text) || rules.isSection(text, sheet.mapping[line.cells.indexOf(text)], sheet)),
    );
  }
  const hasHeads = firstRow > 0 && sheet.lines.some((line) => line.row > firstRow && isHead(line));
  const lastRow = sheet.lines.findLast((line) => !loneText(line));
  const lastTitle = sheet.lines.findLast(({ row }) => row < firstRow);
  sheet.leaveOut((line) => line.row < firstRow && !(hasHeads && line === lastTitle && isHead(line)) && 'it is a title');
  sheet.setAside((line) => {
    if (!rules.checksTotals && (isBareTotal(line) || (line === lastRow && isCount(line)))) return 'it is a total';
    const text = loneText(line);
    if (text && isStamp(text)) return 'it is a remark';
    if (text && isShouted(text) && isHeaderOfAnyKind(text.split(' '), 0.7) && text.split(' ').length > 3)
      return 'it is a row of headings';
    return rules.otherRow?.(line, sheet);
  });
  sheet.leaveOut((line) => REMARK.test(loneText(line) ?? '') && 'it is a remark');
  sheet.setAside((line) => isUnfilled(line) && 'it is not filled in');
  findSections(sheet, rules, titles, opening);

  for (const line of headings.length > 0 ? sheet.lines : []) {
    const extra = line.cells.findIndex((cell, index) => cell && index >= headings.length && !sheet.mapping[index]);
    if (extra < 0) continue;
    const cause = 'lies beyond the last heading. A separator inside a cell may have pushed the others along';
    sheet.ask(line, extra, describeDoubt(line.cells[extra] ?? '', cause), [
      sheet.confirming(line, extra, 'The row is right'),
    ]);
  }
}

/** A working list keeps the shots that were omitted, and the people who were let go. */
export function leaveOutStruckRows(sheet: Worksheet): void {
  const isFree = (index: number): boolean =>
    [undefined, 'description', 'sceneLabel', 'notes', 'detail'].includes(sheet.mapping[index]);
  sheet.doubt(({ cells }) => cells.some((cell, index) => isStruck(cell ?? '') && isFree(index)));
}
