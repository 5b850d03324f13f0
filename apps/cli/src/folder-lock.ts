import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import type { DataFolder } from './data-folder';
import { isListening } from './network';

// It holds a process id and a port that the process keeps open. After a crash, either alone may be another program's.
const LOCK = 'server.lock';

function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** The process id of the server that looks after this folder's database, if one is running. */
export async function serverIn(folder: DataFolder): Promise<number | undefined> {
  const [pid, port] = folder.read(LOCK)?.split(' ').map(Number) ?? [];
  return pid && port && pid !== process.pid && isAlive(pid) && (await isListening(port)) ? pid : undefined;
}

/** Holds the folder until this process ends. */
export async function lockFolder(folder: DataFolder): Promise<void> {
  const other = await serverIn(folder);
  if (other)
    throw new Error(
      `Another Shootday server (process ${other}) is already using ${folder.root}. Stop it, or choose another folder with --data.`,
    );
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  folder.write(LOCK, `${process.pid} ${(listener.unref().address() as AddressInfo).port}`);
  process.once('exit', () => rmSync(folder.path(LOCK), { force: true }));
}
