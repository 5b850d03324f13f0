import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import { projectionOf, type Slot, type Timing } from '../schedule/projection';
import { runningBlock } from '../schedule/running-order';
import { blockDueAt, overrunMinutes } from '../schedule/workload';
import { count, type Tone } from '../text';
import { formatMinutes, minutesBetween } from '../time';
import { type Outlook, outlook } from './outlook';
import type { ShowClock } from './wording';

/** Where the day stands, as every header says it. */
export interface Standing {
  projection: Timing;
  forecast: Timing;
  headline: string;
  tone: Tone;
  /** Why the forecast's wrap is not the projection's: "Kitchen is 15 min over". */
  cause?: string;
}

function verdict(day: Day, now: number, projection: Timing, seen: Outlook): Pick<Standing, 'headline' | 'tone'> {
  const { timing, atRisk, unrecorded } = seen;
  const { calledOff, status } = day.shoot;
  if (calledOff) return { headline: 'Called off', tone: 'neutral' };
  if (projection.minutesBehind > 0) return { headline: `${projection.minutesBehind} min behind`, tone: 'late' };
  if (status === 'locked') return { headline: 'Wrapped', tone: 'neutral' };
  if (timing.minutesBehind > 0) return { headline: `${timing.minutesBehind} min late`, tone: 'late' };
  const clash = Math.max(0, ...timing.slots.map((slot) => slot.clashMinutes));
  if (clash > 0) return { headline: `${clash} min clash`, tone: 'at risk' };
  if (status === 'planned') return { headline: 'Not started', tone: 'neutral' };

  const tone = atRisk.length > 0 ? 'late' : 'at risk';
  const running = runningBlock(day);
  const over = minutesBetween((running && blockDueAt(day, running)) ?? now, now);
  if (over > 0) return { headline: `${over} min over`, tone };
  const risks = atRisk.length + unrecorded.length;
  if (risks > 0) return { headline: count(risks, 'risk'), tone };
  const wrap = seen.prospects.find(({ deadline }) => deadline.kind === 'wrap');
  if (wrap?.state === 'unrecorded' && minutesBetween(wrap.dueAt, now) > 0) return { headline: 'Past wrap', tone };
  return { headline: 'On time', tone: 'good' };
}

/** What puts a block later in the forecast than the block before it would. */
function causeIn(
  day: Day,
  { block, start, end, resumesAt }: Slot,
  projected: Slot,
  minute: number,
): string | undefined {
  const title = blockTitle(block);
  const length = (from: number, to: number): string => formatMinutes(minutesBetween(from, to));
  if (resumesAt !== undefined || block.resumedAt) return `${title} has ${length(resumesAt ?? minute, end)} left`;
  const over = overrunMinutes(day, block, minute);
  if (over > 0) return `${title} is ${formatMinutes(over)} over`;
  if (end === projected.end) return undefined;
  if (start === projected.start) return `${title} needs ${length(projected.end, end)} more`;
  if (!block.actualStart) return block.fixed ? `${title} is fixed` : `${title} has not started`;
  return start > projected.start
    ? `${title} started ${length(projected.start, start)} late`
    : `${title} started ${length(start, projected.start)} early`;
}

export function standing(day: Day, now: number, seen: Outlook = outlook({ day, now })): Standing {
  const projection = projectionOf(day);
  const projected = new Map(projection.slots.map((slot) => [slot.block, slot]));
  const minute = forecastMinute(day, now);
  const causes = (): (string | undefined)[] =>
    seen.remaining.map((slot) => causeIn(day, slot, projected.get(slot.block) ?? slot, minute));
  const differs = seen.timing.wrap !== projection.wrap && day.shoot.status === 'live';
  return {
    projection,
    forecast: seen.timing,
    ...verdict(day, now, projection, seen),
    cause: differs ? (causes().find(Boolean) ?? 'Shooting went on') : undefined,
  };
}

/** "Kitchen is 15 min over, so 18:55". Nothing, while the forecast agrees with the projection. */
export function describeForecast({ cause, forecast }: Standing, clock: ShowClock): string | undefined {
  return cause && `${cause}, so ${clock(forecast.wrap)}`;
}
