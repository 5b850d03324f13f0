import {
  callsheetSummary,
  callsheetWarnings,
  DAY,
  recipientOf,
  recipients,
  resendTo,
  SYSTEM,
  sendOf,
  step,
} from '@shootday/core';
import { addressOf, attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { MEMBERS, REFERENCE_DAY } from '../support/plans';
import { expect, test } from '../support/server-test';

const INES = emailOf('Ines');
const mailsTo = async (site, address) => (await site.mails()).filter((mail) => addressOf(mail) === address);
const statuses = async (shoot) => recipients(await shoot.day()).map(({ status }) => status);

async function send(site, shoot, args = {}) {
  await shoot.act('callsheet.send', args);
  return (await mailsTo(site, INES)).at(-1);
}

async function moveCall(shoot, name, minutes) {
  await shoot.act('callsheet.moveCalls', { minutes, bookingIds: [(await shoot.day()).person(name).id] });
}

test('check 06: two ADs who send together send one set, and remind together remind once', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  const together = (type) => Promise.all(['ad', 'secondAd'].map((by) => shoot.act(type, {}, { by })));
  await together('callsheet.send');
  expect(await site.mails()).toHaveLength(5);
  for (const mail of site.post.mails.slice(0, 2)) await (await loadPage(pageOf(mail))).answer({ answer: 'confirm' });
  await together('callsheet.remind');
  // A phone whose clock is hours ahead cannot get round the limit.
  await shoot.act('callsheet.remind', {}, { at: '11:00' });
  expect(await site.mails()).toHaveLength(8);
});

test('changing one call among 60 asks one person to confirm again, and shows them old and new', async ({ site }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  await shoot.act('callsheet.send', {});
  await Promise.all(
    (await site.mails()).map(async (mail) => (await loadPage(pageOf(mail))).answer({ answer: 'confirm' })),
  );
  expect(await statuses(shoot)).toEqual(Array(60).fill('confirmed'));

  await moveCall(shoot, 'Bram Northway', 45);
  await shoot.act('callsheet.send', {});
  const revised = (await site.mails()).slice(60);
  expect(revised.map(addressOf)).toEqual(['person11@example.test']);
  expect(revised[0].text).toContain('The time was 07:00, and is now 07:45. Please confirm again.');

  await shoot.act('callsheet.send', { to: 'everyone' });
  expect((await site.mails()).filter(({ text }) => text.includes('you need not confirm again'))).toHaveLength(59);
  expect((await statuses(shoot)).filter((status) => status !== 'confirmed')).toEqual(['sent']);
});

test('a Confirm from a page that has gone stale is refused, and shows the new call', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  const stale = await loadPage(pageOf(await send(site, shoot)));
  await moveCall(shoot, 'Ines', 30);
  await send(site, shoot);
  const reply = await stale.answer({ answer: 'confirm' });
  expect([reply.status, await reply.text()]).toEqual([409, expect.stringContaining('is now 07:30')]);
  expect((await statuses(shoot))[0]).toBe('sent');
});

test('HEAD and GET of every link open and confirm nothing', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  const url = pageOf(await send(site, shoot));
  for (const method of ['HEAD', 'GET']) {
    for (const path of ['', '?answer=confirm', '/pdf', '/calendar'])
      expect((await fetch(url + path, { method })).status).toBe(200);
    expect((await fetch(`${url}/opened`, { method })).status).toBe(404);
  }
  expect(await statuses(shoot)).toEqual(Array(5).fill('sent'));
});

test('one person on two days has two stable UIDs, and two moves make SEQUENCE 0, 1, 2', async ({ site }) => {
  const first = await site.plan(FIVE_CALLS);
  await send(site, await site.plan({ ...FIVE_CALLS, date: '2026-10-15' }));
  await send(site, first);
  for (const minutes of [30, 15]) {
    await moveCall(first, 'Ines', minutes);
    await send(site, first);
  }
  const files = (await mailsTo(site, INES)).map((mail) => String(attachmentOf(mail, '.ics')));
  const values = (name) => files.map((file) => new RegExp(`^${name}:(.*)$`, 'm').exec(file)[1]);
  const [otherDay, ...sameDay] = values('UID');
  expect(new Set(sameDay).size).toBe(1);
  expect(sameDay).not.toContain(otherDay);
  expect(values('SEQUENCE')).toEqual(['0', '0', '1', '2']);
  expect(values('DTSTART').at(-1)).toBe('20261014T144500Z');
});

