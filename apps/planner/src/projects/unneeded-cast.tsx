import { Alert, Button, Group } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import { castWithoutScenes, standDownSteps } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

export function UnneededCast(): ReactNode {
  const day = useDay();
  const project = useProject(day.shoot.projectId);
  const act = useAct();
  const cast = project && day.shoot.status !== 'locked' ? castWithoutScenes(day, project) : [];
  const names = cast.map(({ personName }) => personName).join(', ');
  if (cast.length === 0) return null;
  return (
    <Alert color="amber" py="xs" flex="none">
      <Group justify="space-between">
        Booked, but in none of this day’s scenes: {names}.
        <Button
          variant="default"
          size="xs"
          onClick={() => act('batch', { summary: `Release ${names}`, actions: standDownSteps(cast) })}
        >
          Take them off the day
        </Button>
      </Group>
    </Alert>
  );
}
