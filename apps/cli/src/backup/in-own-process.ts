import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Source } from './back-up';

/** Runs `shootday backup`. In the server's own process, reading the whole database would delay live updates. */
export async function backUpInOwnProcess(
  { folder }: Source,
  path: string,
  builtDir = import.meta.dirname,
): Promise<void> {
  // In its own process group, so that Ctrl-C lets it finish.
  const child = spawn(process.execPath, [join(builtDir, 'cli.js'), 'backup', path, '--data', folder.root], {
    detached: true,
    windowsHide: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [complaint, [code, signal]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  if (code !== 0) throw new Error(complaint.trim() || `The backup was stopped by ${signal}.`);
}
