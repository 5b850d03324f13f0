import { sum } from '@shootday/core';
import { Doubt } from '../../sheets/cell-type';
import { describeDoubt } from '../../sheets/column';
import { isMonth, wholeDateIn } from '../../sheets/dates';
import { money } from '../../sheets/number-cells';
import { hasDigit, opensWith, wordsOf } from '../../sheets/words';
import type { Line } from '../line';
import { listed, nameOf, quoteColumn } from '../quoting';
import type { Mapping } from '../reading';
import { most, samplesBelow } from '../samples';
import { passingOver } from '../unread-columns';
import type { Worksheet } from '../worksheet';

const DAYS = ['prepDays', 'periods', 'wrapDays'];
const FACTORS = ['quantity', ...DAYS, 'rate'];
/** Beside a quantity, these head the price of one as often as the line's total. */
const mayBeForOne = opensWith('cost, kosten, cout, coste');
const namesPeriod = opensWith('week, wk, day, month, phase, year, q1, q2, q3, q4');
export const isAmount = opensWith('amount, amounts, amt');

const withoutFactors = (mapping: Mapping): Mapping =>
  mapping.map((field) => (FACTORS.includes(field ?? '') ? undefined : field));

function times({ values }: Line): number {
  const days = DAYS.flatMap((field) => values[field] ?? []);
  return Number(values.quantity ?? 1) * (days.length > 0 ? sum(days, Number) : 1);
}

/** With no total to go by, a count that is not read would leave every amount short. */
function askAboutUnreadCounts(sheet: Worksheet): void {
  const { mapping, headings, table, headerRow } = sheet;
  const unread = headings.filter((_, index) => {
    const texts = mapping[index] || index < mapping.indexOf('name') ? [] : samplesBelow(table, headerRow, index);
    return texts.length > 0 && most(texts, (text) => /^\d{1,3}([.,]\d\d?)?( ?\p{L}+)?$/u.test(text));
  });
  if (unread.length === 0 || sheet.has('planned') || sheet.options.mapping) return;
  sheet.aboutFile(
    'question',
    `The amounts are worked out without ${unread.join(' and ')}. Say how to read it, or give the file a Total column.`,
    [{ label: 'The amounts are right', mapping }],
  );
}

export function multiplyRates(sheet: Worksheet): void {
  const headings = [['quantity'], DAYS, ['rate']]
    .map((fields) => fields.filter((field) => sheet.has(field)).map((field) => sheet.heading(field)))
    .flatMap((terms) => (terms.length > 1 ? `(${terms.join(' plus ')})` : terms));
  if (sheet.has('rate')) {
    askAboutUnreadCounts(sheet);
    if (headings.length > 1)
      sheet.aboutFile('note', `Each ${sheet.has('planned') ? 'blank ' : ''}amount is ${headings.join(' times ')}.`);
    for (const line of sheet.lines)
      if (line.values.rate !== undefined) line.values.planned ??= Math.round(Number(line.values.rate) * times(line));
    return;
  }
  const line = sheet.lines.find((each) => each.values.planned && times(each) !== 1);
  if (!line) return;
  sheet.ask(line, 'planned', describeDoubt(sheet.text(line, 'planned'), `could be for one or for all ${times(line)}`), [
    { label: 'Amounts are for one', mapping: sheet.mapping.map((field) => (field === 'planned' ? 'rate' : field)) },
    { label: 'Amounts are for all', mapping: withoutFactors(sheet.mapping) },
  ]);
}

export function findFactors(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const at = mapping.indexOf('planned');
  const total = headings[at];
  // Film budgets count days under "Amount", and then give the rate.
  if (isAmount(total ?? '') && at < mapping.indexOf('rate') && !mapping.includes('periods'))
    return mapping.with(at, 'periods');
  if (lines.some(({ cells }) => !cells[at] && hasDigit(cells[mapping.indexOf('rate')] ?? ''))) return mapping;
  // A line's own total outranks what it was worked out from.
  return total && (mapping.includes('rate') || !mayBeForOne(total)) ? withoutFactors(mapping) : mapping;
}

/** With no column for the amount, one for each month or week holds a part of it. */
export function findShares(mapping: Mapping, headings: string[]): Mapping {
  const isPeriod = (heading: string): boolean =>
    (namesPeriod(heading) && hasDigit(heading)) || isMonth(wordsOf(heading)[0] ?? '') || Boolean(wholeDateIn(heading));
  const shares = mapping.map((field, index) => (isPeriod(headings[index] ?? '') ? 'share' : field));
  return shares.includes('planned') ||
    shares.includes('rate') ||
    shares.indexOf('share') === shares.lastIndexOf('share')
    ? mapping
    : shares;
}

export function addUpShares(sheet: Worksheet): void {
  const { mapping, lines, currency, table } = sheet;
  const columns = [...mapping.keys()].filter((index) => mapping[index] === 'share');
  if (columns.length === 0) return;
  const texts = lines.flatMap(({ cells }) => columns.flatMap((index) => cells[index] || []));
  const read = money.reader({ heading: '', currency, texts, numbers: table.numbers });
  for (const line of lines)
    for (const index of columns.filter((each) => hasDigit(line.cells[each] ?? ''))) {
      const cell = line.cells[index] ?? '';
      const share = read(cell);
      if (!(share instanceof Doubt)) line.values.planned = Number(line.values.planned ?? 0) + Number(share);
      else if (cell !== sheet.text(line, 'share')) sheet.ask(line, index, describeDoubt(cell, share.cause));
    }
  const alone = columns.map((index) => ({
    label: `Only ${nameOf(sheet, index)}`,
    mapping: mapping.map((field, at) => (at === index ? 'planned' : field === 'share' ? undefined : field)),
    confirmed: passingOver(columns),
  }));
  sheet.guess('shares', `Each amount is the sum of ${listed(columns, (index) => quoteColumn(sheet, index))}.`, alone);
}
