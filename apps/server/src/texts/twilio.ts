import { createHmac } from 'node:crypto';
import { TEXTS_STOPPED } from '@shootday/core';
import { z } from 'zod';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { callProvider, NO_ANSWER, type ProviderReply } from '../deliveries/provider-http';
import {
  OPTED_OUT,
  requireSignature,
  type SmsAccount,
  type SmsEvent,
  type SmsProvider,
  splitAccount,
} from './sms-provider';

const UNSUBSCRIBED = 21610;
// The fault lies with this number or this text. Any other is the account's, and the text waits until it is put right.
const LASTING = [21211, 21214, 21217, 21265, 21266, 21268, 21408, 21608, 21612, 21614, 21617, 21635];

// A status report carries only the code.
const REASONS: Record<string, string> = {
  [UNSUBSCRIBED]: TEXTS_STOPPED,
  30001: 'Twilio’s queue was full.',
  30003: 'The phone is off or out of reach.',
  30004: 'The number blocks these texts.',
  30005: 'There is no such number.',
  30006: 'It is a landline, or its carrier takes no texts.',
  30007: 'The carrier filtered it out.',
  30034: 'The sender is not registered for texts in the US.',
  30036: 'It waited too long in Twilio’s queue.',
};

const Fault = z.object({ code: z.number(), message: z.string() });

function failureOf({ status, body }: ProviderReply): DeliveryFailure {
  const { code = status, message = `It answered ${status}.` } = Fault.safeParse(body).data ?? {};
  if (code === UNSUBSCRIBED) return new DeliveryFailure(OPTED_OUT, message, true);
  return new DeliveryFailure(status >= 500 ? NO_ANSWER : String(code), `Twilio: ${message}`, LASTING.includes(code));
}

function eventOf(deliveryId: string | null, fields: Record<string, string>): SmsEvent | undefined {
  const {
    MessageSid: messageId = '',
    From: from = '',
    Body: body = '',
    MessageStatus: status,
    ErrorCode: code = 'none',
  } = fields;
  if (!deliveryId) return { messageId, from, body };
  if (status === 'sent' || status === 'delivered') return { deliveryId, state: { status } };
  if (status !== 'failed' && status !== 'undelivered') return undefined;
  return {
    deliveryId,
    state: { status: 'failed', reason: REASONS[code] ?? `It was not delivered (Twilio’s code: ${code}).` },
  };
}

/** `from` is one of the account's numbers, or the id of a messaging service. */
export function twilio({ url, from, eventsUrl, timeout }: SmsAccount & { from: string }): SmsProvider {
  const { base, user, password, headers } = splitAccount(url);
  const account = `${base}/2010-04-01/Accounts/${user}`;
  return {
    async send({ id, to, body, validSeconds }) {
      const form = new URLSearchParams({
        [/^MG[0-9a-f]{32}$/.test(from) ? 'MessagingServiceSid' : 'From']: from,
        To: to,
        Body: body,
        ValidityPeriod: String(validSeconds),
        ...(eventsUrl && { StatusCallback: `${eventsUrl}?id=${id}` }),
      });
      const reply = await callProvider('Twilio', `${account}/Messages.json`, { headers, timeout, body: form });
      if (!reply.ok) throw failureOf(reply);
    },

    hear({ query, headers: given, body }) {
      const fields = new URLSearchParams(body);
      fields.sort();
      const signed = `${eventsUrl}${query}${[...fields].flat().join('')}`;
      requireSignature(given['x-twilio-signature'], createHmac('sha1', password).update(signed).digest('base64'));
      return eventOf(new URLSearchParams(query).get('id'), Object.fromEntries(fields));
    },

    async verify() {
      const reply = await callProvider('Twilio', `${account}.json`, { method: 'get', headers, timeout });
      if (!reply.ok) throw failureOf(reply);
      const { status, type } = z.object({ status: z.string(), type: z.string() }).parse(reply.body);
      if (status !== 'active') throw new Error(`The Twilio account is ${status}.`);
      return [
        'Twilio accepts the account.',
        type === 'Trial' && 'It is a trial, which texts only verified numbers.',
        eventsUrl
          ? `For replies, set the number’s webhook to ${eventsUrl}`
          : 'Reports and replies need a public PUBLIC_URL.',
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
