import { type Booking, formatMinutes, isMinor, line } from '@shootday/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { Button, Icon, Row, Text, useSheets } from '../kit';
import { useClock, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { PersonSheet } from './person-sheet';

export const PersonRow = memo(function PersonRow({
  booking,
  overdue,
}: {
  booking: Booking;
  overdue: number;
}): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMayChange();
  const { id, personName, checkedInAt, checkInCancelledAt } = booking;
  const colour = checkedInAt ? 'green' : overdue > 0 ? 'red' : 'soft';
  const state = checkedInAt ? `In ${clock(checkedInAt)}` : overdue > 0 && `${formatMinutes(overdue)} late`;
  const details = (): void => open(<PersonSheet id={id} />);
  return (
    <Row
      title={personName}
      detail={line(
        booking.role,
        isMinor(booking) && 'Minor',
        `Call ${clock(booking.callTime)}`,
        booking.broughtBack && 'Was removed',
      )}
      leading={<Icon of={checkedInAt ? CircleCheck : overdue > 0 ? CircleAlert : Circle} colour={colour} size={28} />}
      trailing={
        state && (
          <Text kind="smallStrong" colour={colour}>
            {state}
          </Text>
        )
      }
      onPress={
        mayChange && !checkedInAt ? () => act('booking.checkIn', { id, sawCancelledAt: checkInCancelledAt }) : details
      }
      controls={
        <Button
          label={`More for ${personName}`}
          icon={Ellipsis}
          iconOnly
          kind="quiet"
          colour="soft"
          onPress={details}
        />
      }
    />
  );
});
