import { useClient } from '@shootday/client/react';
import { DAY_NOTES_TEXT, INCIDENT_KIND_LABELS, type Incident, IncidentFields } from '@shootday/core';
import type { ReactNode } from 'react';
import { FormChoice, FormField, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';
import { NoteSheet } from './note-sheet';

export function IncidentSheet({ incident }: { incident?: Incident }): ReactNode {
  const client = useClient();
  const act = useAct();
  const form = useSchemaForm(IncidentFields, { kind: incident?.kind ?? 'other', note: incident?.note ?? '' });
  const edit = useEdit(useDay().incidents.get(incident?.id) ?? incident ?? {});
  const save = form.handleSubmit((fields) =>
    incident
      ? edit.save(fields, (set) => act('incident.edit', { id: incident.id, set }))
      : act('incident.add', { ...fields, id: client.newId() }),
  );
  return (
    <NoteSheet
      noun="note"
      title={incident ? 'Incident' : DAY_NOTES_TEXT.addIncident}
      detail="It goes in the whole report, never in the client’s or the editor’s copy."
      warning={edit.warning}
      onSave={save}
      onRemove={incident && (() => act('incident.remove', { id: incident.id }))}
    >
      <FormChoice form={form} name="kind" label="Kind" options={INCIDENT_KIND_LABELS} />
      <FormField form={form} name="note" label={DAY_NOTES_TEXT.whatHappened} multiline />
    </NoteSheet>
  );
}
