import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@shootday/core';

/** Runs `round` again and again, each time after the wait that it returns. Gives a function that stops it. */
export function repeat(round: () => Promise<number>, onFault: (error: unknown) => void): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      const wait = (await round().catch(onFault)) ?? MINUTE;
      await sleep(Math.max(0, wait), undefined, { signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
