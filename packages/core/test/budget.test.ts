import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import {
  budgetOf,
  categoryChoices,
  formatMoney,
  overageDrafts,
  reasonForClient,
  typedChange,
  wrapWarnings,
} from '../src';

const BY_PRODUCER = { by: 'producer' };

function withCatering() {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const categoryId = randomUUID();
  shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 2000 }, BY_PRODUCER);
  function request(amount, payer, decision) {
    const id = randomUUID();
    shoot.act('budgetChange.request', { id, categoryId, amount, payer, reason: 'Lunch', status: 'approved' });
    if (decision) shoot.act('budgetChange.decide', { id, decision }, BY_PRODUCER);
    return id;
  }
  return { shoot, categoryId, request };
}

test('actual is planned plus the approved changes, whoever pays, and pending stands apart', () => {
  const { shoot, request } = withCatering();
  request(500, 'client', 'approved');
  request(-120, 'vendor', 'approved');
  request(900, 'production', 'rejected');
  request(70, 'client');
  expect(budgetOf(shoot.day)).toMatchObject({
    total: { planned: 2000, actual: 2380, variance: 380, pending: 70 },
    payers: [{ approved: 0 }, { payer: 'client', approved: 500, pending: 70 }, { approved: -120 }],
  });
});

test.each([
  ['approved', 0],
  ['rejected', 500],
])('a change wrongly %s is put right by one linked change', (decision, variance) => {
  const { shoot, request } = withCatering();
  const id = request(500, 'client', decision);
  shoot.act('budgetChange.reverse', { id }, BY_PRODUCER);
  expect(budgetOf(shoot.day).total.variance).toBe(variance);
  expect(shoot.day.budgetChanges.get(id).status).toBe(decision);
  expect(() => shoot.act('budgetChange.reverse', { id }, BY_PRODUCER)).toThrow('already been reversed');
});

test('a request brings back a category that was removed meanwhile, which then cannot be removed', () => {
  const { shoot, categoryId: id, request } = withCatering();
  expect(() => shoot.act('budgetCategory.remove', { id })).toThrow('Not allowed.');
  shoot.act('budgetCategory.remove', { id }, BY_PRODUCER);
  request(500, 'client');
  expect(() => shoot.act('budgetCategory.remove', { id }, BY_PRODUCER)).toThrow('Catering has 1 budget change');
});

test('a client’s delay is a draft that blocks nothing until it is submitted, even with no budget', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const blockers = () => wrapWarnings(shoot.day).filter(({ weight }) => weight === 'blocks').length;
  shoot.act('delay.add', {
    id: randomUUID(),
    minutes: 10,
    reason: 'client',
    shotId: shoot.shot('1A').id,
    estimate: 90_000,
  });
  const [draft] = overageDrafts(shoot.day);
  expect([draft.reason, draft.amount, blockers()]).toEqual(['10 extra minutes on shot 1A', 90_000, 0]);

  shoot.act('budgetChange.request', { ...draft, categoryId: categoryChoices(shoot.day)[0].id });
  expect([overageDrafts(shoot.day), blockers()]).toEqual([[], 1]);
  const change = shoot.day.budgetChanges.get(draft.id);
  expect(reasonForClient(shoot.day, change)).toBe('10 extra minutes on shot 1A, at your request');
  expect(reasonForClient(shoot.day, { ...change, reason: 'A new logo' })).toBe('A new logo');
  expect(() => shoot.act('budgetChange.withdraw', { id: draft.id }, { by: 'secondAd' })).toThrow(
    'Only the person who asked',
  );
  shoot.act('budgetChange.withdraw', { id: draft.id });
  expect([overageDrafts(shoot.day), blockers()]).toEqual([[], 0]);
});

test.each([
  ['JPY', 'cost', '50,000', 50_000, '¥50,000'],
  ['KWD', 'cost', '12.345', 12_345, 'KWD\u00a012.345'],
  ['USD', 'saving', '110.7', -11_070, '−$110.70'],
  ['USD', 'saving', '-5', -500, '−$5.00'],
])('in %s, a %s typed as %s is %i', (currency, direction, amount, units, shown) => {
  const change = typedChange(currency).parse({
    direction,
    amount,
    categoryId: randomUUID(),
    reason: 'Taxi',
    payer: 'vendor',
  });
  expect([change.amount, formatMoney(change.amount, currency)]).toEqual([units, shown]);
});
