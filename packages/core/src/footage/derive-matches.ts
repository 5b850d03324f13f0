import { type ChangeIn, defineTrigger } from '../actions/define-trigger';
import { sameValue } from '../actions/field-changes';
import type { Day } from '../records/scopes';
import type { Take } from '../takes/take';
import { matchClips } from './match-clips';
import { spanOfTake } from './spans';
import { cameraTracks } from './tracks';

const WATCHED = ['clips', 'takes', 'cameraChanges'] as const;
const MATCHED_FIELDS = ['rolledAt', 'cutAt', 'clips', 'removed'] as const;

/** Cards may be read at lunch, and the afternoon's taps must not wait for the matcher. */
function mayBeOnCards(day: Day, take: Take | undefined): boolean {
  if (!take?.cutAt) return false;
  if (day.clips.all().some(({ addedAt }) => take.rolledAt <= addedAt)) return true;
  const placed = cameraTracks(day).flatMap(({ clock, clips }) => (clock ? clips : []));
  const rolled = spanOfTake(take).start;
  return placed.length === 0 || placed.some(({ start, seconds }) => rolled <= start + seconds);
}

function matters(day: Day, { collection, before, after }: ChangeIn<(typeof WATCHED)[number]>): boolean {
  if (collection === 'clips') return true;
  if (collection === 'cameraChanges') return after.takeId !== undefined;
  const changed = MATCHED_FIELDS.filter((field) => !sameValue(before?.[field], after[field]));
  if (changed.includes('clips') || changed.includes('removed')) return true;
  return changed.length > 0 && (mayBeOnCards(day, after) || mayBeOnCards(day, before));
}

/** A take that syncs late or is corrected finds its clip, and one match by hand can settle a camera's other clips. */
export const deriveMatches = defineTrigger({
  on: WATCHED,
  perAction: true,
  run(day, changes) {
    if (day.clips.size === 0 || !changes.some((change) => matters(day, change))) return;
    for (const [id, { takeId, matchedBy, offeredTakeId }] of matchClips(day))
      day.clips.update(id, { takeId, matchedBy, offeredTakeId });
  },
});
