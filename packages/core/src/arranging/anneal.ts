import { sum } from '../records/lists';
import type { Effort } from './find-order';
import { FEW_DAYS, Neighbourhood } from './neighbourhood';
import { OrderCheck } from './order-check';
import { NO_DAY, type Problem } from './problem';
import { Tally } from './tally';

export type Aim = 'cost' | 'change';
export type Pause = () => Promise<void> | undefined;
type Figure = 'unplaced' | 'cost' | 'moves' | 'unevenness' | 'callsChanged' | 'moved';

const RANKS: Record<Aim, Figure[]> = {
  cost: ['unplaced', 'cost', 'moves', 'unevenness', 'moved'],
  change: ['unplaced', 'callsChanged', 'moved', 'cost'],
};

/** Each figure's share of the search. It is counted in steps and not in time, so that every machine finds the same plan. */
const SHARES: Record<Aim, number[]> = { cost: [0.1, 1, 0.04, 0.04, 0.03], change: [0.1, 0.05, 0.1, 0.05] };
const STEPS_PER_SCENE = 12_000;
const MAX_STEPS = 550_000;
const STEPS_BETWEEN_PAUSES = 250;
/** Laying a scene out counts as this much of a step, so that tight days do not lengthen the search. */
const STEPS_PER_TRY = 0.75;
/** Rounds are this many times longer where days must be laid out, since that uses most of their steps. */
const LONGER_ROUNDS = 5;

/** A project of a few days settles quickly, and gains more from fresh starts, so it gets many short rounds. */
function searchLength(scenes: number, days: number): Record<'inAll' | 'perRound', number> {
  const isShort = days <= FEW_DAYS;
  return {
    inAll: Math.min(MAX_STEPS, STEPS_PER_SCENE * scenes * (isShort ? Math.max(1, scenes / 12) : 1)),
    perRound: Math.max(1000, 60 * scenes * (isShort ? days : scenes)),
  };
}

/** Simulated annealing on one figure at a time. Passing a limit, or worsening a higher-ranked figure, has a penalty. */
class Annealer {
  best: Int32Array;
  readonly neighbourhood: Neighbourhood;
  private bestFigures: number[];
  private readonly figures: number[];
  private readonly tally: Tally;
  orders: OrderCheck;
  /** The size of a usual step in each figure. */
  private readonly scales: number[];
  private penalty = 1;
  /** The steps spent on laying out are not yet subtracted from it. */
  private stepsLeft: number;

  constructor(
    private readonly problem: Problem,
    private readonly ranks: Figure[],
  ) {
    const tally = new Tally(problem);
    const neighbourhood = new Neighbourhood(problem, tally);
    const orders = new OrderCheck(problem, tally);
    const mean = (values: number[]): number => sum(values, Number) / values.filter(Boolean).length || 1;
    const minutes = mean(problem.work.map((work) => work.minutes));
    const cost = mean([...problem.cast.map(({ rate }) => rate), ...problem.fees]);
    this.tally = tally;
    this.orders = orders;
    this.neighbourhood = neighbourhood;
    this.scales = ranks.map(
      (figure) =>
        ({ unplaced: minutes, cost, moves: 1, unevenness: minutes ** 2, callsChanged: 0.5, moved: 0.5 })[figure],
    );

    // It starts from as much of today's schedule as is allowed, with the rest wherever it first fits.
    for (const index of neighbourhood.movable) tally.put(index, NO_DAY);
    for (const day of problem.days.keys()) {
      const there = neighbourhood.movable.filter((index) => problem.work[index]?.day === day);
      // A day that was timed by hand may be right only as a whole.
      if (!this.place(there, day, 'thorough')) for (const index of there) this.place([index], day);
    }
    for (const index of neighbourhood.movable) this.placeAnywhere(index);
    this.stepsLeft = STEPS_PER_TRY * orders.tries;
    this.best = tally.dayOf.slice();
    this.figures = ranks.map((figure) => tally[figure]);
    this.bestFigures = [...this.figures];
  }

  isAtZero(rank: number): boolean {
    return this.bestFigures[rank] === 0;
  }

  restart(): void {
    this.neighbourhood.startFrom(this.best);
    this.penalty = 3;
  }

