import { randomUUID } from 'node:crypto';
import { filterRecipients, recipients, releaseDetail, statusDetail, textsByHand } from '@shootday/core';
import { createWorkspace } from '@shootday/server';
import { strFromU8, unzipSync } from 'fflate';
import { describe } from 'vitest';
import { addressOf, emailOf } from '../support/callsheets';
import { HANG } from '../support/loopback';
import { COMPANY, MEMBERS } from '../support/plans';
import { PROVIDERS } from '../support/sms-providers';
import { BY_PHONE, expect, INES, linkIn, noticesOf, TOM, test } from '../support/texts-test';

const statuses = async (shoot) => recipients(await shoot.day()).map(({ status }) => status);
const details = async (shoot) => recipients(await shoot.day()).map((person) => statusDetail(person, shoot.clock));

async function sentTo(site, description = BY_PHONE) {
  const shoot = await site.plan(description);
  await shoot.act('callsheet.send');
  await site.server.jobs.drain();
  return shoot;
}

async function aMinuteLater(site) {
  await site.server.jobs.drain();
  site.setTime(site.now() + 60_000);
  await site.server.jobs.drain();
}

describe.for(PROVIDERS)('through %s', (name) => {
  test('a call is texted with a link to its page, and signed reports count in any order', async ({
    site,
    provider,
  }) => {
    const sms = await provider(name);
    const shoot = await sentTo(site);
    const [ines, tom] = [await sms.latestTo(INES), await sms.latestTo(TOM)];
    expect(ines.body).toMatch(
      /^Test shoot: your call is 07:00, Wed 14 Oct, at House, 14 Example Terrace\. Reply YES to confirm\. http\S+\/t\/\w{12}$/,
    );
    expect(await (await fetch(linkIn(ines))).text()).toMatch(/Ines.*Confirm my call/s);
    expect((await fetch(`${linkIn(ines)}x`)).status).toBe(404);

    expect((await sms.report(ines, 'failed', 'another key')).status).toBe(403);
    expect((await sms.reply(INES, 'YES', 'id', 'another key')).status).toBe(403);
    expect(await statuses(shoot)).toEqual(['sent', 'sent']);
    for (const status of ['delivered', 'sent', 'delivered']) await sms.report(ines, status);
    for (const status of ['failed', 'sent', 'failed']) await sms.report(tom, status);
    expect(await statuses(shoot)).toEqual(['delivered', 'failed']);
    expect((await details(shoot))[1]).toContain('The phone is off');
    expect(await noticesOf(site, 'ad')).toMatchObject([{ title: 'A text did not arrive' }]);
  });

  test('YES confirms, other words reach staff once, and STOP holds on every shoot until START', async ({
    site,
    provider,
  }) => {
    const sms = await provider(name);
    await site.act('member.edit', { id: MEMBERS.secondAd.id, set: { projectIds: [] } });
    const shoot = await sentTo(site);
    await sms.reply(INES, ' Yes! ');
    await sms.reply(TOM, 'Yes but I have no car', 'once');
    await sms.reply('+12135550177', 'Win a prize');
    const told = await noticesOf(site, 'ad');
    await sms.reply(TOM, 'Yes but I have no car', 'once');
    expect(await statuses(shoot)).toEqual(['confirmed', 'sent']);
    expect(filterRecipients(recipients(await shoot.day()), 'problems')).toMatchObject([{ phone: '213.555.0102' }]);
    expect(told.map(({ title }) => title).sort()).toEqual(['1 of 2 confirmed their call', 'Tom replied']);
    expect([await noticesOf(site, 'ad'), await noticesOf(site, 'secondAd')]).toEqual([told, []]);

    await sms.reply(TOM, 'stop');
    expect((await details(shoot))[1]).toContain('They replied STOP');
    const unsent = await site.plan(BY_PHONE);
    const stopped = async () => (await site.call('ad', 'GET', `/shoots/${unsent.id}/stopped-texts`)).body.phones;
    expect(await stopped()).toEqual(['213.555.0102']);
    const next = await sentTo(site);
    expect([await statuses(next), (await details(next))[1], sms.texts.length]).toEqual([
      ['sent', 'failed'],
      expect.stringContaining('STOP'),
      3,
    ]);
    await sms.reply(TOM, 'START');
    expect(await stopped()).toEqual([]);
    await next.act('callsheet.send', { to: [(await next.day()).person('Tom').id] });
    expect([(await sms.sent()).length, (await details(next))[1]]).toEqual([4, 'By text']);
  });

  test('a bad number fails, and a limit or a wrong password makes texts wait, then go once', async ({
    site,
    provider,
  }) => {
    const sms = await provider(name);
    sms.refuse = (request) => (request.includes('5550102') ? sms.badNumber : sms.tooMany);
    const shoot = await sentTo(site);
    expect(await statuses(shoot)).toEqual(['waiting', 'failed']);
    expect(await details(shoot)).toEqual([
      expect.stringContaining('Too Many Requests'),
      expect.stringContaining('Invalid'),
    ]);
    const refused = await sms.connect({ password: 'wrong' });
    sms.refuse = () => undefined;
    await expect(refused.verify()).rejects.toMatchObject({ reason: expect.stringContaining('Authenticate') });
    await aMinuteLater(site);
    expect(await (await sms.connect()).verify()).toContain('accepts the account');
    await shoot.act('callsheet.retry');
    await aMinuteLater(site);
    expect(sms.texts.map(({ body }) => body.slice(0, 10))).toEqual(['Test shoot', 'Test shoot']);
    expect(await statuses(shoot)).toEqual(['sent', 'sent']);
  });

  test('a text that was taken with no answer never goes twice without saying so', async ({ site, provider }) => {
    const sms = await provider(name);
    await sms.connect({ timeout: 1500 });
    sms.afterTaking = () => (sms.texts.length === 1 ? HANG : undefined);
    const shoot = await sentTo(site, { ...BY_PHONE, people: BY_PHONE.people.slice(0, 1) });
    await site.stop();
    await site.startAgain();
    await aMinuteLater(site);
    const [first, ...later] = sms.texts.map(({ body }) => body);
    expect(later).toEqual(name === 'Twilio' ? [`Repeat: ${first}`] : []);
    expect(await statuses(shoot)).toEqual(['sent']);
  });
});

