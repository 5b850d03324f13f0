import { type CallRecipient, Email, isMinor, resendTo } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Callout, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useAct } from '../sync/use-act';

const Address = z.object({ email: Email });

export function ResendSheet({ person: { booking, email = '', send } }: { person: CallRecipient }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(Address, { email });
  const submit = form.handleSubmit((address) => act('batch', resendTo(booking, address.email)));
  return (
    <Sheet
      title={`Send to ${booking.personName}`}
      footer={<Button kind="solid" label="Send to this address" onPress={submit} />}
    >
      <Stack padded gap="m">
        <Callout colour="red">{send?.failure}</Callout>
        <FormField
          form={form}
          name="email"
          label={isMinor(booking) ? 'Guardian’s email' : 'Email'}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
