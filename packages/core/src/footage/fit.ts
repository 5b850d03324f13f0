// How well a recording fits a take, once both are on one clock. All times are in seconds.
import { sortBy } from '../records/lists';

export interface Span {
  start: number;
  seconds: number;
}

export interface TakeSpan extends Span {
  id: string;
  /** Nobody tapped Cut, so its length says little. */
  estimated?: boolean;
}

/** What a camera made between one start and one stop. */
export interface Recording {
  /** The time in its file, by the camera's clock. */
  stamp: number;
  seconds: number;
  /** The take that it is known to be of. */
  known?: TakeSpan;
}

/** A probability density that is flat from `least` to `most`, and falls by e in each `below` or `above` beyond. */
function plateau(least: number, most: number, below: number, above: number): (value: number) => number {
  const height = 1 / (most - least + below + above);
  return (value) => {
    const beyond = Math.max((least - value) / below, (value - most) / above);
    return beyond > 12 ? 0 : beyond > 0 ? height * Math.exp(-beyond) : height;
  };
}

/** Of the time between the tap on Roll and the camera's start, apart from the camera's usual lead. */
export const startDensity = plateau(-3, 3, 3, 3);
/** Of how much longer a clip is than its take. */
export const lengthDensity = plateau(-2, 12, 2, 6);

/** How many times likelier one match must be than its rival. */
export const CLEARLY = 20;
const EARLY = 10;
const LATE = 4;
const USUAL_EXTRA = 25;

export function likelihood(clip: Span, take: TakeSpan): number {
  return startDensity(clip.start - take.start) * lengthDensity(take.estimated ? 20 : clip.seconds - take.seconds);
}

export function overlap(one: Span, other: Span): number {
  return Math.min(one.start + one.seconds, other.start + other.seconds) - Math.max(one.start, other.start);
}

function holds(clip: Span, take: TakeSpan): boolean {
  if (take.estimated) return Math.abs(clip.start - take.start) <= EARLY;
  const widened = { start: clip.start - EARLY, seconds: clip.seconds + EARLY + LATE };
  return overlap(widened, take) >= 0.75 * take.seconds && clip.seconds >= 0.7 * take.seconds - 3;
}

/** The take that a clip is of, unless there is doubt: it has only a part of one, or ran through two. */
export function sureTake(clip: Span, takes: readonly TakeSpan[]): TakeSpan | undefined {
  const [best, rival] = sortBy(
    takes.filter((take) => holds(clip, take)),
    (take) => -likelihood(clip, take),
  );
  if (!best) return undefined;
  const extra = best.estimated ? 0 : clip.seconds - best.seconds;
  if (!rival) return extra <= best.seconds + 2 * USUAL_EXTRA ? best : undefined;
  return extra <= USUAL_EXTRA && likelihood(clip, best) > CLEARLY * likelihood(clip, rival) ? best : undefined;
}

/** Of the takes that share half their time or the clip's, the one that it began with. Slow motion outlasts its take. */
export function likeliestTake(clip: Span, takes: readonly TakeSpan[]): TakeSpan | undefined {
  const sharing = takes.filter((take) => overlap(clip, take) >= Math.min(clip.seconds, take.seconds) / 2);
  return sortBy(
    sharing,
    (take) => Number(Math.abs(clip.start - take.start) > EARLY),
    (take) => -overlap(clip, take),
  )[0];
}

export function median(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}
