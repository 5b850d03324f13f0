import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, Name, oneOf, recordFields, ShortText } from '../records/fields';

export const Notice = z.object({
  ...recordFields,
  memberId: Id,
  kind: oneOf([
    'announcement',
    'budget_change_pending',
    'budget_change_decided',
    'budget_problem',
    'callsheet_confirmed',
    'callsheet_problem',
    'carry_changed',
    'change_held',
    'held_change_dismissed',
    'held_changes_applied',
    'invitation_problem',
    'receipt_waiting',
    'release_problem',
    'report_problem',
    'shot_reassigned',
    'time_card_disputed',
  ]),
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
  extends Pick<Notice, 'kind' | 'title' | 'body' | 'shootId' | 'subjectId' | 'fitForShooter'> {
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
