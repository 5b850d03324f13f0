import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DataFolder } from './data-folder';
import { isListening } from './network';

/** Holds the address of the server that is running. */
const SERVER = 'server.lock';
/** Holds an empty file, named by its address, for each process that is using the folder or is asking for it. */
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

let opened: Promise<string> | undefined;

function ownAddress(): Promise<string> {
  opened ??= openAddress();
  return opened;
}

async function otherProcessAt(address = ''): Promise<number | undefined> {
  const [pid, port] = address.split(' ').map(Number);
  return pid && port && pid !== process.pid && isAlive(pid) && (await isListening(port)) ? pid : undefined;
}

/** The process id of the server that looks after this folder's database, if one is running. */
export function serverIn(folder: DataFolder): Promise<number | undefined> {
  return otherProcessAt(folder.read(SERVER));
}

async function otherClaimant(folder: DataFolder): Promise<number | undefined> {
  for (const address of readdirSync(folder.path(CLAIMS))) {
    const pid = await otherProcessAt(address);
    if (pid) return pid;
    if (address !== (await ownAddress())) rmSync(folder.path(CLAIMS, address), { force: true });
  }
  return undefined;
}

function sayWaiting(folder: DataFolder, pid: number): void {
  console.error(`Waiting for another Shootday (process ${pid}) that is using ${folder.root}…`);
}

/** Waits for the folder, and holds it until `release` or the end of this process. If a server shares it, gives that one's id. */
export async function lockFolder(folder: DataFolder): Promise<{ server?: number; release(): void }> {
  const claim = folder.path(CLAIMS, await ownAddress());
  const release = (): void => rmSync(claim, { force: true });
  mkdirSync(folder.path(CLAIMS), { recursive: true });
  process.once('exit', release);
  for (let tries = 1; ; tries++) {
    // Each claims before it looks, so two cannot both find themselves alone. The random pause breaks a tie.
    writeFileSync(claim, '');
    const server = await serverIn(folder);
    const other = !server && (await otherClaimant(folder));
    if (!other) return { server, release };
    release();
    if (tries === 50) sayWaiting(folder, other);
    await sleep(randomInt(50, 150));
  }
}

/** Lets other commands use this server's database. The returned function admits no more, and waits for those at work. */
export async function shareFolder(folder: DataFolder): Promise<() => Promise<void>> {
  folder.write(SERVER, await ownAddress());
  return async () => {
    rmSync(folder.path(SERVER), { force: true });
    const other = await otherClaimant(folder);
    if (other) sayWaiting(folder, other);
    while (await otherClaimant(folder)) await sleep(100);
  };
}
