import { type Day, fold, orderAfter, orderedCategories, type Workspace } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { crewSheet } from './crew-sheet';
import { locationSheet } from './location-sheet';
import { byOrder, gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';
import { scheduleSheet } from './schedule-sheet';
import { shotSheet } from './shot-sheet';

const BLANK = { name: 'New category' };

function budgetSheet(day: Day): PlanSheet {
  const columns = gridColumns('budget');
  const categories = orderedCategories(day);
  const end = orderAfter(categories);
  return {
    kind: 'budget',
    currency: day.shoot.currency,
    columns,
    rows: categories.map((category) => rowOf(category, columns)),
    matchers: [{ key: ({ name }) => fold(String(name)) }],
    write: (edits) =>
      edits.flatMap(({ id, values }, index) =>
        saveSteps(
          'budgetCategory',
          id,
          { ...values, planned: values.planned === null ? 0 : values.planned },
          !day.budgetCategories.get(id) && { ...BLANK, order: end + index },
        ),
      ),
    remove: removeSteps('budgetCategory'),
    ...byOrder('budgetCategory', categories, BLANK),
  };
}

const DAY_SHEETS: Record<SheetKind, (day: Day, workspace?: Workspace) => PlanSheet> = {
  budget: budgetSheet,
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
