import type { WholeDatabase } from '@shootday/server';
import { NOT_REMOVED } from '@shootday/server';

export function removedMembers({ records }: WholeDatabase): Promise<string[]> {
  return records('members').distinct('_id', { removed: true });
}

/** Someone who was removed since a backup stays removed, unless that would leave their workspace with no owner. */
export async function removeAgain({ records }: WholeDatabase, ids: string[]): Promise<void> {
  const members = records('members');
  const withAnOwner = await members.distinct('workspaceId', { ...NOT_REMOVED, role: 'owner', _id: { $nin: ids } });
  await members.updateMany({ _id: { $in: ids }, workspaceId: { $in: withAnOwner } }, { $set: { removed: true } });
}

/** A line for each workspace. */
export async function whoCanSignIn({ records }: WholeDatabase): Promise<string[]> {
  const lines: string[] = [];
  for await (const { workspaceId, name } of records('workspaces').find()) {
    const members = await records('members')
      .find({ ...NOT_REMOVED, workspaceId })
      .sort('email')
      .toArray();
    lines.push(`  ${name}: ${members.map(({ email, role }) => `${email} (${role})`).join(', ')}`);
  }
  return lines;
}
