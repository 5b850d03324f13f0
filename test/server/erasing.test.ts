import { randomUUID } from 'node:crypto';
import { HOUR, step } from '@shootday/core';
import { addressOf, loadPage, pageOf } from '../support/callsheets';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

const QUILLA = { personName: 'Quilla "Q" Brandt (Jr.)', email: 'quilla+set@example.test' };

test('erasing a person clears them from the log, refusals, held actions, notices and waiting mail', async ({
  site,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [[QUILLA.personName, '09:00', QUILLA], ['Kit']] });
  const day = await shoot.day();
  const { id } = day.person(QUILLA.personName);
  const send = (type, args) => site.send('ad', step(type, args, shoot.id));

  expect((await send('callsheet.confirmByPhone', { id })).message).toContain('Quilla');
  await shoot.act('callsheet.send');
  const page = await loadPage(pageOf(await site.mailTo(QUILLA.email)));
  await page.answer({ answer: 'late', minutes: 10, message: 'At the dentist' });
  await page.answer({ answer: 'confirm' });
  await shoot.act('callsheet.confirmByPhone', { id });
  for (const _ of ['once', 'and again, which changes nothing']) await shoot.act('booking.checkIn', { id });
  const bystander = await shoot.act('block.extend', { id: day.block('Kitchen').id, minutes: 5 });

  site.post.answer = () => 451;
  await shoot.act('booking.edit', { id, set: { callTime: shoot.time('08:00') } });
  await shoot.act('callsheet.send');
  await shoot.act('shoot.lock', { sendTo: [QUILLA.email] }, { by: 'producer' });
  const held = await send('booking.markAbsent', { id });
  await shoot.act('heldAction.dismiss', { id: held.id }, { by: 'producer' });
  await send('release.add', { id: randomUUID(), signerName: QUILLA.personName });
  const mailed = (await site.mails()).length;
  const outbox = (await site.call('ad', 'GET', '/outbox')).body;
  expect(JSON.stringify(outbox).match(/Quilla/g)).toHaveLength(3);

  const records = [id, day.person('Kit').id].map((each) => ({ collection: 'bookings', id: each, shootId: shoot.id }));
  expect((await site.call('owner', 'POST', '/personal-data/erase', { records })).status).toBe(204);

  const left = [];
  for (const collection of await site.database.db.collections())
    if (/quilla|dentist/i.test(JSON.stringify(await collection.find().toArray()))) left.push(collection.collectionName);
  // A report never changes, and lists the addresses that it was meant for.
  expect(left).toEqual(['wrapReports']);
  const { notices } = (await site.call('ad', 'GET', `/outbox?since=${outbox.cursor}`)).body.records;
  expect(notices).toMatchObject(Array(3).fill({ title: 'Erased person' }));

  site.post.answer = () => undefined;
  site.setTime(site.now() + HOUR);
  expect((await site.mails()).slice(mailed).map(addressOf)).toEqual([]);
  expect(await site.database.jobs.countDocuments()).toBe(0);
  await shoot.act('shoot.reopen', {}, { by: 'producer' });
  await shoot.act('undo', { actionId: bystander.id });
});