test('each person gets mail, text or both, and a guardian’s one YES confirms both children', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const reached = (name, phone, reachBy) => [name, '07:00', { email: emailOf(name), phone, reachBy }];
  const child = (name) => [name, '08:00', { age: 9, phone: '213 555 0166', guardianPhone: '213 555 0104' }];
  const people = [
    reached('Ines', INES, 'both'),
    reached('Tom', TOM, 'text'),
    reached('Noor', '213 555 0103'),
    child('Mia'),
    child('Leo'),
  ];
  const shoot = await sentTo(site, { ...BY_PHONE, people });
  expect((await site.mails()).map(addressOf).sort()).toEqual(['Ines', 'Noor'].map(emailOf));
  expect(sms.texts.map(({ to }) => to.slice(-3)).sort()).toEqual(['101', '102', '104', '104']);
  await sms.reply('+12135550104', 'yes');
  expect(await statuses(shoot)).toEqual(['sent', 'sent', 'sent', 'confirmed', 'confirmed']);
});

test('reminders, changes and call-offs are texted, and a YES counts only for the call that it answers', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const shoot = await sentTo(site);
  await shoot.act('callsheet.remind');
  expect((await sms.latestTo(INES)).body).toMatch(/^Reminder: /);
  await shoot.act('callsheet.remind');
  expect(await sms.sent()).toHaveLength(4);

  sms.refuse = () => sms.tooMany;
  await shoot.act('callsheet.moveCalls', { minutes: 30 });
  await shoot.act('callsheet.send', { message: 'Bring boots' });
  await sms.sent();
  await sms.reply(INES, 'YES');
  expect(await statuses(shoot)).toEqual(['waiting', 'waiting']);
  sms.refuse = () => undefined;
  await aMinuteLater(site);
  expect((await sms.latestTo(INES)).body).toMatch(/^CHANGED: .* 07:30, .* Bring boots\. Reply YES/);

  await shoot.act('booking.remove', { id: (await shoot.day()).person('Tom').id });
  await shoot.act('callsheet.callOff', { reason: 'Storm' });
  expect((await sms.latestTo(INES)).body).toMatch(/is CANCELLED\. Do not come\. Storm\. Reply YES/);
  expect((await sms.latestTo(TOM)).body).toMatch(/is CANCELLED\. Do not come\.$/);
});

