import { Anchor, Paper, Progress, Stack, Text } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import { isOpenDay, line, projectDayName, projectSpan, type Shoot, sectionOf } from '@shootday/core';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import slate from '../kit/slate.module.css';

/** A slate, with how far its days have got. They are in date order. */
export function ProjectCard({ id, name, shoots }: { id: string; name: string; shoots: readonly Shoot[] }): ReactNode {
  const now = useNow();
  const days = shoots.filter(({ calledOff }) => !calledOff);
  const wrapped = days.filter(({ status }) => status === 'locked').length;
  const next = days.find((shoot) => isOpenDay(shoot) && sectionOf(shoot, now) !== 'Earlier');
  return (
    <Paper
      component="article"
      withBorder
      radius="md"
      style={{ overflow: 'hidden', contentVisibility: 'auto', containIntrinsicHeight: 'auto 170px' }}
    >
      <div className={slate.slate}>
        <Anchor component={Link} href={`/projects/${id}`} c="inherit" fz="xl" fw={800} m="md" lineClamp={2}>
          {name}
        </Anchor>
      </div>
      <Stack gap={6} p="md">
        <Text size="sm">{projectSpan(shoots)}</Text>
        <Progress color="green.5" value={(100 * wrapped) / (days.length || 1)} aria-label="Days wrapped" />
        <Text size="sm" c="dimmed">
          {line(
            days.length > 0 && `${wrapped} of ${days.length} wrapped`,
            next && `${next.status === 'live' ? 'Now' : 'Next'}: ${projectDayName(next)}`,
          )}
        </Text>
      </Stack>
    </Paper>
  );
}
