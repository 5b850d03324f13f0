import { laterOf, MINUTE, SECOND, toMs } from '../time';
import { excusedSeconds } from './late-extensions';
import type { Shot } from './shot';

export function allowedMinutes(shot: Shot): number {
  return Math.max(0, shot.plannedMinutes + shot.extraMinutes);
}

// Every forecast reads every shot's clock, and parsing its times anew was most of a forecast's cost.
const stoppedClocks = new WeakMap<Shot, number>();

/** Milliseconds on the shot's clock, over all the times that it was taken up. */
export function timeSpent(shot: Shot, now: number): number {
  const { clockStartedAt, clockStoppedAt, earlierSeconds = 0 } = shot;
  const known = clockStoppedAt ? stoppedClocks.get(shot) : undefined;
  if (known !== undefined) return known;
  const latest = clockStartedAt ? toMs(clockStoppedAt ?? now) - toMs(clockStartedAt) : 0;
  const spent = earlierSeconds * SECOND + Math.max(0, latest);
  if (clockStoppedAt) stoppedClocks.set(shot, spent);
  return spent;
}

/** Milliseconds that it has left: negative once it is over. */
export function timeLeft(shot: Shot, now: number): number {
  return allowedMinutes(shot) * MINUTE + excusedSeconds(shot.lateExtensions) * SECOND - timeSpent(shot, now);
}

export function isOnTheClock({ clockStartedAt, clockStoppedAt }: Shot): boolean {
  return clockStartedAt !== undefined && clockStoppedAt === undefined;
}

/** Its `clockStoppedAt`, once the clock has been stopped at this moment or before. */
export function clockStoppedBy({ clockStartedAt, clockStoppedAt }: Shot, at: string): string | undefined {
  return clockStoppedAt ?? (clockStartedAt && laterOf(at, clockStartedAt));
}

/** The minutes of its extension that have been spent. They stay in the day if the shot leaves it. */
export function usedExtension(shot: Shot, now: number): number {
  return Math.max(0, shot.extraMinutes - Math.max(0, Math.ceil(timeLeft(shot, now) / MINUTE)));
}

/** When a rolling shot passes its time. */
export function lateAt(shot: Shot): number | undefined {
  if (shot.status !== 'rolling' || !shot.clockStartedAt) return undefined;
  const startedAt = toMs(shot.clockStartedAt);
  return startedAt + timeLeft(shot, startedAt);
}

/** Whole minutes still to shoot at `minute`, which holds steady while the clock runs on time. */
export function unspentMinutes(shot: Shot, minute: number): number {
  const due = lateAt(shot);
  return Math.max(
    0,
    Math.floor((due === undefined ? timeLeft(shot, minute) : Math.min(due - minute, timeLeft(shot, minute))) / MINUTE),
  );
}
