import Storage from 'expo-sqlite/kv-store';

// Read synchronously, so that the first frame has the right theme and screen.

export function readPreference(key: string): string | undefined {
  return Storage.getItemSync(key) ?? undefined;
}

export function savePreference(key: string, value: string): void {
  Storage.setItemSync(key, value);
}
