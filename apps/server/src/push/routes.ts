import { ECDH } from 'node:crypto';
import { EVERYONE, PushClaims, PushTarget, Refusal, step, type WebPushSubscription } from '@shootday/core';
import { z } from 'zod';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { countUse, type Limit } from '../members/limits';
import type { App, Services } from '../services';
import { claim, release } from './claims';
import { registerDevice } from './devices';
import { sendExpoPush } from './expo-push';
import { sendWebPush, vapidKeys } from './web-push';

const TESTS: Limit = { name: 'push tests', max: 20, minutes: 10, message: 'That was too many tests.' };
const TEST = {
  id: 'test',
  title: 'Push works',
  body: 'Alerts reach this phone with the app closed.',
  path: 'settings',
};

function checkSubscription({ push }: Services, { endpoint, keys }: WebPushSubscription): void {
  if (!push?.isWebPushEndpoint(new URL(endpoint)))
    throw new Refusal('invalid', 'This browser’s push service is not one that the server knows.');
  try {
    ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url');
  } catch {
    throw new Refusal('invalid', 'The subscription’s p256dh must be a public key on P-256.');
  }
}

export function pushRoutes(app: App, services: Services): void {
  const { database } = services;
  const config = { access: EVERYONE };

  app.get(
    '/push/key',
    {
      config,
      schema: {
        summary: 'The key that a browser subscribes with. There is none if the server sends no push.',
        response: { 200: z.object({ publicKey: z.string().optional() }) },
      },
    },
    async () => ({ publicKey: services.push && vapidKeys(services.keys).publicKey }),
  );

  app.post(
    '/push/device',
    {
      config,
      schema: { summary: 'Pushes to this device for as long as it is signed in', returns: 204, body: PushTarget },
    },
    async ({ caller, body }) => {
      const { member, workspaceLog } = caller;
      if (body.subscription) checkSubscription(services, body.subscription);
      await registerDevice(database, caller, body);
      if (body.expoToken && body.expoToken !== member.pushToken)
        await workspaceLog.perform(member, step('member.setPushToken', { pushToken: body.expoToken }));
    },
  );

  app.post(
    '/push/claims',
    {
      config,
      schema: {
        summary: 'Says which messages this device shows itself, and learns which of them were pushed already',
        body: PushClaims,
        response: { 200: z.object({ pushed: z.array(z.string()) }) },
      },
    },
    async ({ caller: { signIn, workspaceLog }, body }) => {
      const device = { deviceId: signIn.id, workspaceId: workspaceLog.workspaceId };
      await release(database, signIn.id, body.release, 'device');
      const earlier = await Promise.all(
        body.claim.map(({ key, scheduled }) =>
          claim(database, signIn.id, key, 'device', {
            scheduled: scheduled ? { ...scheduled, ...device, key, claimedFor: scheduled.dueAt } : null,
          }),
        ),
      );
      return { pushed: body.claim.filter((_, index) => earlier[index] === 'server').map(({ key }) => key) };
    },
  );

  // Someone is waiting at the screen for the service's answer, so it does not queue.
  app.post(
    '/push/test',
    {
      config,
      schema: {
        summary: 'Pushes a test to this device',
        refuses: ['too_many'],
        response: { 200: z.object({ problem: z.string().optional().describe('Why it did not go.') }) },
      },
    },
    async ({ caller: { signIn, workspaceLog } }) => {
      const device = await database.pushDevices.findOne({ _id: signIn.id });
      if (!device) return { problem: 'This device is not registered for push.' };
      await countUse(services, TESTS, signIn.id);
      const { subscription, expoToken = '' } = device.target;
      const push = { deviceId: signIn.id, message: TEST, ttlSeconds: 60 };
      try {
        await (subscription
          ? sendWebPush(services, { ...push, subscription })
          : sendExpoPush(services, { ...push, expoToken }, workspaceLog));
        return {};
      } catch (error) {
        if (error instanceof DeliveryFailure) return { problem: error.reason };
        throw error;
      }
    },
  );
}
