// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the search's inner loop
import { DayPlanner } from './day-planner';
import type { Effort } from './find-order';
import type { Problem } from './problem';
import type { Tally } from './tally';

const MAX_REMEMBERED = 200_000;
/** More would stop the search from passing through such a day on its way to a better one. */
const MAX_EXCESS = 180;
/** So few make few enough different days to try each thoroughly. */
const FEW_SCENES = 10;

/** What the tally's totals cannot see: whether each day's work has an order that keeps its limits. */
export class OrderCheck {
  /** How many scenes it has laid out. */
  tries = 0;
  private readonly days: { at: number; planner: DayPlanner; known: Map<number, number>; key: number; excess: number }[];

  constructor(
    private readonly problem: Problem,
    private readonly tally: Tally,
  ) {
    this.days = problem.days
      .map((_, at) => ({ at, planner: new DayPlanner(problem, at), known: new Map(), key: -1, excess: 0 }))
      .filter(({ planner }) => planner.orderMatters);
  }

  get hasDays(): boolean {
    return this.days.length > 0;
  }

  /** In minutes, as the tally's is. It lays out only a day whose work it has not met before. */
  excess(effort: Effort = this.problem.work.length > FEW_SCENES ? 'quick' : 'thorough'): number {
    let total = 0;
    for (const day of this.days) {
      const key = this.tally.keys[day.at]!;
      if (key !== day.key) {
        day.key = key;
        day.excess = day.known.get(key) ?? this.layOut(day, effort);
      }
      total += day.excess;
    }
    return total;
  }

  private layOut({ at, planner, known, key }: OrderCheck['days'][number], effort: Effort): number {
    const before = planner.tries;
    const excess = Math.min(MAX_EXCESS, planner.plan(this.tally.workOn(at), effort).excess);
    this.tries += planner.tries - before;
    if (known.size * this.days.length > MAX_REMEMBERED) known.clear();
    known.set(key, excess);
    return excess;
  }
}
