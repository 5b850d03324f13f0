import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const BUSY = 0.5;
const REST_MS = 5;
const MOST_RESTS = 10;

/** Spaces jobs out while the thread is busy, so that a crew's callsheets never crowd out live changes. */
export function givingWay(): () => Promise<void> {
  const inTurn = pLimit(1);
  let lastJob = performance.eventLoopUtilization();
  const isBusy = (): boolean => performance.eventLoopUtilization(lastJob).utilization > BUSY;
  return () =>
    inTurn(async () => {
      let rests = 0;
      do await sleep(REST_MS);
      while (++rests < MOST_RESTS && isBusy());
      lastJob = performance.eventLoopUtilization();
    });
}
