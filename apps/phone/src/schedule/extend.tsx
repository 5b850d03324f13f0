import { describeConsequence, type Step, step, TypedMinutes, wholeNumber } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ReasonSheet } from '../deadlines/reason-sheet';
import { noteOf, usePreview } from '../deadlines/use-preview';
import { Button, ButtonRow, FormField, Sheet, Stack, Text, TONE_COLOURS, useSchemaForm, useSheets } from '../kit';
import { useAct } from '../sync/use-act';

/** A shot or a block. */
export interface Extendable {
  type: 'shot.extend' | 'block.extend';
  id: string;
  name: string;
}

const Custom = z.object({ minutes: TypedMinutes.pipe(wholeNumber(1, 1440)) });
const extension = ({ type, id }: Extendable, minutes: number): Step => step(type, { id, minutes });

/** An extension takes one tap. Its reason can be given afterwards. */
function useExtend({ type, id }: Extendable): (minutes: number, addedCost?: number) => Promise<boolean> {
  const act = useAct();
  const { open } = useSheets();
  return (minutes, addedCost) => {
    const delay = { minutes, [type === 'shot.extend' ? 'shotId' : 'blockId']: id };
    return act(
      type,
      { id, minutes },
      {
        followUp: {
          label: 'Why?',
          onPress: ({ action }) =>
            open(<ReasonSheet delay={{ ...delay, extensionId: action.id }} addedCost={addedCost} />),
        },
      },
    );
  };
}

interface ExtendButtonProps {
  target: Extendable;
  minutes: number;
  /** False in a sheet, which the first tap closes. */
  repeats?: boolean;
}

export function ExtendButton({ target, minutes, repeats = true }: ExtendButtonProps): ReactNode {
  'use memo';
  const extend = useExtend(target);
  const preview = usePreview(() => extension(target, minutes));
  return (
    <Button
      grow
      repeats={repeats}
      label={`+${minutes}`}
      spoken={`+${minutes} min on ${target.name}`}
      {...noteOf(preview)}
      onPress={() => extend(minutes, preview?.cost)}
    />
  );
}

export function ExtendSheet({ target }: { target: Extendable }): ReactNode {
  const act = useAct();
  const extend = useExtend(target);
  const form = useSchemaForm(Custom, { minutes: '' });
  const typed = Custom.safeParse(form.watch()).data?.minutes;
  const preview = usePreview(() => (typed ? extension(target, typed) : undefined));
  const words = preview && describeConsequence(preview);
  const submit = form.handleSubmit(({ minutes }) => extend(minutes, preview?.cost));
  const trim = form.handleSubmit(({ minutes }) => act(target.type, { id: target.id, minutes: -minutes }));
  return (
    <Sheet
      title={`Extend ${target.name}`}
      footer={
        <ButtonRow>
          <Button grow label="Trim" onPress={trim} />
          <Button grow={2} kind="solid" label="Extend" onPress={submit} />
        </ButtonRow>
      }
    >
      <Stack padded gap="l">
        <ButtonRow>
          {[15, 20, 30].map((minutes) => (
            <ExtendButton key={minutes} target={target} minutes={minutes} repeats={false} />
          ))}
        </ButtonRow>
        <FormField form={form} name="minutes" label="Minutes" inputMode="numeric" onSubmitEditing={submit} />
        <Text kind="small" aria-live="polite" colour={words ? TONE_COLOURS[words.tone] : 'soft'}>
          {words?.full ?? 'The rest of the day shifts to match.'}
        </Text>
      </Stack>
    </Sheet>
  );
}
