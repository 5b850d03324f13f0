import { useSituation } from '@shootday/client/react';
import type { Day } from '@shootday/core';
import { createContext, type ReactNode, use } from 'react';
import { useDay, useFromDay } from '../shoots/shoot-context';

type SituationView = ReturnType<typeof useSituation>;

const SituationContext = createContext<SituationView>(undefined);

/** Follows the day for all that show a deadline or a preview, so that they are drawn once, after a tap's own answer. */
export function SituationProvider({ children }: { children: ReactNode }): ReactNode {
  return <SituationContext value={useSituation(useDay())}>{children}</SituationContext>;
}

/** The open shoot with its deadlines. */
export function useDaySituation(): SituationView {
  return use(SituationContext);
}

/** The open shoot, a frame after each change, for what need not be part of a tap's own answer. */
export function useDayAfterPaint(): Day {
  const seen = useDaySituation();
  return useFromDay((latest) => seen?.situation.day ?? latest);
}
