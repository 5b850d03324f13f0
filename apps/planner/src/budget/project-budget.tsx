import { SegmentedControl, Stack, Text, TextInput } from '@mantine/core';
import { useIsOneOf } from '@shootday/client/react';
import {
  bottomLines,
  COST_FIGURES,
  COST_LABELS,
  type CostRow,
  costsByDay,
  costsByLine,
  costsOf,
  foreignDaysNote,
  overspendingDraft,
  PRODUCERS,
  SPENDING_TEXT,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { Figures } from '../kit/figures';
import { Section } from '../kit/section';
import { useDays } from '../planning/use-days';
import { useCurrency, useMoney, useOpenProject, useProjectShoots } from '../projects/project-context';
import { DayContext } from '../shoots/day-context';
import { Spending } from '../spending/spending';
import { ScopeContext, useDispatch } from '../sync/use-act';
import { CostTable, colourOf, type TableRow } from './cost-table';
import { LineGrid, useWholeProjectLines } from './line-grid';
import { Percentages } from './percentages';
import { RequestButton } from './request-button';

/** A change belongs to a day, so it is asked for on the first that is still open. */
function CoverOverspending({ category }: { category: CostRow }): ReactNode {
  const currency = useCurrency();
  const [day] = useDays(
    useProjectShoots()
      .filter((shoot) => shoot.status !== 'locked' && shoot.currency === currency)
      .slice(0, 1),
  );
  if (!day)
    return (
      <Text size="xs" c="dimmed">
        Reopen a day to request it.
      </Text>
    );
  return (
    <ScopeContext value={day.shoot.id}>
      <DayContext value={day}>
        <RequestButton draft={overspendingDraft(category)} />
      </DayContext>
    </ScopeContext>
  );
}

function RenameButton({ category: { id, name } }: { category: CostRow }): ReactNode {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState(name);
  return (
    <DialogButton
      label="Rename"
      aria-label={`Rename ${name}`}
      variant="subtle"
      size="compact-xs"
      title={`Rename ${name}`}
      confirm="Rename"
      onConfirm={() => dispatch('projectCategory.edit', { id, set: { name: typed } })}
    >
      <TextInput
        label="Name"
        description="Every day that is not locked follows."
        data-autofocus
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
    </DialogButton>
  );
}

function ProjectPlan(): ReactNode {
  return (
    <Section title="Plan" about="These lines are for the whole project. A day’s own are in its Budget.">
      <LineGrid live={useWholeProjectLines()} />
      <Percentages />
    </Section>
  );
}

export function ProjectBudget(): ReactNode {
  const project = useOpenProject();
  const currency = useCurrency();
  const money = useMoney();
  const producer = useIsOneOf(PRODUCERS);
  const [by, setBy] = useState('Category');
  const shoots = useProjectShoots();
  const days = useDays(by === 'Line' ? shoots : []);
  const { categories } = costsOf(project);
  // With nothing planned the plan comes first, and it stays there while it is typed.
  const [planComesFirst] = useState(categories.length === 0);
  const lines = by === 'Line' ? costsByLine(project, days, currency) : undefined;
  const totals = bottomLines(project).map((row): TableRow => ({ ...row, kind: 'total' }));
  const rows = (by === 'Day' ? costsByDay(project) : categories).flatMap((row): TableRow[] => [
    row,
    ...(lines?.get(row.id) ?? []).map((each): TableRow => ({ ...each, kind: 'line' })),
  ]);
  const total = (figure: keyof typeof COST_LABELS): number => totals.at(-1)?.[figure] ?? 0;
  const plan = producer && <ProjectPlan />;
  return (
    <Stack gap="xl" maw={1200}>
      <Figures
        of={COST_FIGURES.map((figure) => [COST_LABELS[figure], money(total(figure)), colourOf(figure, total(figure))])}
      />
      {planComesFirst && plan}
      <Section
        title="Costs"
        about={[SPENDING_TEXT.aboutFigures, !producer && SPENDING_TEXT.withoutPay, foreignDaysNote(project)]
          .filter(Boolean)
          .join(' ')}
        actions={
          <SegmentedControl
            aria-label="Costs by"
            size="xs"
            data={['Category', ...(producer ? ['Line'] : []), 'Day']}
            value={by}
            onChange={setBy}
          />
        }
      >
        <CostTable
          head={by}
          rows={rows.length > 0 ? [...rows, ...totals] : []}
          currency={currency}
          actions={(row) =>
            by !== 'Day' && (
              <>
                {overspendingDraft(row) && <CoverOverspending category={row} />}
                {producer && <RenameButton key={row.name} category={row} />}
              </>
            )
          }
        />
      </Section>
      <Spending />
      {!planComesFirst && plan}
    </Stack>
  );
}
