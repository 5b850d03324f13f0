import { sum } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { hasDigit, opensWith } from '../../sheets/words';
import type { Mapping } from '../reading';
import { most, samplesBelow } from '../samples';
import type { Line, Worksheet } from '../worksheet';

const DAYS = ['prepDays', 'periods', 'wrapDays'];
const FACTORS = ['quantity', ...DAYS, 'rate'];
/** Beside a quantity, these head the price of one as often as the line's total. */
const mayBeForOne = opensWith('cost, kosten, cout, coste');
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
