import { useSituation } from '@shootday/client/react';
import { planWarnings } from '@shootday/core';
import type { ReactNode } from 'react';
import { Callout } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';

export function DeadlineWarnings(): ReactNode {
  const clock = useClock();
  const seen = useSituation(useDay());
  return <Callout colour="amber">{seen && planWarnings(seen.situation.day, seen.outlook, clock).join('\n')}</Callout>;
}
