import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `check`, which may throw meanwhile. */
export async function until(what, check, timeout = 120_000) {
  for (const end = Date.now() + timeout; Date.now() < end; await sleep(20)) {
    const result = await Promise.resolve()
      .then(check)
      .catch(() => false);
    if (result) return result;
  }
  throw new Error(`Timed out waiting for ${what}.`);
}
