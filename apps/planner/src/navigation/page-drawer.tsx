import { ActionIcon, Divider, Drawer, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu } from 'lucide-react';
import type { ReactNode } from 'react';
import { AccountMenu } from '../members/account-menu';
import { PhoneLinkButton } from '../members/phone-link-button';
import { PageLinks } from './page-links';

/** What the top bar has no room for on a phone or tablet. */
export function PageDrawer(): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <ActionIcon hiddenFrom="md" variant="subtle" color="gray" size="lg" aria-label="Menu" onClick={open}>
        <Menu />
      </ActionIcon>
      {/* Returning the focus would take it from the new page's title. */}
      <Drawer title="Menu" size={300} opened={opened} returnFocus={false} onClose={close}>
        <Stack component="nav" gap={2}>
          <PageLinks size="md" px="xs" justify="start" onClick={close} />
        </Stack>
        <Divider my="sm" />
        <Stack gap={2} align="start">
          <PhoneLinkButton />
          <AccountMenu />
        </Stack>
      </Drawer>
    </>
  );
}
