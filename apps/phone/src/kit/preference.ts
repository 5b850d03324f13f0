import { useSyncExternalStore } from 'react';
import { readPreference, savePreference } from '../platform/preferences';

export interface Preference<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A choice that this device remembers, whoever is signed in. */
export function definePreference<Value extends string>(key: string, usual: Value): Preference<Value> {
  const listeners = new Set<() => void>();
  let value: Value | undefined;
  return {
    get() {
      value ??= (readPreference(key) as Value | undefined) ?? usual;
      return value;
    },
    set(chosen) {
      value = chosen;
      savePreference(key, chosen);
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function usePreference<Value>({ subscribe, get }: Preference<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
