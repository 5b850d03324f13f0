import { lateAt, nextShotLabel, openTake, sharesNumber, takesOf, timeSpent, toMs } from '@shootday/core';
import { expect, test } from 'vitest';
import { MEMBERS, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

function roll(shoot, label, at, { number, by } = {}) {
  const id = crypto.randomUUID();
  shoot.act('take.roll', { id, shotId: shoot.shot(label).id, number }, { at, by });
  return { id };
}

test.each([
  ['take.cut', 'take.approve'],
  ['take.approve', 'take.cut'],
])('%s and then %s finishes the shot', (first, second) => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const take = roll(shoot, '1A', '09:00');
  shoot.act(first, take, { at: '09:01' });
  expect(shoot.shot('1A').status).toBe('rolling');
  shoot.act(second, take, { at: '09:02' });
  expect(shoot.shot('1A').status).toBe('done');
});

test('a first roll makes the shoot live and starts its block', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  roll(shoot, '1A', '09:03');
  expect([shoot.day.shoot.status, shoot.block('Kitchen').actualStart]).toEqual(['live', shoot.time('09:03')]);
});

test.each([[['09:00', '09:02']], [['09:02', '09:00']]])(
  'takes rolled on two phones at %j are both kept, with their number',
  (times) => {
    const shoot = rehearse().plan(THREE_BLOCKS);
    for (const at of times) roll(shoot, '1A', at, { number: 1 });
    const [earlier, later] = takesOf(shoot.day, shoot.shot('1A').id);
    expect(earlier).toMatchObject({ number: 1, cutAt: shoot.time('09:02'), cutEstimated: true });
    expect([openTake(shoot.day), sharesNumber(shoot.day, later)]).toEqual([later, true]);

    shoot.act('take.cut', earlier, { at: '09:01' });
    expect(shoot.day.takes.get(earlier.id)).toEqual({
      ...earlier,
      cutAt: shoot.time('09:01'),
      cutEstimated: undefined,
    });
  },
);

test('leaving a shot returns it to to-do, and its time spent counts when it is taken up again', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  shoot.act('shot.start', shoot.shot('1A'), { at: '09:00' });
  shoot.act('shot.start', shoot.shot('1B'), { at: '09:04' });
  expect([shoot.shot('1A').status, lateAt(shoot.shot('1A'))]).toEqual(['todo', undefined]);
  expect(timeSpent(shoot.shot('1A'), toMs(shoot.time('09:20')))).toBe(4 * 60_000);
  shoot.act('shot.start', shoot.shot('1A'), { at: '09:30' });
  expect(shoot.clock(lateAt(shoot.shot('1A')))).toBe('09:36');
});

test('a take that arrives for a removed shot brings it back, flagged', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const shotId = shoot.shot('2A').id;
  shoot.act('block.remove', shoot.block('Garden'), { by: 'producer' });
  shoot.act('take.roll', { id: crypto.randomUUID(), shotId }, { at: '10:00' });
  expect([shoot.shot('2A').broughtBack, shoot.block('Garden').broughtBack]).toEqual([true, true]);
});

test.each([
  [['4G', '4H'], '4J'],
  [['009'], '010'],
  [['Rings'], 'Extra 1'],
  [[], 'Extra 1'],
])('the shot after %j is offered as %s', (labels, next) => {
  const shoot = rehearse().plan({ blocks: [['09:00', 60, 'Scene', { shots: labels.map((label) => [label, 10]) }]] });
  expect(nextShotLabel(shoot.day, shoot.block('Scene'))).toBe(next);
});

test('a held change names a record that is itself held, and its author hears of a dismissal', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  const [shotId, id] = [crypto.randomUUID(), crypto.randomUUID()];
  const held = [
    shoot.act('shot.add', { id: shotId, blockId: shoot.block('Street').id, label: '3B' }),
    shoot.act('take.roll', { id, shotId }),
    shoot.act('take.cut', { id }),
  ];
  expect(held.map(({ summary }) => summary).slice(1)).toEqual(['Roll 3B take 1', 'Cut 3B take 1']);
  expect(held[2].changes.map(({ collection }) => collection)).toEqual(['heldActions']);
  expect([shoot.day.takes.size, shoot.day.shots.size, shoot.day.shoot.status]).toEqual([0, 5, 'locked']);

  expect(shoot.act('heldAction.dismiss', { id: held[2].actionId }, { by: 'producer' }).notices).toMatchObject([
    { memberId: MEMBERS.ad.id, title: 'The producer dismissed your change', body: 'Cut 3B take 1 · Test shoot' },
  ]);
});

