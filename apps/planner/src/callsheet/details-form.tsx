import { MultiSelect, Stack } from '@mantine/core';
import type { LookUpState } from '@shootday/client/react';
import {
  CALLSHEET_NOTE_LABELS,
  CallsheetNoteKind,
  callsheetNote,
  firstSceneOf,
  isMinor,
  keyContacts,
  line,
  orderedBookings,
  step,
} from '@shootday/core';
import { Drama, NotebookPen } from 'lucide-react';
import type { ReactNode } from 'react';
import { AttachmentsPanel } from '../attachments/attachments-panel';
import { SavedInput } from '../kit/saved-input';
import { FirstLocationPanel, LocationPanels } from '../places/location-panels';
import { LookUpNotes } from '../places/look-up-notes';
import { InDaysProject } from '../projects/in-days-project';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { WeatherPanel } from '../weather/weather-panel';
import { MakeUpInput } from './make-up-input';
import { Panel } from './panel';
import { CallsheetWarnings } from './warnings';

const EXAMPLES: Record<CallsheetNoteKind, string> = {
  weather: 'For example: bring boots, the field is muddy',
  safety: 'For example: safety meeting at call, closed shoes only',
  general: 'For example: breakfast from 06:30',
  departments: 'One to a line, as in “Art: spare kite on standby”',
  radio: 'For example: 1 Production, 2 Open, 6 Camera',
  nextDay: 'Its scenes are added for you once the next day is planned.',
};

function KeyContacts(): ReactNode {
  const day = useDay();
  const act = useAct();
  const adults = orderedBookings(day).filter((booking) => !isMinor(booking));
  function choose(ids: string[]): Promise<boolean> {
    const changed = adults.filter(({ id, keyContact = false }) => keyContact !== ids.includes(id));
    const actions = changed.map(({ id }) => step('booking.edit', { id, set: { keyContact: ids.includes(id) } }));
    return act('batch', { summary: 'Change the key contacts', actions });
  }
  return (
    <MultiSelect
      label="Key contacts"
      description="Theirs are the only crew phone numbers on the sheet."
      searchable
      limit={50}
      disabled={!useMay('booking.edit')}
      data={adults.map(({ id, personName, role }) => ({ value: id, label: line(personName, role) }))}
      value={keyContacts(day).map(({ id }) => id)}
      onChange={choose}
    />
  );
}

function NoteInput({
  kind,
  label = CALLSHEET_NOTE_LABELS[kind],
}: {
  kind: CallsheetNoteKind;
  label?: string;
}): ReactNode {
  const dispatch = useDispatch();
  return (
    <SavedInput
      label={label}
      placeholder={EXAMPLES[kind]}
      multiline
      value={callsheetNote(useDay(), kind)}
      onSave={(text) => dispatch('callsheet.note', { kind, text })}
    />
  );
}

/** What the callsheet needs beyond the schedule and the people. */
export function DetailsForm({ lookUp }: { lookUp: LookUpState }): ReactNode {
  const day = useDay();
  const { locations, bookings } = day;
  return (
    <Stack gap="sm">
      <CallsheetWarnings />
      <LookUpNotes lookUp={lookUp} />
      {locations.size > 0 ? <LocationPanels finding={lookUp.busy} /> : <FirstLocationPanel />}
      <WeatherPanel>
        <NoteInput kind="weather" label="Weather note" />
      </WeatherPanel>
      <AttachmentsPanel />
      {bookings.all().some((booking) => firstSceneOf(day, booking)) && (
        <InDaysProject>
          <Panel title="Cast calls" icon={Drama}>
            <MakeUpInput />
          </Panel>
        </InDaysProject>
      )}
      <Panel title="Contacts and notes" icon={NotebookPen}>
        <KeyContacts />
        {CallsheetNoteKind.options.map((kind) => kind !== 'weather' && <NoteInput key={kind} kind={kind} />)}
      </Panel>
    </Stack>
  );
}
