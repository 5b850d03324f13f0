import { useClient } from '@shootday/client/react';
import { Email, knownSigner, releaseEmail } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import type { Wanted } from './use-start-signing';

const Addressed = z.object({ email: Email });

export function MailLinkSheet({ wanted }: { wanted: Wanted }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const signer = knownSigner(day, wanted);
  const form = useSchemaForm(Addressed, {
    email: day.releases.get(wanted.id)?.invitedEmail ?? releaseEmail(signer) ?? '',
  });
  const send = form.handleSubmit(({ email }) =>
    act('release.invite', { id: wanted.id ?? client.newId(), bookingId: wanted.bookingId, email }),
  );
  return (
    <Sheet
      title="Mail a link"
      detail="It works for one signature, until a week after the shoot."
      footer={<Button kind="solid" label="Send the link" onPress={send} />}
    >
      <Stack padded gap="m">
        <FormField
          form={form}
          name="email"
          label={signer.isMinor ? 'Guardian’s email' : 'Email'}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
