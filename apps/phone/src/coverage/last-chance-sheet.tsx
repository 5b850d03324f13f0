import { Flag, orBlank, type Shot, TypedClock, timeOnDay } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, FormTickBox, Sheet, Stack, useSchemaForm } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

const LastChance = z.object({ mustGet: Flag, time: orBlank(TypedClock) });

export function LastChanceSheet({ shot: { id, label, lastChance } }: { shot: Shot }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const form = useSchemaForm(LastChance, { mustGet: true, time: lastChance ? clock(lastChance) : '' });
  const edit = useEdit(day.shots.get(id) ?? {});
  const save = form.handleSubmit(({ mustGet, time }) =>
    edit.save({ mustGet, lastChance: mustGet && time ? timeOnDay(day, time) : null }, (set) =>
      act('shot.edit', { id, set }),
    ),
  );
  return (
    <Sheet title={label} warning={edit.warning} footer={<Button kind="solid" label="Save" onPress={save} />}>
      <Stack padded gap="m">
        <FormTickBox form={form} name="mustGet" label="Must get" />
        <FormField
          form={form}
          name="time"
          label="Last chance"
          placeholder="The end of its block"
          onSubmitEditing={save}
        />
      </Stack>
    </Sheet>
  );
}
