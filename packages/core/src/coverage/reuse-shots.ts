import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import { pick } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { shotsOf, workBlocks } from '../schedule/running-order';
import { fold } from '../text';
import { ListedShot, type ShotListFields } from './shot-list';

/** This day's shots, to keep as a list. */
export function listedScenes(day: Day): ShotListFields['scenes'] {
  return workBlocks(day).flatMap((block) => {
    const shots = shotsOf(day, block.id).map((shot) => pick(shot, ListedShot.keyof().options));
    return shots.length > 0 ? [{ title: blockTitle(block), minutes: block.plannedMinutes, shots }] : [];
  });
}

/** Where the shots of one of a list's scenes go: to a block of the day, by its id, to a new block, or nowhere. */
export type SceneTarget = string | undefined;
export const NEW_BLOCK = 'new';
export const NO_BLOCK = 'none';

/** For each of a list's scenes, the day's block that has its title or its shots. Only an empty day gets new ones unasked. */
export function likelyTargets(day: Day, { scenes }: ShotListFields): SceneTarget[] {
  const blocks = workBlocks(day);
  const free = new Set(blocks);
  const isEmpty = !blocks.some(({ type }) => type === 'scene');
  return scenes.map(({ title, shots }) => {
    const block =
      [...free].find((candidate) => fold(blockTitle(candidate)) === fold(title)) ??
      blocks.find(({ id }) => shots.every(({ label }) => shotsOf(day, id).some((shot) => shot.label === label))) ??
      [...free].find((candidate) => fold(blockTitle(candidate)).includes(fold(title)));
    if (block) free.delete(block);
    return block?.id ?? (isEmpty ? NEW_BLOCK : undefined);
  });
}

/** Adds a list's shots to their targets. A scene with none makes a block. Shots already there are left. */
export function shotListSteps(
  day: Day,
  list: ShotListFields,
  newId: () => string,
  targets = likelyTargets(day, list),
): Step[] {
  return list.scenes.flatMap(({ title, minutes, shots }, index) => {
    if (targets[index] === NO_BLOCK) return [];
    const block = day.blocks.get(targets[index]);
    const blockId = block?.id ?? newId();
    const present = new Set(shotsOf(day, blockId).map(({ label }) => fold(label)));
    return [
      ...(block ? [] : [step('block.add', { id: blockId, type: 'scene', sceneLabel: title, plannedMinutes: minutes })]),
      ...shots
        .filter(({ label }) => !present.has(fold(label)))
        .map((shot) => step('shot.add', { ...shot, id: newId(), blockId, onSet: false })),
    ];
  });
}
