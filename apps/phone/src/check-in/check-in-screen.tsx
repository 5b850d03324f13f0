import { useNow } from '@shootday/client/react';
import {
  type Booking,
  type Day,
  duplicateOf,
  headcount,
  line,
  lunchCount,
  minutesOverdue,
  PEOPLE_TEXT,
  searchable,
  sortBy,
} from '@shootday/core';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, Choice, Screen, SearchField, SPACE, Stack, Text, TitleBar, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { CheckOutSheet } from '../time-cards/check-out-sheet';
import { AddPersonSheet } from './add-person-sheet';
import { PeopleList } from './people-list';

type Filter = 'all' | 'expected' | 'late' | 'in';

const FILTERS: Record<Filter, (booking: Booking, day: Day, now: number) => boolean> = {
  all: () => true,
  expected: (booking) => !booking.checkedInAt,
  late: (booking, day, now) => minutesOverdue(day, booking, now) > 0,
  in: (booking) => booking.checkedInAt !== undefined,
};

export function CheckInScreen(): ReactNode {
  'use memo';
  const day = useDay();
  const now = useNow();
  const { open } = useSheets();
  const mayChange = useMay('booking.add');
  const [query, setQuery] = useState('');
  // People stay listed until the filter changes, so that checking one in does not move the next row.
  const [view, setView] = useState({ filter: 'all' as Filter, shown: new Set<string>() });

  const bookings = day.bookings.all();
  const search = useMemo(() => {
    const byCall = sortBy(
      bookings,
      ({ callTime }) => callTime,
      ({ order }) => order,
    );
    return searchable(byCall, ({ personName, role, department }) => [personName, role, department].join(' '));
  }, [bookings]);
  const found = search(query);
  const people =
    view.filter === 'all'
      ? found
      : found.filter((booking) => view.shown.has(booking.id) || FILTERS[view.filter](booking, day, now));
  const choose = (filter: Filter): void =>
    setView({
      filter,
      shown: new Set(bookings.filter((booking) => FILTERS[filter](booking, day, now)).map(({ id }) => id)),
    });

  const { booked, present, late } = headcount(day, now);
  const twice = useMemo(() => day.bookings.all().find((booking) => duplicateOf(day, booking)), [day]);
  const unlisted = people.length === 0 ? query : '';
  const add = (): void => open(<AddPersonSheet name={unlisted} />);
  return (
    <Screen
      header={
        <TitleBar title="Check-in" detail={`${present} of ${booked} in`}>
          {mayChange && (
            <Button
              kind="quiet"
              icon={LogOut}
              label="Out"
              spoken="Check people out"
              onPress={() => open(<CheckOutSheet />)}
            />
          )}
          {mayChange && <Button kind="quiet" icon={UserPlus} label="Add" spoken="Add a person" onPress={add} />}
        </TitleBar>
      }
      underToast={
        <Text colour={twice ? 'amber' : 'soft'} numberOfLines={2}>
          {line(
            booked > 0 && PEOPLE_TEXT.lunchFor(lunchCount(day)),
            twice && `${twice.personName} may be listed twice`,
          )}
        </Text>
      }
      tools={
        <Stack style={{ padding: SPACE.s }}>
          <SearchField label={PEOPLE_TEXT.search} value={query} onChange={setQuery} />
          <Choice
            label="Show"
            value={view.filter}
            onChange={choose}
            options={{
              all: `All ${booked}`,
              expected: `Not in ${booked - present}`,
              late: `Late ${late}`,
              in: `In ${present}`,
            }}
          />
        </Stack>
      }
    >
      <PeopleList ids={people.map(({ id }) => id)} search={query} now={now} />
    </Screen>
  );
}
