// The ways in which a camera's clock may be wrong. All times are in seconds.
import { sortBy, sum } from '../records/lists';
import { lengthDensity, type Recording, type TakeSpan } from './fit';

export interface CameraClock {
  /** How far it is ahead of the phones. */
  error: number;
  /** It stamps a file when it closes it. */
  stampsEnd: boolean;
}

/** The errors that are tried lie this far apart. */
export const CLOCK_STEP = 4;
/** The votes for one clock fall within this of each other. */
const WINDOW = 3 * CLOCK_STEP;
const RECORDINGS_IN_A_RUN = 16;
const WINDOWS_FOR_THE_DAY = 12;
const LIKELY_LENGTH = 0.7;
const ZONE_STEP = 1800;
export const DAY_SECONDS = 86_400;

export function startOnSet({ stamp, seconds }: Recording, { error, stampsEnd }: CameraClock): number {
  return stamp - error - (stampsEnd ? seconds : 0);
}

const laplace = (value: number, scale: number): number => Math.exp(-Math.abs(value) / scale) / (2 * scale);
const secondsOrMinutesOff = (error: number): number => (laplace(error, 30) + laplace(error, 600)) / 2;

/** How likely a clock is before any clip is seen: about right, about right for another zone, or never set. */
export function clockDensity({ error, stampsEnd }: CameraClock): number {
  const inZone = error - Math.round(error / ZONE_STEP) * ZONE_STEP;
  const density =
    0.4 * secondsOrMinutesOff(error) + (0.3 * ZONE_STEP * secondsOrMinutesOff(inZone) + 0.3) / DAY_SECONDS;
  return density * (stampsEnd ? 0.25 : 0.75);
}

/** For each take, how many times likelier a recording's length is if it is of that take than by chance. */
export function lengthEvidence({ seconds, known }: Recording, takes: readonly TakeSpan[]): number[] {
  if (known) return takes.map((take) => (take === known ? 100 : 0));
  const densities = takes.map((take) => lengthDensity(seconds - take.seconds));
  // A length that many takes share says little. A day of few takes is padded with five of any length.
  const byChance = (sum(densities, (density) => density) + 1 / (seconds + 20)) / (takes.length + 5);
  return densities.map((density, index) => (takes[index]?.estimated ? 1 : 0.03 + density / byChance));
}

/** Where the windows with the most votes begin. */
function fullestWindows(votes: readonly number[], wanted: number): number[] {
  const sorted = Float64Array.from(votes).sort();
  let end = 0;
  const counts = sorted.map((vote, index) => {
    while ((sorted[end] ?? Number.POSITIVE_INFINITY) <= vote + WINDOW) end++;
    return end - index;
  });
  const found: number[] = [];
  for (let size = counts.reduce((most, each) => Math.max(most, each), 0); size > 0; size--) {
    for (let at = counts.indexOf(size); at >= 0; at = counts.indexOf(size, at + 1)) {
      const start = sorted[at] ?? 0;
      if (found.every((other) => Math.abs(other - start) > WINDOW)) found.push(start);
      if (found.length === wanted) return found;
    }
  }
  return found;
}

function likelyErrors(
  recordings: readonly Recording[],
  takes: readonly TakeSpan[],
  evidence: readonly number[][],
  stampsEnd: boolean,
): number[] {
  const votes: number[] = [];
  // A clock that is right is always tried.
  const windows = [-WINDOW, 0];
  let runBegan = 0;
  recordings.forEach((recording, row) => {
    const shown = startOnSet(recording, { error: 0, stampsEnd });
    takes.forEach((take, index) => {
      if ((evidence[row]?.[index] ?? 0) > LIKELY_LENGTH) votes.push(shown - take.start);
    });
    if ((row + 1) % RECORDINGS_IN_A_RUN > 0 && row + 1 < recordings.length) return;
    windows.push(...fullestWindows(votes.slice(runBegan), 1));
    runBegan = votes.length;
  });
  const steps = [...windows, ...fullestWindows(votes, WINDOWS_FOR_THE_DAY)].flatMap((start) =>
    [0, 1, 2, 3].map((step) => Math.round(start / CLOCK_STEP) + step),
  );
  return sortBy([...new Set(steps)], (step) => step).map((step) => step * CLOCK_STEP);
}

/**
 * The clocks worth trying, in order. Each pair of a recording and a take of about its length votes for the error that
 * would join them. Runs of recordings are also counted apart, for a clock that drifts far or is set during the day.
 */
export function candidateClocks(
  recordings: readonly Recording[],
  takes: readonly TakeSpan[],
  evidence: readonly number[][],
): CameraClock[] {
  return [false, true].flatMap((stampsEnd) =>
    likelyErrors(recordings, takes, evidence, stampsEnd).map((error) => ({ error, stampsEnd })),
  );
}
