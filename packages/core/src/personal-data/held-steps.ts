import type { Step } from '../actions/envelope';
import type { Values } from '../actions/field-changes';
import { identifiersOf } from '../people/identifiers';
import { type HeldAction, heldEnvelope } from '../wrap/held-action';

export function heldSteps(held: HeldAction): Step[] {
  const action = heldEnvelope(held);
  return action.type === 'batch' && Array.isArray(action.args.actions) ? action.args.actions : [action];
}

/** The names and contact details that a held action would write. */
export function heldIdentifiers(held: HeldAction): string[] {
  return heldSteps(held).flatMap(({ type, args = {} }) =>
    /^(booking|release|budgetChange\.answer)/.test(type) ? identifiersOf({ ...args, ...(args.set as Values) }) : [],
  );
}
