import { count, formatMoney, line, sum } from '@shootday/core';
import type { ReactNode } from 'react';
import { SheetGrid } from '../planning/sheet-grid';
import { useDaySheet } from '../planning/use-sheet';
import { useMay } from '../sync/use-act';

export function CategoryGrid(): ReactNode {
  const live = useDaySheet('budget');
  const mayPlan = useMay('budgetCategory.edit');
  const { rows, currency } = live.sheet;
  const planned = sum(rows, (row) => Number(row.planned));
  return (
    <SheetGrid
      title="Budget"
      noun={['category', 'categories']}
      live={{ ...live, locked: !mayPlan }}
      summary={line(count(rows.length, 'category', 'categories'), `${formatMoney(planned, currency)} planned`)}
    />
  );
}
