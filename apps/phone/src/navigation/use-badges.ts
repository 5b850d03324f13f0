import { useBudgetBadge } from '../budget/use-badge';
import { useCallsheetBadge } from '../callsheet/use-badge';
import { useShotsBadge } from '../coverage/use-badge';
import { useReleasesBadge } from '../releases/use-badge';
import type { TabRoutes } from './routes';

/** The bar reads these itself. As screen options, each change would draw the whole navigator again. */
export function useBadges(): Record<string, number | undefined> {
  'use memo';
  return {
    Shots: useShotsBadge(),
    Callsheet: useCallsheetBadge(),
    Releases: useReleasesBadge(),
    Budget: useBudgetBadge(),
  } satisfies Partial<Record<keyof TabRoutes, number>>;
}
