import { chosenProjectIds, noSuchShoot, rowsOf } from '@shootday/core';
import type { Filter } from 'mongodb';
import type { RecordDocument } from '../database/database';
import type { Caller } from '../services';

/** A shoot of another project is answered like one that does not exist. A removed one still has its project. */
export async function requireProjectOf({ member, workspaceLog }: Caller, shootId: string): Promise<void> {
  const chosen = chosenProjectIds(member);
  if (!chosen) return;
  const shoot = rowsOf((await workspaceLog.scope(shootId)).tables, 'shoots').getEvenRemoved(shootId);
  if (!chosen.includes(shoot?.projectId ?? '')) throw noSuchShoot();
}

/** Narrows a query to the shoots of the caller's projects. */
export async function inTheirShoots({ member, workspaceLog }: Caller): Promise<Filter<RecordDocument>> {
  const chosen = chosenProjectIds(member);
  if (!chosen) return {};
  const { workspaceId } = workspaceLog;
  const shootIds = await (await workspaceLog.records('shoots')).distinct('id', {
    workspaceId,
    projectId: { $in: chosen },
  });
  return { shootId: { $in: shootIds.sort() } };
}
