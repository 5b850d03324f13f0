import {
  callOffOutlook,
  callsheetSummary,
  carryTargets,
  describeChange,
  headcount,
  recipientOf,
  recipients,
  resendTo,
  standing,
  statusDetail,
  step,
} from '@shootday/core';
import { addressOf, attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { expect, test } from '../support/server-test';

const lastMailTo = async (site, name) => (await site.mails()).findLast((mail) => addressOf(mail) === emailOf(name));
const calendarOf = (mail) => String(attachmentOf(mail, '.ics')).match(/(?<=^(METHOD|SEQUENCE|DTSTART):).*/gm);

test('a day that is called off tells everyone once, shows who knows, and comes back on another date', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  const stale = await loadPage(pageOf(await lastMailTo(site, 'Ines')));
  await stale.answer({ answer: 'confirm' });

  await Promise.all(['ad', 'secondAd'].map((by) => shoot.act('callsheet.callOff', { reason: 'Gales <b>' }, { by })));
  expect(await site.mails()).toHaveLength(10);
  const off = await lastMailTo(site, 'Ines');
  expect(off.subject).toBe('Cancelled: Your call on Wed 14 Oct · Test shoot');
  expect(off.attachments).toHaveLength(1);
  expect(calendarOf(off)).toEqual(['CANCEL', '1', '20261014T140000Z']);
  expect(await (await fetch(`${pageOf(off)}/pdf`)).text()).toContain('so it has no callsheet');

  // Confirming the call is not knowing that it is off.
  expect((await stale.answer({ answer: 'confirm' })).status).toBe(409);
  expect(callsheetSummary(await shoot.day())).toMatchObject({
    headline: 'Called off',
    detail: '0 of 5 know not to come',
  });
  const page = await loadPage(pageOf(off));
  expect(page.html).toContain('The day is called off. Gales &lt;b&gt;');
  expect((await page.answer({ answer: 'late', minutes: 10 })).status).toBe(400);
  await page.answer({ answer: 'confirm' });
  await shoot.act('callsheet.confirmByPhone', { id: (await shoot.day()).person('Tom').id });
  await shoot.act('callsheet.remind', {});
  expect((await site.mails()).slice(10).map(({ subject }) => subject.split(':')[0])).toEqual(
    Array(3).fill('Reminder, cancelled'),
  );

  // Moving the plan tells nobody, and a late cancellation is still of the old date.
  await shoot.act('shoot.edit', { id: shoot.id, set: { date: '2026-10-16' } });
  await resendTo(shoot.act, recipientOf(await shoot.day(), (await shoot.day()).person('Kit')), emailOf('Kit2'));
  expect((await lastMailTo(site, 'Kit2')).subject).toBe(off.subject);
  expect(callsheetSummary(await shoot.day()).detail).toBe('2 of 5 know not to come');

  await shoot.act('callsheet.putBackOn', {});
  expect(statusDetail(recipients(await shoot.day())[0], String)).toContain('not been told that it is back on');
  expect(callOffOutlook(await shoot.day()).label).toBe('Call off');
  await shoot.act('callsheet.send', {});
  const backOn = await lastMailTo(site, 'Ines');
  expect(backOn.subject).toBe('Back on: Your call is 07:00, Fri 16 Oct · Test shoot');
  expect(calendarOf(backOn)).toEqual(['PUBLISH', '2', '20261016T140000Z']);
  expect(callsheetSummary(await shoot.day()).headline).toBe('0 of 5 confirmed');
});

