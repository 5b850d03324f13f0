import { Box, Center, Flex, Group, Loader, Text } from '@mantine/core';
import { useWorkspace } from '@shootday/client/react';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useLocation } from 'wouter';
import { ContainFaults } from '../kit/contain-faults';
import { StrandedTexts } from '../kit/stranded-texts';
import { AccountMenu } from '../members/account-menu';
import { PhoneLinkButton } from '../members/phone-link-button';
import { WorkspaceContext } from '../members/workspace-context';
import { SyncStatus } from '../sync/sync-status';
import { UndoButton } from '../sync/undo-button';
import { PageDrawer } from './page-drawer';
import { PageLinks } from './page-links';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const workspace = useWorkspace();
  const [location] = useLocation();
  const main = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (location) main.current?.scrollTo(0, 0);
  }, [location]);
  return (
    <Flex direction="column" h="100dvh">
      <Flex
        component="header"
        align="center"
        wrap={{ md: 'wrap' }}
        px={{ base: 4, md: 'lg' }}
        py={{ base: 2, md: 8 }}
        gap={{ base: 4, md: 'xs' }}
        bg="var(--panel)"
      >
        <PageDrawer />
        <Box component="img" visibleFrom="md" src="/app/icon.svg" alt="" w={26} h={26} />
        <Text fw={700} mr={{ md: 'md' }} maw={{ md: 220 }} flex={{ base: 1, md: 'none' }} truncate>
          {workspace?.settings.name}
        </Text>
        <Group component="nav" visibleFrom="md" gap={2} mr="auto">
          <PageLinks size="compact-sm" />
        </Group>
        <SyncStatus />
        <UndoButton />
        <Group visibleFrom="md" gap="xs">
          <PhoneLinkButton />
          <AccountMenu />
        </Group>
      </Flex>
      <StrandedTexts />
      <Box component="main" ref={main} flex={1} mih={0} style={{ overflow: 'auto' }}>
        {workspace ? (
          <WorkspaceContext value={workspace}>
            <ContainFaults>{children}</ContainFaults>
          </WorkspaceContext>
        ) : (
          <Center h="100%">
            <Loader role="status" aria-label="Fetching the workspace" />
          </Center>
        )}
      </Box>
    </Flex>
  );
}
