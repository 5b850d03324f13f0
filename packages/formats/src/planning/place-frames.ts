import {
  type Day,
  type FileRef,
  isLost,
  nameKey,
  orderedShots,
  type Shot,
  type Step,
  step,
  workBlocks,
} from '@shootday/core';

export const MAX_FRAMES_AT_ONCE = 300;

export interface Frame {
  fileName: string;
  image: FileRef;
}

/** Where frames were dropped: on a shot, on a scene, or with neither, on the day. */
export interface FrameTarget {
  shotId?: string;
  blockId?: string;
}

/** How many frames went to the shot that they name, to the next shot with no frame, and to a new shot. */
export interface PlacedFrames extends Record<'named' | 'inOrder' | 'added', number> {
  steps: Step[];
}

const inNameOrder = new Intl.Collator('en', { numeric: true });
const stemOf = (fileName: string): string =>
  fileName
    .replace(/(?<=.)\.\w+$/, '')
    .trim()
    .slice(0, 60);
const wordsOf = (text: string): string => nameKey(text.replace(/[^\p{L}\p{N}]+/gu, ' '));

/** "2A" is found anywhere in a name. A bare number must be the whole name, or "IMG_0003" would be shot 3. */
function isNamedAfter(fileName: string, { label }: Shot): boolean {
  const [name, wanted] = [wordsOf(stemOf(fileName)).replace(/^shot ?/, ''), wordsOf(label)];
  return wanted !== '' && (name === wanted || (/^\d+[a-z]+$/.test(wanted) && name.split(' ').includes(wanted)));
}

/** A frame replaces another only where its file names that shot, or it was dropped on it. */
export function placeFrames(
  day: Day,
  frames: readonly Frame[],
  target: FrameTarget,
  newId: () => string,
): PlacedFrames {
  const dropped = day.shots.get(target.shotId);
  const shots = orderedShots(day).filter((shot) => !isLost(shot) && shot.blockId === (target.blockId ?? shot.blockId));
  const framed = new Map<string, FileRef>();
  const unnamed: Frame[] = [];
  for (const frame of frames.toSorted((one, other) => inNameOrder.compare(one.fileName, other.fileName))) {
    const [shot, namesake] =
      dropped && frames.length === 1 ? [] : shots.filter((each) => isNamedAfter(frame.fileName, each));
    if (shot && !namesake && !framed.has(shot.id)) framed.set(shot.id, frame.image);
    else unnamed.push(frame);
  }
  const named = framed.size;

  // The same files, dropped again, add nothing.
  const present = new Set(dropped ? [] : shots.map(({ image }) => image?.sha256));
  const rest = unnamed.filter(({ image }) => !present.has(image.sha256));
  const free = shots
    .slice(dropped ? Math.max(0, shots.indexOf(dropped)) : 0)
    .filter((shot) => !framed.has(shot.id) && (!shot.image || shot === dropped));
  const spare = rest.splice(free.length);
  for (const [index, { image }] of rest.entries()) framed.set(free[index]?.id ?? '', image);

  const lastScene =
    day.blocks.get(target.blockId ?? shots.at(-1)?.blockId) ?? workBlocks(day).find(({ type }) => type === 'scene');
  const blockId = lastScene?.id ?? newId();
  const steps = [
    ...[...framed].map(([id, image]) => step('shot.edit', { id, set: { image } })),
    ...(lastScene || spare.length === 0 ? [] : [step('block.add', { id: blockId, sceneLabel: 'Storyboard' })]),
    ...spare.map(({ fileName, image }) =>
      step('shot.add', { id: newId(), blockId, label: stemOf(fileName) || 'Frame', image, onSet: false }),
    ),
  ];
  return { steps, named, inOrder: rest.length, added: spare.length };
}
