import { type Booking, duplicateOf, line } from '@shootday/core';
import Merge from 'lucide-react-native/icons/merge';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Row } from '../kit';
import { useClock, useFromDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function DuplicateRows({ booking }: { booking: Booking }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const other = useFromDay((day) => duplicateOf(day, booking));
  if (!other) return null;
  const pair = { id: booking.id, otherId: other.id };
  return (
    <>
      <Row
        icon={Merge}
        colour="amber"
        title="Listed twice: make them one"
        detail={line(`The other’s call is ${clock(other.callTime)}`, other.role, other.phone)}
        onPress={() => act('booking.merge', pair)}
      />
      <Row icon={Users} title="They are two people" onPress={() => act('booking.keepApart', pair)} />
    </>
  );
}
