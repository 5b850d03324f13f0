import { type ActorRole, EVERYONE, OWNERS, PRODUCERS, type Role, STAFF } from '../members/roles';
import type { Notice } from './notice';

/** A kind that is not listed is for staff. */
const READERS: Partial<Record<Notice['kind'], readonly ActorRole[]>> = {
  announcement: EVERYONE,
  budget_change_pending: PRODUCERS,
  change_held: PRODUCERS,
  held_change_dismissed: EVERYONE,
  held_changes_applied: EVERYONE,
  invitation_problem: OWNERS,
  receipt_waiting: PRODUCERS,
  report_problem: PRODUCERS,
  shot_reassigned: EVERYONE,
  time_card_disputed: PRODUCERS,
};

/** What a member may read of their own notice, in the role that they have now. */
export function noticeAsReadBy(role: Role, notice: Notice): Notice | undefined {
  if (!(READERS[notice.kind] ?? STAFF).includes(role)) return undefined;
  const quotesStaffWork = notice.kind === 'held_change_dismissed' && !notice.fitForShooter;
  return role === 'shooter' && quotesStaffWork ? { ...notice, body: '' } : notice;
}
