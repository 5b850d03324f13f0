import type { Day } from '../records/scopes';
import { minutesBetween } from '../time';
import { forecast } from './forecast';
import { project, type Timing } from './projection';

export type Tone = 'late' | 'at risk' | 'good' | 'neutral';

/** Where the day stands, as every header says it. */
export interface Standing {
  projection: Timing;
  forecast: Timing;
  headline: string;
  tone: Tone;
}

function verdict(day: Day, projection: Timing, byTheClock: Timing): Pick<Standing, 'headline' | 'tone'> {
  if (day.shoot.calledOff) return { headline: 'Called off', tone: 'neutral' };
  if (projection.minutesBehind > 0) return { headline: `${projection.minutesBehind} min behind`, tone: 'late' };
  if (byTheClock.minutesBehind > 0) return { headline: 'Running late', tone: 'late' };
  const clash = Math.max(0, ...byTheClock.slots.map((slot) => slot.clashMinutes));
  if (clash > 0) return { headline: `${clash} min clash`, tone: 'at risk' };
  if (day.shoot.status === 'live') return { headline: 'On time', tone: 'good' };
  return { headline: day.shoot.status === 'locked' ? 'Wrapped' : 'Not started', tone: 'neutral' };
}

export function standing(day: Day, now: number): Standing {
  const projection = project(day);
  const byTheClock = forecast(day, now);
  return { projection, forecast: byTheClock, ...verdict(day, projection, byTheClock) };
}

/** How far a block has moved from its plan, in minutes. */
export function slipOf(slot: Timing['slots'][number]): number {
  return minutesBetween(slot.block.plannedStart, slot.start);
}
