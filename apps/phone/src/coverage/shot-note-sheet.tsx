import { Note, type Shot } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useAct } from '../sync/use-act';

const ShotNote = z.object({ notes: Note });

export function ShotNoteSheet({ shot }: { shot: Shot }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(ShotNote, { notes: shot.notes ?? '' });
  const save = form.handleSubmit(({ notes }) =>
    act('shot.note', { id: shot.id, notes, was: { notes: shot.notes ?? null } }),
  );
  return (
    <Sheet title={shot.label} footer={<Button kind="solid" label="Save the notes" onPress={save} />}>
      <Stack padded>
        <FormField form={form} name="notes" label="Notes" multiline autoFocus />
      </Stack>
    </Sheet>
  );
}
