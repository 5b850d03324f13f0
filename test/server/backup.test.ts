import 'fake-indexeddb/auto';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { HOUR, MINUTE, step, toIso } from '@shootday/core';
import { MongoClient } from 'mongodb';
import sharp from 'sharp';
import { backUp } from '../../apps/cli/src/backup/back-up';
import { backUpInOwnProcess } from '../../apps/cli/src/backup/in-own-process';
import { backupSchedule } from '../../apps/cli/src/backup/own-backups';
import { checkBackup, restore } from '../../apps/cli/src/backup/restore';
import { DataFolder } from '../../apps/cli/src/data-folder';
import { reachMongod } from '../../apps/cli/src/mongod/managed-mongod';
import { shootday, startCommand } from '../support/command';
import { THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { upTo } from '../support/up-to';

/** Works on the database of a running `shootday start`. */
async function inDatabase(data, work) {
  const client = await MongoClient.connect((await reachMongod(new DataFolder({ data }))).url);
  return work(client.db('shootday')).finally(() => client.close());
}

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
  const shootId = phone.shoots().find(({ dayNumber, dayCount }) => dayNumber === 1 && dayCount === 2).id;
  const [{ id }] = phone.day(shootId).shots.where('label', '4B');
  await phone.dispatch(step('shot.extend', { id, minutes: 5 }, shootId));
  await phone.refresh();
  // The samples' own mail would be paused too.
  await expect
    .poll(() => inDatabase(data, (db) => db.collection('jobs').distinct('kind')), { timeout: 90_000, interval: 500 })
    .toEqual([]);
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
  expect((await command('restore', archive, '--replace')).all).toMatch(
    /before-restore.*\nRestored.*under Members.*\(owner\)/s,
  );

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

test('a running server’s backup is made by another process, which never upgrades the database under it', async ({
  folder,
}) => {
  const source = { folder: new DataFolder({ data: join(folder, 'data') }) };
  const backUpTo = (name) => backUpInOwnProcess(source, join(folder, name), 'dist');
  const server = await startCommand(source.folder.root, ['--demo']);
  try {
    await backUpTo('first');
    expect(await checkBackup(join(folder, 'first'))).toHaveProperty('madeAt');
    await inDatabase(source.folder.root, (db) => db.collection('migrations').deleteOne({ name: 'deliveries' }));
    await expect(backUpTo('second')).rejects.toThrow('An older Shootday is still using it');
  } finally {
    await server.stop();
  }
}, 180_000);

test('the daily backup is made once a day, and seven are kept', async ({ site, folder }) => {
  const backups = () => readdir(join(folder, 'backups'));
  const backUpIfDue = backupSchedule(sourceOf(site, folder), expect.unreachable);
  for (let day = 0; day < 9; day++) {
    await backUpIfDue(Date.now());
    await backUpIfDue(Date.now());
    expect(await backups()).toHaveLength(Math.min(7, day + 1));
    for (const name of await backups()) await utimes(join(folder, 'backups', name), 0, 0);
  }
});

test('while a day is live there is a backup each hour, and three are kept', async ({ site, folder }) => {
  const backUpIfDue = backupSchedule(sourceOf(site, folder), expect.unreachable);
  async function kindsAfter(minutes) {
    await backUpIfDue(Date.now() + minutes * MINUTE);
    return (await readdir(join(folder, 'backups'))).map((name) => name.split('-')[0]).join();
  }
  const shoot = await site.plan({ ...THREE_BLOCKS, date: toIso(Date.now()).slice(0, 10) });
  expect([await kindsAfter(0), await kindsAfter(61)]).toEqual(['daily', 'daily']);
  await shoot.act('block.start', { id: (await shoot.day()).block('Kitchen').id }, { at: '09:00' });
  // The stored records follow the log a moment later.
  await site.server.services.workspaceLogs.of(site.workspaceId).records('shoots');
  expect([await kindsAfter(59), await kindsAfter(61)]).toEqual(['daily', 'daily,hourly']);
  for (const _ of upTo(2)) await kindsAfter(61);
  expect(await kindsAfter(61)).toBe('daily,hourly,hourly,hourly');
});

test('a backup with no room writes nothing, is not tried again at once, and shows in doctor', async ({
  site,
  folder,
}) => {
  const failures = [];
  const backUpIfDue = backupSchedule(sourceOf(site, folder), ({ message }) => failures.push(message));
  // A sparse file, which takes no room itself.
  const huge = join(folder, 'files/huge');
  await mkdir(join(folder, 'files'));
  await writeFile(huge, '');
  await truncate(huge, 15e12);
  for (const minutes of [0, 1, 29]) await backUpIfDue(Date.now() + minutes * MINUTE);
  expect([failures, await readdir(join(folder, 'backups'))]).toEqual([[expect.stringContaining('no room')], []]);

  await rm(huge);
  await writeFile(join(folder, 'keys/server'), 'key');
  const doctor = async () => (await shootday(['doctor', '--data', folder])).stdout;
  expect(await doctor()).toMatch(
    /FAIL +Backups +The last one failed. There is no room.*\n.* Zones .* is 20\d\d[a-z], \d+ days? old/,
  );
  await backUpIfDue(Date.now() + HOUR);
  expect(await doctor()).toMatch(/ok +Backups +The last one was made/);
});
