import { useCallMove, type WhoseCalls } from '@shootday/client/react';
import {
  type ArgsOf,
  CALLSHEET_TEXT,
  count,
  latestRevision,
  moveCallsAndSend,
  previewMove,
  TypedCallMove,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Choice, ChoiceField, FormField, Sheet, Stack, Text, TickBox, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function MoveCallsSheet(whose: WhoseCalls): ReactNode {
  const { only, offer } = whose;
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const { groups, chosen, direction, withSchedule, bookingIds, wholeDay, choose, moveBy } = useCallMove(day, whose);
  const form = useSchemaForm(TypedCallMove, { minutes: String(offer?.minutes ?? 30) });

  const submit = (run: (move: ArgsOf<'callsheet.moveCalls'>) => unknown): (() => Promise<unknown>) =>
    form.handleSubmit(({ minutes }) => run(moveBy(minutes)));
  const move = submit((args) => act('callsheet.moveCalls', args));
  const typed = TypedCallMove.safeParse(form.watch()).data?.minutes ?? 0;

  return (
    <Sheet
      title={only ? `Move ${only.personName}’s call` : CALLSHEET_TEXT.moveCalls}
      detail={offer && CALLSHEET_TEXT.slipped(offer.bookingIds.length)}
      footer={
        latestRevision(day) ? (
          <ButtonRow>
            <Button grow={2} label={CALLSHEET_TEXT.moveOnly} onPress={move} />
            <Button
              grow={3}
              kind="solid"
              label={CALLSHEET_TEXT.moveAndSend(bookingIds.length)}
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
          <ChoiceField
            label={CALLSHEET_TEXT.whoseCalls}
            value={chosen}
            onChange={(key) => choose({ chosen: key })}
            options={Object.fromEntries(groups.map(({ key, label }) => [key, label]))}
          />
        )}
        {wholeDay && (
          <TickBox
            label={CALLSHEET_TEXT.moveSchedule}
            value={withSchedule}
            onChange={(ticked) => choose({ withSchedule: ticked })}
          />
        )}
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
