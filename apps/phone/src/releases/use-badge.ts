import { disputedReleases, pendingReleases } from '@shootday/core';
import { useFromDay } from '../shoots/shoot-context';

export function useReleasesBadge(): number {
  return useFromDay((day) => pendingReleases(day).length + disputedReleases(day).length);
}
