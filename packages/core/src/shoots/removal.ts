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

/** An undo asks nobody to confirm, so it never removes a day that others have worked on or been called to. */
export const keepDaysInUse = defineTrigger({
  on: ['shoots'],
  evenRemoved: true,
  run(day, changes, { undone }) {
    const shoot = changes.find(({ before, after }) => after.removed && !before?.removed)?.before;
    if (!shoot || undone.length === 0) return;
    const refusal = whyKept({ ...day, shoot });
    if (refusal) throw refusal;
    if (shoot.status === 'live') throw new Refusal('blocked', `${shoot.title} has begun.`);
    if (hasCallsOut({ ...day, shoot })) throw new Refusal('blocked', `People have been called to ${shoot.title}.`);
  },
});
