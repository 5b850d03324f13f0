import { pick } from '../records';
import { deriveId } from '../records/ids';
import { defined, idsOf, including, without } from '../records/lists';
import type { Scene } from '../scenes/scene';
import type { Block } from '../schedule/block';
import { placeOf } from '../schedule/place';
import { fold } from '../text';
import { characterIdsOf, isSpare, partsOf, peopleIn, retire, scenesWith } from './casting';
import {
  agree,
  changedValues,
  type DayInProject,
  defineDayInProjectTrigger,
  isUnattended,
  nextOrder,
  unlessRemoved,
} from './in-project';
import { showScene } from './show-on-day';

const foldedNumber = ({ number = '' }: Scene): string => fold(number);
const foldedTitle = ({ title = '' }: Scene): string => fold(title);

const blockAsScene = (block: Block): Partial<Scene> => ({
  ...pick(block, ['setting', 'timeOfDay', 'pageEighths', 'endsBySunset']),
  number: block.sceneNumber || undefined,
  title: block.sceneLabel,
  synopsis: block.notes,
});

const SLOT_FIELDS = ['id', 'type', 'order', 'plannedStart', 'plannedMinutes', 'extraMinutes', 'sceneId'] as const;

/** A number names a scene unless the titles differ, since some days each count from 1. A title alone names one that has no day. */
function match(within: DayInProject, { id, sceneId, sceneNumber, sceneLabel = '' }: Block): Scene | undefined {
  const { scenes, strips } = within.project;
  const title = fold(sceneLabel);
  const agrees = (scene: Scene): boolean =>
    isUnattended(within)
      ? foldedTitle(scene) === title
      : foldedTitle(scene).includes(title) || title.includes(foldedTitle(scene));
  const hasNoDay = (scene: Scene): boolean =>
    strips.where('sceneId', scene.id).every((strip) => strip.blockId === id || strip.progress === 'moved');
  const alike = sceneNumber
    ? scenes.whereKey(foldedNumber, fold(sceneNumber)).filter(agrees)
    : title && !isUnattended(within)
      ? scenes.whereKey(foldedTitle, title).filter(hasNoDay)
      : [];
  const [found, ...others] = alike.filter((scene) => scene.id !== sceneId);
  return others.length === 0 ? found : undefined;
}

function link(within: DayInProject, block: Block): Scene {
  const { day, project } = within;
  const found = match(within, block);
  const locationId = (found && !isUnattended(within) ? day.locations.get(block.locationId) : placeOf(day, block))
    ?.projectLocationId;
  const typed = defined({
    ...blockAsScene(block),
    characterIds: characterIdsOf(project, block.cast, found),
    elements: block.elements,
    locationId,
  });
  if (found && (!isUnattended(within) || agree<Scene>(typed, found))) return project.scenes.put({ ...found, ...typed });
  const first = block.sceneId ?? deriveId(day.shoot.id, block.id);
  const id = project.scenes.get(first) ? deriveId(first, block.id, block.sceneNumber ?? '') : first;
  return project.scenes.put({ ...typed, id, minutes: block.plannedMinutes, order: nextOrder(project), fromDay: true });
}

function correct(within: DayInProject, scene: Scene, before: Block, after: Block): void {
  const { day, project } = within;
  const changed = changedValues(before, after);
  const isWholeScene = (): boolean =>
    !after.holdsCarried && !after.isPart && project.strips.where('sceneId', scene.id).length <= 1;
  const fields = {
    ...changedValues(blockAsScene(before), blockAsScene(after)),
    ...('cast' in changed && { characterIds: characterIdsOf(project, after.cast, scene) }),
    ...('locationId' in changed && { locationId: placeOf(day, after)?.projectLocationId }),
    ...('plannedMinutes' in changed && isWholeScene() && { minutes: after.plannedMinutes }),
  };
  if (Object.keys(fields).length > 0) project.scenes.update(scene.id, fields);
}

