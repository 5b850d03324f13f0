import { fold, sortBy } from '@shootday/core';
import { fromAddressBook } from '../planning/location-sheet';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from '../planning/plan-sheet';
import { type ProjectSource, rateColumns, sheetBasics, unavailableColumn } from './project-columns';

export function projectLocationSheet(source: ProjectSource): PlanSheet {
  const {
    workspace,
    project: { projectLocations },
  } = source;
  const columns = gridColumns('locations').toSpliced(
    2,
    0,
    unavailableColumn(source, 'Closed on'),
    ...rateColumns(source, 'dayFee', 'Day fee'),
  );
  return {
    ...sheetBasics(source),
    kind: 'locations',
    columns,
    rows: sortBy(projectLocations.all(), ({ order }) => order).map((location) => rowOf(location, columns)),
    matchers: [{ key: ({ name }) => fold(String(name)) }],
    names: { name: workspace.places.all().map(({ name }) => name) },
    write: (edits, { fromFile }) =>
      edits.flatMap(({ id, values }) => {
        const book = values.address || fromFile ? undefined : workspace;
        const fresh = !projectLocations.get(id) && fromAddressBook(book, String(values.name ?? 'New location'));
        return saveSteps('projectLocation', id, values, fresh);
      }),
    remove: removeSteps('projectLocation'),
  };
}
