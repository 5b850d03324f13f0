import { z } from 'zod';
import { Id, textUpTo } from '../records/fields';

/** What a phone shows outside the app, whether the app raises it or the server pushes it. */
export interface PhoneMessage {
  /** A second message with the same id takes the first one's place. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path within the app. */
  path: string;
  /** Its time is known beforehand, so a native app may have scheduled it too. */
  scheduledAhead?: true;
}

function base64UrlOf(bytes: number): z.ZodString {
  return textUpTo(200).regex(
    new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}=*$`),
    `must be ${bytes} bytes in base64url`,
  );
}

export const WebPushSubscription = z.object({
  endpoint: z.url('must be a URL').max(2000, 'must be at most 2000 characters'),
  keys: z.object({ p256dh: base64UrlOf(65), auth: base64UrlOf(16) }),
});
export type WebPushSubscription = z.infer<typeof WebPushSubscription>;

/** Where one device takes its pushes. */
export const PushTarget = z
  .object({
    subscription: WebPushSubscription.optional().describe('A browser’s.'),
    expoToken: textUpTo(200)
      .regex(/^Expo(nent)?PushToken\[.+\]$/, 'must be an Expo push token')
      .optional(),
  })
  .refine(({ subscription, expoToken }) => !subscription !== !expoToken, 'Give a subscription or an expoToken');
export type PushTarget = z.infer<typeof PushTarget>;

export const MAX_PUSH_CLAIMS = 100;
const TOO_MANY_CLAIMS = `must be at most ${MAX_PUSH_CLAIMS}`;
const ClaimKey = textUpTo(500);

const PushClaim = z.object({
  key: ClaimKey,
  scheduled: z
    .object({ shootId: Id, dueAt: z.number().describe('In milliseconds since 1970.') })
    .optional()
    .describe('For an alert that the phone shows later. The server moves or cancels it as the day changes.'),
});
export type PushClaim = z.infer<typeof PushClaim>;

/** Moves or cancels the alert that a sleeping app had scheduled for `claimedFor`. Its push shows nothing. */
export interface AlertChange {
  id: string;
  claimedFor: number;
  /** Nothing, to cancel it. */
  to?: { dueAt: number; body: string };
}

/** A device and the server can both show a message. Whichever claims its key first does. */
export const PushClaims = z.object({
  claim: z
    .array(PushClaim)
    .max(MAX_PUSH_CLAIMS, TOO_MANY_CLAIMS)
    .default([])
    .describe('The messages that this device shows itself.'),
  release: z
    .array(ClaimKey)
    .max(MAX_PUSH_CLAIMS, TOO_MANY_CLAIMS)
    .default([])
    .describe('Those that it had claimed, and will not show after all.'),
});
