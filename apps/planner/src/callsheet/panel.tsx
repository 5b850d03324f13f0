import { Group, Paper, Stack, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function Panel({
  title,
  icon: Icon,
  children,
}: {
  title: string;
  icon: LucideIcon;
  children: ReactNode;
}): ReactNode {
  return (
    <Paper component="section" aria-label={title} withBorder radius="md" p="md">
      <Stack gap="sm">
        <Group gap="xs" wrap="nowrap">
          <Icon size={18} style={{ flex: 'none' }} />
          <Title order={3} style={{ overflowWrap: 'anywhere' }}>
            {title}
          </Title>
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}
