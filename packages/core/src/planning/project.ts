import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Name, recordFields } from '../records/fields';
import { sortBy } from '../records/lists';
import type { Shoot } from '../shoots/shoot';
import { count, line } from '../text';
import { formatDate } from '../time';

export const ProjectFields = z.object({ name: Name });

export const Project = ProjectFields.extend(recordFields);
export type Project = z.infer<typeof Project>;

export const projects = defineCollection({ scope: 'workspace', noun: 'project', schema: Project });

/** In date order, archived days included, since they are part of its totals. */
export function shootsOfProject(shoots: readonly Shoot[], projectId: string): Shoot[] {
  return sortBy(
    shoots.filter((shoot) => shoot.projectId === projectId && !shoot.discarded),
    ({ date }) => date,
    ({ dayNumber = 0 }) => dayNumber,
  );
}

/** "2 days · Wed 14 Oct 2026 to Thu 15 Oct 2026", for shoots in date order. */
export function projectSpan(shoots: readonly Shoot[]): string {
  const ends = new Set(
    [shoots[0], shoots[shoots.length - 1]].flatMap((shoot) => (shoot ? formatDate(shoot.date) : [])),
  );
  return line(count(shoots.length, 'day'), [...ends].join(' to '));
}
