import { sum } from '../records/lists';
import type { Project } from '../records/scopes';
import { isStillToCome, sceneState } from '../scenes/scene-state';
import { USUAL_BLOCK_MINUTES } from '../schedule/block';
import { type ProjectDetails, USUAL_MINUTES_PER_PAGE } from './project';

const MIN_SCENE_MINUTES = 15;

/** To the nearest five minutes. */
export function minutesForPages(
  pageEighths: number | undefined,
  { minutesPerPage = USUAL_MINUTES_PER_PAGE }: ProjectDetails,
): number {
  if (!pageEighths) return USUAL_BLOCK_MINUTES;
  return Math.min(24 * 60, Math.max(MIN_SCENE_MINUTES, 5 * Math.round((pageEighths * minutesPerPage) / 8 / 5)));
}

/** From the scenes that are shot and were timed: their pace, and what the rest would take at it beside the room that is left. */
export function realPace(
  project: Project,
  now: number,
): Record<'minutesPerPage' | 'needed' | 'room', number> | undefined {
  const scenes = project.scenes.all().map((scene) => ({
    ...scene,
    state: sceneState(project, scene, now),
    took: sum(project.strips.where('sceneId', scene.id), ({ shotMinutes = 0 }) => shotMinutes),
  }));
  const timed = scenes.filter(({ state, took, pageEighths }) => state === 'shot' && took > 0 && pageEighths);
  if (timed.length === 0) return undefined;
  const perEighth = sum(timed, ({ took }) => took) / sum(timed, ({ pageEighths = 0 }) => pageEighths);
  const left = scenes.filter(({ state }) => state !== 'shot' && state !== 'omitted');
  const days = project.projectDays.all().filter(({ id }) => isStillToCome(project, id, now));
  const usedOn = (id: string): number => sum(project.strips.where('shootId', id), ({ shotMinutes = 0 }) => shotMinutes);
  return {
    minutesPerPage: Math.round(8 * perEighth),
    needed: Math.round(
      sum(left, ({ pageEighths, minutes, took }) =>
        Math.max(0, (pageEighths ? pageEighths * perEighth : minutes) - took),
      ),
    ),
    room: sum(days, ({ id, room }) => Math.max(0, room - usedOn(id))),
  };
}
