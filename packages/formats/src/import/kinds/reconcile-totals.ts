import { formatMoney, groupBy, sortBy, sum } from '@shootday/core';
import type { Table } from '../../files/table';
import { mentions, wordsOf } from '../../sheets/words';
import type { Part } from '../find-parts';
import { quoted } from '../quoting';
import { type Corrections, questionsIn, type Reading } from '../reading';
import { isIncome } from './budget-sections';
import { doubtAboutTotal, isSubtotal, namesTheWhole, ROUNDING, ROWS_ARE_RIGHT } from './budget-totals';
import { type Figure, isWordForTotal, type StatedTotal, statedTotals } from './stated-totals';
import { summaryRows } from './top-sheet';

/** A row that will be imported. */
interface Cost extends Figure {
  part: number;
  /** A person has said that it is a cost. */
  isChosen: boolean;
}

interface BudgetFile {
  tables: readonly Table[];
  parts: readonly Part[];
  readings: ReadonlyMap<number, Reading>;
  currency?: string;
}

type Decided = Record<number, Corrections>;

const isGrand = mentions('grand');
const isOfAll = (label: string): boolean => isGrand(label) || namesTheWhole(label) || isWordForTotal(label);
const totalOf = (figures: Figure[]): number => sum(figures, ({ amount }) => amount);
const agree = (one: number, other: number): boolean => ROUNDING.includes(one - other);
const above = (costs: Cost[], { row }: Figure): Cost[] => costs.filter((cost) => cost.row < row);
const isRepeated = (total: Figure, totals: Figure[]): boolean =>
  totals.some(({ label, amount }) => label === total.label && amount !== total.amount);

function costsIn(readings: [number, Reading][], decided: Decided): Cost[] {
  const sums = summaryRows(readings.map(([, { rows }]) => rows));
  const costs = readings.flatMap(([part, { rows, sources }]) =>
    rows.flatMap((values, at) => {
      const [row = 0, label, amount] = [sources[at], String(values.name), Number(values.planned ?? 0)];
      const isChosen = Boolean(decided[part]?.rows?.[row]);
      return amount && !sums.has(values) ? { part, row, label, amount, isChosen } : [];
    }),
  );
  return sortBy(costs, 'row');
}

/** Without the totals of the income, counts of days, and costs that only mention a total. */
function totalsOfCosts(totals: StatedTotal[], costs: Cost[], { rows }: Table): Figure[] {
  const dearest = sortBy(costs, 'amount').at(-1)?.amount ?? 0;
  const imported = new Map(costs.map((cost) => [cost.row, cost]));
  return totals.filter(({ row, label, amount, isAmongAmounts }) => {
    const since = rows.slice((costs.findLast((cost) => cost.row < row)?.row ?? -1) + 1, row);
    const income = row - since.length + since.findLastIndex((cells) => cells.some(isIncome));
    const closesIncome = income >= row - since.length && !totals.some((other) => other.row > income && other.row < row);
    if (closesIncome || wordsOf(label).some(isIncome)) return false;
    const cost = imported.get(row);
    // After a discount, the last total is a little less than a sum that was misread as a cost.
    const isLarge = amount * 2 > dearest;
    if (!cost) return isAmongAmounts || isLarge;
    return cost === costs.at(-1) ? isLarge : amount >= dearest && !cost.isChosen;
  });
}

/** It says so, or each section's has the same label, or it repeats a head: "Total camera". */
function isOfASection(total: Figure, totals: Figure[], { rows }: Table): boolean {
  const own = wordsOf(total.label).filter((word) => !isWordForTotal(word));
  const isItsHead = (cell: string): boolean => own.length > 0 && own.every((word) => wordsOf(cell).includes(word));
  return isSubtotal(total.label) || isRepeated(total, totals) || rows.slice(0, total.row).flat().some(isItsHead);
}

/** Whether the first few costs only repeat an amount, as a summary of the sections above does. */
function opensWithSum(costs: Cost[], amount: number): boolean {
  let running = 0;
  return costs.some((cost) => {
    running += cost.amount;
    return agree(running, amount);
  });
}

/** With no grand total, a budget comes to its sections' totals and the costs below the last of them. */
function sumOfSections(totals: Figure[], costs: Cost[]): number {
  const sections: Figure[] = [];
  for (const total of totals) {
    const own = above(costs, total).filter(({ row }) => row > (sections.at(-1)?.row ?? -1));
    const carriesOver = own[0] && costs.indexOf(own[0]) > 1 && opensWithSum(own, totalOf(sections));
    // A total of several sections takes their place.
    let rest = carriesOver ? totalOf(sections) : total.amount - totalOf(own);
    while (sections[0] && Math.abs(rest - (sections.at(-1)?.amount ?? 0)) < Math.abs(rest))
      rest -= sections.pop()?.amount ?? 0;
    sections.push(total);
  }
  let all = totalOf(sections);
  for (const { row, amount } of costs) if (row > (totals.at(-1)?.row ?? 0) && !agree(amount, all)) all += amount;
  return all;
}

