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
import { Across, Button, Choice, FormField, Sheet, Stack, Text, TickBox, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function MoveCallsSheet({ only, offer }: { only?: Booking; offer?: SlipOffer }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const [groups] = useState(() => callGroups(day, client.now(), { only, offer }));
  const [chosen, choose] = useState('0');
  const [direction, setDirection] = useState('later');
  const [withSchedule, setWithSchedule] = useState(true);
  const form = useSchemaForm(TypedCallMove, { minutes: String(offer?.minutes ?? 30) });

  const { bookingIds = [] } = groups[Number(chosen)] ?? {};
  const sign = direction === 'later' ? 1 : -1;
  const wholeDay = !only && mayMoveSchedule(day, bookingIds);
  const submit = (run: (move: ArgsOf<'callsheet.moveCalls'>) => unknown): (() => Promise<unknown>) =>
    form.handleSubmit(({ minutes }) =>
      run({ minutes: sign * minutes, bookingIds, withSchedule: wholeDay && withSchedule }),
    );
  const move = submit((args) => act('callsheet.moveCalls', args));
  const typed = TypedCallMove.safeParse(form.watch()).data?.minutes ?? 0;

  return (
    <Sheet
      title={only ? `Move ${only.personName}’s call` : 'Move calls'}
      detail={
        offer &&
        `The day has slipped, and ${count(offer.bookingIds.length, 'person', 'people')} not yet in would only wait.`
      }
      footer={
        latestRevision(day) ? (
          <Across>
            <Button grow={2} label="Move only" onPress={move} />
            <Button
              grow={3}
              kind="solid"
              label={`Move and send to ${bookingIds.length}`}
              onPress={submit((args) => act('batch', moveCallsAndSend(args)))}
            />
          </Across>
        ) : (
          <Button kind="solid" label={`Move ${count(bookingIds.length, 'call')}`} onPress={move} />
        )
      }
    >
      <Stack padded gap="m">
        {!only && (
          <Choice
            label="Whose calls"
            value={chosen}
            onChange={choose}
            options={Object.fromEntries(groups.map(({ label }, index) => [index, label]))}
          />
        )}
        <FormField form={form} name="minutes" label="Minutes" inputMode="numeric" selectTextOnFocus />
        <Choice
          label="Direction"
          value={direction}
          onChange={setDirection}
          options={{ later: 'Later', earlier: 'Earlier' }}
        />
        {wholeDay && (
          <TickBox label="Move the schedule too. Wrap stays." value={withSchedule} onChange={setWithSchedule} />
        )}
        <Text kind="small" colour="soft">
          {previewMove(day, bookingIds, sign * typed, clock)}
        </Text>
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
