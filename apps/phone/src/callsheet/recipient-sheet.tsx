import {
  CALL_STATUSES,
  CALLSHEET_TEXT,
  isMinor,
  line,
  messagesTo,
  PEOPLE_TEXT,
  phoneLink,
  reachOf,
  recipientOf,
  statusDetail,
} from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { InviteRows } from '../coverage/invite-rows';
import { ChoiceField, Row, Sheet, Stack, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { LinkRows } from './link-rows';
import { MessageRows, MessageSheet } from './messages';
import { MoveCallsSheet } from './move-calls-sheet';
import { ResendSheet } from './resend-sheet';

export function RecipientSheet({ id }: { id: string }): ReactNode {
  const day = useDay();
  const act = useAct();
  const attempt = useAttempt();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('callsheet.send');
  const booking = day.bookings.get(id);
  if (!booking) return <Sheet title={PEOPLE_TEXT.removed} />;
  const person = recipientOf(day, booking);
  const { email, phone, textTo, status } = person;
  return (
    <Sheet
      title={booking.personName}
      detail={line(
        booking.role,
        `Call ${clock(booking.callTime)}`,
        CALL_STATUSES[status].label,
        statusDetail(person, clock),
      )}
    >
      {!!phone && (
        <Row
          icon={Phone}
          title={isMinor(booking) ? 'Ring the guardian' : 'Ring'}
          detail={phone}
          onPress={() => attempt(() => Linking.openURL(phoneLink(phone)))}
        />
      )}
      {mayChange && !person.affected && status !== 'confirmed' && (
        <Row
          icon={CircleCheck}
          title={CALLSHEET_TEXT.confirmByPhone}
          onPress={() => act('callsheet.confirmByPhone', { id })}
        />
      )}
      <LinkRows person={person} />
      {mayChange && (
        <>
          <Row
            icon={Mail}
            title={email || textTo ? 'Send to them, or fix the address' : 'Add an address and send'}
            detail={line(email, textTo)}
            onPress={() => open(<ResendSheet person={person} />)}
          />
          <Row
            icon={MessageSquareText}
            title={CALLSHEET_TEXT.writeMessage}
            onPress={() => open(<MessageSheet booking={booking} />)}
          />
          {!day.shoot.calledOff && (
            <Row
              icon={ClockArrowUp}
              title={CALLSHEET_TEXT.moveTheirCall}
              onPress={() => open(<MoveCallsSheet only={booking} />)}
            />
          )}
        </>
      )}
      {mayChange && !!phone && !isMinor(booking) && (
        <Row
          icon={Star}
          title={booking.keyContact ? 'Take off the key contacts' : 'Make a key contact'}
          detail="A key contact’s number is printed on the sheet."
          onPress={() => act('booking.edit', { id, set: { keyContact: !booking.keyContact } })}
        />
      )}
      {day.shoot.type === 'event' && <InviteRows booking={booking} />}
      {mayChange && !!phone && !!reachOf(day, booking).email && (
        <Stack padded>
          <ChoiceField
            label={CALLSHEET_TEXT.reachBy}
            value={booking.reachBy ?? 'mail'}
            options={CALLSHEET_TEXT.ways}
            onChange={(reachBy) => act('booking.edit', { id, set: { reachBy } }, { stay: true })}
          />
        </Stack>
      )}
      <MessageRows messages={messagesTo(day, id).filter(({ bookingIds }) => bookingIds.length === 1)} />
    </Sheet>
  );
}
