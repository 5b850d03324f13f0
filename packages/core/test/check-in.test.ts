import { duplicateOf, lunchCount } from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

function withBob() {
  const shoot = rehearse().plan({ people: [['Bob']] });
  const inAt = () => shoot.person('Bob').checkedInAt && shoot.clock(shoot.person('Bob').checkedInAt);
  return { shoot, inAt, id: shoot.person('Bob').id, A: shoot.phone('ad'), B: shoot.phone('secondAd') };
}

const ARRIVALS = ['AABB', 'ABAB', 'ABBA', 'BAAB', 'BABA', 'BBAA'];
const ORDERS = ['07:00', '07:06', '07:20'].flatMap((at) =>
  ['undo', 'booking.cancelCheckIn'].flatMap((type) => ARRIVALS.map((order) => [at, type, order])),
);

test.each(ORDERS)(
  'B’s check-in at %s and its corrected time outlast A’s slip and %s, arriving as %s',
  (at, type, order) => {
    const { shoot, inAt, id, ...phones } = withBob();
    const slip = phones.A.act('booking.checkIn', { id }, '07:05');
    phones.A.act(type, { id, actionId: slip.actionId }, '07:10');
    const { actionId } = phones.B.act('booking.checkIn', { id }, at);
    phones.B.act('retime', { actionId, to: shoot.time('06:50') }, '07:21');
    expect([...order].map((phone) => phones[phone].sendOne().status)).toEqual(Array(4).fill('applied'));
    expect([inAt(), shoot.day.shoot.status]).toEqual(['06:50', 'live']);
  },
);

test('“Not here after all” cancels every check-in that its author saw, and the shoot is no longer live', () => {
  const { shoot, inAt, id, A, B } = withBob();
  A.act('booking.checkIn', { id }, '07:05');
  B.act('booking.checkIn', { id }, '07:02');
  for (const phone of [B, A]) phone.sync();
  const { actionId } = A.act('booking.cancelCheckIn', { id }, '07:10');
  A.sync();
  expect([inAt(), shoot.day.shoot.status]).toEqual([undefined, 'planned']);
  shoot.act('undo', { actionId });
  expect([inAt(), shoot.day.shoot.status]).toEqual(['07:02', 'live']);
});

test('a time corrected to later replaces the check-ins that were seen', () => {
  const { shoot, inAt, id } = withBob();
  for (const by of ['ad', 'secondAd']) shoot.act('booking.checkIn', { id }, { at: '07:00', by });
  shoot.act('booking.correctTimes', { id, set: { checkedInAt: shoot.time('07:30') } });
  expect(inAt()).toBe('07:30');
  expect(() => shoot.act('booking.correctTimes', { id, set: { checkedOutAt: shoot.time('07:10') } })).toThrow(
    'Bob cannot leave before they arrive.',
  );
});

test('undoing a slip on an absent person makes them absent again', () => {
  const { shoot, id } = withBob();
  shoot.act('booking.markAbsent', { id });
  const { actionId } = shoot.act('booking.checkIn', { id }, { at: '07:30' });
  expect(shoot.person('Bob').absent).toBeUndefined();
  shoot.act('undo', { actionId });
  expect(shoot.person('Bob').absent).toBe(true);
});

test('a walk-in whom two ADs added is flagged, and becomes one person with what each knew', () => {
  const { shoot, A, B } = withBob();
  const [id, otherId] = [crypto.randomUUID(), crypto.randomUUID()];
  A.act('booking.add', { id, personName: 'Zoé Hart', phone: '555 0100' }, '09:05');
  A.act('booking.checkIn', { id }, '09:05');
  B.act('booking.add', { id: otherId, personName: 'zoe  hart', role: 'Runner', age: 16 }, '09:01');
  B.act('booking.checkIn', { id: otherId }, '09:01');
  for (const phone of [A, B]) phone.sync();
  const flagged = () => shoot.day.bookings.all().filter((booking) => duplicateOf(shoot.day, booking)).length;
  expect([flagged(), lunchCount(shoot.day)]).toEqual([2, 3]);

  const { actionId } = shoot.act('booking.merge', { id: otherId, otherId: id });
  expect([flagged(), lunchCount(shoot.day)]).toEqual([0, 2]);
  expect(shoot.person('Zoé Hart')).toMatchObject({
    phone: '555 0100',
    role: 'Runner',
    age: 16,
    checkedInAt: shoot.time('09:01'),
  });

  shoot.act('undo', { actionId });
  shoot.act('booking.keepApart', { id, otherId });
  expect([flagged(), lunchCount(shoot.day), shoot.clock(shoot.person('Zoé Hart').checkedInAt)]).toEqual([
    0,
    3,
    '09:05',
  ]);
});

test('whoever checks out a person who was already checked out is told', () => {
  const { id, A, B } = withBob();
  for (const phone of [A, B]) phone.act('booking.checkIn', { id }, '07:00');
  A.act('booking.checkOut', { ids: [id] }, '12:00');
  B.act('booking.checkOut', { ids: [id] }, '17:30');
  A.sync();
  expect(B.sync()[1].refusal.message).toBe('They had already been checked out, and that time stands.');
});

test('a time out that outlived its check-in does not block the real arrival', () => {
  const { shoot, inAt, id } = withBob();
  const { actionId } = shoot.act('booking.checkIn', { id }, { at: '07:00' });
  shoot.act('booking.checkOut', { ids: [id] }, { at: '07:30' });
  shoot.act('undo', { actionId });
  shoot.act('booking.checkIn', { id }, { at: '08:00' });
  expect([inAt(), shoot.person('Bob').checkedOutAt]).toEqual(['08:00', undefined]);
});
