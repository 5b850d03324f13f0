import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '@shootday/core';
import Tinypool, { type Options } from 'tinypool';

/** A built worker, on a thread unless the options say otherwise. It starts when it is first needed, and ends when it has been idle. */
export function openWorker(builtDir: string, name: string, options?: Options): Tinypool {
  const filename = pathToFileURL(join(builtDir, name)).href;
  const pool = new Tinypool({ filename, minThreads: 0, maxThreads: 1, idleTimeout: 5 * MINUTE, ...options });
  // A worker that cannot load, as in the middle of an upgrade, fails the work that waits for it and not the server.
  return pool.on('error', (error) => {
    process.emitWarning(error);
    pool.cancelPendingTasks();
  });
}
