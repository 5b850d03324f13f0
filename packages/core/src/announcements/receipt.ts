import { z } from 'zod';
import { mailKind, textKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { defineCollection } from '../records/collection';
import { Id, Instant, oneOf, recordFields, ShortText, textUpTo } from '../records/fields';
import { HOUR } from '../time';

export const AnnouncementText = textUpTo(200).min(1, 'is required');

export const ANNOUNCEMENT_FRESH_MS = 6 * HOUR;

export const AnnouncementChannel = oneOf(['text', 'mail', 'hand', 'app']);

/** What came of one announcement for one booked person. The announcement itself is one of the callsheet's messages. */
export const AnnouncementReceipt = DeliveryState.extend({
  ...recordFields,
  messageId: Id,
  bookingId: Id,
  /** `hand` is a text from a member's phone. */
  by: AnnouncementChannel.optional(),
  acknowledgedAt: Instant.optional(),
  reply: ShortText.optional(),
  /** It went to an address that has since been corrected, so its link and any reply are a stranger's. */
  misaddressed: z.literal(true).optional(),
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
