import { Button } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useClient } from '@shootday/client/react';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { inTurn } from './in-turn';
import { attempt } from './use-act';

export function UndoButton(): ReactNode {
  const { history } = useClient();
  const undo = (): Promise<boolean> =>
    attempt(() =>
      inTurn(async () => {
        const [latest] = history.receipts;
        if (latest) await history.undo(latest);
        notifications.clean();
        notifications.show({ message: latest ? `Undone: ${latest.summary}` : 'There is nothing to undo.' });
      }),
    );
  useHotkeys([['mod+Z', undo]]);
  return (
    <Button variant="subtle" color="gray" size="compact-sm" leftSection={<Undo2 size={16} />} onClick={undo}>
      Undo
    </Button>
  );
}
