import type { z } from 'zod';
import { mailKind, textKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { defineCollection } from '../records/collection';
import { Id, Instant, oneOf, recordFields, ShortText, textUpTo } from '../records/fields';

export const AnnouncementText = textUpTo(200).min(1, 'is required');

export const Way = oneOf(['text', 'mail', 'hand', 'app']);

/** What came of one announcement for one booked person. The announcement itself is one of the callsheet's messages. */
export const AnnouncementReceipt = DeliveryState.extend({
  ...recordFields,
  messageId: Id,
  bookingId: Id,
  /** `hand` is a text from a member's phone. */
  by: Way.optional(),
  acknowledgedAt: Instant.optional(),
  reply: ShortText.optional(),
});
export type AnnouncementReceipt = z.infer<typeof AnnouncementReceipt>;

export interface AnnouncementJob {
  shootId: string;
  receiptId: string;
  /** The announcement's id, which all its texts share. */
  textId: string;
}

export const announcementTextJob = textKind<AnnouncementJob>('announcement.text');
export const announcementMailJob = mailKind<AnnouncementJob>('announcement.mail');

export const announcementReceipts = defineCollection({
  scope: 'shoot',
  noun: 'announcement',
  schema: AnnouncementReceipt,
});
