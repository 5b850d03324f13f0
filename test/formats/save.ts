// Saves what this version writes, for every later one to open: `tsx test/formats/save.ts NAME`, once for each new format.
import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { Client } from '@shootday/client';
import { step } from '@shootday/core';
import initSqlJs from 'sql.js';
import { SQLITE_SCHEMA } from '../../apps/phone/src/platform/sqlite-schema';
import { shootday, startCommand, temporaryFolder } from '../support/command';
import { memoryStore } from '../support/memory-store';
import { named } from '../support/plans';

const target = `test/formats/fixtures/${process.argv[2]}`;
const data = await temporaryFolder();
const server = await startCommand(data, ['--demo']);
const { session } = await server.signIn('ad@demo.test');
const tx = new Map();
const [phone, planner] = await Promise.all(
  [tx, new Map()].map((held) => Client.open({ session, store: memoryStore(held), randomBytes })),
);
await Promise.all([phone.flush(), planner.flush()]);

// The phone is left with one change refused and two waiting.
const shootId = phone.shoots().find(({ dayNumber, dayCount }) => dayNumber === 1 && dayCount === 2).id;
const { shot, person } = named(phone.day(shootId));
for (const [client, lens] of [
  [planner, '50'],
  [phone, '35'],
])
  await client.dispatch(step('shot.edit', { id: shot('4B').id, set: { lens } }, shootId));
for (const client of [planner, phone]) await client.flush();
await phone.dispatch(step('shot.extend', { id: shot('4B').id, minutes: 5 }, shootId));
await phone.dispatch(step('booking.checkIn', { id: person('Umar Corrow').id }, shootId));

await mkdir(target, { recursive: true });
console.log((await shootday(['backup', `${target}/backup.tar.gz`, '--data', data])).all);
await server.stop();
await rm(data, { recursive: true });

const file = new (await initSqlJs()).Database();
file.exec(SQLITE_SCHEMA);
for (const [bucket, values] of tx)
  for (const [key, value] of values)
    file.run('INSERT INTO shelves VALUES (?, ?, ?)', [bucket, key, JSON.stringify(value)]);
await writeFile(`${target}/phone.db`, file.export());
await writeFile(
  `${target}/session.json`,
  JSON.stringify({ session: { ...session, token: '', serverUrl: 'http://localhost' }, shootId, now: Date.now() }),
);
