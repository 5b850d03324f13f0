import { Group, Text } from '@mantine/core';
import { COST_FIGURES, COST_LABELS, type CostFigures, formatMoney, type LineRow, spendingShares } from '@shootday/core';
import type { CSSProperties, ReactNode } from 'react';
import { RecordList, TwoLines } from '../kit/record-list';

const BAR_PARTS: Record<'spent' | 'left' | 'over', CSSProperties> = {
  spent: { background: 'var(--mantine-primary-color-filled)' },
  left: { background: 'var(--mantine-color-default-border)' },
  over: { background: 'var(--mantine-color-red-text)' },
};

const LABELS = { ...COST_LABELS, variance: 'Variance', pending: 'Pending' };

export function colourOf(figure: keyof CostFigures, amount: number): string | undefined {
  if (amount === 0) return undefined;
  if (figure === 'variance') return amount > 0 ? 'red' : 'green';
  if (figure === 'pending') return 'amber';
  return figure === 'left' && amount < 0 ? 'red' : undefined;
}

export const isChange = (figure: keyof CostFigures): boolean => figure === 'variance' || figure === 'pending';

export type TableRow = LineRow & { kind?: 'line' | 'total' };

interface CostTableProps {
  head: string;
  rows: readonly TableRow[];
  currency: string;
  figures?: readonly (keyof CostFigures)[];
  labels?: Partial<typeof LABELS>;
  /** Buttons beside a row's bar. */
  actions?(row: TableRow): ReactNode;
}

export function CostTable({
  head,
  rows,
  currency,
  figures = COST_FIGURES,
  labels,
  actions,
}: CostTableProps): ReactNode {
  const scale = rows.filter(({ kind }) => !kind);
  const amount = (row: TableRow, figure: keyof CostFigures): ReactNode => (
    <Text
      inherit
      c={row.kind === 'line' && row.planned === 0 ? undefined : colourOf(figure, row[figure])}
      fw={row.kind === 'total' ? 700 : undefined}
    >
      {isChange(figure) && row[figure] === 0 ? '–' : formatMoney(row[figure], currency, { signed: isChange(figure) })}
    </Text>
  );
  const name = ({ kind, name: text, detail }: TableRow): ReactNode => (
    <div
      style={
        {
          paddingLeft: kind === 'line' ? 16 : 0,
          '--weight': { line: 400, total: 700 }[kind ?? 'total'],
        } as CSSProperties
      }
    >
      <TwoLines first={text} second={detail} />
    </div>
  );
  const bar = (row: TableRow): ReactNode => (
    <Group gap="xs" wrap="nowrap">
      <Group gap={1} wrap="nowrap" flex={1} aria-hidden>
        {spendingShares(row, scale).map(([part, percent]) => (
          <div key={part} style={{ ...BAR_PARTS[part], height: 10, minWidth: 2, width: `${percent}%` }} />
        ))}
      </Group>
      {!row.kind && actions?.(row)}
    </Group>
  );
  return (
    <RecordList
      rows={rows}
      empty="There are no budget categories yet."
      columns={[
        { head, line: 'first', cell: name },
        ...figures.map((figure) => ({
          head: labels?.[figure] ?? LABELS[figure],
          right: true,
          cell: (row: TableRow) => amount(row, figure),
        })),
        {
          head: 'Share spent',
          line: 'last',
          width: figures.length > COST_FIGURES.length ? '16%' : '24%',
          cell: (row) => row.kind !== 'total' && bar(row),
        },
      ]}
    />
  );
}
