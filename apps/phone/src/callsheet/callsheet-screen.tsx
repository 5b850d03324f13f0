import { useNow } from '@shootday/client/react';
import {
  ANNOUNCEMENT_TEXT,
  acknowledgements,
  CALLSHEET_TEXT,
  callsheetSummary,
  count,
  filterRecipients,
  line,
  lunchCount,
  PEOPLE_TEXT,
  type RecipientFilter,
  recipientCounts,
  searchable,
  sentMessages,
  slipOffer,
} from '@shootday/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { TellSheet } from '../announcements/tell-sheet';
import { ArrangeRow } from '../arranging/arrange-sheet';
import { Bar, Button, Choice, Empty, HStack, List, Screen, SearchField, SPACE, Stack, Text, useSheets } from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { NoticesButton } from '../outbox/notices-button';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { TextNextButton } from '../texts/text-next-button';
import { BackOnSheet } from './back-on-sheet';
import { DayButtons } from './day-buttons';
import { MessagesSheet } from './messages';
import { MoveCallsSheet } from './move-calls-sheet';
import { NotesSheet } from './notes-sheet';
import { PdfSheet } from './pdf-sheet';
import { RecipientRow } from './recipient-row';
import { RecipientSheet } from './recipient-sheet';
import { RemindSheet } from './remind-sheet';
import { SendSheet } from './send-sheet';
import { UnsentMail } from './unsent-mail';

const FOUND_BY_EYE = 10;

/** The offer to move calls after a delay shows on an existing button, so that the list does not jump. */
function Tools({ untold }: { untold: number }): ReactNode {
  const act = useAct();
  const { open } = useSheets();
  const mayChange = useMay('callsheet.moveCalls');
  const day = useDay();
  const offer = slipOffer(day, useNow());
  return (
    <HStack>
      {day.shoot.calledOff && untold > 0 ? (
        <Button
          grow={3}
          kind="solid"
          label={CALLSHEET_TEXT.tellMore(untold)}
          disabled={!mayChange}
          onPress={() => act('callsheet.send', { to: 'affected' })}
        />
      ) : (
        <Button
          grow={3}
          icon={ClockArrowUp}
          label={CALLSHEET_TEXT.moveCalls}
          note={offer && `${count(offer.bookingIds.length, 'call')} ${offer.minutes} min later?`}
          noteColour="amber"
          disabled={!mayChange || day.shoot.calledOff !== undefined}
          onPress={() => open(<MoveCallsSheet offer={offer} />)}
        />
      )}
      <Button grow={1.8} icon={NotebookPen} label="Notes" onPress={() => open(<NotesSheet />)} disabled={!mayChange} />
      <NoticesButton screen="callsheet" ItemSheet={RecipientSheet} />
    </HStack>
  );
}

function Announcing(): ReactNode {
  const { open } = useSheets();
  const day = useDay();
  const [latest] = sentMessages(day);
  const { size } = day.callsheetMessages;
  return (
    <HStack>
      <Button
        grow
        icon={Megaphone}
        label={ANNOUNCEMENT_TEXT.title}
        disabled={!useMay('announcement.send')}
        onPress={() => open(<TellSheet />)}
      />
      <Button
        grow
        icon={MessageSquareText}
        label={size > 0 ? count(size, 'message') : 'Messages'}
        spoken={`Messages, ${size}`}
        note={latest && acknowledgements(day, latest.id)?.headline}
        onPress={() => open(<MessagesSheet />)}
      />
    </HStack>
  );
}

export function CallsheetScreen(): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const mayChange = useMay('callsheet.send');
  const [filter, setFilter] = useState<RecipientFilter>('all');
  const [query, setQuery] = useState('');
  useOpenedItem(RecipientSheet);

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
      <Stack gap="xs" style={{ paddingHorizontal: SPACE.s }}>
        <Text kind="title" role="heading">
          {headline}
        </Text>
        {progress ? (
          <Bar label="Sending" value={progress.sent} of={progress.of} />
        ) : (
          <Bar label="Confirmed" value={confirmed} of={people.length} colour="green" />
        )}
        <HStack>
          <Stack grow>
            <Text kind="small" colour={latest && isDraft ? 'amber' : 'soft'}>
              {detail}
            </Text>
          </Stack>
          {people.length > 0 && !day.shoot.calledOff && (
            <Text kind="smallStrong">{PEOPLE_TEXT.lunchFor(lunchCount(day))}</Text>
          )}
        </HStack>
      </Stack>
      <UnsentMail />
      <TextNextButton />
      {people.length > 0 && <Tools untold={reach.affected} />}
      <Announcing />
      <DayButtons />
      {people.length > FOUND_BY_EYE && <SearchField label={PEOPLE_TEXT.search} value={query} onChange={setQuery} />}
      {latest && (
        <HStack>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Choice<RecipientFilter>
              label="Show"
              value={filter}
              onChange={setFilter}
              options={recipientCounts(people)}
            />
          </ScrollView>
        </HStack>
      )}
    </Stack>
  );

  return (
    <Screen
      footer={
        <HStack>
          <Button grow={2} label="PDF" onPress={() => open(<PdfSheet />)} />
          {mayChange && (
            <>
              <Button grow={5} label={CALLSHEET_TEXT.remind} disabled={!latest} onPress={() => open(<RemindSheet />)} />
              {day.shoot.calledOff ? (
                <Button grow={3.5} label={CALLSHEET_TEXT.putBackOn} onPress={() => open(<BackOnSheet />)} />
              ) : (
                <Button
                  grow={2.5}
                  kind={isDraft || reach.affected > 0 ? 'solid' : 'plain'}
                  label="Send"
                  disabled={people.length + reach.everyone === 0}
                  onPress={() => open(<SendSheet />)}
                />
              )}
            </>
          )}
        </HStack>
      }
    >
      <List
        items={shown}
        keyOf={({ booking }) => booking.id}
        draw={(item) => <RecipientRow person={item} />}
        header={
          <>
            {heading}
            {day.shoot.calledOff && <ArrangeRow />}
          </>
        }
        empty={
          <Empty
            icon={ClipboardList}
            title={people.length === 0 ? 'Nobody is booked yet.' : PEOPLE_TEXT.noMatch}
            hint={people.length === 0 ? 'Add people in Check-in, or import a crew list in the planner.' : undefined}
          />
        }
      />
    </Screen>
  );
}
