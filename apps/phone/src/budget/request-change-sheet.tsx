import { useClient } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  bytesOfDataUri,
  type ChangeDraft,
  categoryChoices,
  DIRECTION_LABELS,
  PAYER_LABELS,
  startingChange,
  typedChange,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotoField } from '../files/photo-field';
import { Button, FormChoice, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay, useDaysProject } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';

export function RequestChangeSheet({ draft = {} }: { draft?: ChangeDraft }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const attempt = useAttempt();
  const { currency } = day.shoot;
  const project = useDaysProject();
  const categories = categoryChoices(day, project);
  const [photo, setPhoto] = useState<string>();
  const form = useSchemaForm(typedChange(currency), startingChange(day, project, draft));
  const payer = useWatch({ control: form.control, name: 'payer' });
  const request = form.handleSubmit((fields) =>
    attempt(async () => {
      const receipt = photo ? await client.files.add(bytesOfDataUri(photo), 'image/jpeg') : undefined;
      await act('budgetChange.request', { ...fields, receipt, id: draft.id ?? client.newId() });
    }),
  );
  return (
    <Sheet
      title={BUDGET_TEXT.request}
      footer={
        <Button kind="solid" label={BUDGET_TEXT.sendRequest} busy={form.formState.isSubmitting} onPress={request} />
      }
    >
      <Stack padded gap="m">
        <FormChoice form={form} name="direction" label="The change" options={DIRECTION_LABELS} />
        <FormField form={form} name="amount" label={BUDGET_TEXT.amountIn(currency)} inputMode="decimal" />
        <FormField form={form} name="reason" label="Reason" />
        <FormChoice
          form={form}
          name="categoryId"
          label="Category"
          options={Object.fromEntries(categories.map(({ id, name }) => [id, name]))}
        />
        <FormChoice form={form} name="payer" label={BUDGET_TEXT.payer} options={PAYER_LABELS} />
        {payer === 'client' && (
          <>
            <FormField
              form={form}
              name="lines"
              label={BUDGET_TEXT.lines}
              placeholder={BUDGET_TEXT.aboutLines}
              multiline
            />
            <FormField
              form={form}
              name="markupPercent"
              label={BUDGET_TEXT.markup}
              placeholder={BUDGET_TEXT.aboutMarkup}
              inputMode="decimal"
            />
          </>
        )}
        <FormField
          form={form}
          name="payerNote"
          label={BUDGET_TEXT.payerNote}
          placeholder="Optional. The client never sees it."
        />
        <PhotoField label="Add a receipt (optional)" photo={photo} onChange={setPhoto} />
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
