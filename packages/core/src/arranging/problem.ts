import type { Person } from '../people/person';
import { peopleIn } from '../projects/casting';
import { type ProjectDay, USUAL_MOVE_MINUTES } from '../projects/project';
import { sortBy, sum } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { DAY, minutesBetween, toMs } from '../time';
import type { Board, BoardDay, BoardStrip } from './board';
import { type DayShape, dayShapeOf } from './day-shape';
import { type Light, lightBetween, lightNeeded, twilightOf } from './light';
import { inMinutes, NEVER } from './minutes';

// A project as numbers. Days, cast and locations are known by their places in these lists.

export const NO_DAY = -1;

export interface Work {
  strip: BoardStrip;
  minutes: number;
  cast: number[];
  /** −1 for none. */
  location: number;
  light: Light | undefined;
  twilight: number;
  /** Where it is now. */
  day: number;
  fixed: boolean;
  /** For each day, the names of its people and place that cannot be had. */
  unavailable: string[][];
  /** The days under way that a plan may not add it to. */
  tooLateFor: number[];
}

interface ProblemDay extends Pick<BoardDay, 'day' | 'open'>, Record<'room' | Light | 'calendarDay', number> {
  shape: DayShape;
  /** The time now, if the day is under way. */
  underWayAt: number | undefined;
}

export interface Problem {
  work: Work[];
  days: ProblemDay[];
  /** `limits` are the most minutes that they can shoot on each day, and `worked` the days that they were called for and have begun. */
  cast: { name: string; isCharacter: boolean; rate: number; limits?: number[]; worked: number[] }[];
  fees: number[];
  /** Without rates and fees, each day counts one. */
  priced: boolean;
  moveMinutes: number;
  dropDays: number;
}

function minutesOnSet({ id }: Person, { day, shape }: ProblemDay): number {
  const hours = shape.hours.get(id);
  if (!hours) return NEVER;
  return Math.max(0, Math.min(hours.longest, hours.until - Math.max(hours.from, inMinutes(day.start))));
}

/** Live, or past the call that was sent, though no tap has come from the set. */
function isUnderWay({ status, sent, start, wrapTime }: ProjectDay, now: number): boolean {
  return status === 'live' || (status === 'planned' && sent === true && toMs(start) <= now && now < toMs(wrapTime));
}

/** A day that is under way has only the time until its wrap for what has not begun. */
function roomOf({ day, strips }: BoardDay, now: number): number {
  const begun = sum(strips, ({ progress, minutes }) => (progress === 'to_shoot' ? 0 : minutes));
  return isUnderWay(day, now) ? Math.min(day.room, begun + Math.max(0, minutesBetween(now, day.wrapTime))) : day.room;
}

function needsOf(project: Project, scene: Scene): Pick<Person, 'name' | 'unavailable' | 'shootIds'>[] {
  const people = peopleIn(project, scene).map((id) => project.people.get(id));
  return [...people, project.projectLocations.get(scene.locationId)].flatMap((each) => each ?? []);
}

/** A day under way keeps what has started, and in running order all that it can still shoot. */
function stayingOn(project: Project, boardDay: BoardDay, now: number): BoardStrip[] {
  const started = project.strips.where('shootId', boardDay.day.id).filter((strip) => strip.started);
  let room = roomOf(boardDay, now);
  return boardDay.strips.filter(({ scene, minutes }) => {
    const isPossible =
      minutes <= room && !needsOf(project, scene).some(({ unavailable }) => unavailable?.includes(boardDay.day.date));
    const stays = isPossible || started.some(({ sceneId }) => sceneId === scene.id);
    if (stays) room -= minutes;
    return stays;
  });
}

/** Whether people have their calls. On a day that has begun they do, even if no callsheet went. */
export const isCalled = ({ sent, status }: ProjectDay): boolean => sent ?? status !== 'planned';

export function problemOf(project: Project, board: Board, now: number): Problem {
  const lastBegun = board.days.map(({ day }) => day.status !== 'planned').lastIndexOf(true);
  const days = board.days.map((boardDay) => {
    const { day, open } = boardDay;
    const nextDay = board.days.find((later) => later.open && later.day.outline && later.day.date > day.date);
    const shape = dayShapeOf(project, day, nextDay?.day);
    const most = (light: Light): number =>
      Math.max(...shape.suns.map((sun) => lightBetween(light, sun, inMinutes(day.start), shape.wrap)));
    const isPassed = day.date < (board.days[lastBegun]?.day.date ?? '');
    return {
      day,
      open: open && !isPassed,
      room: roomOf(boardDay, now),
      daylight: most('daylight'),
      darkness: most('darkness'),
      shape,
      underWayAt: isUnderWay(day, now) ? inMinutes(now) : undefined,
      calendarDay: toMs(day.date) / DAY,
    };
  });

  const characters = sortBy(project.characters.all(), 'number');
  const extraIds = [...new Set(project.scenes.all().flatMap((scene) => scene.extraIds ?? []))].sort();
  const parts = [...characters, ...extraIds.map((id) => ({ id, personId: id, name: undefined }))];
  const places = sortBy(project.projectLocations.all(), 'id');
  const priced =
    places.some(({ dayFee }) => dayFee) || characters.some(({ personId }) => project.people.get(personId)?.dayRate);
  const cast = parts.map(({ name, personId }) => {
    const person = project.people.get(personId);
    const isLimited = person && days.some(({ shape }) => shape.hours.has(person.id));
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

  const indexOf = new Map([parts, places].flatMap((list) => list.map(({ id }, index) => [id, index] as const)));
  const underWay = board.days.filter(({ day }) => isUnderWay(day, now));
  const staying = new Set(underWay.flatMap((boardDay) => stayingOn(project, boardDay, now)));
  function workOf(strip: BoardStrip, day: number): Work {
    const { scene, minutes, progress, isPart } = strip;
    const needs = needsOf(project, scene);
    const hasFixedTime = days[day]?.shape.ahead.some(({ id, fixed }) => fixed && id === strip.blockId) === true;
    const limited = needs.filter(({ unavailable }) => unavailable);
    // A day under way takes only work that has no day, and whose people and place it already has.
    const mayJoin = ({ day: { id } }: BoardDay): boolean =>
      day === NO_DAY ? needs.every(({ shootIds }) => shootIds?.includes(id)) : strip.shootId === id;
    return {
      strip,
      minutes,
      cast: [...new Set([...(scene.characterIds ?? []), ...(scene.extraIds ?? [])])].flatMap(
        (id) => indexOf.get(id) ?? [],
      ),
      location: indexOf.get(scene.locationId ?? '') ?? -1,
      light: lightNeeded(scene),
      twilight: twilightOf(scene),
      day,
      fixed:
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
    fees: places.map(({ dayFee = 0 }) => (priced ? dayFee : 1)),
    priced,
    moveMinutes: project.details.moveMinutes ?? USUAL_MOVE_MINUTES,
    dropDays: project.details.dropDays ?? Number.POSITIVE_INFINITY,
  };
}
