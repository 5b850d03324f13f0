import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, SECOND } from '../time';
import { type Block, isRunning, isUntouched } from './block';
import { excusedSeconds } from './late-extensions';
import { effectiveMinutes } from './projection';
import { isUnfinished, type Shot } from './shot';
import { unspentMinutes } from './shot-clock';

export const LONG_AGO = Number.NEGATIVE_INFINITY;

/** All that decides where a block's remaining work falls, in milliseconds. */
export interface Workload {
  /** It starts no earlier. */
  earliest: number;
  /** Its start, if it is running or fixed. */
  start?: number;
  /** It is fixed and has not started, so earlier work may run into it. */
  held?: boolean;
  length: number;
  /** What its unfinished shots still need. */
  unspent: number;
  /** Nobody taps every setup and lunch, so only a block that is running or has shots to get waits for the clock. */
  waitsForClock: boolean;
}

/** The shots that take up the set's time. At an event, shooters work beside the schedule. */
export function shotsToGet(day: Day, blockId: string): Shot[] {
  return day.shoot.type === 'production' ? day.shots.where('blockId', blockId).filter(isUnfinished) : [];
}

/** Of a block that is `leftBehind`, only the unfinished shots remain. */
export function workloadOf(day: Day, block: Block, minute: number, leftBehind = false): Workload {
  const begun = day.shoot.status !== 'planned';
  const toGet = begun ? shotsToGet(day, block.id) : [];
  const unspent = sum(toGet, (shot) => unspentMinutes(shot, minute)) * MINUTE;
  if (leftBehind) return { earliest: LONG_AGO, length: 0, unspent, waitsForClock: true };

  const held = begun && block.fixed && isUntouched(block);
  const start = block.actualStart ?? (held ? block.plannedStart : undefined);
  return {
    earliest: floorToMinute(block.plannedStart),
    start: start ? floorToMinute(start) : undefined,
    held,
    length:
      (effectiveMinutes(day, block) + (block.breakMinutes ?? 0)) * MINUTE +
      excusedSeconds(block.lateExtensions) * SECOND,
    unspent,
    waitsForClock: toGet.length > 0 || isRunning(block),
  };
}

/** When the set can get to it. A fixed block keeps its own time all the same. */
export function arrivalAt(work: Workload, previousEnd: number, minute: number): number {
  if (work.start !== undefined && !work.held) return work.start;
  const inTurn = Math.max(work.earliest, previousEnd);
  return work.waitsForClock && minute > inTurn ? minute : inTurn;
}

export function startOf(work: Workload, previousEnd: number, minute: number): number {
  return work.start ?? arrivalAt(work, previousEnd, minute);
}

export function endOf({ length, unspent, waitsForClock }: Workload, start: number, minute: number): number {
  return waitsForClock ? Math.max(start + length, Math.max(start, minute) + unspent) : start + length;
}

/** When a running block will have had its time. */
export function blockDueAt(day: Day, block: Block): number | undefined {
  if (!isRunning(block)) return undefined;
  const { start = 0, length } = workloadOf(day, block, LONG_AGO);
  return start + length;
}

/** How far past its time a running block is heading, counting the shots that it still has to get. Negative if it is early. */
export function minutesPastDue(day: Day, block: Block, now: number): number | undefined {
  const due = blockDueAt(day, block);
  const minute = floorToMinute(now);
  return due === undefined ? undefined : (minute + workloadOf(day, block, minute).unspent - due) / MINUTE;
}

export function overrunMinutes(day: Day, block: Block, now: number): number {
  return Math.max(0, minutesPastDue(day, block, now) ?? 0);
}
