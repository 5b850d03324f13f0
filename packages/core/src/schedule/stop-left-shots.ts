import { defineTrigger } from '../actions/define-trigger';
import { stopShot } from './stop-shot';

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
