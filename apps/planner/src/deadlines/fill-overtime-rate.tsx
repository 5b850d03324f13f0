import { Button, Group, Text } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import { count, crewOvertimeRate, formatMoney } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';

/** In a sum of fewer rates, one person's can be worked out. */
const RATES_THAT_HIDE_ONE = 3;

export function FillOvertimeRate(): ReactNode {
  const day = useDay();
  const act = useAct();
  const project = useProject(day.shoot.projectId);
  if (!useMay('deadlines.fillOvertimeRate') || !project) return null;
  const { rate, people } = crewOvertimeRate(day, project);
  return (
    <Group gap="xs">
      <Button size="xs" variant="default" disabled={people === 0} onClick={() => act('deadlines.fillOvertimeRate', {})}>
        Fill overtime from people’s rates
      </Button>
      <Text size="sm" c="dimmed">
        {people === 0
          ? 'Nobody has a day rate yet. Set them under Wrap.'
          : `${formatMoney(rate, day.shoot.currency)} for ${count(people, 'person', 'people')}. ADs see this sum${people < RATES_THAT_HIDE_ONE ? ', and could work a rate out from it' : ''}.`}
      </Text>
    </Group>
  );
}
