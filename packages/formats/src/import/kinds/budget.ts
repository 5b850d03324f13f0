import { fold, formatMoney, parseMoney } from '@shootday/core';
import { HEADER_DEPTH } from '../../files/limits';
import { describeDoubt, type SheetRow } from '../../sheets/column';
import { isFigure } from '../../sheets/text-cells';
import { isReference } from '../../sheets/trade-words';
import { currencySignIn, digitsOf, hasDigit, hasLetter, oneOf } from '../../sheets/words';
import { DASH } from '../../typed/lines';
import { hasAmount } from '../facts';
import { assumeFromAbove, carryGroups } from '../fill-down';
import type { Line, LooseRow } from '../line';
import { quoted, quoteRows } from '../quoting';
import { figureColumns } from '../samples';
import { NAMED_TOTAL, standsOut } from '../sift-rows';
import type { KindRules, Worksheet } from '../worksheet';
import { askAboutRivals, askForAmounts, findAmounts, findNames, skipCodes } from './budget-columns';
import { describeLines, lineColumnsOf, reviewLines } from './budget-lines';
import { addUpShares, findFactors, findShares, multiplyRates } from './budget-rates';
import { groupBySection, isIncome, isSpending } from './budget-sections';
import { leaveOutTotals } from './budget-totals';

const namesAPhase = oneOf('pre-production, production, filming, post-production');

const isParticularOfQuote = oneOf('date, phone, tel, quote, estimate, job, days, shoot days, guests, budget');

/** Nothing is converted, so a second currency would be added up as if it were the first. */
function checkCurrencies(sheet: Worksheet): void {
  const field = sheet.has('planned') ? 'planned' : 'rate';
  const signOf = (line: Line): string => currencySignIn(sheet.text(line, field));
  const signs = [...new Set(sheet.lines.map(signOf))].filter(Boolean);
  const foreign = signs.filter((sign) => !formatMoney(0, sheet.currency).includes(sign));
  if (signs.length === 1 && foreign.length === 1)
    sheet.aboutFile('note', `The amounts are in ${signs[0]}, and are taken as ${sheet.currency} with no conversion.`);
  for (const line of signs.length > 1 ? sheet.lines.filter((each) => foreign.includes(signOf(each))) : []) {
    sheet.ask(line, field, describeDoubt(sheet.text(line, field), `is not in ${sheet.currency}`), [
      sheet.confirming(line, field, `Take it as ${sheet.currency}`),
    ]);
  }
}

/** The income may have headings of its own, such as "Income, Status, Amount". */
function findIncome(sheet: Worksheet): void {
  const heads = sheet.lines.filter(
    ({ cells, values }) => !cells.some(hasDigit) && [isIncome, isSpending].some((is) => is(String(values.name))),
  );
  for (const line of heads[0] ? sheet.lines : []) {
    const head = heads.findLast(({ row }) => row < line.row);
    if (head && head.section === line.section && !heads.includes(line)) line.section = String(head.values.name);
  }
  sheet.setAside((line) => heads.includes(line) && 'it is a row of headings');
}

function leaveOutIncome(sheet: Worksheet): void {
  const lines = sheet.lines.filter(({ section = '' }) => isIncome(section));
  const message = `The rows under “${lines[0]?.section}” are left out as money coming in: ${quoteRows(lines)}.`;
  if (lines[0] && sheet.assume('income', message, 'They are costs'))
    sheet.setAside(({ section = '' }) => isIncome(section) && 'it is income');
}

/** A category with no amount of its own holds for the amounts below it that have none. */
function carryHeads(sheet: Worksheet, totals: ReadonlySet<number>): void {
  const heads = new Set<Line>();
  let head: Line | undefined;
  for (const line of sheet.lines) {
    if (totals.has(line.row - 1)) head = undefined;
    if (line.values.name) head = sheet.text(line, 'planned') || sheet.text(line, 'rate') ? undefined : line;
    else if (head && line.cells.some(hasLetter)) {
      if (!assumeFromAbove(sheet, line, 'name', head.values.name)) continue;
      line.values.name = head.values.name;
      if (head.cells.filter(hasLetter).length === 1) heads.add(head);
    }
  }
  sheet.setAside((line) => heads.has(line) && `“${line.values.name}” heads the rows below it`);
}

function guessCategories(sheet: Worksheet): void {
  let above = 'Other';
  for (const line of sheet.lines) {
    above = String(line.values.name ?? above);
    if (line.values.name) continue;
    const own = line.cells.filter(
      (cell, index) => sheet.mapping[index] !== 'planned' && /^\p{L}{3}.{0,40}$/u.test(cell),
    );
    const [likely = above] = own;
    const answers = [sheet.retyping(line, 'name', above, 'The one above')];
    const others = [...(own[0] ? answers : []), sheet.omitting([line], 'Leave the row out')];
    if (
      sheet.assumeAt(
        line,
        'name',
        'unnamed',
        `The amount has no category, and goes under ${quoted(likely)}.`,
        'Let me choose',
        others,
      )
    )
      line.values.name = likely;
    else sheet.ask(line, 'name', 'The amount has no category.', answers);
  }
}

/** A typed line with no amount is no cost. Just above one, it may head a section. */
function leaveOutProse(sheet: Worksheet, keepsHeads: boolean): void {
  const isCost = (line?: Line): boolean => Boolean(line && (sheet.text(line, 'planned') || sheet.text(line, 'rate')));
  const heads = new Set(
    sheet.lines.filter((line, at) => keepsHeads && !DASH.test(sheet.text(line, 'name')) && isCost(sheet.lines[at + 1])),
  );
  // With no headings, "Client: …" above the first cost is part of the letterhead.
  const first = sheet.lines.find(isCost)?.row ?? 0;
  const isProse = (line: Line): boolean =>
    sheet.table.typed
      ? !heads.has(line)
      : sheet.headerRow < 0 && line.row < first && sheet.text(line, 'name').includes(': ');
  sheet.leaveOut((line) => !isCost(line) && isProse(line) && 'it has no amount');
}

