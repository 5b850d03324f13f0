import { Platform } from 'react-native';

/** expo-notifications, answering as its native source does on iOS and on Android 13 and later. */
export function notificationSystem(state) {
  let handler;
  const channels = new Map();

  // Android gives "denied" whenever notifications are off, as they are on a fresh install, and allows a second asking.
  function permission() {
    const { asked, allows } = state;
    const granted = asked > 0 && allows;
    const status = granted ? 'granted' : asked === 0 && Platform.OS === 'ios' ? 'undetermined' : 'denied';
    return { status, granted, canAskAgain: granted || asked < (Platform.OS === 'ios' ? 1 : 2) };
  }

  // On Android, one with no sound is made silent, which also takes its banner. Any other sounds as its channel does.
  async function presented(request) {
    const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification();
    const wantsSound = shouldPlaySound && request.content.sound !== false;
    const shown = permission().granted && shouldShowBanner;
    if (Platform.OS === 'ios') return { ...request, banner: shown, audible: wantsSound };
    const channel = Platform.Version >= 26 ? channels.get(request.trigger?.channelId) : undefined;
    return { ...request, banner: shown && wantsSound, audible: wantsSound && channel?.sound !== null };
  }

  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler(given) {
      handler = given;
    },
    setNotificationChannelAsync: jest.fn(async (id, channel) => void channels.set(id, channel)),
    setBadgeCountAsync: jest.fn(async () => true),
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      state.asked += 1;
      return permission();
    },
    getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
    unregisterForNotificationsAsync: async () => undefined,
    async scheduleNotificationAsync(request) {
      const notification = await presented(request);
      if (request.trigger?.date) state.scheduled.set(request.identifier, notification);
      else state.raised.push(notification);
    },
    getAllScheduledNotificationsAsync: async () => [...state.scheduled.values()],
    async registerTaskAsync(name) {
      state.push = (data) =>
        state.tasks.get(name)({ data: { notification: null, data: { dataString: JSON.stringify(data) } } });
    },
    cancelScheduledNotificationAsync: async (identifier) => state.scheduled.delete(identifier),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
}
