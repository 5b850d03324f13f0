import { Alert, List } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import { callsheetWarnings } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';

export function Warnings({ warnings }: { warnings: string[] }): ReactNode {
  return (
    warnings.length > 0 && (
      <Alert role="note" color="amber" title="Check before sending">
        <List size="sm" spacing={2}>
          {warnings.map((warning) => (
            <List.Item key={warning}>{warning}</List.Item>
          ))}
        </List>
      </Alert>
    )
  );
}

export function CallsheetWarnings({ first = [] }: { first?: string[] }): ReactNode {
  const day = useDay();
  const project = useProject(day.shoot.projectId);
  if (day.shoot.status === 'locked') return null;
  const nobody = day.bookings.size === 0 ? ['Nobody is booked yet. Add them under People.'] : [];
  return <Warnings warnings={[...first, ...nobody, ...callsheetWarnings(day, project)]} />;
}
