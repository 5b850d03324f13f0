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
const BIN = 2 * CLOCK_STEP;
const RECORDINGS_IN_A_RUN = 16;
const CLOCKS_FOR_A_RUN = 2;
const CLOCKS_FOR_THE_DAY = 24;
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

/** Votes by twice the bin of the error, plus one for a clock that stamps the end. */
type Votes = Map<number, number>;

function addVote(votes: Votes, key: number, weight: number): void {
  votes.set(key, (votes.get(key) ?? 0) + weight);
}

const clockOf = (key: number): CameraClock => ({ error: Math.floor(key / 2) * BIN, stampsEnd: key % 2 !== 0 });

/** Each bin counts with the next, since the votes for one clock may fall on both sides of an edge. */
function mostVoted(votes: Votes, wanted: number): number[] {
  const best: { key: number; score: number }[] = [];
  for (const [key, own] of votes) {
    const score = own + (votes.get(key + 2) ?? 0);
    if (score <= (best[wanted - 1]?.score ?? 0)) continue;
    best.push({ key, score });
    best.sort((a, b) => b.score - a.score).splice(wanted);
  }
  return best.map(({ key }) => key);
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
  const ofDay: Votes = new Map();
  // A clock that is right is always tried.
  const keys = [-2, -1];
  for (let first = 0; first < recordings.length; first += RECORDINGS_IN_A_RUN) {
    const ofRun: Votes = new Map();
    recordings.slice(first, first + RECORDINGS_IN_A_RUN).forEach(({ stamp, seconds }, offset) => {
      takes.forEach(({ start }, index) => {
        const weight = Math.min(evidence[first + offset]?.[index] ?? 0, 3);
        if (weight < 0.4) return;
        addVote(ofRun, 2 * Math.floor((stamp - start) / BIN), weight);
        addVote(ofRun, 2 * Math.floor((stamp - seconds - start) / BIN) + 1, weight);
      });
    });
    keys.push(...mostVoted(ofRun, CLOCKS_FOR_A_RUN));
    for (const [key, weight] of ofRun) addVote(ofDay, key, weight);
  }
  keys.push(...mostVoted(ofDay, CLOCKS_FOR_THE_DAY));

  const clocks = keys
    .map(clockOf)
    .flatMap(({ error, stampsEnd }) =>
      [0, 1, 2, 3, 4].map((step) => ({ error: error + step * CLOCK_STEP, stampsEnd })),
    );
  return sortBy(
    [...new Map(clocks.map((clock) => [clock.error + Number(clock.stampsEnd), clock])).values()],
    ({ stampsEnd }) => Number(stampsEnd),
    ({ error }) => error,
  );
}
