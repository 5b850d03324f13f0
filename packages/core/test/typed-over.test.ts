import { randomUUID } from 'node:crypto';
import { callsToCancel, recipients, talentWithoutRelease, typedOverQuestion } from '@shootday/core';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

const WES = { role: 'Father', isTalent: true, email: 'wes@example.test', phone: '555 0101', notes: 'Diabetic' };
const ZOE = { personName: 'Zoe', email: 'zoe@example.test' };

/** Wes has confirmed and signed. */
function withWes() {
  const shoot = rehearse().plan({ people: [['Wes', '08:00', WES]] });
  const { id } = shoot.person('Wes');
  const signature = { sha256: 'a'.repeat(64), contentType: 'image/png', size: 1 };
  shoot.act('callsheet.send');
  shoot.act('callsheet.confirmByPhone', { id });
  shoot.act('release.sign', {
    id: randomUUID(),
    bookingId: id,
    signerName: 'Wes',
    terms: 'Yes',
    consent: true,
    signature,
  });
  const standing = () => ({
    people: recipients(shoot.day).map(({ booking, status }) => `${booking.personName} ${status}`),
    unsigned: talentWithoutRelease(shoot.day).length,
    toCancel: callsToCancel(shoot.day).map(({ to }) => to),
  });
  return { shoot, id, standing };
}

const { personName, email } = ZOE;

test.for([
  ['at once', [['booking.edit', ZOE]]],
  [
    'the name first',
    [
      ['booking.edit', { personName }],
      ['booking.edit', { email }],
    ],
  ],
  [
    'the email first',
    [
      ['booking.edit', { email }],
      ['booking.edit', { personName }],
    ],
  ],
  [
    'and said to be a replacement',
    [
      ['booking.edit', { email }],
      ['booking.replace', { personName }],
    ],
  ],
])('a new name with new contacts, typed %s, is someone else', ([, edits]) => {
  const { shoot, id, standing } = withWes();
  const outcomes = edits.map(([type, set]) => shoot.act(type, { id, set }));
  expect(standing()).toEqual({ people: ['Zoe unsent'], unsigned: 1, toCancel: [WES.email] });
  expect(shoot.person('Zoe')).toEqual({
    ...ZOE,
    id: expect.any(String),
    personId: expect.any(String),
    replacesId: id,
    castNumber: 1,
    role: 'Father',
    isTalent: true,
    order: 0,
    callTime: shoot.time('08:00'),
  });
  expect(shoot.day.bookings.getEvenRemoved(id)).toMatchObject({ ...WES, personName: 'Wes', removed: true });

  for (const { actionId } of outcomes.reverse()) shoot.act('undo', { actionId });
  expect(standing()).toEqual({ people: ['Wes confirmed'], unsigned: 0, toCancel: [] });
});

test('a correction keeps the answer and the release, and a new name alone leaves the release for staff to settle', () => {
  const { shoot, id, standing } = withWes();
  shoot.act('booking.correct', { id, set: { personName: 'Wesley' } });
  shoot.act('booking.edit', { id, set: { phone: '555 0102' } });
  expect(standing()).toEqual({ people: ['Wesley confirmed'], unsigned: 0, toCancel: [] });
  shoot.act('booking.edit', { id, set: { personName } });
  expect(standing()).toMatchObject({ people: ['Zoe confirmed'], unsigned: 1 });
});

test('a screen asks only about a new name for someone who has had a call, a check-in or a release', () => {
  const { shoot, id } = withWes();
  const fresh = randomUUID();
  shoot.act('booking.add', { id: fresh, personName: 'Gaffer, to be named' });
  const asks = (who, set) => typedOverQuestion(shoot.day, who, set) !== undefined;
  expect([asks(id, { personName }), asks(id, { personName: 'WES' }), asks(id, { email }), asks(fresh, ZOE)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
  shoot.act('booking.edit', { id: fresh, set: ZOE });
  expect(shoot.person('Zoe').id).toBe(fresh);
});
