import { overageDrafts, step } from '@shootday/core';
import { expect, test } from 'vitest';
import { MEMBERS, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

test.each([
  ['shot.extend', { minutes: 2.5 }, 'Minutes must be a whole number.'],
  ['shot.extend', { minutes: -11 }, 'Minutes: 1A has only 10 min to trim.'],
  ['shot.edit', { set: { label: ' ' } }, 'Label is required.'],
  ['shot.edit', { set: { status: 'done' } }, 'Status cannot be set.'],
  ['shot.edit', { set: { blockId: crypto.randomUUID() } }, 'Block: that block is not in this shoot.'],
  ['shot.explode', {}, 'There is no action called “shot.explode”.'],
])('%s with %j is refused with its cause', (type, args, message) => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  expect(() => shoot.act(type, { id: shoot.shot('1A').id, ...args })).toThrow(message);
});

test('a batch applies whole or not at all', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const drop = step('shot.drop', { id: shoot.shot('1A').id });
  expect(() => shoot.act('batch', { actions: [drop, drop] })).toThrow('1A is already dropped.');
  expect(shoot.shot('1A').status).toBe('todo');
});

test('undoing an extension subtracts it, and leaves one made by someone else', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const { id } = shoot.shot('1A');
  const { actionId } = shoot.act('shot.extend', { id, minutes: 5 });
  shoot.act('shot.extend', { id, minutes: 10 }, { by: 'secondAd' });
  expect(() => shoot.act('undo', { actionId }, { by: 'secondAd' })).toThrow('Not allowed.');
  shoot.act('undo', { actionId });
  expect(shoot.shot('1A').extraMinutes).toBe(10);
});

test('an action is undone once, and its reason and draft charge go with it', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const { id } = shoot.shot('1A');
  const { actionId } = shoot.act('shot.extend', { id, minutes: 10 });
  shoot.act('delay.add', { id: crypto.randomUUID(), minutes: 10, reason: 'client', shotId: id, extensionId: actionId });
  const state = () => [shoot.shot('1A').extraMinutes, shoot.day.delays.size, overageDrafts(shoot.day).length];
  const undo = shoot.act('undo', { actionId });
  expect(() => shoot.act('undo', { actionId })).toThrow('“Extend 1A by 10 min” has already been undone.');
  expect(state()).toEqual([0, 0, 0]);
  shoot.act('undo', { actionId: undo.actionId });
  expect(state()).toEqual([10, 1, 1]);
});

test('a corrected time is refused for an action that recorded none', () => {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const { actionId } = shoot.act('shot.drop', shoot.shot('1A'));
  expect(() => shoot.act('retime', { actionId, to: shoot.time('05:00') })).toThrow('recorded no time to correct');
});

test('the last owner can neither leave nor step down', () => {
  const rehearsal = rehearse();
  const { id } = MEMBERS.owner;
  expect(() => rehearsal.act('member.remove', { id })).toThrow('A workspace needs an owner.');
  expect(() => rehearsal.act('member.edit', { id, set: { role: 'ad' } })).toThrow('A workspace needs an owner.');
});

test('a held change that its author corrects or undoes is corrected or withdrawn where it waits', () => {
  const shoot = rehearse().plan({ people: [['Ines']] });
  shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  const { actionId } = shoot.act('booking.checkIn', shoot.person('Ines'), { at: '07:10' });
  shoot.act('retime', { actionId, to: shoot.time('07:05') });
  expect(JSON.parse(shoot.day.heldActions.get(actionId).actionJson).at).toBe(shoot.time('07:05'));
  shoot.act('undo', { actionId });
  expect(shoot.day.heldActions.all()).toMatchObject([{ status: 'dismissed' }]);
});
