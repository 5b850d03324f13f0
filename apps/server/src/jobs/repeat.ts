import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@shootday/core';

/** Runs `round` again and again, each time after the wait that it returns. Gives a function that stops it. */
export function repeat(
  round: () => Promise<number>,
  onFault: (error: unknown) => void,
  firstWait = 0,
): () => Promise<void> {
  const stopping = new AbortController();
  const rest = (time: number): Promise<boolean> =>
    sleep(Math.max(0, time), true, { signal: stopping.signal }).catch(() => false);
  const running = (async () => {
    for (let wait = firstWait; await rest(wait);) wait = (await round().catch(onFault)) ?? MINUTE;
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
