import { ActionIcon, Box, Flex, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNow, useShoots } from '@shootday/client/react';
import { dayLabel, formatDate, line, shootsOfProject, standing } from '@shootday/core';
import { ChevronLeft, ChevronRight, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { PageTitle } from '../kit/page';
import { TONE_COLOURS } from '../kit/theme';
import { ToolButton } from '../kit/tool-button';
import { DuplicateForm } from '../planning/duplicate-form';
import { ChecklistMenu } from '../readiness/checklist';
import { useClock, useDay } from './day-context';
import { StatusBadge } from './status-badge';
import { wrapLine } from './wrap-line';

const SMALL = { base: 'xs', sm: 'sm' };
const ARROWS = [
  { by: -1, label: 'Previous day', Icon: ChevronLeft },
  { by: 1, label: 'Next day', Icon: ChevronRight },
];

function DayArrows({ view }: { view?: string }): ReactNode {
  const { id, projectId = '' } = useDay().shoot;
  const [, navigate] = useLocation();
  const days = shootsOfProject(useShoots(), projectId);
  const index = days.findIndex((day) => day.id === id);
  if (days.length < 2 || index < 0) return null;
  return (
    <ActionIcon.Group>
      {ARROWS.map(({ by, label, Icon }) => (
        <ActionIcon
          key={label}
          variant="default"
          size={24}
          aria-label={label}
          title={label}
          data-repeats
          disabled={!days[index + by]}
          onClick={() => navigate(`/shoots/${days[index + by]?.id}/${view}`)}
        >
          <Icon size={16} />
        </ActionIcon>
      ))}
    </ActionIcon.Group>
  );
}

function DuplicateButton(): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <ToolButton icon={Copy} visibleFrom="sm" variant="subtle" color="gray" onClick={open}>
        Duplicate
      </ToolButton>
      <ActionIcon hiddenFrom="sm" variant="subtle" color="gray" aria-label="Duplicate" onClick={open}>
        <Copy size={18} />
      </ActionIcon>
      <Modal title="Duplicate this day" opened={opened} onClose={close}>
        <DuplicateForm />
      </Modal>
    </>
  );
}

export function ShootHeading({ view }: { view?: string }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { shoot } = day;
  const stands = standing(day, useNow());
  return (
    <Flex
      direction={{ base: 'column', sm: 'row' }}
      justify="space-between"
      gap={{ base: 4, sm: 'sm' }}
      px="lg"
      pt={{ base: 'xs', sm: 'sm' }}
      pb={4}
    >
      <Box miw={0}>
        <Flex gap="sm" align="center">
          <PageTitle lineClamp={2} fz={{ base: 'h2', sm: 'h1' }}>
            {shoot.title}
          </PageTitle>
          <Flex gap={{ sm: 'xs' }} align="center" flex="none" ml={{ base: 'auto', sm: 0 }}>
            <StatusBadge shoot={shoot} />
            <DuplicateButton />
          </Flex>
        </Flex>
        <Flex gap="xs" align="center">
          <DayArrows view={view} />
          <Text size="sm" fz={SMALL} c="dimmed">
            {line(formatDate(shoot.date, 'long'), dayLabel(shoot), `${shoot.timeZone.replaceAll('_', ' ')} time`)}
          </Text>
        </Flex>
      </Box>
      <Flex flex="none" gap="md" align="center" justify="space-between">
        <Box maw={{ sm: 215, md: shoot.status === 'planned' ? 230 : 400, xl: 400 }} ta={{ sm: 'right' }}>
          <Text fw={700} size="xl" c={TONE_COLOURS[stands.tone]}>
            {stands.headline}
          </Text>
          <Text size="sm" fz={SMALL} c="dimmed" lineClamp={4} style={{ overflowWrap: 'anywhere' }}>
            {wrapLine(day, stands, clock)}
          </Text>
        </Box>
        <ChecklistMenu />
      </Flex>
    </Flex>
  );
}
