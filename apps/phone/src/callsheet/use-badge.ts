export function useCallsheetBadge(): number {
  return 0;
}
