import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import { projectionOf, type Slot, type Timing } from '../schedule/projection';
import { runningBlock } from '../schedule/running-order';
import { blockDueAt, overrunMinutes } from '../schedule/workload';
import type { Shoot } from '../shoots/shoot';
import { count, type Tone } from '../text';
import { formatMinutes, minutesBetween, toMs } from '../time';
import { type Outlook, outlook } from './outlook';
import type { ShowClock } from './wording';

/** "Kitchen", "is 15 min over". They are apart so that a screen can shorten a long name and keep the fact. */
export interface Cause {
  name: string;
  fact: string;
}

/** Where the day stands, as every header says it. */
export interface Standing {
  projection: Timing;
  forecast: Timing;
  headline: string;
  tone: Tone;
  /** Why the forecast's wrap is not the projection's, or else which block the headline is about. */
  cause?: Cause;
}

type Verdict = Pick<Standing, 'headline' | 'tone' | 'cause'>;

function verdict(day: Day, now: number, projection: Timing, seen: Outlook): Verdict {
  const { timing, atRisk, unrecorded } = seen;
  const { calledOff, status } = day.shoot;
  if (calledOff) return { headline: 'Called off', tone: 'neutral' };
  if (projection.minutesBehind > 0) return { headline: `${projection.minutesBehind} min behind`, tone: 'late' };
  if (status === 'locked') return { headline: 'Wrapped', tone: 'neutral' };
  if (timing.minutesBehind > 0) return { headline: `${timing.minutesBehind} min late`, tone: 'late' };
  const [clash] = sortBy(timing.slots, ({ clashMinutes }) => -clashMinutes);
  if (clash?.clashMinutes) {
    const cause = { name: blockTitle(clash.block), fact: 'cannot start on time' };
    return { headline: `${clash.clashMinutes} min clash`, tone: 'at risk', cause };
  }
  if (status === 'planned') return { headline: 'Not started', tone: 'neutral' };

  const tone = atRisk.length > 0 ? 'late' : 'at risk';
  const running = runningBlock(day);
  const over = minutesBetween((running && blockDueAt(day, running)) ?? now, now);
  if (running && over > 0)
    return { headline: `${over} min over`, tone, cause: { name: blockTitle(running), fact: 'is running over' } };
  const risks = atRisk.length + unrecorded.length;
  if (risks > 0) return { headline: `${count(risks, 'deadline')} at risk`, tone };
  const wrap = seen.prospects.find(({ deadline }) => deadline.kind === 'wrap');
  if (wrap?.state === 'unrecorded' && minutesBetween(wrap.dueAt, now) > 0) return { headline: 'Past wrap', tone };
  return { headline: 'On time', tone: 'good' };
}

/** What puts a block later in the forecast than the block before it would. */
function delayOf(
  day: Day,
  { block, start, end, resumesAt }: Slot,
  projected: Slot,
  minute: number,
): string | undefined {
  const length = (from: number, to: number): string => formatMinutes(minutesBetween(from, to));
  if (resumesAt !== undefined || block.resumedAt) return `has ${length(resumesAt ?? minute, end)} left`;
  const over = overrunMinutes(day, block, minute);
  if (over > 0) return `is ${formatMinutes(over)} over`;
  if (end === projected.end) return undefined;
  if (start === projected.start) return `needs ${length(projected.end, end)} more`;
  if (!block.actualStart) return block.fixed ? 'has a fixed time' : 'has not started';
  return start > projected.start
    ? `started ${length(projected.start, start)} late`
    : `started ${length(start, projected.start)} early`;
}

export function standing(day: Day, now: number, seen: Outlook = outlook({ day, now })): Standing {
  const projection = projectionOf(day);
  const projected = new Map(projection.slots.map((slot) => [slot.block, slot]));
  const minute = forecastMinute(day, now);
  const causes = (): Cause[] =>
    seen.remaining.flatMap((slot) => {
      const fact = delayOf(day, slot, projected.get(slot.block) ?? slot, minute);
      return fact ? { name: blockTitle(slot.block), fact } : [];
    });
  const differs = seen.timing.wrap !== projection.wrap && day.shoot.status === 'live';
  return {
    projection,
    forecast: seen.timing,
    ...verdict(day, now, projection, seen),
    ...(differs && { cause: causes()[0] ?? { name: 'Shooting', fact: 'went on' } }),
  };
}

/** "planned 18:30", or "as planned" where the projection agrees. */
export function describePlannedWrap({ projection }: Standing, { wrapTime }: Shoot, clock: ShowClock): string {
  return projection.wrap === toMs(wrapTime) ? 'as planned' : `planned ${clock(toMs(wrapTime))}`;
}

/** "Kitchen is 15 min over, so 18:55". Nothing, while the forecast agrees with the projection. */
export function describeForecast({ cause, forecast, projection }: Standing, clock: ShowClock): string | undefined {
  if (!cause || forecast.wrap === projection.wrap) return undefined;
  return `${cause.name} ${cause.fact}, so ${clock(forecast.wrap)}`;
}
