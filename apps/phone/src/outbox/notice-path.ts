import type { Notice } from '@shootday/core';

export const NOTICE_SCREENS = {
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
  release_problem: 'releases',
  report_problem: 'wrap',
  shot_reassigned: 'shots',
} as const satisfies Record<Notice['kind'], string>;
export type NoticeScreen = (typeof NOTICE_SCREENS)[Notice['kind']];

/** Where a tap on a notice leads. "Not applied" and the list of shoots belong to no shoot. */
export function pathOf({ kind, shootId, subjectId }: Notice): string {
  const screen = NOTICE_SCREENS[kind];
  return screen === 'not-applied' || !shootId
    ? screen
    : `shoots/${shootId}/${screen}${subjectId ? `?open=${subjectId}` : ''}`;
}
