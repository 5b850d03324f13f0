import { Email, EmailOrPhone, PEOPLE_TEXT, SIGNING_LABELS } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Callout, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from './local-mail-note';

const BY_MAIL = { schema: z.object({ address: Email }), own: 'Email', guardian: PEOPLE_TEXT.guardianEmail };
const EITHER_WAY = {
  schema: z.object({ address: EmailOrPhone }),
  own: SIGNING_LABELS.signerContact,
  guardian: SIGNING_LABELS.guardianContact,
};

interface AddressSheetProps {
  title: string;
  detail?: string;
  address: string | undefined;
  mailOnly?: boolean;
  isMinor: boolean | undefined;
  /** Why the last mail did not go. */
  failure?: string;
  sendLabel: string;
  onSend(address: string): unknown;
}

/** Checks where one person's mail or text goes, and sends it. */
export function AddressSheet(props: AddressSheetProps): ReactNode {
  const { title, detail, address = '', isMinor, failure, sendLabel, onSend } = props;
  const { schema, own, guardian } = props.mailOnly ? BY_MAIL : EITHER_WAY;
  const form = useSchemaForm(schema, { address });
  const send = form.handleSubmit((typed) => onSend(typed.address));
  return (
    <Sheet title={title} detail={detail} footer={<Button kind="solid" label={sendLabel} onPress={send} />}>
      <Stack padded gap="m">
        <Callout colour="red">{failure}</Callout>
        <FormField
          form={form}
          name="address"
          label={isMinor ? guardian : own}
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
