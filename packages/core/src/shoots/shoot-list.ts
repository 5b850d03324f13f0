import { groupBy, sortBy } from '../records/lists';
import { DAY, dateIn, toMs } from '../time';
import type { Shoot } from './shoot';

const SECTIONS = ['Today', 'Coming up', 'Earlier'] as const;
export type ShootSection = (typeof SECTIONS)[number];

export function sectionOf(shoot: Shoot, now: number): ShootSection {
  const today = dateIn(now, shoot.timeZone);
  // A night shoot is still today's after midnight. One that was never locked lets go a day after its wrap.
  const stillGoing = shoot.status !== 'locked' && now < toMs(shoot.wrapTime) + (shoot.status === 'live' ? DAY : 0);
  if (shoot.date > today) return 'Coming up';
  return shoot.date === today || stillGoing ? 'Today' : 'Earlier';
}

/** Today's first with live ones on top, then the coming days, then the past from the latest back. */
export function shootsBySection(shoots: readonly Shoot[], now: number): { section: ShootSection; shoots: Shoot[] }[] {
  const groups = groupBy(
    shoots.filter(({ archived }) => !archived),
    (shoot) => sectionOf(shoot, now),
  );
  return SECTIONS.filter((section) => groups.has(section)).map((section) => ({
    section,
    shoots: sortBy(
      groups.get(section) ?? [],
      (shoot) => (section === 'Today' && shoot.status === 'live' ? 0 : 1),
      (shoot) => toMs(shoot.date) * (section === 'Earlier' ? -1 : 1),
      'title',
    ),
  }));
}

/** More work may be put on it. */
export function isOpenDay({ status, archived, calledOff }: Shoot): boolean {
  return status !== 'locked' && !archived && !calledOff;
}

/** The shoots that a shot may be carried to: the same project's later days first, and then the nearest. */
export function carryTargets(shoots: readonly Shoot[], from: Shoot): Shoot[] {
  const open = shoots.filter((shoot) => shoot.id !== from.id && isOpenDay(shoot) && shoot.date >= from.date);
  return sortBy(
    open,
    (shoot) => (shoot.date > from.date && shoot.type === from.type ? 0 : 1),
    (shoot) => (shoot.projectId === from.projectId ? 0 : 1),
    'date',
  );
}
