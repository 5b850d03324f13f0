import { z } from 'zod';
import { mailKind } from '../actions/jobs';
import { defineCollection } from '../records/collection';
import { Email, Id, Instant, Name, oneOf, recordFields, ShortText, textUpTo, wholeNumber } from '../records/fields';
import { Call } from './call';

/** What one person was last sent, and what came of it. */
export const CallsheetSend = z.object({
  ...recordFields,
  bookingId: Id,
  /** For when their booking is removed, and so leaves every device. */
  personName: Name.optional(),
  revision: z.int(),
  /** The revision that had reached them before, so that they are told what changed. */
  previousRevision: z.int().optional(),
  /** The member who sent it, and gets any reply. */
  sentBy: Id.optional(),
  to: Email.optional(),
  call: Call,
  /** The call that this one replaced, until they answer. */
  previousCall: Call.optional(),
  /** Rises when the calendar entry changes. */
  sequence: z.int(),
  /** Rises when the address is corrected, which ends the link that went to the wrong one. */
  generation: z.int(),
  /** The mail that has yet to go. A job for any other has been replaced, or has run already. */
  waitingMail: Id.optional(),
  waitingReminder: Id.optional(),
  /** Why a mail that is still being tried has not gone yet. */
  holdUp: ShortText.optional(),
  /** The id of the mail that failed or was held up. Its message still goes with a second try. */
  unsentMail: Id.optional(),
  /** Its mail was not sent, because it was out of date when its turn came. */
  mailStopped: z.literal(true).optional(),
  sentAt: Instant.optional(),
  /** They were taken off the day, and the last mail says so. */
  cancelledAt: Instant.optional(),
  failure: ShortText.optional(),
  lastRemindedAt: Instant.optional(),
  openedAt: Instant.optional(),
  confirmedAt: Instant.optional(),
  /** The member who took the confirmation by phone. */
  confirmedBy: Id.optional(),
  declinedAt: Instant.optional(),
  lateMinutes: z.int().optional(),
  message: ShortText.optional(),
});
export type CallsheetSend = z.infer<typeof CallsheetSend>;

export const NO_ANSWER = {
  confirmedAt: undefined,
  confirmedBy: undefined,
  declinedAt: undefined,
  lateMinutes: undefined,
  message: undefined,
} satisfies Partial<CallsheetSend>;

/** They must answer afresh, except that "can't make it" stands until they or staff change it. */
export function answerAfterChange({ declinedAt, message }: CallsheetSend): Partial<CallsheetSend> {
  return { ...NO_ANSWER, ...(declinedAt && { declinedAt, message }) };
}

export function withMailStopped({ waitingMail, waitingReminder, holdUp: _, ...send }: CallsheetSend): CallsheetSend {
  return { ...send, ...(waitingMail && { mailStopped: true }), ...(waitingReminder && { lastRemindedAt: undefined }) };
}

export const CallAnswer = z.object({
  answer: oneOf(['confirm', 'late', 'decline']),
  saw: Id.describe('The key of the call that the page showed.'),
  minutes: wholeNumber(1, 720).optional(),
  message: textUpTo(280).optional(),
});

export interface CallMail {
  shootId: string;
  sendId: string;
  mailId: string;
}

export const callMailJob = mailKind<CallMail>('callsheet.mail');

export const callsheetTestJob = mailKind<{ shootId: string; memberId: string; message?: string }>('callsheet.test');

export const callsheetSends = defineCollection({ scope: 'shoot', noun: 'callsheet', schema: CallsheetSend });
