import type { Receipt } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { messageOf } from '@shootday/core';
import History from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback } from 'react';
import { Button, Empty, Row, Sheet, useSheets, useShowToast } from '../kit';
import { TimeSheet } from '../schedule/time-sheet';
import { useClock, useShootId } from '../shoots/shoot-context';

/** Runs something that may be refused, and shows why if it is. Resolves to whether it worked. */
export function useAttempt(): (work: () => Promise<unknown>) => Promise<boolean> {
  const showToast = useShowToast();
  return useCallback(
    async (work) => {
      try {
        await work();
        return true;
      } catch (error) {
        showToast({ message: messageOf(error), failed: true });
        return false;
      }
    },
    [showToast],
  );
}

export function useUndo(): (receipt: Receipt) => Promise<boolean> {
  const { history } = useClient();
  const { closeAfter } = useSheets();
  const showToast = useShowToast();
  const attempt = useAttempt();
  return useCallback(
    (receipt) =>
      attempt(async () => {
        const summary = await closeAfter(history.undo(receipt));
        showToast({ message: `Undone: ${summary}` });
      }),
    [history, closeAfter, showToast, attempt],
  );
}

export function RetimeSheet({ receipt }: { receipt: Receipt }): ReactNode {
  const { history } = useClient();
  const { closeAfter } = useSheets();
  const attempt = useAttempt();
  return (
    <TimeSheet
      title="When was it?"
      detail={receipt.summary}
      time={history.timeOf(receipt)}
      onSave={(time) => attempt(() => closeAfter(history.retime(receipt, time)))}
    />
  );
}

export function RecentChangesSheet(): ReactNode {
  const { history } = useClient();
  const shootId = useShootId();
  const { open } = useSheets();
  const clock = useClock();
  const undo = useUndo();
  const receipts = history.receipts.filter(({ action }) => action.shootId === shootId);
  return (
    <Sheet title="Your recent changes" detail="Undo one, or tap it to correct its time.">
      {receipts.map((receipt) => (
        <Row
          key={receipt.action.id}
          title={receipt.summary}
          detail={clock(history.timeOf(receipt))}
          onPress={receipt.timed ? () => open(<RetimeSheet receipt={receipt} />) : undefined}
          controls={
            <Button label="Undo" spoken={`Undo ${receipt.summary}`} kind="quiet" onPress={() => undo(receipt)} />
          }
        />
      ))}
      {receipts.length === 0 && (
        <Empty
          icon={History}
          title="Nothing since the app opened."
          hint="Older times are corrected on their block, take or person."
        />
      )}
    </Sheet>
  );
}
