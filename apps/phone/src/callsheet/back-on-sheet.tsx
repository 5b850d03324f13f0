import { backOnOutlook, CALLSHEET_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Callout, Sheet, Stack, Text, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { SendSheet } from './send-sheet';

export function BackOnSheet(): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const day = useDay();
  const { detail, warnings, label } = backOnOutlook(day);
  async function putBackOn(): Promise<void> {
    const stay = day.bookings.size > 0;
    if ((await act('callsheet.putBackOn', {}, { stay })) && stay) open(<SendSheet />);
  }
  return (
    <Sheet title={CALLSHEET_TEXT.putDayBackOn} footer={<Button kind="solid" label={label} onPress={putBackOn} />}>
      <Stack padded gap="m">
        <Text>{detail}</Text>
        <Callout colour="amber">{warnings.join('\n')}</Callout>
      </Stack>
    </Sheet>
  );
}
