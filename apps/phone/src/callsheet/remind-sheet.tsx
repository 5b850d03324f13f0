import { useNow } from '@shootday/client/react';
import { CALLSHEET_TEXT, REMINDER_MINUTES, recipients, reminderOutlook, SECOND } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Sheet, Stack, Text } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function RemindSheet(): ReactNode {
  const act = useAct();
  const { due, label, whyNobody } = reminderOutlook(recipients(useDay()), useNow(5 * SECOND), useClock());
  return (
    <Sheet
      title={CALLSHEET_TEXT.remind}
      detail={`Nobody is reminded more than once in ${REMINDER_MINUTES} minutes.`}
      footer={
        <Button kind="solid" label={label} disabled={due.length === 0} onPress={() => act('callsheet.remind', {})} />
      }
    >
      <Stack padded gap="m">
        <Text>{whyNobody ?? due.map(({ booking }) => booking.personName).join(', ')}</Text>
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
