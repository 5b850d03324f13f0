import { defineTrigger } from '../actions/define-trigger';
import { SAME_PERSON } from '../check-in/same-person';
import { deriveId } from '../records/ids';
import { including, pick, sum, without } from '../records/lists';
import { pairUp } from '../records/pair-up';
import type { Day } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { SAME_PLACE } from '../shoots/same-place';
import { type Block, blockTitle } from './block';
import { nextFreeSlot } from './next-free-slot';
import { placeOf } from './place';
import { workBlocks } from './running-order';

const SCENE_FIELDS = ['sceneNumber', 'setting', 'timeOfDay', 'cast', 'notes', 'endsBySunset'] as const;

const carriedPlaceId = (day: Day, name: string): string => deriveId(day.shoot.id, 'carried place', name);

/** The day's block for this scene, if it has one that has not ended. */
export function sameScene(day: Day, scene: Pick<Block, 'type' | 'sceneLabel' | 'sceneNumber'>): Block | undefined {
  return workBlocks(day).find(
    (block) => !block.actualEnd && blockTitle(block) === blockTitle(scene) && block.sceneNumber === scene.sceneNumber,
  );
}

/** Puts those of a scene's cast who are booked on the other day in its block there. */
export function copyCast(from: Day, blockId: string, to: MutableDay, toBlockId: string): void {
  const cast = from.bookings.all().filter(({ blockIds }) => blockIds?.includes(blockId));
  for (const { id, blockIds } of pairUp(cast, to.bookings.all(), SAME_PERSON).values())
    to.bookings.update(id, { blockIds: including(blockIds, toBlockId) });
}

function copyPlace(from: Day, scene: Block, to: MutableDay): string | undefined {
  const place = placeOf(from, scene);
  if (!place) return undefined;
  const [known] = pairUp([place], to.locations.all(), SAME_PLACE).values();
  return (known ?? to.locations.put({ ...place, id: carriedPlaceId(to, place.name) })).id;
}

/** Where a scene's shots land on another day: in its block there, or in a new one after that day's last. */
export function blockForCarried(from: Day, scene: Block, to: MutableDay): Block {
  const named = scene.sceneLabel ?? scene.sceneNumber;
  // Derived, so that two phones carrying shots offline make the same block.
  const id = deriveId(to.shoot.id, scene.id);
  const block =
    to.blocks.get(id) ??
    (named ? sameScene(to, scene) : undefined) ??
    to.blocks.put({
      ...pick(scene, SCENE_FIELDS),
      ...nextFreeSlot(to),
      id,
      type: 'scene',
      sceneLabel: blockTitle(scene),
      locationId: copyPlace(from, scene, to),
      holdsCarried: true,
      plannedMinutes: 0,
      extraMinutes: 0,
    });
  copyCast(from, scene.id, to, block.id);
  return block;
}

/** Removes the block with what came along with it. */
function removeCarriedBlock(day: MutableDay, { id, locationId }: Block): void {
  day.blocks.remove(id);
  for (const booking of day.bookings.all().filter(({ blockIds }) => blockIds?.includes(id)))
    day.bookings.update(booking.id, { blockIds: without(booking.blockIds, id) });
  const place = day.locations.get(locationId);
  if (!place || place.id !== carriedPlaceId(day, place.name) || place.id === day.shoot.mainLocationId) return;
  if (day.blocks.where('locationId', place.id).length + day.bookings.where('locationId', place.id).length === 0)
    day.locations.remove(place.id);
}

/** A block that was made for carried shots lasts as long as they do, and goes with the last one. */
export const fitCarriedBlocks = defineTrigger({
  on: ['shots'],
  run(day, changes) {
    const resized = changes.flatMap(({ before, after }) =>
      (['blockId', 'plannedMinutes', 'removed'] as const).some((field) => before?.[field] !== after[field])
        ? [before?.blockId, after.blockId]
        : [],
    );
    for (const block of day.blocks.where('holdsCarried', true).filter(({ id }) => resized.includes(id))) {
      const shots = day.shots.where('blockId', block.id);
      const dates = [...new Set(shots.flatMap((shot) => shot.carriedFromDate ?? []))].sort();
      if (shots.length === 0 && !block.actualStart) removeCarriedBlock(day, block);
      else
        day.blocks.update(block.id, {
          plannedMinutes: sum(shots, (shot) => shot.plannedMinutes),
          carriedFromDates: dates.length > 0 ? dates : undefined,
        });
    }
  },
});