test('correcting a number ends its link and its say, and spacing it anew changes nothing', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const shoot = await sentTo(site);
  const { person } = await shoot.day();
  await shoot.act('booking.correct', { id: person('Ines').id, set: { phone: '213 555 0111' } });
  await shoot.act('booking.correct', { id: person('Tom').id, set: { phone: '+1 213 555 0102' } });
  const opens = async (number) => (await fetch(linkIn(await sms.latestTo(number)))).status;
  await sms.reply(INES, 'YES');
  expect([await statuses(shoot), await opens(INES), await opens(TOM)]).toEqual([['changed', 'sent'], 410, 200]);
  await shoot.act('callsheet.send');
  expect([await opens('+12135550111'), await opens(INES), sms.texts.length]).toEqual([200, 410, 3]);
  await sms.reply(INES, 'YES');
  expect(await statuses(shoot)).toEqual(['sent', 'sent']);
});

test('the daily cap stops a text, which can be sent the next day', async ({ site, provider }) => {
  const sms = await provider();
  site.server.services.dailyTextCap = 1;
  const shoot = await sentTo(site);
  expect([sms.texts.length, (await details(shoot)).join()]).toEqual([1, expect.stringContaining('is used up')]);
  site.setTime(site.now() + 25 * 3_600_000);
  await shoot.act('callsheet.retry');
  expect((await sms.sent()).map(({ to }) => to).sort()).toEqual([INES, TOM]);
});

test('a signing link is texted, and one that does not arrive is shown', async ({ site, provider }) => {
  const shoot = await site.plan(BY_PHONE);
  const invitation = { id: randomUUID(), bookingId: (await shoot.day()).person('Ines').id, phone: '213 555 0101' };
  const sms = await provider();
  await shoot.act('release.invite', invitation);
  const text = await sms.latestTo(INES);
  expect((await fetch(linkIn(text))).url).toContain('/sign/');
  const release = async () => (await shoot.day()).releases.get(invitation.id);
  expect(releaseDetail(await shoot.day(), await release())).toContain('Link sent to 213 555 0101');
  await sms.report(text, 'failed');
  expect((await release()).problem).toContain('could not be texted');
});

test('with no provider, a signing link waits for a phone, and a corrected number ends it', async ({ site }) => {
  const shoot = await site.plan({ ...BY_PHONE, people: [['Ines', '07:00', { phone: INES }]] });
  const invitation = { id: randomUUID(), bookingId: (await shoot.day()).person('Ines').id, phone: INES };
  const left = async () => textsByHand(COMPANY, await shoot.day());
  const detail = async () => releaseDetail(await shoot.day(), (await shoot.day()).releases.get(invitation.id));
  await shoot.act('release.invite', invitation);
  const [text] = await left();
  const { urls } = (await site.call('ad', 'GET', `/shoots/${shoot.id}/text-links`)).body;
  const opens = async () => (await fetch(linkIn({ body: text.body(urls[text.id]) }))).status;
  expect([text.phone, await opens(), await detail()]).toEqual([INES, 200, expect.stringContaining('Link to text')]);
  await shoot.act(text.done.type, text.done.args);
  expect([await left(), await detail()]).toEqual([[], expect.stringContaining('Link sent')]);

  await shoot.act('booking.correct', { id: invitation.bookingId, set: { phone: TOM } });
  expect([await left(), await opens()]).toEqual([[], 410]);
  await shoot.act('release.invite', { ...invitation, phone: TOM });
  await expect(shoot.act(text.done.type, text.done.args)).rejects.toThrow('replaced');
  expect(await left()).toMatchObject([{ phone: TOM }]);
});

