import type { Step } from '../actions/envelope';
import type { Values } from '../actions/field-changes';
import { identifiersOf, ON_SITE_CONTACT_FIELDS } from '../people/identifiers';
import { type HeldAction, heldEnvelope } from '../wrap/held-action';

export function heldSteps(held: HeldAction): Step[] {
  const action = heldEnvelope(held);
  return action.type === 'batch' && Array.isArray(action.args.actions) ? action.args.actions : [action];
}

const valuesOf = ({ args = {} }: Step): Values => ({ ...args, ...(args.set as Values) });

/** The names and contact details that a held action would write. */
export function heldIdentifiers(held: HeldAction): string[] {
  return heldSteps(held).flatMap((step) =>
    /^(booking|release|budgetChange\.answer)/.test(step.type) ? identifiersOf(valuesOf(step)) : [],
  );
}

export function heldOnSiteContacts(held: HeldAction): string[] {
  return heldSteps(held).flatMap((step) => identifiersOf(valuesOf(step), ON_SITE_CONTACT_FIELDS));
}
