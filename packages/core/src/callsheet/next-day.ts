import { sortBy } from '../records/lists';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';

const nameOf = ({ title }: Shoot): string => fold(title).replace(/\bday\s*\d+(?: of \d+)?|[\s,:.()·–—-]/g, '');

/** The project's next day, or the next numbered day of the same title. Another client's job is never printed. */
export function nextShootDay(shoots: readonly Shoot[], from: Shoot): Shoot | undefined {
  const follows = (shoot: Shoot): boolean =>
    shoot.projectId === from.projectId &&
    (from.projectId !== undefined || (shoot.dayNumber === (from.dayNumber ?? 1) + 1 && nameOf(shoot) === nameOf(from)));
  return sortBy(
    shoots.filter((shoot) => shoot.date > from.date && follows(shoot)),
    ({ date }) => date,
  )[0];
}
