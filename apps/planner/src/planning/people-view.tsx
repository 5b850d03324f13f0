import { Alert, Stack } from '@mantine/core';
import { useClient, useProject, useShoots } from '@shootday/client/react';
import {
  type Booking,
  callFollows,
  count,
  type Day,
  doubleBookings,
  isMinor,
  lateCallWarning,
  line,
  neighbouringShoots,
  typedOverQuestion,
  unavailableOn,
  type Values,
} from '@shootday/core';
import { contactSheet } from '@shootday/formats';
import { type ReactNode, useMemo } from 'react';
import { useTypedOver } from '../callsheet/use-typed-over';
import type { CellNote } from '../grid/grid-props';
import { useDay } from '../shoots/day-context';
import { AddressBookButton } from './address-book-button';
import { SheetGrid } from './sheet-grid';
import { useDays } from './use-days';
import { useDaySheet } from './use-sheet';

const CLASHES_LISTED = 3;

const isCounted = (day: Day, booking: Booking): boolean => !!booking.onSetTime && callFollows(day, booking);

function callNote(day: Day, booking: Booking): CellNote | undefined {
  const late = lateCallWarning(day, booking);
  if (late) return { tone: 'warning', message: `${late} Clear it to count back from that scene.` };
  return isCounted(day, booking) ? { hint: 'auto' } : undefined;
}

export function PeopleView(): ReactNode {
  const client = useClient();
  const day = useDay();
  const project = useProject(day.shoot.projectId);
  const live = useDaySheet('crew');
  const { dialog, ...typedOver } = useTypedOver(
    ({ type, args: { id, set } }) =>
      type === 'booking.edit'
        ? typedOverQuestion(client.day(day.shoot.id) ?? day, String(id), set as Values)
        : undefined,
    (id) => day.bookings.where('replacesId', id)[0]?.id,
  );
  const others = useDays(neighbouringShoots(useShoots(), day.shoot));
  const clashes = useMemo(() => doubleBookings(day, others), [day, others]);
  const unavailable = useMemo(() => unavailableOn(day, project), [day, project]);
  const cannotWork = [...unavailable].flatMap(([id, message]) => (day.bookings.get(id) ? message : []));
  const people = day.bookings.all();
  const minors = people.filter(isMinor).length;

  function note(id: string, field: string): CellNote | undefined {
    const booking = day.bookings.get(id);
    const message = unavailable.get(id) ?? clashes.get(id);
    if (field === 'personName' && message) return { tone: 'warning', message };
    if (booking && field === 'callTime') return callNote(day, booking);
    if (!booking || !isMinor(booking)) return undefined;
    const unguarded = !booking.guardianName && { tone: 'warning' as const, message: 'A minor needs a guardian.' };
    if (field === 'personName') return { hint: 'Minor', ...unguarded };
    if (field === 'guardianEmail' && !booking.guardianEmail)
      return { tone: 'warning', message: 'A minor’s callsheet goes to the guardian’s email.' };
    return (field === 'guardianName' && unguarded) || undefined;
  }

  return (
    <Stack h="100%" gap="xs">
      <SheetGrid
        title="People"
        noun={['person', 'people']}
        live={live}
        note={note}
        {...typedOver}
        summary={line(
          count(people.length, 'person', 'people'),
          `${people.filter(({ isTalent }) => isTalent).length} talent`,
          minors > 0 && count(minors, 'minor'),
          people.some((booking) => isCounted(day, booking)) &&
            'An “auto” call follows that person’s first scene, until you type over it or send it',
        )}
        tools={() => <AddressBookButton live={live} book={contactSheet} />}
      />
      {dialog}
      {cannotWork.length > 0 && (
        <Alert color="amber" py="xs" flex="none">
          {cannotWork.slice(0, CLASHES_LISTED).join(' ')}
        </Alert>
      )}
      {clashes.size > 0 && (
        <Alert
          color="amber"
          title={`${count(clashes.size, 'person is', 'people are')} booked twice`}
          py="xs"
          flex="none"
        >
          {[...clashes.values()].slice(0, CLASHES_LISTED).join(' ')}
          {clashes.size > CLASHES_LISTED && ' The others are marked in the grid.'}
        </Alert>
      )}
    </Stack>
  );
}
