import { useClient } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  ChosenId,
  count,
  type Debt,
  FLOAT_TRANSFERS,
  type FloatStatement,
  line,
  type Project,
  payerChoices,
  repayment,
  SPENDING_TEXT,
  typedCash,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useProjectMoney } from '../budget/use-budget';
import { Button, ButtonRow, Fact, FormChoice, FormField, Sheet, Stack, useSchemaForm } from '../kit';
import { useAct } from '../sync/use-act';

export function HandOutSheet({ project }: { project: Project }): ReactNode {
  const client = useClient();
  const act = useAct();
  const { currency } = useProjectMoney();
  const form = useSchemaForm(z.object({ amount: typedCash(currency), personId: ChosenId }), {
    amount: '',
    personId: '',
  });
  const handOut = form.handleSubmit((float) => act('float.add', { ...float, id: client.newId() }));
  return (
    <Sheet
      title={SPENDING_TEXT.handOut}
      detail={SPENDING_TEXT.aboutFloats}
      footer={<Button kind="solid" label="Hand it out" busy={form.formState.isSubmitting} onPress={handOut} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="amount" label={BUDGET_TEXT.amountIn(currency)} inputMode="decimal" />
        <FormChoice form={form} name="personId" label="Holder" options={payerChoices(project)} />
      </Stack>
    </Sheet>
  );
}

export function FloatSheet({
  float: { id, holder, transfers, receipts, spent, balance },
}: {
  float: FloatStatement;
}): ReactNode {
  const act = useAct();
  const { currency, plain } = useProjectMoney();
  const form = useSchemaForm(z.object({ amount: typedCash(currency) }), { amount: '' });
  return (
    <Sheet
      title={`${holder}’s float`}
      footer={
        <ButtonRow>
          {(Object.keys(FLOAT_TRANSFERS) as (keyof typeof FLOAT_TRANSFERS)[]).map((type) => (
            <Button
              key={type}
              grow
              label={FLOAT_TRANSFERS[type]}
              busy={form.formState.isSubmitting}
              onPress={form.handleSubmit(({ amount }) => act(type, { id, amount }))}
            />
          ))}
        </ButtonRow>
      }
    >
      {transfers.map((transfer) => (
        <Fact key={transfer.id} name={transfer.label} value={plain(transfer.amount)} />
      ))}
      <Fact name={count(receipts.length, 'receipt')} value={plain(-spent)} />
      <Fact name="Holds" value={plain(balance)} />
      <Stack padded>
        <FormField form={form} name="amount" label={BUDGET_TEXT.amountIn(currency)} inputMode="decimal" />
      </Stack>
    </Sheet>
  );
}

export function RepaySheet({ debt }: { debt: Debt }): ReactNode {
  const act = useAct();
  const { plain } = useProjectMoney();
  return (
    <Sheet
      title={`${debt.name} is owed ${plain(debt.amount)}`}
      footer={<Button kind="solid" label={SPENDING_TEXT.repay} onPress={() => act('expense.repay', repayment(debt))} />}
    >
      {debt.receipts.map(({ id, vendor, note, amount, repaid = 0 }) => (
        <Fact key={id} name={line(vendor, note) || 'A receipt'} value={plain(amount - repaid)} />
      ))}
    </Sheet>
  );
}
