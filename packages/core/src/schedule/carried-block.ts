import { defineTrigger } from '../actions/define-trigger';
import { SAME_PERSON } from '../check-in/same-person';
import { deriveId } from '../records/ids';
import { including, pick } from '../records/lists';
import { pairUp } from '../records/pair-up';
import type { Day } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { type Location, LocationFields, SAME_PLACE } from '../shoots/location';
import { type Block, blockTitle } from './block';
import { nextFreeSlot } from './next-free-slot';
import { placeOf } from './place';
import { plannedMinutesOf } from './shot';

const SCENE_FIELDS = ['sceneNumber', 'setting', 'timeOfDay', 'cast', 'elements', 'notes', 'endsBySunset'] as const;

/** The day's block for this scene, if it has one that has not ended. */
export function openBlockOf(day: Day, sceneId: string | undefined): Block | undefined {
  return sceneId
    ? day.blocks.where('sceneId', sceneId).find(({ actualEnd, movedTo }) => !actualEnd && !movedTo)
    : undefined;
}

export function copyPlace(place: Location | undefined, to: MutableDay): string | undefined {
  if (!place) return undefined;
  const [known] = pairUp([place], to.locations.all(), SAME_PLACE).values();
  const id = deriveId(to.shoot.id, place.id);
  return (known ?? to.locations.put({ ...LocationFields.parse(place), id, forScenes: true })).id;
}

/**
 * Where a scene's shots land on another day: in its block there, or in a new one after that day's last. Another
 * project gets a copy of the scene.
 */
export function blockForCarried(from: Day, scene: Block, to: MutableDay): Block {
  const sceneId = from.shoot.projectId === to.shoot.projectId ? scene.sceneId : undefined;
  // Derived, so that two phones carrying shots offline make the same block.
  const id = deriveId(to.shoot.id, scene.id);
  const block =
    to.blocks.get(id) ??
    openBlockOf(to, sceneId) ??
    to.blocks.put({
      ...pick(scene, SCENE_FIELDS),
      ...nextFreeSlot(to),
      id,
      sceneId,
      copyOf: scene.sceneId === sceneId ? undefined : { projectId: from.shoot.projectId, sceneId: scene.sceneId },
      type: 'scene',
      sceneLabel: blockTitle(scene),
      locationId: sceneId ? undefined : copyPlace(placeOf(from, scene), to),
      holdsCarried: true,
      plannedMinutes: 0,
      extraMinutes: 0,
    });
  const cast = sceneId ? [] : from.bookings.all().filter(({ blockIds }) => blockIds?.includes(scene.id));
  for (const booking of pairUp(cast, to.bookings.all(), SAME_PERSON).values())
    to.bookings.update(booking.id, { blockIds: including(booking.blockIds, block.id) });
  return block;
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
      if (shots.length === 0 && !block.actualStart) day.blocks.remove(block.id);
      else
        day.blocks.update(block.id, {
          plannedMinutes: plannedMinutesOf(shots),
          carriedFromDates: dates.length > 0 ? dates : undefined,
        });
    }
  },
});
