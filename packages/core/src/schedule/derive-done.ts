import { defineTrigger } from '../actions/define-trigger';
import { clockStoppedBy, isOnTheClock } from './shot-clock';
import { ticksOf } from './tick';

/** A shot is done from its earliest tick, whatever else became of it meanwhile. */
export const deriveDone = defineTrigger({
  on: ['ticks', 'shots'],
  run(day, changes) {
    for (const { collection, after } of changes) {
      const shot = day.shots.get(collection === 'ticks' ? after.shotId : after.id);
      if (!shot) continue;
      const [tick] = ticksOf(day, shot.id);
      if (tick)
        day.shots.update(shot.id, {
          status: 'done',
          doneAt: tick.at,
          doneBy: tick.by,
          clockStoppedAt: clockStoppedBy(shot, tick.at),
          carriedToShootId: undefined,
          carriedBy: undefined,
        });
      else if (shot.status === 'done' || shot.doneAt)
        day.shots.update(shot.id, {
          status: shot.status !== 'done' ? shot.status : isOnTheClock(shot) ? 'rolling' : 'todo',
          doneAt: undefined,
          doneBy: undefined,
        });
    }
  },
});
