import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { backUp } from '../../apps/cli/src/backup/back-up';
import { withInstallation } from '../../apps/cli/src/installation';
import { shootday, startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { expect, test } from '../support/server-test';

const mongodRuns = async (data) => (await readFile(join(data, 'database/mongod.lock'), 'utf8')).trim() !== '';

const workspace = (data) => shootday(['workspace', '--data', data]);
const WORKED = { exitCode: 0, all: expect.stringContaining('/plan/setup#') };

async function occupy(port = 0) {
  const server = createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

test('Ctrl-C stops the database too, and the data is there next time, even if its port has been taken', {
  timeout: 120_000,
}, async ({ folder: data }) => {
  const first = await startCommand(data, ['--demo']);
  const api = await first.signIn('ad@demo.test');
  const { shoots } = await api(first.url, '/shoots');
  expect(shoots.length).toBeGreaterThanOrEqual(3);
  expect((await first.stop()).exitCode).toBe(0);
  expect(await mongodRuns(data)).toBe(false);

  const squatter = await occupy(Number(await readFile(join(data, 'mongod-port'), 'utf8')));
  const second = await startCommand(data, ['--demo']);
  expect((await api(second.url, '/shoots')).shoots).toEqual(shoots);
  await second.stop('SIGKILL');
  await expect.poll(() => mongodRuns(data), { timeout: 40_000 }).toBe(false);
  squatter.close();
});

test('a server that is stopped keeps its database up until a backup is done', async ({ folder: data }) => {
  const server = await startCommand(data);
  let stopping;
  await withInstallation({ data }, async (installation) => {
    stopping = server.stop();
    await Promise.race([once(stopping.stderr, 'data'), stopping]);
    await backUp(installation, join(data, 'backup.tar.gz'));
  });
  expect(await stopping).toMatchObject({ exitCode: 0, stderr: expect.stringContaining(`process ${process.pid}`) });
  expect(await mongodRuns(data)).toBe(false);
});

test('commands that start together on one folder all work, and only a second server is refused', {
  timeout: 120_000,
}, async ({ folder: data }) => {
  const starting = Promise.allSettled([startCommand(data), startCommand(data)]);
  const commands = await Promise.all([workspace(data), workspace(data)]);
  const servers = await starting;
  await Promise.all(servers.map(({ value }) => value?.stop('SIGKILL')));
  // The killed server has left its claim behind, and its mongod is still stopping.
  expect([...commands, await workspace(data)]).toMatchObject([WORKED, WORKED, WORKED]);
  expect(servers.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('Another Shootday server'),
  ]);
});

test('two folders whose databases want one port both start', { timeout: 120_000 }, async ({ folder }) => {
  const [folders, port] = [[join(folder, 'one'), join(folder, 'other')], await freePort()];
  for (const data of folders) {
    await mkdir(data);
    await writeFile(join(data, 'mongod-port'), String(port));
  }
  expect(await Promise.all(folders.map(workspace))).toMatchObject([WORKED, WORKED]);
});

test('a taken port is explained', async ({ folder: data }) => {
  const squatter = await occupy();
  const { port } = squatter.address();
  const { exitCode, stderr } = await shootday(['start', '--data', data, '--port', String(port)]);
  squatter.close();
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(new RegExp(`${port}.*--port`))]);
});

test('a wrong setting is named', async ({ folder: data }) => {
  const { stderr } = await shootday(['workspace', '--data', data], { env: { SMTP_URL: 'mail.example.test' } });
  expect(stderr).toContain('SMTP_URL must look like smtps://user:password@mail.example.com.');
});

test('a public address is refused with the local inbox, and with the demo', async ({ folder: data }) => {
  const start = async (env, ...args) =>
    (await shootday(['start', '--data', data, '--port', String(await freePort()), ...args], { env, timeout: 40_000 }))
      .stderr;
  const env = { PUBLIC_URL: 'https://shoots.example.com' };
  expect(await start(env)).toContain('A public server needs SMTP_URL');
  await (await startCommand(data, ['--demo'])).stop();
  expect(
    await start({ ...env, SMTP_URL: `smtp://127.0.0.1:${await freePort()}`, MAIL_FROM: 'a@example.com' }),
  ).toContain('a database that --demo made');
});
