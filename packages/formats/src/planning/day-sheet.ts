import type { Day, Workspace } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { budgetSheet } from './budget-sheet';
import { crewSheet } from './crew-sheet';
import { locationSheet } from './location-sheet';
import type { PlanSheet } from './plan-sheet';
import { scheduleSheet } from './schedule-sheet';
import { shotSheet } from './shot-sheet';

const DAY_SHEETS: Record<SheetKind, (day: Day, workspace?: Workspace) => PlanSheet> = {
  budget: ({ budgetCategories, shoot }) => budgetSheet(budgetCategories, shoot.currency),
  crew: crewSheet,
  locations: locationSheet,
  schedule: scheduleSheet,
  script: scheduleSheet,
  shots: shotSheet,
};

/** One part of a day as a sheet. With the workspace, it also knows the members, and uses and feeds the address book. */
export function daySheet(kind: SheetKind, day: Day, workspace?: Workspace): PlanSheet {
  return { ...DAY_SHEETS[kind](day, workspace), day };
}
