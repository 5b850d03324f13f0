import { fold, formatMoney } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { carryGroups } from '../fill-down';
import type { Mapping } from '../reading';
import { offersFor } from '../review-columns';
import { standsOut } from '../sift-rows';
import type { Habits, Line, Worksheet } from '../worksheet';
import { leaveOutTotals } from './budget-totals';

const FACTORS = ['quantity', 'periods', 'rate'];
/** Beside a quantity, these head the price of one as often as the line's total. */
const EACH_OR_ALL = /^(cost|kosten|cout|coste)\b/;

const withoutFactors = (mapping: Mapping): Mapping =>
  mapping.map((field) => (FACTORS.includes(field ?? '') ? undefined : field));

function multiplyRates(sheet: Worksheet): void {
  const headings = FACTORS.filter((field) => sheet.has(field)).map((field) => sheet.heading(field));
  const times = ({ values }: Line): number => Number(values.quantity ?? 1) * Number(values.periods ?? 1);
  if (sheet.has('rate')) {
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

/** Nothing is converted, so a second currency would be added up as if it were the first. */
function checkCurrencies(sheet: Worksheet): void {
  const field = sheet.has('planned') ? 'planned' : 'rate';
  const signOf = (line: Line): string => /\p{Sc}/u.exec(sheet.text(line, field))?.[0] ?? '';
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

/** Its figure may have slipped a column. */
function noteMissingAmounts(sheet: Worksheet): void {
  for (const line of sheet.has('planned') ? sheet.lines : [])
    if (!sheet.text(line, 'planned') && line.cells.some((cell, index) => !sheet.mapping[index] && /^\W?\d/.test(cell)))
      sheet.note(line, 'planned', 'It is blank, though the row has other figures.');
}

function addUpCategories(sheet: Worksheet): void {
  const categories = new Map<string, Line>();
  let above = 'Other';
  sheet.lines = sheet.lines.filter((line) => {
    const { name, planned = 0 } = line.values;
    if (!name) {
      sheet.ask(line, 'name', 'The amount has no category.', [sheet.retyping(line, 'name', above, 'The one above')]);
      return true;
    }
    above = String(name);
    const first = categories.get(fold(above));
    if (!first) return categories.set(fold(above), line);
    first.values.planned = Number(first.values.planned ?? 0) + Number(planned);
    if (sheet.text(line, 'name')) sheet.note(line, 'name', `Added to “${first.values.name}” in row ${first.row + 1}.`);
    return false;
  });
}

export const budget: Habits = {
  names: ['name'],
  checksTotals: true,
  adjust(mapping, headings, lines) {
    const at = mapping.indexOf('planned');
    const total = headings[at];
    // Film budgets count days under "Amount", and then give the rate.
    if (/^am(oun)?t/i.test(total ?? '') && at < mapping.indexOf('rate') && !mapping.includes('periods'))
      return mapping.with(at, 'periods');
    if (lines.some(({ cells }) => !cells[at] && /\d/.test(cells[mapping.indexOf('rate')] ?? ''))) return mapping;
    // A line's own total outranks what it was worked out from.
    return total && (mapping.includes('rate') || !EACH_OR_ALL.test(fold(total))) ? withoutFactors(mapping) : mapping;
  },
  isSection: (text, field, sheet) =>
    field !== 'planned' &&
    field !== 'rate' &&
    sheet.has('planned', 'rate') &&
    (field !== 'name' || standsOut(text, field, sheet)),
  finish(sheet) {
    if (sheet.has('name') && !sheet.has('planned', 'rate') && sheet.mapping.length > 1 && !sheet.options.mapping) {
      const answer = { label: 'Import the names alone', mapping: sheet.mapping };
      sheet.aboutFile('question', 'No column was found for “Planned”. Choose one.', [
        ...offersFor(sheet, 'planned'),
        answer,
      ]);
    }
    multiplyRates(sheet);
    leaveOutTotals(sheet);
    checkCurrencies(sheet);
    carryGroups(sheet, 'name');
    noteMissingAmounts(sheet);
    addUpCategories(sheet);
  },
};
