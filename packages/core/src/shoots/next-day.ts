import { fold } from '../text';
import type { Shoot } from './shoot';
import { carryTargets } from './shoot-list';

const withoutDay = (title: string): string => fold(title).replace(/\bday\s*\d+(?: of \d+)?|[\s,:.()·–—-]/g, '');

/** "Kite, day 1" and "Kite (Day 2)" name one job. */
export function isSameTitle(one: string, other: string): boolean {
  return withoutDay(one) === withoutDay(other);
}

/**
 * The next open day of the same job: the project's, or the next numbered day of the same title. The callsheet
 * looks ahead to it, the crew must be rested for it, and a rescue carries shots to it. Another job's never counts.
 */
export function nextShootDay(shoots: readonly Shoot[], from: Shoot): Shoot | undefined {
  const isSameJob = ({ projectId, dayNumber, title }: Shoot): boolean =>
    projectId === from.projectId &&
    (projectId !== undefined || (dayNumber === (from.dayNumber ?? 1) + 1 && isSameTitle(title, from.title)));
  return carryTargets(shoots, from).find(
    (shoot) => shoot.date > from.date && shoot.type === from.type && isSameJob(shoot),
  );
}
