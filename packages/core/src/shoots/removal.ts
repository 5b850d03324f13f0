import type { Trace } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import { Refusal } from '../records/refusal';
import type { Day } from '../records/scopes';

/** Why this day cannot be removed, if it cannot. */
export function whyKept({ shoot, releases }: Day): Refusal | undefined {
  if (shoot.sample) return undefined;
  if (shoot.status === 'locked') return new Refusal('locked', 'A locked day is a record, and cannot be removed.');
  if (releases.where('status', 'signed').length === 0) return undefined;
  return new Refusal('blocked', 'A day with signed releases is a record, and cannot be removed. Archive it instead.');
}

/** People have been called, and not told that the day is off. */
export function hasCallsOut({ shoot, callsheetSends }: Day): boolean {
  return !shoot.calledOff && callsheetSends.all().some(({ call }) => !call.off);
}

/** What has become of a day since the actions that added it. */
function whyInUse(day: Day, undone: readonly Trace[]): string | undefined {
  const { title, status } = day.shoot;
  if (status === 'live') return `${title} has begun.`;
  if (hasCallsOut(day)) return `People have been called to ${title}.`;
  const ownIds = new Set(undone.flatMap(({ changes }) => changes.map(({ id }) => id)));
  const work = [...day.blocks.where('type', 'scene'), ...day.shots.all()];
  return work.some(({ id }) => !ownIds.has(id)) ? `${title} has been given scenes or shots since.` : undefined;
}

/** An undo asks nobody to confirm, so it never removes a day that others have worked on or been called to. */
export const keepDaysInUse = defineTrigger({
  on: ['shoots'],
  evenRemoved: true,
  run(records, changes, { undone }) {
    const shoot = changes.find(({ before, after }) => after.removed && !before?.removed)?.before;
    if (!shoot || undone.length === 0) return;
    const day = { ...records, shoot };
    const refusal = whyKept(day);
    if (refusal) throw refusal;
    // A day that was deleted on purpose keeps its wrap block, and a redo may delete it again.
    const use = day.blocks.where('type', 'wrap').length === 0 && whyInUse(day, undone);
    if (use) throw new Refusal('blocked', use);
  },
});
