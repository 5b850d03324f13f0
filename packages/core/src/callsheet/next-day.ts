import { sortBy } from '../records/lists';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';

const productionOf = ({ title }: Shoot): string => fold(title).replace(/\bday\s*\d+(?: of \d+)?|[\s,:.()·–—-]/g, '');

/** The production's next day. It goes by title, apart from any "day 2", so another client's job is never printed. */
export function nextShootDay(shoots: readonly Shoot[], from: Shoot): Shoot | undefined {
  if (from.dayCount !== undefined && from.dayNumber === from.dayCount) return undefined;
  const production = productionOf(from);
  const later = shoots.filter(
    (shoot) =>
      shoot.date > from.date && shoot.dayNumber === (from.dayNumber ?? 1) + 1 && productionOf(shoot) === production,
  );
  return sortBy(later, ({ date }) => date)[0];
}
