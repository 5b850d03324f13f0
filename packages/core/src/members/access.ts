import type { Actor } from '../actions/context';
import type { Day, Workspace } from '../records/scopes';
import type { Member } from './member';
import type { ActorRole, Role } from './roles';

/** Which records and fields a device receives. */
export type View = 'staff' | 'shooter';

export function viewOf(role: Role): View {
  return role === 'shooter' ? 'shooter' : 'staff';
}

/** A shooter sees the shoots that they are booked on, or have ever had a shot on. */
export function maySee(actor: Actor, workspace: Workspace, day: Day): boolean {
  if (actor.role !== 'shooter' || day.shoot.shooterIds?.includes(actor.id)) return true;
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

export function membersWith(workspace: Workspace, roles: readonly ActorRole[]): Member[] {
  return workspace.members.all().filter(({ role }) => roles.includes(role));
}

export function memberName(workspace: Workspace, id: string | undefined): string {
  return workspace.members.get(id)?.name ?? 'A former member';
}
