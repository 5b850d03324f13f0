import { duplicateOf, minutesOverdue, PEOPLE_TEXT } from '@shootday/core';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { Empty, List } from '../kit';
import { useFromDay, useMay } from '../shoots/shoot-context';
import { PersonRow } from './person-row';

interface PeopleListProps {
  ids: string[];
  search: string;
  now: number;
}

function Person({ id, now }: { id: string; now: number }): ReactNode {
  const booking = useFromDay((day) => day.bookings.get(id));
  const overdue = useFromDay((day) => (booking ? minutesOverdue(day, booking, now) : 0));
  const duplicated = useFromDay((day) => booking !== undefined && duplicateOf(day, booking) !== undefined);
  return booking && <PersonRow booking={booking} overdue={overdue} duplicated={duplicated} />;
}

function listsTheSame(a: PeopleListProps, b: PeopleListProps): boolean {
  if (a.now !== b.now || a.search !== b.search) return false;
  return a.ids.length === b.ids.length && a.ids.every((id, index) => id === b.ids[index]);
}

/** Each row follows its own booking, so that a check-in draws one row and the list is not measured again. */
export const PeopleList = memo(function PeopleList({ ids, search, now }: PeopleListProps): ReactNode {
  'use memo';
  const nobodyBooked = useFromDay(({ bookings }) => bookings.size === 0);
  const mayChange = useMay('booking.add');
  return (
    <List
      items={ids}
      search={search}
      rowHeight={83}
      keyOf={(id) => id}
      draw={(item) => <Person id={item} now={now} />}
      empty={
        <Empty
          icon={Users}
          title={nobodyBooked ? 'Nobody is booked yet.' : PEOPLE_TEXT.noMatch}
          hint={mayChange ? 'Tap Add for someone who is not on the list.' : undefined}
        />
      }
    />
  );
}, listsTheSame);
