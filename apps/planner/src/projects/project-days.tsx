import { Anchor, EmptyState, Table } from '@mantine/core';
import {
  budgetOf,
  type Day,
  dayLabel,
  formatDate,
  formatMinutes,
  formatMoney,
  formatPages,
  groupBy,
  line,
  planTotals,
  type Shoot,
  sum,
} from '@shootday/core';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useDays } from '../planning/use-days';
import { StatusBadge } from '../shoots/status-badge';
import { useProjectShoots } from './project-context';

const ONE_LINE = { whiteSpace: 'nowrap' };

/** Days in different currencies are summed apart. */
function money(days: readonly Day[], figure: 'planned' | 'actual'): string {
  return [...groupBy(days, ({ shoot }) => shoot.currency)]
    .map(([currency, alike]) =>
      formatMoney(
        sum(alike, (day) => budgetOf(day).total[figure]),
        currency,
        { short: true },
      ),
    )
    .join(' + ');
}

const FIGURES: Record<string, (days: readonly Day[]) => string | number> = {
  Scenes: (days) => planTotals(days).scenes,
  Pages: (days) => formatPages(planTotals(days).pageEighths),
  'Shots done': (days) => `${planTotals(days).shotsDone} of ${planTotals(days).shots}`,
  Hours: (days) => formatMinutes(planTotals(days).minutes),
  Booked: (days) => planTotals(days).bookings,
  Planned: (days) => money(days, 'planned'),
  Actual: (days) => money(days, 'actual'),
};

/** A project's days with their figures, and the totals across them. */
export function ProjectDays(): ReactNode {
  const shoots = useProjectShoots();
  const days = useDays(shoots);
  if (shoots.length === 0)
    return (
      <EmptyState
        icon={<CalendarDays />}
        title="This project has no days"
        description="Add days, or choose this project in the Details of a shoot that you already have."
      />
    );
  function figures(of: readonly Shoot[]): ReactNode {
    const loaded = days.filter(({ shoot }) => of.some(({ id }) => id === shoot.id));
    return Object.entries(FIGURES).map(([title, figure]) => (
      <Table.Td key={title} align="right" data-head={title} style={ONE_LINE}>
        {loaded.length === of.length ? figure(loaded) : '…'}
      </Table.Td>
    ));
  }
  return (
    <Table.ScrollContainer minWidth={0}>
      <Table className="stacked" miw={{ sm: 760 }} tabularNums verticalSpacing="xs">
        <Table.Thead bg="var(--panel)">
          <Table.Tr>
            {['Date', 'Day', 'Status', ...Object.keys(FIGURES)].map((title) => (
              <Table.Th key={title} ta={title in FIGURES ? 'right' : undefined}>
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {shoots.map((shoot) => (
            <Table.Tr key={shoot.id}>
              <Table.Td data-head="Date" style={ONE_LINE}>
                {formatDate(shoot.date, 'short')}
              </Table.Td>
              <Table.Td data-line="first">
                <Anchor component={Link} href={`/shoots/${shoot.id}/schedule`} inherit fw={600}>
                  {line(shoot.title, dayLabel(shoot))}
                </Anchor>
              </Table.Td>
              <Table.Td data-line="beside">
                <StatusBadge shoot={shoot} />
              </Table.Td>
              {figures([shoot])}
            </Table.Tr>
          ))}
        </Table.Tbody>
        <Table.Tfoot bg="var(--panel)" fw={700}>
          <Table.Tr>
            <Table.Th scope="row" colSpan={3} data-line="first">
              Total
            </Table.Th>
            {figures(shoots)}
          </Table.Tr>
        </Table.Tfoot>
      </Table>
    </Table.ScrollContainer>
  );
}
