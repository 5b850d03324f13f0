import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DataFolder } from './data-folder';
import { isListening } from './network';

/** Holds the address of the server that is running. */
const SERVER = 'server.lock';
/** Holds an empty file, named by its address, for each process that has the folder or is asking for it. */
const CLAIMS = 'claims';

export function isAlive(pid: number): boolean {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** This process's id and a port that it keeps open. After a crash, either alone may be another program's. */
async function openAddress(): Promise<string> {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `${process.pid} ${(listener.unref().address() as AddressInfo).port}`;
}

async function otherProcessAt(address = ''): Promise<number | undefined> {
  const [pid, port] = address.split(' ').map(Number);
  return pid && port && pid !== process.pid && isAlive(pid) && (await isListening(port)) ? pid : undefined;
}

/** The process id of the server that looks after this folder's database, if one is running. */
export function serverIn(folder: DataFolder): Promise<number | undefined> {
  return otherProcessAt(folder.read(SERVER));
}

async function otherClaimant(folder: DataFolder, own: string): Promise<number | undefined> {
  for (const address of readdirSync(folder.path(CLAIMS))) {
    const pid = await otherProcessAt(address);
    if (pid) return pid;
    if (address !== own) rmSync(folder.path(CLAIMS, address), { force: true });
  }
  return undefined;
}

/** Waits for the folder, and holds it until this process ends. If a server shares it, gives that server's id instead. */
export async function lockFolder(folder: DataFolder): Promise<number | undefined> {
  const own = await openAddress();
  const withdraw = (): void => rmSync(folder.path(CLAIMS, own), { force: true });
  mkdirSync(folder.path(CLAIMS), { recursive: true });
  process.once('exit', withdraw);
  for (let tries = 1; ; tries++) {
    const server = await serverIn(folder);
    if (server) return server;
    // Each claims before it looks, so two cannot both find themselves alone. The random pause breaks a tie.
    writeFileSync(folder.path(CLAIMS, own), '');
    const other = await otherClaimant(folder, own);
    if (!other) return undefined;
    withdraw();
    if (tries === 50) console.error(`Waiting for another Shootday (process ${other}) that is using ${folder.root}…`);
    await sleep(randomInt(50, 150));
  }
}

/** Lets other commands use this server's database, until the returned function is called. */
export async function shareFolder(folder: DataFolder): Promise<() => void> {
  folder.write(SERVER, await openAddress());
  return () => rmSync(folder.path(SERVER), { force: true });
}
