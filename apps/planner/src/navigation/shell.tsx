import { Box, Center, Flex, Group, Loader } from '@mantine/core';
import { useWorkspace } from '@shootday/client/react';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useLocation } from 'wouter';
import { ContainFaults } from '../kit/contain-faults';
import { StrandedTexts } from '../kit/stranded-texts';
import { AccountMenu } from '../members/account-menu';
import { PhoneLinkButton } from '../members/phone-link-button';
import { WorkspaceContext } from '../members/workspace-context';
import { Search } from '../search/search';
import { SyncStatus } from '../sync/sync-status';
import { UndoButton } from '../sync/undo-button';
import { PageDrawer } from './page-drawer';
import { SideBar } from './side-bar';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const workspace = useWorkspace();
  const [location] = useLocation();
  const main = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (location) main.current?.scrollTo(0, 0);
  }, [location]);
  return (
    <Flex h="100dvh">
      <SideBar visibleFrom="lg" w={232} />
      <Flex direction="column" flex={1} miw={0}>
        <Flex
          component="header"
          align="center"
          px={{ base: 4, lg: 'lg' }}
          py={{ base: 2, lg: 6 }}
          gap={{ base: 4, md: 'xs' }}
          bg="var(--panel)"
        >
          <PageDrawer />
          <Search />
          <SyncStatus />
          <UndoButton />
          <Group visibleFrom="sm" gap="xs" wrap="nowrap">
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
    </Flex>
  );
}
