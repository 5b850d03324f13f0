import { lockDay } from '@shootday/client';
import { useClient, useOffice, useTask } from '@shootday/client/react';
import { membersWith, PRODUCERS, wrapWarnings } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Callout, Sheet, Stack, Text, useSheets } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';

export function LockSheet(): ReactNode {
  const client = useClient();
  const day = useDay();
  const office = useOffice();
  const { close } = useSheets();
  const { busy, error, run } = useTask();
  const warnings = wrapWarnings(day);
  const overrideWarnings = warnings.length > 0;
  const lock = (): Promise<void> => run(() => lockDay(client, day.shoot.id, { overrideWarnings }).then(close));
  return (
    <Sheet
      title="Lock the day?"
      footer={
        <Button
          kind="solid"
          label={overrideWarnings ? 'Lock anyway and send' : 'Lock and send'}
          busy={busy}
          onPress={lock}
        />
      }
    >
      <Stack padded>
        <Text>
          The day becomes read-only, and the wrap report goes to{' '}
          {office &&
            membersWith(office, PRODUCERS)
              .map(({ name }) => name)
              .join(', ')}
          .
        </Text>
        {warnings.map(({ kind, message }) => (
          <Callout key={kind} colour="amber">
            {message}
          </Callout>
        ))}
        <LocalMailNote />
        <Callout colour="red">{error}</Callout>
      </Stack>
    </Sheet>
  );
}
