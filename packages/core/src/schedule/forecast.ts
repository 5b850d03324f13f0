import type { Day } from '../records/scopes';
import { floorToMinute, MINUTE, toMs } from '../time';
import type { Block } from './block';
import { lastWorked } from './last-worked';
import { clashMinutes, effectiveMinutes, projectionOf, type Slot, type Timing, timingOf } from './projection';
import { remainingWork } from './remaining';
import { workBlocks } from './running-order';
import { endOf, LONG_AGO, startOf, workloadOf } from './workload';

/** The minute that the forecast reads. It starts when the shoot goes live, and stops when the day is locked. */
export function forecastMinute({ shoot }: Day, now: number): number {
  return shoot.status === 'planned' ? LONG_AGO : floorToMinute(Math.min(now, toMs(shoot.lockedAt ?? now)));
}

/** A block that is over has its recorded times. Where one was not recorded, it keeps its plan. */
export function pastSlot(day: Day, block: Block): Slot {
  const { actualStart, actualEnd, plannedStart, endInferred } = block;
  const start = floorToMinute(actualStart ?? plannedStart);
  const planned = start + effectiveMinutes(day, block) * MINUTE;
  const over = actualEnd ? floorToMinute(actualEnd) : planned;
  const end = !endInferred ? over : actualStart ? Math.min(planned, over) : planned;
  return { block, start: Math.min(start, end), end, clashMinutes: 0, over: true };
}

/** The schedule "by the clock": unlike the projection, it sees a block that is overrunning now, and every shot left. */
export function forecast(day: Day, now: number): Timing {
  if (day.shoot.status === 'planned') return projectionOf(day);
  const minute = forecastMinute(day, now);
  const { blocks, leftBehind, since } = remainingWork(day);
  const remaining = new Map<Block, Slot>();
  let free = since;
  for (const block of blocks) {
    const work = workloadOf(day, block, minute, leftBehind.has(block));
    const start = startOf(work, free, minute);
    const slot = { block, start, end: endOf(work, start, minute), clashMinutes: clashMinutes(block, free) };
    const { actualStart, actualEnd } = block;
    remaining.set(
      block,
      actualStart && actualEnd ? { ...slot, start: floorToMinute(actualStart), resumesAt: start } : slot,
    );
    free = slot.end;
  }
  const all = workBlocks(day);
  const slots = all.map((block) => remaining.get(block) ?? pastSlot(day, block));
  const pickups = day.shoot.type === 'production' ? lastWorked(day, all, minute) : undefined;
  return timingOf(day, slots, Math.max(free, pickups ?? free));
}

/** The schedule from what has been recorded. It moves with each tap, and not with the clock. */
export function timetable(day: Day): Timing {
  const { blocks, leftBehind } = remainingWork(day);
  // Work that the set goes back to has no start of its own, so it counts from the last tap.
  const brokenOff = blocks.find((block) => block.resumedAt || leftBehind.has(block));
  if (!brokenOff) return forecast(day, LONG_AGO);
  return forecast(day, lastWorked(day, workBlocks(day)) ?? toMs(brokenOff.plannedStart));
}
