import { type Day, nextShootDay, type Shoot } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import type { WorkspaceLog } from '../sync/workspace-log';

export async function nextDayOf(workspaceLog: WorkspaceLog, shoot: Shoot): Promise<Day | undefined> {
  const later = await (await workspaceLog.records('shoots'))
    .find<Shoot>({ workspaceId: workspaceLog.workspaceId, date: { $gt: shoot.date }, ...NOT_REMOVED })
    .toArray();
  const next = nextShootDay(later, shoot);
  return next && workspaceLog.day(next.id);
}
