import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { writeArchive } from '../../apps/cli/src/backup/archive';
import { findMongod } from '../../apps/cli/src/mongod/find-mongod';
import { shootday } from '../support/command';
import { expect, test } from '../support/server-test';

test('with neither mongod nor micromamba, a failed download is explained, and the next try fetches MongoDB’s archive', async ({
  folder,
}) => {
  const launcher = Buffer.from(`#!/bin/sh\nexec "${(await findMongod()).path}" "$@"\n`);
  await writeArchive(join(folder, 'mongodb.tgz'), [{ name: 'mongodb/bin/mongod', bytes: launcher }]);
  const archive = await readFile(join(folder, 'mongodb.tgz'));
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
  expect((await run()).all).toContain('/plan/setup#link=');
  mirror.close();
});
