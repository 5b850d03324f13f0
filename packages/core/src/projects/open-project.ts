import type { ActionContext } from '../actions/context';
import { including } from '../records/lists';
import type { Workspace } from '../records/scopes';
import { ownProjectId, secondProjectId } from '../shoots/same-project';

/** Gives a new project its scope. Someone who has only chosen projects has the ones that they make too. */
export function openProject(id: string, { project, workspace: { members }, actor }: ActionContext): void {
  if (!project(id)) project(id, { evenEmpty: true })?.projectDetails.put({ id });
  const chosen = members.get(actor.id)?.projectIds;
  if (chosen) members.update(actor.id, { projectIds: including(chosen, id) });
}

export function unusedOwnProjectId({ projects }: Workspace, shootId: string): string | undefined {
  return [ownProjectId(shootId), secondProjectId(shootId)].find((id) => !projects.get(id));
}
