import { count, groupBy, parseMoney, sortBy, sum } from '@shootday/core';
import { HEADER_DEPTH } from '../files/limits';
import { wholeDateIn } from '../sheets/dates';
import type { SheetKind } from '../sheets/sheets';
import { isShouted } from '../sheets/text-cells';
import { CREW_ROLE } from '../sheets/trade-words';
import {
  hasDigit,
  hasLetter,
  isPlaceholder,
  isWholeNumber,
  joinLines,
  mentions,
  oneOf,
  wordsOf,
} from '../sheets/words';
import { DASH } from '../typed/lines';
import { lostWords, wordsIn } from './account-for-cells';
import { SIGNS } from './facts';
import { marksADay } from './kinds/schedule-days';
import type { Line, LooseRow } from './line';
import { kindOfTitle } from './list-heads';
import { listed, nameOf, quoteColumn, quoted, quoteRows, textOfRow, titleOf } from './quoting';
import type { Answer } from './reading';
import { lineAbove } from './remarks';
import { HEADED, takingAsHeads } from './review-heads';
import { isTelling } from './samples';
import { isSentence, loneText, NAMED_TOTAL, REMARK } from './sift-rows';
import { type UnreadColumn, unreadColumns } from './unread-columns';
import type { KindRules, Worksheet } from './worksheet';

const AS_NOTES = 'as notes';
const MAX_NAMED = 8;
const MAX_LONG_QUOTE = 200;
const MAX_OFFERS = 3;
const MAX_HEAD_WORDS = 5;
const MIN_LIST = 3;

/** Whether a dropped row stands among the imported ones, and has words that do not look like a heading. */
export function interrupts({ row, cells }: LooseRow, { lines, table, mapping, heads }: Worksheet): boolean {
  const [text = '', ...more] = new Set(cells.filter(Boolean));
  if (row < (lines[0]?.row ?? Infinity) || row > (lines.at(-1)?.row ?? 0) + 1 || REMARK.test(text)) return false;
  if (more.length > 0) return [text, ...more].some((cell) => hasLetter(cell) && cell.length > 5);
  const isSetIn = (table.indents?.[row] ?? 0) > (table.indents?.[row - 1] ?? 0);
  const isSetOff =
    !table.rows[row - 1]?.some(Boolean) || (cells.indexOf(text) <= mapping.findIndex(Boolean) && !isSetIn);
  const isShort = wordsOf(text).length <= MAX_HEAD_WORDS && !DASH.test(text);
  return hasLetter(text) && !(heads.has(text) || isShouted(text) || text.endsWith(':') || (isSetOff && isShort));
}

const headOf = ({ section, cells }: Partial<Line>): string | undefined =>
  cells?.find((cell) => cell && cell === section);

/** The rows in no table that have a column of these kinds' times, contacts, amounts or addresses. */
export function unreadLists(loose: LooseRow[], kinds: SheetKind[]): LooseRow[] {
  const rows = loose.slice(0, HEADER_DEPTH).filter((line) => !loneText(line));
  return kinds
    .flatMap((kind) => [...groupBy(rows, ({ cells }) => cells.findIndex((cell) => cell && SIGNS[kind]?.(cell)))])
    .flatMap(([column, alike]) => (column >= 0 && alike.length >= MIN_LIST ? alike : []));
}

/** "Schedule", a date or a greeting above the records, or a total or a sign-off below them. */
function framesList(line: LooseRow, { lines, kind }: Worksheet): boolean {
  const [{ row, cells }, text = ''] = [line, loneText(line)];
  // A sentence may be a shot, a block or a place.
  const isProse = ['crew', 'budget'].includes(kind) && isSentence(text) && !hasDigit(text) && !CREW_ROLE.test(text);
  if (row > (lines.at(-1)?.row ?? 0)) return isProse || NAMED_TOTAL.test(cells.find(Boolean) ?? '');
  const isDateLine = wholeDateIn(text) && !Object.values(SIGNS).some((hasSign) => hasSign(text));
  return row < (lines[0]?.row ?? 0) && Boolean(kindOfTitle(cells) || isDateLine || isProse);
}

