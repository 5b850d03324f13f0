import { DayPlanner } from './day-planner';
import { faultsInTotals } from './faults-in-totals';
import type { Problem, Work } from './problem';
import { Tally } from './tally';

/** The faults in the day's times as they stand. Given work, those that remain after a quick search for its order. */
function faultsInTiming(problem: Problem, day: number, work: Work[] | false): string[] {
  const planner = new DayPlanner(problem, day);
  if (!work) return planner.faults();
  return planner.orderMatters ? planner.faults(planner.plan(work, 'quick').layout) : [];
}

export interface DropEffect {
  faults: string[];
  /** Each is a change, and negative for a saving. */
  holdDays: number;
  cost: number;
}

/** For each day, what dropping these strips on it would do. With none, it is how the days stand. */
export function dropEffects(problem: Problem, keys: ReadonlySet<string>): DropEffect[] {
  const tally = new Tally(problem);
  const [cost, holdDays] = [tally.cost, tally.holdDays()];
  const dragged = problem.work.flatMap(({ strip }, index) => (keys.has(strip.key) ? index : []));
  return problem.days.map((_, day) => {
    for (const index of dragged) tally.put(index, day);
    const faults = faultsInTotals(problem, tally, day);
    return {
      faults: faults.length > 0 ? faults : faultsInTiming(problem, day, dragged.length > 0 && tally.workOn(day)),
      holdDays: dragged.length > 0 ? tally.holdDays() - holdDays : 0,
      cost: tally.cost - cost,
    };
  });
}
