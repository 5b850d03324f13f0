import { randomUUID } from 'node:crypto';
import { acknowledgements, assigneesOf, bookedWithoutLane, coverage, shooterIdOf } from '@shootday/core';
import { expect, test } from 'vitest';
import { MEMBERS, THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

const [ADA, BEN] = [MEMBERS.shooterA.id, MEMBERS.shooterB.id];
const WEDDING = {
  ...THREE_BLOCKS,
  type: 'event',
  people: [
    ['Ines', '07:00', { role: 'Second camera' }],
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

function withInesShooting() {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan(WEDDING);
  const shooterId = shooterIdOf(rehearsal.workspace, shoot.person('Ines'));
  shoot.act('shooter.add', { id: shooterId, bookingId: shoot.person('Ines').id });
  return { shoot, shooterId };
}

test('other shooters know a booked person by their job', () => {
  const { shoot, shooterId } = withInesShooting();
  const { id } = shoot.shot('1A');
  shoot.act('shot.assign', { id, shooterId: ADA });
  const { notices } = shoot.act('shot.assign', { id, shooterId });
  expect(notices.find(({ memberId }) => memberId === ADA).title).toBe('Moved to Second camera: 1A');
});

test('having shots is not having the app, so an announcement does not count as sent there', () => {
  const { shoot } = withInesShooting();
  shoot.act('announcement.send', { text: 'Indoors' });
  const { people } = acknowledgements(shoot.day, shoot.day.callsheetMessages.all()[0].id);
  expect(people[0]).toMatchObject({ name: 'Ines', label: 'Failed' });
});

test('a number that is corrected in the project shows that an announcement went astray', () => {
  const shoot = rehearse().plan({ ...WEDDING, people: [['Ines', '07:00', { phone: '+1 213 555 0110' }]] });
  shoot.act('announcement.send', { text: 'Indoors' });
  shoot.act('announcement.markTexted', { id: shoot.day.announcementReceipts.all()[0].id });
  shoot.act('person.correct', { id: shoot.person('Ines').personId, set: { phone: '+1 213 555 0101' } });
  expect(shoot.day.announcementReceipts.all()).toMatchObject([{ status: 'failed', misaddressed: true }]);
});

test('whoever shares a shot hears that it is a must-get, and that it is now first', () => {
  const shoot = rehearse().plan(WEDDING);
  const ids = ['1A', '1B'].map((label) => shoot.shot(label).id);
  shoot.act('shot.edit', { id: ids[0], set: { mustGet: true } });
  shoot.act('shot.share', { ids, shooterId: ADA });
  expect(shoot.act('shot.share', { ids, shooterId: BEN }).notices[0].body).toContain('Must get');
  shoot.act('block.start', { id: shoot.block('Kitchen').id }, { at: '09:00' });
  expect(shoot.act('shot.move', { id: ids[1], beforeId: ids[0] }, { at: '09:01' }).notices).toMatchObject(
    [ADA, BEN].map((memberId) => ({ memberId, title: 'Shoot first: 1B' })),
  );
});

test('a carried or duplicated shot stays shared, among those who are still members', () => {
  const rehearsal = rehearse();
  const [shoot, next] = [rehearsal.plan(WEDDING), rehearsal.plan({ type: 'event', date: '2026-10-15' })];
  const ids = ['1A', '1B'].map((label) => shoot.shot(label).id);
  for (const shooterId of [ADA, BEN]) shoot.act('shot.share', { ids, shooterId });
  function copiesOf(label) {
    const scope = randomUUID();
    rehearsal.act('shoot.duplicate', { fromShootId: shoot.id, date: '2026-10-20' }, { scope });
    shoot.act('shot.carryOver', { id: shoot.shot(label).id, toShootId: next.id });
    return [rehearsal.open(scope), next].map((day) => assigneesOf(day.shot(label)));
  }
  expect(copiesOf('1A')).toEqual(Array(2).fill([ADA, BEN]));
  rehearsal.act('member.remove', { id: ADA });
  expect(copiesOf('1B')).toEqual([[BEN], [BEN]]);
});
