import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const REST_MS = 4;
const MAX_GAP_MS = 20;

/** Spaces jobs out while the thread is busy, so that a crew's callsheets never crowd out live changes. */
export function givingWay(): () => Promise<void> {
  const inTurn = pLimit(1);
  let lastTurn = performance.eventLoopUtilization();
  function needsRest(): boolean {
    const { idle, active } = performance.eventLoopUtilization(lastTurn);
    return idle <= active && idle + active < MAX_GAP_MS;
  }
  return () =>
    inTurn(async () => {
      while (needsRest()) await sleep(REST_MS);
      lastTurn = performance.eventLoopUtilization();
    });
}
