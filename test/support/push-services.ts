import { createDecipheriv, createECDH, createPublicKey, hkdfSync, randomBytes, randomUUID, verify } from 'node:crypto';
import { startLoopback } from './loopback';

/** As a browser does, by RFC 8291 and RFC 8188. */
function decrypt({ curve, auth }, bytes) {
  const [salt, senderKey, sealed] = [bytes.subarray(0, 16), bytes.subarray(21, 86), bytes.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), curve.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync('sha256', curve.computeSecret(senderKey), auth, info, 32));
  const derive = (what, length) => Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${what}\0`, length));
  const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  cipher.setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/** By RFC 8292: signed with the key that the browser subscribed with, for this service, and for a day at most. */
function isAuthorized(header, serverKey, audience) {
  const [, signed, seal, key] = /^vapid t=(\S+)\.([\w-]+), ?k=(\S+)$/.exec(header) ?? [];
  if (key !== serverKey) return false;
  const point = Buffer.from(key, 'base64url');
  const jwk = { kty: 'EC', crv: 'P-256', x: point.toString('base64url', 1, 33), y: point.toString('base64url', 33) };
  const signer = { key: createPublicKey({ key: jwk, format: 'jwk' }), dsaEncoding: 'ieee-p1363' };
  const { aud, exp, sub } = JSON.parse(Buffer.from(signed.split('.')[1], 'base64url'));
  const lasts = exp - Date.now() / 1000;
  const claimsHold = aud === audience && lasts > 0 && lasts <= 86_400 && /^(mailto|https):/.test(sub);
  return claimsHold && verify('sha256', Buffer.from(signed), signer, Buffer.from(seal, 'base64url'));
}

/** A Web Push service and Expo's, on loopback. Set `fault` to a function that gives a reply in place of the usual. */
export async function startPushServices() {
  const browsers = new Map();
  const standIn = { pushes: [], requests: [], unregistered: new Set(), fault: () => undefined };
  const gone = { status: 'error', message: 'Not a recipient', details: { error: 'DeviceNotRegistered' } };

  function webPush({ url: path, headers }, bytes) {
    const browser = browsers.get(path);
    if (!browser) return [404];
    if (!isAuthorized(headers.authorization, browser.serverKey, url)) return [403];
    if (!/^\d+$/.test(headers.ttl) || !/^[\w-]{1,32}$/.test(headers.topic)) return [400];
    if (headers['content-encoding'] !== 'aes128gcm') return [415];
    if (bytes.length > 4096) return [413];
    standIn.pushes.push({ ...decrypt(browser, bytes), to: browser.name, ttl: Number(headers.ttl) });
    return [201];
  }

  const ticketed = [];
  function ticket(message) {
    if (standIn.unregistered.has(message.to)) return gone;
    standIn.pushes.push(message);
    return { status: 'ok', id: String(ticketed.push(message.to) - 1) };
  }
  const receipt = (id) => [id, standIn.unregistered.has(ticketed[id]) ? gone : { status: 'ok' }];

  const { url, close } = await startLoopback(async (request, bytes) => {
    standIn.requests.push(request);
    const fault = await standIn.fault(request);
    if (fault) return fault;
    if (request.url === '/expo/send') return [200, { data: JSON.parse(bytes).map(ticket) }];
    if (request.url === '/expo/getReceipts')
      return [200, { data: Object.fromEntries(JSON.parse(bytes).ids.map(receipt)) }];
    return webPush(request, bytes);
  });

  return Object.assign(standIn, {
    url,
    close,
    /** The server's `push` option. */
    services: { isWebPushEndpoint: ({ origin }) => origin === url, expoUrl: `${url}/expo` },
    /** What a browser's `pushManager.subscribe` would give. */
    subscription(serverKey, name) {
      const [path, curve, auth] = [`/push/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      browsers.set(path, { name, curve, auth, serverKey });
      return {
        endpoint: url + path,
        keys: { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') },
      };
    },
    subscribe: async (site, who, name = who) =>
      standIn.subscription((await site.call(who, 'GET', '/push/key')).body.publicKey, name),
    async register(site, who, name) {
      const subscription = await standIn.subscribe(site, who, name);
      await site.call(who, 'POST', '/push/device', { subscription });
      return subscription;
    },
  });
}
