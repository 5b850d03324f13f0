import { useSituation } from '@shootday/client/react';
import { createContext, type ReactNode, use } from 'react';
import { useDay } from '../shoots/shoot-context';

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
