import { ActionIcon, Drawer, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu } from 'lucide-react';
import type { ReactNode } from 'react';
import { AccountMenu } from '../members/account-menu';
import { PhoneLinkButton } from '../members/phone-link-button';
import { SideBar } from './side-bar';

const COLUMN = { display: 'flex', flexDirection: 'column' } as const;

/** What a phone or tablet has no room for. */
export function PageDrawer(): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <ActionIcon hiddenFrom="lg" variant="subtle" color="gray" size="lg" aria-label="Menu" onClick={open}>
        <Menu />
      </ActionIcon>
      {/* Returning the focus would take it from the new page's title. */}
      <Drawer
        title="Menu"
        size={300}
        styles={{ content: COLUMN, body: { ...COLUMN, flex: 1, minHeight: 0, padding: 0 } }}
        opened={opened}
        returnFocus={false}
        onClose={close}
      >
        <SideBar flex={1} onClick={close} />
        <Group hiddenFrom="sm" gap={2} p="xs">
          <PhoneLinkButton />
          <AccountMenu />
        </Group>
      </Drawer>
    </>
  );
}
