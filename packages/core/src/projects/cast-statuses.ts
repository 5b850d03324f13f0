import type { CastStatus } from '../callsheet/revision';
import { groupBy } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { codesFor, dayOutOfDays } from './day-out-of-days';
import { defineDayInProjectTrigger } from './in-project';

/** Each actor who works or is held on this day. One who plays several parts has one status, under their first number. */
export function castStatuses({ shoot }: Day, project: Project | undefined): CastStatus[] {
  if (!project || shoot.type === 'event') return [];
  const { days, cast } = dayOutOfDays(project);
  const today = days.findIndex(({ id }) => id === shoot.id);
  return [...groupBy(cast, ({ character }) => character.personId ?? character.id).values()].flatMap((parts) => {
    const works = days.map((_, index) => parts.some(({ codes }) => codes[index]?.includes('W')));
    const code = codesFor(days, works, project.details.dropDays)[today];
    const character = parts[0]?.character;
    return code && character ? { number: character.number, character: character.name, code } : [];
  });
}

export const keepCastStatuses = defineDayInProjectTrigger(['callsheetRevisions'], ({ day, project }, changes) => {
  for (const { before, after } of changes)
    if (!before) day.callsheetRevisions.update(after.id, { castStatuses: castStatuses(day, project) });
});
