/** A browser has no device token. Its notices come with each sync, as a phone's do. */
export async function pushToken(): Promise<string | undefined> {
  return undefined;
}
