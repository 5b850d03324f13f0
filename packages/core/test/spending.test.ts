import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PAID_DAY } from '../../../test/support/paid-day';
import { rehearse } from '../../../test/support/rehearsal';
import {
  bottomLines,
  budgetOf,
  costsByDay,
  costsOf,
  expenseEdit,
  expenseHistory,
  floatStatements,
  likelyDuplicates,
  linesOf,
  overagesSoFar,
  overspendingDraft,
  owedOutOfPocket,
  projectScope,
  recordInView,
  repayment,
  startingExpense,
  typedChange,
  typedExpense,
} from '../src';

function catering() {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(PAID_DAY);
  const act = (type, args, on = shoot) => on.act(type, args, { by: 'producer' });
  const inProject = (type, args) =>
    rehearsal.act(type, args, { by: 'producer', scope: projectScope(shoot.day.shoot.projectId) });
  const [categoryId, floatId, { personId }] = [randomUUID(), randomUUID(), shoot.person('Rue')];
  act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 120_000 });
  function spend(amount, fields) {
    const id = randomUUID();
    act('expense.add', { id, categoryId, amount, ...fields });
    return id;
  }
  function change(amount, fields, on = shoot) {
    const id = randomUUID();
    act('budgetChange.request', { id, categoryId, amount, reason: 'More', ...fields }, on);
    act('budgetChange.decide', { id, decision: fields?.decision ?? 'approved' }, on);
    return on.day.budgetChanges.get(id);
  }
  function duplicate(parts) {
    const id = randomUUID();
    rehearsal.act('shoot.duplicate', { fromShootId: shoot.id, date: '2026-10-15', parts }, { scope: id });
    return rehearsal.open(id);
  }
  return {
    rehearsal,
    shoot,
    act,
    inProject,
    spend,
    change,
    duplicate,
    categoryId,
    floatId,
    personId,
    costs: () => costsOf(shoot.project),
  };
}

test('a float is not spending, and its receipts are', () => {
  const { shoot, act, spend, change, costs, floatId, personId } = catering();
  change(50_000);
  act('float.add', { id: floatId, personId, amount: 50_000 });
  for (const amount of [4200, 11_850]) spend(amount, { floatId });
  act('shoot.lock', { overrideWarnings: true });
  spend(90_000);
  const balance = () => floatStatements(shoot.project)[0].balance;
  expect(costs().categories).toMatchObject([{ planned: 120_000, actual: 170_000, spent: 106_050, left: 63_950 }]);
  expect(balance()).toBe(33_950);
  act('float.topUp', { id: floatId, amount: 10_000 });
  act('float.return', { id: floatId, amount: 43_000 });
  expect(() => act('float.return', { id: floatId, amount: 43_000 })).toThrow('Rue holds only $9.50.');
  expect(() => act('float.remove', { id: floatId })).toThrow('2 receipts');
  spend(70_000);
  expect(overspendingDraft(costs().categories[0])).toMatchObject({ amount: 6050 });
});

test('a duplicated day copies only its own lines, and any day can use any category', () => {
  const { shoot, act, inProject, duplicate, change, costs, categoryId } = catering();
  inProject('budgetLine.add', { id: randomUUID(), category: 'Post', quantity: 2, periods: 5, rate: 45_000 });
  const second = duplicate();
  expect(costsByDay(shoot.project).map(({ planned }) => planned)).toEqual([120_000, 120_000, 450_000]);
  change(9000, { categoryId: costs().categories[1].id }, second);
  change(100, { categoryId }, second);
  expect(budgetOf(second.day).categories).toMatchObject([
    { name: 'Catering', actual: 120_100 },
    { name: 'Post', actual: 9000 },
  ]);

  const moved = inProject('budgetLine.moveToProject', { shootId: shoot.id });
  expect(costsByDay(shoot.project).map(({ planned }) => planned)).toEqual([0, 120_000, 570_000]);
  inProject('undo', moved);
  act('project.editDetails', { id: shoot.project.details.id, set: { feePercent: 20, contingencyPercent: 5 } });
  expect(bottomLines(shoot.project).map(({ actual }) => actual)).toEqual([699_100, 34_500, 138_000, 871_600]);
});

