import { groupBy, sortBy } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';
import { plannedEnd } from '../schedule/block';
import { isUnfinished, type Shot } from '../schedule/shot';
import { allowedMinutes } from '../schedule/shot-clock';
import { LONG_AGO } from '../schedule/workload';
import { MINUTE, toMs } from '../time';
import { availabilityOf } from './availability';

/**
 * Shares these shots out, on top of what each shooter keeps. It evens each block's minutes first, since a
 * free hour at the speeches is no help during the ceremony, and then the day's. Nobody is given a shot that they are
 * not there for.
 */
export function spreadEvenly(
  workspace: Workspace,
  day: Day,
  shots: readonly Shot[],
  shooterIds: readonly string[],
): { id: string; shooterId: string }[] {
  const loads = new Map<string, number>();
  const loadOf = (key: string): number => loads.get(key) ?? 0;
  function carry(shooterId: string, shot: Shot): void {
    for (const key of [shooterId, shooterId + shot.blockId])
      loads.set(key, loadOf(key) + Math.max(1, allowedMinutes(shot)));
  }

  const moving = new Set(shots.map(({ id }) => id));
  for (const shot of day.shots.all())
    if (shot.shooterId && isUnfinished(shot) && !moving.has(shot.id)) carry(shot.shooterId, shot);

  const longestFirst = [...groupBy(shots, ({ blockId }) => blockId).values()].flatMap((inBlock) =>
    sortBy(inBlock, (shot) => -allowedMinutes(shot)),
  );
  const starts = new Map(shooterIds.map((id) => [id, availabilityOf(workspace, day, id, LONG_AGO).from]));
  return longestFirst.flatMap((shot) => {
    const block = day.blocks.get(shot.blockId);
    const lastChance = toMs(shot.lastChance ?? (block ? plannedEnd(block) : day.shoot.wrapTime));
    const there = shooterIds.filter(
      (id) => (starts.get(id) ?? lastChance) + Math.max(1, allowedMinutes(shot)) * MINUTE <= lastChance,
    );
    const [shooterId] = sortBy(there, (id) => loadOf(id + shot.blockId), loadOf);
    if (!shooterId) return [];
    carry(shooterId, shot);
    return [{ id: shot.id, shooterId }];
  });
}
