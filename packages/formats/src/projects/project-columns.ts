import { currencyOf, Dates, DayRate, orderedDays, type Project, type Workspace } from '@shootday/core';
import type { PlanSheet } from '../planning/plan-sheet';
import type { Column } from '../sheets/column';
import { datesNear } from '../sheets/date-cells';
import { money } from '../sheets/number-cells';

/** What a project's sheets are made from. */
export interface ProjectSource {
  workspace: Workspace;
  project: Project;
  today: string;
  seesRates: boolean;
}

export function sheetBasics({
  workspace,
  project,
  today,
}: ProjectSource): Pick<PlanSheet, 'currency'> & { date: string } {
  return { currency: currencyOf(workspace, project), date: orderedDays(project)[0]?.date ?? today };
}

export function rateColumns({ seesRates }: ProjectSource, field: string, title: string): Column[] {
  const aliases = 'rate, fee, daily rate, rate per day, location fee';
  return seesRates ? [{ field, title, type: money, rule: DayRate, aliases }] : [];
}

export function unavailableColumn(source: ProjectSource, title: string): Column {
  const aliases = 'unavailable, not available, blackout dates, conflicts';
  return { field: 'unavailable', title, type: datesNear(sheetBasics(source).date), rule: Dates, aliases };
}
