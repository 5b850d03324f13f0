import { CALLSHEET_NOTE_LABELS, CallsheetNoteKind, callsheetNote, Note, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

const KINDS = CallsheetNoteKind.options;
const Notes = z.record(CallsheetNoteKind, Note);

export function NotesSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const current = Object.fromEntries(KINDS.map((kind) => [kind, callsheetNote(day, kind)]));
  const form = useSchemaForm(Notes, current);
  const edit = useEdit(current);
  const save = form.handleSubmit((notes) =>
    edit.save(notes, (set) => {
      const actions = KINDS.filter((kind) => kind in set).map((kind) =>
        step('callsheet.note', { kind, text: notes[kind] }),
      );
      return act('batch', { summary: 'Edit the callsheet’s notes', actions });
    }),
  );
  return (
    <Sheet
      title="Callsheet notes"
      detail="They go out with the next send."
      warning={edit.warning}
      footer={<Button kind="solid" label="Save the notes" onPress={save} />}
    >
      <Stack padded gap="m">
        {KINDS.map((kind) => (
          <FormField key={kind} form={form} name={kind} label={CALLSHEET_NOTE_LABELS[kind]} multiline />
        ))}
      </Stack>
    </Sheet>
  );
}
