import type { PhoneMessage } from '../deliveries/push';
import { HOUR, toMs } from '../time';
import type { Notice } from './notice';

export const NOTICE_SCREENS = {
  announcement: 'schedule',
  budget_change_pending: 'budget',
  budget_change_decided: 'budget',
  budget_problem: 'budget',
  callsheet_confirmed: 'callsheet',
  callsheet_problem: 'callsheet',
  carry_changed: 'schedule',
  change_held: 'wrap',
  held_change_dismissed: 'not-applied',
  held_changes_applied: 'schedule',
  invitation_problem: 'shoots',
  receipt_waiting: 'budget',
  release_problem: 'releases',
  report_problem: 'wrap',
  shot_reassigned: 'shots',
  time_card_disputed: 'wrap',
} as const satisfies Record<Notice['kind'], string>;
export type NoticeScreen = (typeof NOTICE_SCREENS)[Notice['kind']];

/** Where a tap on a notice leads. "Not applied" and the list of shoots belong to no shoot. */
function pathOf({ kind, shootId, subjectId }: Notice): string {
  const screen = NOTICE_SCREENS[kind];
  return screen === 'not-applied' || !shootId
    ? screen
    : `shoots/${shootId}/${screen}${subjectId ? `?open=${subjectId}` : ''}`;
}

const OPEN_TO_READ = 'Open Shootday to read it.';
const WITHOUT_BODY = { body: OPEN_TO_READ };

/** What takes the place of words that may hold an amount or someone's message. Each kind must say. */
const ON_A_LOCK_SCREEN: Record<Notice['kind'], Partial<PhoneMessage>> = {
  announcement: WITHOUT_BODY,
  budget_change_pending: { title: 'A budget change needs a decision', body: OPEN_TO_READ },
  budget_change_decided: { title: 'A budget change has an answer', body: OPEN_TO_READ },
  budget_problem: WITHOUT_BODY,
  callsheet_confirmed: {},
  callsheet_problem: WITHOUT_BODY,
  carry_changed: {},
  change_held: {},
  held_change_dismissed: WITHOUT_BODY,
  held_changes_applied: {},
  invitation_problem: {},
  receipt_waiting: {},
  release_problem: WITHOUT_BODY,
  report_problem: {},
  shot_reassigned: {},
  time_card_disputed: WITHOUT_BODY,
};

/** A notice as it shows outside the app, where anyone nearby can read it. */
export function noticeMessage(notice: Notice): PhoneMessage {
  const { id, kind, title, body } = notice;
  return { id, title, body, path: pathOf(notice), ...ON_A_LOCK_SCREEN[kind] };
}

/** A device shows each key once. A replaced notice has a new one, except that confirmations share one for an hour. */
export function noticeKey({ id, kind, at }: Notice): string {
  return `${id}/${kind === 'callsheet_confirmed' ? Math.floor(toMs(at) / HOUR) : at}`;
}
