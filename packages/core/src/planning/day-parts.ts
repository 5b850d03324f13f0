import { type ActorRole, PRODUCERS } from '../members/roles';
import { collectionNamed, collectionsIn } from '../records/collections';
import type { Day, Tables } from '../records/scopes';

/** The parts of a day that have something in them, and that this role may take along to a duplicate. */
export function dayParts(day: Day, role: ActorRole): string[] {
  const parts = collectionsIn('shoot')
    .filter((name) => (day as unknown as Tables)[name].size > 0)
    .filter((name) => name !== 'budgetCategories' || PRODUCERS.includes(role))
    .flatMap((name) => collectionNamed(name).duplicated?.part ?? []);
  return [...new Set(parts)];
}
