import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url: string): Promise<boolean> {
  if (!navigator.share) return setStringAsync(url);
  return navigator.share({ url }).then(
    () => false,
    (error: DOMException) => error.name !== 'AbortError' && setStringAsync(url),
  );
}
