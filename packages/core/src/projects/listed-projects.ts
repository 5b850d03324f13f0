import { sortBy } from '../records/lists';
import type { Workspace } from '../records/scopes';
import { standsAlone } from '../shoots/same-project';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';

/** By name, without the projects that one-day shoots have to themselves. */
export function listedProjects({ projects }: Workspace, shoots: readonly Shoot[]): { id: string; name: string }[] {
  const unseen = new Set(shoots.filter(standsAlone).map(({ projectId }) => projectId));
  return sortBy(
    projects.all().filter(({ id }) => !unseen.has(id)),
    ({ name }) => fold(name),
  );
}
