import { Alert } from '@mantine/core';
import { useSituation } from '@shootday/client/react';
import { planWarnings } from '@shootday/core';
import { Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useClock, useDay } from '../shoots/day-context';

export function DeadlineWarnings(): ReactNode {
  const clock = useClock();
  const seen = useSituation(useDay());
  const warnings = seen ? planWarnings(seen.situation.day, seen.outlook, clock) : [];
  return (
    warnings.length > 0 && (
      <Alert role="note" color="amber" title="Deadlines" icon={<Timer />}>
        {warnings.map((warning) => (
          <div key={warning}>{warning}</div>
        ))}
      </Alert>
    )
  );
}
