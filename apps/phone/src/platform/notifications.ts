import type { AlertChange, PhoneMessage } from '@shootday/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './notifier';
import { readPreference, savePreference } from './preferences';

const channelId = 'silent';
const ASKED = 'asked-for-notifications';
const CHANGES = 'alert-changes';
const CHANGES_KEPT = 20;

/** The time that the app gave an alert, and how far the phone's clock was ahead of the server's. */
type Timing = Record<'claimedFor' | 'clockAhead', number>;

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
  { id, title, body, path }: PhoneMessage,
  trigger: Notifications.NotificationTriggerInput,
  timing?: Timing,
): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: needsSound(), data: { path, ...timing } },
    trigger,
  });
}

function scheduleFor(dueAt: number, message: PhoneMessage, timing: Timing): Promise<void> {
  const date = dueAt + timing.clockAhead;
  return schedule(message, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }, timing);
}

const readChanges = (): AlertChange[] => JSON.parse(readPreference(CHANGES) ?? '[]');

function saveChange(id: string, change?: AlertChange): void {
  const others = readChanges().filter((each) => each.id !== id);
  savePreference(CHANGES, JSON.stringify(others.concat(change ?? []).slice(-CHANGES_KEPT)));
}

export async function changeAlert(change: AlertChange): Promise<void> {
  const { id, claimedFor, to } = change;
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const { title, data } = scheduled.find(({ identifier }) => identifier === id)?.content ?? {};
  // The app may have woken and moved the alert while this push was on its way.
  if (data?.claimedFor !== claimedFor) return;
  const timing = { claimedFor, clockAhead: Number(data.clockAhead) };
  if (to) await scheduleFor(to.dueAt, { id, title: title ?? '', body: to.body, path: String(data.path) }, timing);
  else await Notifications.cancelScheduledNotificationAsync(id);
  saveChange(id, change);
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
    schedule: (alert, delay) =>
      scheduleFor(alert.dueAt, alert, { claimedFor: alert.dueAt, clockAhead: Date.now() + delay - alert.dueAt }),
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      saveChange(id, undefined);
    },
    changeOf: (id) => readChanges().find((each) => each.id === id),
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
