import { Email, PEOPLE_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Callout, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from './local-mail-note';

const Address = z.object({ email: Email });

interface AddressSheetProps {
  title: string;
  detail?: string;
  email: string | undefined;
  isMinor: boolean | undefined;
  /** Why the last mail did not go. */
  failure?: string;
  sendLabel: string;
  onSend(email: string): unknown;
}

/** Checks where one person's mail goes, and sends it. */
export function AddressSheet(props: AddressSheetProps): ReactNode {
  const { title, detail, email = '', isMinor, failure, sendLabel, onSend } = props;
  const form = useSchemaForm(Address, { email });
  const send = form.handleSubmit((address) => onSend(address.email));
  return (
    <Sheet title={title} detail={detail} footer={<Button kind="solid" label={sendLabel} onPress={send} />}>
      <Stack padded gap="m">
        <Callout colour="red">{failure}</Callout>
        <FormField
          form={form}
          name="email"
          label={isMinor ? PEOPLE_TEXT.guardianEmail : 'Email'}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={send}
        />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
