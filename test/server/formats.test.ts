import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from '@shootday/client';
import { openIndexedDbStore } from '@shootday/client/browser';
import { COLLECTION_NAMES, collectionNamed, sum, UPGRADES, withHeldActions } from '@shootday/core';
import { DATABASE_FORMAT, migrate } from '@shootday/server';
import { openDB } from 'idb';
import { BSON } from 'mongodb';
import initSqlJs from 'sql.js';
import { MANIFEST, readArchive, writeArchive } from '../../apps/cli/src/backup/archive';
import { documentsIn } from '../../apps/cli/src/backup/database-parts';
import { checkBackup, restore } from '../../apps/cli/src/backup/restore';
import { DataFolder } from '../../apps/cli/src/data-folder';
import { migrationsWith } from '../../apps/server/src/database/migrate';
import { upgradeRecords } from '../../apps/server/src/database/upgrade-records';
import { toRecord } from '../../apps/server/src/sync/stored-records';
import { named } from '../support/plans';
import { expect, test } from '../support/server-test';

const FIXTURES = 'test/formats/fixtures';

/** A browser keeps the same shelves as a phone, laid out as the first format had them. */
async function asBrowserStore(name, bytes) {
  const [{ values }] = new (await initSqlJs()).Database(bytes).exec('SELECT * FROM shelves');
  const database = await openDB(name, 1, { upgrade: (upgrading) => upgrading.createObjectStore('shelves') });
  for (const [bucket, key, value] of values) await database.put('shelves', JSON.parse(value), [bucket, key]);
  database.close();
  return openIndexedDbStore(name);
}

for (const format of readdirSync(FIXTURES)) {
  test(`the database, backup and queue of format ${format} open whole`, async ({ site, device, folder }) => {
    const path = (name) => join(FIXTURES, format, name);
    const { session, shootId, now } = JSON.parse(readFileSync(path('session.json'), 'utf8'));
    const offline = await Client.open({
      session,
      randomBytes,
      deviceNow: () => now,
      store: await asBrowserStore(folder, readFileSync(path('phone.db'))),
    });
    expect([offline.waiting.length, offline.notApplied.length, offline.day(shootId).bookings.size]).toEqual([2, 1, 60]);
    await offline.close();

    await site.stop();
    await restore(
      { database: site.database, storage: site.options.storage, folder: new DataFolder({ data: folder }) },
      path('backup.tar.gz'),
    );
    for (const name of COLLECTION_NAMES) {
      const records = await site.database
        .records(name)
        .find()
        .map((document) => toRecord(name, document))
        .toArray();
      expect(records.map((record) => collectionNamed(name).schema.parse(record))).toEqual(records);
    }

    // An older app may hand an upgrade records that a newer server has upgraded already.
    const everything = () => Promise.all(COLLECTION_NAMES.map((name) => site.database.records(name).find().toArray()));
    const once = await everything();
    for (const upgrade of UPGRADES.flatMap(withHeldActions))
      await upgradeRecords(site.database, { ...upgrade, name: `${upgrade.name} again` });
    expect(await everything()).toEqual(once);

    site.setTime(Date.now() + 1000);
    await site.startAgain();
    const phone = await device(session.email, { disk: folder });
    phone.watch(shootId);
    await phone.flush();
    const { shot, person } = named(phone.day(shootId));
    expect([phone.waiting.length, phone.notApplied.length]).toEqual([0, 1]);
    expect([shot('4B'), person('Umar Corrow')]).toMatchObject([
      { lens: '50', extraMinutes: 5 },
      { checkedInAt: expect.any(String) },
    ]);
    expect(await phone.files.uri(shot('4A').image, shootId)).toMatch(/^data:image/);
  });
}

test('a migration runs once, after a backup, and the older program then refuses the database', async ({ site }) => {
  const { db } = site.database;
  const happened = [];
  const newer = [...migrationsWith(UPGRADES), { name: 'next', up: async () => happened.push('migration') }];
  try {
    for (const _ of ['first start', 'second start']) await migrate(site.database, () => happened.push('backup'), newer);
    expect(happened).toEqual(['backup', 'migration']);
    await expect(migrate(site.database)).rejects.toThrow('written by a newer Shootday');
  } finally {
    await db.collection('migrations').deleteOne({ name: 'next' });
  }
});

