import { type Deadline, earliestOf } from '../deadlines/deadline';
import { groupBy, sortBy } from '../records/lists';
import { endOf, LONG_AGO } from '../schedule/workload';
import { MINUTE } from '../time';
import type { Cut, Shortening } from './block-cuts';
import { arrive, compareHarm, comparePaths, enter, follow, leave, type Path, pathFrom, type Stage } from './path';

interface Search {
  stages: Stage[];
  atWrap: Deadline[];
  minute: number;
}

const least = <T>(items: readonly T[], compare: (a: T, b: T) => number): T =>
  items.reduce((best, item) => (compare(item, best) < 0 ? item : best));

/** Groups the paths that differ only in their end and score, since only those can be compared. */
function comparableGroups(paths: readonly Path[]): Path[][] {
  return [
    ...groupBy(paths, ({ mealEnd, charged }) => (charged ? JSON.stringify([mealEnd, charged]) : mealEnd)).values(),
  ];
}

/** The best way to each minute at which the block can end. This is the hot loop, so it makes only the paths that win. */
function cross(strand: readonly Path[], stage: Stage, shortenings: readonly Shortening[], minute: number): Path[] {
  const [any] = shortenings;
  if (!any) return [];
  const best = new Map<number, { entered: Path; shortening: Shortening; tier: number; size: number }>();
  const entries = strand.map((path) => enter(follow(path), stage, any, minute)).sort(compareHarm);
  const { soonEnough } = stage;
  let tier = 0;
  for (const [index, entered] of entries.entries()) {
    if (compareHarm(entered, entries[index - 1] ?? entered) > 0) tier += 1;
    for (let option = 0; option < shortenings.length; option++) {
      const shortening = shortenings[option] as Shortening;
      const at = endOf(shortening.work, entered.end, minute);
      const end = at > soonEnough ? (at / MINUTE) | 0 : 0;
      const size = entered.size + shortening.size;
      const rival = best.get(end);
      if (rival && (rival.tier < tier || rival.size < size)) continue;
      if (
        rival?.size === size &&
        rival.entered.earliness + rival.shortening.earliness <= entered.earliness + shortening.earliness
      )
        continue;
      best.set(end, { entered, shortening, tier, size });
    }
  }
  return [...best.values()].map(({ entered, shortening }) => leave(follow(entered), stage, shortening, minute));
}

/** Drops each path that ends later than another and is no better. */
function frontier(strand: Path[]): Path[] {
  const kept: Path[] = [];
  for (const path of strand.sort((a, b) => a.end - b.end || comparePaths(a, b))) {
    const leader = kept.at(-1);
    if (!leader || comparePaths(path, leader) < 0) kept.push(path);
  }
  return kept;
}

/** Drops the paths that cannot reach the least harm, even by cutting all that is left. */
function contenders(paths: Path[], { stages, atWrap, minute }: Search, place: number): Path[] {
  const ahead = stages.slice(place + 1).map((stage) => {
    const [shortest] = sortBy(stage.shortenings, ({ work }) => endOf(work, work.start ?? 0, minute)) as [Shortening];
    const struck = stage.shortenings.find((shortening) => shortening.struck);
    const ideal = struck ? { ...struck, work: { ...struck.work, length: shortest.work.length } } : shortest;
    return { stage, shortest, ideal };
  });
  function finish(from: Path, cut: 'shortest' | 'ideal'): Path {
    const path = follow(from);
    for (const step of ahead) {
      leave(enter(path, step.stage, step[cut], minute), step.stage, step[cut], minute);
      if (cut === 'ideal' && step.stage.isMeal) path.mealEnd = undefined;
    }
    return arrive(path, atWrap, path.end, minute);
  }

  const hopes = paths.map((path) => ({ path, atBest: finish(path, 'ideal') }));
  const attainable = finish(least(hopes, (a, b) => compareHarm(a.atBest, b.atBest)).path, 'shortest');
  const wrap = atWrap.find(({ kind }) => kind === 'wrap');
  const lastMeal = atWrap.find(({ afterEndOf }) => afterEndOf === place);
  return hopes.flatMap(({ path, atBest }) => {
    const standing = compareHarm(atBest, attainable);
    if (standing > 0) return [];
    // Such a path wins only by wrapping as early as it can. If that is before the next meal is due, the meal can be forgotten.
    const wrapsFirst =
      standing === 0 &&
      wrap &&
      lastMeal &&
      Math.max(wrap.due, atBest.end, earliestOf(wrap, minute)) <= path.end + lastMeal.due;
    return [wrapsFirst ? { ...path, mealEnd: undefined } : path];
  });
}

/** The true best set of cuts. The day is a chain in whole minutes, so only the best way to each minute need be kept. */
export function bestCuts(
  blocks: readonly Shortening[][],
  deadlines: readonly Deadline[],
  since: number,
  minute: number,
): Cut[] {
  const startingAt = (place: number): Deadline[] => deadlines.filter(({ startOf }) => startOf === place);
  const stages = blocks.map((shortenings, place): Stage => {
    const ending = deadlines.filter((deadline) => deadline.endOf?.includes(place));
    const isMeal = deadlines.some(({ afterEndOf }) => afterEndOf === place);
    const nextStart = (isMeal ? undefined : blocks[place + 1]?.[0]?.work.earliest) ?? LONG_AGO;
    return {
      place,
      shortenings,
      ending,
      isMeal,
      starting: startingAt(place),
      soonEnough: Math.min(nextStart, ...ending.map(({ due }) => due)),
    };
  });
  const search = { stages, atWrap: startingAt(blocks.length), minute };

  let strands = [[pathFrom(since)]];
  for (const stage of stages) {
    // A struck block may start at another time, and keeps nobody waiting.
    const kinds = [...groupBy(stage.shortenings, ({ struck }) => struck).values()];
    strands = comparableGroups(
      strands.flatMap((strand) => kinds.flatMap((shortenings) => cross(strand, stage, shortenings, minute))),
    );
    // Ending earlier is no gain where it would bring a meal forward, and with it the time by which the next is due.
    const mealAhead = stages.some(({ isMeal, place }) => isMeal && place > stage.place);
    if (!mealAhead) strands = strands.map(frontier);
    if (strands.length > 1) strands = comparableGroups(contenders(strands.flat(), search, stage.place));
  }

  const cuts: Cut[] = [];
  const best = least(
    strands.flat().map((path) => arrive(path, search.atWrap, path.end, minute)),
    comparePaths,
  );
  for (let path: Path | undefined = best; path; path = path.before) {
    for (let cut = path.cuts; cut; cut = cut.earlier) cuts.unshift(cut);
  }
  return cuts;
}
