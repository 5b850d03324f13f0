import { fold, type Likeness, type Office, PersonFields, SAME_PLACE, sortBy, unscheduledPile } from '@shootday/core';
import type { Column, SheetRow } from '../sheets/column';
import { SAME_PERSON_ROW, UNNAMED } from './crew-sheet';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';
import { SAME_SCENE } from './schedule-sheet';

/** A sheet whose columns are all fields of its records. */
function plainSheet(
  office: Office,
  noun: string,
  records: readonly { id: string }[],
  columns: readonly Column[],
  fresh: object,
): Omit<PlanSheet, 'kind' | 'likenesses'> {
  const known = new Set(records.map(({ id }) => id));
  return {
    currency: office.workspace.currency,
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

export function contactSheet(office: Office): PlanSheet {
  const contacts = sortBy(office.contacts.all(), ({ personName }) => fold(personName));
  const columns = gridColumns('crew').filter(({ field }) => field in PersonFields.shape);
  return {
    ...plainSheet(office, 'contact', contacts, columns, UNNAMED),
    kind: 'crew',
    likenesses: SAME_PERSON_ROW,
  };
}

export function placeSheet(office: Office): PlanSheet {
  const places = sortBy(office.places.all(), ({ name }) => fold(name));
  return {
    ...plainSheet(office, 'place', places, gridColumns('locations'), { name: 'New location' }),
    kind: 'locations',
    likenesses: SAME_PLACE as unknown as Likeness<SheetRow>[],
  };
}

export function pileSheet(office: Office, projectId: string | undefined): PlanSheet {
  const fresh = { projectId: office.projects.get(projectId)?.id };
  const columns = gridColumns('script').map((column) =>
    column.field === 'sceneLabel' ? { ...column, title: 'Set' } : column,
  );
  return {
    ...plainSheet(office, 'unscheduledScene', unscheduledPile(office, projectId), columns, fresh),
    kind: 'script',
    likenesses: SAME_SCENE,
  };
}
