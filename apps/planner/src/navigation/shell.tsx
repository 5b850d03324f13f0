import { Box, Button, Center, Flex, Group, Loader, Text } from '@mantine/core';
import { useLive, useOffice } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { AccountMenu } from '../members/account-menu';
import { OfficeContext } from '../members/office-context';
import { PhoneLinkButton } from '../members/phone-link-button';
import { SyncStatus } from '../sync/sync-status';
import { UndoButton } from '../sync/undo-button';
import { PAGES } from './pages';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const [location] = useLocation();
  const office = useOffice();
  const role = useLive(({ actor }) => actor.role);
  return (
    <Flex direction="column" h="100dvh">
      <Group component="header" px="lg" py={8} gap="xs" bg="var(--panel)">
        <img src="/app/icon.svg" alt="" width={26} height={26} />
        <Text fw={700} mr="md" maw={220} truncate>
          {office?.workspace.name}
        </Text>
        <Group component="nav" gap={2} mr="auto">
          {PAGES.filter(({ shownTo }) => shownTo.includes(role)).map(({ path, title }) => (
            <Button
              key={path}
              component={Link}
              href={path}
              size="compact-sm"
              {...(location.startsWith(path)
                ? { variant: 'light', 'aria-current': 'page' }
                : { variant: 'subtle', color: 'gray' })}
            >
              {title}
            </Button>
          ))}
        </Group>
        <SyncStatus />
        <UndoButton />
        <PhoneLinkButton />
        <AccountMenu />
      </Group>
      <Box component="main" flex={1} mih={0} style={{ overflow: 'auto' }}>
        {office ? (
          <OfficeContext value={office}>{children}</OfficeContext>
        ) : (
          <Center h="100%">
            <Loader role="status" aria-label="Fetching the workspace" />
          </Center>
        )}
      </Box>
    </Flex>
  );
}
