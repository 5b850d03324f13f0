import { Button, Stack, Text, Textarea } from '@mantine/core';
import { useWorkspace } from '@shootday/client/react';
import { backOnOutlook, CALLSHEET_TEXT, callOffOutlook, TypedCallOff } from '@shootday/core';
import { type ReactNode, use } from 'react';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { DialogContext, useActAndClose } from './dialog';
import { SendForm } from './send-forms';
import { Warnings } from './warnings';

export function CallOffForm(): ReactNode {
  const actAndClose = useActAndClose();
  const { detail, warnings, label } = callOffOutlook(useDay(), useWorkspace()?.settings);
  const form = useSchemaForm(TypedCallOff, { reason: '' });
  return (
    <form onSubmit={form.onSubmit((typed) => actAndClose('callsheet.callOff', typed))}>
      <Stack>
        <Text size="sm">{detail}</Text>
        <Warnings warnings={warnings} />
        <Textarea
          label={CALLSHEET_TEXT.callOffReason}
          autosize
          minRows={2}
          data-autofocus
          {...form.getInputProps('reason')}
        />
        <LocalMailNote />
        <Button type="submit" ml="auto" color="red">
          {label}
        </Button>
      </Stack>
    </form>
  );
}

export function BackOnForm(): ReactNode {
  const act = useAct();
  const show = use(DialogContext);
  const day = useDay();
  const { detail, warnings, label } = backOnOutlook(day);
  const next = day.bookings.size > 0 ? { title: 'Tell them that it is back on', content: <SendForm /> } : undefined;
  return (
    <Stack>
      <Text size="sm">{detail}</Text>
      <Warnings warnings={warnings} />
      <Button ml="auto" onClick={async () => (await act('callsheet.putBackOn', {})) && show(next)}>
        {label}
      </Button>
    </Stack>
  );
}
