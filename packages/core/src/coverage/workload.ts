import type { Day } from '../records/scopes';
import { isRunning } from '../schedule/block';
import { forecast } from '../schedule/forecast';
import { unfinishedShotsOf } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { unspentMinutes } from '../schedule/shot-clock';
import { MINUTE, toMs } from '../time';

/** A shot still to get, with the time in which it can be had. */
export interface OpenShot {
  shot: Shot;
  /** Its place in the day's running order. */
  rank: number;
  opens: number;
  lastChance: number;
  length: number;
  /** Its last chance is only its block's end, and that block is still running. */
  stillOn: boolean;
  /** Its time is long past, so it no longer delays the shooter's other shots. */
  leftBehind: boolean;
}

// Events run late with nobody tapping, so a shot is not given up the minute that its block should have ended.
// Once someone has moved the day on, only a must-get stays ahead of the scene that is happening now.
const GRACE_MS = 30 * MINUTE;

export function openShots(day: Day, now: number): OpenShot[] {
  let rank = 0;
  return forecast(day, now).slots.flatMap(({ block, start, end, over }) =>
    unfinishedShotsOf(day, block.id).map((shot) => {
      const lastChance = toMs(shot.lastChance ?? end);
      const length = unspentMinutes(shot, now) * MINUTE;
      const grace = over && !shot.mustGet ? 0 : GRACE_MS;
      const stillOn = !shot.lastChance && isRunning(block);
      return { shot, rank: rank++, opens: start, lastChance, length, stillOn, leftBehind: now >= lastChance + grace };
    }),
  );
}

/** When a shooter who is free from this moment would have the shot. */
export function finishTime(free: number, { opens, length }: OpenShot): number {
  return Math.max(free, opens) + length;
}

/** When one shooter would finish each of these, taking them in turn from now and none before its block begins. */
export function finishTimes(queue: readonly OpenShot[], now: number): Map<OpenShot, number> {
  let free = now;
  return new Map(
    queue.map((open) => {
      free = finishTime(free, open);
      return [open, free];
    }),
  );
}
