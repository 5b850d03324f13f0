import { useClient } from '@shootday/client/react';
import { Flag, ShortText, seenIn, sortBy } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, FormField, FormTickBox, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const SituationView = z.object({ description: ShortText.min(1, 'is required'), isMinor: Flag, inTake: Flag });

/** Notes a release to get, from a description alone. Without `takeId`, it offers the latest take. */
export function SomeoneOnCameraSheet(props: { takeId?: string }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const [takeId] = useState(() => props.takeId ?? sortBy(day.takes.all(), ({ rolledAt }) => rolledAt).pop()?.id);
  const form = useSchemaForm(SituationView, { description: '', isMinor: false, inTake: true });
  const note = form.handleSubmit(({ inTake, ...fields }) =>
    act('release.add', { ...fields, id: client.newId(), takeId: inTake ? takeId : undefined }),
  );
  return (
    <Sheet
      title="Someone on camera"
      detail="Note them now, and get the signature when you can."
      footer={<Button kind="solid" label="Add as pending" onPress={note} />}
    >
      <Stack padded gap="xs">
        <FormField
          form={form}
          name="description"
          label="Description"
          placeholder="Woman in a red coat, with a dog"
          autoFocus
        />
        {!!takeId && <FormTickBox form={form} name="inTake" label={`In ${seenIn(day, { takeId })}`} />}
        <FormTickBox form={form} name="isMinor" label="A minor" />
      </Stack>
    </Sheet>
  );
}
