import { useIsOneOf } from '@shootday/client/react';
import { count, formatMoney, line, PRODUCERS, sum } from '@shootday/core';
import type { ReactNode } from 'react';
import { SheetGrid } from '../planning/sheet-grid';
import { useDaySheet } from '../planning/use-sheet';

export function CategoryGrid(): ReactNode {
  const live = useDaySheet('budget');
  const mayPlan = useIsOneOf(PRODUCERS);
  const { rows, currency } = live.sheet;
  const planned = sum(rows, (row) => Number(row.planned));
  return (
    <SheetGrid
      title="Budget"
      noun={['category', 'categories']}
      live={{ ...live, locked: live.locked || !mayPlan }}
      summary={line(count(rows.length, 'category', 'categories'), `${formatMoney(planned, currency)} planned`)}
    />
  );
}