test('a new name reaches every open day, and its undo does too', () => {
  const { shoot, act, duplicate, costs, categoryId } = catering();
  const second = duplicate();
  const names = () =>
    [costs().categories, budgetOf(shoot.day).categories, budgetOf(second.day).categories]
      .flat()
      .map(({ name }) => name);
  const renamed = act('budgetCategory.edit', { id: categoryId, set: { name: 'Food' } });
  expect(names()).toEqual(['Food', 'Food', 'Food']);
  act('undo', renamed);
  expect(names()).toEqual(['Catering', 'Catering', 'Catering']);
  act('budgetLine.edit', { id: categoryId, set: { category: 'Vans' } });
  expect(names()).toEqual(['Catering', 'Vans', 'Vans', 'Catering']);
});

test('a line’s amount follows its factors, unless it is typed', () => {
  const { shoot, act, categoryId } = catering();
  const id = randomUUID();
  const category = () => shoot.day.budgetCategories.get(categoryId);
  act('budgetLine.add', { id, category: 'catering', quantity: 60, rate: 2800 });
  act('budgetLine.edit', { id, set: { quantity: 50 } });
  expect(category().planned).toBe(260_000);
  expect(() => act('budgetLine.edit', { id, set: { quantity: 70 }, was: { quantity: 60 } })).toThrow(/quantity/i);
  act('budgetLine.edit', { id, set: { amount: 100_000 } });
  expect(linesOf(category())[1]).toEqual({ id, quantity: 50, amount: 100_000 });
  expect(() => act('budgetCategory.edit', { id: categoryId, set: { planned: 1 } })).toThrow('sum of 2 lines');
  act('shoot.edit', { id: shoot.id, set: { currency: 'JPY' } });
  expect([category().planned, shoot.project.details.currency, costsOf(shoot.project).total.planned]).toEqual([
    2200,
    'JPY',
    2200,
  ]);
});

test('a correction keeps its history, leaves a colleague’s alone, and reopens what is owed', () => {
  const { rehearsal, shoot, act, spend, personId } = catering();
  const id = spend(2400, { paidWith: 'own_money', personId });
  const opened = shoot.project.expenses.get(id);
  act('expense.repay', repayment(owedOutOfPocket(shoot.project)[0]));
  expect(owedOutOfPocket(shoot.project)).toEqual([]);
  act('expense.edit', { id, set: { vendor: 'Corner Coffee' } });
  act(
    'expense.edit',
    expenseEdit(opened, typedExpense('USD').parse({ ...startingExpense(shoot.project, 'USD', opened), amount: '42' })),
  );
  const corrected = shoot.project.expenses.get(id);
  expect(corrected).toMatchObject({ amount: 4200, vendor: 'Corner Coffee' });
  expect(
    expenseHistory(rehearsal.workspace, shoot.project, corrected, 'USD').map((entry) => entry.split(': ')[1]),
  ).toEqual([undefined, 'the vendor was blank', 'the amount was $24.00']);
  expect(owedOutOfPocket(shoot.project)).toMatchObject([{ name: 'Rue', amount: 1800 }]);
  expect(() => shoot.act('expense.edit', { id, set: { amount: 1 } })).toThrow('Only a producer');
});

test('the same amount on one date is a likely duplicate, unless the vendors differ', () => {
  const { shoot, act, spend } = catering();
  const flagged = () => [...likelyDuplicates(shoot.project.expenses)];
  for (const vendor of ['Corner Coffee', 'Taxi', 'corner coffee']) spend(4200, { vendor });
  expect(flagged()).toHaveLength(1);
  act('expense.edit', { id: flagged()[0], set: { notADuplicate: true } });
  expect(flagged()).toEqual([]);
});

test('a receipt that waited on a phone outlives its category and its float', () => {
  const { shoot, act, costs, categoryId, floatId, personId } = catering();
  act('float.add', { id: floatId, personId, amount: 50_000 });
  const phone = shoot.phone('ad');
  phone.act('expense.add', { id: randomUUID(), categoryId, floatId, amount: 4200 }, '08:00');
  act('float.remove', { id: floatId });
  act('budgetCategory.remove', { id: categoryId });
  expect(costs().categories).toEqual([]);
  expect(phone.sync()[0].refusal).toBeUndefined();
  expect(costs().categories).toMatchObject([{ name: 'Catering', spent: 4200 }]);
});

