import { createHmac } from 'node:crypto';
import { notAllowed } from '@shootday/core';
import { z } from 'zod';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { callProvider, NO_ANSWER } from '../deliveries/provider-http';
import { requireSignature, type SmsAccount, type SmsEvent, type SmsProvider, splitAccount } from './sms-provider';

const NAME = 'The gateway phone';
const HAS_IT_ALREADY = 409;
const EVENTS = ['sms:received', 'sms:delivered', 'sms:failed'] as const;

const Webhook = z.object({
  id: z.string(),
  event: z.enum(EVENTS),
  payload: z.object({
    messageId: z.string(),
    // Later versions of the app say `sender`.
    phoneNumber: z.string().nullish(),
    sender: z.string().nullish(),
    message: z.string().nullish(),
    reason: z.string().nullish(),
  }),
});

function eventOf({ id, event, payload }: z.infer<typeof Webhook>): SmsEvent {
  const { messageId: deliveryId, sender, phoneNumber, message, reason } = payload;
  if (event === 'sms:received') return { messageId: id, from: sender ?? phoneNumber ?? '', body: message ?? '' };
  if (event === 'sms:delivered') return { deliveryId, state: { status: 'delivered' } };
  return { deliveryId, state: { status: 'failed', reason: `${NAME}: ${reason ?? 'It was not delivered.'}` } };
}

/** A spare phone that runs "SMS Gateway for Android", reached directly or through that app's relay. */
export function androidGateway({
  url,
  eventsUrl,
  signingKey,
  timeout,
}: SmsAccount & { signingKey?: string }): SmsProvider {
  const { base, headers } = splitAccount(url);
  const hears = Boolean(eventsUrl && signingKey);

  async function call(path: string, json?: object): Promise<void> {
    const { ok, status, body } = await callProvider(NAME, `${base}/${path}`, {
      method: json ? 'post' : 'get',
      json,
      headers,
      timeout,
    });
    if (ok || status === HAS_IT_ALREADY) return;
    const { message = `It answered ${status}.` } = z.object({ message: z.string() }).safeParse(body).data ?? {};
    throw new DeliveryFailure(status >= 500 ? NO_ANSWER : String(status), `${NAME}: ${message}`, status === 400);
  }

  return {
    send: ({ id, to, body, validSeconds }) =>
      call('message', {
        id,
        phoneNumbers: [to],
        textMessage: { text: body },
        ttl: validSeconds,
        withDeliveryReport: true,
      }),

    hear({ headers: given, body }) {
      if (!signingKey) throw notAllowed();
      requireSignature(
        given['x-signature'],
        createHmac('sha256', signingKey)
          .update(body + given['x-timestamp'])
          .digest('hex'),
      );
      const webhook = Webhook.safeParse(JSON.parse(body)).data;
      return webhook && eventOf(webhook);
    },

    async listen() {
      // A webhook replaces the one that has its id.
      if (hears)
        for (const event of EVENTS) await call('webhooks', { id: `shootday-${event.slice(4)}`, event, url: eventsUrl });
    },

    async verify() {
      await call('webhooks');
      return `${NAME} accepts the account${hears ? '' : '. Reports and replies need SMS_SIGNING_KEY and an https:// PUBLIC_URL.'}`;
    },
  };
}
