import { sortBy } from '../records/lists';
import type { Workspace } from '../records/scopes';
import type { UnscheduledScene } from './unscheduled';

/** Each project has its own pile. The days in no project share one. */
export function unscheduledPile(workspace: Workspace, projectId: string | undefined): UnscheduledScene[] {
  const project = workspace.projects.get(projectId);
  return sortBy(
    workspace.unscheduledScenes.all().filter((scene) => workspace.projects.get(scene.projectId) === project),
    (scene) => scene.order,
  );
}
