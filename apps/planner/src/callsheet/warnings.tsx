import { Alert } from '@mantine/core';
import { callsheetWarnings } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';

export function Warnings({ warnings }: { warnings: string[] }): ReactNode {
  return (
    warnings.length > 0 && (
      <Alert role="note" color="amber" title="Check before sending">
        {warnings.map((warning) => (
          <div key={warning}>{warning}</div>
        ))}
      </Alert>
    )
  );
}

export function CallsheetWarnings({ first = [] }: { first?: string[] }): ReactNode {
  const day = useDay();
  const nobody = day.bookings.size === 0 ? ['Nobody is booked yet. Add them under People.'] : [];
  return <Warnings warnings={[...first, ...nobody, ...callsheetWarnings(day)]} />;
}
