import { lockDay } from '@shootday/client';
import { useClient, useOffice, useTask, useWrapWarnings } from '@shootday/client/react';
import { membersWith, PRODUCERS, TypedRecipients, wrongDayNote } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { Button, Callout, FormField, SectionHeading, Sheet, Stack, TickBox, useSchemaForm, useSheets } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { WarningRow } from './checklist';

const ADDRESSES = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'Email addresses, if any',
} as const;

export function LockSheet(): ReactNode {
  const client = useClient();
  const day = useDay();
  const office = useOffice();
  const { close } = useSheets();
  const { busy, error, run } = useTask();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const form = useSchemaForm(TypedRecipients, { alsoTo: '', clientCopyTo: '', editorCopyTo: '' });
  const all = useWrapWarnings(day);
  const blocker = all.find(({ weight }) => weight === 'blocks');
  const warnings = all.filter(({ weight }) => weight === 'warns');
  const wrongDay = wrongDayNote(day.shoot);
  const producers = office ? membersWith(office, PRODUCERS) : [];

  const lock = form.handleSubmit(({ alsoTo, ...copies }) => {
    const sendTo = [...producers.flatMap(({ email }) => (leftOut.includes(email) ? [] : email)), ...alsoTo];
    return run(() =>
      lockDay(client, day.shoot.id, { ...copies, sendTo, overrideWarnings: warnings.map(({ kind }) => kind) }).then(
        close,
      ),
    );
  });

  if (blocker)
    return (
      <Sheet title="The day cannot be locked yet">
        <WarningRow warning={blocker} />
      </Sheet>
    );
  return (
    <Sheet
      title="Lock the day?"
      detail="It becomes read-only, and the wrap report goes out."
      footer={
        <>
          <Callout colour="red">{error}</Callout>
          <Button
            kind="solid"
            label={warnings.length > 0 ? 'Lock anyway and send' : 'Lock and send'}
            busy={busy}
            onPress={lock}
          />
        </>
      }
    >
      {!!wrongDay && (
        <Stack padded>
          <Callout colour="amber">{wrongDay}</Callout>
        </Stack>
      )}
      {warnings.length > 0 && <SectionHeading title="The report will record" />}
      {warnings.map((warning) => (
        <WarningRow key={warning.kind} warning={warning} />
      ))}
      <SectionHeading title="Send the whole report to" />
      <Stack padded gap="m">
        <Stack gap="none">
          {producers.map(({ name, email }) => (
            <TickBox
              key={email}
              label={name}
              value={!leftOut.includes(email)}
              onChange={(ticked) =>
                setLeftOut(ticked ? leftOut.filter((other) => other !== email) : [...leftOut, email])
              }
            />
          ))}
        </Stack>
        <FormField form={form} name="alsoTo" label="Also to" {...ADDRESSES} />
        <FormField form={form} name="clientCopyTo" label="Client’s copy to" {...ADDRESSES} />
        <FormField form={form} name="editorCopyTo" label="Editor’s copy to" {...ADDRESSES} />
        <Callout>
          Copies hold only the day’s times and shots. The client’s adds the changes that they pay for, and the editor’s
          the log of takes.
        </Callout>
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
