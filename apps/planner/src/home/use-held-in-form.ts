import { type FocusEventHandler, useState } from 'react';

/** A value that stands still while the focus is in a dialog, so that a colleague's change cannot take the dialog away. */
export function useHeldInForm<T>(value: T): [T, onFocus: FocusEventHandler] {
  const [held, hold] = useState<T>();
  const shown = held ?? value;
  return [shown, ({ target }) => hold(target.closest('[role=dialog]') ? shown : undefined)];
}
