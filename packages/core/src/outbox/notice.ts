import { z } from 'zod';
import type { Role } from '../members';
import { keysOf } from '../records';
import { defineCollection } from '../records/collection';
import { Id, Instant, Name, oneOf, recordFields, ShortText } from '../records/fields';
import { NOTICE_KINDS } from './kinds';

export const Notice = z.object({
  ...recordFields,
  memberId: Id,
  kind: oneOf(keysOf(NOTICE_KINDS)),
  title: Name,
  body: ShortText,
  shootId: Id.optional(),
  /** The record that a tap opens. */
  subjectId: Id.optional(),
  /** Its body quotes nothing that a shooter may not read. */
  fitForShooter: z.literal(true).optional(),
  at: Instant,
  /** The ids of the people whom it may name. */
  subjects: z.array(z.string()).optional(),
});
export type Notice = z.infer<typeof Notice>;

export interface NoticeContent
  extends Pick<Notice, 'kind' | 'title' | 'body' | 'shootId' | 'subjectId' | 'fitForShooter' | 'removed'> {
  /** Notices of one kind that share this key take each other's place, so that sixty confirmations make one. */
  replaces?: string;
}

export const notices = defineCollection({
  scope: 'outbox',
  noun: 'notice',
  schema: Notice,
  shooterSees: 'all',
  serverOnly: ['subjects'],
});

/** The notice that a held action was dismissed. */
export function dismissalOf(outbox: readonly Notice[], actionId: string): Notice | undefined {
  return outbox.find(({ kind, subjectId }) => kind === 'held_change_dismissed' && subjectId === actionId);
}

/** What a member may read of their own notice, in the role that they have now. */
export function noticeAsReadBy(role: Role, notice: Notice): Notice | undefined {
  if (!NOTICE_KINDS[notice.kind].readers.includes(role)) return undefined;
  const quotesStaffWork = notice.kind === 'held_change_dismissed' && !notice.fitForShooter;
  return role === 'shooter' && quotesStaffWork ? { ...notice, body: '' } : notice;
}
