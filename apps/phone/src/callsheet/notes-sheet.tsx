import { CALLSHEET_NOTE_LABELS, CallsheetNoteKind, callsheetNote, Note, step } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const KINDS = CallsheetNoteKind.options;
const Notes = z.record(CallsheetNoteKind, Note);

export function NotesSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const [was] = useState(() => Object.fromEntries(KINDS.map((kind) => [kind, callsheetNote(day, kind)])));
  const form = useSchemaForm(Notes, was);
  const save = form.handleSubmit((notes) => {
    const changed = KINDS.filter((kind) => notes[kind] !== was[kind]);
    const actions = changed.map((kind) =>
      step('callsheet.note', { kind, text: notes[kind], was: { [kind]: was[kind] } }),
    );
    return act('batch', { summary: 'Edit the callsheet’s notes', actions });
  });
  return (
    <Sheet
      title="Callsheet notes"
      detail="They go out with the next send."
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