  search(rank: number, temperature: number): void {
    const { neighbourhood, orders } = this;
    let violation = this.violation(rank) + this.violationOf(orders.excess());
    let energy = this.energy(rank, violation);
    let [steps, infeasibleSteps] = [0, 0];
    let chance: number | undefined;
    function accepts(next: number): boolean {
      if (next <= energy) return true;
      chance ??= neighbourhood.random();
      return chance < Math.exp((energy - next) / temperature);
    }
    this.stepsLeft += STEPS_BETWEEN_PAUSES;
    for (; this.stepsLeft > STEPS_PER_TRY * orders.tries; steps++, this.stepsLeft--) {
      if (violation > 0) infeasibleSteps++;
      if (!neighbourhood.changeAtRandom()) continue;
      chance = undefined;
      let nextViolation = this.violation(rank);
      this.keepIfBest();
      // Most changes fail on the totals, and their days are never laid out.
      const passesTotals = accepts(this.energy(rank, nextViolation));
      if (passesTotals) nextViolation += this.violationOf(orders.excess());
      if (passesTotals && accepts(this.energy(rank, nextViolation))) {
        energy = this.energy(rank, nextViolation);
        violation = nextViolation;
      } else {
        neighbourhood.toggle();
      }
    }
    if (steps > 0)
      this.penalty = Math.min(1e6, Math.max(0.5, this.penalty * (infeasibleSteps > 0.9 * steps ? 1.1 : 0.95)));
  }

  /** The search gives up on a day's order early, so work that it left out gets a thorough try. */
  async placeLeftOver(pause: Pause): Promise<void> {
    this.tally.putAll(this.best);
    this.orders = new OrderCheck(this.problem, this.tally);
    for (const index of this.neighbourhood.movable.filter((each) => this.best[each] === NO_DAY)) {
      this.placeAnywhere(index, 'thorough');
      await pause();
    }
    this.best = this.tally.dayOf.slice();
  }

  private placeAnywhere(index: number, effort?: Effort): void {
    if (this.tally.dayOf[index] === NO_DAY) this.problem.days.some((_, day) => this.place([index], day, effort));
  }

  /** Puts work that has no day on this one, if all of it fits. */
  private place(work: number[], day: number, effort?: Effort): boolean {
    const { tally, neighbourhood, orders } = this;
    if (!work.every((index) => neighbourhood.allows(index, day))) return false;
    for (const index of work) tally.put(index, day);
    if (tally.excess === 0 && orders.excess(effort) === 0) return true;
    for (const index of work) tally.put(index, NO_DAY);
    return false;
  }

  /** How far the days' totals pass their limits, and the higher-ranked figures their best. It also updates `figures`. */
  private violation(rank: number): number {
    const { tally, ranks, figures, bestFigures, scales } = this;
    let violation = this.violationOf(tally.excess);
    for (let index = 0; index < ranks.length; index++) {
      const figure = tally[ranks[index] ?? 'cost'];
      const over = figure - (bestFigures[index] ?? 0);
      figures[index] = figure;
      if (index < rank && over > 0) violation += 0.2 + over / (scales[index] ?? 1);
    }
    return violation;
  }

  private violationOf(minutes: number): number {
    return minutes > 0 ? 0.2 + minutes / (this.scales[0] ?? 1) : 0;
  }

  private energy(rank: number, violation: number): number {
    return (this.figures[rank] ?? 0) / (this.scales[rank] ?? 1) + this.penalty * violation;
  }

  private keepIfBest(): void {
    const { figures, bestFigures, tally } = this;
    if (tally.excess > 0) return;
    let index = 0;
    while (index < figures.length - 1 && figures[index] === bestFigures[index]) index++;
    if ((figures[index] ?? 0) >= (bestFigures[index] ?? 0) || this.orders.excess() > 0) return;
    this.best = tally.dayOf.slice();
    this.bestFigures = [...figures];
  }
}

const [HOT, COLD] = [1.5, 0.06];

/** Each piece of work's day, at the start and in the best plan. It calls `pause` often, so that its caller can yield. */
export async function anneal(problem: Problem, aim: Aim, pause: Pause): Promise<Record<'first' | 'best', Int32Array>> {
  const annealer = new Annealer(problem, RANKS[aim]);
  const first = annealer.best;
  const days = problem.days.filter(({ open }) => open).length;
  const scenes = days > 0 ? annealer.neighbourhood.movable.length : 0;
  const { inAll, perRound } = searchLength(scenes, days);
  for (const [rank, share] of SHARES[aim].entries()) {
    const steps = (share * inAll) / annealer.neighbourhood.stepCost;
    const rounds = Math.ceil(steps / perRound / (annealer.orders.hasDays ? LONGER_ROUNDS : 1));
    const stages = steps / rounds / STEPS_BETWEEN_PAUSES;
    for (let round = 0; round < rounds; round++) {
      annealer.restart();
      for (let stage = 0; stage < stages && !annealer.isAtZero(rank); stage++) {
        annealer.search(rank, HOT * (COLD / HOT) ** (stage / stages));
        const paused = pause();
        if (paused) await paused;
      }
    }
  }
  await annealer.placeLeftOver(pause);
  return { first, best: annealer.best };
}
