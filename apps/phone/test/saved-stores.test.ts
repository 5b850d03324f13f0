import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from '@shootday/client';
import { openSqliteStore } from '../src/platform/sqlite-store';
import { putOnDisk } from './native-sqlite';

const FIXTURES = join(__dirname, '../../../test/formats/fixtures');

test.each(readdirSync(FIXTURES))('a phone’s store of format %s opens with its day and its queue', async (format) => {
  const { session, shootId, now } = JSON.parse(readFileSync(join(FIXTURES, format, 'session.json'), 'utf8'));
  putOnDisk(`${format}.db`, readFileSync(join(FIXTURES, format, 'phone.db')));
  const client = await Client.open({
    session,
    randomBytes,
    deviceNow: () => now,
    store: await openSqliteStore(format),
  });
  expect(client.waiting.map(({ summary }) => summary)).toEqual(['Extend 4B by 5 min', 'Check in Umar Corrow']);
  expect(client.day(shootId).shots.where('label', '4B')).toMatchObject([{ extraMinutes: 5 }]);
});

test('a store from a newer app is refused, not misread', async () => {
  putOnDisk('newer.db').exec('PRAGMA user_version = 999');
  await expect(openSqliteStore('newer')).rejects.toThrow('newer Shootday');
});
