import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, minutesBetween } from '../time';
import type { Block } from './block';
import { orderedBlocks } from './running-order';
import type { Shot } from './shot';

/** Where a block falls, in milliseconds on whole minutes. */
export interface Slot {
  block: Block;
  start: number;
  end: number;
  /** For a fixed block, how far the work before it runs into it. */
  clashMinutes: number;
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

/** Lays the blocks end to end. `place` is told when the block before ended, if there is one. */
export function chainBlocks(
  day: Day,
  place: (block: Block, previousEnd: number | undefined) => Pick<Slot, 'start' | 'end'>,
): Timing {
  const wrapTime = floorToMinute(day.shoot.wrapTime);
  let previousEnd: number | undefined;
  const slots = orderedBlocks(day).map((block): Slot => {
    if (block.type === 'wrap') return { block, start: wrapTime, end: wrapTime, clashMinutes: 0 };
    const awaited = block.fixed && !block.actualStart && !block.actualEnd;
    const clashMinutes = awaited && previousEnd ? Math.max(0, minutesBetween(block.plannedStart, previousEnd)) : 0;
    const { start, end } = place(block, previousEnd);
    previousEnd = end;
    return { block, start, end, clashMinutes };
  });
  const wrap = previousEnd ?? wrapTime;
  return { slots, wrap, minutesBehind: Math.max(0, minutesBetween(wrapTime, wrap)) };
}

/** The schedule by its planned lengths and recorded ends. It takes no notice of the clock. */
export function project(day: Day): Timing {
  return chainBlocks(day, (block, previousEnd) => {
    const start =
      previousEnd === undefined
        ? floorToMinute(block.actualStart ?? block.plannedStart)
        : Math.max(floorToMinute(block.plannedStart), previousEnd);
    return {
      start,
      end: block.actualEnd ? floorToMinute(block.actualEnd) : start + effectiveMinutes(day, block) * MINUTE,
    };
  });
}
