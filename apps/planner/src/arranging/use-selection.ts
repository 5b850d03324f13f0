import { useState } from 'react';

interface Selection {
  keys: ReadonlySet<string>;
  /** The one that has the keyboard. */
  active: string | undefined;
  choose(key: string, how?: Partial<Record<'shiftKey' | 'ctrlKey' | 'metaKey', boolean>>): void;
}

/** Selects among keys in the order that they are shown: Shift takes a run, and Ctrl one more. */
export function useSelection(shown: readonly string[]): Selection {
  const [state, setState] = useState<{ keys: string[]; anchor?: string; active?: string }>({ keys: [] });
  const keys = state.keys.filter((key) => shown.includes(key));
  return {
    keys: new Set(keys),
    active: shown.find((key) => key === state.active) ?? shown[0],
    choose(key, { shiftKey, ctrlKey, metaKey } = {}) {
      const anchor = (shiftKey && shown.find((each) => each === state.anchor)) || key;
      const [from, to] = [shown.indexOf(anchor), shown.indexOf(key)];
      const toggled = keys.includes(key) ? keys.filter((each) => each !== key) : [...keys, key];
      setState({
        anchor,
        active: key,
        keys: ctrlKey || metaKey ? toggled : shown.slice(Math.min(from, to), Math.max(from, to) + 1),
      });
    },
  };
}
