import { fold, formatMoney } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { carryGroups } from '../fill-down';
import { askAboutRivals, offersFor } from '../review-columns';
import { standsOut } from '../sift-rows';
import type { KindRules, Line, Worksheet } from '../worksheet';
import { findFactors, multiplyRates } from './budget-rates';
import { leaveOutTotals } from './budget-totals';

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
      const own = line.cells
        .filter((cell, index) => sheet.mapping[index] !== 'planned' && /^\p{L}{3}.{0,40}$/u.test(cell))
        .slice(0, 1);
      sheet.ask(line, 'name', 'The amount has no category.', [
        ...own.map((text) => sheet.retyping(line, 'name', text)),
        sheet.retyping(line, 'name', above, 'The one above'),
      ]);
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

export const budget: KindRules = {
  names: ['name'],
  checksTotals: true,
  adjust: findFactors,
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
    askAboutRivals(sheet, 'planned');
    multiplyRates(sheet);
    leaveOutTotals(sheet);
    checkCurrencies(sheet);
    carryGroups(sheet, 'name');
    noteMissingAmounts(sheet);
    addUpCategories(sheet);
  },
};