/** The total of all the costs stands above or below them all. */
function grandTotalAmong(totals: Figure[], costs: Cost[], table: Table): Figure | undefined {
  const [first = 0, last = 0] = [costs[0]?.row, costs.at(-1)?.row];
  const wholes = totals.filter(
    (total) => (total.row <= first || total.row >= last || isGrand(total.label)) && !isOfASection(total, totals, table),
  );
  const [top, next] = totals;
  // Where each section closes with its total, one above them all belongs to none.
  if (top && next && top.row < first && top.amount !== next.amount && agree(totalOf(above(costs, next)), next.amount))
    wholes.unshift(top);
  const largest = sortBy(wholes, 'amount').at(-1);
  // A discount makes the last total smaller than the one before it.
  const later = wholes.filter(({ row }) => largest && row > largest.row);
  return later.findLast(({ label }) => isWordForTotal(label)) ?? largest;
}

/** What the sheet says that it comes to, unless that is one of these sums. */
function unmetTotal(totals: Figure[], costs: Cost[], sums: number[], table: Table): [string, number] | undefined {
  const isMet = (amount: number): boolean => sums.some((each) => agree(amount, each));
  const grand = grandTotalAmong(totals, costs, table);
  if (!totals[0] || (grand && isMet(grand.amount))) return undefined;
  const standOverRows =
    totals[1] && !above(costs, totals[0])[0] && agree(totals[0].amount, totalOf(above(costs, totals[1])));
  const sections = standOverRows ? totalOf(totals) : sumOfSections(totals, costs);
  // "Total crew" may close a section that has no head.
  const isSure = grand && (!totals[1] || isOfAll(grand.label) || !(standOverRows || above(costs, grand)[0]));
  if (!isSure && isMet(sections)) return undefined;
  return grand ? [`Row ${grand.row + 1} gives a total of`, grand.amount] : ['The file’s totals come to', sections];
}

/** The last check of a budget: all that is imported from a sheet adds up to its own totals, or a person is asked. */
export function reconcileTotals(
  { tables, parts, readings, currency = 'USD' }: BudgetFile,
  decided: Decided = {},
): void {
  const budgets = [...readings].filter(([, { kind }]) => kind === 'budget');
  // Another question's answer may yet make it add up.
  if (budgets.some(([, reading]) => questionsIn(reading)[0])) return;
  const ofFile = totalOf(costsIn(budgets, decided));
  for (const [sheet, own] of groupBy(budgets, ([part]) => parts[part]?.sheet ?? 0)) {
    // A document's lines have cells only once they are read as a typed list.
    const table = own.map(([part]) => parts[part]?.table).find((each) => each?.typed) ?? tables[sheet] ?? { rows: [] };
    const [costs, mappings] = [costsIn(own, decided), own.map(([, { mapping }]) => mapping)];
    const totals = totalsOfCosts(statedTotals(table, mappings, currency), costs, table);
    const asWritten = totalOf(costs) - sum(own, ([, { offTotal = 0 }]) => offTotal);
    // A total may also count the workbook's other sheets.
    const unmet = unmetTotal(totals, costs, [totalOf(costs), asWritten, ofFile], table);
    if (!unmet) continue;
    const [[source, stated], found] = [unmet, totalOf(costs)];
    const doubt = doubtAboutTotal(stated, found);
    if (own.some(([part]) => decided[part]?.confirmed?.[doubt])) continue;
    const extra = costs.findLast(({ amount }) => agree(amount, found - stated));
    const place = tables.length > 1 && table.name ? `${table.name}: ` : '';
    readings.get(extra?.part ?? own[0]?.[0] ?? 0)?.problems.push({
      severity: 'question',
      message: `${place}${source} ${formatMoney(stated, currency)}, but the imported rows add up to ${formatMoney(found, currency)}.`,
      answers: [
        ...(extra
          ? [{ label: `Leave out row ${extra.row + 1}, ${quoted(extra.label)}`, rows: { [extra.row]: false } }]
          : []),
        { label: ROWS_ARE_RIGHT, confirmed: { [doubt]: true } },
      ],
    });
  }
}
