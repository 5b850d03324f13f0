import type { Person } from '../people/person';
import type { ProjectDay } from '../projects/project';
import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import { DAY, toMs } from '../time';
import { resourcesOf } from './availability';
import { type Board, type BoardDay, type BoardStrip, moveMinutesOf } from './board';
import { constraintsOf, type DayConstraints } from './day-constraints';
import { type Light, lightBetween, lightNeeded, twilightOf } from './light';
import { inMinutes, NEVER } from './minutes';
import { isUnderWay, roomOf, stayingOn } from './under-way';

// A project as numbers. Days, cast and locations are known by their indexes in these lists.

export const NO_DAY = -1;
export const NO_LOCATION = -1;

export interface Work {
  strip: BoardStrip;
  minutes: number;
  cast: number[];
  location: number;
  light: Light | undefined;
  twilight: number;
  /** Where it is now. */
  day: number;
  mustStay: boolean;
  /** For each day, the names of its people and location that are not available. */
  unavailable: string[][];
  /** The days under way that a plan may not add it to. */
  tooLateFor: number[];
}

export interface ProblemDay extends Pick<BoardDay, 'day' | 'open'>, Record<'room' | Light | 'calendarDay', number> {
  constraints: DayConstraints;
  /** The time now, if the day is under way. */
  underWayAt: number | undefined;
}

/** A character, or an extra. */
interface CastMember {
  name: string;
  isCharacter: boolean;
  rate: number;
  /** For each day, the most minutes that they can shoot. */
  limits?: number[];
  /** The days that they were booked on and that have begun. */
  worked: number[];
}

export interface Problem {
  work: Work[];
  days: ProblemDay[];
  cast: CastMember[];
  /** Each location's fee for a day. */
  fees: number[];
  /** Whether any rate or fee is known. If none is, each paid day costs 1. */
  priced: boolean;
  moveMinutes: number;
  dropDays: number;
}

function minutesOnSet({ id }: Person, { day, constraints }: ProblemDay): number {
  const hours = constraints.hours.get(id);
  if (!hours) return NEVER;
  return Math.max(0, Math.min(hours.longest, hours.until - Math.max(hours.from, inMinutes(day.start))));
}

/** Whether people have their calls. On a day that has begun they do, even if no callsheet went. */
export const isCalled = ({ sent, status }: ProjectDay): boolean => sent ?? status !== 'planned';

export function problemOf(project: Project, board: Board, now: number): Problem {
  const lastBegun = board.days.map(({ day }) => day.status !== 'planned').lastIndexOf(true);
  const days = board.days.map((boardDay) => {
    const { day, open } = boardDay;
    const nextDay = board.days.find((later) => later.open && later.day.outline && later.day.date > day.date);
    const constraints = constraintsOf(project, day, nextDay?.day);
    const most = (light: Light): number =>
      Math.max(...constraints.suns.map((sun) => lightBetween(light, sun, inMinutes(day.start), constraints.wrap)));
    const isPassed = day.date < (board.days[lastBegun]?.day.date ?? '');
    return {
      day,
      open: open && !isPassed,
      room: roomOf(boardDay, now),
      daylight: most('daylight'),
      darkness: most('darkness'),
      constraints,
      underWayAt: isUnderWay(day, now) ? inMinutes(now) : undefined,
      calendarDay: toMs(day.date) / DAY,
    };
  });

  const characters = sortBy(project.characters.all(), 'number');
  const extraIds = [...new Set(project.scenes.all().flatMap((scene) => scene.extraIds ?? []))].sort();
  const parts = [...characters, ...extraIds.map((id) => ({ id, personId: id, name: undefined }))];
  const locations = sortBy(project.projectLocations.all(), 'id');
  const priced =
    locations.some(({ dayFee }) => dayFee) || characters.some(({ personId }) => project.people.get(personId)?.dayRate);
  const cast = parts.map(({ name, personId }) => {
    const person = project.people.get(personId);
    const isLimited = person && days.some(({ constraints }) => constraints.hours.has(person.id));
    const rate = priced ? (person?.dayRate ?? 0) : 1;
    return {
      name: person?.name ?? name ?? '',
      isCharacter: name !== undefined,
      rate: name ? rate : 0,
      limits: isLimited ? days.map((day) => minutesOnSet(person, day)) : undefined,
      worked: days.flatMap(({ day }, index) =>
        day.status !== 'planned' && !day.off && person?.shootIds?.includes(day.id) ? index : [],
      ),
    };
  });

  const indexOf = new Map([parts, locations].flatMap((list) => list.map(({ id }, index) => [id, index] as const)));
  const underWay = board.days.filter(({ day }) => isUnderWay(day, now));
  const staying = new Set(underWay.flatMap((boardDay) => stayingOn(project, boardDay, now)));
  function workOf(strip: BoardStrip, day: number): Work {
    const { scene, minutes, progress, isPart } = strip;
    const resources = resourcesOf(project, scene);
    const hasFixedTime = days[day]?.constraints.ahead.some(({ id, fixed }) => fixed && id === strip.blockId) === true;
    const limited = resources.filter(({ unavailable }) => unavailable);
    // A day under way takes only work that has no day, and whose people and place it already has.
    const mayJoin = ({ day: { id } }: BoardDay): boolean =>
      day === NO_DAY ? resources.every(({ shootIds }) => shootIds?.includes(id)) : strip.shootId === id;
    return {
      strip,
      minutes,
      cast: [...new Set([...(scene.characterIds ?? []), ...(scene.extraIds ?? [])])].flatMap(
        (id) => indexOf.get(id) ?? [],
      ),
      location: indexOf.get(scene.locationId ?? '') ?? NO_LOCATION,
      light: lightNeeded(scene),
      twilight: twilightOf(scene),
      day,
      mustStay:
        day !== NO_DAY &&
        (scene.pinned === true || hasFixedTime || progress !== 'to_shoot' || isPart || staying.has(strip)),
      tooLateFor: underWay.flatMap((each) => (mayJoin(each) ? [] : board.days.indexOf(each))),
      unavailable: days.map(({ day: { date } }) =>
        limited.flatMap(({ name, unavailable }) => (unavailable?.includes(date) ? name : [])),
      ),
    };
  }
  return {
    work: [
      ...board.days.flatMap(({ strips }, day) => strips.map((strip) => workOf(strip, day))),
      ...[...board.owed, ...board.unscheduled].map((strip) => workOf(strip, NO_DAY)),
    ],
    days,
    cast,
    fees: locations.map(({ dayFee = 0 }) => (priced ? dayFee : 1)),
    priced,
    moveMinutes: moveMinutesOf(project),
    dropDays: project.details.dropDays ?? Number.POSITIVE_INFINITY,
  };
}
