import { groupBy, sortBy } from '../records/lists';
import type { Shoot } from '../shoots/shoot';
import { DAY, toMs } from '../time';

const MAX_GAP_MS = 30 * DAY;

/** The projects that a new day might go on with, each by its latest day before that one. The nearest is first. */
export function latestDaysOfProjects(shoots: readonly Shoot[], { date, type }: Pick<Shoot, 'date' | 'type'>): Shoot[] {
  const gapTo = (shoot: Shoot): number => toMs(date) - toMs(shoot.date);
  const recent = shoots.filter(
    (shoot) => shoot.type === type && !shoot.archived && gapTo(shoot) > 0 && gapTo(shoot) <= MAX_GAP_MS,
  );
  return [...groupBy(sortBy(recent, gapTo), ({ projectId }) => projectId).values()].flatMap((days) => days.slice(0, 1));
}
