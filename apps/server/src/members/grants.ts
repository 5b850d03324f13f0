import { type Member, NOT_INVITED, Refusal } from '@shootday/core';
import type { Database } from '../database/database';
import { NOT_REMOVED } from '../database/database';

/** By workspace, the stamp that a membership had when a sign-in began. The sign-in lasts there while the stamp does. */
export type Grants = Record<string, string>;

/** It changes when the member is signed out everywhere or invited afresh, and when a backup is restored. */
export function stampOf({ id, signInGeneration = 0 }: Member, epoch: string): string {
  return `${epoch}.${id}.${signInGeneration}`;
}

export function predatesRestore(stamp: string | undefined, epoch: string): boolean {
  return stamp !== undefined && !stamp.startsWith(`${epoch}.`);
}

type Membership = Member & { workspaceId: string; stamp: string };

export async function membershipsOf({ records, counters }: Database, email: string): Promise<Membership[]> {
  const members = await records('members')
    .find<Member & { workspaceId: string }>(
      { email, ...NOT_REMOVED, uninvited: { $exists: false } },
      { sort: { _id: 1 } },
    )
    .toArray();
  return Promise.all(
    members.map(async (member) => {
      const { workspaceId } = member;
      const counter = await counters.findOne({ _id: workspaceId, workspaceId });
      return { ...member, stamp: stampOf(member, counter?.epoch ?? '') };
    }),
  );
}

/** For someone who has proved, or is about to prove, that the address is theirs. */
export async function grantsFor(database: Database, email: string): Promise<Grants> {
  const memberships = await membershipsOf(database, email);
  if (memberships.length === 0) throw new Refusal('not_invited', NOT_INVITED);
  return Object.fromEntries(memberships.map(({ workspaceId, stamp }) => [workspaceId, stamp]));
}
