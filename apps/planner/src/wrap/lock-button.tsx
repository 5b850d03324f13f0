import { Alert, Checkbox, Input, List, Stack, TextInput } from '@mantine/core';
import { lockDay } from '@shootday/client';
import { useClient, useReportReaders } from '@shootday/client/react';
import { TypedRecipients, WRAP_TEXT, type WrapWarning, wrongDayNote } from '@shootday/core';
import { type ReactNode, useEffect } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';

export function LockButton({ checklist }: { checklist: WrapWarning[] }): ReactNode {
  const client = useClient();
  const day = useDay();
  const { shoot } = day;
  const { producers, tickedIds, tick, typed, note } = useReportReaders(useLoadedWorkspace(), day);
  const form = useSchemaForm(TypedRecipients, typed);
  // The page may stay open for hours, so a field that nobody has typed in follows the members.
  useEffect(() => {
    for (const field of TypedRecipients.keyof().options) {
      if (form.isDirty(field) || form.values[field] === typed[field]) continue;
      form.setInitialValues({ ...form.getInitialValues(), [field]: typed[field] });
      form.setFieldValue(field, typed[field]);
    }
  });
  const warnings = checklist.filter(({ weight }) => weight === 'warns');

  function lock(): false | Promise<void> {
    if (form.validate().hasErrors) return false;
    const { alsoTo, ...copies } = form.getTransformedValues();
    return lockDay(client, shoot.id, {
      ...copies,
      sendTo: alsoTo,
      sendToMembers: tickedIds,
      overrideWarnings: warnings.map(({ kind }) => kind),
    });
  }
  return (
    <DialogButton
      label={WRAP_TEXT.lock}
      variant="filled"
      size="sm"
      disabled={checklist.some(({ weight }) => weight === 'blocks')}
      title={WRAP_TEXT.lockQuestion}
      confirm={warnings.length > 0 ? WRAP_TEXT.lockAnyway : WRAP_TEXT.lockAndSend}
      onConfirm={lock}
    >
      {wrongDayNote(shoot) && <Alert color="amber">{wrongDayNote(shoot)}</Alert>}
      {warnings.length > 0 && (
        <Alert color="amber" title={WRAP_TEXT.warnings}>
          <List size="sm">
            {warnings.map(({ kind, message }) => (
              <List.Item key={kind}>{message}</List.Item>
            ))}
          </List>
        </Alert>
      )}
      <Input.Wrapper
        role="group"
        aria-label={WRAP_TEXT.reportTo}
        labelElement="div"
        label={WRAP_TEXT.reportTo}
        description={note}
      >
        <Stack gap={6} mt={6}>
          {producers.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              checked={tickedIds.includes(id)}
              onChange={({ target }) => tick(id, target.checked)}
            />
          ))}
        </Stack>
      </Input.Wrapper>
      <TextInput
        label={WRAP_TEXT.alsoTo}
        description="Email addresses, with commas between."
        {...form.getInputProps('alsoTo')}
      />
      <TextInput
        label={WRAP_TEXT.clientCopyTo}
        description="The day’s times and shots, and the changes that they pay for."
        {...form.getInputProps('clientCopyTo')}
      />
      <TextInput
        label={WRAP_TEXT.editorCopyTo}
        description="The day’s times and shots, and the log of takes."
        {...form.getInputProps('editorCopyTo')}
      />
      <LocalMailNote />
    </DialogButton>
  );
}
