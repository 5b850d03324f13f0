import { groupBy, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { takeLength } from '../takes/slate';
import type { Take } from '../takes/take';
import { SECOND, toMs } from '../time';
import type { Clip } from './clip';
import type { Recording, TakeSpan } from './fit';

export function spanOfTake(take: Take): TakeSpan {
  const rolled = toMs(take.rolledAt);
  const estimated = !take.cutAt || !!take.cutEstimated;
  return { id: take.id, start: rolled / SECOND, seconds: takeLength(take, rolled) / SECOND, estimated };
}

export function takesInOrderRolled(day: Day): Take[] {
  return sortBy(day.takes.all(), 'rolledAt', 'id');
}

export const recordingOf = ({ startedAt, seconds }: Clip): Recording => ({ stamp: toMs(startedAt) / SECOND, seconds });

/** Each camera's clips in order of time. Sound comes last. */
export function clipsByCamera(day: Day): Map<string, Clip[]> {
  const inOrder = sortBy(day.clips.all(), 'startedAt', 'name', 'id');
  return new Map(
    sortBy(
      [...groupBy(inOrder, ({ camera }) => camera)],
      ([, [first]]) => Number(!!first?.sound),
      ([camera]) => camera,
    ),
  );
}
