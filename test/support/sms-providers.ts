import { createHmac, randomUUID } from 'node:crypto';
import { androidGateway, twilio } from '@shootday/server';
import { tellWorkspacesOfProvider } from '../../apps/server/src/texts/start-up';
import { startLoopback } from './loopback';

export const ACCOUNT = `AC${'1'.repeat(32)}`;
export const SECRET = 'se:cr/et';
const SIGNING_KEY = 'signing-key';

/** Each answers and calls back as its maker's docs and source say. `take` keeps a text that it has accepted. */
const MAKERS = {
  Twilio(standIn, take) {
    function post(url, fields, key = SECRET) {
      const signed = Object.keys(fields)
        .sort()
        .reduce((text, name) => text + name + fields[name], url);
      const headers = { 'x-twilio-signature': createHmac('sha1', key).update(signed).digest('base64') };
      return fetch(url, { method: 'POST', headers, body: new URLSearchParams(fields) });
    }
    return {
      adapter: (account) => twilio({ ...account, from: '+12135550199' }),
      badNumber: [400, { code: 21211, message: "Invalid 'To' Phone Number", status: 400 }],
      tooMany: [429, { code: 20429, message: 'Too Many Requests', status: 429 }],
      answer({ url }, bytes) {
        if (url === `/2010-04-01/Accounts/${ACCOUNT}.json`) return [200, { status: 'active', type: 'Full' }];
        if (url !== `/2010-04-01/Accounts/${ACCOUNT}/Messages.json`)
          return [404, { code: 20404, message: 'Not found' }];
        const { To, From, Body, StatusCallback, ValidityPeriod } = Object.fromEntries(
          new URLSearchParams(String(bytes)),
        );
        if (!/^\+\d+$/.test(To)) return standIn.badNumber;
        if (!From || !Body || ValidityPeriod > 36_000) return [400, { code: 21603, message: 'A field is wrong' }];
        const sid = `SM${randomUUID().replaceAll('-', '')}`;
        return take({ to: To, body: Body, sid, StatusCallback }) ?? [201, { sid, status: 'queued' }];
      },
      report: ({ sid, to, StatusCallback }, status, key) =>
        post(
          StatusCallback,
          {
            To: to,
            MessageSid: sid,
            ...(status === 'failed' ? { MessageStatus: 'undelivered', ErrorCode: '30003' } : { MessageStatus: status }),
          },
          key,
        ),
      reply: (From, Body, MessageSid = randomUUID(), key = undefined) =>
        post(standIn.eventsUrl, { From, Body, MessageSid, SmsStatus: 'received' }, key),
    };
  },

  'the Android gateway'(standIn, take) {
    const webhooks = new Map();
    function post(event, payload, key = SIGNING_KEY, id = randomUUID()) {
      const [body, timestamp] = [
        JSON.stringify({ id, deviceId: 'phone', event, payload }),
        String(Math.floor(Date.now() / 1000)),
      ];
      const signature = createHmac('sha256', key)
        .update(body + timestamp)
        .digest('hex');
      const headers = { 'content-type': 'application/json', 'x-timestamp': timestamp, 'x-signature': signature };
      return webhooks.has(event) && fetch(webhooks.get(event), { method: 'POST', headers, body });
    }
    return {
      adapter: (account) => androidGateway({ ...account, signingKey: SIGNING_KEY }),
      badNumber: [400, { message: 'Invalid phone number' }],
      tooMany: [429, { message: 'Too Many Requests' }],
      answer({ method, url }, bytes) {
        if (method === 'GET') return [url === '/webhooks' ? 200 : 404, []];
        const { id, phoneNumbers, textMessage, event, url: target } = JSON.parse(bytes);
        if (url === '/webhooks') return webhooks.set(event, target) && [201, { id }];
        if (url !== '/message') return [404];
        if (standIn.texts.some((text) => text.id === id))
          return [409, { message: 'Message with the same ID already exists' }];
        return take({ id, to: phoneNumbers[0], body: textMessage.text }) ?? [202, { id, state: 'Pending' }];
      },
      report: ({ id, to }, status, key) =>
        post(`sms:${status}`, { messageId: id, phoneNumber: to, reason: 'The phone is off' }, key),
      reply: (from, message, id, key) =>
        post('sms:received', { messageId: 'abc', message, phoneNumber: from.replace('+1', '') }, key, id),
    };
  },
};
export const PROVIDERS = Object.keys(MAKERS);

/**
 * A text provider on loopback. `refuse(request)` may give a reply in place of taking a text, and
 * `afterTaking(text)` one in place of saying that it was taken.
 */
export async function startSmsStandIn(siteUrl, name = 'Twilio') {
  const standIn = {
    texts: [],
    refuse: () => undefined,
    afterTaking: () => undefined,
    eventsUrl: `${siteUrl}/texts/events`,
  };
  Object.assign(
    standIn,
    MAKERS[name](standIn, (text) => standIn.texts.push(text) && standIn.afterTaking(text)),
  );
  const { url, close } = await startLoopback((request, bytes) => {
    if (request.headers.authorization !== `Basic ${btoa(`${ACCOUNT}:${SECRET}`)}`)
      return [401, { code: 20003, message: 'Authenticate' }];
    return standIn.refuse(String(bytes)) || standIn.answer(request, bytes);
  });
  const accountUrl = (password = SECRET) => url.replace('//', `//${ACCOUNT}:${encodeURIComponent(password)}@`);
  return Object.assign(standIn, { close, accountUrl });
}

/** Gives a site that provider. */
export async function startSmsProvider(site, name) {
  const standIn = await startSmsStandIn(site.url, name);
  Object.assign(standIn, {
    async connect({ password, timeout } = {}) {
      const sms = standIn.adapter({ url: standIn.accountUrl(password), eventsUrl: standIn.eventsUrl, timeout });
      site.options.sms = sms;
      site.server.services.sms = sms;
      await tellWorkspacesOfProvider(site.server.services);
      return sms;
    },
    /** The texts so far, once the jobs that are due have run. */
    sent: () => site.server.jobs.drain().then(() => standIn.texts),
    latestTo: async (number) => (await standIn.sent()).findLast(({ to }) => to === number),
  });
  await (await standIn.connect()).listen?.();
  return standIn;
}
