import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import type { Slot } from '../schedule/projection';
import { unfinishedShotsOf } from '../schedule/running-order';
import { count, type Tone } from '../text';
import { MINUTE } from '../time';
import { gravestFirst, type Outlook, type Prospect } from './outlook';
import { deadlineText, describeLateness, describeRisk, firstName, type ShowClock, TIGHT_MINUTES } from './wording';

export interface Advice {
  text: string;
  tone: Tone;
  /** The deadline that it names, if what would meet it only needs recording. */
  toRecord?: Prospect;
}

/** Something to do by a time. */
interface Limit {
  by: number;
  spare: number;
  text: string;
}

/** The latest that the block at `place` may end without breaking a deadline. A fixed block between them shields it. */
function endLimit(remaining: Slot[], place: number, prospect: Prospect, clock: ShowClock): Limit[] {
  const { deadline, dueAt, lastPlace } = prospect;
  const inHand = remaining[place];
  const between = remaining.slice(place + 1, lastPlace + 1);
  if (!inHand || lastPlace < place || (deadline.afterEndOf ?? -1) >= place || between.some(({ block }) => block.fixed))
    return [];
  const by = dueAt - sum(between, ({ start, resumesAt = start, end }) => end - resumesAt);
  const [title, { sake }] = [blockTitle(inHand.block), deadlineText(deadline)];
  return [{ by, spare: by - inHand.end, text: `End ${title} by ${clock(by)}${sake === title ? '' : ` for ${sake}`}` }];
}

/** No work stands before this meal or this minor's leaving, so only a tap is missing. */
function tapLimit({ deadline, dueAt, lastPlace }: Prospect, place: number, minute: number, clock: ShowClock): Limit[] {
  if (!deadline.awaits || (place >= 0 && lastPlace >= place)) return [];
  const tap = deadline.kind === 'meal' ? `Start ${deadline.name}` : `Check ${firstName(deadline.name)} out`;
  return [{ by: dueAt, spare: dueAt - minute, text: `${tap} by ${clock(dueAt)}` }];
}

/** The gravest risk, or with none, the tightest deadline as something to act on: "End Kitchen by 11:05 for the light". */
export function advice(day: Day, outlook: Outlook, now: number, clock: ShowClock): Advice | undefined {
  const { remaining, prospects, atRisk, unrecorded } = outlook;
  const [gravest, ...others] = gravestFirst([...atRisk, ...unrecorded]);
  if (gravest) {
    const { deadline, open, lastPlace } = gravest;
    const toRecord = !open || (deadline.kind === 'minor' && lastPlace < 0) ? gravest : undefined;
    const isLeaving = !toRecord && (deadline.kind === 'minor' || deadline.kind === 'hard_out');
    const text = isLeaving ? describeLateness(gravest) : describeRisk(gravest, clock);
    const more = others.length > 0 ? `, +${count(others.length, 'risk')}` : '';
    return { text: text + more, tone: open ? 'late' : 'at risk', toRecord };
  }

  const minute = forecastMinute(day, now);
  const toCome = remaining.filter(({ end }) => end >= minute);
  const inHand =
    toCome.find(({ block }) => block.actualStart || unfinishedShotsOf(day, block.id).length > 0) ?? toCome[0];
  const place = inHand ? remaining.indexOf(inHand) : -1;
  const limits = prospects
    .filter(({ open }) => open)
    .flatMap((prospect) => [
      ...endLimit(remaining, place, prospect, clock),
      ...tapLimit(prospect, place, minute, clock),
    ]);
  const [tightest] = sortBy(limits, 'by');
  return tightest && { text: tightest.text, tone: tightest.spare <= TIGHT_MINUTES * MINUTE ? 'at risk' : 'neutral' };
}
