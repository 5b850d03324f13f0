import { acknowledgements, noticeMessage, textsByHand } from '@shootday/core';
import { addressOf, emailOf } from '../support/callsheets';
import { COMPANY, MEMBERS } from '../support/plans';
import { BY_PHONE, expect, INES, linkIn, noticesOf, TOM, test } from '../support/texts-test';

const text = 'Ceremony moved indoors';
const WEDDING = {
  ...BY_PHONE,
  people: [
    ['Ada', '07:00', { email: MEMBERS.shooterA.email }],
    ['Ines', '07:00', { phone: INES }],
    ['Kit', '07:00'],
    ['Tom', '07:00', { phone: TOM, email: emailOf('Tom') }],
  ],
};

async function standing(shoot) {
  const day = await shoot.day();
  const { people } = acknowledgements(day, day.callsheetMessages.all()[0].id);
  return Object.fromEntries(people.map(({ name, label }) => [name, label]));
}

test('each person is told their quickest way, a failed text goes by mail, and staff see who has got it', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  await site.act('member.edit', { id: MEMBERS.secondAd.id, set: { projectIds: [] } });
  const shoot = await site.plan(WEDDING);
  await shoot.act('announcement.send', { text });
  expect((await site.mails()).map(addressOf)).toEqual([MEMBERS.shooterA.email]);
  expect((await sms.latestTo(INES)).body).toMatch(/^Test shoot: Ceremony moved indoors\. Reply YES/);
  expect(await standing(shoot)).toEqual({ Ada: 'Sent', Ines: 'Sent', Kit: 'Failed', Tom: 'Sent' });
  const told = await Promise.all(
    ['shooterA', 'producer', 'shooterB', 'secondAd', 'ad'].map((who) => noticesOf(site, who)),
  );
  expect(told).toMatchObject([[{ title: text }], [{ title: text }], [], [], []]);

  await sms.reply(INES, 'ok');
  await shoot.act('announcement.acknowledge', { id: told[0][0].subjectId }, { by: 'shooterA' });
  await sms.report(await sms.latestTo(TOM), 'failed');
  const page = await fetch(linkIn({ body: (await site.mailTo(emailOf('Tom'))).text }));
  expect([await page.text(), (await standing(shoot)).Tom]).toEqual([
    expect.stringContaining(text),
    expect.not.stringContaining('Got'),
  ]);
  await fetch(page.url, { method: 'POST' });
  expect(await standing(shoot)).toEqual({ Ada: 'Got it', Ines: 'Got it', Kit: 'Failed', Tom: 'Got it' });
  expect((await shoot.day()).callsheetRevisions.size).toBe(0);

  await shoot.act('callsheet.withdrawMessage', { id: told[0][0].subjectId });
  expect((await fetch(page.url)).status).toBe(410);
});

test('one for some people tops their pages alone, stays off lock screens, and with no provider waits for a phone', async ({
  site,
}) => {
  const shoot = await site.plan(WEDDING);
  const { person } = await shoot.day();
  await shoot.act('callsheet.send');
  await shoot.act('announcement.send', { text, bookingIds: [person('Ada').id, person('Ines').id] });
  const urlOf = async (name) =>
    (await site.call('ad', 'GET', `/shoots/${shoot.id}/bookings/${person(name).id}/call-link`)).body.url;
  const pageOf = async (name) => (await fetch(await urlOf(name))).text();
  expect(await pageOf('Ines')).toMatch(/Ceremony moved indoors.*Got it.*<h1>/s);
  expect(await pageOf('Tom')).not.toContain(text);
  const [[notice], others] = [await noticesOf(site, 'shooterA'), await noticesOf(site, 'producer')];
  expect([JSON.stringify(noticeMessage(notice)), others]).toEqual([expect.not.stringContaining(text), []]);

  const [first] = textsByHand(COMPANY, await shoot.day());
  const { urls } = (await site.call('ad', 'GET', `/shoots/${shoot.id}/text-links`)).body;
  expect(first.body(urls[first.id])).toMatch(/^Test shoot: Ceremony moved indoors\. Got it\? http/);
  await fetch(`${await urlOf('Ines')}/got-it`, { method: 'POST', body: new URLSearchParams({ id: notice.subjectId }) });
  expect([(await standing(shoot)).Ines, await pageOf('Ines')]).toEqual([
    'Got it',
    expect.stringMatching(/<h1>.*Ceremony/s),
  ]);
  expect(textsByHand(COMPANY, await shoot.day()).map(({ id }) => id)).not.toContain(first.id);
});

test('one that was queued for hours is not sent, and a reply to one is erased with its person', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const shoot = await site.plan(BY_PHONE);
  site.setTime(shoot.time('16:00'));
  await shoot.act('announcement.send', { text }, { at: '09:00' });
  expect([await sms.sent(), await standing(shoot)]).toEqual([[], { Ines: 'Failed', Tom: 'Failed' }]);

  await shoot.act('announcement.send', { text });
  await sms.sent();
  await sms.reply(INES, 'I am in hospital');
  const held = async () =>
    JSON.stringify(await Promise.all((await site.database.db.collections()).map((each) => each.find().toArray())));
  expect(await held()).toContain('in hospital');
  const records = [{ collection: 'bookings', shootId: shoot.id, id: (await shoot.day()).person('Ines').id }];
  await site.call('owner', 'POST', '/personal-data/erase', { records });
  expect((await held()).match(/.{0,80}(in hospital|5550101)/g)).toBeNull();
});

test('only a yes is an acknowledgement, and nothing counts from a number that was then corrected', async ({
  site,
  provider,
}) => {
  const sms = await provider();
  const people = [
    ['Ines', '07:00', { phone: INES, role: 'Guardian' }],
    ['Mia', '07:00', { age: 9, guardianName: 'Ines' }],
    ['Tom', '07:00', { phone: TOM }],
  ];
  const shoot = await site.plan({ ...BY_PHONE, people });
  const { person } = await shoot.day();
  await shoot.act('announcement.send', { text });
  const toInes = (await sms.sent()).filter(({ to }) => to === INES);
  expect(toInes.map(({ body }) => body.includes('For Mia: ')).sort()).toEqual([false, true]);
  await sms.reply(TOM, 'I am driving, and will see your message later');
  await sms.reply(INES, 'YES');
  expect(await standing(shoot)).toEqual({ Ines: 'Got it', Mia: 'Got it', Tom: 'Sent' });

  await shoot.act('booking.correct', { id: person('Ines').id, set: { phone: '213 555 0111' } });
  await shoot.act('booking.correct', { id: person('Tom').id, set: { phone: '213 555 0102' } });
  await sms.reply(INES, 'YES');
  expect(await standing(shoot)).toEqual({ Ines: 'Failed', Mia: 'Failed', Tom: 'Sent' });
  for (const sent of toInes) expect((await fetch(linkIn(sent))).status).toBe(410);
});
