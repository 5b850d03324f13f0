/** Every order of the items. */
export function ordersOf<T>(items: readonly T[]): T[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((first, at) =>
    ordersOf(items.filter((_, index) => index !== at)).map((rest) => [first, ...rest]),
  );
}
