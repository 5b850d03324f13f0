import type { MutableDay } from '../records/working-copy';
import { toMs } from '../time';
import type { Shot } from './shot';
import { clockStoppedBy, usedExtension } from './shot-clock';

/** Stops a shot's clock, keeping the time spent, and cuts its open take. */
export function stopShot(day: MutableDay, shot: Shot, at: string, fields: Partial<Shot>): Shot {
  for (const take of day.takes.where('cutAt', undefined)) {
    if (take.shotId === shot.id && take.rolledAt <= at) day.takes.update(take.id, { cutAt: at, cutEstimated: true });
  }
  return day.shots.update(shot.id, { clockStoppedAt: clockStoppedBy(shot, at), ...fields });
}

/** Takes a shot out of the day, with its trim and the part of its extension that was not used. */
export function loseShot(day: MutableDay, shot: Shot, at: string, fields: Partial<Shot>): void {
  day.shots.update(shot.id, { extraMinutes: usedExtension(stopShot(day, shot, at, fields), toMs(at)) });
}
