import { chmod, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { shootday, startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { expect, test } from '../support/server-test';

const mongodPid = async (data) => Number(await readFile(join(data, 'database/mongod.lock'), 'utf8'));
const tryToStart = async (data) =>
  (await shootday(['start', '--data', data, '--port', String(await freePort())])).stderr;

test('a database that dies is started again, and while it cannot be, doctor says so and the server still stops', async ({
  folder: data,
}) => {
  const server = await startCommand(data, ['--demo']);
  const api = await server.signIn('ad@demo.test');
  const shoots = async () => (await api(server.url, '/shoots')).shoots.map(({ id }) => id).sort();
  const before = await shoots();
  expect(await tryToStart(data)).toContain(`Another Shootday server (process ${server.pid})`);

  const first = await mongodPid(data);
  process.kill(first, 'SIGKILL');
  await expect.poll(shoots, { timeout: 90_000 }).toEqual(before);
  const second = await mongodPid(data);
  expect(second).not.toBe(first);

  // mongod refuses a key file that others can read.
  await chmod(join(data, 'keys/replica-set'), 0o666);
  process.kill(second, 'SIGKILL');
  expect(await shootday(['doctor', '--data', data])).toMatchObject({
    exitCode: 1,
    stdout: expect.stringMatching(/^FAIL.*its database does not answer/),
  });
  expect((await server.stop('SIGTERM')).stdout).toContain('Stopping');
});

test('with its keys lost, start says what to do, and both ways on work', async ({ folder }) => {
  const [data, archive] = [join(folder, 'data'), join(folder, 'backup.tar.gz')];
  const serverKey = () => readFile(join(data, 'keys/server'), 'utf8');
  async function shootsServed(...args) {
    const server = await startCommand(data, args);
    const { shoots } = await (await server.signIn('ad@demo.test'))(server.url, '/shoots');
    expect((await server.stop()).exitCode).toBe(0);
    return shoots.length;
  }
  const [shoots, key] = [await shootsServed('--demo'), await serverKey()];
  await shootday(['backup', archive, '--data', data]);

  await rm(join(data, 'keys'), { recursive: true });
  expect(await tryToStart(data)).toMatch(/keys .* are missing.*restore FILE --replace.*--new-keys/s);
  expect((await shootday(['restore', archive, '--replace', '--data', data])).all).toMatch(/Restored.*ad@demo.test/s);
  expect([await shootsServed(), await serverKey()]).toEqual([shoots, key]);

  await rm(join(data, 'keys'), { recursive: true });
  expect(await shootsServed('--new-keys')).toBe(shoots);
});

test('links and QR codes follow a change of LAN address', async ({ folder }) => {
  const [address, network] = [join(folder, 'address'), join(folder, 'network.mjs')];
  await writeFile(address, '192.0.2.10');
  await writeFile(
    network,
    `import fs from 'node:fs'; import module from 'node:module'; import os from 'node:os';
    os.networkInterfaces = () => ({ wlan0: [{ family: 'IPv4', address: fs.readFileSync(${JSON.stringify(address)}, 'utf8') }] });
    module.syncBuiltinESMExports();`,
  );
  const env = { NODE_OPTIONS: `--import ${pathToFileURL(network)}` };
  const server = await startCommand(join(folder, 'data'), ['--demo', '--lan'], { env });
  const api = await server.signIn('ad@demo.test');
  const hostInQrCode = async () => new URL((await api(server.url, '/auth/phone-link', {})).url).hostname;
  expect(await hostInQrCode()).toBe('192.0.2.10');
  await writeFile(address, '192.0.2.77');
  await expect.poll(hostInQrCode).toBe('192.0.2.77');
  await server.stop();
});