test('spending keeps its day, person, project and currency', () => {
  const { rehearsal, shoot, act, spend, personId } = catering();
  const projectId = randomUUID();
  rehearsal.act('project.add', { id: projectId, name: 'Other' });
  act('person.edit', { id: personId, set: { dayRate: 30_000 } });
  const id = spend(100, { paidWith: 'own_money', personId });
  expect(() => act('shoot.setProject', { projectId })).toThrow('stays in its project');
  expect(() => rehearsal.act('project.remove', { id: shoot.project.details.id })).toThrow('so it stays');
  expect(() => act('shoot.remove')).toThrow('A day with spending is a record');
  expect(() => act('person.remove', { id: personId })).toThrow('has a float or receipts');
  expect(() => act('shoot.edit', { id: shoot.id, set: { currency: 'EUR' } })).toThrow('currency cannot change');
  act('expense.remove', { id });
  act('shoot.setProject', { projectId });
  expect(shoot.project.people.get(shoot.person('Rue').personId).dayRate).toBe(30_000);
});

test('overages are numbered through the project, with markup and a running total', () => {
  const { shoot, change, duplicate, categoryId } = catering();
  const typed = {
    direction: 'cost',
    amount: '1,000',
    reason: 'Crane',
    payer: 'client',
    categoryId,
    markupPercent: '15%',
  };
  const form = typedChange('USD');
  expect(form.safeParse({ ...typed, lines: 'Crane hire: 900' }).error.issues[0].message).toContain('come to $900.00');
  const first = change(0, form.parse({ ...typed, lines: 'Crane hire: $900\n\nOperator 100' }));
  expect(first).toMatchObject({ amount: 115_000, lines: [{ description: 'Crane hire' }, { amount: 10_000 }] });
  change(700);
  change(5000, { payer: 'client', decision: 'rejected' });
  const third = change(20_000, { payer: 'client' }, duplicate([]));
  expect([first, third].map((each) => [each.overageNumber, overagesSoFar(shoot.project, each, 'USD')])).toEqual([
    [1, 115_000],
    [3, 135_000],
  ]);
});

