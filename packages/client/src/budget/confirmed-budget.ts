import { type Budget, type BudgetChange, budgetOf, type Day } from '@shootday/core';
import type { Waiting } from '../sync/waiting';

export interface ConfirmedBudget extends Budget {
  /** By change id, this device's requests and decisions that the server has yet to confirm. */
  waiting: ReadonlyMap<string, 'request' | 'decision'>;
}

/** The first decision to reach the server stands, so one that is still on this device counts as pending. */
export function confirmedBudget(day: Day, queue: readonly Waiting[]): ConfirmedBudget {
  const unconfirmed = new Set(
    queue.flatMap(({ action }) => (action.type.startsWith('budgetChange.') ? action.at : [])),
  );
  const waiting = new Map<string, 'request' | 'decision'>();
  const changes = day.budgetChanges.all().map((change): BudgetChange => {
    if (unconfirmed.has(change.requestedAt)) waiting.set(change.id, 'request');
    if (!unconfirmed.has(change.decidedAt ?? '')) return change;
    waiting.set(change.id, 'decision');
    return { ...change, status: 'pending', decidedAt: undefined, decidedBy: undefined };
  });
  return { ...budgetOf(day, changes), waiting };
}