/** Another number makes it another scene, unless this block is all that the scene has. */
function namesAnother(within: DayInProject, scene: Scene, before: Block, after: Block): boolean {
  const elsewhere = within.project.strips.where('sceneId', scene.id).some(({ blockId }) => blockId !== after.id);
  if (before.sceneNumber !== after.sceneNumber)
    return (elsewhere && !!before.sceneNumber) || match(within, after) !== undefined;
  return !before.sceneLabel && !!after.sceneLabel && !elsewhere && match(within, after) !== undefined;
}

/** A scene that is typed into a day is found or made in the project, and a correction reaches the project's scene. */
export const linkScenes = defineDayInProjectTrigger(['blocks'], (within, changes) => {
  const { day, project } = within;
  for (const change of changes) {
    const [before, block] = [unlessRemoved(change.before), unlessRemoved(change.after)];
    if (!block) continue;
    if (block.type !== 'scene' || day.shoot.type === 'event') {
      if (block.sceneId)
        day.blocks.update(block.id, { sceneId: undefined, castNumbers: undefined, personIds: undefined });
      continue;
    }
    const linked = project.scenes.get(block.sceneId);
    const staysLinked = linked && before?.sceneId === linked.id && before;
    if (staysLinked && !namesAnother(within, linked, staysLinked, block)) {
      correct(within, linked, staysLinked, block);
      continue;
    }
    // The block shows its old scene, so only what was just typed says which the new one is.
    const typed =
      staysLinked && !linked.fromDay ? { ...pick(block, SLOT_FIELDS), ...changedValues(staysLinked, block) } : block;
    const scene = linked && !staysLinked ? linked : link(within, typed);
    showScene(within, day.blocks.update(block.id, { sceneId: scene.id }), scene, before?.personIds ?? []);
  }
});

/** A block with no location is at the day's main one, so its scene follows that. */
export const followMainLocation = defineDayInProjectTrigger(['shoots'], ({ day, project }, [change]) => {
  const locationId = day.locations.get(day.shoot.mainLocationId)?.projectLocationId;
  if (!locationId || change?.before?.mainLocationId === day.shoot.mainLocationId) return;
  for (const { sceneId } of day.blocks.where('locationId', undefined))
    if (sceneId && project.scenes.get(sceneId)) project.scenes.update(sceneId, { locationId });
});

/** Putting someone in a day's scene, or taking them out, does the same to the project's scene. */
export const castFromBookings = defineDayInProjectTrigger(['bookings'], ({ day, project }, changes) => {
  for (const { before, after } of changes) {
    const { personId, blockIds = [], removed } = after;
    const had = unlessRemoved(before)?.blockIds ?? [];
    if (removed || !personId || had === blockIds) continue;
    for (const blockId of new Set([...had, ...blockIds])) {
      const scene = project.scenes.get(day.blocks.get(blockId)?.sceneId);
      const needed = blockIds.includes(blockId);
      if (!scene || needed === had.includes(blockId) || needed === peopleIn(project, scene).includes(personId))
        continue;
      const parts = idsOf(partsOf(project, personId));
      const { characterIds, extraIds } = scene;
      if (!needed)
        project.scenes.update(scene.id, {
          characterIds: parts.reduce(without, characterIds),
          extraIds: without(extraIds, personId),
        });
      else
        project.scenes.update(
          scene.id,
          parts[0] ? { characterIds: including(characterIds, parts[0]) } : { extraIds: including(extraIds, personId) },
        );
    }
  }
});

/** Someone who stood in on one day takes their cast number away once the first actor is back in its scenes. */
export const retireStandIns = defineDayInProjectTrigger(['bookings'], ({ project }, changes) => {
  for (const { after } of changes) {
    if (!after.removed || !after.replacesId || project.people.get(after.personId)?.shootIds?.length !== 1) continue;
    for (const part of partsOf(project, after.personId))
      if (part.fromDay && scenesWith(project, part.id).length > 0 && isSpare(project, part)) retire(project, part);
  }
});
