import { sortBy } from '../records/lists';
import type { Office } from '../records/scopes';
import type { UnscheduledScene } from './unscheduled';

/** Each project has its own pile. The days in no project share one. */
export function unscheduledPile(office: Office, projectId: string | undefined): UnscheduledScene[] {
  const project = office.projects.get(projectId);
  return sortBy(
    office.unscheduledScenes.all().filter((scene) => office.projects.get(scene.projectId) === project),
    (scene) => scene.order,
  );
}
