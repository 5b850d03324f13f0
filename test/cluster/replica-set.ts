import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { MongoClient } from 'mongodb';
import { findMongod } from '../../apps/cli/src/mongod/find-mongod';
import { freePort } from '../support/free-port';
import { until } from '../support/until';

export const inBackground = execa({ stdio: 'ignore', reject: false, killSignal: 'SIGKILL' });

export async function adminCommand(host, command) {
  const client = new MongoClient(`mongodb://${host}/?directConnection=true`, { serverSelectionTimeoutMS: 500 });
  return client
    .db('admin')
    .command(command)
    .finally(() => client.close());
}

/** Real mongods on loopback, which hold their elections within a second or two. */
export async function startReplicaSet(folder, name, size, flags = []) {
  const { path } = await findMongod();
  const nodes = [];
  for (let _id = 0; _id < size; _id++) {
    const [port, dbpath] = [await freePort(), join(folder, `${name}-${_id}`)];
    await mkdir(dbpath);
    const start = () =>
      inBackground`${path} --replSet ${name} --port ${port} --dbpath ${dbpath} --bind_ip 127.0.0.1 --nounixsocket --wiredTigerCacheSizeGB 0.25 ${flags}`;
    let running = start();
    const kill = () => running.kill() && running;
    nodes.push({
      _id,
      host: `127.0.0.1:${port}`,
      kill,
      async crash() {
        await kill();
        running = start();
      },
    });
  }

  const config = {
    _id: name,
    members: nodes.map(({ _id, host }) => ({ _id, host })),
    settings: { electionTimeoutMillis: 1500, heartbeatIntervalMillis: 500 },
  };
  await until(`the set ${name}`, () => adminCommand(nodes[0].host, { replSetInitiate: config }));
  const isPrimary = async (node) =>
    (await adminCommand(node.host, { hello: 1 })).isWritablePrimary ? node : Promise.reject();
  const primary = () => until('a primary', () => Promise.any(nodes.map(isPrimary)));
  await primary();
  return {
    hosts: nodes.map(({ host }) => host).join(),
    primary,
    stop: () => Promise.all(nodes.map((node) => node.kill())),
  };
}
