import { defineDayInProjectTrigger } from '../projects/in-project';
import { sceneProgress } from '../scenes/scene-state';
import { toMs } from '../time';

/** A report keeps its own figures, since the project moves on. */
export const countScenesAtLock = defineDayInProjectTrigger(['wrapReports'], ({ day, project, context }, changes) => {
  for (const { before, after } of changes)
    if (!before)
      day.wrapReports.update(after.id, { progress: sceneProgress(project, day.shoot.id, toMs(context.now)) });
});
