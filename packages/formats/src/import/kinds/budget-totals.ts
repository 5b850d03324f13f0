import { formatMoney, sum } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { isFigure } from '../../sheets/text-cells';
import { digitsOf, mentions, wordsOf } from '../../sheets/words';
import type { Line } from '../line';
import { quoteRows } from '../quoting';
import { type Answer, questionsIn } from '../reading';
import { offersFor } from '../review-columns';
import { saysSomething } from '../samples';
import { BARE_TOTAL, isBareTotal, NAMED_TOTAL, standsOut } from '../sift-rows';
import type { Worksheet } from '../worksheet';

export const BALANCE =
  /^((budget|amount|funds|total) )?(remaining|remainder|left( over| to spend)?|balance( due)?|difference|variance|(over|under|over ?\/ ?\(?under\)?))( budget| funds)?:?$/i;

export const ROWS_ARE_RIGHT = 'The rows are right';
/** An answer holds only for the two figures that were shown. */
export const doubtAboutTotal = (stated: number, found: number): string => `total ${stated} ${found}`;

const UNCOUNTED = 'Left out, as the file’s total does not count it';
export const isSubtotal = mentions('sub, sous, zwischen, running total');
export const namesTheWhole = mentions('estimate, quote, budget, project, job, bid, overall, due');
const asCost = ({ row }: Line): Answer => ({ label: 'It is a cost', rows: { [row]: true } });
export const amountOf = ({ values }: Line): number => Number(values.planned ?? 0);
/** A total's label stands before its figure, so one that follows a named amount belongs to a table beside this one. */
function ownCells(cells: string[]): string[] {
  const amount = cells.findIndex((cell, at) => isFigure(cell) && cells.slice(0, at).some(saysSomething));
  return amount < 0 ? cells : cells.map((cell, at) => (at > amount && !isFigure(cell) ? '' : cell));
}

/** After a category, "Total B" says which page of the estimate its amount comes from. */
const totalIn = ({ cells, values: { name } }: Line): string | undefined =>
  cells.find(
    (cell, at) =>
      NAMED_TOTAL.test(cell) && ownCells(cells)[at] && (!name || cell === name || !/^totals? [a-z]\b/i.test(cell)),
  );

/** By its name, or by its formula. */
const isSureTotal = ({ table }: Worksheet, line: Line): boolean =>
  (line.cells.some((cell) => BARE_TOTAL.test(cell)) && isBareTotal({ ...line, cells: ownCells(line.cells) })) ||
  Boolean(table.sumRows?.has(line.row) && (totalIn(line) || !line.cells.some((cell) => NAMED_TOTAL.test(cell))));

/** How far a subtotal may lie from the first of its rows. */
const MAX_GROUP = 200;
/** Each row may have been rounded. */
export const ROUNDING = [0, 1, -1, 2, -2];

/** The rows whose amount is that of at least `least` rows next to them, on the side that `step` gives. */
function sumsAmong(costs: Line[], step: 1 | -1, least: (line: Line) => number): Line[] {
  const [sums, inOrder] = [[] as Line[], step < 0 ? costs : costs.toReversed()];
  let group: number[] = [];
  for (const line of inOrder) {
    let running = 0;
    const isSum = group.slice(0, MAX_GROUP).some((amount, at) => {
      running += amount;
      return at + 1 >= least(line) && running === amountOf(line);
    });
    if (isSum) sums.push(line);
    group = isSum ? [] : [amountOf(line), ...group.slice(0, MAX_GROUP)];
  }
  return sums;
}

/** Days and amounts may add up to a row by chance, but not three columns of different figures. */
function addsUpAcross(rest: Line[], last: Line): boolean {
  const figureIn = ({ cells }: Line, index: number): number => Number(digitsOf(cells[index] ?? ''));
  const sums = last.cells.map((_, index) => sum(rest, (line) => figureIn(line, index)));
  return rest.length > 2 && new Set(sums.filter((total, index) => total && total === figureIn(last, index))).size > 2;
}

/** The last amount is the total by any name, if it is set off and sums up the rest, or sums up their subtotals. */
function grandTotalAmong(costs: Line[], sheet: Worksheet): Line | undefined {
  const [rest, last] = [costs.slice(0, -1), costs.at(-1)];
  if (!last || rest.length < 2 || sheet.isWanted(last)) return undefined;
  const sumsUp = (lines: Line[], times = 1): boolean => sum(lines, amountOf) === times * amountOf(last);
  const isSetOff = (line: Line): unknown => sheet.table.emphasised?.has(sheet.text(line, 'name'));
  const hasSubtotals =
    sumsUp(rest, 2) &&
    ([1, -1] as const).some((step) => {
      const sums = sumsAmong(rest, step, () => 1);
      return sums.length > 1 && sums.length * 2 < rest.length && sumsUp(sums);
    });
  const isLikely = (isSetOff(last) && !rest.every(isSetOff)) || addsUpAcross(rest, last);
  return (isLikely && sumsUp(rest)) || hasSubtotals ? last : undefined;
}

