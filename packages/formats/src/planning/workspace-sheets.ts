import { ContactFields, fold, type Matcher, SAME_PLACE, sortBy, type Workspace } from '@shootday/core';
import type { Column, SheetRow } from '../sheets/column';
import { SAME_PERSON_ROW, UNNAMED } from './crew-sheet';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';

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
  const columns = gridColumns('crew').filter(({ field }) => field in ContactFields.shape);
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
