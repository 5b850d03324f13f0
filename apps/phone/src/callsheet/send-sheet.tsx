import { useCallsheetSending } from '@shootday/client/react';
import {
  type Audience,
  audienceChoices,
  CALLSHEET_TEXT,
  callsheetWarnings,
  orBlank,
  ShortText,
  sendLabel,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { DeadlineWarnings } from '../deadlines/deadline-warnings';
import { Button, Callout, Choice, FormField, Sheet, Stack, Text, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay, useDaysProject } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const Covering = z.object({ message: orBlank(ShortText) });

export function SendSheet(): ReactNode {
  const day = useDay();
  const project = useDaysProject();
  const act = useAct();
  const form = useSchemaForm(Covering, { message: '' });
  const { summary, to, setTo, reach, readers, texts, changedMeanwhile, acceptChange, args } = useCallsheetSending(
    day,
    form.watch('message') ?? '',
  );
  const choices = audienceChoices(summary);
  const send = form.handleSubmit(() => act('callsheet.send', args));
  const test = form.handleSubmit(({ message }) =>
    act('callsheet.sendTest', { message }, { stay: true }).then(setTested),
  );
  const [tested, setTested] = useState(false);
  return (
    <Sheet
      title={summary.sendTitle}
      detail={CALLSHEET_TEXT.aboutSending}
      footer={
        changedMeanwhile ? (
          <>
            <Callout colour="red">{CALLSHEET_TEXT.changedMeanwhile}</Callout>
            <Button label={CALLSHEET_TEXT.acceptChange} onPress={acceptChange} />
          </>
        ) : (
          <Button kind="solid" label={sendLabel(reach)} disabled={reach === 0} onPress={send} />
        )
      }
    >
      <Stack padded gap="m">
        {choices && <Choice<Audience> label={CALLSHEET_TEXT.sendTo} value={to} onChange={setTo} options={choices} />}
        <Callout colour="amber">{[...texts.doubts, ...callsheetWarnings(day, project)].join('\n')}</Callout>
        <DeadlineWarnings />
        <FormField form={form} name="message" label={CALLSHEET_TEXT.message} multiline />
        <Text kind="small" colour="soft">
          {readers}
        </Text>
        <Callout>{texts.cost}</Callout>
        <Button label={CALLSHEET_TEXT.sendTest} note={tested ? 'One is on its way' : undefined} onPress={test} />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
