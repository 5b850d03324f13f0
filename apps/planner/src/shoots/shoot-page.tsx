import { ActionIcon, Anchor, Box, Flex, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNow, useWatchedDay } from '@shootday/client/react';
import { dayLabel, formatDate, line, standing, standsAlone } from '@shootday/core';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { ReplanOffer } from '../arranging/replan-offer';
import { PageTitle } from '../kit/page';
import { TabbedPage } from '../kit/tabbed-page';
import { TONE_COLOURS } from '../kit/theme';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { SHOOT_VIEWS } from '../navigation/shoot-views';
import { DuplicateForm } from '../planning/duplicate-form';
import { MissingScope } from '../sync/missing-scope';
import { ScopeContext } from '../sync/use-act';
import { DayContext, useClock, useDay } from './day-context';
import { StatusBadge } from './status-badge';
import { wrapLine } from './wrap-line';

const SMALL = { base: 'xs', sm: 'sm' };

function Heading(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { shoot } = day;
  const stands = standing(day, useNow());
  const project = useLoadedWorkspace().projects.get(shoot.projectId);
  const [duplicating, { open, close }] = useDisclosure();
  return (
    <Flex
      direction={{ base: 'column', sm: 'row' }}
      justify="space-between"
      gap={{ base: 4, sm: 'sm' }}
      px="lg"
      pt={{ base: 'xs', sm: 'md' }}
      pb="xs"
    >
      <Box miw={0}>
        <Flex gap="sm" align="center">
          <PageTitle lineClamp={2} fz={{ base: 'h2', sm: 'h1' }}>
            {shoot.title}
          </PageTitle>
          <Flex gap={{ sm: 'sm' }} align="center" flex="none" ml={{ base: 'auto', sm: 0 }}>
            <StatusBadge shoot={shoot} />
            <ToolButton icon={Copy} visibleFrom="sm" variant="subtle" onClick={open}>
              Duplicate
            </ToolButton>
            <ActionIcon hiddenFrom="sm" variant="subtle" aria-label="Duplicate" onClick={open}>
              <Copy size={18} />
            </ActionIcon>
          </Flex>
          <Modal title="Duplicate this day" opened={duplicating} onClose={close}>
            <DuplicateForm />
          </Modal>
        </Flex>
        <Text size="sm" fz={SMALL} c="dimmed">
          {project && !standsAlone(shoot) && (
            <>
              <Anchor component={Link} href={`/projects/${project.id}`} inherit underline="always">
                Project: {project.name}
              </Anchor>
              {' · '}
            </>
          )}
          {line(formatDate(shoot.date, 'long'), dayLabel(shoot), `${shoot.timeZone.replaceAll('_', ' ')} time`)}
        </Text>
      </Box>
      <Box flex="none" maw={{ sm: 215, md: 'none' }} ta={{ sm: 'right' }}>
        <Text fw={700} size="lg" c={TONE_COLOURS[stands.tone]}>
          {stands.headline}
        </Text>
        <Text size="sm" fz={SMALL} c="dimmed">
          {wrapLine(shoot, stands, clock)}
        </Text>
      </Box>
    </Flex>
  );
}

export function ShootPage({ shootId, view }: { shootId: string; view?: string }): ReactNode {
  const day = useWatchedDay(shootId);
  if (!day) return <MissingScope scope={shootId} />;
  const views = SHOOT_VIEWS.filter(({ only = day.shoot.type }) => only === day.shoot.type);
  return (
    <ScopeContext value={shootId}>
      <DayContext value={day}>
        <TabbedPage base={`/shoots/${shootId}`} views={views} view={view}>
          <Heading />
          <ReplanOffer />
        </TabbedPage>
      </DayContext>
    </ScopeContext>
  );
}
