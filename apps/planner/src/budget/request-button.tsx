import { Group, NativeSelect, SegmentedControl, Textarea, TextInput } from '@mantine/core';
import { useClient, useProject } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  type ChangeDraft,
  categoryChoices,
  DIRECTION_LABELS,
  type FileRef,
  formatMoney,
  PAYER_LABELS,
  PAYERS,
  SPENDING_TEXT,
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

function RequestDialog({ draft }: { draft?: ChangeDraft }): ReactNode {
  const client = useClient();
  const day = useDay();
  const dispatch = useDispatch();
  const { currency, projectId } = day.shoot;
  const project = useProject(projectId);
  const [receipt, setReceipt] = useState<FileRef>();
  const form = useSchemaForm(typedChange(currency), startingChange(day, project, draft));
  const submit = draft?.categoryId
    ? SPENDING_TEXT.request(formatMoney(draft.amount ?? 0, currency, { short: true }))
    : 'Submit';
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
      label={draft ? submit : BUDGET_TEXT.request}
      aria-label={draft && `${submit}: ${draft.reason}`}
      flex="none"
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
            ...categoryChoices(day, project).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.getInputProps('categoryId')}
        />
        <NativeSelect
          label={BUDGET_TEXT.payer}
          data={PAYERS.map((value) => ({ value, label: PAYER_LABELS[value] }))}
          {...form.getInputProps('payer')}
        />
      </Group>
      {form.getValues().payer === 'client' && (
        <>
          <Textarea
            autosize
            minRows={2}
            label={BUDGET_TEXT.lines}
            description={BUDGET_TEXT.aboutLines}
            {...form.getInputProps('lines')}
          />
          <TextInput
            label={BUDGET_TEXT.markup}
            description={BUDGET_TEXT.aboutMarkup}
            inputMode="decimal"
            {...form.getInputProps('markupPercent')}
          />
        </>
      )}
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

/** The form starts afresh when its draft's amount changes. */
export function RequestButton({ draft }: { draft?: ChangeDraft }): ReactNode {
  return <RequestDialog key={draft?.amount} draft={draft} />;
}