test('a refusal marks one person failed, and a corrected address gets their mail', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  site.post.answer = (address) => (address === INES ? 550 : undefined);
  await send(site, shoot);
  const day = await shoot.day();
  expect(await statuses(shoot)).toEqual(['failed', 'sent', 'sent', 'sent', 'sent']);
  expect(sendOf(day, day.person('Ines').id).failure).toContain('No such user');
  await resendTo(shoot.act, recipientOf(await shoot.day(), day.person('Ines')), 'ines.park@example.test');
  expect(await mailsTo(site, 'ines.park@example.test')).toHaveLength(1);
  expect(await statuses(shoot)).toEqual(Array(5).fill('sent'));
});

test('a passing fault is retried after a restart, and skips the revision that was replaced', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  site.post.answer = () => 451;
  await send(site, shoot);
  await moveCall(shoot, 'Ines', 30);
  await send(site, shoot);
  expect(await statuses(shoot)).toEqual(Array(5).fill('waiting'));

  expect(recipients(await shoot.day())[1].send.holdUp).toContain('Try later');

  await site.stop();
  site.post.answer = () => undefined;
  site.setTime(shoot.time('06:10'));
  await site.startAgain();
  expect(await site.mails()).toHaveLength(5);
  expect((await mailsTo(site, INES))[0].subject).toContain('07:30');
  expect(pdfText(attachmentOf((await mailsTo(site, emailOf('Tom')))[0], '.pdf'))).toContain('Revision 2');
});

test('a link ends when its address is corrected, when its person is removed, and a week after wrap', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await send(site, shoot);
  const links = await Promise.all(['Ines', 'Tom', 'Kit'].map(async (name) => pageOf(await site.mailTo(emailOf(name)))));
  const replies = () => Promise.all(links.map(async (url) => (await fetch(url)).status));
  const day = await shoot.day();
  await shoot.act('booking.edit', { id: day.person('Ines').id, set: { email: 'another@example.test' } });
  await shoot.act('booking.remove', { id: day.person('Tom').id });
  expect(await replies()).toEqual([410, 410, 200]);
  site.setTime(site.now() + 8 * DAY);
  expect(await replies()).toEqual([410, 410, 410]);
});

test('a test goes to the sender alone, with nobody’s link, and makes no revision', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.sendTest', {});
  const mails = await site.mails();
  expect(mails.map(addressOf)).toEqual([MEMBERS.ad.email]);
  expect(mails[0].html).not.toContain('/call/');
  expect(pdfText(attachmentOf(mails[0], '.pdf'))).toContain('Draft, not yet sent');
  expect(await statuses(shoot)).toEqual(Array(5).fill('unsent'));
});

test('a sample shoot sends no real mail', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  await site.server.services.workspaceLogs.of(site.workspaceId).perform(SYSTEM, step('shoot.markSample', {}, shoot.id));
  await send(site, shoot);
  expect(site.post.mails).toEqual([]);
  expect(await statuses(shoot)).toEqual(Array(5).fill('failed'));
});

test('someone taken off the day gets one cancellation with the next send, and a new call if they come back', async ({
  site,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await (await loadPage(pageOf(await send(site, shoot)))).answer({ answer: 'confirm' });
  const { person } = await shoot.day();
  const removal = await shoot.act('booking.remove', { id: person('Ines').id });
  await shoot.act('booking.remove', { id: person('Tom').id });
  // Kit's row is only typed again.
  await shoot.act('booking.remove', { id: person('Kit').id });
  await shoot.act('booking.add', { id: crypto.randomUUID(), personName: 'kit', email: emailOf('Kit') });
  expect(await site.mails()).toHaveLength(5);
  expect(callsheetSummary(await shoot.day())).toMatchObject({
    detail: 'Revision 1 · 2 calls to cancel',
    reach: { affected: 3, everyone: 5 },
  });

  site.post.answer = (address) => (address === emailOf('Tom') ? 550 : undefined);
  const cancellation = await send(site, shoot);
  expect(cancellation.subject).toBe('Cancelled: Your call on Wed 14 Oct · Test shoot');
  expect(cancellation.attachments.map(({ filename }) => filename)).toEqual(['call.ics']);
  expect(callsheetWarnings(await shoot.day())).toContain('Taken off the day, and you need to tell them yourself: Tom.');
  await send(site, shoot);
  expect((await site.mails()).slice(5).map(addressOf).sort()).toEqual([INES, emailOf('Kit')]);

  await shoot.act('undo', { actionId: removal.id });
  expect((await statuses(shoot))[0]).toBe('unsent');
  expect((await send(site, shoot)).text).toContain('View and confirm my call');
  const files = (await mailsTo(site, INES)).map((mail) => String(attachmentOf(mail, '.ics')));
  expect(new Set(files.map((file) => /^UID:.*/m.exec(file)[0])).size).toBe(1);
  expect(files.map((file) => file.match(/(?<=^(METHOD|SEQUENCE|STATUS):).*/gm).join(' '))).toEqual([
    'PUBLISH 0',
    'CANCEL 1 CANCELLED',
    'PUBLISH 2',
  ]);
});
