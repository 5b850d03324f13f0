import {
  bottomLines,
  budgetOf,
  COST_FIGURES,
  costsByDay,
  costsByLine,
  costsOf,
  dayBeside,
  deriveId,
  floatStatements,
  formatMoney,
  linesOf,
  listLines,
  orderedExpenses,
  parseMoney,
  payLines,
  projectScope,
  Refusal,
  sum,
  timeCardsOf,
  totalOf,
} from '@shootday/core';
import { costReportPaperwork, floatStatementsPaperwork, timeCardsPaperwork } from '@shootday/documents';
import { costSheets, expensesCsv, payrollCsv } from '@shootday/formats';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { PAID_DAY, paidDayTaps } from '../../../test/support/paid-day';
import { rehearse } from '../../../test/support/rehearsal';

const NAMES = ['Crew', 'Catering', 'Art', 'Vans'];
const nth = (items, index) => items[index % items.length];

/** Each gives an action, from the state and two random numbers. */
const MOVES = [
  ({ id }, n, amount) => [
    'budgetLine.add',
    { id, category: nth(NAMES, n), description: 'A line', quantity: n / 4, rate: amount },
  ],
  ({ id }, n, amount) => ['budgetCategory.add', { id, name: nth(NAMES, n), planned: amount }],
  ({ line }, n, amount) => [
    'budgetLine.edit',
    { id: line?.id, set: nth([{ amount }, { category: nth(NAMES, amount) }, { periods: 3 }], n) },
  ],
  ({ line }) => ['budgetLine.remove', { id: line?.id }],
  ({ shoot }) => ['budgetLine.moveToProject', { shootId: shoot.id }],
  ({ category }, n) => ['projectCategory.edit', { id: category?.id, set: { name: nth(NAMES, n >> 2) } }],
  ({ id, category }, n, amount) => [
    'budgetChange.request',
    { id, categoryId: category?.id, amount: n % 3 ? amount : -amount, reason: 'More' },
  ],
  ({ shoot }, n) => ['budgetChange.decide', { id: nth(shoot.day.budgetChanges.all(), n)?.id, decision: 'approved' }],
  ({ id, category, float, line }, n, amount) => [
    'expense.add',
    { id, categoryId: category?.id, amount, lineId: line?.id, floatId: n % 2 ? float?.id : undefined },
  ],
  ({ id, line }, n, amount) => [
    'expense.add',
    { id, categoryId: line?.categoryId, lineId: line?.id, amount: n % 5 ? amount : -amount },
  ],
  ({ expense, category }, _, amount) => [
    'expense.edit',
    { id: expense?.id, set: { amount, categoryId: category?.id } },
  ],
  ({ expense }) => ['expense.remove', { id: expense?.id }],
  ({ id, booking }, _, amount) => ['float.add', { id, personId: booking.personId, amount }],
  ({ float }, n, amount) => [n % 2 ? 'float.topUp' : 'float.return', { id: float?.id, amount }],
  ({ booking }, n, dayRate) => ['person.edit', { id: booking.personId, set: { dayRate, rateHours: 7 + (n % 5) } }],
  ({ booking }) => ['timeCard.approve', { ids: [booking.id] }],
  ({ booking }) => ['booking.correctTimes', { id: booking.id, set: { checkedInAt: null, checkedOutAt: null } }],
  ({ shoot, booking }, n) => [
    'booking.correctTimes',
    { id: booking.id, set: { checkedInAt: shoot.time('06:00'), checkedOutAt: shoot.time(`${15 + (n % 9)}:10`) } },
  ],
  ({ done }, n) => ['undo', { actionId: nth(done, n) }],
];

