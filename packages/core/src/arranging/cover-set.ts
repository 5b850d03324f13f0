import type { Step } from '../actions/envelope';
import { type ArgsOf, step } from '../actions/step';
import { sendOf } from '../callsheet/personal-call';
import { naming } from '../callsheet/warnings';
import { projectDayName } from '../projects/project';
import { scenesToPull } from '../projects/scenes-to-pull';
import { sortBy } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { type Scene, sceneName } from '../scenes/scene';
import { hasWorkLeft, isStillToCome } from '../scenes/scene-state';
import { type Block, isUntouched } from '../schedule/block';
import { forecast } from '../schedule/forecast';
import { placeOf } from '../schedule/place';
import { formatMinutes, MINUTE, toMs } from '../time';
import { wetSpellAt } from '../weather/rain';
import { weatherAt } from '../weather/weather-forecast';
import { isAvailable } from './availability';

/** An interior that can be shot in place of a wet exterior. */
export interface CoverSet {
  scene: Scene;
  /** What becomes of the two scenes. */
  effect: string;
  /** What the swap would still need. */
  catches: string[];
  /** How many people and places it would bring to the day. */
  newcomers?: number;
  swap: ArgsOf<'batch'>;
}

interface WetDay {
  day: Day;
  project: Project;
  now: number;
  /** The project's other days, where they are at hand, so that the exterior is not moved into more rain. */
  dayOf(shootId: string): Day | undefined;
}

function exchangeOn(project: Project, shootId: string, a: Scene, b: Scene): Step {
  const strips = sortBy(project.strips.where('shootId', shootId).filter(hasWorkLeft), 'order');
  const sceneIds = strips.map(({ sceneId }) => (sceneId === a.id ? b.id : sceneId === b.id ? a.id : sceneId));
  return step('schedule.orderScenes', { sceneIds }, shootId);
}

const swapOf = (interior: Scene, exterior: Scene, actions: Step[]): CoverSet['swap'] => ({
  summary: `Swap in ${sceneName(interior)} for ${sceneName(exterior)}`.slice(0, 200),
  actions,
});

function onTheSameDay({ day, project, now }: WetDay, wet: Block, exterior: Scene): CoverSet[] {
  const { slots } = forecast(day, now);
  const wetSlot = slots.find(({ block }) => block.id === wet.id);
  if (!wetSlot || wet.fixed) return [];
  const length = wetSlot.end - wetSlot.start;
  return slots.flatMap(({ block, start, end, over }): CoverSet | [] => {
    const scene = project.scenes.get(block.sceneId);
    if (scene?.setting !== 'INT' || over || block.fixed || block.movedTo || !isUntouched(block) || end <= now)
      return [];
    const isLater = start > wetSlot.start;
    const dryFrom = isLater ? end - length : start;
    if (isUntouched(wet) && wetSpellAt(day, placeOf(day, wet), dryFrom, dryFrom + length)) return [];
    const calledLater = day.bookings
      .all()
      .filter(({ blockIds, checkedInAt }) => !checkedInAt && blockIds?.includes((isLater ? block : wet).id))
      .filter(({ id, followsSchedule }) => !followsSchedule || sendOf(day, id) || day.shoot.status === 'live')
      .filter(({ callTime }) => toMs(callTime) > Math.max(now, Math.min(start, wetSlot.start)));
    const catches = [
      placeOf(day, block) !== placeOf(day, wet) &&
        `It is at ${placeOf(day, block)?.name ?? 'another place'}, so the company must move.`,
      naming(
        'An earlier call is needed for',
        calledLater.map(({ personName }) => personName),
      ),
    ].filter((each) => each !== false);
    return isUntouched(wet)
      ? {
          scene,
          catches,
          effect: `The two change places, and ${sceneName(exterior)} is shot ${isLater ? 'after' : 'before'} the rain.`,
          swap: swapOf(scene, exterior, [exchangeOn(project, day.shoot.id, scene, exterior)]),
        }
      : {
          scene,
          catches,
          effect: `It starts now, and the rest of ${sceneName(exterior)} follows it.`,
          swap: swapOf(scene, exterior, [step('block.start', { id: block.id }, day.shoot.id)]),
        };
  });
}

function canMoveTo(project: Project, scene: Scene, date: string): boolean {
  return !scene.pinned && isAvailable(project, scene, date);
}

function isWetInPlaceOf(there: Day | undefined, interior: Scene, { day }: WetDay, wet: Block): boolean {
  const [block] = there?.blocks.where('sceneId', interior.id) ?? [];
  if (!there || !block) return false;
  const place = [placeOf(day, wet), placeOf(there, block)].find((each) => weatherAt(there, each));
  const start = toMs(block.plannedStart);
  return wetSpellAt(there, place, start, start + wet.plannedMinutes * MINUTE) !== undefined;
}

function fromElsewhere(situation: WetDay, wet: Block, exterior: Scene): CoverSet[] {
  const { day, project, now, dayOf } = situation;
  const { id: shootId, date } = day.shoot;
  return (exterior.pinned ? [] : scenesToPull(day, project, now)).flatMap(({ scene, fromShootId, missing }) => {
    const there =
      fromShootId && isStillToCome(project, fromShootId, now) ? project.projectDays.get(fromShootId) : undefined;
    if (scene.setting !== 'INT' || !canMoveTo(project, scene, date) || there?.status === 'live') return [];
    if (
      there &&
      (toMs(there.wrapTime) < now ||
        !canMoveTo(project, exterior, there.date) ||
        isWetInPlaceOf(dayOf(there.id), scene, situation, wet))
    )
      return [];
    const longer = scene.minutes - wet.plannedMinutes;
    return {
      scene,
      effect: there
        ? `${sceneName(exterior)} takes its place on ${projectDayName(there)}.`
        : `It has no day yet. ${sceneName(exterior)} then waits for one.`,
      catches: [
        naming('Not on this day yet:', missing),
        longer > 0 && `It takes ${formatMinutes(longer)} longer.`,
        there?.sent === true && 'That day’s callsheet has gone out.',
      ].filter((each) => each !== false),
      newcomers: missing.length,
      swap: swapOf(scene, exterior, [
        step('scene.move', { id: scene.id, toShootId: shootId, fromShootId }, shootId),
        step(
          'scene.move',
          { id: exterior.id, toShootId: there?.id ?? null, fromShootId: shootId, pullUp: true },
          shootId,
        ),
        ...[shootId, ...(there ? [there.id] : [])].map((id) => exchangeOn(project, id, scene, exterior)),
      ]),
    };
  });
}

const MAX_OFFERED = 3;

/** The interiors that could take a wet exterior's place, the least trouble first. */
export function coverSets(situation: WetDay, wet: Block): CoverSet[] {
  const exterior = situation.project.scenes.get(wet.sceneId);
  if (!exterior) return [];
  const all = [...onTheSameDay(situation, wet, exterior), ...fromElsewhere(situation, wet, exterior)];
  return sortBy(
    all,
    ({ newcomers = 0 }) => newcomers,
    ({ catches }) => catches.length,
  ).slice(0, MAX_OFFERED);
}

export const COVER_TEXT = {
  title: 'Rain cover',
  about: 'Shoot an interior while it rains. Nobody’s callsheet changes until you send it again.',
  swapIn: (scene: Scene): string => `Swap in ${sceneName(scene)}`,
  none: 'No interior is free to take its place.',
  noCatch: 'Its cast and place are already on this day.',
} as const;
