import { sortBy } from '@shootday/core';
import { inSentenceCase } from '../../sheets/text-cells';
import { mentions, oneOf, opensWith, wordsOf } from '../../sheets/words';
import { quoteRows } from '../left-out';
import { loneText, standsOut } from '../sift-rows';
import type { Line, Worksheet } from '../worksheet';

const MAX_HEAD_WORDS = 6;
const MAX_DESCRIPTION_LENGTH = 500;
export const isIncome = opensWith('income, revenue, revenues, funding, money in');
export const isSpending = oneOf('expenses, costs');
const isHalfOfTopSheet = mentions('above the line, below the line');
const headsCategories = mentions('categor, kategor, account, department, section, cost cent');

/** An account's number may stand before it. */
const hasOnlyAName = ({ cells, values }: Line): boolean =>
  values.planned === undefined && cells.findLast(Boolean) === values.name;

/** A name with no amount heads the rows below it, or is a cost that is not known yet. Unless the layout tells, it asks. */
function plainHeads(sheet: Worksheet, totals: ReadonlySet<number>): Line[] {
  const mayHead = (line: Line): boolean => hasOnlyAName(line) && !sheet.isWanted(line);
  const lines = sheet.lines.filter(
    (line, at) => mayHead(line) && !(at > 0 && mayHead(sheet.lines[at - 1] ?? line)) && sheet.lines[at + 1],
  );
  const marked = sheet.lines.filter((line) => mayHead(line) && standsOut(sheet.text(line, 'name'), 'name', sheet));
  const firstCost = sheet.lines.find(({ values }) => values.planned !== undefined);
  if (!sheet.has('planned', 'rate')) return [];
  if (marked.length > 0 || lines.length < 2 || (lines[0]?.row ?? 0) > (firstCost?.row ?? 0)) return marked;
  const isSetOff = ({ row }: Line): boolean => totals.has(row - 1) || !sheet.table.rows[row - 1]?.some(Boolean);
  if (lines.slice(1).every(isSetOff) || sheet.isConfirmed('heads')) return lines;
  sheet.askOnce(
    'no heads',
    `These have no amount, and may head the rows below: ${quoteRows(lines)}.`,
    'They are costs',
    [{ label: 'They are headings', confirmed: { heads: true } }],
  );
  return [];
}

/** Makes each section a category, and the items under its head that category's lines. `totals` are rows. */
export function groupBySection(sheet: Worksheet, totals: ReadonlySet<number>): void {
  const plain = new Set(plainHeads(sheet, totals));
  for (const line of plain) line.section = sheet.text(line, 'name').split(':').join('');
  sheet.setAside((line) => plain.has(line) && `“${line.section}” heads the rows below it`);

  const sifted = sheet.dropped.filter((line) => line.section && loneText(line)?.includes(line.section));
  // The first section's head may stand over the headings.
  const title = { row: sheet.headerRow, cells: [], values: {}, section: sheet.lines[0]?.section };
  const first = !title.section || sifted.some(({ section }) => section === title.section) ? [] : [title];
  const heads = sortBy([...first, ...plain, ...sifted], ({ row }) => row).filter(
    ({ cells, section = '' }) =>
      cells.findIndex(Boolean) <= sheet.mapping.indexOf('name') && wordsOf(section).length <= MAX_HEAD_WORDS,
  );
  const categoryOf = ({ section = '' }: Line): string =>
    [isIncome, isSpending, isHalfOfTopSheet].some((is) => is(section)) ? '' : inSentenceCase(section);
  // One head alone is a title. In a list that opens with none, "DIT" and "VFX" are costs with no amount yet.
  const opensWithHead = sheet.lines.every(({ row, values }) => !values.planned || row > (heads[0]?.row ?? row));
  if (!opensWithHead || heads.filter(categoryOf).length < 2 || headsCategories(sheet.heading('name'))) return;

  const starts = new Map(heads.map((head) => [head.row, categoryOf(head)]));
  const items = new Map(sheet.lines.map(({ row, values }) => [row, values]));
  const lastHead = heads.at(-1)?.row ?? 0;
  let category = '';
  for (const [row, cells] of sheet.table.rows.entries()) {
    // A fee or a contingency stands apart, below the last section.
    const endsLast = row > lastHead && items.has(row - 1) && !cells.some(Boolean);
    category = starts.get(row) ?? (totals.has(row) || endsLast ? '' : category);
    const values = items.get(row);
    if (!category || !values?.name) continue;
    values.description = [values.name, values.description].filter(Boolean).join(' - ').slice(0, MAX_DESCRIPTION_LENGTH);
    values.name = category;
  }
}
