import { randomUUID } from 'node:crypto';
import { finishSigning } from '@shootday/client';
import { releaseState, termsFor } from '@shootday/core';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { pdfPages, pdfText } from '../support/pdf';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import {
  dataUri,
  download,
  NOT_SIGNATURES,
  pdfImages,
  pdfSeal,
  sha256,
  sidewaysPhoto,
  signature,
  upload,
} from '../support/signing';

const TERMS = { terms: 'I allow the filming.\n\nI am owed nothing.', consent: true };

async function sign(site, shoot, fields) {
  const id = fields.id ?? randomUUID();
  await shoot.act('release.sign', {
    ...TERMS,
    signerName: 'Ines Okoro',
    signature: await upload(site, await signature()),
    ...fields,
    id,
  });
  await site.mails();
  return (await shoot.day()).releases.get(id);
}

const pdfOf = (site, shoot, { id }) => download(site, 'ad', `/shoots/${shoot.id}/releases/${id}/pdf`);

test('check 07: the API refuses a minor’s release until a guardian has signed, then seals it and mails the guardian', async ({
  site,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const id = randomUUID();
  await shoot.act('release.add', { id, description: 'Boy with a kite', isMinor: true });
  const minor = { id, signerName: '张伟', signerContact: 'child@example.test', isMinor: false };
  await expect(sign(site, shoot, minor)).rejects.toThrow(
    'Guardian’s name is required for a minor. Guardian’s signature is required',
  );
  await expect(sign(site, shoot, { ...minor, guardianName: 'Łukasz Żółć' })).rejects.toThrow('Guardian’s signature');
  expect((await shoot.day()).releases.get(id).status).toBe('pending');

  const guardian = {
    guardianName: 'Łukasz Żółć',
    guardianContact: 'Lukasz@Example.test',
    guardianSignature: await upload(site, await signature(1)),
  };
  const release = await sign(site, shoot, {
    ...minor,
    ...guardian,
    photo: await upload(site, await sidewaysPhoto(), 'image/jpeg'),
    gpsLat: 34.05,
    gpsLng: -118.24,
  });
  const pdf = await pdfOf(site, shoot, release);
  expect(release).toMatchObject({ status: 'signed', isMinor: true, method: 'on_device', pdfSha256: sha256(pdf) });

  const [form, audit, ...more] = pdfPages(pdf);
  expect(form).toMatch(/张伟[\s\S]*Łukasz Żółć[\s\S]*I am owed nothing/);
  for (const fact of [
    sha256(TERMS.terms),
    release.signedAt,
    release.receivedAt,
    'Zoë Müller',
    '34.05000, -118.24000',
    'Nobody’s identity was verified',
  ])
    expect(audit).toContain(fact);
  expect(more).toEqual([]);

  const { sizes, jpegs } = pdfImages(pdf);
  expect(sizes).toEqual([
    [300, 400],
    [400, 200],
    [400, 200],
  ]);
  expect(await Promise.all(jpegs.map(async (jpeg) => (await sharp(jpeg).metadata()).exif))).toEqual([undefined]);

  expect(pdfSeal(pdf)).toMatch(/Total document signed[\s\S]*Signature is Valid/);
  const altered = Buffer.from(pdf);
  altered[altered.indexOf('stream') + 20] ^= 1;
  expect(pdfSeal(altered)).toContain('Digest Mismatch');

  const mails = await site.mails();
  expect(mails.map(({ to }) => to.text)).toEqual(['lukasz@example.test']);
  expect(sha256(mails[0].attachments[0].content)).toBe(release.pdfSha256);
});

test('a file that is no signature leaves the release pending and alerts staff, and a bad photo is only left out', async ({
  site,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const id = randomUUID();
  for (const draw of Object.values(NOT_SIGNATURES)) {
    const release = await sign(site, shoot, { id, signature: await upload(site, await draw()) });
    expect([release.status, release.pdfKey, release.problem]).toEqual([
      'pending',
      undefined,
      expect.stringContaining('signed again'),
    ]);
  }
  expect((await site.call('ad', 'GET', '/outbox')).body.records.notices).toMatchObject([
    { kind: 'release_problem', subjectId: id },
  ]);

  const release = await sign(site, shoot, { id, photo: await upload(site, Buffer.from('not a photo'), 'image/jpeg') });
  expect([release.problem, release.photoKey]).toEqual([undefined, undefined]);
  expect(pdfText(await pdfOf(site, shoot, release))).toContain('Left out');
});

test('a release signed offline survives a killed app, a broken upload and a day locked meanwhile', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const [id, disk] = [randomUUID(), randomUUID()];
  const basement = await device('ad', { disk });
  const terms = termsFor(basement.workspace(), basement.day(shoot.id), 'adult');
  const draft = {
    id,
    shootId: shoot.id,
    kind: 'person',
    isMinor: false,
    signerName: 'Ines Okoro',
    terms,
    consent: true,
    signature: dataUri(await signature()),
  };
  await finishSigning(basement, draft);
  await basement.close();

  await site.act('releaseTerms.set', { kind: 'adult', text: 'Newer terms.' });
  expect((await site.call('producer', 'POST', `/shoots/${shoot.id}/lock`, {})).status).toBe(200);
  let broken = true;
  const reopened = await device('ad', {
    disk,
    fetch: (request) =>
      broken && request.method === 'PUT' ? Promise.reject(new TypeError('cut off')) : fetch(request),
  });
  await reopened.files.send();
  await site.mails();
  expect([reopened.waiting.length, reopened.files.waiting.size]).toEqual([0, 1]);
  expect(releaseState((await shoot.day()).releases.get(id))).toBe('files_waiting');

  broken = false;
  await reopened.files.send();
  const [report] = await site.mails();
  expect(reopened.files.waiting.size).toBe(0);
  expect((await shoot.day()).releases.get(id)).toMatchObject({ status: 'signed', terms });
  expect(pdfText(await pdfOf(site, shoot, { id }))).toContain('I allow Kite String Pictures');
  expect(pdfText(report.attachments[0].content)).not.toContain('Ines Okoro');
});

test('a signed release never changes: a second signing is its own, and a removed person comes back', async ({
  site,
}) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Ines Okoro', '09:00', { isTalent: true }]] });
  const bookingId = (await shoot.day()).person('Ines Okoro').id;
  await shoot.act('booking.remove', { id: bookingId });
  const first = await sign(site, shoot, { bookingId });
  expect(await sign(site, shoot, { id: first.id, signerName: 'Inès Okoro' })).toEqual(first);
  await expect(shoot.act('release.remove', { id: first.id })).rejects.toThrow('is a record');

  const { releases, bookings } = await shoot.day();
  expect(releases.where('secondSigningOf', first.id)).toMatchObject([
    { signerName: 'Inès Okoro', bookingId, pdfKey: expect.any(String) },
  ]);
  expect(bookings.get(bookingId).broughtBack).toBe(true);
});

