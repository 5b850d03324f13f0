import type { Editor } from '../records/editor';
import { orderAfter } from '../records/order';
import type { Rows } from '../records/table';
import { fold } from '../text';
import type { PlannedCategory } from './category';

const nameKey = ({ name }: PlannedCategory): string => fold(name);

export function categoryNamed<Category extends PlannedCategory>(
  categories: Rows<Category>,
  name: string,
): Category | undefined {
  return categories.whereKey(nameKey, fold(name))[0];
}

export function findOrAddCategory(categories: Editor<PlannedCategory>, name: string, id: string): PlannedCategory {
  return (
    categoryNamed(categories, name) ??
    categories.put({ id, name, planned: 0, lines: [], order: orderAfter(categories.all()) })
  );
}
