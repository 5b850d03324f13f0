import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MEMBERS, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import { catchAllCategory, may } from '../src';

function setUp() {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(THREE_BLOCKS);
  const whoMay = (type, args) =>
    ['owner', 'producer', 'ad', Object.keys(MEMBERS).find((who) => MEMBERS[who].role === 'shooter')]
      .map((who) => MEMBERS[who])
      .filter((actor) => may({ actor, now: Date.now(), day: shoot.day, workspace: rehearsal.workspace }, type, args))
      .map(({ role }) => role);
  function request(by) {
    const change = { id: randomUUID(), categoryId: catchAllCategory(shoot.day).id, amount: 500, reason: 'Lunch' };
    shoot.act('budgetChange.request', change, { by });
    return { id: change.id };
  }
  return { shoot, whoMay, request };
}

test.each(['producer', 'ad'])('the %s who asked may withdraw a request, until it is decided', (by) => {
  const { shoot, whoMay, request } = setUp();
  const change = request(by);
  const approval = { ...change, decision: 'approved' };
  expect(whoMay('budgetChange.withdraw', change)).toEqual([by]);
  expect(whoMay('budgetChange.decide', approval)).toEqual(['owner', 'producer']);
  expect(whoMay('budgetChange.reverse', change)).toEqual([]);
  expect(shoot.day.budgetChanges.get(change.id).status).toBe('pending');

  shoot.act('budgetChange.decide', approval, { by: 'owner' });
  expect(whoMay('budgetChange.withdraw', change)).toEqual([]);
  expect(whoMay('budgetChange.decide', approval)).toEqual([]);
  expect(whoMay('budgetChange.reverse', change)).toEqual(['owner', 'producer']);
});

test('a locked day offers only what outlives the lock', () => {
  const { shoot, whoMay } = setUp();
  expect(whoMay('take.roll')).toEqual(['owner', 'producer', 'ad']);
  expect(whoMay('shot.finish')).toEqual(['owner', 'producer', 'ad', 'shooter']);
  shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  expect(whoMay('shot.finish')).toEqual([]);
  expect(whoMay('shoot.reopen')).toEqual(['owner', 'producer']);
  expect(whoMay('member.invite')).toEqual(['owner']);
});