test('releases are found across shoots, voided after the lock, and downloaded with their log', async ({ site }) => {
  const [shoot, other] = [await site.plan(THREE_BLOCKS), await site.plan({ title: 'Other' })];
  const kept = await sign(site, shoot, { signerName: '../Łukasz: Żółć' });
  const wrong = await sign(site, shoot, { signerName: '=Ines' });
  await sign(site, other, { signerName: 'Anna Żółć' });
  await shoot.act('shoot.lock', {}, { by: 'producer' });
  await shoot.act('release.void', { id: wrong.id, reason: 'Wrong name' });

  const { found } = (await site.call('ad', 'GET', '/releases?search=zolc')).body;
  expect(found.map((row) => row.shoot.title)).toEqual(['Other', 'Test shoot']);
  await other.act('release.invite', { id: randomUUID(), phone: '+12135550142' });
  expect((await site.call('ad', 'GET', '/releases?search=5550142')).body.total).toBe(1);
  const archive = unzipSync(await download(site, 'ad', `/shoots/${shoot.id}/releases.zip`));
  const path = `Łukasz Żółć.${kept.id.slice(0, 8)}.pdf`;
  expect(Object.keys(archive)).toEqual(['Release log.csv', path, `Void/=Ines.${wrong.id.slice(0, 8)}.pdf`]);
  expect(sha256(archive[path])).toBe(kept.pdfSha256);
  expect(strFromU8(archive['Release log.csv'])).toMatch(/"'=Ines",adult,Void.*Wrong name/);
});

test('an owner exports and erases all that is held on a person, on locked and removed days too', async ({ site }) => {
  const people = [['Quilla Brandt', '09:00', { email: 'quilla@example.test' }], ['Ines Okoro']];
  const [shoot, removed] = [await site.plan({ ...THREE_BLOCKS, people }), await site.plan({ people })];
  const bookingId = (await shoot.day()).person('Quilla Brandt').id;
  const photo = await sidewaysPhoto();
  const release = await sign(site, shoot, {
    bookingId,
    signerName: 'Quilla Brandt',
    photo: await upload(site, photo, 'image/jpeg'),
  });
  const bystander = await sign(site, shoot, {});
  await shoot.act('callsheet.send');
  await site.mails();
  await removed.act('shoot.remove', {}, { by: 'owner' });
  await shoot.act('shoot.lock', {}, { by: 'producer' });
  await site.send('ad', { type: 'booking.checkIn', shootId: shoot.id, args: { id: bookingId } });

  expect((await site.call('producer', 'GET', '/personal-data?search=quilla')).status).toBe(403);
  const records = (await site.call('owner', 'GET', '/personal-data?search=quilla')).body.found;
  const archive = unzipSync(await download(site, 'owner', '/personal-data/export', { records }));
  expect(Object.keys(archive).map((path) => path.replace(/.*\//, ''))).toEqual([
    'Records.json',
    'Deliveries.json',
    'Release.pdf',
    'signature.png',
    'photo.jpeg',
  ]);
  expect(JSON.parse(strFromU8(archive['Records.json'])).map(({ kind }) => kind)).toEqual([
    'releases',
    'bookings',
    'bookings',
    'people',
    'people',
  ]);

  expect((await site.call('producer', 'POST', '/personal-data/erase', { records })).status).toBe(403);
  expect((await site.call('owner', 'POST', '/personal-data/erase', { records })).status).toBe(204);
  const everything = await Promise.all(
    (await site.database.db.collections()).map((collection) => collection.find().toArray()),
  );
  expect(everything.flat().filter((document) => /quilla/i.test(JSON.stringify(document)))).toEqual([]);

  await upload(site, photo, 'image/jpeg');
  const stored = async (key) => (await site.options.storage.read(key)) !== undefined;
  expect([await stored(release.pdfKey), await stored(release.photoKey)]).toEqual([false, false]);
  expect([await stored(bystander.pdfKey), await stored(bystander.signatureKey)]).toEqual([true, true]);
});
