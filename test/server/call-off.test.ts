import {
  callOffOutlook,
  callsheetSummary,
  carryTargets,
  headcount,
  recipients,
  resendTo,
  statusDetail,
} from '@shootday/core';
import { addressOf, attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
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
  expect(await pdfText(Buffer.from(await (await fetch(`${pageOf(off)}/pdf`)).arrayBuffer()))).toContain('called off');

  // Confirming the call is not knowing that it is off.
  expect((await stale.answer({ answer: 'confirm' })).status).toBe(409);
  expect(callsheetSummary(await shoot.day())).toMatchObject({ headline: 'Called off', detail: '0 of 5 know' });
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
  await shoot.act('batch', resendTo((await shoot.day()).person('Kit'), emailOf('Kit2')));
  expect((await lastMailTo(site, 'Kit2')).subject).toBe(off.subject);
  expect(callsheetSummary(await shoot.day()).detail).toBe('2 of 5 know');

  await shoot.act('callsheet.putBackOn', {});
  expect(statusDetail(recipients(await shoot.day())[0], String)).toContain('not been told that it is back on');
  expect(callOffOutlook(await shoot.day()).label).toBe('Call off');
  await shoot.act('callsheet.send', {});
  const backOn = await lastMailTo(site, 'Ines');
  expect(backOn.subject).toBe('Back on: Your call is 07:00, Fri 16 Oct · Test shoot');
  expect(calendarOf(backOn)).toEqual(['PUBLISH', '2', '20261016T140000Z']);
  expect(callsheetSummary(await shoot.day()).headline).toBe('0 of 5 confirmed');
});

test('calling off reaches people who never had a call, leaves out those on set, and closes the day to carried shots', async ({
  site,
}) => {
  const shoot = await site.plan({ ...FIVE_CALLS, people: [...FIVE_CALLS.people.slice(0, 3), ['Wren', '07:00']] });
  await shoot.act('booking.checkIn', { id: (await shoot.day()).person('Ines').id });
  expect(callOffOutlook(await shoot.day())).toMatchObject({
    label: 'Call off and mail 2 people',
    warnings: ['1 person checked in, and will get no mail. Tell them on set.', 'No email, so ring or text Wren.'],
  });
  await shoot.act('callsheet.callOff', {});
  expect((await site.mails()).map(addressOf).sort()).toEqual(['Noor', 'Tom'].map(emailOf));

  // Tom turns up anyway. Nothing tells him that the day is back on.
  await shoot.act('booking.checkIn', { id: (await shoot.day()).person('Tom').id });
  await shoot.act('callsheet.send', {});
  expect(await site.mails()).toHaveLength(2);
  const day = await shoot.day();
  expect(recipients(day).map(({ status }) => status)).toEqual(['sent', 'sent', 'no_email']);
  expect(headcount(day, Date.parse('2026-10-14T16:00Z')).late).toBe(0);
  expect(carryTargets([day.shoot], { ...day.shoot, id: 'the day before', date: '2026-10-13' })).toEqual([]);
});

test('a call-off is refused when the day has moved meanwhile, or everyone is in', async ({ site }) => {
  const shoot = await site.plan({ ...FIVE_CALLS, people: FIVE_CALLS.people.slice(0, 1) });
  await expect(shoot.act('callsheet.callOff', { was: { date: '2026-10-13' } })).rejects.toThrow('“Date” was changed');
  await shoot.act('booking.checkIn', { id: (await shoot.day()).person('Ines').id });
  await expect(shoot.act('callsheet.callOff', {})).rejects.toThrow('wrap the day instead');
  expect(await site.mails()).toEqual([]);
});
