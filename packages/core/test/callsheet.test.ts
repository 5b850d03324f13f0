import {
  callKey,
  callsheetKey,
  callsheetWarnings,
  recipientOf,
  SYSTEM,
  sendAsSeen,
  sendOf,
  slipOffer,
  toMs,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { FIVE_CALLS } from '../../../test/support/callsheets';
import { REFERENCE_DAY } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

const mailsOf = ({ jobs }) => jobs.filter(({ kind }) => kind === 'callsheet.mail').map(({ payload }) => payload);
const statusOf = (shoot, name) => recipientOf(shoot.day, shoot.person(name)).status;

function deliver(shoot, outcome, failure?) {
  for (const { sendId, mailId } of mailsOf(outcome))
    shoot.act(
      'callsheet.recordDelivery',
      { id: sendId, mailId, status: failure ? 'failed' : 'sent', reason: failure },
      { by: SYSTEM },
    );
  return mailsOf(outcome).length;
}

function answer(shoot, name, fields) {
  const { id, call, bookingId } = sendOf(shoot.day, shoot.person(name).id);
  return shoot.act('callsheet.answer', { id, saw: callKey(call), ...fields }, { by: { id: bookingId, role: 'guest' } });
}

function sent() {
  const shoot = rehearse().plan(FIVE_CALLS);
  deliver(shoot, shoot.act('callsheet.send'));
  return shoot;
}

describe('sending', () => {
  test('reads "waiting" until the mail has gone, and a second send with no change sends nothing', () => {
    const shoot = rehearse().plan(FIVE_CALLS);
    const first = shoot.act('callsheet.send');
    expect(statusOf(shoot, 'Ines')).toBe('waiting');
    expect(deliver(shoot, first)).toBe(5);
    expect(statusOf(shoot, 'Ines')).toBe('sent');
    shoot.act('booking.checkIn', { id: shoot.person('Tom').id });
    expect(shoot.act('callsheet.send', { to: 'everyone' }).jobs).toEqual([]);
  });

  test('a safety note goes to everyone, and their confirmations stand', () => {
    const shoot = sent();
    answer(shoot, 'Ines', { answer: 'confirm' });
    shoot.act('callsheet.note', { kind: 'safety', text: 'Hard hats' });
    expect(deliver(shoot, shoot.act('callsheet.send'))).toBe(5);
    expect(statusOf(shoot, 'Ines')).toBe('confirmed');
    expect(shoot.day.callsheetRevisions.size).toBe(2);
  });

  test('a new address asks for a new confirmation, and a corrected place name does not', () => {
    const shoot = sent();
    const id = shoot.day.shoot.mainLocationId;
    answer(shoot, 'Ines', { answer: 'confirm' });
    shoot.act('location.edit', { id, set: { name: 'The house' } });
    expect(statusOf(shoot, 'Ines')).toBe('confirmed');
    shoot.act('location.edit', { id, set: { address: '2 Other Street' } });
    expect(statusOf(shoot, 'Ines')).toBe('changed');
    deliver(shoot, shoot.act('callsheet.send'));
    expect(statusOf(shoot, 'Ines')).toBe('sent');
  });

  test('is refused if the sheet has changed since it was seen', () => {
    const shoot = rehearse().plan(FIVE_CALLS);
    const was = { callsheet: callsheetKey(shoot.day) };
    shoot.act('shoot.edit', { id: shoot.id, set: { wrapTime: shoot.time('13:00') } });
    expect(() => shoot.act('callsheet.send', { was })).toThrow('changed meanwhile');
  });

  test('a minor’s mail goes to their guardian, and never to their own address', async () => {
    const shoot = await rehearse().load(REFERENCE_DAY);
    const { id } = shoot.person('Greta Ashgrove');
    shoot.act('booking.edit', { id, set: { email: 'child@example.test' } });
    shoot.act('callsheet.send');
    expect(sendOf(shoot.day, id).to).toBe(shoot.person('Lev Oakhurst').email);
    shoot.act('booking.edit', { id, set: { guardianName: null, guardianEmail: null } });
    expect(mailsOf(shoot.act('callsheet.send'))).toEqual([]);
  });

  test('a minor’s mail does not go to someone who only shares the guardian’s name', async () => {
    const shoot = await rehearse().load(REFERENCE_DAY);
    const [{ id }, grip] = [shoot.person('Greta Ashgrove'), shoot.person('Bram Oakhurst')];
    shoot.act('booking.edit', { id, set: { guardianName: grip.personName, guardianEmail: null, guardianPhone: null } });
    shoot.act('callsheet.send');
    expect(sendOf(shoot.day, id)?.to).toBeUndefined();
    shoot.act('booking.edit', { id, set: { guardianPhone: grip.phone } });
    shoot.act('callsheet.send');
    expect(sendOf(shoot.day, id).to).toBe(grip.email);
  });

  test('warns of a missing hospital, address, call time and email', () => {
    const shoot = rehearse().plan({ locations: [{ name: 'Barn' }], people: [['Ines', '07:00']] });
    expect(callsheetWarnings(shoot.day)).toEqual([
      'No nearest hospital for Barn.',
      'No address for Barn.',
      'The schedule is empty, so the sheet has no crew call.',
      'No email or phone for Ines.',
      'The sheet has no phone number to ring. Make someone with a phone a key contact.',
    ]);
  });
});

describe('messages', () => {
  test('two ADs who send the same one send it once', () => {
    const shoot = sent();
    const send = (by) => mailsOf(shoot.act('callsheet.send', { to: 'everyone', message: 'Gate code 4471' }, { by }));
    expect([send('ad').length, send('secondAd').length, shoot.day.callsheetMessages.size]).toEqual([5, 0, 1]);
  });

  test('one is refused if it would reach someone whom its sender did not see, or nobody', () => {
    const shoot = sent();
    const request = { to: 'affected', message: 'About your clinic visit' };
    expect(() => shoot.act('callsheet.send', request)).toThrow('nobody would read the message');
    shoot.act('callsheet.moveCalls', { minutes: 30, bookingIds: [shoot.person('Ines').id] });
    const was = sendAsSeen(shoot.day, request);
    shoot.act('booking.edit', { id: shoot.person('Tom').id, set: { email: 'tom2@example.test' } });
    expect(() => shoot.act('callsheet.send', { ...request, was })).toThrow('“Recipients” was changed meanwhile');
  });
});

test('“can’t make it” stands through a move and a call-off, until staff change it', () => {
  const shoot = sent();
  answer(shoot, 'Kit', { answer: 'decline', message: 'Abroad' });
  shoot.act('callsheet.moveCalls', { minutes: 60 });
  expect(statusOf(shoot, 'Kit')).toBe('declined');
  expect(deliver(shoot, shoot.act('callsheet.send'))).toBe(5);
  expect([statusOf(shoot, 'Kit'), deliver(shoot, shoot.act('callsheet.remind'))]).toEqual(['declined', 4]);

  deliver(shoot, shoot.act('callsheet.callOff'));
  answer(shoot, 'Kit', { answer: 'confirm' });
  shoot.act('callsheet.putBackOn');
  deliver(shoot, shoot.act('callsheet.send'));
  expect(recipientOf(shoot.day, shoot.person('Kit'))).toMatchObject({
    status: 'declined',
    send: { message: 'Abroad' },
  });
  shoot.act('callsheet.confirmByPhone', { id: shoot.person('Kit').id });
  expect(statusOf(shoot, 'Kit')).toBe('confirmed');
});

describe('reminders', () => {
  test('never overtake the mail that they are about, and start afresh with a call-off', () => {
    const shoot = rehearse().plan(FIVE_CALLS);
    const remind = () => deliver(shoot, shoot.act('callsheet.remind'));
    const waiting = shoot.act('callsheet.send');
    expect(remind()).toBe(0);
    deliver(shoot, waiting);
    expect(remind()).toBe(5);
    deliver(shoot, shoot.act('callsheet.callOff'));
    expect([remind(), remind()]).toEqual([5, 0]);
  });

  test('go to the unopened at once after a send, and again only after 30 minutes', () => {
    const shoot = sent();
    answer(shoot, 'Ines', { answer: 'decline' });
    shoot.act('callsheet.confirmByPhone', { id: shoot.person('Tom').id });
    const remindAt = (at) => deliver(shoot, shoot.act('callsheet.remind', {}, { at }));
    expect(['06:00', '06:29', '06:30'].map(remindAt)).toEqual([3, 0, 3]);
  });

  test('that fail do not use up the half hour', () => {
    const shoot = sent();
    deliver(shoot, shoot.act('callsheet.remind'), '552 Mailbox full');
    expect(statusOf(shoot, 'Ines')).toBe('failed');
    expect(deliver(shoot, shoot.act('callsheet.remind'))).toBe(5);
  });
});

describe('moving calls', () => {
  test('two ADs who make the same move make it once', () => {
    const shoot = sent();
    const move = { minutes: 30, bookingIds: [shoot.person('Ines').id], was: { callTime: [shoot.time('07:00')] } };
    shoot.act('callsheet.moveCalls', move);
    expect(() => shoot.act('callsheet.moveCalls', move, { by: 'secondAd' })).toThrow('changed meanwhile');
    expect(['Ines', 'Tom'].map((name) => shoot.clock(shoot.person(name).callTime))).toEqual(['07:30', '07:00']);
  });

  test('can take the schedule along, but never wrap', () => {
    const shoot = sent();
    shoot.act('callsheet.moveCalls', { minutes: -60, withSchedule: true });
    const times = [shoot.person('Lou').callTime, shoot.block('Garden').plannedStart, shoot.block('Wrap').plannedStart];
    expect(times.map(shoot.clock)).toEqual(['06:00', '09:00', '12:00']);
  });

  test('a slip is offered for the background who are not in yet, once, and moves nobody by itself', async () => {
    const shoot = await rehearse().load(REFERENCE_DAY);
    const offer = () => slipOffer(shoot.day, toMs(shoot.time('11:40')));
    shoot.act('block.start', { id: shoot.block('Kitchen').id }, { at: '09:25' });
    for (const label of ['2A', '2B']) shoot.act('shot.finish', { id: shoot.shot(label).id }, { at: '11:00' });
    shoot.act('shot.start', { id: shoot.shot('2C').id }, { at: '11:02' });
    expect(offer().minutes).toBe(40);
    expect(offer().bookingIds).toHaveLength(8);
    expect(shoot.clock(shoot.person('Rosa Ivesley').callTime)).toBe('15:00');
    shoot.act('callsheet.moveCalls', offer(), { at: '11:40' });
    expect(shoot.clock(shoot.person('Rosa Ivesley').callTime)).toBe('15:40');
    expect(offer()).toBeUndefined();
  });
});
