import type { GridSort } from '../grid/grid-props';

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** A heading sorts up, then down, and then gives the rows their own order back. */
export function nextSort(sort: GridSort | undefined, key: string): GridSort | undefined {
  if (sort?.key !== key) return { key, direction: 'ascending' };
  return sort.direction === 'ascending' ? { key, direction: 'descending' } : undefined;
}

/** Scene 2 comes before scene 10, and ticked rows before the rest. Blanks are last either way. */
export function sortRows(ids: readonly string[], { direction }: GridSort, valueIn: (id: string) => unknown): string[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const isBlank = (value: unknown): number => Number(String(value ?? '') === '');
  function compare(one: unknown, other: unknown): number {
    if (typeof one === 'boolean') return Number(other) - Number(one);
    return typeof one === 'number' ? one - Number(other) : collator.compare(String(one), String(other));
  }
  return ids
    .map((id) => ({ id, value: valueIn(id) }))
    .sort(({ value: one }, { value: other }) =>
      isBlank(one) || isBlank(other) ? isBlank(one) - isBlank(other) : sign * compare(one, other),
    )
    .map(({ id }) => id);
}
