import { fold } from '../text';
import type { Shoot } from './shoot';

const withoutDay = (title: string): string => fold(title).replace(/\bday\s*\d+(?: of \d+)?|[\s,:.()·–—-]/g, '');

/** "Kite, day 1" and "Kite (Day 2)" name one project. */
export function isSameTitle(one: string, other: string): boolean {
  return withoutDay(one) === withoutDay(other);
}

/** In the same project, or with none, the next numbered day of the same title. */
export function isSameProject({ projectId, dayNumber, title }: Shoot, from: Shoot): boolean {
  return (
    projectId === from.projectId &&
    (projectId !== undefined || (dayNumber === (from.dayNumber ?? 1) + 1 && isSameTitle(title, from.title)))
  );
}
