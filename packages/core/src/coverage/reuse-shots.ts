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

/** Adds a list's shots to the blocks of the same title, making those that are missing. Shots already there are left. */
export function shotListSteps(day: Day, { scenes }: ShotListFields, newId: () => string): Step[] {
  const unmatched = new Set(workBlocks(day));
  return scenes.flatMap(({ title, minutes, shots }) => {
    const block = [...unmatched].find((candidate) => fold(blockTitle(candidate)) === fold(title));
    if (block) unmatched.delete(block);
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
