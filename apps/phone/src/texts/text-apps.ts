import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

export function openSms(phone: string, message: string): Promise<unknown> {
  return Linking.openURL(
    `sms:${phone.replace(/[^\d+]/g, '')}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`,
  );
}

/** `number` is in international form. */
export function openWhatsApp(number: string, message: string): Promise<unknown> {
  return Linking.openURL(`https://wa.me/${number.slice(1)}?text=${encodeURIComponent(message)}`);
}

/** Not every browser has a share sheet. Resolves to whether the message was copied instead. */
export async function shareOrCopy(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return false;
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return false;
    await setStringAsync(message);
    return true;
  }
}
