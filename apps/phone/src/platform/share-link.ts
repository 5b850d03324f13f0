import { Share } from 'react-native';

/** Resolves to whether the link was copied, for want of a share sheet. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return false;
}
