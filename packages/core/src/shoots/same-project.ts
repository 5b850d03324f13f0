import { deriveId } from '../records/ids';
import { fold } from '../text';
import type { Shoot } from './shoot';

const withoutDay = (title: string): string => fold(title).replace(/\bday\s*\d+(?: of \d+)?|[\s,:.()·–—-]/g, '');

/** "Kite, day 1" and "Kite (Day 2)" name one project. */
export function isSameTitle(one: string, other: string): boolean {
  return withoutDay(one) === withoutDay(other);
}

/** The project that a shoot gets when it is made alone. */
export const ownProjectId = (shootId: string): string => deriveId(shootId, 'project');

/** The one that it gets if it leaves the first to other days. */
export const secondProjectId = (shootId: string): string => deriveId(shootId, 'second project');

export function isOwnProject({ id, projectId }: Shoot): boolean {
  return projectId === ownProjectId(id) || projectId === secondProjectId(id);
}

/** A one-day shoot never has to see its project. */
export function standsAlone(shoot: Shoot): boolean {
  return shoot.projectId === undefined || ((shoot.dayCount ?? 1) === 1 && isOwnProject(shoot));
}
