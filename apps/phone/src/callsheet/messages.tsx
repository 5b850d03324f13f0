import { useWorkspace } from '@shootday/client/react';
import {
  acknowledgements,
  type Booking,
  CALLSHEET_TEXT,
  type CallsheetMessage,
  describeReaders,
  messageOutlook,
  sentMessages,
  TypedMessage,
} from '@shootday/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { AcknowledgementsSheet } from '../announcements/acknowledgements-sheet';
import { Button, Empty, FormField, Row, Sheet, Stack, Text, useSchemaForm, useSheets } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { GroupChatRow } from '../texts/text-next-sheet';

export function MessageSheet({ booking }: { booking: Booking }): ReactNode {
  const day = useDay();
  const act = useAct();
  const form = useSchemaForm(TypedMessage, { message: '' });
  const send = form.handleSubmit(({ message }) => act('callsheet.send', { to: [booking.id], message }));
  return (
    <Sheet
      title={CALLSHEET_TEXT.messageTo(booking.personName)}
      detail={messageOutlook(day, booking)}
      footer={<Button kind="solid" label={CALLSHEET_TEXT.sendMessage} onPress={send} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="message" label="Message" multiline />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}

export function MessageRows({ messages }: { messages: CallsheetMessage[] }): ReactNode {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  return messages.map(({ id, text, bookingIds }) => {
    const standing = acknowledgements(day, id);
    return (
      <Row
        key={id}
        detail={standing?.headline}
        onPress={standing && (() => open(<AcknowledgementsSheet id={id} />))}
        title={`To ${describeReaders(day, bookingIds)}`}
        controls={
          <Button
            kind="quiet"
            label="Withdraw"
            spoken={`Withdraw “${text}”`}
            onPress={() => act('callsheet.withdrawMessage', { id })}
          />
        }
      >
        <Text>{text}</Text>
      </Row>
    );
  });
}

export function MessagesSheet(): ReactNode {
  const messages = sentMessages(useDay());
  const settings = useWorkspace()?.settings;
  return (
    <Sheet
      title="Messages"
      detail="Withdrawing one takes it off pages and later mail. Mail that has gone stays as it is."
    >
      {settings && <GroupChatRow settings={settings} />}
      <MessageRows messages={messages} />
      {messages.length === 0 && (
        <Empty
          icon={MessageSquareText}
          title="No messages on people’s pages."
          hint="Add one to a send, or tap a person to write to them alone."
        />
      )}
    </Sheet>
  );
}
