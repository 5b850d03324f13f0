import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import { projectScope } from '../records/scopes';
import type { MutableDay, MutableProject } from '../records/working-copy';
import { TravellingShot } from '../scenes/scene';
import { hasWorkLeft } from '../scenes/scene-state';
import { shotsOf } from '../schedule/running-order';
import { keepWaiting, landShots, leavesWhole, takeWaitingShots } from './move-work';

/** A removed day's scenes wait in the project with their shots. The day keeps its blocks, in case it is restored. */
export function handBackScenes(day: MutableDay, project: MutableProject): void {
  for (const block of day.blocks.where('movedTo', undefined)) {
    const scene = project.scenes.get(block.sceneId);
    if (!scene || !leavesWhole(day, block) || project.strips.where('sceneId', scene.id).some(hasWorkLeft)) continue;
    keepWaiting(
      project,
      scene.id,
      shotsOf(day, block.id).map((shot) => TravellingShot.parse(shot)),
    );
    day.blocks.update(block.id, { movedTo: projectScope(project.details.id) });
  }
}

/** An undo may put a scene back on a day that has been removed since. */
export const handBackLateScenes = defineTrigger({
  on: ['blocks'],
  run(day, _, context) {
    const project = day.shoot.discarded && context.project(day.shoot.projectId);
    if (project && project.projectDays.size > 0) handBackScenes(day, project);
  },
});

/** A restored day gets back the scenes that still wait, with their shots as they now are. */
export function reclaimScenes(day: MutableDay, project: MutableProject, context: ActionContext): void {
  for (const block of day.blocks.where('movedTo', projectScope(project.details.id))) {
    if (!leavesWhole(day, block)) continue;
    const scene = project.scenes.get(block.sceneId);
    const isElsewhere = project.strips
      .where('sceneId', block.sceneId ?? '')
      .some((strip) => hasWorkLeft(strip) || strip.progress === 'shot');
    const stillWaits = scene && !scene.omitted && !isElsewhere;
    const shots = stillWaits ? takeWaitingShots(project, scene.id, day.shoot.id) : [];
    for (const { id } of shotsOf(day, block.id)) if (!shots.some((shot) => shot.id === id)) day.shots.remove(id);
    landShots(day, block.id, shots, context);
    day.blocks.update(block.id, stillWaits ? { movedTo: undefined } : { removed: true });
  }
}
