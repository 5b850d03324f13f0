import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Message, Notifier } from './notifier';

const channelId = 'silent';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// On Android the channel decides the sound, and the permission is asked for only once a channel exists.
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'On set',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  });
}

async function schedule(
  { id, title, body, path }: Message,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: false, data: { path } },
    trigger,
  });
}

export const notifier: Notifier = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,
  async requestPermission() {
    await openChannel();
    return (
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowBadge: true, allowSound: false } })
    ).status;
  },
  raise: (message) => schedule(message, Platform.OS === 'android' ? { channelId } : null),
  later: {
    schedule: (message, delay) =>
      schedule(message, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: Date.now() + delay, channelId }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  },
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    // The tap may be what started the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
