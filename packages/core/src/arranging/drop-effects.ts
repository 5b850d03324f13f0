import { sum } from '../records/lists';
import { formatMinutes } from '../time';
import { DayPlanner } from './day-planner';
import type { Problem, Work } from './problem';
import { Tally } from './tally';

/** The totals that a day passes as the tally has it, and who or what cannot be had. */
export function faultsOn({ work, cast, days }: Problem, tally: Tally, day: number): string[] {
  const { room, daylight, darkness } = tally.excessOn(day);
  const missing = new Set(
    work.flatMap(({ unavailable }, index) => (tally.dayOf[index] === day && unavailable[day]) || []),
  );
  return [
    room > 0 && `${formatMinutes(room)} too long`,
    ...[...missing].map((name) => `${name} is not available`),
    daylight > 0 && `${formatMinutes(daylight)} short of daylight`,
    darkness > 0 &&
      (days[day]?.darkness ? `${formatMinutes(darkness)} short of darkness` : 'A night exterior in daylight'),
    ...cast.map(
      ({ name }, who) =>
        tally.minorsExcess(who, day) > 0 && `${formatMinutes(tally.minorsExcess(who, day))} past ${name}’s hours`,
    ),
  ].filter((fault) => fault !== false);
}

/** What is wrong with the day's times as they stand, or with this work on it, unless an order is soon found. */
function faultsInTiming(problem: Problem, day: number, work: Work[] | false): string[] {
  const planner = new DayPlanner(problem, day);
  if (!work) return planner.faults();
  return planner.orderMatters ? planner.faults(planner.plan(work, 'quick').layout) : [];
}

export function holdDaysOf({ cast, days }: Problem, tally: Tally): number {
  return sum([...cast.keys()], (who) =>
    cast[who]?.isCharacter ? tally.paidDays(who) - days.filter((_, day) => tally.works(who, day)).length : 0,
  );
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
  const [cost, holdDays] = [tally.cost, holdDaysOf(problem, tally)];
  const dragged = problem.work.flatMap(({ strip }, index) => (keys.has(strip.key) ? index : []));
  return problem.days.map((_, day) => {
    for (const index of dragged) tally.put(index, day);
    tally.recount();
    const faults = faultsOn(problem, tally, day);
    return {
      faults: faults.length > 0 ? faults : faultsInTiming(problem, day, dragged.length > 0 && tally.workOn(day)),
      holdDays: dragged.length > 0 ? holdDaysOf(problem, tally) - holdDays : 0,
      cost: tally.cost - cost,
    };
  });
}
