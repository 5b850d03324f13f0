import { Stack } from '@mantine/core';
import { confirmedBudget } from '@shootday/client';
import { useIsOneOf, useLive, useProject } from '@shootday/client/react';
import {
  BUDGET_TEXT,
  dayBeside,
  describePayers,
  fieldLabel,
  formatMoney,
  overspendingDraft,
  PRODUCERS,
  SPENDING_TEXT,
  standsAlone,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { Figures } from '../kit/figures';
import { Section } from '../kit/section';
import { InDaysProject } from '../projects/in-days-project';
import { useDay } from '../shoots/day-context';
import { Spending } from '../spending/spending';
import { useMay } from '../sync/use-act';
import { ChangeList } from './change-list';
import { CostTable, colourOf, isChange } from './cost-table';
import { DayPlan } from './day-plan';
import { DraftList } from './draft-list';
import { RequestButton } from './request-button';

const FIGURES = ['planned', 'actual', 'variance', 'pending', 'spent', 'left'] as const;

export function BudgetView(): ReactNode {
  const day = useDay();
  const budget = confirmedBudget(
    day,
    useLive((client) => client.waiting),
  );
  const { id, currency, status, projectId } = day.shoot;
  const { categories, total } = dayBeside(useProject(projectId), day, budget);
  const producer = useIsOneOf(PRODUCERS);
  const mayRequest = useMay('budgetChange.request');
  const signed = (amount: number): string => formatMoney(amount, currency, { signed: true });
  const labels: Record<string, string> = standsAlone(day.shoot)
    ? {}
    : { spent: 'Spent this day', left: 'Left in project' };
  // Before the day the plan comes first. Below the totals, it would be pushed down by each row typed.
  const plan = producer && (
    <InDaysProject key="plan">
      <DayPlan />
    </InDaysProject>
  );
  return (
    <Stack gap="xl" maw={1200}>
      <Figures
        of={FIGURES.map((figure) => [
          labels[figure] ?? fieldLabel(figure),
          formatMoney(total[figure], currency, { signed: isChange(figure) }),
          colourOf(figure, total[figure]),
        ])}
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
      <Section
        title={BUDGET_TEXT.byCategory}
        about={`${SPENDING_TEXT.aboutFigures} ${producer ? '' : SPENDING_TEXT.withoutPay}`}
      >
        <CostTable
          head="Category"
          rows={categories}
          currency={currency}
          figures={FIGURES}
          labels={labels}
          actions={(row) => mayRequest && overspendingDraft(row) && <RequestButton draft={overspendingDraft(row)} />}
        />
      </Section>
      <InDaysProject>
        <Spending shootId={id} />
      </InDaysProject>
      {status !== 'planned' && plan}
    </Stack>
  );
}
