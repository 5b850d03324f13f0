import { Alert, Checkbox, List, Stack, TextInput } from '@mantine/core';
import { lockDay } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { membersWith, PRODUCERS, TypedRecipients, type WrapWarning, wrongDayNote } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useLoadedOffice } from '../members/office-context';
import { useDay } from '../shoots/day-context';

export function LockButton({ checklist }: { checklist: WrapWarning[] }): ReactNode {
  const client = useClient();
  const { shoot } = useDay();
  const producers = membersWith(useLoadedOffice(), PRODUCERS);
  const [ticked, setTicked] = useState(producers.map(({ email }) => email));
  const form = useSchemaForm(TypedRecipients, { alsoTo: '', clientCopyTo: '', editorCopyTo: '' });
  const warnings = checklist.filter(({ weight }) => weight === 'warns');

  function lock(): false | Promise<void> {
    if (form.validate().hasErrors) return false;
    const { alsoTo, ...copies } = form.getTransformedValues();
    return lockDay(client, shoot.id, {
      ...copies,
      sendTo: [...ticked, ...alsoTo],
      overrideWarnings: warnings.map(({ kind }) => kind),
    });
  }
  return (
    <DialogButton
      label="Lock day"
      variant="filled"
      size="sm"
      disabled={checklist.some(({ weight }) => weight === 'blocks')}
      title="Lock the day?"
      confirm={warnings.length > 0 ? 'Lock anyway and send' : 'Lock and send'}
      onConfirm={lock}
    >
      {wrongDayNote(shoot) && <Alert color="amber">{wrongDayNote(shoot)}</Alert>}
      {warnings.length > 0 && (
        <Alert color="amber" title="The report will record">
          <List size="sm">
            {warnings.map(({ kind, message }) => (
              <List.Item key={kind}>{message}</List.Item>
            ))}
          </List>
        </Alert>
      )}
      <Checkbox.Group label="Send the whole report to" value={ticked} onChange={setTicked}>
        <Stack gap={6} mt={6}>
          {producers.map(({ name, email }) => (
            <Checkbox key={email} value={email} label={name} />
          ))}
        </Stack>
      </Checkbox.Group>
      <TextInput
        label="Also to"
        description="Email addresses, with commas between."
        {...form.getInputProps('alsoTo')}
      />
      <TextInput
        label="Client’s copy to"
        description="The day’s times and shots, and the changes that they pay for."
        {...form.getInputProps('clientCopyTo')}
      />
      <TextInput
        label="Editor’s copy to"
        description="The day’s times and shots, and the log of takes."
        {...form.getInputProps('editorCopyTo')}
      />
      <LocalMailNote />
    </DialogButton>
  );
}
