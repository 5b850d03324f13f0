import 'fake-indexeddb/auto';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { step } from '@shootday/core';
import sharp from 'sharp';
import { backUp } from '../../apps/cli/src/backup/back-up';
import { backUpIfDue } from '../../apps/cli/src/backup/own-backups';
import { restore } from '../../apps/cli/src/backup/restore';
import { DataFolder } from '../../apps/cli/src/data-folder';
import { shootday, startCommand } from '../support/command';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { upTo } from '../support/up-to';

test('after a restore, a phone signs in again and brings back what it did since, with its mail paused', {
  timeout: 180_000,
}, async ({ folder }) => {
  const [data, archive, disk] = [join(folder, 'data'), join(folder, 'backup.tar.gz'), randomUUID()];
  const command = (...args) => shootday([...args, '--data', data]);
  async function signIn(server) {
    const client = await Client.open({
      session: (await server.signIn('owner@demo.test')).session,
      store: await openIndexedDbStore(disk),
      randomBytes,
    });
    await client.refresh();
    return client;
  }
  const first = await startCommand(data, ['--demo']);
  const phone = await signIn(first);
  const shootId = phone.shoots().find(({ dayNumber }) => dayNumber === 1).id;
  const [{ id }] = phone.day(shootId).shots.where('label', '4B');
  await phone.dispatch(step('shot.extend', { id, minutes: 5 }, shootId));
  await phone.refresh();
  expect((await command('backup', archive)).all).toContain('Backed up');

  const image = await phone.files.add(
    await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
    'image/png',
  );
  await phone.dispatch(step('shot.extend', { id, minutes: 10 }, shootId));
  await phone.dispatch(step('shot.edit', { id, set: { image, lens: '35' } }, shootId));
  await phone.dispatch(step('member.invite', { id: randomUUID(), email: 'new@example.test', role: 'ad' }));
  await phone.refresh();
  await phone.files.send();
  await phone.dispatch(step('shot.edit', { id, set: { lens: '50' } }, shootId));
  expect((await command('restore', archive, '--replace')).all).toContain('Stop it, then restore.');
  await first.stop();

  await writeFile(`${archive}.cut`, (await readFile(archive)).subarray(0, -40));
  expect((await command('restore', `${archive}.cut`, '--replace')).all).toMatch(
    /cannot be read as a backup.*Nothing was changed/,
  );
  expect((await command('restore', archive)).all).toContain('Add --replace');
  expect((await command('restore', archive, '--replace')).all).toMatch(/before-restore.*\nRestored/);

  const second = await startCommand(data);
  const stale = await fetch(`${second.url}/shoots`, { headers: { authorization: `Bearer ${phone.session.token}` } });
  expect(stale.status).toBe(401);
  await phone.close();
  const again = await signIn(second);
  await again.files.send();
  const other = await Client.open({
    session: again.session,
    store: await openIndexedDbStore(randomUUID()),
    randomBytes,
  });
  await other.refresh();
  expect(other.day(shootId).shots.get(id)).toMatchObject({ extraMinutes: 15, lens: '50' });
  expect(again.notApplied).toEqual([]);
  for (const shot of other
    .day(shootId)
    .shots.all()
    .filter((each) => each.image))
    expect(await other.files.uri(shot.image, shootId)).toMatch(/^data:image/);

  const mails = (await readdir(join(data, 'inbox'))).length;
  expect(await command('doctor')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('A restore paused 1 mail.'),
  });
  await command('mail', 'send');
  await expect.poll(() => readdir(join(data, 'inbox'))).toHaveLength(mails + 1);
  expect(await command('doctor')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(`${second.url} answers`),
  });
  await second.stop();
});

const sourceOf = (site, data) => ({
  database: site.database,
  storage: site.options.storage,
  folder: new DataFolder({ data }),
});

test('a backup made while actions pour in is of one moment', async ({ site, folder }) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const { id } = (await shoot.day()).shot('1A');
  const { version: before } = await shoot.act('shot.extend', { id, minutes: 1 });
  let done = false;
  const writing = (async () => {
    while (!done) await shoot.act('shot.extend', { id, minutes: 1 });
  })();
  await backUp(sourceOf(site, folder), join(folder, 'backup'));
  done = true;
  await writing;

  await site.stop();
  const written = await site.database.log.countDocuments();
  await restore(sourceOf(site, folder), join(folder, 'backup'));
  await site.startAgain();
  const kept = await site.database.log.countDocuments();
  expect((await shoot.day()).shot('1A').extraMinutes).toBe(kept - before + 1);
  expect(kept).toBeLessThan(written);
});

test('a collection of many parts comes back the same, types and all', async ({ site, folder }) => {
  await site.stop();
  const { jobs } = site.database;
  await jobs.insertMany(
    upTo(4500).map((number) => ({ dueAt: new Date(number), payload: { number, half: number / 2 } })),
  );
  const held = () => jobs.find({}, { raw: true, sort: '_id' }).toArray().then(Buffer.concat);
  const before = await held();
  await backUp(sourceOf(site, folder), join(folder, 'backup'));
  await restore(sourceOf(site, folder), join(folder, 'backup'));
  expect((await held()).equals(before)).toBe(true);
});

test('the daily backup is made once a day, and seven are kept', async ({ site, folder }) => {
  const backups = () => readdir(join(folder, 'backups'));
  for (let day = 0; day < 9; day++) {
    await backUpIfDue(sourceOf(site, folder));
    await backUpIfDue(sourceOf(site, folder));
    expect(await backups()).toHaveLength(Math.min(7, day + 1));
    for (const name of await backups()) await utimes(join(folder, 'backups', name), 0, 0);
  }
});
