import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, minutesBetween } from '../time';
import { type Block, isUntouched } from './block';
import { workBlocks } from './running-order';
import type { Shot } from './shot';

/** Where a block falls, in milliseconds on whole minutes. */
export interface Slot {
  block: Block;
  start: number;
  end: number;
  /** For a fixed block, how far the work before it runs into it. */
  clashMinutes: number;
  /** In a forecast: it has ended with shots left, and the set gets back to them then. */
  resumesAt?: number;
  /** In a forecast: the day has moved past it, and it has no work left. */
  over?: true;
}

export interface Timing {
  /** In running order, with the wrap block last, at its fixed time. */
  slots: Slot[];
  /** When the last block before wrap ends. */
  wrap: number;
  minutesBehind: number;
}

/** What a shot has done to its block's planned length. */
export function minutesAddedBy(day: Day, shot: Shot): number {
  // Shooters at an event work side by side, so dropping one shot frees no time.
  const givenBack = shot.status === 'carried_over' || (shot.status === 'dropped' && day.shoot.type === 'production');
  return shot.extraMinutes - (givenBack ? shot.plannedMinutes : 0);
}

export function effectiveMinutes(day: Day, block: Block): number {
  const byShots = sum(day.shots.where('blockId', block.id), (shot) => minutesAddedBy(day, shot));
  return Math.max(0, block.plannedMinutes + block.extraMinutes + byShots);
}

export function clashMinutes(block: Block, previousEnd: number): number {
  return block.fixed && isUntouched(block) ? Math.max(0, minutesBetween(block.plannedStart, previousEnd)) : 0;
}

/** Adds the wrap block to the work's slots. `end` is when that work is over. */
export function timingOf(day: Day, work: Slot[], end: number): Timing {
  const wrapTime = floorToMinute(day.shoot.wrapTime);
  const wrap = Number.isFinite(end) ? end : wrapTime;
  const wraps = day.blocks
    .where('type', 'wrap')
    .map((block): Slot => ({ block, start: wrapTime, end: wrapTime, clashMinutes: 0 }));
  return { slots: [...work, ...wraps], wrap, minutesBehind: Math.max(0, minutesBetween(wrapTime, wrap)) };
}

/** The schedule by its planned lengths and recorded ends. It takes no notice of the clock. */
export function projectionOf(day: Day): Timing {
  let previousEnd = Number.NEGATIVE_INFINITY;
  const slots = workBlocks(day).map((block, index): Slot => {
    const { plannedStart, actualStart = plannedStart, actualEnd } = block;
    const start = index === 0 ? floorToMinute(actualStart) : Math.max(floorToMinute(plannedStart), previousEnd);
    const end = actualEnd ? floorToMinute(actualEnd) : start + effectiveMinutes(day, block) * MINUTE;
    const slot = { block, start, end, clashMinutes: clashMinutes(block, previousEnd) };
    previousEnd = end;
    return slot;
  });
  return timingOf(day, slots, previousEnd);
}

/** How far a block has moved from its plan, in minutes. */
export function slipOf(slot: Slot): number {
  return minutesBetween(slot.block.plannedStart, slot.start);
}
