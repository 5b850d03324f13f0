import type { Shelves, Store } from '@shootday/client';

/** For running many clients at once. It cannot roll a transaction back. */
export function memoryStore(all = new Map<string, Map<string, never>>()): Store {
  const shelf = (name: string): Map<string, never> =>
    all.get(name) ?? (all.set(name, new Map()).get(name) as Map<string, never>);
  const shelves: Shelves = {
    get: async (name, key) => shelf(name).get(key),
    list: async (name) => [...shelf(name).keys()].sort().map((key) => shelf(name).get(key) as never),
    put: async (name, key, value) => void shelf(name).set(key, value as never),
    delete: async (name, key) => void shelf(name).delete(key),
    clear: async (name) => shelf(name).clear(),
  };
  return { transact: (work) => work(shelves), close: async () => undefined };
}
