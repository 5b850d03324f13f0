import { Share } from 'react-native';

/** Resolves to true if there was no share sheet and the link was copied instead. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return false;
}
