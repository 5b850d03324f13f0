import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import { type ProjectDay, projectDayName } from '../projects/project';
import { sortBy, sum } from '../records/lists';
import { projectScope } from '../records/scopes';
import { type Aim, anneal } from './anneal';
import { dayAsSeen, sceneAsSeen } from './as-seen';
import type { BoardStrip } from './board';
import { DayPlanner } from './day-planner';
import { faultsOn, holdDaysOf } from './drop-effects';
import { type Starts, startsOf } from './lay-out';
import { NO_DAY, type Problem } from './problem';
import { warningsOf, withSoftLimits } from './soft-limits';
import { Tally } from './tally';
import { countMoves } from './timeline';

export type { Aim };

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
  otherwise: Figures;
}

type Figures = Record<'cost' | 'holdDays' | 'moves' | 'unplaced', number>;

const figuresOf = (problem: Problem, tally: Tally): Figures => ({
  cost: tally.cost,
  moves: tally.moves,
  unplaced: tally.unplaced,
  holdDays: holdDaysOf(problem, tally),
});

/** What stops it on the day where it comes nearest to fitting. */
function whyUnplaced(problem: Problem, tally: Tally, planners: DayPlanner[], index: number): string {
  const tries = problem.days.flatMap(({ day, open }, at) => {
    const planner = planners[at];
    if (!planner || !open || problem.work[index]?.tooLateFor.includes(at)) return [];
    tally.put(index, at);
    const isBarred = Number(problem.work[index]?.unavailable[at]?.length);
    const excess = sum(Object.values(tally.excessOn(at)), Number);
    return { day, planner, isBarred, excess, faults: faultsOn(problem, tally, at), work: tally.workOn(at) };
  });
  tally.put(index, NO_DAY);
  const [nearest] = sortBy(tries, 'isBarred', 'excess', ({ excess, work }) => (excess > 0 ? 0 : work.length));
  if (!nearest)
    return problem.days.some(({ open }) => open)
      ? 'The last day began without its cast or location.'
      : 'No day is open.';
  const { day, planner, faults, work } = nearest;
  const reasons = faults.length > 0 ? faults : planner.faults(planner.plan(work, 'nearest').layout);
  return `Nearest is ${projectDayName(day)}${reasons.length > 0 ? `: ${reasons.join(', ')}` : ''}.`;
}

function plannedDay(problem: Problem, tally: Tally, planner: DayPlanner, at: number): Arrangement['days'][number] {
  const { day, open, underWayAt } = problem.days[at] as Problem['days'][number];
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
export async function arrange(
  problem: Problem,
  aim: Aim,
  pause: () => Promise<void> | undefined = () => undefined,
): Promise<Arrangement> {
  const { work, days, cast, priced } = problem;
  const { first, best } = await anneal(problem, aim, pause);
  const tally = new Tally(problem);
  tally.putAll(first);
  const otherwise = figuresOf(problem, tally);
  tally.putAll(best);
  const planners = days.map((_, at) => new DayPlanner(problem, at));
  const planned: Arrangement['days'] = [];
  for (const [at, planner] of planners.entries()) {
    planned.push(plannedDay(problem, tally, planner, at));
    await pause();
  }
  const figures = { ...figuresOf(problem, tally), moves: sum(planned, ({ strips }) => movesIn(strips)) };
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
    otherwise,
    figures,
    toTell,
    unplaced,
    days: planned,
    moved: work.flatMap(({ strip, day }, index) =>
      best[index] === day ? [] : { strip, to: days[best[index] ?? NO_DAY]?.day },
    ),
  };
}

export function moveStep({ scene, shootId, isPart }: BoardStrip, toShootId: string | undefined): Step {
  const fromShootId = shootId ?? (isPart ? null : undefined);
  return step('scene.move', { id: scene.id, fromShootId, toShootId: toShootId ?? null });
}

export function changesAnything({ moved, days }: Arrangement): boolean {
  return moved.length > 0 || days.some(({ starts }) => starts);
}

/** One action, with one undo. */
export function arrangementStep(projectId: string, { days, moved }: Arrangement): Step {
  // A day under way takes scenes in the order that they arrive.
  const inOrder = days.flatMap(({ strips }) => strips);
  const changed = days.filter(({ day, starts }) => starts || moved.some(({ to }) => to === day));
  const seen = {
    days: changed.map(({ day }) => dayAsSeen(day)),
    scenes: moved.map(({ strip }) => sceneAsSeen(strip.scene)),
  };
  const actions = [
    step('project.checkUnchanged', seen, projectScope(projectId)),
    ...sortBy(moved, ({ strip }) => inOrder.indexOf(strip)).map(({ strip, to }) => ({
      ...moveStep(strip, to?.id),
      projectId,
    })),
    ...days.flatMap(({ day, starts }) =>
      starts ? [step('schedule.retime', { starts }, day.id), step('cast.standDown', {}, day.id)] : [],
    ),
  ];
  return step('batch', { summary: 'Arrange the days', actions }, projectScope(projectId));
}
