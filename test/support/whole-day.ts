import { randomUUID } from 'node:crypto';
import { minutesLater, step } from '@shootday/core';

// What happened on the reference day. A shot is `[label, ...the time of each take]`, and its last take is approved.
const RUN = [
  ['07:00', 'Crew call'],
  ['07:30', 'Light the kitchen'],
  ['08:40', 'Talent call'],
  ['09:25', 'Kitchen', ['2A', '09:41', '09:52', '10:15'], ['2B', '10:35', '10:59'], ['2C', '11:24', '11:36']],
  ['11:40', 'Basement', ['4A', '12:05', '12:15'], ['4B', '12:50']],
  ['12:55', 'Lunch'],
  ['13:55', 'Company move'],
  ['14:55', 'Park setup'],
  ['15:40', 'Swings', ['6A', '15:58', '16:20']],
  ['16:25', 'Picnic', ['7A', '17:00'], ['7B', '17:30']],
  ['17:35', 'Golden hour', ['9A', '18:02', '18:17']],
];

/** Plays a planned reference day to its end: 4C is dropped, one person is absent, and everyone else is checked out. */
export async function playWholeDay(site, shoot) {
  const day = await shoot.day();
  const actions = [];
  const play = (at, type, args) =>
    actions.push({ ...step(type, args, shoot.id), id: randomUUID(), at: at.length === 5 ? shoot.time(at) : at });
  const absent = day.person('Umar Corrow');
  const child = day.person('Greta Ashgrove');
  const present = day.bookings.all().filter((booking) => booking !== absent);

  for (const { id, callTime } of present) play(callTime, 'booking.checkIn', { id });
  play('09:00', 'booking.markAbsent', { id: absent.id });
  for (const [start, title, ...shots] of RUN) {
    if (title === 'Lunch') play(start, 'shot.drop', { id: day.shot('4C').id });
    play(start, 'block.start', { id: day.block(title).id });
    for (const [label, ...rolls] of shots)
      for (const at of rolls) {
        const id = randomUUID();
        const cutAt = minutesLater(shoot.time(at), 1);
        play(at, 'take.roll', { id, shotId: day.shot(label).id });
        play(cutAt, 'take.cut', { id });
        play(cutAt, 'take.edit', { id, set: { clips: [`A001C${at.replace(':', '')}`] } });
        if (at === rolls.at(-1)) play(cutAt, 'take.approve', { id });
      }
  }
  play('18:20', 'block.end', { id: day.block('Golden hour').id });
  play('09:25', 'delay.add', {
    id: randomUUID(),
    minutes: 25,
    reason: 'lighting',
    note: 'The generator tripped',
    blockId: day.block('Kitchen').id,
  });
  play('14:10', 'incident.add', { id: randomUUID(), kind: 'damage', note: 'A stand scuffed the hall door.' });
  play('16:28', 'booking.checkOut', { ids: [child.id] });
  play('18:45', 'booking.checkOut', { ids: day.bookings.where('department', 'Camera').map(({ id }) => id) });
  play('19:15', 'booking.checkOut', { ids: present.map(({ id }) => id) });

  for (const [name, planned, amount, payer, reason, decision] of [
    ['Catering', 200_000, 50_000, 'client', 'Twelve more lunches', 'approved'],
    ['Camera', 620_000, -35_000, 'vendor', 'The second monitor never came', 'approved'],
    ['Grip and electric', 540_000, 90_000, 'client', 'A crane for the kite', 'rejected'],
  ]) {
    const [categoryId, id] = [randomUUID(), randomUUID()];
    play('06:00', 'budgetCategory.add', { id: categoryId, name, planned });
    play('11:20', 'budgetChange.request', { id, categoryId, amount, payer, reason, payerNote: 'Per Femi' });
    play('11:30', 'budgetChange.decide', { id, decision });
  }

  site.setTime(shoot.time('19:20'));
  const { results } = (await site.call('producer', 'POST', '/actions', { actions })).body;
  const failed = results.find(({ status }) => status !== 'applied');
  if (failed) throw new Error(failed.message);
}
