import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { orderedShots } from '../schedule/running-order';
import { isUnfinished, SHOT_STATUS_LABELS, type Shot } from '../schedule/shot';
import { sharesNumber, takesOf } from '../takes/slate';
import { type Take, takeFlags } from '../takes/take';
import { plainLine } from '../text';

export interface LoggedShot {
  scene: string;
  sceneNumber?: string;
  shot: Shot;
}

export interface LoggedTake extends LoggedShot {
  take: Take;
  /** Its own note, with what the editor should know about the record. */
  notes: string;
}

/** What became of a shot, once the day is over. */
export function shotOutcome(shot: Shot): string {
  return isUnfinished(shot) ? (shot.firstStartedAt ? 'Not finished' : 'Not shot') : SHOT_STATUS_LABELS[shot.status];
}

export function editorLog(day: Day): { shots: LoggedShot[]; takes: LoggedTake[]; owed: LoggedShot[] } {
  const shots = orderedShots(day).map((shot) => {
    const block = day.blocks.get(shot.blockId);
    return {
      shot,
      sceneNumber: block?.sceneNumber,
      scene: block ? plainLine(block.sceneNumber, blockTitle(block)) : '',
    };
  });
  const takes = shots.flatMap((logged) =>
    takesOf(day, logged.shot.id).map((take) => ({
      ...logged,
      take,
      notes: plainLine(
        ...takeFlags(take),
        take.note,
        take.slatedAs && `Slated as ${take.slatedAs}`,
        sharesNumber(day, take) && 'Number used twice',
        take.cutEstimated && 'Length estimated',
      ),
    })),
  );
  return { shots, takes, owed: shots.filter(({ shot }) => isUnfinished(shot) || shot.status === 'carried_over') };
}
