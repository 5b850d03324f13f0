import { hasEarlyCall, line, PEOPLE_TEXT, phoneLink } from '@shootday/core';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Undo from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Row, Sheet, Text, useSheets } from '../kit';
import { TimeSheet } from '../schedule/time-sheet';
import { useClock, useFromDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { DuplicateRows } from './duplicate-rows';
import { EditPersonSheet } from './edit-person-sheet';

export function PersonSheet({ id }: { id: string }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('booking.edit');
  const booking = useFromDay((day) => day.bookings.get(id));
  const early = useFromDay((day) => booking !== undefined && hasEarlyCall(day)(booking));
  if (!booking) return <Sheet title={PEOPLE_TEXT.removed} />;

  const { personName, checkedInAt, checkedOutAt, absent, hadBreakfast, phone, guardianPhone } = booking;
  function timeRow(word: string, field: 'checkedInAt' | 'checkedOutAt', time: string): ReactNode {
    const save = (corrected: string): Promise<boolean> =>
      act('booking.correctTimes', { id, set: { [field]: corrected } });
    const correct = (): void =>
      open(
        <TimeSheet
          title={`Checked ${word.toLowerCase()}`}
          detail={personName}
          time={time}
          timeIn={({ bookings }) => bookings.get(id)?.[field]}
          onSave={save}
        />,
      );
    return <Row icon={Clock} title={`${word} at ${clock(time)}`} detail="Correct the time" onPress={correct} />;
  }
  return (
    <Sheet title={personName} detail={line(booking.role, booking.department, `Call ${clock(booking.callTime)}`)}>
      {mayChange && <DuplicateRows booking={booking} />}
      {!!booking.notes && (
        <Row title="Notes">
          <Text>{booking.notes}</Text>
        </Row>
      )}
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
          {timeRow('In', 'checkedInAt', checkedInAt)}
          {checkedOutAt ? (
            <>
              {timeRow('Out', 'checkedOutAt', checkedOutAt)}
              <Row
                icon={Undo}
                title="Still here: undo the check-out"
                onPress={() => act('booking.correctTimes', { id, set: { checkedOutAt: null } })}
              />
            </>
          ) : (
            <Row icon={LogOut} title="Check out" onPress={() => act('booking.checkOut', { ids: [id] })} />
          )}
          <Row icon={Undo} title="Not here after all" onPress={() => act('booking.cancelCheckIn', { id })} />
        </>
      )}
      {mayChange && !checkedInAt && (
        <Row
          icon={absent ? Undo : CircleSlash}
          title={absent ? 'Expected after all' : 'Mark as absent'}
          onPress={() => act('booking.markAbsent', { id, absent: !absent })}
        />
      )}
      {mayChange && early && (
        <Row
          icon={Coffee}
          title={hadBreakfast ? 'Had no breakfast after all' : 'Had breakfast'}
          detail={`Their meal is then due from ${hadBreakfast ? 'their own call' : 'crew call'}.`}
          onPress={() => act('booking.edit', { id, set: { hadBreakfast: !hadBreakfast } })}
        />
      )}
      {mayChange && (
        <>
          <Row
            icon={Pencil}
            title="Correct their details"
            onPress={() => open(<EditPersonSheet booking={booking} />)}
          />
          <Row
            icon={UserMinus}
            colour="red"
            title="Remove from the day"
            onPress={() => act('booking.remove', { id })}
          />
        </>
      )}
    </Sheet>
  );
}
