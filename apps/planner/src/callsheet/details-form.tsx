import { Fieldset, MultiSelect, Stack } from '@mantine/core';
import {
  CALLSHEET_NOTE_LABELS,
  CallsheetNoteKind,
  callsheetNote,
  isMinor,
  keyContacts,
  line,
  orderedBookings,
  sortBy,
  step,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { CallsheetWarnings } from './warnings';

const EXAMPLES: Record<CallsheetNoteKind, string> = {
  weather: 'For example: clear, high 24°, light wind',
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

/** What the callsheet needs beyond the schedule, the people and the locations. */
export function DetailsForm(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  return (
    <Fieldset variant="unstyled" disabled={!useMay('callsheet.note')}>
      <Stack gap="sm">
        <CallsheetWarnings />
        <KeyContacts />
        {sortBy(day.locations.all(), ({ name }) => name).map(({ id, name, hospital }) => (
          <SavedInput
            key={id}
            recordId={id}
            label={`Nearest hospital to ${name}`}
            placeholder="Name, address and phone"
            value={hospital}
            onSave={(text) => dispatch('location.edit', { id, set: { hospital: text.trim() || null } })}
          />
        ))}
        {CallsheetNoteKind.options.map((kind) => (
          <SavedInput
            key={kind}
            label={CALLSHEET_NOTE_LABELS[kind]}
            placeholder={EXAMPLES[kind]}
            multiline
            value={callsheetNote(day, kind)}
            onSave={(text) => dispatch('callsheet.note', { kind, text })}
          />
        ))}
      </Stack>
    </Fieldset>
  );
}
