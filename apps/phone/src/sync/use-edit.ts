import { fieldLabel, Instant, pick, sameValue, type Values } from '@shootday/core';
import { useState } from 'react';
import { useSheets } from '../kit';
import { useClock } from '../shoots/shoot-context';

interface Editing {
  /** For the sheet: what someone else saved in the fields that were changed here. */
  warning?: string;
  /** Sends the fields that were changed here. Resolves to whether nothing is left unsaved. */
  save<Typed extends Values>(typed: Typed, send: (set: Partial<Typed>) => unknown): Promise<boolean>;
}

/**
 * For a sheet that edits values which others may change while it is open. `current` is what they are now. A save that
 * would replace a colleague's value shows it first, and keeps what was typed.
 */
export function useEdit(current: Values): Editing {
  const clock = useClock();
  const { close } = useSheets();
  const [opened] = useState(current);
  const [seen, setSeen] = useState(current);
  const [warning, setWarning] = useState<string>();

  function inWords(value: unknown): string {
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    const text = [value ?? []].flat().join(', ');
    return Instant.safeParse(text).success ? clock(text) : text || '(blank)';
  }

  return {
    warning,
    async save<Typed extends Values>(typed: Typed, send: (set: Partial<Typed>) => unknown) {
      const changed = Object.keys(typed).filter((field) => !sameValue(typed[field], opened[field]));
      const clashing = changed.filter(
        (field) => !sameValue(current[field], seen[field]) && !sameValue(current[field], typed[field]),
      );
      if (clashing.length > 0) {
        const theirs = clashing.map((field) => `${fieldLabel(field)}: ${inWords(current[field])}`);
        setSeen({ ...seen, ...pick(current, clashing) });
        setWarning(['Someone changed this meanwhile. Save again to replace theirs.', ...theirs].join('\n'));
        return false;
      }
      if (changed.length > 0) return (await send(pick(typed, changed) as Partial<Typed>)) !== false;
      close();
      return true;
    },
  };
}
