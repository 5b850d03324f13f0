export function useBudgetBadge(): number {
  return 0;
}
