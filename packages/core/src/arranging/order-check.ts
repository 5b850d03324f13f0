// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the search's inner loop
import { DayPlanner } from './day-planner';
import type { Effort } from './find-order';
import type { Problem } from './problem';
import type { Tally } from './tally';

const MAX_CACHED = 200_000;
/** A larger penalty would keep the search from passing through a bad day on its way to a better plan. */
const MAX_EXCESS = 180;
/** With no more scenes than this, there is time to search each day's orders thoroughly. */
const FEW_SCENES = 10;

/** What the tally's totals cannot see: whether each day's work has an order that keeps its limits. */
export class OrderCheck {
  /** How many scenes it has laid out. */
  tries = 0;
  private readonly days: {
    at: number;
    planner: DayPlanner;
    cache: Map<number, number>;
    hash: number;
    excess: number;
  }[];

  constructor(
    private readonly problem: Problem,
    private readonly tally: Tally,
  ) {
    this.days = problem.days
      .map((_, at) => ({ at, planner: new DayPlanner(problem, at), cache: new Map(), hash: -1, excess: 0 }))
      .filter(({ planner }) => planner.orderMatters);
  }

  get hasDays(): boolean {
    return this.days.length > 0;
  }

  /** In minutes, as the tally's is. It lays out only a day whose work it has not met before. */
  excess(effort: Effort = this.problem.work.length > FEW_SCENES ? 'quick' : 'thorough'): number {
    let total = 0;
    for (const day of this.days) {
      const hash = this.tally.hashes[day.at]!;
      if (hash !== day.hash) {
        day.hash = hash;
        day.excess = day.cache.get(hash) ?? this.layOut(day, effort);
      }
      total += day.excess;
    }
    return total;
  }

  private layOut({ at, planner, cache, hash }: OrderCheck['days'][number], effort: Effort): number {
    const before = planner.tries;
    const excess = Math.min(MAX_EXCESS, planner.plan(this.tally.workOn(at), effort).excess);
    this.tries += planner.tries - before;
    if (cache.size * this.days.length > MAX_CACHED) cache.clear();
    cache.set(hash, excess);
    return excess;
  }
}
