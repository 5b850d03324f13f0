import type { PhoneMessage } from '@shootday/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './notifier';
import { readPreference, savePreference } from './preferences';

const channelId = 'silent';
const ASKED = 'asked-for-notifications';

// Android shows no banner for a notification without a sound. From Android 8, the channel keeps one with a sound quiet.
const needsSound = (): boolean => Platform.OS === 'android' && Platform.Version >= 26;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: needsSound(),
    shouldSetBadge: false,
  }),
});

// On Android the channel decides the sound, and the permission is asked for only once a channel exists.
export async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'On set',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  });
}

async function schedule(
  { id, title, body, path, dueAt }: PhoneMessage & { dueAt?: number },
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: needsSound(), data: { path, dueAt } },
    trigger,
  });
}

export const notifier: Notifier = {
  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // From Android 13 a fresh install reports "denied", so the app remembers whether it has asked.
    return !granted && canAskAgain && !readPreference(ASKED) ? 'undetermined' : status;
  },
  async requestPermission() {
    await openChannel();
    const ios = { allowAlert: true, allowBadge: true, allowSound: false };
    const { status } = await Notifications.requestPermissionsAsync({ ios });
    savePreference(ASKED, 'yes');
    return status;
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
