import { Id } from '@shootday/core';

type Unchecked = { args?: Unchecked; actions?: unknown; [field: string]: unknown } | null | undefined;

/**
 * The ids in these fields of unchecked actions, of their arguments, and of a batch's steps. Fetching them all first
 * saves running a group again for each one that it finds missing.
 */
export function idsNamed(actions: readonly unknown[], fields: readonly string[]): string[] {
  const found = new Set<unknown>();
  for (const action of actions as Unchecked[]) {
    const steps = action?.args?.actions;
    for (const step of (Array.isArray(steps) ? [action, ...steps] : [action]) as Unchecked[]) {
      for (const field of fields) found.add(step?.[field] ?? step?.args?.[field]);
    }
  }
  return [...found].filter((id): id is string => typeof id === 'string' && Id.safeParse(id).success);
}
