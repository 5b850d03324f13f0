import { useClient } from '@shootday/client/react';
import {
  type Block,
  blockTitle,
  Flag,
  Minutes,
  Name,
  Note,
  nextShotLabel,
  orBlank,
  TypedMinutes,
  USUAL_SHOT_MINUTES,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, FormTickBox, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const NewShot = z.object({
  label: Name,
  description: orBlank(Note),
  plannedMinutes: TypedMinutes.pipe(Minutes),
  mustGet: Flag,
});

export function AddShotSheet({ block }: { block: Block }): ReactNode {
  const client = useClient();
  const act = useAct();
  const form = useSchemaForm(NewShot, {
    label: nextShotLabel(useDay(), block),
    description: '',
    plannedMinutes: String(USUAL_SHOT_MINUTES),
    mustGet: false,
  });
  const add = form.handleSubmit((shot) => act('shot.add', { ...shot, id: client.newId(), blockId: block.id }));
  return (
    <Sheet
      title="Add a shot"
      detail={`To ${blockTitle(block)}`}
      footer={<Button kind="solid" label="Add shot" onPress={add} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="label" label="Shot" selectTextOnFocus />
        <FormField form={form} name="description" label="Description" />
        <FormField form={form} name="plannedMinutes" label="Minutes" inputMode="numeric" selectTextOnFocus />
        <FormTickBox form={form} name="mustGet" label="Must get" />
      </Stack>
    </Sheet>
  );
}
