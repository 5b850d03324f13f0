import { z } from 'zod';
import { textUpTo } from '../records/fields';

/** What a phone shows outside the app, whether the app raises it or the server pushes it. */
export interface PhoneMessage {
  /** A second message with the same id takes the first one's place. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path within the app. */
  path: string;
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
const ClaimKeys = z.array(textUpTo(500)).max(MAX_PUSH_CLAIMS, `must be at most ${MAX_PUSH_CLAIMS}`).default([]);

/** A device and the server can both show a message. Whichever claims its key first does. */
export const PushClaims = z.object({
  claim: ClaimKeys.describe('The messages that this device shows itself.'),
  release: ClaimKeys.describe('Those that it had claimed, and will not show after all.'),
});
