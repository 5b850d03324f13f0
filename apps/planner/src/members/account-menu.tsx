import { Button, type MantineColorScheme, Menu, Text, useMantineColorScheme } from '@mantine/core';
import { unsentCount } from '@shootday/client';
import { useAccount, useClient, useLive, useWorkspace } from '@shootday/client/react';
import { SIGN_IN_NEEDS_SIGNAL, SIGN_IN_TEXT } from '@shootday/core';
import { Check, ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';

const THEMES: [MantineColorScheme, string][] = [
  ['auto', 'As this computer has it'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

export function AccountMenu(): ReactNode {
  const { colorScheme, setColorScheme } = useMantineColorScheme({ keepTransitions: true });
  const { enter, signOut } = useAccount();
  const { session, actor } = useClient();
  const name = useWorkspace()?.members.get(actor.id)?.name;
  const unsent = useLive(unsentCount);
  const offline = useLive(({ connection }) => connection === 'offline');
  const others = session.members.filter(({ workspaceId }) => workspaceId !== session.workspaceId);
  return (
    <Menu position="bottom-end" width={280}>
      <Menu.Target>
        <Button variant="subtle" color="gray" size="compact-sm" maw={200} rightSection={<ChevronDown size={16} />}>
          <Text span inherit truncate lh="sm">
            {name ?? session.email}
          </Text>
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{session.email}</Menu.Label>
        {others.map(({ workspaceId, workspaceName }) => (
          <Menu.Item key={workspaceId} onClick={() => enter({ ...session, workspaceId })}>
            Switch to {workspaceName}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Label>Theme</Menu.Label>
        {THEMES.map(([scheme, label]) => (
          <Menu.Item
            key={scheme}
            rightSection={scheme === colorScheme && <Check size={14} role="img" aria-label="Chosen" />}
            onClick={() => setColorScheme(scheme)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item onClick={signOut}>
          {SIGN_IN_TEXT.signOut}
          {offline && (
            <Text size="xs" c="red">
              {SIGN_IN_NEEDS_SIGNAL}
            </Text>
          )}
          {unsent > 0 && (
            <Text size="xs" c="red">
              {SIGN_IN_TEXT.unsent(unsent, 'browser')}
            </Text>
          )}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
