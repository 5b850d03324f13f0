// biome-ignore-all lint/style/noNonNullAssertion: every index is made from these lists, and this is the matcher's inner loop
import { sum } from '../records/lists';
import {
  type CameraClock,
  CLOCK_STEP,
  candidateClocks,
  clockDensity,
  DAY_SECONDS,
  lengthEvidence,
  startOnSet,
} from './clocks';
import { median, type Recording, startDensity, type TakeSpan } from './fit';

/** The chance that a recording is of no take, as a test roll is. */
const STRAY = 0.1;
/** The chances, between two recordings, that the clock is set, and that what follows is not of this day. */
const RESET = 1e-4;
const LEAVES = 1e-3;
/** A take that rolled further than this from a recording's start adds nothing. */
const REACH = 30;
/** Clocks that put a recording within this of each other agree. */
const AGREEMENT = 12;

export interface Placement {
  /** When it started, by the phones' clock. */
  start: number;
  confidence: number;
}

function firstFrom(takes: readonly TakeSpan[], moment: number): number {
  let [low, high] = [0, takes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (takes[middle]!.start < moment) low = middle + 1;
    else high = middle;
  }
  return low;
}

function normalised(weights: number[]): number[] {
  const total = sum(weights, (weight) => weight);
  return weights.map((weight) => weight / total);
}

/** Passes some of each clock's weight to the clocks one step from it. */
function drifted(weights: number[], clocks: readonly CameraClock[], elapsed: number): number[] {
  const share = Math.min(0.25, 0.01 + elapsed / 6000);
  // Each gives up the same, whether or not its neighbours are being tried, so that none gains by standing alone.
  const after = weights.map((weight, state) => (state < clocks.length ? weight * (1 - 2 * share) : weight));
  for (let index = 1; index < clocks.length; index++) {
    const lower = clocks[index - 1]!;
    const higher = clocks[index]!;
    if (higher.error - lower.error !== CLOCK_STEP || higher.stampsEnd !== lower.stampsEnd) continue;
    after[index - 1]! += share * weights[index]!;
    after[index]! += share * weights[index - 1]!;
  }
  return after;
}

function place(recording: Recording, clocks: readonly CameraClock[], chances: number[]): Placement | undefined {
  if (chances.pop()! > 0.5) return undefined;
  const likeliest = startOnSet(recording, clocks[chances.indexOf(Math.max(...chances))]!);
  let [confidence, shift] = [0, 0];
  clocks.forEach((clock, index) => {
    const apart = startOnSet(recording, clock) - likeliest;
    if (Math.abs(apart) > AGREEMENT) return;
    confidence += chances[index]!;
    shift += chances[index]! * apart;
  });
  return { start: likeliest + shift / confidence, confidence };
}

/**
 * Puts one camera's recordings on the phones' clock. Both lists are in order of time.
 *
 * It is a hidden Markov model, solved by the forward-backward algorithm. The hidden state is the camera's clock, and one
 * last state stands for footage of another day. What is seen is how well each recording then meets a take.
 */
export function followClock(recordings: readonly Recording[], takes: readonly TakeSpan[]): (Placement | undefined)[] {
  const evidence = recordings.map((recording) => lengthEvidence(recording, takes));
  const clocks = candidateClocks(recordings, takes, evidence);
  const gaps = takes.slice(1).map(({ start }, index) => start - takes[index]!.start);
  const usualGap = Math.max(15, Math.min(median(gaps) ?? 300, 600));

  // Each against the chance of meeting a take by luck, which is what the last state's 1 stands for.
  const fits = recordings.map((recording, row) => {
    const ofClocks = clocks.map((clock) => {
      const start = startOnSet(recording, clock);
      let fit = STRAY;
      for (let at = firstFrom(takes, start - REACH); at < takes.length && takes[at]!.start < start + REACH; at++)
        fit += usualGap * startDensity(start - takes[at]!.start) * evidence[row]![at]!;
      return fit;
    });
    return [...ofClocks, 1];
  });
  const priors = clocks.map((clock) => clockDensity(clock) * CLOCK_STEP);
  const entering = [...priors.map((prior) => prior * RESET), LEAVES];
  const elapsedBefore = (row: number): number => recordings[row]!.stamp - (recordings[row - 1]?.stamp ?? 0);

  const forward: number[][] = [];
  fits.forEach((fit, row) => {
    const expected =
      row === 0
        ? [...priors, 0.1 * Math.min(1, (takes.length * usualGap) / DAY_SECONDS)]
        : drifted(forward[row - 1]!, clocks, elapsedBefore(row)).map((weight, state) => weight + entering[state]!);
    forward.push(normalised(expected.map((weight, state) => weight * fit[state]!)));
  });

  const placements: (Placement | undefined)[] = [];
  let backward = entering.map(() => 1);
  for (let row = recordings.length - 1; row >= 0; row--) {
    const chances = normalised(backward.map((weight, state) => weight * forward[row]![state]!));
    placements.push(place(recordings[row]!, clocks, chances));
    const seen = backward.map((weight, state) => weight * fits[row]![state]!);
    const entered = seen.reduce((total, weight, state) => total + weight * entering[state]!, 0);
    backward = normalised(drifted(seen, clocks, elapsedBefore(row)).map((weight) => weight + entered));
  }
  return placements.reverse();
}
