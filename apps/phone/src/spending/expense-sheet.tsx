import { useClient, useWorkspace } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  bytesOfDataUri,
  dateIn,
  type Expense,
  expenseCategories,
  expenseEdit,
  expenseHistory,
  likelyDuplicates,
  type Project,
  payerChoices,
  paymentChoices,
  SPENDING_TEXT,
  startingExpense,
  typedExpense,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useProjectMoney } from '../budget/use-budget';
import { PhotoField } from '../files/photo-field';
import { Button, FormChoice, FormField, Sheet, Stack, Text, useSchemaForm } from '../kit';
import { useDay, useDaysProject, useMay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { Receipt } from './receipt';

function Past({ project, expense, mayChange }: { project: Project; expense: Expense; mayChange: boolean }): ReactNode {
  const workspace = useWorkspace();
  const act = useAct();
  const { currency } = useProjectMoney();
  const { id, receipt } = expense;
  return (
    <>
      {!!receipt && <Receipt file={receipt} />}
      <Text kind="small" colour="soft">
        {workspace && expenseHistory(workspace, project, expense, currency).join('\n')}
      </Text>
      {mayChange && likelyDuplicates(project.expenses).has(id) && (
        <Button
          label={SPENDING_TEXT.notADuplicate}
          onPress={() => act('expense.edit', { id, set: { notADuplicate: true } }, { stay: true })}
        />
      )}
      {mayChange && <Button colour="red" label="Remove the expense" onPress={() => act('expense.remove', { id })} />}
    </>
  );
}

function ExpenseForm({ project, expense }: { project: Project; expense?: Expense }): ReactNode {
  const client = useClient();
  const { shoot } = useDay();
  const act = useAct();
  const attempt = useAttempt();
  const { currency } = useProjectMoney();
  const mayChange = useMay('expense.accept') || !expense || expense.addedBy === client.actor.id;
  const [photo, setPhoto] = useState<string>();
  const form = useSchemaForm(
    typedExpense(currency),
    startingExpense(project, currency, expense ?? { forShootId: shoot.id, date: dateIn(client.now(), shoot.timeZone) }),
  );
  const payment = useWatch({ control: form.control, name: 'payment' });
  const save = form.handleSubmit((fields) =>
    attempt(async () => {
      const receipt = photo ? await client.files.add(bytesOfDataUri(photo), 'image/jpeg') : expense?.receipt;
      await (expense
        ? act('expense.edit', expenseEdit(expense, { ...fields, receipt }))
        : act('expense.add', { ...fields, receipt, id: client.newId() }));
    }),
  );
  return (
    <Sheet
      title={expense ? 'Expense' : SPENDING_TEXT.add}
      footer={
        mayChange && <Button kind="solid" label="Save the expense" busy={form.formState.isSubmitting} onPress={save} />
      }
    >
      <Stack padded gap="m">
        <PhotoField
          label={expense?.receipt ? 'Photograph it again' : 'Photograph the receipt'}
          photo={photo}
          onChange={setPhoto}
        />
        <FormField form={form} name="amount" label={BUDGET_TEXT.amountIn(currency)} inputMode="decimal" />
        <FormChoice form={form} name="categoryId" label="Category" options={expenseCategories(project)} />
        <FormChoice
          form={form}
          name="payment"
          label={`${SPENDING_TEXT.payment} (optional)`}
          options={paymentChoices(project)}
        />
        {payment === 'own_money' && (
          <FormChoice form={form} name="personId" label={SPENDING_TEXT.payer} options={payerChoices(project)} />
        )}
        <FormField form={form} name="vendor" label={SPENDING_TEXT.vendor} placeholder="Optional" />
        <FormField form={form} name="note" label={SPENDING_TEXT.note} placeholder="Optional" />
        <FormField form={form} name="tax" label={SPENDING_TEXT.tax} placeholder="Optional" inputMode="decimal" />
        {!!expense && <Past project={project} expense={expense} mayChange={mayChange} />}
      </Stack>
    </Sheet>
  );
}

/** Given an expense, it corrects that one. */
export function ExpenseSheet({ expense }: { expense?: Expense }): ReactNode {
  const project = useDaysProject();
  return project ? (
    <ExpenseForm project={project} expense={expense} />
  ) : (
    <Sheet title="This shoot’s project is no longer on this phone." />
  );
}
