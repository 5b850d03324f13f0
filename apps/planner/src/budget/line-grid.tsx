import { count, currencyOf, formatMoney, line, sum } from '@shootday/core';
import { budgetSheet, type PlanSheet, type ProjectSource } from '@shootday/formats';
import type { ComponentProps, ReactNode } from 'react';
import { SheetGrid } from '../planning/sheet-grid';
import type { LiveSheet } from '../planning/use-sheet';
import { useProjectSheet } from '../projects/project-context';

const wholeProjectSheet = ({ workspace, project }: ProjectSource): PlanSheet =>
  budgetSheet(project.projectCategories, currencyOf(workspace, project));

export const useWholeProjectLines = (): LiveSheet => useProjectSheet(wholeProjectSheet);

export function LineGrid(props: Pick<ComponentProps<typeof SheetGrid>, 'live' | 'beforeImport'>): ReactNode {
  const { rows, currency } = props.live.sheet;
  const planned = sum(rows, (row) => Number(row.planned));
  return (
    <SheetGrid
      title="Budget"
      noun={['line']}
      summary={line(count(rows.length, 'line'), `${formatMoney(planned, currency)} planned`)}
      {...props}
    />
  );
}
