import { Button, Checkbox, Group, NativeSelect, SegmentedControl, Stack, Text, TextInput } from '@mantine/core';
import { useCallMove, type WhoseCalls } from '@shootday/client/react';
import { CALLSHEET_TEXT, count, latestRevision, moveCallsAndSend, previewMove, TypedCallMove } from '@shootday/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/day-context';
import { useActAndClose } from './dialog';

export function MoveCallsForm(whose: WhoseCalls): ReactNode {
  const { only, offer } = whose;
  const day = useDay();
  const clock = useClock();
  const actAndClose = useActAndClose();
  const { groups, chosen, direction, withSchedule, bookingIds, wholeDay, choose, moveBy } = useCallMove(day, whose);
  const form = useSchemaForm(TypedCallMove, { minutes: String(offer?.minutes ?? 30) });

  const move = moveBy(TypedCallMove.safeParse(form.values).data?.minutes ?? 0);
  const sent = latestRevision(day) !== undefined;

  return (
    <Stack>
      {offer && <Text size="sm">{CALLSHEET_TEXT.slipped(offer.bookingIds.length)}</Text>}
      <NativeSelect
        label={CALLSHEET_TEXT.whoseCalls}
        data={[
          ...(bookingIds.length === 0 ? [{ value: chosen, label: 'Nobody' }] : []),
          ...groups.map(({ key, label }) => ({ value: key, label })),
        ]}
        value={chosen}
        onChange={({ target }) => choose({ chosen: target.value })}
      />
      <Group grow align="start">
        <TextInput
          label="Minutes"
          data-autofocus
          autoFocus={only !== undefined}
          {...form.getInputProps('minutes')}
          onFocus={({ target }) => target.select()}
        />
        <SegmentedControl
          mt={24}
          aria-label="Direction"
          data={['Later', 'Earlier']}
          value={direction}
          onChange={(to) => choose({ direction: to })}
        />
      </Group>
      {wholeDay && (
        <Checkbox
          label={CALLSHEET_TEXT.moveSchedule}
          checked={withSchedule}
          onChange={({ target }) => choose({ withSchedule: target.checked })}
        />
      )}
      <Text size="sm" c="dimmed">
        {previewMove(day, bookingIds, move.minutes, clock)}
      </Text>
      {sent && <LocalMailNote />}
      <Group justify="end">
        <Button
          variant={sent ? 'default' : 'filled'}
          onClick={() => form.validate().hasErrors || actAndClose('callsheet.moveCalls', move)}
        >
          {sent ? CALLSHEET_TEXT.moveOnly : `Move ${count(bookingIds.length, 'call')}`}
        </Button>
        {sent && (
          <Button onClick={() => form.validate().hasErrors || moveCallsAndSend(actAndClose, move)}>
            {CALLSHEET_TEXT.moveAndSend(bookingIds.length)}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
