import { randomUUID } from 'node:crypto';
import { DAY, disputedReleases, HOUR, talentWithoutRelease, toMs, wrapWarnings } from '@shootday/core';
import { addressOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { dataUri, NOT_SIGNATURES, signature } from '../support/signing';

async function showCode(site, shoot, wanted = {}) {
  const { id = randomUUID() } = wanted;
  const { url } = (await site.call('ad', 'POST', `/shoots/${shoot.id}/releases/${id}/qr`, wanted)).body;
  return { url, release: async () => (await shoot.day()).releases.get(id) };
}

/** Opens the page as a signer would, and returns a way to submit it. */
async function openForm(url) {
  const page = await (await fetch(url)).text();
  const termsSha256 = /data-terms="(\w+)"/.exec(page)[1];
  const usual = { signerName: 'Ines Okoro', consent: true, termsSha256, signature: dataUri(await signature()) };
  return async (fields = {}) => {
    const headers = { 'content-type': 'application/json', 'user-agent': 'Pocket Browser 3' };
    const reply = await fetch(url, { method: 'POST', headers, body: JSON.stringify({ ...usual, ...fields }) });
    return { status: reply.status, ...(await reply.json()) };
  };
}

test('looking at a QR code and refused signatures spend nothing, and of two racing submits one wins', async ({
  site,
}) => {
  const { url, release } = await showCode(site, await site.plan(THREE_BLOCKS));
  await fetch(url, { method: 'HEAD' });
  const submit = await openForm(url);
  const blanks = await Promise.all(Object.values(NOT_SIGNATURES).map(async (draw) => dataUri(await draw())));
  for (const blank of ['data:,', '', ...blanks])
    expect(await submit({ signature: blank })).toMatchObject({
      status: 400,
      message: expect.stringMatching(/^Signature is/),
    });
  expect((await submit({ consent: false })).message).toBe('Consent is required.');
  expect((await submit({ birthDate: '2008-10-15' })).message).toContain('under 18');
  expect((await release()).status).toBe('pending');

  const names = ['Ines Okoro', 'Tomas Lind'];
  const results = await Promise.all(
    names.map((signerName) => submit({ signerName, signerContact: 'signer@example.test', birthDate: '2008-10-14' })),
  );
  expect(results.map(({ status }) => status).sort()).toEqual([200, 410]);
  expect(await release()).toMatchObject({
    status: 'signed',
    method: 'qr',
    signerName: names[results.findIndex(({ status }) => status === 200)],
  });
  expect(await (await fetch(url)).text()).toContain('Ask the crew to show you a new code.');

  const [copy, ...others] = await site.mails();
  expect(pdfText(copy.attachments[0].content)).toMatch(
    /By QR code[\s\S]*Zoë Müller[\s\S]*127\.0\.0\.1[\s\S]*Pocket Browser 3/,
  );
  expect(others).toEqual([]);
});

test('a QR code lasts 24 hours, outlives the lock, and keeps a minor’s guardian and address to itself', async ({
  site,
}) => {
  const shoot = await site.plan({
    ...THREE_BLOCKS,
    people: [['Greta', '09:00', { age: 7, guardianName: 'Lev Oakhurst', guardianPhone: '555 0150' }]],
  });
  const id = randomUUID();
  await shoot.act('release.add', { id, bookingId: (await shoot.day()).person('Greta').id, address: '9 Home Lane' });
  const { url, release } = await showCode(site, shoot, { id });
  const unused = await showCode(site, shoot);
  await shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  expect((await showCode(site, shoot)).url).toBeUndefined();

  site.setTime(site.now() + 23 * HOUR);
  const page = await (await fetch(url)).text();
  expect(page).not.toMatch(/555 0150|Oakhurst|Home Lane/);
  expect(page.length + (await site.call(undefined, 'GET', '/pages/signing.js')).body.length).toBeLessThan(50_000);
  const submit = await openForm(url);
  expect((await submit({ isMinor: false })).message).toContain('Guardian’s name is required');
  expect((await submit({ guardianName: 'Lev', guardianSignature: dataUri(await signature(1)) })).status).toBe(200);
  expect((await release()).isMinor).toBe(true);

  site.setTime(site.now() + 2 * HOUR);
  expect((await fetch(unused.url)).status).toBe(410);
});

test('terms that changed while the page was open must be read again', async ({ site }) => {
  const { url, release } = await showCode(site, await site.plan({ title: '<b>$& {date}' }));
  const stale = await openForm(url);
  await expect(site.act('releaseTerms.set', { kind: 'adult', text: 'For {compnay}.' })).rejects.toThrow(
    '{compnay}, which is not one of',
  );
  await site.act('releaseTerms.set', { kind: 'adult', text: 'For {company}, in {production}.' });
  expect((await stale()).message).toContain('The terms have changed');
  expect(await (await fetch(url)).text()).not.toContain('<b>');
  await (await openForm(url))();
  expect((await release()).terms).toBe('For Kite String Pictures, in <b>$& {date}.');
});

test('a mailed link works once, until a week after the shoot, and a corrected address ends the first', async ({
  site,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  async function invite(id, email) {
    await shoot.act('release.invite', { id, signerName: 'Ines Okoro', email });
    return /http\S+/.exec((await site.mailTo(email, /Please sign/)).text)[0];
  }
  const id = randomUUID();
  const [mistyped, url, unused] = [
    await invite(id, 'wrong@example.test'),
    await invite(id, 'ines@example.test'),
    await invite(randomUUID(), 'tomas@example.test'),
  ];
  expect((await fetch(mistyped)).status).toBe(410);
  expect((await fetch(url.replace('/sign/', '/r/'))).status).toBe(404);

  const weekAfter = toMs(shoot.time('12:00')) + 7 * DAY;
  site.setTime(weekAfter - HOUR);
  const submit = await openForm(url);
  expect([(await submit()).status, (await submit()).status]).toEqual([200, 410]);
  site.setTime(weekAfter + HOUR);
  expect(await (await fetch(unused)).text()).toContain('ask for a new link');
});

const TALENT = {
  people: ['Ines Okoro', 'Tomas Lind'].map((name) => [
    name,
    '09:00',
    { isTalent: true, email: `${name.split(' ')[0].toLowerCase()}@example.test` },
  ]),
};

test('booked talent’s code that someone else signs does not count, or reach the talent, until staff settle it', async ({
  site,
}) => {
  const shoot = await site.plan(TALENT);
  const unsigned = async () => talentWithoutRelease(await shoot.day()).map(({ personName }) => personName);
  for (const [booked, signerName] of [
    ['Ines Okoro', 'A Passer-by'],
    ['Tomas Lind', 'Tom Lind'],
  ]) {
    const { url } = await showCode(site, shoot, { bookingId: (await shoot.day()).person(booked).id });
    await (await openForm(url))({ signerName });
  }
  expect(await unsigned()).toEqual(['Ines Okoro', 'Tomas Lind']);
  expect(wrapWarnings(await shoot.day())[0]).toMatchObject({ kind: 'signer_differs', weight: 'warns' });
  expect((await site.call('ad', 'GET', '/outbox')).body.records.notices).toHaveLength(2);

  const [stranger, tom] = disputedReleases(await shoot.day());
  await shoot.act('release.confirmSigner', { id: stranger.id, samePerson: false });
  await shoot.act('release.confirmSigner', { id: tom.id, samePerson: true });
  const late = { id: tom.id, samePerson: false, was: { samePerson: null } };
  await expect(shoot.act('release.confirmSigner', late, { by: 'secondAd' })).rejects.toThrow('changed meanwhile');
  expect([await unsigned(), disputedReleases(await shoot.day()), await site.mails()]).toEqual([['Ines Okoro'], [], []]);
});

test('booked talent get their copy without typing an email, and it can be readdressed after the lock', async ({
  site,
}) => {
  const shoot = await site.plan(TALENT);
  const { url, release } = await showCode(site, shoot, { bookingId: (await shoot.day()).person('Ines Okoro').id });
  await (await openForm(url))({ signerName: 'okoro, Inès' });
  expect((await site.mails()).map(addressOf)).toEqual(['ines@example.test']);

  await shoot.act('shoot.lock', { sendTo: [] }, { by: 'producer' });
  site.post.answer = (address) => (address.startsWith('typo') ? 550 : undefined);
  for (const [email, failed] of [
    ['typo@example.test', true],
    ['agent@example.test', false],
  ]) {
    await shoot.act('release.sendCopy', { id: (await release()).id, email });
    await site.mails();
    expect(Boolean((await release()).problem)).toBe(failed);
  }
  const [first, again] = await site.mails();
  expect([addressOf(again), again.attachments[0].checksum]).toEqual([
    'agent@example.test',
    first.attachments[0].checksum,
  ]);
});

test('removing talent, or correcting their address, ends their pending link, and an undo brings it back', async ({
  site,
}) => {
  const shoot = await site.plan(TALENT);
  const { id, email } = (await shoot.day()).person('Ines Okoro');
  await shoot.act('release.invite', { id: randomUUID(), bookingId: id, email });
  const [url] = /http\S+/.exec((await site.mails())[0].text);
  const removal = await shoot.act('booking.remove', { id });
  expect([(await fetch(url)).status, (await shoot.day()).releases.size]).toEqual([410, 0]);
  await shoot.act('undo', { actionId: removal.id });
  expect((await fetch(url)).status).toBe(200);
  await shoot.act('booking.edit', { id, set: { email: 'ines.okoro@example.test' } });
  expect((await fetch(url)).status).toBe(410);
});
