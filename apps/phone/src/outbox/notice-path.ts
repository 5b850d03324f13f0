import type { Notice } from '@shootday/core';

export const NOTICE_SCREENS = {
  budget_change_pending: 'budget',
  budget_change_decided: 'budget',
  callsheet_confirmed: 'callsheet',
  callsheet_problem: 'callsheet',
  change_held: 'wrap',
  held_change_dismissed: 'not-applied',
  held_changes_applied: 'schedule',
  release_problem: 'releases',
  shot_reassigned: 'shots',
} as const satisfies Record<Notice['kind'], string>;
export type NoticeScreen = (typeof NOTICE_SCREENS)[Notice['kind']];

/** Where a tap on a notice leads. */
export function pathOf({ kind, shootId, subjectId }: Notice): string {
  if (kind === 'held_change_dismissed') return NOTICE_SCREENS[kind];
  return `shoots/${shootId}/${NOTICE_SCREENS[kind]}${subjectId ? `?open=${subjectId}` : ''}`;
}
