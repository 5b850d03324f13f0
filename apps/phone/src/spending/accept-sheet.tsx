import { ChosenId, type Expense, expenseCategories, howPaid, line, type Project } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useProjectMoney } from '../budget/use-budget';
import { Button, ButtonRow, FormChoice, Sheet, Stack, useSchemaForm } from '../kit';
import { useAct } from '../sync/use-act';
import { Receipt } from './receipt';

const Accepted = z.object({ categoryId: ChosenId });

export function AcceptSheet({ project, expense }: { project: Project; expense: Expense }): ReactNode {
  const act = useAct();
  const form = useSchemaForm(Accepted, { categoryId: '' });
  const { id, amount, note, receipt } = expense;
  return (
    <Sheet
      title={`A receipt for ${useProjectMoney().plain(amount)}`}
      detail={line(howPaid(project, expense), note)}
      footer={
        <ButtonRow>
          <Button grow colour="red" label="Decline" onPress={() => act('expense.decline', { id })} />
          <Button
            grow
            kind="solid"
            label="Accept"
            onPress={form.handleSubmit((chosen) => act('expense.accept', { ...chosen, id }))}
          />
        </ButtonRow>
      }
    >
      <Stack padded gap="m">
        <FormChoice form={form} name="categoryId" label="Category" options={expenseCategories(project)} />
        {!!receipt && <Receipt file={receipt} />}
      </Stack>
    </Sheet>
  );
}