test('a number signs a member in, however they write it, and only to the workspace that has it', async ({
  site,
  provider,
}) => {
  const post = (path, body) => site.call(undefined, 'POST', path, body);
  await site.act('member.edit', { id: MEMBERS.ad.id, set: { phone: '213-555-0101' } });
  await createWorkspace(site.server.services, { ...COMPANY, ownerName: 'Zoë', email: MEMBERS.ad.email });
  expect((await post('/auth/code', { phone: INES })).body.code).toBe('blocked');
  const sms = await provider();
  for (const phone of [TOM, '0101', '+44 213 555 0101'])
    expect((await post('/auth/code', { phone })).body.code).toBe('not_invited');
  await post('/auth/code', { phone: '(213) 555 0101' });
  const proof = { phone: INES, code: (await sms.latestTo(INES)).body.slice(0, 8) };
  expect((await post('/auth/token', proof)).body.members).toMatchObject([{ workspaceId: site.workspaceId }]);
  expect((await post('/auth/token', proof)).status).toBe(401);
});

test('with no provider, each text waits for a phone, with its link, and is recorded', async ({ site }) => {
  const shoot = await sentTo(site);
  const left = async () => textsByHand(COMPANY, await shoot.day());
  const [ines] = await left();
  const { urls } = (await site.call('ad', 'GET', `/shoots/${shoot.id}/text-links`)).body;
  expect(await (await fetch(linkIn({ body: ines.body(urls[ines.id]) }))).text()).toContain(ines.name);
  await shoot.act(ines.done.type, ines.done.args);
  expect([await statuses(shoot), (await left()).length]).toEqual([['sent', 'to_text'], 1]);
  await shoot.act('callsheet.callOff');
  await expect(shoot.act(ines.done.type, ines.done.args)).rejects.toThrow('something newer');
  expect((await left()).map(({ body }) => body())).toEqual(Array(2).fill(expect.stringContaining('CANCELLED')));
  await shoot.act('callsheet.putBackOn');
  expect(await left()).toEqual([]);
});

test('a number and a reply are exported and erased, and a STOP outlasts that', async ({ site, provider }) => {
  const sms = await provider();
  const shoot = await sentTo(site);
  await sms.reply(INES, 'I am in hospital');
  const records = [{ collection: 'bookings', shootId: shoot.id, id: (await shoot.day()).person('Ines').id }];
  const zip = await fetch(`${site.url}/personal-data/export`, {
    method: 'POST',
    headers: { authorization: `Bearer ${(await site.session('owner')).token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ records }),
  });
  const exported = Object.values(unzipSync(new Uint8Array(await zip.arrayBuffer()))).map((file) => strFromU8(file));
  expect(exported).toEqual([expect.stringContaining('I am in hospital'), expect.stringContaining(INES)]);

  await sms.reply(INES, 'STOP');
  await site.call('owner', 'POST', '/personal-data/erase', { records });
  const held = await Promise.all((await site.database.db.collections()).map((each) => each.find().toArray()));
  expect(
    held
      .flat()
      .map((each) => JSON.stringify(each))
      .filter((each) => /555.?0101|in hospital/.test(each)),
  ).toEqual([]);
  expect(await statuses(await sentTo(site))).toEqual(['failed', 'sent']);
});

test('someone with no email is texted their time card, and an OK to it confirms no call', async ({
  site,
  provider,
}) => {
  const sms = await provider(PROVIDERS[0]);
  const other = await sentTo(site);
  const shoot = await site.plan(BY_PHONE);
  const { id } = (await shoot.day()).bookings.all().find(({ personName }) => personName.startsWith('Ines'));
  await shoot.act('booking.checkIn', { id }, { at: '03:00' });
  await shoot.act('booking.checkOut', { ids: [id] }, { at: '05:30' });
  await shoot.act('timeCard.send', { ids: [id] }, { by: 'producer' });
  await site.server.jobs.drain();
  const text = await sms.latestTo(INES);
  expect(text.body).toContain('2.50 hours on Wed 14 Oct');
  expect(await (await fetch(linkIn(text))).text()).toContain('This is right');
  await sms.reply(INES, 'OK');
  expect([await statuses(other), (await details(other))[0]]).toEqual([['sent', 'sent'], expect.stringContaining('OK')]);
});
