import { Button, Group, Stack, Text } from '@mantine/core';
import { confirmedBudget } from '@shootday/client';
import { useLive } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  type Budget,
  barShares,
  describePayers,
  formatMoney,
  STARTER_SETS,
  type StarterSet,
} from '@shootday/core';
import type { CSSProperties, ReactNode } from 'react';
import { Figures } from '../kit/figures';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { CategoryGrid } from './category-grid';
import { ChangeList } from './change-list';
import { DraftList } from './draft-list';
import { RequestButton } from './request-button';

const BAR_PARTS: Record<'within' | 'saved' | 'over', CSSProperties> = {
  within: { background: 'var(--mantine-primary-color-filled)' },
  saved: { border: '1px solid var(--mantine-color-green-text)' },
  over: { background: 'var(--mantine-color-red-text)' },
};

const colourOf = (variance: number): string | undefined => (variance > 0 ? 'red' : variance < 0 ? 'green' : undefined);

function Categories({ budget: { categories } }: { budget: Budget }): ReactNode {
  const { currency } = useDay().shoot;
  const signed = (amount: number): string => (amount === 0 ? '–' : formatMoney(amount, currency, { signed: true }));
  return (
    <RecordList
      rows={categories}
      empty="This shoot has no budget categories yet."
      columns={[
        { head: 'Category', line: 'first', cell: ({ name }) => name },
        { head: 'Planned', right: true, cell: ({ planned }) => formatMoney(planned, currency) },
        { head: 'Actual', right: true, cell: ({ actual }) => <b>{formatMoney(actual, currency)}</b> },
        {
          head: 'Variance',
          right: true,
          cell: ({ variance }) => (
            <Text inherit c={colourOf(variance)}>
              {signed(variance)}
            </Text>
          ),
        },
        { head: 'Pending', right: true, cell: ({ pending }) => signed(pending) },
        {
          head: 'Against the plan',
          line: 'last',
          width: '30%',
          cell: (figures) => (
            <Group gap={2} wrap="nowrap" aria-hidden>
              {barShares(figures, categories).map(([part, percent]) => (
                <div key={part} style={{ ...BAR_PARTS[part], height: 10, width: `${percent}%` }} />
              ))}
            </Group>
          ),
        },
      ]}
    />
  );
}

export function BudgetView(): ReactNode {
  const day = useDay();
  const act = useAct();
  const budget = confirmedBudget(
    day,
    useLive((client) => client.waiting),
  );
  const { currency } = day.shoot;
  const { planned, actual, variance, pending } = budget.total;
  const plans = useMay('budgetCategory.edit');
  const mayRequest = useMay('budgetChange.request');
  const signed = (amount: number): string => formatMoney(amount, currency, { signed: true });
  const starters = (Object.keys(STARTER_SETS) as StarterSet[]).map((set) => (
    <Button key={set} size="xs" variant="default" onClick={() => act('budgetCategory.addStarterSet', { set })}>
      Add the {STARTER_SETS[set].title} set
    </Button>
  ));
  // Before the day the plan comes first. Below the totals, it would be pushed down by each row typed.
  const plan = plans && (
    <Section
      key="plan"
      title="Plan"
      about="Type, paste or import categories and their planned amounts."
      actions={starters}
    >
      <CategoryGrid />
    </Section>
  );
  return (
    <Stack gap="xl" maw={1200}>
      <Figures
        of={[
          ['Planned', formatMoney(planned, currency)],
          ['Actual', formatMoney(actual, currency)],
          ['Variance', signed(variance), colourOf(variance)],
          ['Pending', signed(pending), pending === 0 ? undefined : 'amber'],
        ]}
      />
      <Section
        title="Changes"
        about={`Approved, by payer: ${describePayers(budget, signed)}`}
        actions={mayRequest && <RequestButton />}
      >
        <ChangeList budget={budget} />
      </Section>
      <DraftList />
      {status === 'planned' && plan}
      <Section title={BUDGET_TEXT.byCategory}>
        <Categories budget={budget} />
      </Section>
      {status !== 'planned' && plan}
    </Stack>
  );
}
