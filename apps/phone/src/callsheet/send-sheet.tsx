import {
  type Audience,
  audienceChoices,
  callsheetKey,
  callsheetSummary,
  callsheetWarnings,
  orBlank,
  ShortText,
  sendLabel,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { DeadlineWarnings } from '../deadlines/deadline-warnings';
import { Button, Callout, Choice, FormField, Sheet, Stack, useSchemaForm, useSheets } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { CallOffSheet } from './call-off-sheet';

const Covering = z.object({ message: orBlank(ShortText) });

export function SendSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  const summary = callsheetSummary(day);
  const [to, setTo] = useState(summary.usualAudience);
  const [seen, setSeen] = useState(() => callsheetKey(day));
  const form = useSchemaForm(Covering, { message: '' });
  const choices = audienceChoices(summary);
  const send = form.handleSubmit(({ message }) => act('callsheet.send', { to, message, was: { callsheet: seen } }));
  const test = form.handleSubmit(({ message }) =>
    act('callsheet.sendTest', { message }, { stay: true }).then(setTested),
  );
  const [tested, setTested] = useState(false);
  return (
    <Sheet
      title={summary.sendTitle}
      detail="Each person gets their own call, the PDF and a calendar entry."
      footer={
        seen === callsheetKey(day) ? (
          <Button kind="solid" label={sendLabel(summary.reach[to])} disabled={summary.reach[to] === 0} onPress={send} />
        ) : (
          <>
            <Callout colour="red">Someone has just changed the callsheet.</Callout>
            <Button label="Go on with their change" onPress={() => setSeen(callsheetKey(day))} />
          </>
        )
      }
    >
      <Stack padded gap="m">
        {choices && <Choice<Audience> label="Send to" value={to} onChange={setTo} options={choices} />}
        <Callout colour="amber">{callsheetWarnings(day).join('\n')}</Callout>
        <DeadlineWarnings />
        {summary.isDraft && <FormField form={form} name="message" label="Message (optional)" multiline />}
        <Button label="Send a test to me" note={tested ? 'One is on its way' : undefined} onPress={test} />
        <Button kind="quiet" colour="red" label="Call off the day" onPress={() => open(<CallOffSheet />)} />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
