import type { ActionContext } from '../actions';
import type { Actor } from '../actions/context';
import type { ModelTypes } from '../records';
import { idsOf } from '../records';
import type { Day, Workspace } from '../records/scopes';
import type { Member } from './member';
import type { ActorRole, Role } from './roles';

/** Which records and fields a device receives. */
export type View = 'producer' | 'ad' | 'shooter';

export function viewOf(role: Role): View {
  return role === 'owner' ? 'producer' : role;
}

/** A producer or an AD has every project, unless an owner has chosen some. */
export function chosenProjectIds(member: Member | undefined): string[] | undefined {
  return member?.role === 'producer' || member?.role === 'ad' ? member.projectIds : undefined;
}

export function hasProject({ id, role }: Actor, workspace: Workspace, projectId: string | undefined): boolean {
  return role !== 'shooter' && (chosenProjectIds(workspace.members.get(id))?.includes(projectId ?? '') ?? true);
}

/** The address book holds every client's contacts. */
export function hasAddressBook({ id }: Actor, workspace: Workspace): boolean {
  return !chosenProjectIds(workspace.members.get(id));
}

export function mayUseProject(actor: Actor, workspace: Workspace, projectId: string): boolean {
  return workspace.projects.get(projectId) !== undefined && hasProject(actor, workspace, projectId);
}

/** A shooter sees the shoots that they are booked on, or have ever had a shot on. */
export function maySee(actor: Actor, workspace: Workspace, day: Day): boolean {
  const { projectId } = day.shoot;
  // A shoot lacks a project only while it is being made.
  if (actor.role !== 'shooter') return !projectId || hasProject(actor, workspace, projectId);
  if (day.shoot.shooterIds?.includes(actor.id)) return true;
  const email = workspace.members.get(actor.id)?.email;
  // A shooter's own device holds no addresses, and only the shoots that the server let it have.
  return email === undefined || day.bookings.where('email', email).length > 0;
}

/** One device's sign-in, as one workspace knows it. */
export interface SignIn {
  id: string;
  generation: number;
}

export function isSignedOut({ signInGeneration = 0, endedSignInIds = [] }: Member, signIn: SignIn): boolean {
  return signIn.generation !== signInGeneration || endedSignInIds.includes(signIn.id);
}

/** The staff of these roles who have a shoot's project. */
export function membersWith(
  workspace: Workspace,
  roles: readonly ActorRole[],
  { projectId }: { projectId?: string },
): Member[] {
  return workspace.members
    .all()
    .filter((member) => roles.includes(member.role) && hasProject(member, workspace, projectId));
}

export function memberName(workspace: Workspace, id: string | undefined): string {
  return workspace.members.get(id)?.name ?? 'A former member';
}

/** Puts a notice about a shoot in the outboxes of its staff of these roles. */
export function notifyAll(
  roles: readonly ActorRole[],
  { shoot }: Day,
  { workspace, notify }: ActionContext,
  content: ModelTypes['noticeContent'],
): void {
  notify(idsOf(membersWith(workspace, roles, shoot)), { ...content, shootId: shoot.id });
}
