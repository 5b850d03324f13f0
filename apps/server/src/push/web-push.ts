import { createECDH, createHash } from 'node:crypto';
import { HOUR, type WebPushSubscription } from '@shootday/core';
import { LRUCache } from 'lru-cache';
import { encrypt, getVapidHeaders } from 'web-push';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { callProvider } from '../deliveries/provider-http';
import type { DeliveryOutcome } from '../jobs/job-handler';
import type { Keys } from '../members/keys';
import type { Services } from '../services';
import type { Push } from './push-services';

export interface WebPush extends Push {
  subscription: WebPushSubscription;
}

const ENCODING = 'aes128gcm';
const SUBSCRIPTION_ENDED = [404, 410];
// Apple refuses a token whose contact is at localhost.
const CONTACT_WITHOUT_HTTPS = 'mailto:shootday@example.com';

/** The key pair follows from the installation's secret, so there is none to make, set or back up. */
export function vapidKeys(keys: Keys): { publicKey: string; privateKey: string } {
  const [curve, secret] = [createECDH('prime256v1'), keys.for('web push')];
  curve.setPrivateKey(secret);
  return { publicKey: curve.getPublicKey('base64url'), privateKey: secret.toString('base64url') };
}

// Apple wants a token reused for an hour at least. One lasts for twelve.
const tokens = new LRUCache<string, string>({ max: 100, ttl: 2 * HOUR });

function authorization({ keys, publicUrl }: Services, audience: string): string {
  const { publicKey, privateKey } = vapidKeys(keys);
  const contact = publicUrl.startsWith('https:') ? publicUrl : CONTACT_WITHOUT_HTTPS;
  const name = [publicKey, audience, contact].join(' ');
  const token = tokens.get(name) ?? getVapidHeaders(audience, contact, publicKey, privateKey, ENCODING).Authorization;
  tokens.set(name, token, { noUpdateTTL: true });
  return token;
}

export async function sendWebPush(services: Services, push: WebPush): Promise<DeliveryOutcome> {
  const { deviceId, message, ttlSeconds, subscription } = push;
  const { endpoint, keys } = subscription;
  const url = new URL(endpoint);
  if (!services.push?.isWebPushEndpoint(url))
    throw new DeliveryFailure('endpoint', 'This browser’s push service is not one that the server knows.', true);
  const { ok, status } = await callProvider('The browser’s push service', endpoint, {
    timeout: services.push.timeout,
    headers: {
      authorization: authorization(services, url.origin),
      'content-encoding': ENCODING,
      'content-type': 'application/octet-stream',
      ttl: String(ttlSeconds),
      urgency: 'high',
      topic: createHash('sha256').update(message.id).digest('hex').slice(0, 32),
    },
    body: new Uint8Array(encrypt(keys.p256dh, keys.auth, JSON.stringify(message), ENCODING).cipherText),
  });
  if (ok) return { status: 'sent' };
  if (SUBSCRIPTION_ENDED.includes(status))
    await services.database.pushDevices.deleteOne({ _id: deviceId, address: endpoint });
  const refused = status < 500 && status !== 429;
  throw new DeliveryFailure(String(status), `The browser’s push service answered ${status}.`, refused);
}
