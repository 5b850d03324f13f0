import { randomUUID } from 'node:crypto';
import { COLLECTIONS, DAY, MINUTE, SYSTEM, step } from '@shootday/core';
import sharp from 'sharp';
import { z } from 'zod';
import { FILE_FIELDS, sweepUploads } from '../../apps/server/src/files/in-use';
import { uploadKey } from '../../apps/server/src/files/uploads';
import { trimLogs } from '../../apps/server/src/planning/trim-log';
import { COMPANY, MEMBERS, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { dataUri, download, fileRef, sidewaysPhoto, signature, upload } from '../support/signing';

test('an upload URL is good for one file, method, type and size, and the same bytes may come again', async ({
  site,
}) => {
  const bytes = await signature();
  const { url } = (await site.call('ad', 'POST', '/uploads', fileRef(bytes))).body;
  const put = async (body, type = 'image/png', to = url) =>
    (await fetch(site.url + to, { method: 'PUT', headers: { 'content-type': type }, body })).status;

  expect(await put(await signature(1))).toBe(400);
  expect(await put(Buffer.from(bytes).fill(0, 60, 61))).toBe(400);
  expect(await put(bytes, 'image/jpeg')).toBe(400);
  expect([await put(bytes), await put(bytes)]).toEqual([204, 204]);
  expect((await fetch(site.url + url)).status).toBe(403);

  const path = `/uploads/${fileRef(bytes).sha256}`;
  expect(await download(site, 'ad', path)).toEqual(bytes);
  expect(await put(bytes, 'image/png', (await site.call('ad', 'GET', path)).body.url)).toBe(403);
  site.setTime(site.now() + 11 * MINUTE);
  expect(await put(bytes)).toBe(403);
});

test('a photo is stored upright, scaled and without its tags, and what is no image is not stored', async ({ site }) => {
  const { sha256 } = await upload(site, await sidewaysPhoto(4000, 3000), 'image/jpeg');
  const { width, height, exif } = await sharp(await download(site, 'ad', `/uploads/${sha256}`)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });

  const drawing = await upload(site, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'));
  expect((await site.call('ad', 'GET', `/uploads/${drawing.sha256}`)).status).toBe(404);
});

test('a shooter, another workspace and an expired URL can read no file', async ({ site }) => {
  const shoot = await site.plan({ ...THREE_BLOCKS, people: [['Ada', '09:00', { email: MEMBERS.shooterA.email }]] });
  const [ink, frame] = [await upload(site, await signature()), await upload(site, await signature(1))];
  const id = randomUUID();
  await shoot.act('shot.edit', { id: (await shoot.day()).shot('1A').id, set: { image: frame } });
  await shoot.act('release.sign', { id, signerName: 'Ines', terms: 'Terms', consent: true, signature: ink });
  await site.mails();
  const rival = randomUUID();
  const setUp = [
    step('workspace.create', { ...COMPANY, id: rival }),
    step('member.add', { id: randomUUID(), name: 'Rival', email: 'rival@example.test', role: 'owner' }),
  ];
  await site.server.services.workspaceLogs.of(rival).perform(SYSTEM, step('batch', { actions: setUp }));

  const pdfPath = `/shoots/${shoot.id}/releases/${id}/pdf`;
  const statusFor = async (who, path) => (await site.call(who, 'GET', path)).status;
  for (const path of [
    pdfPath,
    `/uploads/${ink.sha256}?shootId=${shoot.id}`,
    `/shoots/${shoot.id}/releases.zip`,
    `/shoots/${shoot.id}/exports/budget.csv`,
    `/shoots/${shoot.id}/wrap-preview.pdf`,
  ])
    expect([
      await statusFor('ad', path),
      await statusFor('shooterA', path),
      await statusFor('rival@example.test', path),
      await statusFor(undefined, path),
    ]).toEqual([200, 403, 404, 401]);

  const framePath = `/uploads/${frame.sha256}?shootId=${shoot.id}`;
  expect(await statusFor('shooterA', framePath)).toBe(200);
  expect(await statusFor('shooterB', framePath)).toBe(404);
  expect((await site.call('shooterA', 'POST', '/uploads', frame)).status).toBe(403);

  const { url } = (await site.call('ad', 'GET', pdfPath)).body;
  site.setTime(site.now() + 11 * MINUTE);
  expect(await statusFor(undefined, url)).toBe(403);
});

test('a device fetches shots’ pictures ahead, and forgets them at sign-out', async ({ site, device }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const bytes = await signature();
  const maker = await device('ad');
  const image = await maker.files.add(bytes, 'image/png');
  await maker.dispatch(step('shot.edit', { id: (await shoot.day()).shot('1A').id, set: { image } }, shoot.id));
  await maker.refresh();

  let signal = true;
  const viewer = await device('secondAd', {
    fetch: (request) => (signal ? fetch(request) : Promise.reject(new TypeError('offline'))),
  });
  // It asks before the file is there, and soon asks again.
  await viewer.files.fetchAhead();
  await maker.files.send();
  site.setTime(site.now() + 3000);
  await viewer.files.fetchAhead();
  signal = false;
  expect(await viewer.files.uri(image)).toBe(dataUri(bytes));
  await viewer.eraseShootData();
  await expect(viewer.files.uri(image)).rejects.toThrow('needs a connection');
});

test('a file that cannot be sent holds up no other', async ({ device }) => {
  const refusesPngs = (request) =>
    request.headers.get('content-type') === 'image/png' ? new Response('', { status: 413 }) : fetch(request);
  const { files } = await device('ad', { fetch: async (request) => refusesPngs(request) });
  const stuck = await files.add(await signature(), 'image/png');
  await files.add(await sidewaysPhoto(4000, 3000), 'image/jpeg');
  await files.send();
  expect([...files.waiting]).toEqual([stuck.sha256]);
});

test('a removed or replaced file cannot be read, and is deleted once no undo can bring it back', async ({ site }) => {
  const { services } = site.server;
  const [shoot, deleted, locked] = [await site.plan(THREE_BLOCKS), await site.plan(), await site.plan()];
  const files = {};
  for (const [seed, name] of ['removed', 'replaced', 'current', 'ofDeletedShoot', 'held', 'unnamed'].entries())
    files[name] = await upload(site, await signature(seed));
  async function thoseThat(holds) {
    const answers = await Promise.all(Object.values(files).map(holds));
    return Object.keys(files).filter((_, index) => answers[index]);
  }
  const readable = () =>
    thoseThat(async ({ sha256 }) => (await site.call('owner', 'GET', `/uploads/${sha256}`)).body.url);
  async function storedAfter(days) {
    await services.workspaceLogs.of(site.workspaceId).checkpointer.run();
    await trimLogs(site.database, site.now() + days * DAY);
    await sweepUploads(services, Date.now() + 31 * DAY);
    return thoseThat((file) => services.storage.read(uploadKey(site.workspaceId, file)));
  }

  const [id, shot] = [randomUUID(), (await shoot.day()).shot('1A')];
  await shoot.act('attachment.add', { id, name: 'Map', file: files.removed });
  const removal = await shoot.act('attachment.remove', { id });
  for (const image of [files.replaced, files.current]) await shoot.act('shot.edit', { id: shot.id, set: { image } });
  await deleted.act('attachment.add', { id, name: 'Map', file: files.ofDeletedShoot });
  await deleted.act('shoot.remove', {}, { by: 'producer' });
  await locked.act('shoot.lock', { overrideWarnings: true }, { by: 'producer' });
  await site.send('ad', step('attachment.add', { id, name: 'Map', file: files.held }, locked.id));
  expect(await readable()).toEqual(['current', 'unnamed']);

  await shoot.act('undo', { actionId: removal.id });
  await sweepUploads(services, Date.now() + 29 * DAY);
  expect(await readable()).toEqual(['removed', 'current', 'unnamed']);

  await shoot.act('attachment.remove', { id });
  expect(await storedAfter(29)).toEqual(['removed', 'replaced', 'current', 'ofDeletedShoot', 'held']);
  expect(await storedAfter(31)).toEqual(['current', 'held']);
});

test('the sweep knows each field that can name a file', () => {
  const pathsIn = ({ properties = {}, items }) =>
    items
      ? pathsIn(items)
      : Object.entries(properties).flatMap(([field, schema]) =>
          field === 'sha256' ? field : pathsIn(schema).map((path) => `${field}.${path}`),
        );
  const fields = Object.entries(COLLECTIONS).flatMap(([name, { schema }]) =>
    pathsIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })).map((path) => [name, path]),
  );
  expect(fields.sort()).toEqual([...FILE_FIELDS].sort());
});
