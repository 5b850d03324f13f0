import type { Person } from '../people/person';
import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';

/** Cast and background who are booked, and have no release for the whole project. */
export function unsignedPeople({ people }: Project): Person[] {
  const talent = [...people.where('kind', 'cast'), ...people.where('kind', 'background')];
  return sortBy(
    talent.filter(({ shootIds, releasedOn }) => shootIds && !releasedOn),
    'order',
  );
}
