import { assigneesOf, bookedWithoutLane, coverage, shooterIdOf } from '@shootday/core';
import { expect, test } from 'vitest';
import { MEMBERS, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

const [ADA, BEN] = [MEMBERS.shooterA.id, MEMBERS.shooterB.id];
const WEDDING = {
  ...THREE_BLOCKS,
  type: 'event',
  people: [
    ['Ines', '07:00'],
    ['Mia', '07:00', { age: 9 }],
  ],
};

test('a shared shot is in each of its shooters’ lanes, counts once, and stays with one when the other leaves', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(WEDDING);
  const { id } = shoot.shot('1A');
  shoot.act('shot.share', { ids: [id], shooterId: ADA });
  expect(shoot.act('shot.share', { ids: [id], shooterId: BEN }).notices).toMatchObject([
    { memberId: BEN, title: 'Now yours: 1A' },
  ]);
  const { lanes, shots } = coverage(rehearsal.workspace, shoot.day);
  expect([shots.length, lanes.map(({ left }) => left.length)]).toEqual([5, [1, 1, 4]]);
  expect(shoot.act('shooter.remove', { id: ADA }).notices).toMatchObject([{ memberId: ADA }]);
  expect([shoot.shot('1A').shooterId, assigneesOf(shoot.shot('1A'))]).toEqual([BEN, [BEN]]);
  shoot.act('shot.share', { ids: [id], shooterId: ADA });
  expect(shoot.act('shot.drop', { id }).notices.map(({ memberId }) => memberId)).toEqual([BEN, ADA]);
});

test('a booked person gets a lane at once, which follows their name, and a minor gets none', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(WEDDING);
  expect(bookedWithoutLane(rehearsal.workspace, shoot.day)).toMatchObject([{ personName: 'Ines' }]);
  const lane = { id: shooterIdOf(rehearsal.workspace, shoot.person('Ines')), bookingId: shoot.person('Ines').id };
  shoot.act('shooter.add', lane);
  shoot.act('shooter.add', lane);
  shoot.act('shot.assign', { id: shoot.shot('1A').id, shooterId: lane.id });
  shoot.act('booking.correct', { id: lane.bookingId, set: { personName: 'Inés Park' } });
  expect(coverage(rehearsal.workspace, shoot.day).lanes.map(({ name }) => name)).toEqual(['Inés Park', 'Unassigned']);
});
