import { linesOf, type PlannedCategory } from '../budget/category';
import { SAME_PERSON } from '../check-in/same-person';
import { sceneAsBlock } from '../projects/show-on-day';
import type { AnyRecord } from '../records/fields';
import type { CollectionName, RecordOf } from '../records/model-types';
import type { Matcher } from '../records/pair-up';
import { nameKey, SAME_SCENE } from '../schedule/same-scene';
import { SAME_PLACE } from '../shoots/location';
import { fold } from '../text';

/** A collection as an import sees it: the rows that each record holds, and when two rows are one. */
export interface ImportedList<R = AnyRecord, Row = { id: string }> {
  rowsOf(record: R): Row[];
  /** What a message calls a row, where that is not a whole record. */
  noun?: string;
  matchers: readonly Matcher<NoInfer<Row>>[];
  /** Only triggers write it. Elsewhere, a trigger has looked for a match before it adds a row. */
  isIndex?: boolean;
}

function list<C extends CollectionName, Row extends { id: string } = RecordOf<C>>(
  name: C,
  rules: Partial<ImportedList<RecordOf<C>, Row>>,
): [CollectionName, ImportedList] {
  return [name, { rowsOf: (record: AnyRecord) => [record], ...rules } as ImportedList];
}

const SAME_NAME: Matcher<{ name: string }>[] = [{ key: ({ name }) => fold(name) }];

const BUDGET_LINES = {
  noun: 'budget line',
  rowsOf: (category: PlannedCategory) =>
    linesOf(category).map(({ id, description = '' }) => ({ id, name: `${category.name}\t${description}` })),
  matchers: SAME_NAME,
};

export const IMPORTED_LISTS: ReadonlyMap<CollectionName, ImportedList> = new Map([
  list('bookings', { matchers: SAME_PERSON }),
  list('contacts', { matchers: SAME_PERSON }),
  list('people', { rowsOf: (person) => [{ ...person, personName: person.name }], matchers: SAME_PERSON }),
  list('characters', { matchers: SAME_NAME }),
  list('locations', { matchers: SAME_NAME }),
  list('projectLocations', { matchers: SAME_NAME }),
  list('places', { matchers: SAME_PLACE }),
  list('blocks', { matchers: SAME_SCENE }),
  list('scenes', { rowsOf: (scene) => [{ ...sceneAsBlock(scene), id: scene.id }], matchers: SAME_SCENE }),
  list('shots', { matchers: [{ key: ({ blockId, label }) => `${blockId}/${nameKey(label)}` }] }),
  list('budgetCategories', BUDGET_LINES),
  list('projectCategories', BUDGET_LINES),
  list('projectDays', { matchers: [{ key: ({ date, off }) => !off && date }], isIndex: true }),
]);
