import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useClient } from '@shootday/client/react';
import { Redo2, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { inTurn } from './in-turn';
import { attempt } from './use-act';

function announcing(work: () => Promise<string>): () => Promise<boolean> {
  return () =>
    attempt(async () => {
      const message = await inTurn(work);
      notifications.clean();
      notifications.show({ message });
    });
}

export function UndoButton(): ReactNode {
  const { history } = useClient();
  const undo = announcing(async () => {
    const summary = await history.undoLatest();
    return summary ? `Undone: ${summary}` : 'There is nothing to undo.';
  });
  const redo = announcing(async () => {
    const summary = await history.redo();
    return summary ? `Redone: ${summary}` : 'There is nothing to redo.';
  });
  useHotkeys([
    ['mod+Z', undo],
    ['mod+shift+Z', redo],
    ['ctrl+Y', redo],
  ]);
  return (
    <Group gap={0} wrap="nowrap">
      <Button variant="subtle" color="gray" size="compact-sm" aria-label="Undo" data-repeats onClick={undo}>
        <Undo2 size={16} />
        <Text span inherit visibleFrom="sm" ml="xs">
          Undo
        </Text>
      </Button>
      <ActionIcon variant="subtle" color="gray" aria-label="Redo" title="Redo" data-repeats onClick={redo}>
        <Redo2 size={16} />
      </ActionIcon>
    </Group>
  );
}
