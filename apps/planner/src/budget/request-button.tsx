import { Group, NativeSelect, SegmentedControl, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  type ChangeDraft,
  categoryChoices,
  DIRECTION_LABELS,
  type FileRef,
  PAYER_LABELS,
  PAYERS,
  startingChange,
  typedChange,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ImageField } from '../files/image-field';
import { DialogButton } from '../kit/dialog-button';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/day-context';
import { useDispatch } from '../sync/use-act';

export function RequestButton({ draft }: { draft?: ChangeDraft }): ReactNode {
  const client = useClient();
  const day = useDay();
  const dispatch = useDispatch();
  const { currency } = day.shoot;
  const [receipt, setReceipt] = useState<FileRef>();
  const form = useSchemaForm(typedChange(currency), startingChange(day, draft));
  async function request(): Promise<boolean> {
    if (form.validate().hasErrors) return false;
    await dispatch('budgetChange.request', {
      ...form.getTransformedValues(),
      receipt,
      id: draft?.id ?? client.newId(),
    });
    form.reset();
    setReceipt(undefined);
    return true;
  }
  return (
    <DialogButton
      label={draft ? 'Submit' : BUDGET_TEXT.request}
      aria-label={draft && `Submit: ${draft.reason}`}
      title={BUDGET_TEXT.request}
      confirm={BUDGET_TEXT.sendRequest}
      onConfirm={request}
    >
      <SegmentedControl
        aria-label="Direction"
        data={Object.entries(DIRECTION_LABELS).map(([value, label]) => ({ value, label }))}
        {...form.getInputProps('direction', { withError: false })}
      />
      <TextInput
        label={BUDGET_TEXT.amountIn(currency)}
        inputMode="decimal"
        data-autofocus
        {...form.getInputProps('amount')}
      />
      <TextInput label="Reason" {...form.getInputProps('reason')} />
      <Group grow align="start">
        <NativeSelect
          label="Category"
          data={[
            { value: '', label: 'Choose' },
            ...categoryChoices(day).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.getInputProps('categoryId')}
        />
        <NativeSelect
          label={BUDGET_TEXT.payer}
          data={PAYERS.map((value) => ({ value, label: PAYER_LABELS[value] }))}
          {...form.getInputProps('payer')}
        />
      </Group>
      <TextInput
        label={BUDGET_TEXT.payerNote}
        description="The client never sees it."
        {...form.getInputProps('payerNote')}
      />
      <ImageField label="Receipt" file={receipt} onChange={setReceipt} />
      <LocalMailNote />
    </DialogButton>
  );
}
