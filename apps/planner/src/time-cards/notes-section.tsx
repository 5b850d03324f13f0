import { Button, NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import {
  DAY_NOTES_TEXT,
  DELAY_REASON_LABELS,
  delayTitle,
  INCIDENT_KIND_LABELS,
  IncidentFields,
  memberName,
  sortBy,
  TypedDelay,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { useSchemaForm } from '../kit/form';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';

const optionsOf = (labels: Record<string, string>): { value: string; label: string }[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

function NoteButtons(): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  const delay = useSchemaForm(TypedDelay, { minutes: '', reason: 'other', note: '' });
  const incident = useSchemaForm(IncidentFields, { kind: 'other', note: '' });
  return (
    <>
      <DialogButton
        label={DAY_NOTES_TEXT.addDelay}
        title={DAY_NOTES_TEXT.addDelay}
        confirm="Save the delay"
        onConfirm={() =>
          !delay.validate().hasErrors &&
          dispatch('delay.add', { ...delay.getTransformedValues(), id: client.newId() }).then(delay.reset)
        }
      >
        <TextInput label={DAY_NOTES_TEXT.minutesLost} data-autofocus {...delay.getInputProps('minutes')} />
        <NativeSelect label="Reason" data={optionsOf(DELAY_REASON_LABELS)} {...delay.getInputProps('reason')} />
        <TextInput label="Note" {...delay.getInputProps('note')} />
      </DialogButton>
      <DialogButton
        label={DAY_NOTES_TEXT.addIncident}
        title={DAY_NOTES_TEXT.addIncident}
        confirm="Save the note"
        onConfirm={() =>
          !incident.validate().hasErrors &&
          dispatch('incident.add', { ...incident.getTransformedValues(), id: client.newId() }).then(incident.reset)
        }
      >
        <NativeSelect label="Kind" data={optionsOf(INCIDENT_KIND_LABELS)} {...incident.getInputProps('kind')} />
        <Textarea
          label={DAY_NOTES_TEXT.whatHappened}
          autosize
          minRows={3}
          data-autofocus
          {...incident.getInputProps('note')}
        />
      </DialogButton>
    </>
  );
}

export function NotesSection(): ReactNode {
  const { delays, incidents } = useDay();
  const workspace = useLoadedWorkspace();
  const clock = useClock();
  const act = useAct();
  const mayNote = useMay('delay.add');
  const notes = [
    ...delays
      .all()
      .map((delay) => ({ ...delay, title: `Delay: ${delayTitle(delay)}`, removal: 'delay.remove' as const })),
    ...incidents.all().map((incident) => ({
      ...incident,
      title: `Incident: ${INCIDENT_KIND_LABELS[incident.kind]}`,
      removal: 'incident.remove' as const,
    })),
  ];
  return (
    <Section title={DAY_NOTES_TEXT.title} actions={mayNote && <NoteButtons />}>
      <RecordList
        empty="None were noted."
        rows={sortBy(notes, ({ at }) => at)}
        columns={[
          { head: 'Note', line: 'first', cell: ({ title, note }) => <TwoLines first={title} second={note} /> },
          {
            head: 'Noted',
            line: 'last',
            right: true,
            cell: ({ id, at, notedBy, title, removal }) => (
              <>
                {clock(at)} by {memberName(workspace, notedBy)}
                {mayNote && (
                  <Button
                    size="xs"
                    ml="sm"
                    variant="subtle"
                    aria-label={`Remove ${title}`}
                    onClick={() => act(removal, { id })}
                  >
                    Remove
                  </Button>
                )}
              </>
            ),
          },
        ]}
      />
    </Section>
  );
}
