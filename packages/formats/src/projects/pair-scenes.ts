import { fold, groupBy, type Scene, sortBy } from '@shootday/core';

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

const wordingOf = ({ words }: Described<unknown>): string => [...(words ?? [])].join(' ');

/**
 * Among the scenes that are left over, one with the same words under another set was renamed. A few words may be the same
 * by chance, so it must also have kept its number or a neighbour, or be the only one with them on either side.
 */
function pairRenamed(
  written: Described<WrittenScene>[],
  known: Described<Scene>[],
  pairs: Map<WrittenScene, Scene>,
): void {
  const current = known.filter(({ item, words }) => words && !item.omitted);
  const taken = new Set(pairs.values());
  const gone = groupBy(
    current.filter(({ item }) => !taken.has(item)),
    wordingOf,
  );
  const come = groupBy(
    written.filter(({ item }) => !pairs.has(item)),
    wordingOf,
  );
  function neighboursKept(one: Described<WrittenScene>, other: Described<Scene>): number {
    return [-1, 1].filter((step) => {
      const [beside, was] = [written[written.indexOf(one) + step], current[current.indexOf(other) + step]];
      return beside && was ? pairs.get(beside.item) === was.item : !beside && !was;
    }).length;
  }
  for (const [wording, alike] of come)
    for (const one of alike) {
      const others = gone.get(wording) ?? [];
      const signsOf = (other: Described<Scene>): number =>
        neighboursKept(one, other) +
        Number(one.number !== undefined && one.number === other.number) +
        Number(wording !== '' && alike.length === 1 && others.length === 1);
      const [likeliest] = sortBy(
        others.filter(({ item }) => !taken.has(item)),
        (other) => -signsOf(other),
      );
      // A bare heading has no words to go by.
      if (!likeliest || signsOf(likeliest) < (wording ? 1 : 2)) continue;
      pairs.set(one.item, likeliest.item);
      taken.add(likeliest.item);
    }
}

/** Finds each written scene among the project's, the surest pairs first. */
export function pairScenes(
  written: WrittenScene[],
  scenes: Scene[],
  textOf: (scene: Scene) => string | undefined,
): Map<WrittenScene, Scene> {
  const known = scenes.map((scene) => described(scene, textOf(scene)));
  const drafted = written.map((scene) => described(scene, scene.text));
  const candidates = drafted.flatMap((one) =>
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
  pairRenamed(drafted, known, pairs);
  return pairs;
}
