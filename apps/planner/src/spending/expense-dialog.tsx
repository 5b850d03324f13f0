import { Button, Group, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useClient, useIsOneOf } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  type Expense,
  expenseCategories,
  expenseEdit,
  expenseHistory,
  likelyDuplicates,
  listLines,
  orderedDays,
  PRODUCERS,
  payerChoices,
  paymentChoices,
  projectDayName,
  SPENDING_TEXT,
  startingExpense,
  typedExpense,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ReceiptField } from '../files/receipt-field';
import { ChoiceSelect } from '../kit/choice-select';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { useSchemaForm } from '../kit/form';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDays } from '../planning/use-days';
import { useCurrency, useOpenProject, useProjectShoots } from '../projects/project-context';
import { useAct, useDispatch } from '../sync/use-act';

/** An expense as it stood when it was opened, or the day and date of a new one. */
export type OpenedExpense = Expense | (Pick<Expense, 'date' | 'forShootId'> & { id?: undefined });

function Past({ expense, mayChange, onClose }: { expense: Expense; mayChange: boolean; onClose(): void }): ReactNode {
  const project = useOpenProject();
  const act = useAct();
  const { id } = expense;
  return (
    <>
      <Text size="xs" c="dimmed" style={{ whiteSpace: 'pre-line' }}>
        {expenseHistory(useLoadedWorkspace(), project, expense, useCurrency()).join('\n')}
      </Text>
      {mayChange && (
        <Group gap="xs">
          <Button
            size="xs"
            variant="light"
            color="red"
            onClick={async () => (await act('expense.remove', { id })) && onClose()}
          >
            Remove the expense
          </Button>
          {likelyDuplicates(project.expenses).has(id) && (
            <Button
              size="xs"
              variant="default"
              onClick={() => act('expense.edit', { id, set: { notADuplicate: true } })}
            >
              {SPENDING_TEXT.notADuplicate}
            </Button>
          )}
        </Group>
      )}
    </>
  );
}

export function ExpenseDialog({ opened, onClose }: { opened: OpenedExpense; onClose(): void }): ReactNode {
  const client = useClient();
  const project = useOpenProject();
  const currency = useCurrency();
  const dispatch = useDispatch();
  const expense = opened.id === undefined ? undefined : opened;
  const mayChange = useIsOneOf(PRODUCERS) || !expense || expense.addedBy === client.actor.id;
  const [receipt, setReceipt] = useState(expense?.receipt);
  const form = useSchemaForm(typedExpense(currency), startingExpense(project, currency, opened));
  form.watch('categoryId', () => form.setFieldValue('lineId', ''));
  const { categoryId, forShootId, payment } = form.getValues();
  const days = useDays(useProjectShoots().filter(({ id }) => id === forShootId));
  const lines = listLines(project, days).flatMap((line) =>
    line.categoryId === categoryId && line.description ? [[line.id, line.description]] : [],
  );

  async function save(): Promise<unknown> {
    if (form.validate().hasErrors) return false;
    const fields = { ...form.getTransformedValues(), receipt };
    return expense
      ? dispatch('expense.edit', expenseEdit(expense, fields))
      : dispatch('expense.add', { ...fields, id: client.newId() });
  }
  return (
    <ConfirmDialog
      opened
      title={expense ? 'Expense' : SPENDING_TEXT.add}
      confirm={mayChange ? 'Save the expense' : undefined}
      onConfirm={save}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput
          label={BUDGET_TEXT.amountIn(currency)}
          inputMode="decimal"
          data-autofocus
          {...form.getInputProps('amount')}
        />
        <ChoiceSelect label="Category" choices={expenseCategories(project)} {...form.getInputProps('categoryId')} />
        <TextInput label={SPENDING_TEXT.vendor} {...form.getInputProps('vendor')} />
        <TextInput label={SPENDING_TEXT.note} {...form.getInputProps('note')} />
        <TextInput label={SPENDING_TEXT.tax} inputMode="decimal" {...form.getInputProps('tax')} />
        <TextInput label="Date" type="date" {...form.getInputProps('date')} />
        <ChoiceSelect
          label={SPENDING_TEXT.payment}
          blank=""
          choices={paymentChoices(project)}
          {...form.getInputProps('payment')}
        />
        {payment === 'own_money' && (
          <ChoiceSelect
            label={SPENDING_TEXT.payer}
            choices={payerChoices(project)}
            {...form.getInputProps('personId')}
          />
        )}
        {project.projectDays.size > 1 && (
          <ChoiceSelect
            label="Shoot day"
            blank="The whole project"
            choices={Object.fromEntries(orderedDays(project).map((day) => [day.id, projectDayName(day)]))}
            {...form.getInputProps('forShootId')}
          />
        )}
        {lines.length > 0 && (
          <ChoiceSelect
            label="Budget line"
            blank=""
            choices={Object.fromEntries(lines)}
            {...form.getInputProps('lineId')}
          />
        )}
      </SimpleGrid>
      <ReceiptField file={receipt} onChange={setReceipt} />
      {expense && <Past expense={expense} mayChange={mayChange} onClose={onClose} />}
    </ConfirmDialog>
  );
}
