import { getExpoPushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { openChannel } from './notifications';
import type { PushService } from './notifier';

export const pushService: PushService = {
  /** It rejects on a build that has no Expo project, or no APNs or FCM credentials. */
  async subscribe() {
    // Android drops a push for a channel that does not exist.
    await openChannel();
    return { expoToken: (await getExpoPushTokenAsync()).data };
  },
  unsubscribe: () => unregisterForNotificationsAsync(),
};