test('the public names work with their least arguments, sent for the project alone', () => {
  const { shoot, inProject, costs } = catering();
  const [id, personId, floatId, expenseId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  inProject('budgetCategory.add', { id, name: 'Post', planned: 9000 });
  expect(() => inProject('budgetCategory.add', { id: randomUUID(), name: 'post' })).toThrow('already has');
  inProject('budgetCategory.edit', { id, set: { planned: 8000 } });
  inProject('person.add', { id: personId, name: 'Lev' });
  inProject('float.add', { id: floatId, personId, amount: 500 });
  inProject('expense.add', { id: expenseId, categoryId: id, amount: 42 });
  expect(costs().categories[1]).toMatchObject({ id, planned: 8000, spent: 42, left: 7958 });
  expect(shoot.day.budgetCategories.size).toBe(1);
  expect(() => inProject('budgetCategory.remove', { id })).toThrow('has spending');
  inProject('expense.remove', { id: expenseId });
  inProject('budgetCategory.remove', { id });
  expect(costs().total.planned).toBe(120_000);
  expect(() => inProject('expense.add', { id: randomUUID(), categoryId: floatId, amount: 1 })).toThrow('category');
});

test('a receipt that waited on a phone outlives a change of currency, and its day’s move to another project', () => {
  const { rehearsal, shoot, act, inProject, duplicate, costs, personId } = catering();
  const [categoryId, projectId] = [randomUUID(), randomUUID()];
  duplicate();
  inProject('budgetCategory.add', { id: categoryId, name: 'Post', planned: 9000 });
  const phone = shoot.phone('ad');
  const paid = { amount: 420_000, tax: 20_000, paidWith: 'own_money', personId };
  phone.act('expense.add', { id: randomUUID(), categoryId, ...paid }, '08:00');
  inProject('project.editDetails', { id: shoot.project.details.id, set: { currency: 'JPY' } });
  rehearsal.act('project.add', { id: projectId, name: 'Other' });
  act('shoot.setProject', { projectId });
  expect(phone.sync()[0].refusal).toBeUndefined();
  expect(costs().categories).toMatchObject([{ planned: 1200 }, { name: 'Post', spent: 4200 }]);
  expect(owedOutOfPocket(shoot.project)).toMatchObject([
    { id: shoot.person('Rue').personId, receipts: [{ tax: 200 }] },
  ]);
});

test.each([
  ['person.merge', 'Gus'],
  ['person.remove', 'Rue'],
])('a receipt and a float that waited on a phone outlive %s', (type, name) => {
  const { shoot, act, categoryId, floatId, personId } = catering();
  const phone = shoot.phone('producer');
  phone.act('expense.add', { id: randomUUID(), categoryId, amount: 4200, paidWith: 'own_money', personId }, '08:00');
  phone.act('float.add', { id: floatId, personId, amount: 500 }, '08:00');
  act(type, { id: personId, ...(type === 'person.merge' && { intoId: shoot.person('Gus').personId }) });
  expect(phone.sync().map(({ refusal }) => refusal)).toEqual([undefined, undefined]);
  expect([...owedOutOfPocket(shoot.project), ...floatStatements(shoot.project)]).toMatchObject([
    { name, amount: 4200 },
    { holder: name },
  ]);
});

test('an undo cannot take out a receipt that was paid back, or tie one to a float that has gone', () => {
  const { shoot, act, spend, categoryId, floatId, personId } = catering();
  const added = act('expense.add', { id: randomUUID(), categoryId, amount: 4200, paidWith: 'own_money', personId });
  act('expense.repay', repayment(owedOutOfPocket(shoot.project)[0]));
  expect(() => act('undo', added)).toThrow('paid back');
  act('float.add', { id: floatId, personId, amount: 500 });
  const id = spend(100, { floatId });
  const removed = act('expense.remove', { id });
  act('float.remove', { id: floatId });
  act('undo', removed);
  expect(shoot.project.expenses.get(id).paidWith).toBe('cash');
});

test('a project and its days change currency together, and an undo cannot relabel spending', () => {
  const { shoot, act, inProject, duplicate, spend, costs } = catering();
  const days = [shoot, duplicate()];
  const state = () => [shoot.project.details.currency, costs().total.planned];
  for (const day of days) act('shoot.edit', { id: day.id, set: { currency: 'EUR' } }, day);
  expect(state()).toEqual(['EUR', 240_000]);
  const toYen = () => inProject('project.editDetails', { id: shoot.project.details.id, set: { currency: 'JPY' } });
  inProject('undo', toYen());
  expect(state()).toEqual(['EUR', 240_000]);
  const changed = toYen();
  expect(state()).toEqual(['JPY', 2400]);
  spend(4200);
  expect(() => inProject('undo', changed)).toThrow('currency cannot change');
});

test('a rate that a change of currency rounded does not reach an AD', () => {
  const { shoot, act } = catering();
  act('budgetLine.add', { id: randomUUID(), category: 'Catering', description: 'Gaffer', rate: 61_250 });
  act('shoot.edit', { id: shoot.id, set: { currency: 'JPY' } });
  const hasRate = (view) => JSON.stringify(recordInView(view, 'shoots', shoot.day.shoot)).includes('6125000');
  expect(['producer', 'ad', 'shooter'].map(hasRate)).toEqual([true, false, false]);
});

test('a declined receipt, which no screen lists, keeps neither its sender nor its day', () => {
  const { rehearsal, shoot, act, personId } = catering();
  const [id, projectId] = [randomUUID(), randomUUID()];
  rehearsal.act('project.add', { id: projectId, name: 'Other' });
  shoot.act('expense.send', { id, personId, amount: 4200 }, { by: { id: shoot.person('Rue').id, role: 'guest' } });
  expect(() => act('shoot.setProject', { projectId })).toThrow('stays in its project');
  act('expense.decline', { id });
  act('person.remove', { id: personId });
  act('shoot.setProject', { projectId });
  expect(shoot.day.shoot.projectId).toBe(projectId);
});

test('an AD cannot remove a project’s budget along with the project', () => {
  const { rehearsal } = catering();
  const id = randomUUID();
  const inProject = { by: 'producer', scope: projectScope(id) };
  rehearsal.act('project.add', { id, name: 'Other' });
  rehearsal.act('budgetLine.add', { id: randomUUID(), category: 'Post', amount: 9000 }, inProject);
  expect(() => rehearsal.act('project.remove', { id }, { by: 'ad' })).toThrow('only a producer');
  rehearsal.act('project.remove', { id }, { by: 'producer' });
  expect(rehearsal.workspace.projects.get(id)).toBeUndefined();
});
