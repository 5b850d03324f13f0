import { type Booking, COMMON_TEXT, formatMinutes, isMinor, line } from '@shootday/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo, type ReactNode } from 'react';
import { Button, type Colour, type Glyph, Icon, Row, Tag, Text, useSheets } from '../kit';
import { useClock, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { PersonSheet } from './person-sheet';

function lookOf(
  { checkedInAt, checkedOutAt, absent }: Booking,
  overdue: number,
  clock: (moment: string) => string,
): { icon: Glyph; colour: Colour; state?: string } {
  if (checkedOutAt) return { icon: LogOut, colour: 'soft', state: `Out ${clock(checkedOutAt)}` };
  if (checkedInAt) return { icon: CircleCheck, colour: 'green', state: `In ${clock(checkedInAt)}` };
  if (absent) return { icon: CircleSlash, colour: 'soft', state: 'Absent' };
  return overdue > 0
    ? { icon: CircleAlert, colour: 'red', state: `${formatMinutes(overdue)} late` }
    : { icon: Circle, colour: 'soft' };
}

export const PersonRow = memo(function PersonRow({
  booking,
  overdue,
  duplicated,
}: {
  booking: Booking;
  overdue: number;
  duplicated: boolean;
}): ReactNode {
  'use memo';
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('booking.checkIn');
  const { id, personName, checkedInAt } = booking;
  const { icon, colour, state } = lookOf(booking, overdue, clock);
  const details = (): void => open(<PersonSheet id={id} />);
  return (
    <Row
      title={personName}
      detail={line(booking.role, isMinor(booking) && 'Minor', booking.broughtBack && 'Removed, then brought back')}
      trailing={duplicated && <Tag label="Duplicate?" colour="amber" />}
      leading={<Icon of={icon} colour={colour} size={28} />}
      onPress={mayChange && !checkedInAt ? () => act('booking.checkIn', { id }) : details}
      controls={
        <Button
          label={COMMON_TEXT.moreFor(personName)}
          icon={Ellipsis}
          iconOnly
          kind="quiet"
          colour="soft"
          onPress={details}
        />
      }
    >
      {/* The state shares a line that is always there, so that checking in never moves the next row. */}
      <Text kind="small" colour="soft">
        {`Call ${clock(booking.callTime)}${state ? ' · ' : ''}`}
        <Text kind="smallStrong" colour={colour}>
          {state}
        </Text>
      </Text>
    </Row>
  );
});
