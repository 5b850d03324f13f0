import { groupBy, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Take } from '../takes/take';
import { SECOND, toMs } from '../time';
import type { Clip } from './clip';
import type { CameraTrack } from './tracks';

/** A take with the clips that are matched or offered to it, or a clip that has no take. */
export interface FootageColumn {
  id: string;
  at: number;
  take?: Take;
  clips: Clip[];
}

export function footageTimeline(day: Day, tracks: readonly CameraTrack[]): FootageColumn[] {
  const byTake = groupBy(
    tracks.flatMap(({ clips }) => clips),
    ({ clip }) => day.takes.get(clip.takeId ?? clip.offeredTakeId),
  );
  const takes = day.takes.all().map((take) => ({
    id: take.id,
    at: toMs(take.rolledAt),
    take,
    clips: (byTake.get(take) ?? []).map(({ clip }) => clip),
  }));
  const strays = (byTake.get(undefined) ?? []).map(({ clip, start }) => ({
    id: clip.id,
    at: Math.round(start * SECOND),
    clips: [clip],
  }));
  return sortBy<FootageColumn>([...takes, ...strays], 'at');
}
