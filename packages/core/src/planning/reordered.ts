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
