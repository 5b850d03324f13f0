import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { orderedScenes, SCENE_STATE_LABELS, sceneState } from '../scenes/scene-state';
import { line } from '../text';
import { orderedDays, type ProjectDay } from './project';

export interface Stripboard {
  days: { day: ProjectDay; scenes: Scene[] }[];
  unscheduled: Scene[];
  owed: Scene[];
}

export function stripboard(project: Project, now: number): Stripboard {
  const scenes = orderedScenes(project);
  const days = orderedDays(project).map((day) => {
    const strips = project.strips.where('shootId', day.id).filter(({ progress }) => progress !== 'moved');
    return {
      day,
      scenes: [
        ...new Set(sortBy(strips, ({ order }) => order).flatMap(({ sceneId }) => project.scenes.get(sceneId) ?? [])),
      ],
    };
  });
  return {
    days,
    unscheduled: scenes.filter((scene) => sceneState(project, scene, now) === 'unscheduled'),
    owed: scenes.filter((scene) => sceneState(project, scene, now) === 'owed'),
  };
}

/** "Part shot · Day 2, 4". */
export function sceneStanding(project: Project, scene: Scene, now: number): string {
  const state = sceneState(project, scene, now);
  const days = project.strips
    .where('sceneId', scene.id)
    .flatMap(({ shootId, progress }) => (progress !== 'moved' && project.projectDays.get(shootId)) || []);
  const numbers = new Set(sortBy(days, ({ date }) => date).map(({ dayNumber = 1 }) => dayNumber));
  return line(state !== 'scheduled' && SCENE_STATE_LABELS[state], numbers.size > 0 && `Day ${[...numbers].join(', ')}`);
}
