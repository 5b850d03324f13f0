export function useShotsBadge(): number {
  return 0;
}
