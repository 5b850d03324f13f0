import { defineTrigger } from '../actions/define-trigger';
import type { MutableDay } from '../records/working-copy';
import { toMs } from '../time';
import { uncutTakes } from './open-take';
import type { Shot } from './shot';
import { clockStoppedBy, usedExtension } from './shot-clock';

/** Stops a shot's clock, keeping the time spent, and cuts its open take. */
export function stopShot(day: MutableDay, shot: Shot, at: string, fields: Partial<Shot>): Shot {
  for (const take of uncutTakes(day)) {
    if (take.shotId === shot.id && take.rolledAt <= at) day.takes.update(take.id, { cutAt: at, cutEstimated: true });
  }
  return day.shots.update(shot.id, { clockStoppedAt: clockStoppedBy(shot, at), ...fields });
}

/** Takes a shot out of the day, with its trim and the part of its extension that was not used. */
export function loseShot(day: MutableDay, shot: Shot, at: string, fields: Partial<Shot>): void {
  day.shots.update(shot.id, { extraMinutes: usedExtension(stopShot(day, shot, at, fields), toMs(at)) });
}

/** An undo may restart a shot's clock after its block has ended. It then ran only until that end. */
export const stopLeftShots = defineTrigger({
  on: ['shots'],
  run(day) {
    for (const shot of day.shots.where('status', 'rolling')) {
      const end = day.blocks.get(shot.blockId)?.actualEnd;
      if (end && (shot.clockStartedAt ?? end) < end) stopShot(day, shot, end, { status: 'todo' });
    }
  },
});
