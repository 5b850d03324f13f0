import { type ChangeIn, defineTrigger, type Trigger, type TriggerContext } from '../actions/define-trigger';
import { sameValue } from '../actions/field-changes';
import type { StoredRecord } from '../records/fields';
import type { CollectionIn } from '../records/model-types';
import type { MutableDay, MutableProject } from '../records/working-copy';

/** A day with its project, as an action changes them. */
export interface DayInProject {
  day: MutableDay;
  project: MutableProject;
  context: TriggerContext;
}

/** A trigger on a day that needs its project. On a device that does not hold the project, it is left to the server. */
export function defineDayInProjectTrigger<C extends CollectionIn<'shoot'>>(
  on: readonly C[],
  run: (within: DayInProject, changes: readonly ChangeIn<C>[]) => void,
): Trigger {
  return defineTrigger({
    on,
    run(day, changes, context) {
      const project = day.shoot.discarded ? undefined : context.project(day.shoot.projectId);
      if (project) run({ day, project, context }, changes);
    },
  });
}

/** The project that the day has just left, if it has. */
export function formerProject(
  { project, context }: DayInProject,
  changes: readonly ChangeIn<CollectionIn<'shoot'>>[],
): MutableProject | undefined {
  const [id] = changes.flatMap(({ collection, before }) => (collection === 'shoots' && before?.projectId) || []);
  return id === project.details.id ? undefined : context.project(id);
}

export function unlessRemoved<R extends StoredRecord>(record: R | undefined): R | undefined {
  return record?.removed ? undefined : record;
}

/** The fields of `after` that differ in `before`, cleared ones included. */
export function changedValues<T extends object>(before: T, after: T): Partial<T> {
  const fields = Object.keys({ ...before, ...after }) as (keyof T)[];
  return Object.fromEntries(
    fields.flatMap((field) => (sameValue(before[field], after[field]) ? [] : [[field, after[field]]])),
  ) as Partial<T>;
}

/** Where nobody is watching, as in an upgrade or on a locked day, two records are one only when that is sure. */
export function isUnattended({ day, context }: DayInProject): boolean {
  return context.actor.role === 'system' || day.shoot.status === 'locked';
}

/** Whether neither would lose a value if the two were made one. */
export function agree<T extends object>(one: Partial<T>, other: T): boolean {
  return (Object.keys(one) as (keyof T)[]).every(
    (field) => one[field] === undefined || other[field] === undefined || sameValue(one[field], other[field]),
  );
}

/** An `order` that puts a new person or scene last, without reading them all. */
export function nextOrder({ details, projectDetails }: MutableProject): number {
  return projectDetails.update(details.id, { lastOrder: (details.lastOrder ?? 0) + 1 }).lastOrder ?? 0;
}
