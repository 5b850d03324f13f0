import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, toMs } from '../time';
import type { Block } from './block';
import { chainBlocks, effectiveMinutes, project, type Timing } from './projection';
import { workBlocks } from './running-order';
import { isUnfinished } from './shot';
import { unspentMinutes } from './shot-clock';

export const LONG_AGO = Number.NEGATIVE_INFINITY;

/** The minute that the forecast reads. It starts when the shoot goes live, and stops when the last block ends or the day is locked. */
export function forecastMinute(day: Day, now: number): number {
  if (day.shoot.status === 'planned') return LONG_AGO;
  const lastEnd = workBlocks(day).pop()?.actualEnd;
  return floorToMinute(Math.min(now, toMs(lastEnd ?? now), toMs(day.shoot.lockedAt ?? now)));
}

/** All that decides where a block falls, in milliseconds. */
export interface Workload {
  plannedStart: number;
  /** Its start, if it has happened or is fixed. */
  start?: number;
  /** It is fixed and has not started, so earlier work may run into it. */
  held?: boolean;
  end?: number;
  length: number;
  /** What its unfinished shots still need, once a block with shots has started. */
  unspent?: number;
  /** Nobody taps every setup and lunch, so only a block with shots to get waits for the clock. */
  waitsForClock: boolean;
}

export function workloadOf(day: Day, block: Block, minute: number): Workload {
  const shots = day.shots.where('blockId', block.id);
  const toShoot = day.shoot.type === 'production' ? shots.filter(isUnfinished) : [];
  const held = block.fixed && !block.actualStart && !block.actualEnd && day.shoot.status !== 'planned';
  const start = block.actualStart ?? (held ? block.plannedStart : undefined);
  return {
    plannedStart: floorToMinute(block.plannedStart),
    start: start ? floorToMinute(start) : undefined,
    held,
    end: block.actualEnd ? floorToMinute(block.actualEnd) : undefined,
    length: effectiveMinutes(day, block) * MINUTE,
    unspent:
      block.actualStart && shots.length > 0 ? sum(toShoot, (shot) => unspentMinutes(shot, minute)) * MINUTE : undefined,
    waitsForClock: toShoot.length > 0,
  };
}

export function startOf(work: Workload, previousEnd: number, minute: number): number {
  if (work.start !== undefined) return work.start;
  const inTurn = Math.max(work.plannedStart, previousEnd);
  if (work.end !== undefined) return Math.min(inTurn, work.end);
  return work.waitsForClock && minute > inTurn ? minute : inTurn;
}

export function endOf(work: Workload, start: number, minute: number): number {
  return (
    work.end ??
    (work.unspent === undefined ? start + work.length : Math.max(start + work.length, minute + work.unspent))
  );
}

/** The schedule "by the clock": unlike the projection, it sees a block that is overrunning now. */
export function forecast(day: Day, now: number): Timing {
  if (day.shoot.status === 'planned') return project(day);
  const minute = forecastMinute(day, now);
  return chainBlocks(day, (block, previousEnd = LONG_AGO) => {
    const work = workloadOf(day, block, minute);
    const start = startOf(work, previousEnd, minute);
    return { start, end: endOf(work, start, minute) };
  });
}
