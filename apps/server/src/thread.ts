import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '@shootday/core';
import Tinypool, { type Options } from 'tinypool';

/** One thread for a built worker. It starts when it is first needed, and ends when it has been idle. */
export function openThread(builtDir: string, worker: string, options?: Options): Tinypool {
  const filename = pathToFileURL(join(builtDir, worker)).href;
  const thread = new Tinypool({ filename, minThreads: 0, maxThreads: 1, idleTimeout: 5 * MINUTE, ...options });
  // A worker that cannot load, as in the middle of an upgrade, fails the work that waits for it and not the server.
  return thread.on('error', (error) => {
    process.emitWarning(error);
    thread.cancelPendingTasks();
  });
}
