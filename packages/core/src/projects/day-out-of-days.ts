import type { Person } from '../people/person';
import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Character } from '../scenes/character';
import { line } from '../text';
import { daysBetween } from '../time';
import { orderedDays, type ProjectDay } from './project';

const DAY_CODE_LABELS = {
  SW: 'starts work',
  W: 'works',
  H: 'hold',
  WF: 'works and finishes',
  SWF: 'starts, works and finishes',
  WD: 'works, then is dropped',
  PW: 'is picked up, and works',
};

export interface CastDays {
  character: Character;
  person?: Person;
  /** One for each day, or "". */
  codes: string[];
  workDays: number;
  holdDays: number;
  /** Work and hold days at their rate, where the reader has one. */
  cost?: number;
}

/** A hold is a shoot day between their first and last. With `dropDays`, a gap of that many calendar days is not one. */
export function codesFor(
  days: readonly ProjectDay[],
  works: readonly boolean[],
  dropDays = Number.POSITIVE_INFINITY,
): string[] {
  const isDrop = (from: number, to: number): boolean =>
    daysBetween(days[from]?.date ?? '', days[to]?.date ?? '') > dropDays;
  return days.map(({ off }, index) => {
    const [previous, next] = [works.slice(0, index).lastIndexOf(true), works.indexOf(true, index + 1)];
    if (!works[index]) return previous < 0 || next < 0 || off || isDrop(previous, next) ? '' : 'H';
    return `${previous < 0 ? 'S' : isDrop(previous, index) ? 'P' : ''}W${next < 0 ? 'F' : isDrop(index, next) ? 'D' : ''}`;
  });
}

export function dayOutOfDays(project: Project): { days: ProjectDay[]; cast: CastDays[] } {
  const days = orderedDays(project);
  const working = days.map(({ id, off }) => {
    const strips = off
      ? []
      : project.strips.where('shootId', id).filter(({ progress }) => progress !== 'moved' && progress !== 'dropped');
    return new Set(strips.flatMap(({ sceneId }) => project.scenes.get(sceneId)?.characterIds ?? []));
  });
  const cast = sortBy(project.characters.all(), 'number').map((character): CastDays => {
    const person = project.people.get(character.personId);
    // Someone who was called for a day that has begun has worked it, whatever became of their scene.
    const works = days.map(
      ({ id, status, off }, index) =>
        working[index]?.has(character.id) === true ||
        (status !== 'planned' && !off && person?.shootIds?.includes(id) === true),
    );
    const codes = codesFor(days, works, project.details.dropDays);
    const [workDays, holdDays] = [works.filter(Boolean).length, codes.filter((code) => code === 'H').length];
    return {
      character,
      person,
      codes,
      workDays,
      holdDays,
      cost: person?.dayRate && person.dayRate * (workDays + holdDays),
    };
  });
  return { days, cast };
}

/** What the codes that these people have mean. */
export function dayOutOfDaysKey(cast: readonly Pick<CastDays, 'codes'>[]): string {
  const used = new Set(cast.flatMap(({ codes }) => codes));
  return line(...Object.entries(DAY_CODE_LABELS).map(([code, label]) => used.has(code) && `${code}: ${label}`));
}
