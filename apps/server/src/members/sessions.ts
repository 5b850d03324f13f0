import { randomUUID } from 'node:crypto';
import {
  authUserIdOf,
  DAY,
  isSignedOut,
  NOT_INVITED,
  Refusal,
  rowsOf,
  SECOND,
  type SignedIn,
  SYSTEM,
  step,
  WORKSPACE,
} from '@shootday/core';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller, Services } from '../services';
import { type Grants, membershipsOf, predatesRestore, stampOf } from './grants';
import type { Keys } from './keys';
import { notePresence } from './presence';
import type { Identity } from './sign-ins';

const SESSION_MS = 90 * DAY;

interface Claims {
  sub: string;
  email: string;
  /** The sign-in's id. */
  jti: string;
  exp: number;
  /** The first is the workspace of a call that names none. */
  grants: Grants;
  signOutOnly?: true;
}

// Verifying a signature costs more than applying an action, and a device sends the same token all day.
const verified = new LRUCache<string, { keys: Keys; claims: Claims }>({ max: 10_000 });
export const signInAgain = (): Refusal => new Refusal('unauthorized', 'Sign in to continue.');
const notInvited = (): Refusal => new Refusal('not_invited', NOT_INVITED);

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

export async function openSession(
  { database, workspaceLogs, keys, clock }: Services,
  { email, grants, parentId = '' }: Identity,
): Promise<SignedIn> {
  const standing = await membershipsOf(database, email);
  if (standing.length === 0) throw notInvited();
  const memberships = standing.filter(
    ({ workspaceId, stamp, endedSignInIds }) => grants[workspaceId] === stamp && !endedSignInIds?.includes(parentId),
  );
  if (memberships.length === 0)
    throw new Refusal('unauthorized', 'You were signed out after that was sent. Ask for a new code.');
  const members = await Promise.all(
    memberships.map(async ({ id, workspaceId, role }) => {
      const workspaceLog = await workspaceLogs.current(workspaceId);
      const { settings } = await workspaceLog.workspace();
      return { id, workspaceId, workspaceName: settings.name, role, epoch: workspaceLog.cache.counter.epoch };
    }),
  );
  const claims = {
    sub: authUserIdOf(email),
    email,
    jti: randomUUID(),
    grants: Object.fromEntries(memberships.map(({ workspaceId, stamp }) => [workspaceId, stamp])),
  };
  const sign = (payload: Omit<Claims, 'exp'>): Promise<string> =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(clock() + SESSION_MS))
      .sign(keys.for('session'));
  return {
    token: await sign(claims),
    signOutToken: await sign({ ...claims, grants: {}, signOutOnly: true }),
    email,
    members,
  };
}

async function claimsOf({ keys, clock }: Services, token: string): Promise<Claims> {
  const known = verified.get(token);
  if (known?.keys === keys && known.claims.exp * SECOND > clock()) return known.claims;
  try {
    const { payload } = await jwtVerify<Claims>(token, keys.for('session'), {
      algorithms: ['HS256'],
      requiredClaims: ['grants'],
      currentDate: new Date(clock()),
    });
    verified.set(token, { keys, claims: payload });
    return payload;
  } catch {
    throw signInAgain();
  }
}

/** Membership and role are looked up on every call, so a removal takes effect at once. */
export async function identify(
  services: Services,
  token: string,
  workspaceId: string | undefined,
  { cached = false } = {},
): Promise<Caller> {
  const { sub, jti: id, grants, signOutOnly } = await claimsOf(services, token);
  if (signOutOnly) throw signInAgain();
  const named = workspaceId ?? Object.keys(grants)[0] ?? '';
  if (!Object.hasOwn(grants, named) && !(await services.workspaceLogs.exists(named))) throw notInvited();

  const workspaceLog = services.workspaceLogs.of(named);
  async function find(): Promise<Caller | Refusal> {
    const [member] = rowsOf((await workspaceLog.scope(WORKSPACE)).tables, 'members').where('authUserId', sub);
    // After a restore even a member whom the backup lacks is asked to sign in, so that their device keeps what it sent.
    if (!member) return predatesRestore(grants[named], workspaceLog.cache.counter.epoch) ? signInAgain() : notInvited();
    const signIn = { id, generation: member.signInGeneration ?? 0 };
    const stands = grants[named] === stampOf(member, workspaceLog.cache.counter.epoch) && !isSignedOut(member, signIn);
    return stands ? { member, workspaceLog, signIn, grants } : signInAgain();
  }
  const known = cached && (await find());
  const caller = known && !(known instanceof Refusal) ? known : await workspaceLog.catchUp().then(find);
  if (caller instanceof Refusal) throw caller;
  notePresence(services, caller);
  return caller;
}

/** Ends one device's sign-in, in every workspace. */
export async function endSession(services: Services, token: string): Promise<void> {
  const { email, jti: signInId } = await claimsOf(services, token);
  await services.database.pushDevices.deleteOne({ _id: signInId });
  for (const { id, workspaceId, endedSignInIds } of await membershipsOf(services.database, email))
    if (!endedSignInIds?.includes(signInId))
      await services.workspaceLogs.of(workspaceId).perform(SYSTEM, step('member.endSignIn', { id, signInId }));
}

/** What a sign-in may pass on to another device. One that any workspace has ended may be a lost phone's, and passes nothing. */
export async function identityToPassOn({ database }: Services, { member, grants, signIn }: Caller): Promise<Identity> {
  const memberships = await membershipsOf(database, member.email);
  if (memberships.some(({ workspaceId, stamp }) => (grants[workspaceId] ?? stamp) !== stamp))
    throw new Refusal('unauthorized', 'Another workspace has ended this sign-in. Sign out, and sign in again.');
  return { email: member.email, grants, parentId: signIn.id };
}
