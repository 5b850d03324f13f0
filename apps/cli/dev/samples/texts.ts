import { randomUUID } from 'node:crypto';
import { callKey, idsOf, type Step, SYSTEM, shooterIdOf, step } from '@shootday/core';
import type { SampleShoot, SampleShoots } from './script';

const BY_PHONE = [
  { personName: 'Cleo Marchetti', role: 'Second shooter', department: 'Camera', phone: '+1 213 555 0171' },
  { personName: 'Dev Anand', role: 'Assistant', department: 'Camera', phone: '+1 213 555 0172' },
  { personName: 'Fen Ito', role: 'Sound recordist', department: 'Sound', phone: '+1 213 555 0173' },
];

/** Recorded with the send, so that no job finds anything to post. With no provider, the texts wait for a phone. */
function recordDeliveries({ day, script, id: shootId }: SampleShoot, at: string): void {
  const actions: Step[] = [];
  for (const { id, waitingMail: mailId, text } of day.callsheetSends.all()) {
    if (mailId) actions.push(step('callsheet.recordDelivery', { id, mailId, status: 'sent' }));
    if (text && !text.byHand) actions.push(step('callsheet.recordText', { id, textId: text.id, status: 'delivered' }));
  }
  for (const { id } of day.announcementReceipts.where('by', 'text'))
    actions.push(step('announcement.recordDelivery', { id, by: 'text', status: 'delivered' }));
  script.play(SYSTEM, step('batch', { actions }, shootId), at);
}

/** Three of the wedding's crew have only a phone. One of them shares a shot, and has yet to be invited. */
export async function addTexts({ wedding }: SampleShoots): Promise<void> {
  const { script } = wedding;
  for (const person of BY_PHONE) wedding.act('booking.add', { ...person, id: randomUUID() });
  const crew = wedding.day.bookings.all().filter(({ email }) => !email);
  wedding.act('callsheet.send', {}, { at: '08:00' });
  recordDeliveries(wedding, wedding.time('08:00'));
  for (const { id } of crew) wedding.act('booking.checkIn', { id }, { at: '12:24' });
  wedding.act(
    'announcement.send',
    { text: 'Speeches have moved into the marquee', bookingIds: idsOf(crew) },
    { at: '16:02' },
  );
  recordDeliveries(wedding, wedding.time('16:02'));

  for (const booking of crew.slice(0, 1)) {
    const guest = { id: booking.id, role: 'guest' } as const;
    for (const { id, call } of wedding.day.callsheetSends.where('bookingId', booking.id))
      script.play(
        guest,
        step('callsheet.answer', { id, saw: callKey(call), answer: 'confirm' }, wedding.id),
        wedding.time('08:05'),
      );
    for (const { id } of wedding.day.callsheetMessages.all())
      script.play(guest, step('announcement.acknowledge', { id }, wedding.id));
    const shooterId = shooterIdOf(script.workspace, booking);
    wedding.act('shooter.add', { id: shooterId, bookingId: booking.id });
    wedding.act('shot.share', { ids: [wedding.shot('Her father’s speech').id], shooterId });
  }
}
