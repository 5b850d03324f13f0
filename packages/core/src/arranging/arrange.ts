import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import { type ProjectDay, projectDayName } from '../projects/project';
import { groupBy, sortBy, sum } from '../records/lists';
import { projectScope } from '../records/scopes';
import { type Aim, anneal } from './anneal';
import { type BoardStrip, sceneIdsOf } from './board';
import { faultsOn, holdDaysOf } from './drop-effects';
import { NO_DAY, type Problem, type Work } from './problem';
import { Tally } from './tally';

export type { Aim };

export interface Arrangement {
  aim: Aim;
  days: { day: ProjectDay; strips: BoardStrip[]; changed: boolean }[];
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

/** A location at a time. Minors and daylight come early, and darkness last. */
function inShootingOrder({ cast }: Problem, work: Work[]): Work[] {
  const lateness = (each: Work): number => {
    if (each.light === 'darkness') return 100;
    return each.cast.some((who) => cast[who]?.limits) ? -2 : -Number(each.light === 'daylight');
  };
  const locations = [...groupBy(work, ({ location }) => location).values()];
  return sortBy(locations, (there) => sum(there, lateness)).flatMap((there) =>
    sortBy(
      there,
      lateness,
      ({ strip }) => strip.scene.title ?? '',
      ({ strip }) => strip.scene.order,
    ),
  );
}

/** What stops it on the day where it comes nearest to fitting. */
function whyUnplaced(problem: Problem, tally: Tally, index: number): string {
  const tries = problem.days.flatMap(({ day, open }, at) => {
    tally.put(index, at);
    const isBarred = Number(problem.work[index]?.unavailable[at]?.length);
    return open && !problem.work[index]?.tooLateFor.includes(at)
      ? { day, isBarred, excess: sum(Object.values(tally.excessOn(at)), Number), faults: faultsOn(problem, tally, at) }
      : [];
  });
  tally.put(index, NO_DAY);
  const [nearest] = sortBy(tries, 'isBarred', 'excess');
  if (nearest) return `Nearest is ${projectDayName(nearest.day)}: ${nearest.faults.join(', ')}.`;
  return problem.days.some(({ open }) => open) ? 'The last day began without its cast or location.' : 'No day is open.';
}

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
  return {
    aim,
    priced,
    otherwise,
    figures: figuresOf(problem, tally),
    toTell: cast.flatMap(({ name }, who) => (tally.isCallChanged(who) ? name : [])),
    days: days.map(({ day }, at) => {
      const there = work.filter((_, index) => best[index] === at);
      const gains = there.some((each) => each.day !== at);
      const ordered =
        day.status === 'planned' && gains
          ? inShootingOrder(problem, there)
          : sortBy(there, (each) => Number(each.day !== at));
      return {
        day,
        strips: ordered.map(({ strip }) => strip),
        changed: work.some((each, index) => (each.day === at) !== (best[index] === at)),
      };
    }),
    moved: work.flatMap(({ strip, day }, index) =>
      best[index] === day ? [] : { strip, to: days[best[index] ?? NO_DAY]?.day },
    ),
    unplaced: work.flatMap(({ strip }, index) =>
      best[index] === NO_DAY ? { strip, reason: whyUnplaced(problem, tally, index) } : [],
    ),
  };
}

export function moveStep({ scene, shootId, isPart }: BoardStrip, toShootId: string | undefined): Step {
  const fromShootId = shootId ?? (isPart ? null : undefined);
  return step('scene.move', { id: scene.id, fromShootId, toShootId: toShootId ?? null });
}

/** One action, with one undo. */
export function arrangementStep(projectId: string, { days, moved }: Arrangement): Step {
  const actions = [
    ...moved.map(({ strip, to }) => ({ ...moveStep(strip, to?.id), projectId })),
    ...days.flatMap(({ day, strips, changed }) =>
      changed && day.status === 'planned'
        ? [step('schedule.orderScenes', { sceneIds: sceneIdsOf(strips) }, day.id), step('cast.standDown', {}, day.id)]
        : [],
    ),
  ];
  return step('batch', { summary: 'Arrange the days', actions }, projectScope(projectId));
}