function makeHead(sheet: Worksheet, line: Line): void {
  line.section = sheet.text(line, 'name');
  line.cells = line.cells.map((cell) => (cell === line.section ? cell : ''));
  sheet.dropped.push(line);
}

/** In a list that opens with a sum by formula, each such row heads those that it adds up. */
function findSummingHeads(sheet: Worksheet): void {
  const priced = sheet.lines.filter((line) => line.values.name && line.values.planned !== undefined && !totalIn(line));
  const heads = new Set(
    priced.slice(0, -1).filter((line) => sheet.table.sumRows?.has(line.row) && !sheet.isWanted(line)),
  );
  if (!priced[0] || !heads.has(priced[0])) return;
  for (const line of heads) makeHead(sheet, line);
  sheet.setAside((line) => heads.has(line) && 'it is the total of the rows beside it');
}

/**
 * A subtotal may go by any name, above or below its rows. It is left out where that makes the rest add up to the
 * file's own total. With no total to go by it is a guess, since rows may add up to another by chance.
 */
function findSubtotals(sheet: Worksheet): void {
  const isTotal = (line: Line): boolean => isSureTotal(sheet, line) || Boolean(totalIn(line));
  const isHead = (line: Line): boolean => standsOut(sheet.text(line, 'name'), 'name', sheet);
  const costs = sheet.lines.filter(
    (line) => amountOf(line) && line.values.name && !isTotal(line) && !BALANCE.test(`${line.values.name}`),
  );
  const stated = sheet.lines.filter(isTotal).map(amountOf);
  const grand = stated.includes(sum(costs, amountOf)) ? undefined : grandTotalAmong(costs, sheet);
  if (grand) stated.push(amountOf(costs.pop() ?? grand));
  sheet.setAside((line) => line === grand && 'it is a total');
  const all = sum(costs, amountOf);
  const heads = sumsAmong(costs, 1, (line) => (isHead(line) ? 1 : 2));
  // A net and a grand total add up to the heads and their rows together, just as two sections' totals would.
  const hasNetTotal = heads.length > 1 && stated.includes(sum(heads, amountOf));
  if (stated.includes(all) || (sum(stated, Number) === all && !hasNetTotal)) return;

  const guesses = [heads, sumsAmong(costs, -1, () => 2), sumsAmong(costs, 1, () => 1)];
  const proven = guesses.find((lines) => lines.length > 0 && stated.includes(all - sum(lines, amountOf)));
  // Heads that cover all the other rows are no chance.
  const above =
    sum(heads, amountOf) * 2 === all && costs.length > 3
      ? heads
      : sumsAmong(costs, 1, (line) => (isHead(line) ? 2 : Infinity));
  const last =
    costs.length > 3
      ? costs.filter((line, at) => at > 2 && at < MAX_GROUP && sum(costs.slice(0, at), amountOf) === amountOf(line))
      : [];
  const likely = [...above.toReversed(), ...last].filter((line) => !sheet.isWanted(line));
  const message = `Left out as the sum of the rows ${above[0] ? 'below' : 'above'}: ${quoteRows(likely)}.`;
  const guessed = (): Line[] =>
    likely[0] && sheet.assume('subtotals', message, likely[1] ? 'They are costs' : 'It is a cost') ? likely : [];
  const sure = new Set(proven ?? (heads.length > 1 && heads.every(isHead) ? heads : guessed()));
  // A total over its rows is also their section's head.
  for (const line of proven === guesses[1] ? [] : sure) {
    if (sheet.isWanted(line) || last.includes(line)) continue;
    makeHead(sheet, line);
  }
  sheet.setAside((line) => sure.has(line) && 'it is the total of the rows beside it');
}

/** A list's only total, under its last cost. It counts every cost, and not just the last few. */
function onlyTotal({ lines }: Worksheet): Line | undefined {
  const [total, another] = lines.filter(totalIn);
  const isOfAll = total && !another && isBareTotal(total) && !isSubtotal(total.cells.join(' '));
  return isOfAll && total === lines.findLast(amountOf) ? total : undefined;
}

/** The total under a list's subtotals counts every cost too. */
function closingTotal(totals: Line[]): Line | undefined {
  const [parts, last] = [totals.slice(0, -1), totals.at(-1)];
  const areParts = parts.length > 1 && parts.every(({ cells }) => isSubtotal(cells.join(' ')));
  const isOfAll =
    last && (isBareTotal(last) || namesTheWhole(totalIn(last) ?? '')) && !isSubtotal(last.cells.join(' '));
  return isOfAll && amountOf(last) && areParts ? last : undefined;
}

function leaveOutUncounted(sheet: Worksheet, lines: Line[], guess: string, reason: string): void {
  if (sheet.assume(guess, `${UNCOUNTED}: ${quoteRows(lines)}.`, 'Import that too'))
    sheet.setAside((line) => lines.includes(line) && reason);
  else sheet.offTotal += sum(lines, amountOf);
}

