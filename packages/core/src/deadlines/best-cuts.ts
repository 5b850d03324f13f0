import { endOf, LONG_AGO, startOf } from '../schedule/forecast';
import type { Cut, Sacrifice, Shortening } from './block-cuts';
import { costOf, type Deadline, minutesPast, RANK_OF, type Rank } from './deadline';

/** How bad a day is. The fields rank in the order that `compareScores` reads them. */
export type Score = Record<Rank | 'cost', number> & Sacrifice;

export function compareScores(a: Score, b: Score): number {
  return (
    a.minor - b.minor ||
    a.hard - b.hard ||
    a.cost - b.cost ||
    a.soft - b.soft ||
    a.size - b.size ||
    a.earliness - b.earliness
  );
}

/** One way through the day so far. All that follows depends only on `end`, `mealEnd` and `charged`. */
interface Path extends Score {
  end: number;
  /** When the last meal ended, if another is due after it. */
  mealEnd: number;
  /** Minutes already counted against people who have more blocks to come, by deadline. */
  charged: Readonly<Record<string, number>>;
  cuts?: Cut;
  before?: Path;
}

const NOTHING_CHARGED = {};

function charge(path: Path, deadline: Deadline, minutesOver: number): void {
  path[RANK_OF[deadline.kind]] += minutesOver;
  path.cost += costOf(deadline, minutesOver);
}

function chargeStarts(path: Path, deadlines: readonly Deadline[], start: number): void {
  for (const deadline of deadlines) {
    charge(path, deadline, minutesPast(deadline.due + (deadline.afterEndOf === undefined ? 0 : path.mealEnd), start));
  }
}

/** A person leaves after the last of their blocks that is shot, so each such block replaces what the one before was charged. */
function chargeEnds(path: Path, deadlines: readonly Deadline[], place: number, struck: boolean): void {
  for (const deadline of deadlines) {
    const before = path.charged[deadline.id] ?? 0;
    const over = struck ? before : minutesPast(deadline.due, path.end);
    if (over === 0 && before === 0) continue;
    charge(path, deadline, over - before);
    const { [deadline.id]: _, ...others } = path.charged;
    if (over > 0 && deadline.endOf?.at(-1) !== place) path.charged = { ...others, [deadline.id]: over };
    else if (before > 0) path.charged = Object.keys(others).length > 0 ? others : NOTHING_CHARGED;
  }
}

/** Whether `a` does at least as well as `b` however the day goes on, provided that it ends no later. */
function beats(a: Path, b: Path): boolean {
  if (a.mealEnd < b.mealEnd || compareScores(a, b) > 0) return false;
  return a.charged === b.charged || JSON.stringify(a.charged) === JSON.stringify(b.charged);
}

/** Drops each path that another beats while ending no later. */
function frontier(paths: Path[]): Path[] {
  const kept: Path[] = [];
  for (const path of paths.sort((a, b) => a.end - b.end || compareScores(a, b))) {
    let rival = kept.length - 1;
    while (rival >= 0 && !beats(kept[rival] as Path, path)) rival--;
    if (rival < 0) kept.push(path);
  }
  return kept;
}

/** The true best set of cuts. The day is a chain in whole minutes, so it keeps the best way to each time that a block can end. */
export function bestCuts(
  blocks: readonly Shortening[][],
  deadlines: readonly Deadline[],
  minute: number,
): { score: Score; cuts: Cut[] } {
  let paths: Path[] = [
    { end: LONG_AGO, mealEnd: 0, charged: NOTHING_CHARGED, minor: 0, hard: 0, cost: 0, soft: 0, size: 0, earliness: 0 },
  ];

  for (const [place, shortenings] of blocks.entries()) {
    const starting = deadlines.filter((deadline) => deadline.startOf === place);
    const ending = deadlines.filter((deadline) => deadline.endOf?.includes(place));
    const isMeal = deadlines.some((deadline) => deadline.afterEndOf === place);
    const reached = new Map<number, Path[]>();
    for (const before of paths) {
      for (const { work, size, earliness, struck, cuts } of shortenings) {
        const start = startOf(work, before.end, minute);
        const end = endOf(work, start, minute);
        const { mealEnd, charged, minor, hard, cost, soft } = before;
        const path: Path = {
          end,
          mealEnd,
          charged,
          minor,
          hard,
          cost,
          soft,
          size: before.size + size,
          earliness: before.earliness + earliness,
          cuts,
          before,
        };
        if (starting.length > 0) chargeStarts(path, starting, work.held ? Math.max(start, before.end) : start);
        if (ending.length > 0) chargeEnds(path, ending, place, struck);
        if (isMeal) path.mealEnd = end;

        const rivals = reached.get(end);
        if (!rivals) reached.set(end, [path]);
        else if (!rivals.some((rival) => beats(rival, path)))
          reached.set(end, [path, ...rivals.filter((rival) => !beats(path, rival))]);
      }
    }
    // Ending earlier is no gain where it would bring a meal forward, and with it the time by which the next is due.
    const mealAhead = deadlines.some(({ afterEndOf = -1 }) => afterEndOf > place);
    paths = [...reached.values()].flat();
    if (!mealAhead) paths = frontier(paths);
  }

  const atWrap = deadlines.filter((deadline) => deadline.startOf === blocks.length);
  for (const path of paths) chargeStarts(path, atWrap, path.end);
  const best = paths.reduce((leader, path) => (compareScores(path, leader) < 0 ? path : leader));
  const cuts: Cut[] = [];
  for (let path: Path | undefined = best; path; path = path.before) {
    for (let cut = path.cuts; cut; cut = cut.earlier) cuts.unshift(cut);
  }
  return { score: best, cuts };
}
