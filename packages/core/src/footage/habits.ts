// Tells a clip of a take from a test roll or a cutaway that was made at the same time. All times are in seconds.
import { median, type Span, type TakeSpan } from './fit';

interface Pair {
  clip: Span;
  take: TakeSpan;
}

const LONGEST_TEST_ROLL = 15;
const LEAST_TOLERANCE = 5;
const MOST_TOLERANCE = 15;
/** A crew whose timing varies by more than this gets a wider tolerance. */
const STEADY = 1.2;
/** Where under half of this many recordings in a row fit a take, the camera was doing something else. */
const RUN = 6;
/** The shares of the tolerance that a clip may use beside such a run, and if it is as short as a test roll. */
const BESIDE_A_RUN = 0.4;
const IF_SHORT = 0.8;

const startOffset = ({ clip, take }: Pair): number => clip.start - take.start;
const extraLength = ({ clip, take }: Pair): number => clip.seconds - take.seconds;
const endOffset = (pair: Pair): number => startOffset(pair) + extraLength(pair);

/** How far a pair is from the camera's usual offset, where 1 is as far as can be put down to people's timing. */
function strayingBy(pairs: readonly Pair[], offsetOf: (pair: Pair) => number): (pair: Pair) => number {
  const usual = median(pairs.map(offsetOf)) ?? 0;
  const deviation = (pair: Pair): number => Math.abs(offsetOf(pair) - usual);
  const unsteadiness = Math.max(0, (median(pairs.map(deviation)) ?? 0) - STEADY);
  const tolerance = Math.min(MOST_TOLERANCE, LEAST_TOLERANCE + 7 * unsteadiness);
  return (pair) => deviation(pair) / tolerance;
}

/**
 * The pairs that may have met by chance. `pairs` has an entry for each of one camera's recordings, in order.
 *
 * A clip that starts and stops with its take, as this camera usually does, is doubted only beside clips of nothing. One
 * that does so at one end, or whose camera was said to be out, must be long and lie between two that fit.
 */
export function coincidences<Each extends Pair>(
  pairs: readonly (Each | undefined)[],
  satOut: (take: TakeSpan) => boolean,
): Each[] {
  const found = pairs.filter((pair) => pair !== undefined);
  const atStart = strayingBy(found, startOffset);
  const cut = found.filter(({ take }) => !take.estimated);
  const [atEnd, inLength] = [strayingBy(cut, endOffset), strayingBy(cut, extraLength)];
  const straying = (pair: Pair): number[] => (pair.take.estimated ? [atStart(pair)] : [atStart(pair), atEnd(pair)]);
  const fits = pairs.map((pair) => !!pair && Math.max(...straying(pair)) <= 1);
  return pairs.filter((pair, index): pair is Each => {
    if (!pair) return false;
    const short = pair.clip.seconds <= LONGEST_TEST_ROLL;
    const grounds =
      straying(pair).filter((share) => share <= (short ? IF_SHORT : 1)).length - Number(satOut(pair.take));
    if (grounds < 1 || (short && inLength(pair) > 1)) return true;
    if (grounds === 1 && (short || fits[index - 1] === false || fits[index + 1] === false)) return true;
    const sides = [fits.slice(Math.max(0, index - RUN), index), fits.slice(index + 1, index + 1 + RUN)];
    const runs = sides.filter((side) => side.length === RUN && side.filter(Boolean).length < RUN / 2).length;
    return runs === 2 || (runs === 1 && Math.max(...straying(pair)) > BESIDE_A_RUN);
  });
}
