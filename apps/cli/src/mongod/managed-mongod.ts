import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@shootday/core';
import { repeat } from '@shootday/server';
import getPort from 'get-port';
import { MongoNetworkError } from 'mongodb';
import type { DataFolder } from '../data-folder';
import { isAlive, serverIn } from '../folder-lock';
import { LostKeys } from '../lost-keys';
import { isListening } from '../network';
import { findMongod, kernelAdvice } from './find-mongod';
import { asAdmin, configure, NAME, urlOf } from './replica-set';

export interface Mongod {
  url: string;
  stop(): Promise<void>;
}

interface Launch {
  folder: DataFolder;
  builtDir: string;
  port: number;
  /** With no access control, for just as long as it takes to set a new password. */
  open?: boolean;
}

/** The id of mongod's log entry "Waiting for connections". */
const LISTENING = '"id":23016,';

/** Another program took the port while mongod was starting. */
class PortTaken extends Error {}

const sizeOf = (path: string): number => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

async function launch({ folder, builtDir, port, open }: Launch): Promise<Mongod> {
  const binary = await findMongod(folder.read('mongod-series'));
  const password = folder.secret('database');
  const url = urlOf(port, password);
  const log = folder.path('mongod.log');
  const logStart = sizeOf(log);
  const logged = (): Promise<string> => text(createReadStream(log, { start: logStart })).catch(() => '');
  mkdirSync(folder.path('database'), { recursive: true, mode: 0o700 });
  if (!folder.read('mongod-series')) folder.write('mongod-series', binary.series);
  folder.secret('replica-set');

  const options = {
    dbpath: folder.path('database'),
    logpath: log,
    port,
    bind_ip: '127.0.0.1',
    replSet: NAME,
    ...(!open && { keyFile: folder.path('keys', 'replica-set') }),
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

  async function stop(): Promise<void> {
    // Windows has no signal that lets a program finish. The command is never answered, since mongod closes first.
    if (guardian.connected)
      await asAdmin(url, SECOND, (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 })).catch(
        (error) => (error instanceof MongoNetworkError ? exited : undefined),
      );
    if (guardian.connected) guardian.disconnect();
    await exited;
  }

  // Another folder's mongod may have taken the port first, and must not be given this folder's password.
  async function configureOnceListening(): Promise<boolean> {
    while (!(await logged()).includes(LISTENING)) await Promise.race([sleep(25), failed]);
    return configure(port, password);
  }

  const failed = exited.then(async ([code]) => {
    if ((await logged()).includes('Address already in use')) throw new PortTaken(`Port ${port} is already in use.`);
    const why = kernelAdvice(binary.series) ?? `Another Shootday may be using ${folder.root}.`;
    throw new Error(`The database did not start (exit code ${code}). ${why} Its log is ${log}`);
  });
  try {
    if (!(await Promise.race([configureOnceListening(), failed]))) throw new LostKeys(folder);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}

/** A killed command's mongod takes a moment to stop. After a power cut, the id in its lock may be another program's. */
async function waitForLastMongod(folder: DataFolder): Promise<void> {
  const giveUpAt = Date.now() + 10 * SECOND;
  while (isAlive(Number(folder.read(join('database', 'mongod.lock')))) && Date.now() < giveUpAt) await sleep(50);
}

/** The data folder's own mongod: the one that is running, or one started for as long as this process needs it. */
export async function reachMongod(
  folder: DataFolder,
  builtDir = import.meta.dirname,
  newKeys = false,
): Promise<Mongod> {
  const server = await serverIn(folder);
  if (!server) await waitForLastMongod(folder);
  const lastPort = Number(folder.read('mongod-port'));
  const url = urlOf(lastPort, folder.secret('database'));
  // mongod empties its lock file when it stops cleanly.
  const mayRun = lastPort && sizeOf(folder.path('database', 'mongod.lock'));
  const answers = (): Promise<unknown> =>
    asAdmin(url, 3 * SECOND, (admin) => admin.command({ ping: 1 })).catch(() => false);
  if (mayRun && (await isListening(lastPort)) && (await answers())) return { url, stop: async () => undefined };
  if (server)
    throw new Error(`The server is running, but its database does not answer. See ${folder.path('mongod.log')}`);

  const port = await getPort({ host: '127.0.0.1', port: lastPort || undefined });
  folder.write('mongod-port', String(port));
  return launch({ folder, builtDir, port }).catch(async (error) => {
    if (error instanceof PortTaken) return reachMongod(folder, builtDir, newKeys);
    if (!newKeys || !(error instanceof LostKeys)) throw error;
    await (await launch({ folder, builtDir, port, open: true })).stop();
    return launch({ folder, builtDir, port });
  });
}

/** Starts the folder's mongod again, on the same port, whenever it has died. The returned function stops both. */
export function keepMongodRunning(
  folder: DataFolder,
  report: (what: string, err?: unknown) => void,
): () => Promise<void> {
  const port = Number(folder.read('mongod-port'));
  let replacement: Mongod | undefined;
  let pause = SECOND;
  async function restartIfStopped(): Promise<number> {
    if (await isListening(port)) return SECOND;
    report('the database has stopped, and is being started again');
    replacement = await launch({ folder, builtDir: import.meta.dirname, port }).catch(
      (err) => void report('the database could not be started again', err),
    );
    pause = replacement ? SECOND : Math.min(2 * pause, 30 * SECOND);
    return pause;
  }
  const stopWatching = repeat(restartIfStopped, (err) => report('the database could not be watched', err), SECOND);
  return async () => {
    await stopWatching();
    await replacement?.stop();
  };
}
