import { groupBy } from '../records';
import { sortBy } from '../records/lists';
import type { Workspace } from '../records/scopes';
import { standsAlone } from '../shoots/same-project';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';
import { DAY, toMs } from '../time';

/** By name, without the projects that one-day shoots have to themselves. */
export function listedProjects({ projects }: Workspace, shoots: readonly Shoot[]): { id: string; name: string }[] {
  const unseen = new Set(shoots.filter(standsAlone).map(({ projectId }) => projectId));
  return sortBy(
    projects.all().filter(({ id }) => !unseen.has(id)),
    ({ name }) => fold(name),
  );
}

const MAX_GAP_MS = 30 * DAY;

/** The projects that a new day might go on with, each by its latest day before that one. The nearest is first. */
export function latestDaysOfProjects(shoots: readonly Shoot[], { date, type }: Pick<Shoot, 'date' | 'type'>): Shoot[] {
  const gapTo = (shoot: Shoot): number => toMs(date) - toMs(shoot.date);
  const recent = shoots.filter(
    (shoot) => shoot.type === type && !shoot.archived && gapTo(shoot) > 0 && gapTo(shoot) <= MAX_GAP_MS,
  );
  return [...groupBy(sortBy(recent, gapTo), ({ projectId }) => projectId).values()].flatMap((days) => days.slice(0, 1));
}
