import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { DataFolder } from '../../apps/cli/src/data-folder';
import { reachMongod } from '../../apps/cli/src/mongod/managed-mongod';

/** One real mongod for the whole run, unless TEST_MONGODB_URL names a deployment to use. */
export default async function startMongod() {
  if (process.env.TEST_MONGODB_URL) return async () => {};
  const data = await mkdtemp(join(tmpdir(), 'shootday-mongod-'));
  const mongod = await reachMongod(new DataFolder({ data }), resolve('dist'));
  process.env.TEST_MONGODB_URL = mongod.url;
  return async () => {
    await mongod.stop();
    await rm(data, { recursive: true });
  };
}
