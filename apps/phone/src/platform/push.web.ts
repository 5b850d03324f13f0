import { WebPushSubscription } from '@shootday/core';
import { inIosBrowserTab } from './device';
import type { PushService } from './notifier';

function obstacle(): string | undefined {
  if (!isSecureContext) return 'It needs the server to have an https:// address.';
  if (inIosBrowserTab) return 'Add Shootday to your home screen, and open it from there.';
  return 'PushManager' in window ? undefined : 'This browser has no push.';
}

async function unsubscribe(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await (await registration?.pushManager?.getSubscription())?.unsubscribe();
}

export const pushService: PushService = {
  obstacle: obstacle(),
  async subscribe(applicationServerKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const options = { userVisibleOnly: true, applicationServerKey };
    const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
      // The browser is subscribed with another key, as it is once the server has new keys.
      if (error.name !== 'InvalidStateError') throw error;
      await unsubscribe();
      return pushManager.subscribe(options);
    });
    return { subscription: WebPushSubscription.parse(subscription.toJSON()) };
  },
  unsubscribe,
};
