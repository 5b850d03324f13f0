import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { forecast } from '../schedule/forecast';
import type { Slot } from '../schedule/projection';
import { runningBlock } from '../schedule/running-order';
import type { Moment } from '../time';

export interface SceneNow {
  current?: Slot;
  /** Nobody has tapped Start, so `current` is only what the schedule says. */
  bySchedule: boolean;
  /** What follows, ending with wrap. */
  coming: Slot[];
}

export function sceneNow(day: Day, now: number): SceneNow {
  if (day.shoot.status === 'locked') return { bySchedule: false, coming: [] };
  const open = forecast(day, now).slots.filter(({ over }) => !over);
  const running = runningBlock(day);
  const current = open.find(({ block, start, end }) => (running ? block.id === running.id : start <= now && now < end));
  const coming = current ? open.slice(open.indexOf(current) + 1) : open.filter(({ start }) => start > now);
  return { current, bySchedule: current !== undefined && !running, coming };
}

export function sceneLabel({ bySchedule }: SceneNow): string {
  return bySchedule ? 'Now, by the schedule' : 'Now';
}

export function describeNext({ coming: [next] }: SceneNow, clock: (moment: Moment) => string): string {
  return next ? `Next: ${blockTitle(next.block)} at ${clock(next.start)}` : 'Nothing more is scheduled.';
}
