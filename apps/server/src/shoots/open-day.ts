import type { Day, Workspace } from '@shootday/core';
import type { WorkspaceLog } from '../sync/workspace-log';

export interface OpenedDay {
  workspaceLog: WorkspaceLog;
  workspace: Workspace;
  day: Day;
}

export async function openDay(workspaceLog: WorkspaceLog, shootId: string): Promise<OpenedDay> {
  return { workspaceLog, workspace: await workspaceLog.workspace(), day: await workspaceLog.day(shootId) };
}
