export function isStorageKey(key: string): boolean {
  return /^(?:[\w-]+\/)+[\w-]+(?:\.\w+)?$/.test(key);
}
