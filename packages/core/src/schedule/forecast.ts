import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, toMs } from '../time';
import { chainBlocks, effectiveMinutes, project, type Timing } from './projection';
import { workBlocks } from './running-order';
import { isUnfinished } from './shot';
import { unspentMinutes } from './shot-clock';

/** The minute that the forecast reads. It stops when the last block ends or the day is locked. */
export function forecastMinute(day: Day, now: number): number {
  const lastEnd = workBlocks(day).pop()?.actualEnd;
  return floorToMinute(Math.min(now, toMs(lastEnd ?? now), toMs(day.shoot.lockedAt ?? now)));
}

/** The schedule "by the clock": unlike the projection, it sees a block that is overrunning now. */
export function forecast(day: Day, now: number): Timing {
  if (day.shoot.status === 'planned') return project(day);
  const minute = forecastMinute(day, now);
  const oneCamera = day.shoot.type === 'production';

  return chainBlocks(day, (block, previousEnd = Number.NEGATIVE_INFINITY) => {
    const planned = floorToMinute(block.plannedStart);
    const inTurn = Math.max(planned, previousEnd);
    if (block.actualEnd) {
      const end = floorToMinute(block.actualEnd);
      return { start: floorToMinute(block.actualStart ?? Math.min(inTurn, end)), end };
    }

    const length = effectiveMinutes(day, block) * MINUTE;
    const shots = day.shots.where('blockId', block.id);
    const toShoot = oneCamera ? shots.filter(isUnfinished) : [];
    if (block.actualStart) {
      const start = floorToMinute(block.actualStart);
      const soonest = shots.length > 0 ? minute + sum(toShoot, (shot) => unspentMinutes(shot, minute)) * MINUTE : start;
      return { start, end: Math.max(start + length, soonest) };
    }

    // Nobody taps every setup and lunch, so only a block with shots to get waits for the clock.
    const start = block.fixed ? planned : toShoot.length > 0 ? Math.max(inTurn, minute) : inTurn;
    return { start, end: start + length };
  });
}
