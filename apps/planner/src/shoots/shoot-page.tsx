import { ActionIcon, Anchor, Box, Flex, Modal, Tabs, Text } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { useNow, useWatchedDay } from '@shootday/client/react';
import { dayLabel, formatDate, line, standing } from '@shootday/core';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Redirect, useLocation } from 'wouter';
import { ContainFaults } from '../kit/contain-faults';
import { PageTitle } from '../kit/page';
import { TONE_COLOURS } from '../kit/theme';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { SHOOT_VIEWS } from '../navigation/shoot-views';
import { DuplicateForm } from '../planning/duplicate-form';
import { ShootIdContext } from '../sync/use-act';
import { DayContext, useClock, useDay } from './day-context';
import { MissingShoot } from './missing-shoot';
import { StatusBadge } from './status-badge';
import { wrapLine } from './wrap-line';

const SMALL = { base: 'xs', sm: 'sm' };

function bringIntoView(tab: HTMLElement | null): void {
  tab?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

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
          {project && (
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
  const [, navigate] = useLocation();
  // On a phone, held either way, the heading scrolls out of the view's way.
  const roomy = useMediaQuery('(width >= 48em) and (height >= 32em)', undefined, { getInitialValueInEffect: false });
  const day = useWatchedDay(shootId);
  if (!day) return <MissingShoot shootId={shootId} />;

  const views = SHOOT_VIEWS.filter(({ only = day.shoot.type }) => only === day.shoot.type);
  const current = views.find(({ path }) => path === view);
  if (!current) return <Redirect to={`/shoots/${shootId}/schedule`} replace />;
  return (
    <ShootIdContext value={shootId}>
      <DayContext value={day}>
        <Tabs
          value={current.path}
          onChange={(path) => navigate(`/shoots/${shootId}/${path}`)}
          h={roomy ? '100%' : undefined}
        >
          <Flex direction="column" h="100%">
            <Heading />
            <Tabs.List px="lg">
              {views.map(({ path, title }) => (
                <Tabs.Tab key={path} value={path} ref={path === view ? bringIntoView : undefined}>
                  {title}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel
              tabIndex={0}
              key={current.path}
              value={current.path}
              flex={1}
              mih={0}
              p="lg"
              style={{ overflow: 'auto' }}
            >
              <ContainFaults>
                {' '}
                <current.component />
              </ContainFaults>
            </Tabs.Panel>
          </Flex>
        </Tabs>
      </DayContext>
    </ShootIdContext>
  );
}
