import { type ProjectDay, projectDayName } from '../projects/project';
import { sortBy, sum } from '../records/lists';
import { type Aim, anneal, type Pause } from './anneal';
import type { BoardStrip } from './board';
import { DayPlanner } from './day-planner';
import { faultsInTotals } from './faults-in-totals';
import { startsOf } from './lay-out';
import { NO_DAY, type Problem, type ProblemDay } from './problem';
import type { Starts } from './retime';
import { warningsOf, withSoftLimits } from './soft-limits';
import { Tally } from './tally';
import { countMoves } from './timeline';

export interface Arrangement {
  aim: Aim;
  days: {
    day: ProjectDay;
    strips: BoardStrip[];
    /** Its new times, if it gets any. */
    starts?: Starts;
    /** The limits that it still passes, because of work that must stay on it. */
    faults: string[];
    /** The meals, rest and adults' calls that its new times miss. */
    warnings: string[];
  }[];
  moved: { strip: BoardStrip; to?: ProjectDay }[];
  unplaced: { strip: BoardStrip; reason: string }[];
  /** Those who gain or lose a day that is under way, or whose calls have gone out. */
  toTell: string[];
  priced: boolean;
  figures: Figures;
  /** The schedule as it stands, with what has no day put in script order wherever it first fits. */
  baseline: Figures;
}

type Figures = Record<'cost' | 'holdDays' | 'moves' | 'unplaced', number>;

const figuresOf = (tally: Tally): Figures => ({
  cost: tally.cost,
  moves: tally.moves,
  unplaced: tally.unplaced,
  holdDays: tally.holdDays(),
});

/** What stops it on the day where it comes nearest to fitting. */
function whyUnplaced(problem: Problem, tally: Tally, planners: DayPlanner[], index: number): string {
  const candidates = problem.days.flatMap(({ day, open }, at) => {
    const planner = planners[at];
    if (!planner || !open || problem.work[index]?.tooLateFor.includes(at)) return [];
    tally.put(index, at);
    const unavailable = Number(problem.work[index]?.unavailable[at]?.length);
    const excess = tally.totalExcessOn(at);
    return { day, planner, unavailable, excess, faults: faultsInTotals(problem, tally, at), work: tally.workOn(at) };
  });
  tally.put(index, NO_DAY);
  const [nearest] = sortBy(candidates, 'unavailable', 'excess', ({ excess, work }) => (excess > 0 ? 0 : work.length));
  if (!nearest)
    return problem.days.some(({ open }) => open)
      ? 'The last day began without its cast or location.'
      : 'No day is open.';
  const { day, planner, faults, work } = nearest;
  const reasons = faults.length > 0 ? faults : planner.faults(planner.plan(work, 'nearest').layout);
  return `Nearest is ${projectDayName(day)}${reasons.length > 0 ? `: ${reasons.join(', ')}` : ''}.`;
}

function plannedDay(problem: Problem, tally: Tally, planner: DayPlanner, at: number): Arrangement['days'][number] {
  const { day, open, underWayAt } = problem.days[at] as ProblemDay;
  const work = tally.workOn(at);
  const { layout: found, isUnchanged } = planner.plan(work, 'thorough');
  const isRetimed = !isUnchanged && day.status === 'planned';
  const layout = isRetimed && open && underWayAt === undefined ? withSoftLimits(found) : found;
  return {
    day,
    strips: (isUnchanged ? work : planner.inRunningOrder(work, layout)).map(({ strip }) => strip),
    starts: isRetimed ? startsOf(layout) : undefined,
    faults: planner.faults(layout),
    warnings: isRetimed ? warningsOf(layout) : [],
  };
}

const movesIn = (strips: BoardStrip[]): number => countMoves(strips.map(({ scene }) => scene.locationId));

/** It changes nothing. The same problem always gives the same arrangement. */
export async function arrange(problem: Problem, aim: Aim, pause: Pause = () => undefined): Promise<Arrangement> {
  const { work, days, cast, priced } = problem;
  const { first, best } = await anneal(problem, aim, pause);
  const tally = new Tally(problem);
  tally.putAll(first);
  const baseline = figuresOf(tally);
  tally.putAll(best);
  const planners = days.map((_, at) => new DayPlanner(problem, at));
  const planned: Arrangement['days'] = [];
  for (const [at, planner] of planners.entries()) {
    planned.push(plannedDay(problem, tally, planner, at));
    await pause();
  }
  const figures = { ...figuresOf(tally), moves: sum(planned, ({ strips }) => movesIn(strips)) };
  const toTell = cast.flatMap(({ name }, who) => (tally.isCallChanged(who) ? name : []));
  const unplaced: Arrangement['unplaced'] = [];
  for (const [index, { strip }] of work.entries()) {
    if (best[index] !== NO_DAY) continue;
    unplaced.push({ strip, reason: whyUnplaced(problem, tally, planners, index) });
    await pause();
  }
  return {
    aim,
    priced,
    baseline,
    figures,
    toTell,
    unplaced,
    days: planned,
    moved: work.flatMap(({ strip, day }, index) =>
      best[index] === day ? [] : { strip, to: days[best[index] ?? NO_DAY]?.day },
    ),
  };
}
