// Runs the server's tests on a cluster of two shards.

import { rm } from 'node:fs/promises';
import { connectDatabase, shardByWorkspace } from '@shootday/server';
import { execa } from 'execa';
import { findMongod } from '../../apps/cli/src/mongod/find-mongod';
import { temporaryFolder } from '../support/command';
import { freePort } from '../support/free-port';
import { until } from '../support/until';
import { adminCommand, inBackground, startReplicaSet } from './replica-set';

const folder = await temporaryFolder();
const [config, ...shards] = await Promise.all([
  startReplicaSet(folder, 'config', 1, ['--configsvr']),
  ...[0, 1].map((number) => startReplicaSet(folder, `shard${number}`, 1, ['--shardsvr'])),
]);
const port = await freePort();
const router = inBackground`${(await findMongod()).path.replace(/d$/, 's')} --configdb config/${config.hosts} --port ${port} --bind_ip 127.0.0.1 --nounixsocket`;
try {
  for (const [number, { hosts }] of shards.entries())
    await until('mongos', () => adminCommand(`127.0.0.1:${port}`, { addShard: `shard${number}/${hosts}` }));
  const TEST_MONGODB_URL = `mongodb://127.0.0.1:${port}/test1?appName=test`;
  const database = await connectDatabase(TEST_MONGODB_URL);
  await shardByWorkspace(database).finally(() => database.client.close());
  const tests = execa({ preferLocal: true, stdio: 'inherit', reject: false, env: { TEST_MONGODB_URL } });
  process.exitCode = (
    await tests`vitest run --project server --project hosting --maxWorkers 1 ${process.argv.slice(2)}`
  ).exitCode;
} finally {
  router.kill();
  await Promise.all([config, ...shards].map((set) => set.stop()));
  await rm(folder, { recursive: true });
}
