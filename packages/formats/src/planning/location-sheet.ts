import { type Day, fold, LocationFields, type Step, sortBy, step, type Workspace } from '@shootday/core';
import { gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps, type WriteOptions } from './plan-sheet';

/** The address book's details for a typed name that only one of its places has. A file's "House" may be any house. */
export function fromAddressBook(workspace: Workspace | undefined, name: string): object {
  const [place, other] = workspace?.places.all().filter((known) => fold(known.name) === fold(name)) ?? [];
  return place && !other ? LocationFields.parse(place) : { name };
}

export function locationNames(day: Day, workspace: Workspace | undefined): string[] {
  return [...new Set([...day.locations.all(), ...(workspace?.places.all() ?? [])].map(({ name }) => name))];
}

/** Finds a day's or a project's locations by name. For one that it lacks, it adds the step that makes it to `steps`. */
export function locationFinder(
  noun: 'location' | 'projectLocation',
  known: { all(): readonly { id: string; name: string }[] },
  workspace: Workspace | undefined,
  { newId, fromFile }: WriteOptions,
  steps: Step[],
): (name: string) => string {
  const ids = new Map(known.all().map(({ name, id }) => [fold(name), id]));
  return (name) => {
    const id = ids.get(fold(name)) ?? newId();
    if (!ids.has(fold(name)))
      steps.push(...saveSteps(noun, id, {}, fromAddressBook(fromFile ? undefined : workspace, name)));
    ids.set(fold(name), id);
    return id;
  };
}

export function locationSheet(day: Day, workspace?: Workspace): PlanSheet {
  const columns = gridColumns('locations');
  return {
    kind: 'locations',
    currency: day.shoot.currency,
    columns,
    rows: sortBy(day.locations.all(), ({ name }) => fold(name)).map((location) => rowOf(location, columns)),
    matchers: [{ key: ({ name }) => fold(String(name)) }],
    names: { name: workspace?.places.all().map(({ name }) => name) ?? [] },
    write: (edits, { fromFile }) => [
      ...edits.flatMap(({ id, values }) => {
        const book = values.address || fromFile ? undefined : workspace;
        const fresh = !day.locations.get(id) && fromAddressBook(book, String(values.name ?? 'New location'));
        return saveSteps('location', id, values, fresh);
      }),
      ...(workspace && edits.length > 0 ? [step('addressBook.remember', { ids: edits.map(({ id }) => id) })] : []),
    ],
    remove: removeSteps('location'),
  };
}
