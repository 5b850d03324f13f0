import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rename } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { MongoBinaryDownloadUrl } from 'mongodb-memory-server-core/lib/util/MongoBinaryDownloadUrl';
import { glob } from 'tinyglobby';
import { writeArchive } from '../../apps/cli/src/backup/archive';
import { buildFor } from '../../apps/cli/src/mongod/download-mongod';
import { findMongod } from '../../apps/cli/src/mongod/find-mongod';
import { shootday } from '../support/command';
import { expect, test } from '../support/server-test';

test('with neither mongod nor micromamba, a failed download is explained, and the next try fetches MongoDB’s archive', async ({
  folder,
}) => {
  async function archiveOf(script) {
    await writeArchive(join(folder, 'mongodb.tgz'), [
      { name: 'mongodb/bin/mongod', bytes: Buffer.from(`#!/bin/sh\n${script}\n`) },
    ]);
    return readFile(join(folder, 'mongodb.tgz'));
  }
  let archive = await archiveOf('kill -ILL $$');
  let status = 404;
  const mirror = createServer(({ url }, response) => {
    const body = url.endsWith('.md5') ? `${createHash('md5').update(archive).digest('hex')}  mongodb.tgz` : archive;
    response.writeHead(status, { 'content-length': body.length }).end(body);
  });
  await once(mirror.listen(0, '127.0.0.1'), 'listening');

  const env = {
    PATH: folder,
    HOME: folder,
    MONGOMS_USE_HTTP: '1',
    MONGOMS_DOWNLOAD_MIRROR: `http://127.0.0.1:${mirror.address().port}`,
  };
  const run = () => shootday(['workspace', '--data', join(folder, 'data')], { env, extendEnv: false });
  expect(await run()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('could not be downloaded. Check your internet connection'),
  });
  status = 200;
  expect((await run()).stderr).toContain('was fetched, but does not run on this computer');
  // The library fetches again, since it takes so small a binary for a damaged one.
  archive = await archiveOf(`exec "${(await findMongod()).path}" "$@"`);
  expect((await run()).all).toContain('/plan/setup#link=');
  mirror.close();

  // An upgrade made with no connection goes on with the patch release that it has.
  const [fetched] = await glob('**/mongod-*[0-9][0-9]', { cwd: folder, dot: true, absolute: true });
  await rename(fetched, fetched.replace(/\d+$/, '14'));
  expect((await run()).all).toContain('/plan/setup#link=');
});

test.for([
  ['linux', 'arm64', 'linux/mongodb-linux-aarch64-ubuntu2204-'],
  ['win32', 'arm64', 'windows/mongodb-windows-x86_64-'],
  ['darwin', 'arm64', 'osx/mongodb-macos-arm64-'],
])('on %s for %s, the download is one that MongoDB builds', async ([platform, arch, name]) => {
  for (const series of ['7.0', '8.0']) {
    const build = buildFor(series, platform, arch, () => 'VERSION_ID="12"\nID=debian\n');
    expect(await new MongoBinaryDownloadUrl(build).getDownloadUrl()).toContain(name + series);
  }
});
