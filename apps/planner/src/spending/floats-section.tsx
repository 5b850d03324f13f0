import { Group, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  ChosenId,
  count,
  FLOAT_TRANSFERS,
  type FloatStatement,
  floatStatements,
  payerChoices,
  SPENDING_TEXT,
  typedCash,
  validate,
} from '@shootday/core';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ChoiceSelect } from '../kit/choice-select';
import { DialogButton } from '../kit/dialog-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useCurrency, useMoney, useOpenProject } from '../projects/project-context';
import { useDispatch, useMay } from '../sync/use-act';

type CashButtonProps = Omit<ComponentProps<typeof DialogButton>, 'onConfirm'> & {
  onAmount(amount: number): Promise<unknown>;
};

function CashButton({ onAmount, children, ...button }: CashButtonProps): ReactNode {
  const currency = useCurrency();
  const [typed, setTyped] = useState('');
  async function confirm(): Promise<void> {
    await onAmount(validate(typedCash(currency), typed, 'Amount'));
    setTyped('');
  }
  return (
    <DialogButton confirm={button.label} {...button} onConfirm={confirm}>
      {children}
      <TextInput
        label={BUDGET_TEXT.amountIn(currency)}
        inputMode="decimal"
        data-autofocus
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
    </DialogButton>
  );
}

function HandOutButton(): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  const [personId, setPersonId] = useState('');
  const handOut = (amount: number): Promise<unknown> =>
    dispatch('float.add', { id: client.newId(), personId: validate(ChosenId, personId, 'Holder'), amount });
  return (
    <CashButton label={SPENDING_TEXT.handOut} title={SPENDING_TEXT.handOut} confirm="Hand it out" onAmount={handOut}>
      <ChoiceSelect
        label="Holder"
        data-autofocus
        choices={payerChoices(useOpenProject())}
        value={personId}
        onChange={({ target }) => setPersonId(target.value)}
      />
    </CashButton>
  );
}

function FloatButtons({ float: { id, holder, receipts } }: { float: FloatStatement }): ReactNode {
  const dispatch = useDispatch();
  return (
    <Group gap={6} justify="end" wrap="nowrap">
      {(Object.keys(FLOAT_TRANSFERS) as (keyof typeof FLOAT_TRANSFERS)[]).map((type) => {
        const title = `${FLOAT_TRANSFERS[type]}: ${holder}`;
        return (
          <CashButton
            key={type}
            label={FLOAT_TRANSFERS[type]}
            aria-label={title}
            title={title}
            onAmount={(amount) => dispatch(type, { id, amount })}
          />
        );
      })}
      {receipts.length === 0 && (
        <DialogButton
          label="Remove"
          aria-label={`Remove ${holder}’s float`}
          title="Was this float never handed out?"
          confirm="Remove it"
          onConfirm={() => dispatch('float.remove', { id })}
        />
      )}
    </Group>
  );
}

export function FloatsSection(): ReactNode {
  const money = useMoney();
  const mayHandOut = useMay('float.add');
  const floats = floatStatements(useOpenProject());
  if (!mayHandOut && floats.length === 0) return null;
  return (
    <Section title={SPENDING_TEXT.floats} about={SPENDING_TEXT.aboutFloats} actions={mayHandOut && <HandOutButton />}>
      <RecordList
        rows={floats}
        columns={[
          {
            head: 'Holder',
            line: 'first',
            cell: ({ holder, transfers }) => (
              <TwoLines
                first={holder}
                second={transfers.map(({ label, amount }) => `${label} ${money(Math.abs(amount))}`).join(' · ')}
              />
            ),
          },
          {
            head: 'Receipts',
            right: true,
            cell: ({ receipts, spent }) => <TwoLines first={money(spent)} second={count(receipts.length, 'receipt')} />,
          },
          {
            head: 'Holds',
            right: true,
            cell: ({ balance }) => <b>{balance < 0 ? `Is owed ${money(-balance)}` : money(balance)}</b>,
          },
          { head: 'Actions', line: 'last', right: true, cell: (float) => mayHandOut && <FloatButtons float={float} /> },
        ]}
      />
    </Section>
  );
}
