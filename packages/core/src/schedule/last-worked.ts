import { memoize } from '../records/memoize';
import type { RecordOf } from '../records/model-types';
import type { Day } from '../records/scopes';
import { floorToMinute, laterOf } from '../time';
import { type Block, realEnd } from './block';
import { openTake } from './open-take';

const lastTakes = memoize((takes: readonly RecordOf<'takes'>[]) => {
  const byShot = new Map<string, string>();
  for (const { shotId, rolledAt, cutAt = rolledAt } of takes)
    byShot.set(shotId, laterOf(cutAt, byShot.get(shotId) ?? ''));
  return byShot;
});

/** The latest minute at which work on any of these blocks is on record, pickups included. An open take runs to `minute`. */
export function lastWorked(day: Day, blocks: readonly Block[], minute = 0): number | undefined {
  const cuts = lastTakes(day.takes.all());
  let latest = '';
  for (const block of blocks) {
    latest = laterOf(latest, realEnd(block) ?? block.resumedAt ?? block.actualStart ?? '');
    for (const { id, doneAt, clockStartedAt, clockStoppedAt } of day.shots.where('blockId', block.id)) {
      // A take may be approved, and a shot ticked, long after it was shot.
      const onTheClock = clockStoppedAt ?? clockStartedAt ?? (block.actualEnd ? undefined : doneAt);
      latest = laterOf(laterOf(latest, cuts.get(id) ?? ''), onTheClock ?? '');
    }
  }
  return latest ? Math.max(floorToMinute(latest), isRollingIn(day, blocks) ? minute : 0) : undefined;
}

export function isRollingIn(day: Day, blocks: readonly Block[]): boolean {
  const rolling = day.shots.get(openTake(day)?.shotId);
  return rolling !== undefined && blocks.some(({ id }) => id === rolling.blockId);
}
