import { useLive } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { DayContext } from '../shoots/day-context';

/** Shows a day's parts once this browser holds the day. */
export function WhenFetched({ shootId, children }: { shootId: string; children: ReactNode }): ReactNode {
  const day = useLive((client) => client.day(shootId));
  return day && <DayContext value={day}>{children}</DayContext>;
}
