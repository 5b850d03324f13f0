import { line, phoneLink } from '@shootday/core';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Row, Sheet, useSheets } from '../kit';
import { TimeSheet } from '../schedule/time-sheet';
import { useClock, useFromDay, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function PersonSheet({ id }: { id: string }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMayChange();
  const booking = useFromDay((day) => day.bookings.get(id));
  if (!booking) return <Sheet title="This person was removed from the day." />;

  const { personName, checkedInAt, phone, guardianPhone } = booking;
  return (
    <Sheet
      title={personName}
      detail={line(booking.role, booking.department, `Call ${clock(booking.callTime)}`, booking.notes)}
    >
      {!!phone && <Row icon={Phone} title="Ring" detail={phone} onPress={() => Linking.openURL(phoneLink(phone))} />}
      {!!guardianPhone && (
        <Row
          icon={Phone}
          title="Ring the guardian"
          detail={line(booking.guardianName, guardianPhone)}
          onPress={() => Linking.openURL(phoneLink(guardianPhone))}
        />
      )}
      {mayChange && !!checkedInAt && (
        <>
          <Row
            icon={Clock}
            title={`In at ${clock(checkedInAt)}`}
            detail="Correct the time"
            onPress={() =>
              open(
                <TimeSheet
                  title="Checked in"
                  detail={personName}
                  time={checkedInAt}
                  onSave={(time) => act('booking.correctTimes', { id, set: { checkedInAt: time } })}
                />,
              )
            }
          />
          <Row
            icon={Undo}
            title="Undo the check-in"
            onPress={() => act('booking.cancelCheckIn', { id, sawCheckedInAt: checkedInAt })}
          />
        </>
      )}
    </Sheet>
  );
}
