import { useClient } from '@shootday/client/react';
import { DELAY_REASON_LABELS, type Delay, type DelayReason, formatMinutes, overagePrice } from '@shootday/core';
import type { ReactNode } from 'react';
import { Choice, Sheet, Stack } from '../kit';
import { useGo } from '../navigation/use-go';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

interface ReasonSheetProps {
  delay: Pick<Delay, 'minutes' | 'shotId' | 'blockId' | 'extensionId'>;
  /** What the extension added to the day's estimated cost. */
  addedCost?: number;
}

export function ReasonSheet({ delay, addedCost }: ReasonSheetProps): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const go = useGo();
  function give(reason: DelayReason): Promise<boolean> {
    const noted = { ...delay, id: client.newId(), reason };
    if (reason !== 'client') return act('delay.add', noted);
    const priced = { ...noted, estimate: overagePrice(day, delay.minutes, addedCost) };
    return act('delay.add', priced, {
      followUp: { label: 'See draft', onPress: () => go('Tabs', { screen: 'Budget' }) },
    });
  }
  return (
    <Sheet
      title={`Why ${formatMinutes(delay.minutes)} more?`}
      detail="It goes in the wrap report. “Client” also drafts a budget change for you to submit."
    >
      <Stack padded>
        <Choice label="Reason" value={undefined} onChange={give} options={DELAY_REASON_LABELS} />
      </Stack>
    </Sheet>
  );
}
