import { useCallMove } from '@shootday/client/react';
import {
  type ArgsOf,
  type Booking,
  count,
  latestRevision,
  moveCallsAndSend,
  previewMove,
  type SlipOffer,
  TypedCallMove,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Choice, FormField, Sheet, Stack, Text, TickBox, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function MoveCallsSheet({ only, offer }: { only?: Booking; offer?: SlipOffer }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const { groups, chosen, direction, withSchedule, bookingIds, wholeDay, choose, moveBy } = useCallMove(day, {
    only,
    offer,
  });
  const form = useSchemaForm(TypedCallMove, { minutes: String(offer?.minutes ?? 30) });

  const submit = (run: (move: ArgsOf<'callsheet.moveCalls'>) => unknown): (() => Promise<unknown>) =>
    form.handleSubmit(({ minutes }) => run(moveBy(minutes)));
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
          <ButtonRow>
            <Button grow={2} label="Move only" onPress={move} />
            <Button
              grow={3}
              kind="solid"
              label={`Move and send to ${bookingIds.length}`}
              onPress={submit((args) => moveCallsAndSend(act, args))}
            />
          </ButtonRow>
        ) : (
          <Button kind="solid" label={`Move ${count(bookingIds.length, 'call')}`} onPress={move} />
        )
      }
    >
      <Stack padded gap="m">
        <FormField form={form} name="minutes" label="Minutes" inputMode="numeric" selectTextOnFocus />
        <Choice
          label="Direction"
          value={direction}
          onChange={(to) => choose({ direction: to })}
          options={{ Later: 'Later', Earlier: 'Earlier' }}
        />
        <Text kind="small" colour="soft">
          {previewMove(day, bookingIds, moveBy(typed).minutes, clock)}
        </Text>
        {!only && (
          <Choice
            label="Whose calls"
            value={chosen}
            onChange={(key) => choose({ chosen: key })}
            options={Object.fromEntries(groups.map(({ key, label }) => [key, label]))}
          />
        )}
        {wholeDay && (
          <TickBox
            label="Move the schedule too. Wrap stays."
            value={withSchedule}
            onChange={(ticked) => choose({ withSchedule: ticked })}
          />
        )}
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
