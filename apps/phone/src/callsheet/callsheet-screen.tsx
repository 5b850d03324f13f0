import { useNow } from '@shootday/client/react';
import {
  callsheetSummary,
  count,
  filterRecipients,
  line,
  lunchCount,
  type RecipientFilter,
  recipientCounts,
  searchable,
  slipOffer,
} from '@shootday/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { Across, Bar, Button, Choice, Empty, List, Screen, SearchField, SPACE, Stack, Text, useSheets } from '../kit';
import type { TabScreen } from '../navigation/routes';
import { NoticeStrip } from '../outbox/notice-strip';
import { useOpenItem } from '../outbox/use-open-item';
import { useDay, useMayChange } from '../shoots/shoot-context';
import { MoveCallsSheet } from './move-calls-sheet';
import { NotesSheet } from './notes-sheet';
import { PdfSheet } from './pdf-sheet';
import { RecipientRow } from './recipient-row';
import { RecipientSheet } from './recipient-sheet';
import { RemindSheet } from './remind-sheet';
import { SendSheet } from './send-sheet';

const sheetFor = (id: string): ReactNode => <RecipientSheet id={id} />;

/** The offer to follow a slip rides on a button that is always there, so the list never jumps. */
function Tools(): ReactNode {
  const { open } = useSheets();
  const offer = slipOffer(useDay(), useNow());
  return (
    <Across>
      <Button
        grow={2}
        icon={ClockArrowUp}
        label="Move calls"
        note={offer && `${count(offer.bookingIds.length, 'call')} could be ${offer.minutes} min later`}
        noteColour="amber"
        onPress={() => open(<MoveCallsSheet offer={offer} />)}
      />
      <Button grow icon={NotebookPen} label="Notes" onPress={() => open(<NotesSheet />)} />
    </Across>
  );
}

export function CallsheetScreen(props: TabScreen<'Callsheet'>): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const mayChange = useMayChange();
  const [filter, setFilter] = useState<RecipientFilter>('all');
  const [query, setQuery] = useState('');
  useOpenItem(props, sheetFor);

  const { people, latest, isDraft, headline, detail, progress, confirmed, reach } = useMemo(
    () => callsheetSummary(day),
    [day],
  );
  const search = useMemo(
    () => searchable(people, ({ booking }) => line(booking.personName, booking.role, booking.department)),
    [people],
  );
  const shown = filterRecipients(search(useDeferredValue(query)), filter);

  const heading = (
    <Stack style={{ padding: SPACE.s }}>
      <Stack style={{ padding: SPACE.s }}>
        <Across wrap gap="none" style={{ justifyContent: 'space-between', columnGap: SPACE.s }}>
          <Text kind="title" role="heading">
            {headline}
          </Text>
          <Text kind="smallStrong">Lunch for {lunchCount(day)}</Text>
        </Across>
        {progress ? (
          <Bar label="Sending" value={progress.sent} of={progress.of} />
        ) : (
          <Bar label="Confirmed" value={confirmed} of={people.length} colour="green" />
        )}
        <Text kind="small" colour={latest && isDraft ? 'amber' : 'soft'}>
          {detail}
        </Text>
      </Stack>
      {mayChange && people.length > 0 && <Tools />}
      <SearchField label="Search by name or role" value={query} onChange={setQuery} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Choice<RecipientFilter> label="Show" value={filter} onChange={setFilter} options={recipientCounts(people)} />
      </ScrollView>
    </Stack>
  );

  return (
    <Screen
      underToast={
        <NoticeStrip screen="callsheet" sheetFor={sheetFor} otherwise="Tap someone to ring, text or send again." />
      }
      footer={
        <Across>
          <Button grow={2} label="PDF" onPress={() => open(<PdfSheet />)} />
          {mayChange && (
            <>
              <Button grow={5} label="Remind unopened" disabled={!latest} onPress={() => open(<RemindSheet />)} />
              <Button
                grow={2.5}
                kind={isDraft || reach.affected > 0 ? 'solid' : 'plain'}
                label="Send"
                disabled={people.length === 0}
                onPress={() => open(<SendSheet />)}
              />
            </>
          )}
        </Across>
      }
    >
      <List
        data={shown}
        keyExtractor={({ booking }) => booking.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <RecipientRow person={item} />}
        ListHeaderComponent={heading}
        ListEmptyComponent={
          <Empty
            icon={ClipboardList}
            title={people.length === 0 ? 'Nobody is booked yet.' : 'Nobody matches.'}
            hint={people.length === 0 ? 'Add people in Check-in, or import a crew list in the planner.' : undefined}
          />
        }
      />
    </Screen>
  );
}