test('calling off reaches people who never had a call, or are on set, and stops the day', async ({ site }) => {
  const shoot = await site.plan({ ...FIVE_CALLS, people: [...FIVE_CALLS.people.slice(0, 2), ['Wren', '07:00']] });
  await shoot.act('booking.checkIn', { id: (await shoot.day()).person('Ines').id });
  expect(callOffOutlook(await shoot.day())).toMatchObject({
    label: 'Call off and mail 2 people',
    warnings: ['1 person already checked in. Tell them on set as well.', 'No email, so ring or text Wren.'],
  });
  await shoot.act('callsheet.callOff', {});
  expect((await site.mails()).map(addressOf).sort()).toEqual(['Ines', 'Tom'].map(emailOf));

  await shoot.act('booking.add', { id: crypto.randomUUID(), personName: 'Kit', email: emailOf('Kit') });
  const [day, evening] = [await shoot.day(), Date.parse('2026-10-15T02:00Z')];
  expect(callsheetSummary(day).detail).toBe('0 of 4 know not to come · 1 not told yet');
  expect([standing(day, evening).headline, headcount(day, evening).late]).toEqual(['Called off', 0]);
  expect(carryTargets([day.shoot], { ...day.shoot, id: 'the day before', date: '2026-10-13' })).toEqual([]);
});

test('a call is cancelled though its person was typed again, or is removed while the mail waits', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  await site.mails();
  const { person } = await shoot.day();
  await shoot.act('booking.remove', { id: person('Kit').id });
  await shoot.act('booking.add', { id: crypto.randomUUID(), personName: 'Kit', email: emailOf('Kit') });
  await shoot.act('shoot.edit', { id: shoot.id, set: { date: '2026-10-16' } });
  await shoot.act('batch', {
    actions: [step('callsheet.callOff', {}), step('booking.remove', { id: person('Tom').id })],
  });
  await site.mails();
  await shoot.act('callsheet.putBackOn', {});
  await shoot.act('callsheet.send', {});
  const cancelled = (await site.mails()).filter(({ subject }) => subject.startsWith('Cancelled: Your call on Wed 14'));
  expect(cancelled.map(addressOf).sort()).toEqual(['Ines', 'Kit', 'Lou', 'Noor', 'Tom'].map(emailOf));
});

test('what waited on a phone while the day was off and back on again is refused', async ({ site, device }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  await site.mails();
  const phone = await device('secondAd');
  await phone.dispatch(step('callsheet.confirmByPhone', { id: (await shoot.day()).person('Tom').id }, shoot.id));
  await phone.dispatch(step('callsheet.callOff', {}, shoot.id));

  for (const type of ['callOff', 'putBackOn', 'send']) await shoot.act(`callsheet.${type}`, {});
  await phone.refresh();
  expect(phone.waiting).toEqual([]);
  expect(callsheetSummary(await shoot.day()).headline).toBe('0 of 5 confirmed');
});

test('a cancellation that is still waiting does not go once the day is back on, and does if it is off again', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  await site.mails();
  site.post.answer = () => 451;
  await shoot.act('callsheet.callOff', {});
  await site.mails();
  await shoot.act('callsheet.putBackOn', {});
  site.post.answer = () => undefined;
  site.setTime(shoot.time('06:30'));
  expect(await site.mails()).toHaveLength(5);
  expect(statusDetail(recipients(await shoot.day())[0], String)).toContain('Their cancellation was not mailed');

  await shoot.act('callsheet.callOff', {});
  expect((await site.mails()).slice(5).map(({ subject }) => subject.split(':')[0])).toEqual(Array(5).fill('Cancelled'));
});

test('a called-off day allows no move of a call, and History words going off and coming back on', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.callOff', { reason: 'Gales' });
  await expect(shoot.act('callsheet.moveCalls', { minutes: 30 })).rejects.toThrow('The day is called off');
  await shoot.act('callsheet.send', { to: [(await shoot.day()).person('Tom').id] });
  await shoot.act('callsheet.putBackOn', {});

  const day = await shoot.day();
  const { entries } = (await site.call('ad', 'GET', `/shoots/${shoot.id}/history`)).body;
  const worded = ({ summary, changes }) => [summary, ...changes.map((change) => describeChange(change, day))];
  expect(entries.slice(0, 3).map(worded)).toEqual([
    ['Put the day back on', 'Test shoot: back on'],
    ['Send the cancellation to Tom'],
    ['Call off the day', 'Test shoot: called off · Gales'],
  ]);
});
