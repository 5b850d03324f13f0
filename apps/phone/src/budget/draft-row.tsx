import { BUDGET_TEXT, type ChangeDraft } from '@shootday/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, Row, useSheets } from '../kit';
import { useAct } from '../sync/use-act';
import { RequestChangeSheet } from './request-change-sheet';
import { useMoney } from './use-budget';

export function DraftRow({ draft }: { draft: ChangeDraft & { id: string; reason: string } }): ReactNode {
  const act = useAct();
  const money = useMoney();
  const { open } = useSheets();
  const { id, reason, amount } = draft;
  return (
    <Row
      title={reason}
      detail={amount ? `About ${money.plain(amount)}` : BUDGET_TEXT.notPriced}
      controls={
        <>
          <Button
            label={`Discard: ${reason}`}
            icon={Trash}
            iconOnly
            kind="quiet"
            colour="soft"
            onPress={() => act('delay.discardDraft', { id })}
          />
          <Button
            label="Submit"
            spoken={`Submit: ${reason}`}
            onPress={() => open(<RequestChangeSheet draft={draft} />)}
          />
        </>
      }
    />
  );
}