/** Tax and totals are often merged across the first columns, or set in a narrower table of their own. */
function alignAmounts({ table, lines, mapping }: Worksheet): void {
  const [names, amounts] = [mapping.indexOf('name'), mapping.indexOf('planned')];
  const figures = figureColumns(lines.slice(0, HEADER_DEPTH).map(({ cells }) => cells));
  const gap = table.rows.findIndex((cells, row) => row > (lines[0]?.row ?? 0) && !cells.some(Boolean));
  for (const line of Math.min(names, amounts) >= 0 ? lines : []) {
    const [name = '', amount = '', more] = line.cells.filter(Boolean).flatMap((cell) => cell.split(': '));
    const isAstray = line.cells[amounts]
      ? line.cells.indexOf(name) < names || (!line.cells[names] && figures.includes(line.cells.indexOf(name)))
      : table.indents && gap > 0 && line.row > gap;
    if (isAstray && !more && !isFigure(name) && isFigure(amount))
      line.cells = mapping.map((_, index) => (index === names ? name : index === amounts ? amount : ''));
  }
}

/** An estimate may set its totals one column to the right of its items, with no heading to say so. */
function alignTotals({ lines, mapping, headings }: Worksheet): void {
  const at = mapping.indexOf('planned');
  const totals = at < 0 || mapping[at + 1] || headings[at + 1] ? [] : lines.filter(({ cells }) => cells[at + 1]);
  if (totals.some(({ cells }) => cells[at] || !isFigure(cells[at + 1] ?? ''))) return;
  for (const line of totals) line.cells = line.cells.toSpliced(at, 2, line.cells[at + 1] ?? '', '');
}

function worthOf({ cells, row }: LooseRow, place: string, { currency, lines, table }: Worksheet): string | false {
  const isInList = table.typed && row >= (lines[0]?.row ?? 0) && row <= (lines.at(-1)?.row ?? 0) + 1;
  // In a title, a figure with no sign is a date or a job's number.
  const holdsAmount = (cell: string): unknown =>
    parseMoney(cell.slice(0, 40), currency)
      ? place === 'below' || currencySignIn(cell)
      : (place !== 'above' && hasAmount(cell)) || (isInList && digitsOf(cell).length > 1);
  return !cells.some((cell) => NAMED_TOTAL.test(cell)) && cells.some(holdsAmount) && 'an amount';
}

/** "DJ 900 - 1,100" is a range, and "Guests: 120" no cost. */
function looksRight({ name = '', description = name, detail = '' }: SheetRow): boolean {
  // The rate in "2 days x $300" is no second amount.
  const isWorking = String(detail).split(' ').some(isTimes);
  const text = String(isWorking && description === detail ? name : description).replace(
    isWorking ? ` - ${detail}` : '',
    '',
  );
  const last = text.split(' ').at(-1) ?? '';
  return (
    !isReference(text) &&
    !isParticularOfQuote(text) &&
    !(
      isFigure(last) &&
      digitsOf(last).length > 2 &&
      !last.endsWith(')') &&
      !text.includes('@') &&
      !text.endsWith(` at ${last}`)
    )
  );
}

const isTimes = oneOf('x, ×, @, at');
const isLettered = (text: string): boolean => /^[A-Z][.)] \S/.test(text);

export const budget: KindRules = {
  names: ['name'],
  telling: ['planned', 'rate', 'share'],
  checksTotals: true,
  looksRight,
  isPlain: (line, sheet) =>
    Boolean(sheet.table.typed) && line.values.planned !== undefined && !hasDigit(sheet.text(line, 'name')),
  isSureHead: (text, lines, { heads, table }) =>
    heads.has(text) ||
    namesAPhase(text) ||
    (isLettered(text) && !lines.some(({ cells }) => cells.some(isLettered))) ||
    lines.some(({ row }) =>
      table.rows[row + 1]?.some((cell) => NAMED_TOTAL.test(cell) && fold(cell).includes(fold(text))),
    ),
  review: reviewLines,
  prepare(sheet) {
    alignTotals(sheet);
    alignAmounts(sheet);
  },
  alsoReads: (sheet) => [...lineColumnsOf(sheet).keys()],
  isFirstSection: isIncome,
  worthOf,
  adjust(matched, headings, lines) {
    const mapping = findAmounts(skipCodes(findNames(matched, headings, lines), headings, lines), headings, lines);
    return findShares(findFactors(mapping, headings, lines), headings);
  },
  isSection: (text, field, sheet) =>
    field !== 'planned' &&
    field !== 'rate' &&
    sheet.has('planned', 'rate') &&
    (field !== 'name' || standsOut(text, field, sheet) || isIncome(text) || isSpending(text)),
  finish(sheet) {
    addUpShares(sheet);
    askForAmounts(sheet);
    findIncome(sheet);
    leaveOutProse(sheet, true);
    multiplyRates(sheet);
    askAboutRivals(sheet);
    const totals = new Set(sheet.lines.flatMap(({ row, values }) => (values.planned === undefined ? [] : row)));
    leaveOutTotals(sheet);
    for (const { row } of sheet.lines) totals.delete(row);
    checkCurrencies(sheet);
    carryHeads(sheet, totals);
    carryGroups(sheet, 'name');
    leaveOutIncome(sheet);
    guessCategories(sheet);
    describeLines(sheet);
    groupBySection(sheet, totals);
    leaveOutProse(sheet, false);
  },
};