const isWordForList = oneOf('team, crew, contacts, contributors, vendors');
const saysWho = mentions('who is who, who s who, who to call');

/** "Low Tide - field team" has the shape of a person, but it opens a list in which everyone else can be reached. */
function isTypedTitle({ row }: LooseRow, top: number, { table, lines }: Worksheet): boolean {
  const text = (row === top && table.typed?.lines?.[row]) || '';
  return (
    (saysWho(text) || isWordForList(wordsOf(text).at(-1) ?? '')) &&
    lines.every(({ values }) => values.phone || values.email)
  );
}

/** "Total staff: 4", under four people. */
const isHeadCount = (line: LooseRow, { lines }: Worksheet): boolean =>
  NAMED_TOTAL.test(textOfRow(line)) && textOfRow(line).endsWith(` ${lines.length}`);

/** "Boom op, TBC" is a job that nobody has yet. */
export const isVacancy = ({ cells }: LooseRow, { mapping }: Worksheet): boolean =>
  isPlaceholder(cells[mapping.indexOf('personName')] ?? '');

/** A figure alone in its row has come apart from a record, unless the rows beside it are numbered there too. */
function isAstray({ row, cells }: LooseRow, imported: ReadonlyMap<number, Line>): boolean {
  const column = cells.findIndex(hasDigit);
  const beside = [row - 1, row + 1].flatMap((each) => imported.get(each) ?? []);
  return isWholeNumber(loneText({ cells }) ?? '') && beside.some((line) => !hasDigit(line.cells[column] ?? ''));
}

/** Among a table's rows, any word that reached no field counts. Around it, only what the kind would miss. */
function lostRows(sheet: Worksheet, { worthOf }: KindRules): (LooseRow & { isInside: boolean })[] {
  const { headerRow, dropped, lines, table } = sheet;
  const inside = new Set<LooseRow>(dropped);
  // With no headings, nothing shows where the list starts or ends, and only its first line is surely a title.
  const top = headerRow < 0 ? table.rows.findIndex((cells) => cells.some(Boolean)) : headerRow;
  const bottom = headerRow < 0 ? Infinity : (lines.at(-1)?.row ?? 0);
  const isAmid = (line: LooseRow): boolean =>
    inside.has(line) && line.row > top && (line.row < bottom || (line.row === bottom + 1 && !loneText(line)));
  const kept = new Set(dropped.some((line) => isAmid(line) || headOf(line)) ? lines.flatMap(wordsIn) : []);
  const imported = new Map(lines.map((line) => [line.row, line]));
  const isLost = (text: string): boolean =>
    !marksADay(text) && hasLetter(text) && lostWords(text, kept).some(hasLetter);
  return sheet.rowsLeftOut().flatMap((line) => {
    if (table.readElsewhere?.includes(line.row) || isTypedTitle(line, top, sheet)) return [];
    const isInside = inside.has(line);
    if (isInside && sheet.kind in HEADED && headOf(line) && !isLost(headOf(line) ?? '')) return [];
    const counts =
      (line.isStray && !isHeadCount(line, sheet)) ||
      worthOf?.(line, isInside ? 'within' : line.row < headerRow ? 'above' : 'below', sheet) ||
      (isAmid(line) && isAstray(line, imported)) ||
      (isAmid(line) && !framesList(line, sheet) && !isVacancy(line, sheet) && isLost(headOf(line) ?? textOfRow(line)));
    return counts ? { ...line, isInside } : [];
  });
}

/** A time, a contact or an amount is what makes a row matter, so a short quote or a short list must not hide it. */
function quoteLost(rows: LooseRow[], { kind, table, lines }: Worksheet): string {
  const placeOf = ({ row }: LooseRow): string =>
    `${lines.some((line) => line.row === row) ? 'the rest of ' : ''}row ${row + 1}`;
  const hasSign = (line: LooseRow): boolean => line.cells.some((cell) => cell && SIGNS[kind]?.(cell));
  return listed(
    rows.length > MAX_NAMED ? sortBy(rows, (line) => Number(!hasSign(line))) : rows,
    (line) =>
      `${placeOf(line)}, ${quoted(table.typed?.lines?.[line.row] || textOfRow(line), hasSign(line) ? MAX_LONG_QUOTE : undefined)}`,
    MAX_NAMED,
  );
}

