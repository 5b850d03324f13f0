import { z } from 'zod';
import { sortBy, sum } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { type Block, realEnd } from '../schedule/block';
import { isUnfinished } from '../schedule/shot';
import { DAY, toMs } from '../time';
import type { Scene, Strip } from './scene';

export const SCENE_STATE_LABELS = {
  unscheduled: 'Unscheduled',
  scheduled: 'Scheduled',
  part_shot: 'Part shot',
  shot: 'Shot',
  owed: 'Owed',
  omitted: 'Omitted',
};
export type SceneState = keyof typeof SCENE_STATE_LABELS;

/** A block with no shots is shot once it has run. One that the day only passed is not. */
export function progressOf(day: Day, block: Block): Strip['progress'] {
  const shots = day.shots.where('blockId', block.id);
  if (shots.length === 0) {
    if (block.movedTo) return 'moved';
    return realEnd(block) || (block.actualStart && (block.actualEnd || day.shoot.status === 'locked'))
      ? 'shot'
      : block.actualStart
        ? 'begun'
        : 'to_shoot';
  }
  const someDone = shots.some(({ status }) => status === 'done');
  if (shots.some((shot) => isUnfinished(shot) && !shot.movedTo)) return someDone ? 'begun' : 'to_shoot';
  return someDone ? 'shot' : shots.some(({ movedTo }) => movedTo) ? 'moved' : 'dropped';
}

export function hasWorkLeft({ progress }: Pick<Strip, 'progress'>): boolean {
  return progress === 'to_shoot' || progress === 'begun';
}

export const isStillToShoot = (day: Day, block: Block): boolean => hasWorkLeft({ progress: progressOf(day, block) });

/** A day that is neither over nor called off. One that nobody locked is over a day after its wrap. */
export function isStillToCome(project: Project, shootId: string, now: number): boolean {
  const day = project.projectDays.get(shootId);
  return (
    day !== undefined &&
    !day.off &&
    day.status !== 'locked' &&
    (day.status === 'planned' || now < toMs(day.wrapTime) + DAY)
  );
}

export function hasWaitingPart({ sceneShots }: Project, { id, waitingMinutes }: Scene): boolean {
  return waitingMinutes !== undefined || sceneShots.where('sceneId', id).length > 0;
}

export function sceneState(project: Project, scene: Scene, now: number): SceneState {
  if (scene.omitted) return 'omitted';
  const strips = project.strips.where('sceneId', scene.id);
  const open = strips.filter(hasWorkLeft);
  const has = (progress: Strip['progress']): boolean => strips.some((strip) => strip.progress === progress);
  const begun = has('shot') || has('begun');
  const waiting = hasWaitingPart(project, scene);
  if (open.some(({ shootId }) => !isStillToCome(project, shootId, now)) || (waiting && scene.owed)) return 'owed';
  if (open.length > 0) return begun ? 'part_shot' : 'scheduled';
  if (begun) return waiting ? 'part_shot' : 'shot';
  if (has('dropped') && !waiting) return 'omitted';
  return scene.owed ? 'owed' : 'unscheduled';
}

export function orderedScenes(project: Project): Scene[] {
  return sortBy(project.scenes.all(), 'order');
}

const SceneCount = z.object({ scenes: z.int(), pageEighths: z.int() });
export type SceneCount = z.infer<typeof SceneCount>;

export const SceneProgress = z.object({ today: SceneCount, toDate: SceneCount, remaining: SceneCount });
export type SceneProgress = z.infer<typeof SceneProgress>;

export function countScenes(scenes: readonly Scene[]): SceneCount {
  return { scenes: scenes.length, pageEighths: sum(scenes, ({ pageEighths = 0 }) => pageEighths) };
}

/** A scene counts, with all its pages, on the day that finished it. */
export function sceneProgress(project: Project, shootId: string, now: number): SceneProgress {
  const dateOf = (id: string): string => project.projectDays.get(id)?.date ?? '';
  const lastDayOf = ({ id }: Scene): string | undefined =>
    sortBy(
      project.strips.where('sceneId', id).filter(({ progress }) => progress === 'shot'),
      (strip) => dateOf(strip.shootId),
    ).pop()?.shootId;
  const kept = project.scenes.all().filter((scene) => sceneState(project, scene, now) !== 'omitted');
  const isShot = (scene: Scene): boolean =>
    sceneState(project, scene, now) === 'shot' && dateOf(lastDayOf(scene) ?? '') <= dateOf(shootId);
  const shot = kept.filter(isShot);
  return {
    today: countScenes(shot.filter((scene) => lastDayOf(scene) === shootId)),
    toDate: countScenes(shot),
    remaining: countScenes(kept.filter((scene) => !isShot(scene))),
  };
}

export function owedCount(project: Project, now: number): number {
  return project.scenes.all().filter((scene) => sceneState(project, scene, now) === 'owed').length;
}
