export function sum<T>(items: readonly T[], amountOf: (item: T) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

/** A function of an item, or the name of one of its fields. */
type SortKey<T> =
  | ((item: T) => string | number)
  | { [F in keyof T & string]: T[F] extends string | number ? F : never }[keyof T & string];

/** A sorted copy. Later keys break ties. */
export function sortBy<T>(items: readonly T[], ...keys: SortKey<T>[]): T[] {
  return [...items].sort((a, b) => {
    for (const key of keys) {
      const left = typeof key === 'function' ? key(a) : a[key];
      const right = typeof key === 'function' ? key(b) : b[key];
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  });
}

function addToGroup<T, K>(groups: Map<K, T[]>, key: K, item: T): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

/** Groups in the order that their keys first appear. Neither Node 20 nor Hermes has `Map.groupBy`. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

/** Likewise, for items that may each be in several groups. */
export function groupByEach<T, K>(items: Iterable<T>, groupsOf: (item: T) => Iterable<K>): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) for (const key of new Set(groupsOf(item))) addToGroup(groups, key, item);
  return groups;
}

export const keysOf = <T extends object>(table: T): (keyof T & string)[] => Object.keys(table) as (keyof T & string)[];

export function omit<T extends object>(record: T, fields: readonly string[]): T {
  return Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field))) as T;
}

export function pick<T extends object, K extends keyof T>(record: T, fields: readonly K[]): Pick<T, K> {
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<T, K>;
}

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function including(ids: readonly string[] | undefined, id: string): string[] {
  return [...new Set([...(ids ?? []), id])];
}

/** A list that is left empty is not stored. */
export function without(ids: readonly string[] | undefined, id: string): string[] | undefined {
  const others = ids?.filter((other) => other !== id);
  return others?.length ? others : undefined;
}

/** The fields that have a value. */
export function defined<T extends object>(record: T): Partial<T> {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)) as Partial<T>;
}