function play(currency, moves) {
  let count = 0;
  const rehearsal = rehearse(() => deriveId('books', count++));
  const days = ['2026-10-14', '2026-10-15'].map((date) => rehearsal.plan({ ...PAID_DAY, date }));
  for (const shoot of days) shoot.act('shoot.edit', { id: shoot.id, set: { currency } }, { by: 'producer' });
  const { projectId } = days[0].day.shoot;
  days[1].act('shoot.setProject', { projectId });
  for (const shoot of days)
    for (const [at, { type, args }] of paidDayTaps(shoot)) shoot.act(type, args, { at, by: 'producer' });
  const done = [];
  for (const [move, place, n, amount] of moves) {
    const shoot = nth(days, place);
    const { project } = shoot;
    const [category, expense, float] = [project.projectCategories, project.expenses, project.floats].map((rows) =>
      nth(rows.all(), n),
    );
    const state = {
      id: deriveId('record', count++),
      shoot,
      category,
      expense,
      float,
      done,
      booking: nth(shoot.day.bookings.all(), n),
      line: nth(listLines(project, [shoot.day]), n),
    };
    const [type, args] = MOVES[move](state, n, amount);
    try {
      done.push(
        rehearsal.act(type, args, { by: 'producer', scope: place === 2 ? projectScope(projectId) : shoot.id }).actionId,
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return {
    workspace: rehearsal.workspace,
    project: days[0].project,
    days: days.map(({ day }) => day),
    applied: done.length,
  };
}

const figures = (row) => COST_FIGURES.map((figure) => row[figure]);
const added = (rows) => COST_FIGURES.map((figure) => sum(rows, (row) => row[figure]));

test.each(['JPY', 'USD', 'KWD'])('every total is the sum of its entries, in %s', (currency) => {
  const column = (csv, title) =>
    sum(Papa.parse(csv.trim(), { header: true }).data, (row) => parseMoney(row[title] || '0', currency, '.'));
  const move = fc.tuple(fc.nat(MOVES.length - 1), fc.nat(2), fc.nat(99), fc.integer({ min: 1, max: 999_999 }));
  let applied = 0;
  const holds = fc.property(fc.array(fc.noBias(move), { minLength: 60, maxLength: 90 }), (moves) => {
    const { workspace, project, days, ...played } = play(currency, moves);
    applied += played.applied;
    const categories = [project.projectCategories, ...days.map((day) => day.budgetCategories)].flatMap((rows) =>
      rows.all(),
    );
    const planned = totalOf(categories.flatMap(linesOf));
    const actual = planned + totalOf(days.flatMap((day) => day.budgetChanges.where('status', 'approved')));
    const [expensed, approved] = [
      totalOf(project.expenses.all()),
      totalOf(project.timeCards.all().flatMap(({ approval }) => approval ?? [])),
    ];
    const total = [planned, actual, expensed + approved, actual - expensed - approved];

    const costs = costsOf(project);
    expect([
      figures(costs.total),
      added(costs.categories),
      added(costsByDay(project)),
      added(bottomLines(project)),
    ]).toEqual([total, total, total, total]);
    for (const [id, lines] of costsByLine(project, days, currency))
      expect(added(lines)).toEqual(figures(costs.categories.find((each) => each.id === id)));
    for (const day of days) {
      const beside = dayBeside(project, day, budgetOf(day));
      expect(added(beside.categories)).toEqual(figures(beside.total));
      const cards = timeCardsOf(day, project);
      for (const card of cards) expect(sum(payLines(card), ([, amount]) => amount)).toBe(card.pay?.total ?? 0);
      expect(timeCardsPaperwork(workspace, project, day).body).toContain(
        `${formatMoney(
          sum(cards, ({ pay }) => pay?.total ?? 0),
          currency,
        )}</h2>`,
      );
    }

    for (const { rows } of costSheets(workspace, project, days))
      expect([-4, -3, -2, -1].map((at) => sum(rows, (row) => (row[0] === 'Total' ? 0 : row.at(at))))).toEqual(total);
    const printed = costReportPaperwork(workspace, project, 0, ...days).body.replace(/(<[^>]+>)+/g, ' ');
    expect(printed).toContain(`Total ${total.map((amount) => formatMoney(amount, currency)).join(' ')}`);
    expect(column(expensesCsv(workspace, project, orderedExpenses(project.expenses)), 'Amount')).toBe(expensed);
    const payroll = payrollCsv(days.map((day) => ({ day, cards: timeCardsOf(day, project) })));
    expect(column(payroll, 'Approved')).toBe(approved);
    expect(sum(['Day rate', 'Pay at 1.5x', 'Pay at 2x', 'Late meal pay'], (title) => column(payroll, title))).toBe(
      column(payroll, 'Pay'),
    );
    for (const { id, balance } of floatStatements(project)) {
      expect(balance).toBe(
        project.floats.get(id).amount +
          totalOf(project.floatTransfers.where('floatId', id)) -
          totalOf(project.expenses.where('floatId', id)),
      );
      expect(floatStatementsPaperwork(workspace, project, 0, {}).body).toContain(
        ` ${formatMoney(Math.abs(balance), currency)}</h2>`,
      );
    }
  });
  fc.assert(holds, {
    seed: Number(process.env.SEED ?? 24),
    numRuns: Number(process.env.SIMULATIONS ?? 15),
    endOnFailure: true,
  });
  expect(applied).toBeGreaterThan(400);
});
