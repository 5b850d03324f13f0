import { randomUUID } from 'node:crypto';
import { clipNames, counterOf, editorLog, slatedClips, takesInOrderRolled, takeVerdict } from '@shootday/core';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

function withCameras(...fields) {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(THREE_BLOCKS);
  const cameras = fields.map((each) => ({ id: randomUUID(), ...each }));
  for (const camera of cameras) shoot.act('camera.add', camera);
  function take(at) {
    const id = randomUUID();
    const { actionId } = shoot.act('take.roll', { id, shotId: shoot.shot('1A').id }, { at });
    return { id, actionId };
  }
  const names = () => takesInOrderRolled(shoot.day).map((each) => clipNames(shoot.day, each).join(' '));
  return { rehearsal, shoot, cameras: cameras.map(({ id }) => ({ id })), take, names };
}
const A = { name: 'A', firstClip: 'A001C001' };
const SOUND = { name: 'Sound', sound: true };

test.each([
  ['A001C009', 'A001C010', 'A002C001'],
  ['A001C009_261014_R1AB.mov', 'A001C010', 'A002C001'],
  ['A_0009C099', 'A_0009C100', 'A_0010C001'],
  ['B004_C012_1014XY', 'B004_C013', 'B005_C001'],
  ['A001_10140901_C003', 'A001_C004', 'A002_C001'],
  ['C0099.MP4', 'C0100', 'C0101'],
  ['S01T002', 'S01T003', 'S01T004'],
])('after %s comes %s, and then on a new card %s', (firstClip, ...later) => {
  const { shoot, cameras, take, names } = withCameras({ name: 'A', firstClip });
  take('09:00');
  take('09:01');
  shoot.act('camera.changeCard', cameras[0], { at: '09:02' });
  take('09:02');
  expect(names()).toEqual([firstClip, ...later]);
});

test('a counter stands still while its camera sits out, and for a take with no sound or no picture', () => {
  const { shoot, cameras, take, names } = withCameras(A, SOUND);
  shoot.act('take.flag', { id: take('09:00').id, flag: 'noSound' });
  const wild = take('09:01');
  for (const flag of ['noSound', 'wildTrack']) shoot.act('take.flag', { id: wild.id, flag });
  shoot.act('camera.sitOut', cameras[0], { at: '09:02' });
  shoot.act('take.cut', take('09:03'), { at: '09:04' });
  expect(slatedClips(shoot.day, shoot.shot('1A'))).toBe('A out · 1AT04');
  shoot.act('camera.sitOut', { ...cameras[0], sittingOut: false }, { at: '09:04' });
  shoot.act('take.flag', { id: take('09:05').id, flag: 'falseStart' });
  expect(names()).toEqual(['A001C001', '1AT02', '1AT03', 'A001C002 1AT04']);
});

test('a corrected counter mends the takes after it, across a change of card, and can be undone', () => {
  const { shoot, cameras, take, names } = withCameras(A);
  const takes = ['09:00', '09:01', '09:02', '09:04'].map(take);
  shoot.act('camera.changeCard', cameras[0], { at: '09:03' });
  const { actionId } = shoot.act('camera.correctTake', { ...cameras[0], takeId: takes[1].id, clip: 'A004C007' });
  expect(names()).toEqual(['A001C001', 'A004C007', 'A004C008', 'A005C001']);
  shoot.act('undo', { actionId });
  shoot.act('camera.correctTake', { ...cameras[0], takeId: takes[1].id });
  expect(names()).toEqual(['A001C001', '', 'A001C002', 'A002C001']);
});

test('two phones with no signal never give two takes one name, or change one card twice', () => {
  const { shoot, cameras, names } = withCameras(A);
  const phones = [shoot.phone('ad'), shoot.phone('secondAd')];
  for (const [index, phone] of phones.entries()) {
    phone.act('camera.changeCard', cameras[0], `09:0${index}`);
    phone.act('take.roll', { id: randomUUID(), shotId: shoot.shot('1A').id }, `09:1${index}`);
  }
  for (const phone of phones.reverse()) phone.sync();
  expect(names()).toEqual(['A002C001', 'A002C002']);
});

