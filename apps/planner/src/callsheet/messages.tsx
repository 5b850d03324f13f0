import { Button, Group, Paper, Stack, Text, Textarea } from '@mantine/core';
import {
  type Booking,
  CALLSHEET_TEXT,
  describeReaders,
  messageOutlook,
  sentMessages,
  TypedMessage,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { AcknowledgementList } from '../announcements/acknowledgements';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { useActAndClose } from './dialog';

export function MessageForm({ booking }: { booking: Booking }): ReactNode {
  const day = useDay();
  const actAndClose = useActAndClose();
  const form = useSchemaForm(TypedMessage, { message: '' });
  return (
    <form onSubmit={form.onSubmit(({ message }) => actAndClose('callsheet.send', { to: [booking.id], message }))}>
      <Stack>
        <Text size="sm">{messageOutlook(day, booking)}</Text>
        <Textarea label="Message" autosize minRows={3} autoFocus {...form.getInputProps('message')} />
        <LocalMailNote />
        <Button type="submit" ml="auto">
          {CALLSHEET_TEXT.sendMessage}
        </Button>
      </Stack>
    </form>
  );
}

/** The messages that are on people's pages now. */
export function MessageList(): ReactNode {
  const day = useDay();
  const act = useAct();
  return sentMessages(day).map(({ id, text, bookingIds }) => (
    <Paper key={id} withBorder p="xs" mb="xs">
      <Group wrap="nowrap" justify="space-between" align="start">
        <Stack gap={0} miw={0}>
          <Text size="xs" c="dimmed">
            {CALLSHEET_TEXT.messageTo(describeReaders(day, bookingIds))}
          </Text>
          <Text size="sm" dir="auto" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
            {text}
          </Text>
          <AcknowledgementList messageId={id} />
        </Stack>
        <Button
          variant="default"
          size="xs"
          flex="none"
          aria-label={`Withdraw “${text}”`}
          onClick={() => act('callsheet.withdrawMessage', { id })}
        >
          Withdraw
        </Button>
      </Group>
    </Paper>
  ));
}
