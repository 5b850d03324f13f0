import { groupBy } from './lists';

/** One way to tell that two entries are the same. */
export interface Matcher<T> {
  /** Entries with no key are never alike. */
  key(entry: T): string | false | undefined;
  provided?(incoming: T, known: T): boolean;
}

/** Gives each incoming entry the known one that it is, trying the surest likeness first. None is given twice. */
export function pairUp<T, Known extends T>(
  incoming: readonly T[],
  known: readonly Known[],
  matchers: readonly Matcher<T>[],
): Map<T, Known> {
  const pairs = new Map<T, Known>();
  const free = new Set(known);
  for (const { key, provided } of matchers) {
    if (free.size === 0 || pairs.size === incoming.length) break;
    const byKey = groupBy(free, key);
    for (const entry of incoming) {
      const wanted = !pairs.has(entry) && key(entry);
      const match = wanted && byKey.get(wanted)?.find((other) => free.has(other) && (provided?.(entry, other) ?? true));
      if (!match) continue;
      pairs.set(entry, match);
      free.delete(match);
    }
  }
  return pairs;
}

/** Every known entry that some incoming one could be paired with. */
export function allAlike<T>(incoming: readonly T[], known: readonly T[], matchers: readonly Matcher<T>[]): T[] {
  if (incoming.length === 0 || known.length === 0) return [];
  const ways = matchers.map((matcher) => ({ ...matcher, byKey: groupBy(incoming, matcher.key) }));
  return known.filter((other) =>
    ways.some(({ key, provided, byKey }) => {
      const wanted = key(other);
      return wanted && byKey.get(wanted)?.some((entry) => provided?.(entry, other) ?? true);
    }),
  );
}
