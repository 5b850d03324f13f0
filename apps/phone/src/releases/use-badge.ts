export function useReleasesBadge(): number {
  return 0;
}
