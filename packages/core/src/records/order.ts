import type { Editor } from './editor';
import type { StoredRecord } from './fields';

type Ordered = StoredRecord & { order: number };

/** The `order` of a record that goes after all of these. */
export function orderAfter(records: readonly { order: number }[]): number {
  return records.reduce((next, { order }) => Math.max(next, order + 1), 0);
}

/** The list with `ids` taken out and put back together: before `beforeId`, or else last. */
export function reordered<T extends { id: string }>(
  list: readonly T[],
  ids: readonly string[],
  beforeId?: string,
): T[] {
  const moving = new Set(ids);
  const stays = ({ id }: T): boolean => !moving.has(id);
  const found = list.findIndex(({ id }) => id === beforeId);
  const place = found < 0 ? list.length : found;
  return [
    ...list.slice(0, place).filter(stays),
    ...list.filter(({ id }) => moving.has(id)),
    ...list.slice(place).filter(stays),
  ];
}

export function renumber<R extends Ordered>(editor: Editor<R>, records: readonly R[]): void {
  for (const [order, { id, order: was }] of records.entries())
    if (order !== was) editor.update(id, { order } as Partial<R>);
}
