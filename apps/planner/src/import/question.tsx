import { Button, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface QuestionProps {
  message: string;
  /** It follows the message. */
  link?: ReactNode;
  children: ReactNode;
}

/** What must be answered before an import, with its answers. */
export function Question({ message, link, children }: QuestionProps): ReactNode {
  return (
    <Paper
      component="fieldset"
      aria-label={message}
      m={0}
      px="sm"
      py={6}
      miw={0}
      withBorder
      style={{ borderLeft: '3px solid var(--mantine-color-red-text)' }}
    >
      <Group gap={6}>
        <Text size="sm" mr="auto">
          {message} {link}
        </Text>
        <Group gap={6}>{children}</Group>
      </Group>
    </Paper>
  );
}

export function AnswerButton(props: { children: ReactNode; 'aria-label'?: string; onClick(): void }): ReactNode {
  return <Button variant="default" size="compact-sm" {...props} />;
}
