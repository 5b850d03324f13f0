import { Box, Text } from '@mantine/core';
import { formatDate, type Shoot } from '@shootday/core';
import type { ReactNode } from 'react';
import { Timeline } from '../planning/timeline';
import { ChecklistMenu, NextStepButton } from '../readiness/checklist';
import { ShootLink, useShootLine } from '../shoots/shoot-link';
import { StatusBadge } from '../shoots/status-badge';
import { RainLine } from '../weather/rain-line';
import styles from './home.module.css';
import { WhenFetched } from './when-fetched';

export function DayAhead({ shoot }: { shoot: Shoot }): ReactNode {
  return (
    <article className={styles.row}>
      <Text w={96} fw={700}>
        {formatDate(shoot.date, 'short')}
      </Text>
      <Box flex="1 1 180px">
        <ShootLink shoot={shoot} />
        <Text size="sm" c="dimmed">
          {useShootLine()(shoot)}
        </Text>
      </Box>
      {shoot.calledOff || shoot.status !== 'planned' ? (
        <StatusBadge shoot={shoot} />
      ) : (
        <WhenFetched shootId={shoot.id}>
          <Box w="28%" visibleFrom="sm">
            <NextStepButton />
          </Box>
          <Box w="16%" visibleFrom="md">
            <Timeline compact />
          </Box>
          <ChecklistMenu />
          <RainLine />
        </WhenFetched>
      )}
    </article>
  );
}
