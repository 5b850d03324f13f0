import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { SCENE_STATE_LABELS, sceneState } from '../scenes/scene-state';
import { line } from '../text';

/** "Part shot · Day 2, 4". */
export function sceneStanding(project: Project, scene: Scene, now: number): string {
  const state = sceneState(project, scene, now);
  const days = project.strips
    .where('sceneId', scene.id)
    .flatMap(({ shootId, progress }) => (progress !== 'moved' && project.projectDays.get(shootId)) || []);
  const numbers = new Set(sortBy(days, 'date').map(({ dayNumber = 1 }) => dayNumber));
  return line(state !== 'scheduled' && SCENE_STATE_LABELS[state], numbers.size > 0 && `Day ${[...numbers].join(', ')}`);
}