test('an undo never leaves two takes approved or two open', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const first = roll(shoot, '1A', '09:00');
  const cut = shoot.act('take.cut', first, { at: '09:01' });
  shoot.act('take.approve', first, { at: '09:02' });
  const mark = shoot.act('take.mark', { ...first, mark: 'no_good' }, { at: '09:03' });
  shoot.act('take.approve', roll(shoot, '1A', '09:04'), { at: '09:05' });
  expect(() => shoot.act('undo', { actionId: mark.actionId })).toThrow('Take 2 is approved now');
  expect(() => shoot.act('undo', { actionId: cut.actionId })).toThrow('Take 2 is rolling now');
});

test.each([
  ['an approval', ['take.approve'], 'todo'],
  ['an approval and then Next shot', ['take.approve', 'shot.moveOn'], 'todo'],
  ['Next shot before any approval', ['shot.moveOn', 'take.approve'], 'done'],
])('marking the approved take no good reopens a shot only if that approval finished it: %s', (_, types, status) => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const take = roll(shoot, '1A', '09:00');
  shoot.act('take.cut', take, { at: '09:01' });
  const moveOn = { id: shoot.shot('1A').id, nextId: shoot.shot('1B').id };
  for (const [index, type] of types.entries())
    shoot.act(type, type === 'shot.moveOn' ? moveOn : take, { at: `09:0${2 + index}` });
  const { actionId } = shoot.act('take.mark', { ...take, mark: 'no_good' }, { at: '09:05' });
  expect(shoot.shot('1A').status).toBe(status);
  shoot.act('undo', { actionId });
  expect(shoot.shot('1A')).toMatchObject({ status: 'done', doneAt: shoot.time('09:02') });
});

test('Next shot finishes its shot though the next one was dropped meanwhile', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const phone = shoot.phone('secondAd');
  phone.act('shot.moveOn', { id: shoot.shot('1A').id, nextId: shoot.shot('1B').id }, '09:10');
  shoot.act('shot.drop', shoot.shot('1B'));
  phone.sync();
  expect([shoot.shot('1A').status, shoot.shot('1B').status]).toEqual(['done', 'dropped']);
});

test.each([
  ['take.cut', 'take.approve'],
  ['take.approve', 'take.cut'],
])('undoing %s after %s reopens the shot, and redoing it finishes it again', (first, second) => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const take = roll(shoot, '1A', '09:00');
  let { actionId } = shoot.act(first, take, { at: '09:01' });
  shoot.act(second, take, { at: '09:02' });
  for (const status of ['todo', 'done', 'todo']) {
    ({ actionId } = shoot.act('undo', { actionId }, { at: '09:03' }));
    expect(shoot.shot('1A').status).toBe(status);
  }
});

test('undoing an approval that another has replaced leaves the shot done', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const takes = ['09:00', '09:02'].map((at) => roll(shoot, '1A', at));
  shoot.act('take.cut', takes[1], { at: '09:03' });
  const [{ actionId }] = takes.map((take) => shoot.act('take.approve', take, { at: '09:04' }));
  shoot.act('undo', { actionId }, { at: '09:05' });
  expect(shoot.shot('1A').status).toBe('done');
});

test.each([
  ['shot.remove', '1B'],
  ['block.remove', '2A'],
])('a late take outlasts %s of what was running, and leaves %s running', (type, next) => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const { id, blockId } = shoot.shot('1A');
  shoot.act('shot.start', { id }, { at: '09:00' });
  const phone = shoot.phone('secondAd');
  phone.act('take.roll', { id: crypto.randomUUID(), shotId: id }, '09:02');
  shoot.act(type, { id: type === 'shot.remove' ? id : blockId }, { at: '09:05' });
  shoot.act('shot.start', shoot.shot(next), { at: '09:06' });
  expect(phone.sync()).toMatchObject([{ status: 'applied' }]);
  expect([takesOf(shoot.day, id).length, shoot.shot(next).status]).toEqual([1, 'rolling']);
});

test('a take that syncs after its scene broke off does not count the shot’s minutes twice', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  shoot.act('shot.start', shoot.shot('1C'), { at: '09:00' });
  shoot.act('block.end', shoot.block('Kitchen'), { at: '09:15' });
  roll(shoot, '1C', '09:02', { by: 'secondAd' });
  expect(timeSpent(shoot.shot('1C'), toMs(shoot.time('09:30')))).toBe(15 * 60_000);
});

test('undoing an approval that someone else had already given is refused', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const take = roll(shoot, '1A', '09:00');
  shoot.act('take.approve', take, { by: 'secondAd' });
  const { actionId } = shoot.act('take.approve', take);
  expect(() => shoot.act('undo', { actionId })).toThrow('Someone else had already done');
});
