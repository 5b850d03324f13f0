import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { type Db, MongoClient, MongoNetworkError, MongoServerError } from 'mongodb';
import type { DataFolder } from '../data-folder';
import { findMongod } from './find-mongod';

const NAME = 'shootday';

export interface Mongod {
  url: string;
  stop(): Promise<void>;
}

function urlOf(port: number | string, password?: string): string {
  return `mongodb://${password ? `${NAME}:${password}@` : ''}127.0.0.1:${port}/${NAME}?directConnection=true${password ? '&authSource=admin' : ''}`;
}

async function asAdmin<T>(url: string, timeout: number, work: (admin: Db) => Promise<T>): Promise<T> {
  const client = new MongoClient(url, { serverSelectionTimeoutMS: timeout, minHeartbeatFrequencyMS: 50 });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

function ignoring(codeName: string): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof MongoServerError && error.codeName === codeName)) throw error;
  };
}

/** mongod drops its connections whenever its place in the set changes. */
async function stateOf(admin: Db): Promise<{ me?: string; isWritablePrimary?: boolean }> {
  return admin
    .command({ hello: 1 })
    .catch((error) => (error instanceof MongoNetworkError ? {} : Promise.reject(error)));
}

/** Transactions need a replica set, so it is one of a single node. Each step is safe to repeat after a start that was cut short. */
async function configure(port: number, password: string): Promise<void> {
  const config = { _id: NAME, version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  async function lead(admin: Db): Promise<true> {
    for (let state = await stateOf(admin); !state.isWritablePrimary; state = await stateOf(admin)) {
      // A node that is in no set is new, or was last run on another port.
      if (!state.me) {
        await admin
          .command({ replSetInitiate: config })
          .catch(() => admin.command({ replSetReconfig: config, force: true }))
          .catch(() => undefined);
      }
      await sleep(25);
    }
    return true;
  }

  if (await asAdmin(urlOf(port, password), 120_000, lead).catch(ignoring('AuthenticationFailed'))) return;
  await asAdmin(urlOf(port), 10_000, async (admin) => {
    await lead(admin);
    await admin.command({ createUser: NAME, pwd: password, roles: ['root'] });
  });
}

async function launch(folder: DataFolder, password: string, builtDir: string): Promise<Mongod> {
  const binary = await findMongod(folder.read('mongod-series'));
  const port = await getPort({ host: '127.0.0.1', port: Number(folder.read('mongod-port')) || undefined });
  const log = folder.path('mongod.log');
  mkdirSync(folder.path('database'), { recursive: true, mode: 0o700 });
  folder.write('mongod-series', binary.series);
  folder.secret('replica-set');

  const options = {
    dbpath: folder.path('database'),
    logpath: log,
    port,
    bind_ip: '127.0.0.1',
    replSet: NAME,
    keyFile: folder.path('keys', 'replica-set'),
    oplogSize: 256,
    wiredTigerCacheSizeGB: 0.5,
    setParameter: 'shutdownTimeoutMillisForSignaledShutdown=100',
  };
  const args = [...Object.entries(options).map(([name, value]) => `--${name}=${value}`), '--quiet', '--logappend'];
  // In its own process group, so that Ctrl-C reaches the server first and the database outlives the last request.
  const guardian = fork(join(builtDir, 'guardian.js'), [binary.path, ...args], {
    detached: true,
    stdio: 'ignore',
    execArgv: [],
  });
  const exited = once(guardian, 'exit');

  const failed = exited.then(([code]) => {
    throw new Error(
      `The database did not start (exit code ${code}). Another Shootday may be using ${folder.root}. Its log is ${log}`,
    );
  });
  await Promise.race([configure(port, password), failed]);
  folder.write('mongod-port', String(port));
  return {
    url: urlOf(port, password),
    async stop() {
      if (guardian.connected) guardian.disconnect();
      await exited;
    },
  };
}

/** The data folder's own mongod: the one that is running, or one started for as long as this process needs it. */
export async function reachMongod(folder: DataFolder, builtDir = import.meta.dirname): Promise<Mongod> {
  const password = folder.secret('database');
  const port = folder.read('mongod-port');
  // mongod empties its lock file when it stops cleanly.
  const running =
    port &&
    folder.read(join('database', 'mongod.lock')) &&
    (await asAdmin(urlOf(port, password), 500, (admin) => admin.command({ ping: 1 })).catch(() => false));
  return running ? { url: urlOf(port, password), stop: async () => undefined } : launch(folder, password, builtDir);
}
