import { useClient } from '@shootday/client/react';
import { DAY_NOTES_TEXT, DELAY_REASON_LABELS, type Delay, onSet, TypedDelay } from '@shootday/core';
import type { ReactNode } from 'react';
import { FormChoice, FormField, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';
import { NoteSheet } from './note-sheet';

/** Notes a delay against the shot in hand, or edits one. */
export function DelaySheet({ delay }: { delay?: Delay }): ReactNode {
  const client = useClient();
  const act = useAct();
  const day = useDay();
  const { block, shot } = onSet(day);
  const edit = useEdit(day.delays.get(delay?.id) ?? delay ?? {});
  const form = useSchemaForm(TypedDelay, {
    minutes: String(delay?.minutes ?? ''),
    reason: delay?.reason ?? 'other',
    note: delay?.note ?? '',
  });
  const save = form.handleSubmit((fields) =>
    delay
      ? edit.save({ ...fields, note: fields.note ?? null }, (set) => act('delay.edit', { id: delay.id, set }))
      : act('delay.add', { ...fields, id: client.newId(), blockId: block?.id, shotId: shot?.id }),
  );
  return (
    <NoteSheet
      noun="delay"
      title={delay ? 'Delay' : DAY_NOTES_TEXT.addDelay}
      detail="It goes in the wrap report, and does not move the schedule."
      warning={edit.warning}
      onSave={save}
      onRemove={delay && (() => act('delay.remove', { id: delay.id }))}
    >
      <FormField form={form} name="minutes" label={DAY_NOTES_TEXT.minutesLost} inputMode="numeric" />
      <FormChoice form={form} name="reason" label="Reason" options={DELAY_REASON_LABELS} />
      <FormField form={form} name="note" label="Note" />
    </NoteSheet>
  );
}
