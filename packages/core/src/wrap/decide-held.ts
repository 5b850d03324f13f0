import type { ActionContext } from '../actions/context';
import { Refusal } from '../records/refusal';
import type { MutableDay } from '../records/working-copy';
import { type HeldAction, heldEnvelope } from './held-action';

export function decideHeld(day: MutableDay, id: string, status: HeldAction['status']): HeldAction {
  const held = day.heldActions.require(id);
  if (held.status !== 'held') throw new Refusal('blocked', `That change has already been ${held.status}.`);
  return day.heldActions.update(id, { status });
}

/** Tells an author that their changes are in, once none of them is still held. */
export function tellOfApplied(
  { shoot, heldActions }: MutableDay,
  { actor }: HeldAction,
  { notify }: ActionContext,
): void {
  const statuses = heldActions.all().flatMap((held) => (held.actor.id === actor.id ? [held.status] : []));
  if (actor.role === 'guest' || statuses.includes('held') || !statuses.includes('applied')) return;
  notify([actor.id], {
    kind: 'held_changes_applied',
    shootId: shoot.id,
    title: `Your ${statuses.includes('dismissed') ? 'other ' : ''}held changes were applied`,
    body: shoot.title,
  });
}

export function applyHeld(day: MutableDay, id: string, context: ActionContext): void {
  const held = decideHeld(day, id, 'applied');
  context.runAs(held.actor, heldEnvelope(held));
  tellOfApplied(day, held, context);
}
