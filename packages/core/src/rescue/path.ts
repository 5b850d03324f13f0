import { costOf, type Deadline, earliestOf, minutesPast, RANK_OF, type Rank } from '../deadlines/deadline';
import { arrivalAt, endOf, startOf } from '../schedule/workload';
import type { Cut, Sacrifice, Shortening } from './block-cuts';

/** How far a day is past its deadlines. */
type Harm = Record<Rank | 'cost', number>;

/** One way through the day so far. All that follows depends only on `end`, `mealEnd` and `charged`. */
export interface Path extends Harm, Sacrifice {
  end: number;
  /** When the last meal ended, if that can make another one late. */
  mealEnd?: number;
  /** Minutes already counted against people who have more blocks to come, by deadline. */
  charged?: Readonly<Record<string, number>>;
  cuts?: Cut;
  before?: Path;
}

/** A block, with the ways to shorten it and the deadlines that fall on it. */
export interface Stage {
  place: number;
  shortenings: readonly Shortening[];
  starting: readonly Deadline[];
  ending: readonly Deadline[];
  /** Another meal is due within a time of its end. */
  isMeal: boolean;
  /** Ending any earlier than this gains nothing, since the next block waits for its planned start. */
  soonEnough: number;
}

export function pathFrom(end: number): Path {
  return { end, minor: 0, hard: 0, cost: 0, soft: 0, size: 0, earliness: 0 };
}

export function compareHarm(a: Harm, b: Harm): number {
  return a.minor - b.minor || a.hard - b.hard || a.cost - b.cost || a.soft - b.soft;
}

export function comparePaths(a: Path, b: Path): number {
  return compareHarm(a, b) || a.size - b.size || a.earliness - b.earliness;
}

function charge(path: Path, deadline: Deadline, minutesOver: number): void {
  path[RANK_OF[deadline.kind]] += minutesOver;
  path.cost += costOf(deadline, minutesOver);
}

/** A new step of the path. The functions below move it on in place. */
export function follow(before: Path): Path {
  const { end, mealEnd, charged, minor, hard, cost, soft, size, earliness } = before;
  return { end, mealEnd, charged, minor, hard, cost, soft, size, earliness, cuts: undefined, before };
}

/** Charges for the deadlines that fall where something starts. */
export function arrive(path: Path, deadlines: readonly Deadline[], at: number, minute: number): Path {
  for (const deadline of deadlines) {
    const from = deadline.afterEndOf === undefined ? 0 : path.mealEnd;
    if (from !== undefined)
      charge(path, deadline, minutesPast(from + deadline.due, Math.max(at, earliestOf(deadline, minute))));
  }
  return path;
}

/** To a block's start, which is the path's `end` until it leaves. */
export function enter(path: Path, { starting }: Stage, { work }: Shortening, minute: number): Path {
  if (starting.length > 0) arrive(path, starting, arrivalAt(work, path.end, minute), minute);
  path.end = startOf(work, path.end, minute);
  return path;
}

export function leave(path: Path, { place, ending, isMeal }: Stage, shortening: Shortening, minute: number): Path {
  path.end = endOf(shortening.work, path.end, minute);
  path.size += shortening.size;
  path.earliness += shortening.earliness;
  path.cuts = shortening.cuts;
  if (isMeal) path.mealEnd = path.end;
  if (ending.length === 0) return path;

  // A person leaves after the last of their blocks that is shot, so each such block replaces what the one before was charged.
  for (const deadline of ending) {
    const earlier = path.charged?.[deadline.id] ?? 0;
    const avoidable = minutesPast(Math.max(deadline.due, earliestOf(deadline, minute)), path.end);
    const over = shortening.struck ? earlier : avoidable;
    if (over === 0 && earlier === 0) continue;
    charge(path, deadline, over - earlier);
    const open = Object.entries({ ...path.charged, [deadline.id]: deadline.endOf?.at(-1) === place ? 0 : over }).filter(
      ([, minutes]) => minutes > 0,
    );
    path.charged = open.length > 0 ? Object.fromEntries(open) : undefined;
  }
  return path;
}
