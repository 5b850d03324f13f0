import { Group, Paper, Progress, Stack, Text } from '@mantine/core';
import { useNow, useSituation } from '@shootday/client/react';
import {
  describeRisk,
  headcount,
  isLost,
  line,
  numberedTitle,
  runningBlock,
  type Shoot,
  standing,
  tallyShots,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { TONE_COLOURS } from '../kit/theme';
import { Timeline } from '../planning/timeline';
import { ChecklistMenu } from '../readiness/checklist';
import { useClock, useDay } from '../shoots/day-context';
import { ShootLink, useShootLine } from '../shoots/shoot-link';
import { StatusBadge } from '../shoots/status-badge';
import { wrapLine } from '../shoots/wrap-line';
import { RainLine } from '../weather/rain-line';
import { WhenFetched } from './when-fetched';

function Tally({ done, of, what }: { done: number; of: number; what: string }): ReactNode {
  if (of === 0) return null;
  return (
    <div>
      <Text size="sm">
        <b>
          {done} of {of}
        </b>{' '}
        {what}
      </Text>
      <Progress size={5} color="green.5" value={(100 * done) / of} aria-label={what} />
    </div>
  );
}

function WhereItStands(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const now = useNow();
  const stands = standing(day, now);
  const [risk] = useSituation(day)?.outlook.atRisk ?? [];
  const running = runningBlock(day);
  const { shots, done } = tallyShots(day.shots.all().filter((shot) => !isLost(shot)));
  const { booked, present } = headcount(day, now);
  return (
    <>
      <Group justify="space-between" wrap="nowrap">
        <div>
          <Text fz={28} fw={800} lh={1.2} c={TONE_COLOURS[stands.tone]}>
            {stands.headline}
          </Text>
          <Text size="sm" c="dimmed">
            {line(running && `Now: ${numberedTitle(running)}`, wrapLine(day, stands, clock))}
          </Text>
        </div>
        <ChecklistMenu />
      </Group>
      {risk && (
        <Text size="sm" fw={600} c="amber">
          {describeRisk(risk, clock)}
        </Text>
      )}
      <RainLine />
      <Stack gap="sm" mt="auto">
        <Timeline compact />
        <Group grow>
          <Tally done={done} of={shots.length} what="shots done" />
          <Tally done={present} of={booked} what="checked in" />
        </Group>
      </Stack>
    </>
  );
}

export function TodayCard({ shoot }: { shoot: Shoot }): ReactNode {
  return (
    <Paper component="article" withBorder radius="md" p="md" miw={0} style={{ overflowWrap: 'anywhere' }}>
      <Stack gap="sm" h="100%">
        <div>
          <Group justify="space-between" align="start" wrap="nowrap">
            <ShootLink shoot={shoot} />
            <StatusBadge shoot={shoot} />
          </Group>
          <Text size="sm" c="dimmed">
            {useShootLine()(shoot)}
          </Text>
        </div>
        {shoot.calledOff ? (
          <Text size="sm">{shoot.calledOff.reason}</Text>
        ) : (
          <WhenFetched shootId={shoot.id}>
            <WhereItStands />
          </WhenFetched>
        )}
      </Stack>
    </Paper>
  );
}
