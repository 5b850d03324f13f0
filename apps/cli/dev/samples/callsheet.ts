import { randomUUID } from 'node:crypto';
import { type CallsheetNoteKind, callKey, minutesLater, recipients, type Step, SYSTEM, step } from '@shootday/core';
import { keepDrawing, type Storage } from '@shootday/server';
import { PARKING_MAP } from './parking-map';
import type { SampleShoot, SampleShoots } from './script';
import { forecastFor } from './weather';

const KEY_ROLES = ['Producer', 'Production manager', '1st AD', '2nd AD', 'Set medic'];

const STANDING_NOTES = {
  safety: 'Safety meeting at general call. Closed shoes only. The set medic is on channel 1.',
  radio: '1 Production · 2 Open · 3 Transport · 6 Camera · 7 Electric · 8 Grip',
};

function write(shoot: SampleShoot, notes: Partial<Record<CallsheetNoteKind, string>>): void {
  for (const [kind, text] of Object.entries(notes))
    shoot.act('callsheet.note', { kind: kind as CallsheetNoteKind, text });
}

function prepare(shoot: SampleShoot): void {
  for (const { id, role = '', department, callTime } of shoot.day.bookings.all()) {
    if (KEY_ROLES.includes(role)) shoot.act('booking.edit', { id, set: { keyContact: true } });
    if (department === 'Cast')
      shoot.act('booking.edit', {
        id,
        set: {
          pickUpTime: role === 'Child' ? undefined : minutesLater(callTime, -30),
          makeUpTime: minutesLater(callTime, 10),
          onSetTime: minutesLater(callTime, 50),
        },
      });
  }
}

/** Each delivery is recorded with the send, so no job finds mail to post. */
export function answerMostMails(shoot: SampleShoot, sentAt: string): void {
  const { script, id: shootId } = shoot;
  const sends = recipients(shoot.day).flatMap(({ send }) => (send?.waitingMail ? [send] : []));
  const bounced = sends.at(-1);
  const deliveries = sends.map(({ id, waitingMail: mailId = '' }): Step => {
    const reason = id === bounced?.id ? '550 No such user here' : undefined;
    return step('callsheet.recordDelivery', { id, mailId, status: reason ? 'failed' : 'sent', reason }, shootId);
  });
  script.play(SYSTEM, step('batch', { actions: deliveries }, shootId), sentAt);

  for (const [index, { id, bookingId, call }] of sends.slice(0, -4).entries()) {
    if (bookingId === shoot.person('Umar Corrow').id) continue;
    const seen = { id, saw: callKey(call) };
    const reply =
      index % 9 === 2
        ? step('callsheet.markOpened', seen, shootId)
        : step('callsheet.answer', { ...seen, answer: 'confirm' }, shootId);
    script.play({ id: bookingId, role: 'guest' }, reply, minutesLater(sentAt, 3 + 4 * index));
  }
}

export async function addCallsheet({ dayOne, dayTwo, wedding }: SampleShoots, storage: Storage): Promise<void> {
  write(dayOne, {
    ...STANDING_NOTES,
    general:
      'Breakfast is served half an hour before call. The house is a family’s home: shoe covers indoors, and no pictures on social media.',
    departments:
      'Art: two spare kites on standby.\nSound: radio mics for the picnic.\nLocations: cones in the north lot before the move.',
  });
  write(dayTwo, STANDING_NOTES);
  write(wedding, { general: 'Dark, smart clothes. No flash during the ceremony.' });
  prepare(dayOne);
  prepare(dayTwo);
  forecastFor(dayOne, [15, 17]);
  forecastFor(dayTwo);
  forecastFor(wedding);
  const file = await keepDrawing({ storage }, dayOne.script.workspace.settings.id, PARKING_MAP);
  for (const shoot of [dayOne, dayTwo])
    if (file) shoot.act('attachment.add', { id: randomUUID(), name: 'Parking map', file });
  const lastNight = minutesLater(dayOne.time('07:00'), -13 * 60);
  dayOne.script.play(
    dayOne.script.member('ad'),
    step('callsheet.send', { message: 'The side gate’s code is 4471.' }, dayOne.id),
    lastNight,
  );
  answerMostMails(dayOne, lastNight);
}