/** A list may open with the money that there is to spend. */
function leaveOutOpening(sheet: Worksheet, total: Line): void {
  const [first, ...rest] = sheet.lines.filter((line) => line !== total && amountOf(line));
  if (!first || rest.length < 2 || sheet.isWanted(first) || sum(rest, amountOf) !== amountOf(total)) return;
  leaveOutUncounted(sheet, [first], 'before total', 'the total does not count it');
}

/** "Direct costs" adds up the subtotals above it, but after only a few rows that may be chance. */
function guessesSum(sheet: Worksheet, line: Line): boolean {
  const message = `Left out as the sum of the rows above: ${quoteRows([line])}.`;
  return (
    !sheet.isUndone('subtotals') && !sheet.isWanted(line) && sheet.assume(`sum ${line.row}`, message, 'It is a cost')
  );
}

/** "Crew total", or an amount alone, is a total if the rows just above add up to it. "Total station hire" is not. */
export function leaveOutTotals(sheet: Worksheet): void {
  findSummingHeads(sheet);
  const { length } = sheet.lines;
  findSubtotals(sheet);
  const lone = sheet.lines.length === length && onlyTotal(sheet);
  if (lone) leaveOutOpening(sheet, lone);
  const only = !sheet.isUndone('before total') && lone;
  let running = 0;
  const starts = new Set([running, -sum(sheet.options.earlier ?? [], ({ planned }) => Number(planned ?? 0))]);
  const passed = new Set(starts);
  const unmet: [doubt: string, message: string][] = [];
  const lastTotal = sheet.lines.findLast((line) => isSureTotal(sheet, line));
  const totals = sheet.lines.filter(totalIn);
  const end = Math.max(lastTotal?.row ?? 0, totals.at(-1)?.row ?? 0);
  const closing = closingTotal(totals);
  let grandTotal: Line | undefined;
  sheet.setAside((line) => {
    const { name } = line.values;
    const addsUp = ROUNDING.some((error) =>
      (line === only || line === closing ? starts : passed).has(running - amountOf(line) + error),
    );
    if (isSureTotal(sheet, line)) {
      const [stated, found] = [amountOf(line), running].map((amount) => formatMoney(amount, sheet.currency));
      const isOfAll =
        running !== 0 &&
        running === amountOf(line) &&
        !isSubtotal(line.cells.join(' ')) &&
        (isBareTotal(line) || line === lastTotal);
      grandTotal = isOfAll ? line : undefined;
      // A total may also stand above its rows.
      if (!addsUp && running !== 0 && (isBareTotal(line) || line === sheet.lines.at(-1)))
        unmet.push([
          doubtAboutTotal(amountOf(line), running),
          `Row ${line.row + 1} gives a total of ${stated}, but the rows above add up to ${found}.`,
        ]);
      return 'it is a total';
    }
    if (!name && !sheet.text(line, 'planned') && !sheet.text(line, 'rate')) return 'it has no category and no amount';
    if (BALANCE.test(`${name}`)) return 'it is a balance, not a cost';
    const total = totalIn(line);
    const equalsRunning = passed.size > 2 && Math.abs(running - amountOf(line)) < 3;
    const isProven = passed.size > (name ? 6 : 4) && (!name || line.row < end);
    const isSumSoFar =
      equalsRunning && (isProven || (!total && line.row > (totals[1]?.row ?? Infinity) && guessesSum(sheet, line)));
    const alone = isSumSoFar || (!name && line.cells.filter(Boolean).length === 1);
    if (total && addsUp)
      grandTotal =
        running === amountOf(line) && namesTheWhole(total) && !isSubtotal(total) && line === totals.at(-1)
          ? line
          : undefined;
    // A top sheet ends with totals of its earlier sections.
    const isOfARun =
      total &&
      line !== closing &&
      wordsOf(total)[0] === 'total' &&
      [...passed].some((from) => passed.has(from + amountOf(line)));
    if (((total || alone) && addsUp) || isOfARun) return 'it is a total';
    if (total) {
      const cause = 'looks like a total, but the rows above do not add up to it';
      sheet.ask(line, undefined, describeDoubt(total, cause), [sheet.omitting([line], 'It is a total'), asCost(line)]);
    } else running += amountOf(line);
    passed.add(running);
    return undefined;
  });
  const after = sheet.lines.filter(
    (line) => grandTotal && line.row > grandTotal.row && amountOf(line) && !sheet.isWanted(line),
  );
  if (after[0]) leaveOutUncounted(sheet, after, 'after total', 'it follows the total');
  // Another question's answer may yet make it add up.
  if (unmet[0] && questionsIn(sheet).length === 0)
    sheet.askOnce(...unmet[0], ROWS_ARE_RIGHT, offersFor(sheet, 'planned'));
}
