import { type Job, jobKind, jobOf } from '../actions/jobs';
import type { Notice } from './notice';

/** Finds the members' devices, and queues a push for each. */
export const pushNoticesJob = jobKind<{ memberIds: string[]; noticeIds: string[] }>('push.notices', 'quick');

export function pushNotices(all: readonly Notice[]): Job[] {
  const notices = all.filter(({ removed }) => !removed);
  if (notices.length === 0) return [];
  const memberIds = [...new Set(notices.map(({ memberId }) => memberId))];
  return [jobOf(pushNoticesJob, { memberIds, noticeIds: notices.map(({ id }) => id) })];
}
