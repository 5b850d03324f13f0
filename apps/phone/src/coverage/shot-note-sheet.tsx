import { Note, type Shot } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

const ShotNote = z.object({ notes: Note });

export function ShotNoteSheet({ shot }: { shot: Shot }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(ShotNote, { notes: shot.notes ?? '' });
  const edit = useEdit({ notes: (useDay().shots.get(shot.id) ?? shot).notes ?? '' });
  const save = form.handleSubmit((typed) => edit.save(typed, () => act('shot.note', { id: shot.id, ...typed })));
  return (
    <Sheet
      title={shot.label}
      warning={edit.warning}
      footer={<Button kind="solid" label="Save the notes" onPress={save} />}
    >
      <Stack padded>
        <FormField form={form} name="notes" label="Notes" multiline autoFocus />
      </Stack>
    </Sheet>
  );
}
