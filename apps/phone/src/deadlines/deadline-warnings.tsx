import { planWarnings } from '@shootday/core';
import type { ReactNode } from 'react';
import { Callout } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { useDaySituation } from './situation';

export function DeadlineWarnings(): ReactNode {
  const clock = useClock();
  const seen = useDaySituation();
  return <Callout colour="amber">{seen && planWarnings(seen.situation.day, seen.outlook, clock).join('\n')}</Callout>;
}
