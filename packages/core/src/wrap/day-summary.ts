import type { Day } from '../records/scopes';
import { orderedShots, workBlocks } from '../schedule/running-order';
import { isUnfinished, type Shot } from '../schedule/shot';

export interface DaySummary {
  firstShot?: string;
  cameraWrap?: string;
  shots: Record<'done' | 'carried' | 'dropped' | 'added' | 'left', Shot[]>;
  takes: number;
}

export function daySummary(day: Day): DaySummary {
  const shots = orderedShots(day);
  const starts = shots.map((shot) => shot.firstStartedAt ?? shot.doneAt);
  const ends = [...shots.map((shot) => shot.doneAt), ...day.takes.all().map((take) => take.cutAt)];
  return {
    firstShot: starts.filter(Boolean).sort()[0],
    cameraWrap: workBlocks(day).pop()?.actualEnd ?? ends.filter(Boolean).sort().pop(),
    shots: {
      done: shots.filter(({ status }) => status === 'done'),
      carried: shots.filter(({ status }) => status === 'carried_over'),
      dropped: shots.filter(({ status }) => status === 'dropped'),
      added: shots.filter(({ addedOnSet }) => addedOnSet),
      left: shots.filter(isUnfinished),
    },
    takes: day.takes.size,
  };
}
