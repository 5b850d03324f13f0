import { z } from 'zod';
import { mailKind, textKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { defineCollection } from '../records/collection';
import {
  Email,
  Id,
  Instant,
  Name,
  oneOf,
  Phone,
  recordFields,
  ShortText,
  textUpTo,
  wholeNumber,
} from '../records/fields';
import { Call } from './call';

const CallText = DeliveryState.extend({
  /** A job for any other has been replaced. */
  id: Id,
  queuedAt: Instant,
  reminder: z.literal(true).optional(),
  /** The message that goes with it, if its send had one. */
  messageId: Id.optional(),
  /** It goes from a member's phone. */
  byHand: z.literal(true).optional(),
  textedBy: Id.optional(),
});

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
  /** The number that texts go to, as it was typed. */
  textTo: Phone.optional(),
  text: CallText.optional(),
  /** Their last answer to a text, other than a yes. */
  reply: ShortText.optional(),
  textsStopped: z.literal(true).optional(),
  call: Call,
  /** Those that went to them and not to everyone. */
  attachmentIds: z.array(Id).optional(),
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

export function withTextStopped(send: CallsheetSend): CallsheetSend {
  if (send.text?.status !== 'waiting') return send;
  return { ...send, text: undefined, ...(!send.text.reminder && { mailStopped: true }) };
}

/** They have opened their page or answered since, so it no longer matters whether the text arrives. */
function isHeardFromSinceText({ text, openedAt, confirmedAt, declinedAt }: CallsheetSend): boolean {
  return [openedAt, confirmedAt, declinedAt].some((at) => at && text && at > text.queuedAt);
}

export function textFailure(send: CallsheetSend): string | undefined {
  return send.text?.status === 'failed' && !isHeardFromSinceText(send) ? send.text.reason : undefined;
}

export function awaitsHandText(send: CallsheetSend): boolean {
  return send.text?.status === 'waiting' && send.text.byHand === true && !isHeardFromSinceText(send);
}

/** The server has yet to send their mail or text. A reminder does not count. */
export function isOnItsWay({ waitingMail, text }: CallsheetSend): boolean {
  return waitingMail !== undefined || (text?.status === 'waiting' && !text.byHand && !text.reminder);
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

/** `saw` and `generation` tell whether a reply is to the call that stands, and from the right number. */
export const callTextJob = textKind<{
  shootId: string;
  sendId: string;
  textId: string;
  saw: string;
  generation: number;
}>('callsheet.text');

export const callsheetTestJob = mailKind<{ shootId: string; memberId: string; message?: string }>('callsheet.test');

export const callsheetSends = defineCollection({ scope: 'shoot', noun: 'callsheet', schema: CallsheetSend });
