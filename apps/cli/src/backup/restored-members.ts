import { type Member, mailAddressOf, ROLES } from '@shootday/core';
import type { WholeDatabase } from '@shootday/server';
import { NOT_REMOVED } from '@shootday/server';

export type StoredMember = Member & { _id: string; workspaceId: string };
export type Access = Partial<Pick<Member, 'role' | 'projectIds' | 'removed'>>;

/** Those who were removed too. */
export function allMembers({ records }: WholeDatabase): Promise<StoredMember[]> {
  return records('members').find<StoredMember>({}).toArray();
}

/** Resolves to false, with nothing changed, if the workspace would have no owner. */
export async function setAccess(
  { records }: WholeDatabase,
  { _id, workspaceId, role }: StoredMember,
  access: Access,
): Promise<boolean> {
  const members = records('members');
  const staysOwner = (access.role ?? role) === 'owner' && !access.removed;
  if (!staysOwner && !(await members.findOne({ workspaceId, ...NOT_REMOVED, role: 'owner', _id: { $ne: _id } })))
    return false;
  await members.updateOne({ workspaceId, _id }, { $set: access });
  return true;
}

/** Access that was taken away since a backup stays away. */
export async function keepLostAccess(database: WholeDatabase, beforeRestore: StoredMember[]): Promise<void> {
  const latest = new Map(beforeRestore.map((member) => [member._id, member]));
  for (const restored of await allMembers(database)) {
    const { role, projectIds, removed } = latest.get(restored._id) ?? restored;
    const lesserRole = ROLES.findLast((each) => each === role || each === restored.role);
    await setAccess(database, restored, { role: lesserRole, projectIds, removed });
  }
}

export async function whoCanSignIn({ records }: WholeDatabase): Promise<{ member: StoredMember; label: string }[]> {
  const listed: { member: StoredMember; label: string }[] = [];
  for await (const { workspaceId, name } of records('workspaces').find()) {
    const admitted = { ...NOT_REMOVED, workspaceId, uninvited: { $exists: false } };
    for await (const member of records('members').find<StoredMember>(admitted).sort('email'))
      listed.push({ member, label: `${name}: ${mailAddressOf(member) ?? member.name} (${member.role})` });
  }
  return listed;
}