export function accountForRows(sheet: Worksheet, rules: KindRules): void {
  const below = sheet.options.loose?.filter(({ row }) => row >= sheet.headerRow) ?? [];
  if (below[0])
    sheet.aboutFile(
      'note',
      `Left out: ${count(below.length, 'row')} outside the table, from ${quoteRows([below[0]])}.`,
    );
  const rows = lostRows(sheet, rules);
  const inside = rows.filter(({ isInside }) => isInside);
  if (sheet.isConfirmed(AS_NOTES)) {
    for (const remark of inside) {
      const { values } = lineAbove(sheet, remark) ?? sheet.lines[0] ?? {};
      if (values) values.notes = joinLines(values.notes, textOfRow(remark));
    }
    return;
  }
  if (rows.length === 0) return;
  const mayHead = (line: LooseRow): boolean =>
    sheet.kind in HEADED &&
    wordsOf(loneText(line) ?? '').length > 0 &&
    !isSentence(textOfRow(line)) &&
    !textOfRow(line).includes(': ') &&
    line.row < (sheet.lines.at(-1)?.row ?? 0);
  const answers: Answer[] = inside
    .filter(mayHead)
    .slice(0, MAX_OFFERS)
    .map((line) => takingAsHeads([line], `${quoted(textOfRow(line))} heads the rows below`));
  const importing = (lines: LooseRow[], label: string): Answer => ({
    label,
    rows: Object.fromEntries(lines.map(({ row }) => [row, true])),
  });
  if (inside[1]) answers.push(importing(inside, 'Import the rows'));
  if (inside.length <= MAX_OFFERS)
    answers.push(...inside.map((line) => importing([line], `Import row ${line.row + 1}`)));
  if (titleOf(sheet, 'notes') && inside.some((line) => loneText(line) && lineAbove(sheet, line)))
    answers.push({ label: 'Add to the notes above', confirmed: { [AS_NOTES]: true } });
  sheet.guess(
    'rows',
    `${count(rows.length, 'row')} ${rows[1] ? 'are' : 'is'} left out: ${quoteLost(rows, sheet)}.`,
    answers,
  );
}

/** "Prep", "Shoot" and "Post" lose nothing where they add up to each line's amount. */
function areShares(columns: UnreadColumn[], { kind, lines, currency }: Worksheet): boolean {
  const addsUp = ({ cells, values }: Line): boolean => {
    const texts = columns.flatMap(({ index }) => cells[index] || []).filter(isTelling);
    return !texts[0] || sum(texts, (text) => parseMoney(text, currency) ?? Number.NaN) === values.planned;
  };
  return kind === 'budget' && columns.length > 1 && lines.every(addsUp);
}

export function accountForColumns(sheet: Worksheet): void {
  const columns = unreadColumns(sheet);
  if (columns.length === 0 || areShares(columns, sheet)) return;
  const placed = columns.filter(({ field }) => field);
  const importing = (own: UnreadColumn[], label: string): Answer => ({
    label,
    mapping: sheet.mapping.map((field, at) => field ?? own.find(({ index }) => index === at)?.field),
  });
  const answers = placed
    .slice(0, MAX_OFFERS)
    .map((column) =>
      importing([column], `Put ${nameOf(sheet, column.index).slice(0, 30)} in ${titleOf(sheet, column.field)}`),
    );
  sheet.guess(
    'columns',
    `${count(columns.length, 'column')} ${columns[1] ? 'are' : 'is'} left out: ${listed(columns, ({ index }) => quoteColumn(sheet, index), MAX_NAMED)}.`,
    placed[1] ? [...answers, importing(placed, 'Import the columns')] : answers,
  );
}
