import { TypedMinutes, wholeNumber } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Across, Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useAct } from '../sync/use-act';

/** A shot or a block. */
export interface Extendable {
  type: 'shot.extend' | 'block.extend';
  id: string;
  name: string;
}

const Custom = z.object({ minutes: TypedMinutes.pipe(wholeNumber(1, 1440)) });

export function ExtendButton({
  target: { type, id, name },
  minutes,
}: {
  target: Extendable;
  minutes: number;
}): ReactNode {
  const act = useAct();
  return (
    <Button
      grow
      label={`+${minutes}`}
      spoken={`+${minutes} min on ${name}`}
      onPress={() => act(type, { id, minutes })}
    />
  );
}

export function ExtendSheet({ target }: { target: Extendable }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(Custom, { minutes: '' });
  const submit = (sign: 1 | -1): (() => Promise<unknown>) =>
    form.handleSubmit(({ minutes }) => act(target.type, { id: target.id, minutes: sign * minutes }));
  return (
    <Sheet
      title={`Extend ${target.name}`}
      detail="The rest of the day shifts to match."
      footer={
        <Across>
          <Button grow label="Trim" onPress={submit(-1)} />
          <Button grow={2} kind="solid" label="Extend" onPress={submit(1)} />
        </Across>
      }
    >
      <Stack padded gap="l">
        <Across>
          {[5, 10, 15, 30].map((minutes) => (
            <ExtendButton key={minutes} target={target} minutes={minutes} />
          ))}
        </Across>
        <FormField form={form} name="minutes" label="Minutes" inputMode="numeric" onSubmitEditing={submit(1)} />
      </Stack>
    </Sheet>
  );
}
