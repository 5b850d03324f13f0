import { asProject, type Day, type Project, projectScope } from '@shootday/core';
import type { WorkspaceLog } from '../sync/workspace-log';

/** A day's whole project, rates included, for a job or a guest's page. */
export async function projectOf(workspaceLog: WorkspaceLog, { shoot }: Day): Promise<Project | undefined> {
  return asProject((await workspaceLog.scope(projectScope(shoot.projectId ?? ''))).tables);
}
