import type { Store, StoreTransaction } from '@shootday/client';

/** For running many clients at once. It cannot roll a transaction back. */
export function memoryStore(all = new Map<string, Map<string, never>>()): Store {
  const bucket = (name: string): Map<string, never> =>
    all.get(name) ?? (all.set(name, new Map()).get(name) as Map<string, never>);
  const tx: StoreTransaction = {
    get: async (name, key) => bucket(name).get(key),
    list: async (name) => [...bucket(name).keys()].sort().map((key) => bucket(name).get(key) as never),
    put: async (name, key, value) => void bucket(name).set(key, value as never),
    delete: async (name, key) => void bucket(name).delete(key),
    clear: async (name) => bucket(name).clear(),
  };
  return { transact: (work) => work(tx), close: async () => undefined };
}
