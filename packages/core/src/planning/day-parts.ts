import { type ActorRole, PRODUCERS } from '../members/roles';
import type { Day } from '../records/scopes';
import { collectionsOf } from '../records/working-copy';

/** The parts of a day that have something in them, and that this role may take along to a duplicate. */
export function dayParts(day: Day, role: ActorRole): string[] {
  const parts = collectionsOf(day, 'shoot')
    .filter(([name, { size }]) => size > 0 && (name !== 'budgetCategories' || PRODUCERS.includes(role)))
    .flatMap(([, { collection }]) => collection.duplicated?.part ?? []);
  return [...new Set(parts)];
}
