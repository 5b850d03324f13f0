import { formatMoney, sum } from '@shootday/core';
import { corrected, findParts, questionsIn, readTables } from '@shootday/formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SECTIONS = ['PREP CREW', 'CAMERA', 'TRAVEL', 'ART', 'EDITING'];
const ITEMS = ['Labour', 'Rental', 'Supplies', 'Meals'];
const SUBTOTALS = [
  (_, letter) => `Sub-total ${letter}`,
  (name) => `Total ${name.toLowerCase()}`,
  () => 'Total',
  (name) => `All ${name.toLowerCase()}`,
  (_, letter) => `Section ${letter}`,
  () => '',
];

const maybe = (...values) => fc.constantFrom(undefined, ...values);
const price = fc.oneof(fc.integer({ min: 20, max: 5000 }), fc.constantFrom(100, 200, 300, 500));
const budgets = fc.record({
  sections: fc.array(fc.array(price, { minLength: 1, maxLength: 4 }), { minLength: 2, maxLength: 5 }),
  headings: fc.constantFrom('single', 'repeated', 'named', 'varied'),
  isLettered: fc.boolean(),
  hasRates: fc.boolean(),
  hasGaps: fc.boolean(),
  hasFormulas: fc.boolean(),
  subtotal: maybe(...SUBTOTALS),
  running: maybe('Running total', 'Carried forward'),
  direct: maybe('Direct costs', 'Subtotal', 'Net'),
  fee: maybe('Production fee (20%)', 'Discount'),
  tax: maybe('VAT 10%', 'Insurance'),
  total: fc.constantFrom('GRAND TOTAL', 'Total', 'Total estimate', 'Total incl. everything', 'Job total (USD)'),
  isTotalFirst: fc.constantFrom(false, false, false, true),
});

/** The budget as a sheet, and what it truly comes to, in cents. */
function layOut(budget) {
  const [rows, sumRows] = [[], new Set()];
  function add(label, amount, letter = '', factors = ['', '']) {
    rows.push([budget.isLettered ? letter : [], label, budget.hasRates ? factors : [], amount].flat().map(String));
  }
  function addSum(label, amount) {
    if (label === undefined) return;
    if (budget.hasFormulas) sumRows.add(rows.length);
    add(label, amount);
  }
  const direct = sum(budget.sections.flat(), Number);
  const fee = budget.fee ? Math.round(direct / (budget.fee === 'Discount' ? -20 : 5)) : 0;
  const tax = budget.tax ? Math.round((direct + fee) / 10) : 0;
  if (budget.isTotalFirst) {
    addSum(budget.total, direct + fee + tax);
    rows.push([]);
  }
  for (const [at, prices] of budget.sections.entries()) {
    const [name, letter] = [SECTIONS[at], 'ABCDE'[at]];
    const amounts = budget.headings === 'varied' && at % 2 ? 'Budget' : 'Estimated';
    if (['named', 'varied'].includes(budget.headings)) add(name, amounts, letter, ['Qty', 'Rate']);
    else {
      if (at === 0 || budget.headings === 'repeated') add('Item', amounts, '', ['Qty', 'Rate']);
      add(name, '', letter);
    }
    for (const [line, each] of prices.entries()) add(`${ITEMS[line]} for ${name.toLowerCase()}`, each, '', [1, each]);
    addSum(budget.subtotal?.(name, letter), sum(prices, Number));
    if (at > 0) addSum(budget.running, sum(budget.sections.slice(0, at + 1).flat(), Number));
    if (budget.hasGaps) rows.push([]);
  }
  addSum(budget.direct, direct);
  if (fee) add(budget.fee, fee);
  if (tax) add(budget.tax, tax);
  if (!budget.isTotalFirst) addSum(budget.total, direct + fee + tax);
  return { table: { rows, sumRows }, truth: (direct + fee + tax) * 100 };
}

const importedBy = ({ rows }) => sum(rows, ({ planned = 0 }) => planned);

/** Accepts every guess and keeps every doubtful row, until a question gives both figures or none is left. */
function importCarelessly({ table, truth }, choices = {}, round = 0) {
  const reading = readTables([table], 'budget', choices);
  const figures = [truth, importedBy(reading)].map((amount) => formatMoney(amount, 'USD'));
  const [question] = questionsIn(reading);
  if (!question) return figures[0] === figures[1] ? 'right' : figures[1];
  const { message, answers } = question.review ? { ...question.review, message: question.review.question } : question;
  if (figures.every((figure) => message?.includes(figure))) return 'asked';
  if (round > 20) return message;
  const answer = answers.at(-1);
  if (question.review) return importCarelessly({ table, truth }, { ...choices, ...answer }, round + 1);
  const corrections = findParts([table], 'budget').map((_, part) =>
    corrected(choices.corrections?.[part] ?? {}, answer),
  );
  return importCarelessly({ table, truth }, { ...choices, corrections }, round + 1);
}

test('a budget that names its total is imported at that total, or a question gives both figures', () => {
  const holds = fc.property(budgets, (budget) => {
    const sheet = layOut(budget);
    expect(importCarelessly(sheet), sheet.table.rows.join('\n')).toBeOneOf(['right', 'asked']);
  });
  fc.assert(holds, { seed: Number(process.env.SEED ?? 7), numRuns: Number(process.env.SIMULATIONS ?? 60) });
});