test('a backup from a newer program is refused', async ({ folder }) => {
  const path = join(folder, 'backup.tar.gz');
  await writeArchive(path, [
    { name: MANIFEST, bytes: Buffer.from(JSON.stringify({ format: 1, databaseFormat: DATABASE_FORMAT + 1 })) },
  ]);
  await expect(checkBackup(path)).rejects.toThrow('made by a newer Shootday');
});

/** Starts on format 2's backup with one collection's documents changed, and returns the owner's email. */
async function startOnFormat2(site, folder, collection, change) {
  async function* changed() {
    for await (const { name, bytes } of readArchive(join(FIXTURES, '2', 'backup.tar.gz'))) {
      const documents = name.startsWith(`database/${collection}/`) && documentsIn(bytes);
      yield { name, bytes: documents ? Buffer.concat(documents.map((each) => BSON.serialize(change(each)))) : bytes };
    }
  }
  const [{ database }, path] = [site, join(folder, 'backup.tar.gz')];
  await writeArchive(path, changed());
  await site.stop();
  await restore({ database, storage: site.options.storage, folder: new DataFolder({ data: folder }) }, path);
  await site.startAgain();
  return (await database.records('members').findOne({ role: 'owner' })).email;
}

test('people who were stored in format 2 can be erased, from its log and notices too', async ({ site, folder }) => {
  const location = '"location":{"name":"Park","onSiteContactName":"Park office"},';
  const email = await startOnFormat2(site, folder, 'actionLog', (row) =>
    row.trace ? { ...row, trace: row.trace.replace(/"unscheduledScenes".*?"after":\{/, `$&${location}`) } : row,
  );
  async function holders(person) {
    const names = [];
    for (const collection of await site.database.db.collections())
      if (JSON.stringify(await collection.find().toArray()).includes(person)) names.push(collection.collectionName);
    return names;
  }
  for (const [search, ...own] of [
    ['Sami Juniper', 'bookings', 'releases'],
    ['Park office', 'locations', 'projectLocations'],
  ]) {
    expect(await holders(search)).toEqual(expect.arrayContaining(['actionLog', 'callsheetRevisions', ...own]));
    const records = (await site.call(email, 'GET', `/personal-data?${new URLSearchParams({ search })}`)).body.found;
    await site.call(email, 'POST', '/personal-data/erase', { records });
    expect(await holders(search)).toEqual([]);
  }
});

test('the days of format 2 show their budgets in their project’s, in their own currency', async ({ site, folder }) => {
  const { database } = site;
  const email = await startOnFormat2(site, folder, 'shoots', (shoot) => ({ ...shoot, currency: 'EUR' }));
  const planned = [];
  for (const projectId of await database.records('shoots').distinct('projectId')) {
    const shootId = { $in: await database.records('shoots').distinct('id', { projectId }) };
    const categories = await database.records('budgetCategories').find({ shootId, removed: null }).toArray();
    planned.push(sum(categories, (category) => category.planned));
    expect((await site.call(email, 'GET', `/projects/${projectId}/budget`)).body).toMatchObject({
      currency: 'EUR',
      totals: [{ planned: planned.at(-1) }],
    });
  }
  expect(Math.max(...planned)).toBeGreaterThan(0);
});

test('a revision’s message becomes a message to those who have that revision', () => {
  const { records } = UPGRADES.find(({ name }) => name === 'messages as records');
  const upgraded = records({
    callsheetMessages: [],
    callsheetRevisions: [
      { id: 'first', number: 1 },
      { id: 'second', number: 2, message: 'Your clinic visit' },
    ],
    callsheetSends: [
      { bookingId: 'ana', revision: 2 },
      { bookingId: 'tom', revision: 1 },
    ],
  });
  expect(upgraded.callsheetMessages).toEqual([{ id: 'second', text: 'Your clinic visit', bookingIds: ['ana'] }]);
  expect(upgraded.callsheetRevisions[1]).toEqual({ id: 'second', number: 2 });
});
