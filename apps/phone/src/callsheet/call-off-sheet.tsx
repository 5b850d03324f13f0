import { useWorkspace } from '@shootday/client/react';
import { CALLSHEET_TEXT, callOffOutlook, TypedCallOff } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Callout, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function CallOffSheet(): ReactNode {
  const act = useAct();
  const { detail, warnings, label } = callOffOutlook(useDay(), useWorkspace()?.settings);
  const form = useSchemaForm(TypedCallOff, { reason: '' });
  const callOff = form.handleSubmit((typed) => act('callsheet.callOff', typed));
  return (
    <Sheet
      title={CALLSHEET_TEXT.callOff}
      detail={detail}
      footer={<Button kind="solid" colour="red" label={label} onPress={callOff} />}
    >
      <Stack padded gap="m">
        <Callout colour="amber">{warnings.join('\n')}</Callout>
        <FormField form={form} name="reason" label={CALLSHEET_TEXT.callOffReason} multiline />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
