import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SectionProps {
  /** For a link to it. */
  id?: string;
  title: string;
  about?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Section({ id, title, about, actions, children }: SectionProps): ReactNode {
  return (
    <Stack component="section" id={id} tabIndex={-1} aria-label={title} gap="xs">
      <Group justify="space-between">
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed">
            {about}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
