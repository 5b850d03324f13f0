import { sum } from '../records/lists';
import { NO_DAY, type Problem } from './problem';
import { FEW_DAYS, Shuffler } from './shuffler';
import { Tally } from './tally';

export type Aim = 'cost' | 'change';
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

/** A project of a few days settles quickly, and gains more from fresh starts, so it gets many short rounds. */
function searchLength(scenes: number, days: number): Record<'inAll' | 'perRound', number> {
  const isShort = days <= FEW_DAYS;
  return {
    inAll: Math.min(MAX_STEPS, STEPS_PER_SCENE * scenes * (isShort ? Math.max(1, scenes / 12) : 1)),
    perRound: Math.max(1000, 60 * scenes * (isShort ? days : scenes)),
  };
}

/** Simulated annealing on one figure at a time. It may pass a limit or worsen an earlier figure on its way, at a price. */
class Annealer {
  best: Int32Array;
  readonly shuffler: Shuffler;
  private bestFigures: number[];
  private readonly figures: number[];
  private readonly tally: Tally;
  /** The size of a usual step in each figure. */
  private readonly scales: number[];
  private penalty = 1;

  constructor(
    problem: Problem,
    private readonly ranks: Figure[],
  ) {
    const tally = new Tally(problem);
    const shuffler = new Shuffler(problem, tally);
    const mean = (values: number[]): number => sum(values, Number) / values.filter(Boolean).length || 1;
    const minutes = mean(problem.work.map((work) => work.minutes));
    const cost = mean([...problem.cast.map(({ rate }) => rate), ...problem.fees]);
    this.tally = tally;
    this.shuffler = shuffler;
    this.scales = ranks.map(
      (figure) =>
        ({ unplaced: minutes, cost, moves: 1, unevenness: minutes ** 2, callsChanged: 0.5, moved: 0.5 })[figure],
    );

    // It starts from as much of today's schedule as is allowed, with the rest wherever it first fits.
    function fits(index: number, day: number): boolean {
      tally.put(index, day);
      tally.recount();
      return shuffler.allows(index, day) && tally.excess === 0;
    }
    for (const index of shuffler.movable) tally.put(index, NO_DAY);
    for (const index of shuffler.movable) [problem.work[index]?.day ?? NO_DAY, NO_DAY].some((day) => fits(index, day));
    for (const index of shuffler.movable)
      if (tally.dayOf[index] === NO_DAY) [...problem.days.keys(), NO_DAY].some((day) => fits(index, day));
    this.best = tally.dayOf.slice();
    this.figures = ranks.map((figure) => tally[figure]);
    this.bestFigures = [...this.figures];
  }

  isAtZero(rank: number): boolean {
    return this.bestFigures[rank] === 0;
  }

  restart(): void {
    this.shuffler.startFrom(this.best);
    this.penalty = 3;
  }

  search(rank: number, temperature: number): void {
    const { shuffler } = this;
    let breach = this.breach(rank);
    let energy = this.energy(rank, breach);
    let stepsInBreach = 0;
    for (let step = 0; step < STEPS_BETWEEN_PAUSES; step++) {
      if (breach > 0) stepsInBreach++;
      if (!shuffler.shuffle()) continue;
      const nextBreach = this.breach(rank);
      const next = this.energy(rank, nextBreach);
      this.keepIfBest();
      if (next > energy && shuffler.random() >= Math.exp((energy - next) / temperature)) {
        shuffler.flip();
      } else {
        energy = next;
        breach = nextBreach;
      }
    }
    this.penalty = Math.min(
      1e6,
      Math.max(0.5, this.penalty * (stepsInBreach > 0.9 * STEPS_BETWEEN_PAUSES ? 1.1 : 0.95)),
    );
  }

  /** How far it is from keeping the limits and the earlier figures. It reads the figures as it goes. */
  private breach(rank: number): number {
    const { tally, ranks, figures, bestFigures, scales } = this;
    let breach = tally.excess > 0 ? 0.2 + tally.excess / (scales[0] ?? 1) : 0;
    for (let index = 0; index < ranks.length; index++) {
      const figure = tally[ranks[index] ?? 'cost'];
      const over = figure - (bestFigures[index] ?? 0);
      figures[index] = figure;
      if (index < rank && over > 0) breach += 0.2 + over / (scales[index] ?? 1);
    }
    return breach;
  }

  private energy(rank: number, breach: number): number {
    return (this.figures[rank] ?? 0) / (this.scales[rank] ?? 1) + this.penalty * breach;
  }

  private keepIfBest(): void {
    const { figures, bestFigures, tally } = this;
    if (tally.excess > 0) return;
    let index = 0;
    while (index < figures.length - 1 && figures[index] === bestFigures[index]) index++;
    if ((figures[index] ?? 0) >= (bestFigures[index] ?? 0)) return;
    this.best = tally.dayOf.slice();
    this.bestFigures = [...figures];
  }
}

const [HOT, COLD] = [1.5, 0.06];

/** The day of each piece of work. It calls `pause` every fraction of a millisecond, so that its caller can let other work in. */
export async function anneal(
  problem: Problem,
  aim: Aim,
  pause: () => Promise<void> | undefined,
): Promise<Record<'first' | 'best', Int32Array>> {
  const annealer = new Annealer(problem, RANKS[aim]);
  const first = annealer.best;
  const days = problem.days.filter(({ open }) => open).length;
  const scenes = days > 0 ? annealer.shuffler.movable.length : 0;
  const { inAll, perRound } = searchLength(scenes, days);
  for (const [rank, share] of SHARES[aim].entries()) {
    const steps = (share * inAll) / annealer.shuffler.effort;
    const rounds = Math.ceil(steps / perRound);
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
  return { first, best: annealer.best };
}
