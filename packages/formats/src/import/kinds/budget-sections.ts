import { sortBy } from '@shootday/core';
import { inSentenceCase } from '../../sheets/text-cells';
import { headsCategories } from '../../sheets/trade-words';
import { hasDigit, mentions, oneOf, opensWith, wordsOf } from '../../sheets/words';
import type { Line } from '../line';
import { isIgnored, isTakenAsHead } from '../review-heads';
import { loneText, NAMED_TOTAL, standsOut } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { descriptionOf, lineColumnsOf } from './budget-lines';

const MAX_HEAD_WORDS = 6;
const opensWithIncome = opensWith('income, revenue, revenues, funding, financing, finance plan, sources of, money in');
/** A section's number may come first. */
export const isIncome = (text: string): boolean =>
  opensWithIncome(
    wordsOf(text)
      .filter((word) => word.length > 1 && !hasDigit(word))
      .join(' '),
  );
export const isSpending = oneOf('expenses, costs');
const isOfWholeBudget = mentions('discount, vat, gst, hst, sales tax');
const isHalfOfTopSheet = mentions('above the line, below the line');

/** A name with no amount heads the rows below it, or is a cost that is not known yet. The layout tells which is likelier. */
function plainHeads(sheet: Worksheet, totals: ReadonlySet<number>): Line[] {
  if (!sheet.has('planned', 'rate')) return [];
  const described = lineColumnsOf(sheet);
  // An account's number may stand before its name.
  const filledAfterName = ({ cells }: Line): number[] =>
    cells.flatMap((cell, index) => (cell && index > sheet.mapping.indexOf('name') ? index : []));
  const saysMore = (line: Line): boolean =>
    filledAfterName(line).some((index) => (sheet.mapping[index] ?? 'detail') !== 'detail' || described.has(index));
  const mayHead = (line: Line): boolean =>
    line.values.planned === undefined &&
    Boolean(sheet.text(line, 'name')) &&
    !sheet.isWanted(line) &&
    !['planned', 'rate'].some((field) => sheet.text(line, field)) &&
    !(saysMore(line) && headsCategories(sheet.heading('name')));
  const isSetOff = ({ row }: Line): boolean =>
    row === sheet.headerRow + 1 || totals.has(row - 1) || !sheet.table.rows[row - 1]?.some(Boolean);
  // A column that is filled all the way down says nothing of which rows are costs.
  const isAlwaysFilled = sheet.mapping.map((_, index) => sheet.lines.every(({ cells }) => cells[index]));
  const isSure = (line: Line): boolean =>
    !saysMore(line) && (isSetOff(line) || filledAfterName(line).every((at) => isAlwaysFilled[at]));

  const marked = sheet.lines.filter((line) => mayHead(line) && standsOut(sheet.text(line, 'name'), 'name', sheet));
  const firstCost = sheet.lines.find(({ values }) => values.planned !== undefined);
  const opensList = ([first]: Line[]): boolean => (first?.row ?? 0) <= (firstCost?.row ?? 0);
  if (marked.length > 0 && (firstCost?.section || opensList(marked))) return marked.filter(isSure);
  const lines = sheet.lines.filter(
    (line, at) => mayHead(line) && !(at > 0 && mayHead(sheet.lines[at - 1] ?? line)) && sheet.lines[at + 1],
  );
  if (lines.length < 2 || !opensList(lines)) return marked.filter(isSure);
  // In an outline, 2 heads 2.1.
  const numberAt = (row: number): string => sheet.table.rows[row]?.find(Boolean) ?? '';
  const isOutline = lines.every(({ row }) => numberAt(row + 1).startsWith(`${Number(numberAt(row))}.`));
  return (isOutline ||
    lines.slice(1).every(isSetOff) ||
    (lines.every(isSure) && !headsCategories(sheet.heading('name')))) &&
    !lines.some(saysMore)
    ? lines
    : [];
}

/** Makes each section a category, and the items under its head that category's lines. `totals` are rows. */
export function groupBySection(sheet: Worksheet, totals: ReadonlySet<number>): void {
  const plain = new Set([...plainHeads(sheet, totals), ...sheet.lines.filter((line) => isTakenAsHead(sheet, line))]);
  for (const line of plain) line.section = sheet.text(line, 'name').split(':').join('');

  const sifted = sheet.dropped.filter((line) => line.section && loneText(line)?.includes(line.section));
  sheet.setAside((line) => plain.has(line) && isIgnored(sheet, line.section) && 'it is a title');
  sheet.leaveOut((line) => plain.has(line) && `“${line.section}” heads the rows below it`);
  // The first section's head may stand over the headings.
  const title = { row: sheet.headerRow, cells: [], values: {}, section: sheet.lines[0]?.section };
  const first = !title.section || sifted.some(({ section }) => section === title.section) ? [] : [title];
  const heads = sortBy([...first, ...plain, ...sifted], ({ row }) => row).filter(
    ({ cells, section = '' }) =>
      cells.findIndex(Boolean) <= sheet.mapping.indexOf('name') && wordsOf(section).length <= MAX_HEAD_WORDS,
  );
  const hasHalves = heads.filter(({ section = '' }) => isHalfOfTopSheet(section)).length > 1;
  // Beside the income it is all the costs, and after other sections it is one more.
  const isOneMore =
    heads.findIndex(({ section = '' }) => isSpending(section)) > 1 &&
    !heads.some(({ section = '' }) => isIncome(section));
  const categoryOf = ({ section = '' }: Line): string =>
    isIgnored(sheet, section) ||
    isIncome(section) ||
    (isSpending(section) && !isOneMore) ||
    (hasHalves && isHalfOfTopSheet(section))
      ? ''
      : inSentenceCase(section);
  // One head alone is a title. In a list that opens with none, "DIT" and "VFX" are costs with no amount yet.
  const opensWithHead = sheet.lines.every(({ row, values }) => !values.planned || row > (heads[0]?.row ?? row));
  const areCategories =
    opensWithHead &&
    heads.filter(categoryOf).length > (sheet.table.section ? 0 : 1) &&
    !headsCategories(sheet.heading('name'));
  if (!(areCategories || heads.some((head) => isTakenAsHead(sheet, head)))) return;

  const starts = new Map(heads.map((head) => [head.row, categoryOf(head)]));
  const items = new Map(sheet.lines.map((line) => [line.row, line]));
  const lastHead = heads.at(-1)?.row ?? 0;
  const hasSubtotals =
    [...totals].some((row) => row < lastHead) && [...totals].filter((row) => row > lastHead).length > 1;
  let category = '';
  for (const [row, cells] of sheet.table.rows.entries()) {
    // A fee or a contingency stands apart, below the last section.
    const endsLast = !hasSubtotals && row > lastHead && items.has(row - 1) && !cells.some(Boolean);
    // A total that a person left out ends its section too.
    const isTotal =
      totals.has(row) || (sheet.options.rows?.[row] === false && cells.some((cell) => NAMED_TOTAL.test(cell)));
    category = starts.get(row) ?? (isTotal || endsLast ? '' : category);
    const line = items.get(row);
    if (
      !category ||
      !line?.values.name ||
      (!hasSubtotals && row > lastHead + 1 && isOfWholeBudget(String(line.values.name)))
    )
      continue;
    const { values } = line;
    line.section = heads.findLast((head) => head.row < row)?.section;
    values.description = descriptionOf(values.name, values.description);
    values.name = category;
  }
}
