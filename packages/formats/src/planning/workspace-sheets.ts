import { fold, type Matcher, PersonFields, SAME_PLACE, sortBy, unscheduledPile, type Workspace } from '@shootday/core';
import type { Column, SheetRow } from '../sheets/column';
import { SAME_PERSON_ROW, UNNAMED } from './crew-sheet';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';
import { SAME_SCENE } from './schedule-sheet';

/** A sheet whose columns are all fields of its records. */
function plainSheet(
  workspace: Workspace,
  noun: string,
  records: readonly { id: string }[],
  columns: readonly Column[],
  fresh: object,
): Omit<PlanSheet, 'kind' | 'matchers'> {
  const known = new Set(records.map(({ id }) => id));
  return {
    currency: workspace.settings.currency,
    columns,
    rows: records.map((record) => rowOf(record, columns)),
    write: (edits) =>
      edits.flatMap(({ id, values }) =>
        saveSteps(
          noun,
          id,
          Object.fromEntries(columns.map(({ field }) => [field, values[field]])),
          !known.has(id) && fresh,
        ),
      ),
    remove: removeSteps(noun),
  };
}

export function contactSheet(workspace: Workspace): PlanSheet {
  const contacts = sortBy(workspace.contacts.all(), ({ personName }) => fold(personName));
  const columns = gridColumns('crew').filter(({ field }) => field in PersonFields.shape);
  return {
    ...plainSheet(workspace, 'contact', contacts, columns, UNNAMED),
    kind: 'crew',
    matchers: SAME_PERSON_ROW,
  };
}

export function placeSheet(workspace: Workspace): PlanSheet {
  const places = sortBy(workspace.places.all(), ({ name }) => fold(name));
  return {
    ...plainSheet(workspace, 'place', places, gridColumns('locations'), { name: 'New location' }),
    kind: 'locations',
    matchers: SAME_PLACE as unknown as Matcher<SheetRow>[],
  };
}

export function pileSheet(workspace: Workspace, projectId: string | undefined): PlanSheet {
  const fresh = { projectId: workspace.projects.get(projectId)?.id };
  const columns = gridColumns('script').map((column) =>
    column.field === 'sceneLabel' ? { ...column, title: 'Set' } : column,
  );
  return {
    ...plainSheet(workspace, 'unscheduledScene', unscheduledPile(workspace, projectId), columns, fresh),
    kind: 'script',
    matchers: SAME_SCENE,
  };
}
