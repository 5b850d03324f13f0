import { getDevicePushTokenAsync, getPermissionsAsync } from 'expo-notifications';

/** It rejects on a build that has no APNs or FCM credentials. */
export async function pushToken(): Promise<string | undefined> {
  if ((await getPermissionsAsync()).status !== 'granted') return undefined;
  return String((await getDevicePushTokenAsync()).data);
}
