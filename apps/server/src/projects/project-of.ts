import type { Workspace } from '@shootday/core';
import { asProject, type Day, orderedDays, type Project, projectScope } from '@shootday/core';
import type { Caller } from '../services';
import { readableProject } from '../sync/pulls';
import type { WorkspaceLog } from '../sync/workspace-log';

/** A day's whole project, rates included, for a job or a guest's page. */
export async function projectOf(workspaceLog: WorkspaceLog, { shoot }: Day): Promise<Project | undefined> {
  return asProject((await workspaceLog.scope(projectScope(shoot.projectId ?? ''))).tables);
}

export interface OpenedProject {
  workspace: Workspace;
  project: Project;
  name: string;
  days: Day[];
}

/** A project that the caller may read, with all its days. */
export async function openProject(caller: Caller, id: string): Promise<OpenedProject> {
  const { workspaceLog } = caller;
  const [project, workspace] = [await readableProject(caller, id), await workspaceLog.workspace()];
  const days = await Promise.all(orderedDays(project).map((day) => workspaceLog.day(day.id)));
  return { workspace, project, name: workspace.projects.get(id)?.name ?? '', days };
}
