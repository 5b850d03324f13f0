import { Alert, Group } from '@mantine/core';
import { useNow, useProject } from '@shootday/client/react';
import { count, owedCount, standsAlone } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { ArrangeButton } from './arrange-button';

/** On a day that is called off or over, while the project owes scenes. */
export function ReplanOffer(): ReactNode {
  const { shoot } = useDay();
  const project = useProject(shoot.projectId);
  const now = useNow();
  const owed =
    project && !standsAlone(shoot) && (shoot.calledOff || shoot.status === 'locked') ? owedCount(project, now) : 0;
  if (!project || owed === 0) return null;
  return (
    <Alert color="amber" py={6} mx="lg" mb="xs" flex="none">
      <Group justify="space-between">
        {count(owed, 'scene is', 'scenes are')} owed.
        <ArrangeButton project={project} />
      </Group>
    </Alert>
  );
}
