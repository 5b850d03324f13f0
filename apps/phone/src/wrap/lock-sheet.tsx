import { lockDay } from '@shootday/client';
import { useClient, useReportReaders, useTask, useWorkspace, useWrapWarnings } from '@shootday/client/react';
import { TypedRecipients, type Workspace, WRAP_TEXT, wrongDayNote } from '@shootday/core';
import type { ReactNode } from 'react';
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

function LockForm({ workspace }: { workspace: Workspace }): ReactNode {
  const client = useClient();
  const day = useDay();
  const { close } = useSheets();
  const { busy, error, run } = useTask();
  const { producers, tickedIds, tick, typed, note } = useReportReaders(workspace, day);
  const form = useSchemaForm(TypedRecipients, typed);
  const all = useWrapWarnings(day);
  const blocker = all.find(({ weight }) => weight === 'blocks');
  const warnings = all.filter(({ weight }) => weight === 'warns');
  const wrongDay = wrongDayNote(day.shoot);

  const lock = form.handleSubmit(({ alsoTo, ...copies }) => {
    const readers = { ...copies, sendTo: alsoTo, sendToMembers: tickedIds };
    return run(() =>
      lockDay(client, day.shoot.id, { ...readers, overrideWarnings: warnings.map(({ kind }) => kind) }).then(close),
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
      title={WRAP_TEXT.lockQuestion}
      detail="It becomes read-only, and the wrap report goes out."
      footer={
        <>
          <Callout colour="red">{error}</Callout>
          <Button
            kind="solid"
            label={warnings.length > 0 ? WRAP_TEXT.lockAnyway : WRAP_TEXT.lockAndSend}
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
      {warnings.length > 0 && <SectionHeading title={WRAP_TEXT.warnings} />}
      {warnings.map((warning) => (
        <WarningRow key={warning.kind} warning={warning} />
      ))}
      <SectionHeading title={WRAP_TEXT.reportTo} />
      <Stack padded gap="m">
        <Callout>{note}</Callout>
        <Stack gap="none">
          {producers.map(({ id, name }) => (
            <TickBox key={id} label={name} value={tickedIds.includes(id)} onChange={(ticked) => tick(id, ticked)} />
          ))}
        </Stack>
        <FormField form={form} name="alsoTo" label={WRAP_TEXT.alsoTo} {...ADDRESSES} />
        <FormField form={form} name="clientCopyTo" label={WRAP_TEXT.clientCopyTo} {...ADDRESSES} />
        <FormField form={form} name="editorCopyTo" label={WRAP_TEXT.editorCopyTo} {...ADDRESSES} />
        <Callout>
          Copies hold only the day’s times and shots. The client’s adds the changes that they pay for, and the editor’s
          the log of takes.
        </Callout>
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}

export function LockSheet(): ReactNode {
  const workspace = useWorkspace();
  return workspace && <LockForm workspace={workspace} />;
}
