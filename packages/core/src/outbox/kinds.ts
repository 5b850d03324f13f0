import type { PhoneMessage } from '../deliveries';
import type { ActorRole } from '../members';
import { EVERYONE, OWNERS, PRODUCERS, STAFF } from '../members';

interface NoticeKind {
  /** Where a tap on it leads. */
  screen: string;
  readers: readonly ActorRole[];
  /** What takes the place of words that may hold an amount or someone's message. */
  onLockScreen: Partial<PhoneMessage>;
}

const WHOLE = {};
const NO_BODY = { body: 'Open Shootday to read it.' };
const PENDING = { ...NO_BODY, title: 'A budget change needs a decision' };
const DECIDED = { ...NO_BODY, title: 'A budget change has an answer' };

export const NOTICE_KINDS = {
  announcement: { screen: 'schedule', readers: EVERYONE, onLockScreen: NO_BODY },
  budget_change_pending: { screen: 'budget', readers: PRODUCERS, onLockScreen: PENDING },
  budget_change_decided: { screen: 'budget', readers: STAFF, onLockScreen: DECIDED },
  budget_problem: { screen: 'budget', readers: STAFF, onLockScreen: NO_BODY },
  callsheet_confirmed: { screen: 'callsheet', readers: STAFF, onLockScreen: WHOLE },
  callsheet_problem: { screen: 'callsheet', readers: STAFF, onLockScreen: NO_BODY },
  carry_changed: { screen: 'schedule', readers: STAFF, onLockScreen: WHOLE },
  change_held: { screen: 'wrap', readers: PRODUCERS, onLockScreen: WHOLE },
  held_change_dismissed: { screen: 'not-applied', readers: EVERYONE, onLockScreen: NO_BODY },
  held_changes_applied: { screen: 'schedule', readers: EVERYONE, onLockScreen: WHOLE },
  invitation_problem: { screen: 'shoots', readers: OWNERS, onLockScreen: WHOLE },
  receipt_waiting: { screen: 'budget', readers: PRODUCERS, onLockScreen: WHOLE },
  release_problem: { screen: 'releases', readers: STAFF, onLockScreen: NO_BODY },
  report_problem: { screen: 'wrap', readers: PRODUCERS, onLockScreen: WHOLE },
  shot_reassigned: { screen: 'shots', readers: EVERYONE, onLockScreen: WHOLE },
  time_card_disputed: { screen: 'wrap', readers: PRODUCERS, onLockScreen: NO_BODY },
} as const satisfies Record<string, NoticeKind>;
