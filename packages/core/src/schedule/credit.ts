import type { Actor } from '../actions/context';
import type { Day, Workspace } from '../records/scopes';
import { assigneesOf, type Shot } from './shot';
import { type Tick, ticksOf } from './tick';

const isShooter = (workspace: Workspace, memberId: string): boolean =>
  workspace.members.get(memberId)?.role === 'shooter';

/** A shooter by role, or staff who have been given shots here. */
export function holdsACamera(workspace: Workspace, day: Day, memberId: string): boolean {
  return isShooter(workspace, memberId) || (day.shoot.shooterIds?.includes(memberId) ?? false);
}

/** Who would have the credit if this member ticked the shot now. Staff with no camera tick it off for its shooter. */
export function usualCredit(workspace: Workspace, day: Day, memberId: string, { shooterId }: Shot): string | undefined {
  return holdsACamera(workspace, day, memberId) ? memberId : shooterId;
}

/** Everyone who got the shot, or until someone has, those who have it. `undefined` stands for nobody. */
export function shootersOf(workspace: Workspace, day: Day, shot: Shot): (string | undefined)[] {
  const credits = shot.status === 'done' ? ticksOf(day, shot.id) : [];
  const shooterIds = credits.flatMap(({ shooterId, by }) => shooterId ?? (isShooter(workspace, by) ? by : []));
  if (shooterIds.length > 0) return [...new Set(shooterIds)];
  return shot.sharedWithIds?.length ? assigneesOf(shot) : [shot.shooterId];
}

/** Staff may take back any tick, and a shooter only their own. */
export function ticksToTakeBack(day: Day, { id, role }: Actor, shotId: string): Tick[] {
  return ticksOf(day, shotId).filter(({ by }) => role !== 'shooter' || by === id);
}

export function mayReopen(day: Day, actor: Actor, shot: Shot): boolean {
  return actor.role !== 'shooter' || ticksToTakeBack(day, actor, shot.id).length > 0;
}