test('an undone roll gives its number back, and a camera that joins late has no earlier take', () => {
  const { shoot, take, names } = withCameras(A);
  shoot.act('undo', take('09:00'));
  take('09:01');
  shoot.act('camera.add', { id: randomUUID(), name: 'B', firstClip: 'B001C001' }, { at: '09:02' });
  take('09:03');
  expect(names()).toEqual(['A001C001', 'A001C002 B001C001']);
  expect(() => shoot.act('camera.add', { id: randomUUID(), name: 'b' })).toThrow('already on this shoot');
});

test('the next day carries on with the next cards', () => {
  const { rehearsal, shoot, take } = withCameras(A, SOUND);
  take('09:00');
  const next = rehearsal.plan({ date: '2026-10-15' });
  next.act('camera.carryOn', { fromShootId: shoot.id });
  expect(next.day.cameras.all().map((camera) => counterOf(next.day, camera))).toMatchObject([
    { card: 'A002', clip: 'A002C001' },
    { card: '2', clip: undefined },
  ]);
});

test('two phones with no signal both carry on, and the second one’s change of card still counts', () => {
  const { rehearsal, shoot, take } = withCameras(A);
  take('09:00');
  const next = rehearsal.plan({ date: '2026-10-15' });
  const [first, second] = [next.phone('ad'), next.phone('secondAd')];
  for (const phone of [first, second]) phone.act('camera.carryOn', { fromShootId: shoot.id }, '07:00');
  second.act('camera.changeCard', { id: second.day.cameras.all()[0].id }, '11:00');
  for (const phone of [first, second]) phone.sync();
  expect(next.day.cameras.all().map((camera) => counterOf(next.day, camera).clip)).toEqual(['A003C001']);
});

test('a renamed shot’s earlier sound files keep their names, and the editor is told what the slate says', () => {
  const { shoot, take, names } = withCameras(SOUND);
  const { id } = shoot.shot('1A');
  const notes = () => editorLog(shoot.day).takes.map((each) => each.notes);
  shoot.act('take.cut', take('09:00'), { at: '09:01' });
  const { actionId } = shoot.act('shot.edit', { id, set: { label: '7X' } });
  shoot.act('take.roll', { id: randomUUID(), shotId: id }, { at: '09:02' });
  expect([...names(), ...notes()]).toEqual(['1AT01', '7XT02', 'Slated as 1A', '']);
  shoot.act('undo', { actionId });
  expect([...names(), ...notes()]).toEqual(['1AT01', '7XT02', '', 'Slated as 7X']);
});

test.each([
  ['carried', (shoot, toShootId) => ['shot.carryOver', { id: shoot.shot('1A').id, toShootId }]],
  ['moved with its scene', (shoot, toShootId) => ['plan.moveScenes', { ids: [shoot.block('Kitchen').id], toShootId }]],
])('a shot that is %s counts its takes on', (_, leaving) => {
  const { rehearsal, shoot, take } = withCameras();
  for (const at of ['09:00', '09:05']) shoot.act('take.cut', take(at), { at });
  const next = rehearsal.plan({ date: '2026-10-15' });
  shoot.act(...leaving(shoot, next.id), { at: '10:00' });
  next.act('take.roll', { id: randomUUID(), shotId: next.shot('1A').id }, { at: '09:00' });
  expect(next.day.takes.all()).toMatchObject([{ number: 3 }]);
});

test('approving another take leaves the earlier one as Hold, until that is undone', () => {
  const { shoot, take } = withCameras();
  const verdicts = () => takesInOrderRolled(shoot.day).map(takeVerdict);
  const [, second] = ['09:00', '09:01'].map((at) => shoot.act('take.approve', { id: take(at).id }, { at }));
  expect(verdicts()).toEqual(['Hold', 'Approved']);
  shoot.act('undo', { actionId: second.actionId });
  expect(verdicts()).toEqual(['Approved', undefined]);
});
