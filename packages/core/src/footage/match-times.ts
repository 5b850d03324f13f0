import { groupBy, sortBy } from '../records/lists';
import { clockDensity } from './clocks';
import { CLEARLY, likeliestTake, likelihood, type Recording, type Span, sureTake, type TakeSpan } from './fit';
import { followClock } from './follow-clock';
import { coincidences } from './habits';

/** The odds against a wrong clock at which a match is made and not offered. */
const SURE_ODDS = 100;
/** Takes whose lengths and gaps differ by no more seconds than this cannot be told apart. */
const ALIKE = 4;

export interface TimeMatch {
  recording: Recording;
  clip: Span;
  take: TakeSpan;
  sure: boolean;
}

/** Whether the takes are so even that the clips would fit as well if all were moved along by some of them. */
function fitsElsewhere(matches: readonly TimeMatch[], takes: readonly TakeSpan[]): boolean {
  const [first] = matches;
  if (!first || matches.some(({ recording, take }) => recording.known === take)) return false;
  const places = matches.map(({ take }) => takes.indexOf(take) - takes.indexOf(first.take));
  const chanceOf = ({ start }: TakeSpan): number =>
    clockDensity({ error: first.recording.stamp - start, stampsEnd: false });
  return takes.some(
    (rival, index) =>
      rival !== first.take &&
      matches.every(({ take }, at) => {
        const other = takes[index + (places[at] ?? 0)];
        return (
          other &&
          Math.abs(other.seconds - take.seconds) <= ALIKE &&
          Math.abs(other.start - rival.start - (take.start - first.take.start)) <= ALIKE
        );
      }) &&
      chanceOf(rival) * SURE_ODDS > chanceOf(first.take),
  );
}

/** Matches one camera's recordings to takes by their starts and lengths alone. Both lists are in order of time. */
export function matchTimes(
  recordings: readonly Recording[],
  takes: readonly TakeSpan[],
  satOut: (take: TakeSpan) => boolean,
): TimeMatch[] {
  if (takes.length === 0) return [];
  const placements = followClock(recordings, takes);
  const each = recordings.map((recording, index) => {
    const placement = placements[index];
    if (!placement) return undefined;
    const clip = { start: placement.start, seconds: recording.seconds };
    const fitting = sureTake(clip, takes);
    const take = fitting ?? likeliestTake(clip, takes);
    return take && { recording, clip, take, sure: !!fitting && placement.confidence > 1 - 1 / SURE_ODDS };
  });
  const holding = each.map((match) => (match?.sure ? match : undefined));
  for (const match of coincidences(holding, satOut)) match.sure = false;

  const matches = each.filter((match) => match !== undefined);
  const sure = matches.filter((match) => match.sure);
  const ambiguous = fitsElsewhere(sure, takes);
  for (const [take, claims] of groupBy(sure, (match) => match.take)) {
    const [best, rival] = sortBy(claims, ({ clip }) => -likelihood(clip, take));
    const clear = !best || !rival || likelihood(best.clip, take) > CLEARLY * likelihood(rival.clip, take);
    for (const claim of claims) claim.sure = !ambiguous && clear && claim === best;
  }
  return matches;
}
