import type { CollectionName } from '../records/model-types';
import { Refusal } from '../records/refusal';
import { WORKSPACE } from '../records/scopes';
import type { Change } from '../records/working-copy';
import { fieldLabel } from '../text';
import type { World } from './context';

const idsIn = (value: unknown): string[] =>
  value === undefined ? [] : Array.isArray(value) ? value : [value as string];

/** Holds every written record to its collection's rules, so that no action has to remember them. */
export function checkChange(world: World, { scope, collection, before, after }: Change): void {
  if (after.removed) return;
  const rules = world.workingCopy(scope).tables[collection].collection;
  const problem = rules.problem?.(after);
  if (problem) throw new Refusal('invalid', problem);

  const stateOf = (id: string): never => world.workingCopy(id).editors as never;
  for (const breach of Object.values(rules.invariants ?? {})) {
    const message = breach(after, stateOf(scope), stateOf);
    // A record that was stored in breach must stay open to the edit that mends it.
    if (message && !(before && !before.removed && breach(before, stateOf(scope), stateOf)))
      throw new Refusal('blocked', message);
  }

  for (const field in rules.references) {
    if (before?.[field] === after[field]) continue;
    const name = rules.references[field] as CollectionName;
    const target = world.workingCopy(scope).tables[name].collection;
    const table = world.workingCopy(target.scope === 'workspace' ? WORKSPACE : scope).tables[name];
    const known = idsIn(before?.[field]);
    if (idsIn(after[field]).some((id) => !table.get(id) && !known.includes(id))) {
      throw new Refusal('not_found', `${fieldLabel(field)}: that ${target.noun} is not in this ${target.scope}.`);
    }
  }
}
