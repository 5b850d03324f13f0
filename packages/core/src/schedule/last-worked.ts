import { remembered } from '../records/remembered';
import type { Day } from '../records/scopes';
import type { Take } from '../takes/take';
import { floorToMinute, laterOf } from '../time';
import { type Block, realEnd } from './block';

// It sorts after every instant.
const STILL_ROLLING = '~';

const lastCuts = remembered((takes: readonly Take[]) => {
  const byShot = new Map<string, string>();
  for (const { shotId, cutAt = STILL_ROLLING } of takes) byShot.set(shotId, laterOf(cutAt, byShot.get(shotId) ?? ''));
  return byShot;
});

/** The latest minute at which work on any of these blocks is on record, pickups included. */
export function lastWorked(day: Day, blocks: readonly Block[], minute: number): number | undefined {
  const cuts = lastCuts(day.takes.all());
  let latest = '';
  for (const block of blocks) {
    latest = laterOf(latest, realEnd(block) ?? block.resumedAt ?? block.actualStart ?? '');
    for (const { id, doneAt, clockStartedAt, clockStoppedAt } of day.shots.where('blockId', block.id)) {
      // A take may be approved, and a shot ticked, long after it was shot.
      const onTheClock = clockStoppedAt ?? clockStartedAt ?? (block.actualEnd ? undefined : doneAt);
      latest = laterOf(laterOf(latest, cuts.get(id) ?? ''), onTheClock ?? '');
    }
  }
  return latest === STILL_ROLLING ? minute : latest ? floorToMinute(latest) : undefined;
}
