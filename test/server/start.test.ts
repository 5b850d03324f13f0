import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { shootday, startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { expect, test } from '../support/server-test';

const mongodRuns = async (data) => (await readFile(join(data, 'database/mongod.lock'), 'utf8')).trim() !== '';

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
