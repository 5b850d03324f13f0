import { Button, Checkbox, Group, NativeSelect, SegmentedControl, Stack, Text, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import {
  type ArgsOf,
  type Booking,
  callGroups,
  count,
  latestRevision,
  mayMoveSchedule,
  moveCallsAndSend,
  previewMove,
  type SlipOffer,
  TypedCallMove,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/day-context';
import { useActAndClose } from './dialog';

export function MoveCallsForm({ only, offer }: { only?: Booking; offer?: SlipOffer }): ReactNode {
  const client = useClient();
  const day = useDay();
  const clock = useClock();
  const actAndClose = useActAndClose();
  const [groups] = useState(() => callGroups(day, client.now(), { only, offer }));
  const [chosen, choose] = useState(0);
  const [direction, setDirection] = useState('Later');
  const [withSchedule, setWithSchedule] = useState(true);
  const form = useSchemaForm(TypedCallMove, { minutes: String(offer?.minutes ?? 30) });

  const { bookingIds = [] } = groups[chosen] ?? {};
  const wholeDay = !only && mayMoveSchedule(day, bookingIds);
  const minutes = (direction === 'Later' ? 1 : -1) * (TypedCallMove.safeParse(form.values).data?.minutes ?? 0);
  const move: ArgsOf<'callsheet.moveCalls'> = { minutes, bookingIds, withSchedule: wholeDay && withSchedule };
  const sent = latestRevision(day) !== undefined;

  return (
    <Stack>
      {offer && (
        <Text size="sm">
          The day has slipped, and {count(offer.bookingIds.length, 'person', 'people')} not yet in would only wait.
        </Text>
      )}
      <NativeSelect
        label="Whose calls"
        data={groups.map(({ label }, index) => ({ value: String(index), label }))}
        value={chosen}
        onChange={({ target }) => choose(Number(target.value))}
      />
      <Group grow align="start">
        <TextInput label="Minutes" data-autofocus {...form.getInputProps('minutes')} />
        <SegmentedControl
          mt={24}
          aria-label="Direction"
          data={['Later', 'Earlier']}
          value={direction}
          onChange={setDirection}
        />
      </Group>
      {wholeDay && (
        <Checkbox
          label="Move the schedule too. Wrap stays."
          checked={withSchedule}
          onChange={({ target }) => setWithSchedule(target.checked)}
        />
      )}
      <Text size="sm" c="dimmed">
        {previewMove(day, bookingIds, minutes, clock)}
      </Text>
      {sent && <LocalMailNote />}
      <Group justify="end">
        <Button
          variant={sent ? 'default' : 'filled'}
          onClick={() => form.validate().hasErrors || actAndClose('callsheet.moveCalls', move)}
        >
          {sent ? 'Move only' : `Move ${count(bookingIds.length, 'call')}`}
        </Button>
        {sent && (
          <Button onClick={() => form.validate().hasErrors || actAndClose('batch', moveCallsAndSend(move))}>
            Move and send to {bookingIds.length}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
