import type { Editor } from '../records/editor';
import { defined, pick } from '../records/lists';
import { Refusal } from '../records/refusal';
import { count } from '../text';
import type { PlannedCategory } from './category';

/** A figure that is typed for a category becomes that of its only line. */
export function followPlanned(
  categories: Editor<PlannedCategory>,
  { before, after: { id, name, planned, lines } }: Record<'before' | 'after', PlannedCategory>,
): void {
  if (!lines || planned === before.planned) return;
  if (lines.length > 1)
    throw new Refusal('blocked', `${name} is the sum of ${count(lines.length, 'line')}. Change one of those.`);
  const [line = { id }] = lines.map((only) => defined(pick(only, ['id', 'description'])));
  categories.update(id, { lines: [{ id, ...line, amount: planned }] });
}
