import { fold, type Scene, sortBy } from '@shootday/core';

export type WrittenScene = Pick<Scene, 'number' | 'title' | 'synopsis' | 'setting' | 'timeOfDay' | 'pageEighths'> & {
  cast: string[];
  text: string;
};

/** A shorter text may be the same by chance. */
const MIN_WORDS_TO_TELL = 8;

interface Described<Item> {
  item: Item;
  number?: string;
  set: string;
  light: string;
  words: Set<string> | undefined;
}

function described<Item extends Partial<Scene>>(item: Item, text: string | undefined): Described<Item> {
  const words = text === undefined ? undefined : new Set(fold(text).match(/[\p{L}\d]+/gu));
  return {
    item,
    number: item.number,
    set: fold(item.title ?? ''),
    light: fold(`${item.setting} ${item.timeOfDay}`),
    words,
  };
}

/** From 0 for no word in common to 1 for all. */
function likeness(one: Set<string>, other: Set<string>): number {
  let shared = 0;
  for (const word of one) if (other.has(word)) shared++;
  return shared === one.size + other.size ? 1 : shared / (one.size + other.size - shared);
}

/** Above 0 if they may be one scene. A number alone says nothing, since a scene that is put in moves all the rest. */
function score(written: Described<unknown>, known: Described<unknown>): number {
  const [sameSet, sameLight] = [written.set === known.set, written.light === known.light];
  const sameNumber = written.number !== undefined && written.number === known.number;
  const alike = written.words && known.words ? likeness(written.words, known.words) : undefined;
  const isSame =
    alike === undefined
      ? sameSet || (sameNumber && written.set.includes(known.set))
      : (sameSet && (sameNumber || alike >= 0.2)) || (alike >= 0.6 && Number(known.words?.size) >= MIN_WORDS_TO_TELL);
  return isSame ? 3 * (alike ?? 0) + Number(sameSet) + 0.3 * Number(sameLight) + 0.4 * Number(sameNumber) : 0;
}

/** Finds each written scene among the project's, the surest pairs first. */
export function pairScenes(
  written: WrittenScene[],
  scenes: Scene[],
  textOf: (scene: Scene) => string | undefined,
): Map<WrittenScene, Scene> {
  const known = scenes.map((scene) => described(scene, textOf(scene)));
  const candidates = written
    .map((scene) => described(scene, scene.text))
    .flatMap((one) =>
      known
        .map((other) => ({ one: one.item, other: other.item, score: score(one, other) }))
        .filter((pair) => pair.score > 0),
    );
  const pairs = new Map<WrittenScene, Scene>();
  const taken = new Set<Scene>();
  for (const { one, other } of sortBy(candidates, (pair) => -pair.score)) {
    if (pairs.has(one) || taken.has(other)) continue;
    pairs.set(one, other);
    taken.add(other);
  }
  return pairs;
}
