import {
  authUserIdOf,
  DAY,
  isSignedOut,
  type Member,
  NOT_INVITED,
  Refusal,
  rowsOf,
  SECOND,
  type SignedIn,
  WORKSPACE,
} from '@shootday/core';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller, Services } from '../services';
import type { Keys } from './keys';
import { notePresence } from './presence';
import { type Identity, membershipsOf } from './sign-ins';

const SESSION_MS = 90 * DAY;

interface Claims {
  sub: string;
  iat: number;
  exp: number;
  /** The workspace of a call that names none. */
  workspaceId: string;
  onlyWorkspaceId?: string;
}

// Verifying a signature costs more than applying an action, and a device sends the same token all day.
const verified = new LRUCache<string, { keys: Keys; claims: Claims }>({ max: 10_000 });
export const signInAgain = (): Refusal => new Refusal('unauthorized', 'Sign in to continue.');

/** A session dates from its code or link, so signing out a lost phone also ends those that it had fetched. */
export async function openSession(
  { database, ledgers, keys, clock }: Services,
  { email, onlyWorkspaceId, issuedAt = clock() }: Identity & { issuedAt?: number },
): Promise<SignedIn> {
  const memberships = (await membershipsOf(database, email)).filter(
    (member) => member.workspaceId === (onlyWorkspaceId ?? member.workspaceId) && !isSignedOut(member, issuedAt),
  );
  if (memberships.length === 0)
    throw new Refusal('unauthorized', 'You were signed out after that was sent. Ask for a new code.');
  const members = await Promise.all(
    memberships.map(async ({ id, workspaceId, role }) => {
      const ledger = await ledgers.current(workspaceId);
      const { workspace } = await ledger.office();
      return { id, workspaceId, workspaceName: workspace.name, role, epoch: ledger.epoch };
    }),
  );
  const token = await new SignJWT({ workspaceId: members[0]?.workspaceId, onlyWorkspaceId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(authUserIdOf(email))
    .setIssuedAt(issuedAt / SECOND)
    .setExpirationTime(new Date(clock() + SESSION_MS))
    .sign(keys.for('session'));
  return { token, email, members };
}

async function claimsOf({ keys, clock }: Services, token: string): Promise<Claims> {
  const known = verified.get(token);
  if (known?.keys === keys && known.claims.exp * SECOND > clock()) return known.claims;
  try {
    const { payload } = await jwtVerify<Claims>(token, keys.for('session'), {
      algorithms: ['HS256'],
      currentDate: new Date(clock()),
    });
    verified.set(token, { keys, claims: payload });
    return payload;
  } catch {
    throw signInAgain();
  }
}

/** A token names only the person. Membership and role are looked up on every call, so a removal takes effect at once. */
export async function identify(
  services: Services,
  token: string,
  workspaceId: string | undefined,
  { cached = false } = {},
): Promise<Caller> {
  const claims = await claimsOf(services, token);
  const signedInAt = Math.round(claims.iat * SECOND);
  const named = workspaceId ?? claims.workspaceId;
  const notInvited = (): Refusal => new Refusal('not_invited', NOT_INVITED);
  if (named !== claims.workspaceId && (claims.onlyWorkspaceId || !(await services.ledgers.exists(named))))
    throw notInvited();

  const ledger = services.ledgers.of(named);
  const find = async (): Promise<Member | undefined> =>
    rowsOf((await ledger.scope(WORKSPACE)).tables, 'members').where('authUserId', claims.sub)[0];
  const member = (cached && (await find())) || (await ledger.catchUp().then(find));
  if (signedInAt <= Number(ledger.epoch)) throw signInAgain();
  if (!member) throw notInvited();
  if (isSignedOut(member, signedInAt)) throw signInAgain();

  const caller = { member, ledger, signedInAt, onlyWorkspaceId: claims.onlyWorkspaceId };
  notePresence(services, caller);
  return caller;
}
