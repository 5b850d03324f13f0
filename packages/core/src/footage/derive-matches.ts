import { type ChangeIn, defineTrigger } from '../actions/define-trigger';
import { sameValue } from '../actions/field-changes';
import { jobKind } from '../actions/jobs';
import type { Day } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import type { Take } from '../takes/take';
import { matchClips } from './match-clips';
import { spanOfTake } from './spans';
import { cameraTracks } from './tracks';

const MATCHED_FIELDS = ['rolledAt', 'cutAt', 'clips', 'noSound', 'wildTrack', 'removed'] as const;

/** Cards may be read at lunch, and the afternoon's takes are not on them. */
function mayBeOnCards(day: Day, take: Take | undefined): boolean {
  if (!take?.cutAt) return false;
  if (day.clips.all().some(({ addedAt }) => take.rolledAt <= addedAt)) return true;
  const placed = cameraTracks(day).flatMap(({ clock, clips }) => (clock ? clips : []));
  const rolled = spanOfTake(take).start;
  return placed.length === 0 || placed.some(({ start, seconds }) => rolled <= start + seconds);
}

function matters(day: Day, { collection, before, after }: ChangeIn<'takes' | 'cameras' | 'cameraChanges'>): boolean {
  if (collection !== 'takes') return true;
  const changed = MATCHED_FIELDS.filter((field) => !sameValue(before?.[field], after[field]));
  if (changed.includes('clips') || changed.includes('removed')) return true;
  return changed.length > 0 && (mayBeOnCards(day, after) || mayBeOnCards(day, before));
}

export function applyMatches(day: MutableDay): void {
  for (const [id, { takeId, matchedBy, offeredTakeId }] of matchClips(day))
    day.clips.update(id, { takeId, matchedBy, offeredTakeId });
}

export const matchClipsJob = jobKind<{ shootId: string }>('clip.matchAll');

/** Up to this many pairs of a take and a clip are matched in a few milliseconds. */
const MAX_PAIRS_AT_ONCE = 500;

/** A take that syncs late or is corrected finds its clip, and one match by hand can settle a camera's other clips. */
export const deriveMatches = defineTrigger({
  on: ['clips', 'takes', 'cameras', 'cameraChanges'],
  perAction: true,
  run(day, changes, context) {
    if (day.clips.size === 0 || !changes.some((change) => change.collection === 'clips' || matters(day, change)))
      return;
    // A phone may bring a whole day's takes at once, and neither it nor the server can match again after each.
    if (
      changes.some(({ collection }) => collection === 'clips') ||
      day.takes.size * day.clips.size <= MAX_PAIRS_AT_ONCE
    )
      applyMatches(day);
    else context.enqueue(matchClipsJob, { shootId: day.shoot.id });
  },
});
