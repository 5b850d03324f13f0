import { type Member, mailAddressOf, pick, ROLES, sortBy } from '@shootday/core';
import type { WholeDatabase } from '@shootday/server';
import { NOT_REMOVED } from '@shootday/server';

export type StoredMember = Member & { _id: string; workspaceId: string; version: number };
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

const SIGN_IN_FIELDS = ['email', 'authUserId', 'phone', 'uninvited'] as const;

/** A number or an address that has been corrected may be a stranger's. */
async function keepCorrections({ records }: WholeDatabase, latest: StoredMember): Promise<void> {
  const $set = Object.fromEntries(
    SIGN_IN_FIELDS.map((field) => [field, latest[field] ? { $literal: latest[field] } : '$$REMOVE']),
  );
  await records('members').updateOne(pick(latest, ['workspaceId', '_id']), [{ $set }]);
}

/** Access that was taken away since a backup stays away. If none of its owners is one still, today's take over. */
export async function keepLostAccess(database: WholeDatabase, beforeRestore: StoredMember[]): Promise<void> {
  const byId = new Map(beforeRestore.map((member) => [member._id, member]));
  const ownersLast = sortBy(await allMembers(database), ({ role }) => Number(role === 'owner'));
  for (const restored of ownersLast) {
    const latest = byId.get(restored._id);
    if (!latest || restored.removed) continue;
    const { workspaceId, role, projectIds, removed } = latest;
    if (!removed) await keepCorrections(database, latest);
    const access = { role: ROLES.findLast((each) => each === role || each === restored.role), projectIds, removed };
    if (await setAccess(database, restored, access)) continue;
    const owners = beforeRestore.filter(
      (each) => each.workspaceId === workspaceId && each.role === 'owner' && !each.removed,
    );
    for (const { _id, ...owner } of owners)
      await database
        .records('members')
        .replaceOne({ workspaceId, _id }, { ...owner, version: restored.version }, { upsert: true });
    await setAccess(database, restored, access);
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
