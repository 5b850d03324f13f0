import type { DayDraft } from '../records/draft';
import { deriveId } from '../records/ids';
import { sum } from '../records/lists';
import type { Block } from './block';
import { nextFreeSlot } from './next-free-slot';

/** The day's "Carried over" block, made after its last block if it has none. */
export function carriedBlock(day: DayDraft): Block {
  // Derived from the shoot, so that two phones carrying shots offline make the same block.
  const id = deriveId(day.shoot.id, 'carried over');
  return (
    day.blocks.get(id) ??
    day.blocks.put({
      id,
      type: 'scene',
      sceneLabel: 'Carried over',
      holdsCarried: true,
      plannedMinutes: 0,
      extraMinutes: 0,
      ...nextFreeSlot(day),
    })
  );
}

/** Keeps the "Carried over" block as long as its shots, and removes it with the last one. */
export function fitCarriedBlock(day: DayDraft): void {
  for (const { id, actualStart } of day.blocks.where('holdsCarried', true)) {
    const shots = day.shots.where('blockId', id);
    const dates = [...new Set(shots.flatMap((shot) => shot.carriedFromDate ?? []))].sort();
    if (shots.length === 0 && !actualStart) day.blocks.remove(id);
    else
      day.blocks.update(id, {
        plannedMinutes: sum(shots, (shot) => shot.plannedMinutes),
        carriedFromDates: dates.length > 0 ? dates : undefined,
      });
  }
}
