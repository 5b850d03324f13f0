import { peopleIn } from '../projects/casting';
import type { DayOutline, OutlineBlock } from '../projects/day-outline';
import type { ProjectDay } from '../projects/project';
import { memoize } from '../records/memoize';
import type { Project } from '../records/scopes';
import type { ProjectLocation } from '../scenes/project-location';
import { type Scene, sceneName } from '../scenes/scene';
import { BLOCK_TYPE_LABELS, type Block } from '../schedule/block';
import { moveMinutesOf } from './board';
import { type Hours, hoursOn } from './hours';
import { type Light, lightNeeded, type Sun, sunsOn, twilightOf } from './light';
import { inMinutes, NEVER } from './minutes';

const USUAL_MINUTES_TO_LUNCH = 6 * 60;
const NO_OUTLINE: DayOutline = { blocks: [], people: [], ageBands: [] };

/** An adult's call that was typed or sent. */
export interface Call {
  name: string;
  onSet: number;
}

/** A block, or a scene that would become one, with all that decides its time. */
export interface Item {
  /** The block's, or else the scene's. */
  id: string;
  name: string;
  type: Block['type'];
  isScene: boolean;
  minutes: number;
  plannedStart: number;
  fixed: boolean;
  mustEndBy: number;
  endsBySunset: boolean;
  /** A scene with none is shot wherever the company is. */
  place: ProjectLocation | undefined;
  sun: Sun | undefined;
  light: Light | undefined;
  twilight: number;
  /** Those of its people whose hours are limited. */
  people: Hours[];
  calls: Call[];
  /** The setup block just before it, which goes where it does. One before the day's first scene stays. */
  setup?: Item;
}

/** A day's times, limits and other blocks, whichever scenes are laid out on it. */
export interface DayConstraints {
  /** When the blocks that are ahead start. */
  start: number;
  wrap: number;
  /** The first meal, unless it has begun, and when it is due. */
  lunch: Item | undefined;
  lunchDue: number;
  /** As the day's deadlines have them, grace included. Each is `NEVER` if it is not watched. */
  firstMealBy: number;
  minutesBetweenMeals: number;
  restFrom: number;
  moveMinutes: number;
  usualSun: Sun;
  suns: Sun[];
  /** Where the company is at `start`. */
  place: ProjectLocation | undefined;
  running: Item | undefined;
  /** Scenes that the day has gone past without starting them. */
  skipped: Item[];
  ahead: Item[];
  /** The travel blocks that can serve as company moves. */
  travels: Item[];
  hours: Map<string, Hours>;
  /** The item for a scene that is not on the day yet. */
  itemFor(scene: Scene, minutes: number): Item;
}

export const isLunch = ({ type }: Pick<Block, 'type'>): boolean => type === 'lunch';
// The search asks this more than anything, and `includes` is slower.
export const needsPerson = ({ people }: Item, hours: Hours): boolean => people.some((each) => each === hours);
export const isMovableScene = ({ isScene, fixed }: Item): boolean => isScene && !fixed;

// The search asks this of every scene for every day.
const headingOf = memoize((scene: Scene) => ({
  name: sceneName(scene),
  light: lightNeeded(scene),
  twilight: twilightOf(scene),
}));

function crewCallOf({ start, outline }: Pick<ProjectDay, 'start' | 'outline'>): number {
  return inMinutes(outline?.blocks.find(({ type }) => type === 'crew_call')?.plannedStart ?? start);
}

export function constraintsOf(
  project: Project,
  day: Pick<ProjectDay, 'date' | 'timeZone' | 'wrapTime' | 'start' | 'outline' | 'progress'>,
  nextDay?: ProjectDay,
): DayConstraints {
  const { outline = NO_OUTLINE, progress } = day;
  const { blocks, firstMealMinutes, nextMealMinutes, graceMinutes = 0, restMinutes } = outline;
  const calls = new Map(
    outline.calls?.map(({ personId, onSetTime }) => [
      personId,
      { name: project.people.get(personId)?.name ?? '', onSet: inMinutes(onSetTime) },
    ]),
  );
  const { usual, byPlace } = sunsOn(project, day);
  const hours = hoursOn(project, day, outline);
  function itemOf({ id, type, sceneId, plannedStart, plannedMinutes, fixed, mustEndBy }: OutlineBlock): Item {
    const scene = project.scenes.get(sceneId);
    const personIds = scene && hours.size + calls.size > 0 ? peopleIn(project, scene) : [];
    const { name = BLOCK_TYPE_LABELS[type], light, twilight = 0 } = scene ? headingOf(scene) : {};
    return {
      id,
      name,
      type,
      isScene: sceneId !== undefined,
      minutes: plannedMinutes,
      plannedStart: inMinutes(plannedStart),
      fixed: fixed === true,
      mustEndBy: mustEndBy ? inMinutes(mustEndBy) : NEVER,
      endsBySunset: scene?.endsBySunset === true,
      place: project.projectLocations.get(scene?.locationId),
      sun: byPlace.get(scene?.locationId),
      light,
      twilight,
      people: personIds.map((personId) => hours.get(personId)).filter((each) => each !== undefined),
      calls: personIds.map((personId) => calls.get(personId)).filter((each) => each !== undefined),
    };
  }

  const past = blocks.slice(0, progress?.blocksPast ?? 0);
  const ahead = blocks.slice(past.length).map(itemOf);
  const lastBegun = past.filter(({ sceneId }) => sceneId).pop();
  const hasMoved = past.slice(lastBegun && past.indexOf(lastBegun)).some(({ type }) => type === 'travel');
  const running = past.find(({ id }) => id === progress?.running?.id);
  // Travel before the day's first scene is no company move.
  const followsAScene = (index: number): boolean => !!lastBegun || ahead.slice(0, index).some(({ isScene }) => isScene);
  for (const [index, item] of ahead.entries()) {
    const before = ahead[index - 1];
    if (isMovableScene(item) && before?.type === 'setup' && !before.fixed && followsAScene(index)) item.setup = before;
  }
  return {
    start: ahead[0]?.plannedStart ?? inMinutes(day.start),
    wrap: inMinutes(day.wrapTime),
    lunch: past.some(isLunch) ? undefined : ahead.find(isLunch),
    lunchDue: inMinutes(day.start) + (firstMealMinutes || USUAL_MINUTES_TO_LUNCH),
    firstMealBy: firstMealMinutes ? crewCallOf(day) + firstMealMinutes + graceMinutes : NEVER,
    minutesBetweenMeals: nextMealMinutes ? nextMealMinutes + graceMinutes : NEVER,
    restFrom: nextDay && restMinutes ? crewCallOf(nextDay) - restMinutes : NEVER,
    moveMinutes: moveMinutesOf(project),
    usualSun: usual,
    suns: [...new Set([usual, ...byPlace.values()])],
    place: hasMoved ? undefined : project.projectLocations.get(project.scenes.get(lastBegun?.sceneId)?.locationId),
    running: running && itemOf({ ...running, plannedStart: progress?.running?.actualStart ?? running.plannedStart }),
    skipped: past.filter(({ id }) => progress?.skippedIds.includes(id)).map(itemOf),
    ahead,
    travels: ahead.filter(({ type, fixed }, index) => type === 'travel' && !fixed && followsAScene(index)),
    hours,
    itemFor: ({ id }, plannedMinutes) =>
      itemOf({ id, type: 'scene', sceneId: id, plannedStart: day.start, plannedMinutes }),
  };
}
