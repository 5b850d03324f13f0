import type { ActionContext } from '../actions/context';
import type { Envelope } from '../actions/envelope';
import { notifyAll } from '../members';
import { PRODUCERS } from '../members/roles';
import { Refusal } from '../records/refusal';
import type { MutableDay } from '../records/working-copy';
import { count } from '../text';

export const HELD_MESSAGE =
  'The day was locked first. This is held for the producer, who can reopen the day and apply it.';

// It is kept as one record, and a MongoDB document holds 16 MB.
const MAX_HELD_LENGTH = 5_000_000;

export function hold(day: MutableDay, action: Envelope, summary: string, context: ActionContext): void {
  const actionJson = JSON.stringify(action);
  if (actionJson.length > MAX_HELD_LENGTH)
    throw new Refusal('too_large', 'The day is locked, and this change is too large to be held.');
  day.heldActions.put({
    id: action.id,
    actionJson,
    actor: context.actor,
    summary,
    order: day.heldActions.size,
    arrivedAt: context.now,
    status: 'held',
  });
  notifyAll(PRODUCERS, day, context, {
    kind: 'change_held',
    replaces: day.shoot.id,
    title: `${count(day.heldActions.where('status', 'held').length, 'change')} arrived after the lock`,
    body: `${day.shoot.title}: review them in the planner.`,
  });
}
