import { MINUTE, SECOND, toMs } from '../time';
import type { Shot } from './shot';

export function allowedMinutes(shot: Shot): number {
  return Math.max(0, shot.plannedMinutes + shot.extraMinutes);
}

/** Milliseconds on the shot's clock, over all the times that it was taken up. */
export function timeSpent({ clockStartedAt, clockStoppedAt, earlierSeconds = 0 }: Shot, now: number): number {
  const latest = clockStartedAt ? toMs(clockStoppedAt ?? now) - toMs(clockStartedAt) : 0;
  return earlierSeconds * SECOND + Math.max(0, latest);
}

/** Milliseconds that it has left: negative once it is over. */
export function timeLeft(shot: Shot, now: number): number {
  return allowedMinutes(shot) * MINUTE - timeSpent(shot, now);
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
