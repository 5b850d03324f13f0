import type { WholeDatabase } from './database';

/** Ties a report's readers to the members whose addresses they are, so that one who has left is not offered the next. */
export async function addMembersToReports({ records }: WholeDatabase): Promise<void> {
  for await (const { _id, workspaceId, deliveries } of records('wrapReports').find()) {
    // Someone who was invited again has two records, and the one that stands comes last.
    const members = await records('members')
      .find({ workspaceId }, { sort: { removed: -1 } })
      .toArray();
    const ids = new Map(members.map(({ email, id }) => [email, id]));
    const tied = (deliveries as { to: string }[]).map((delivery) => ({ ...delivery, memberId: ids.get(delivery.to) }));
    await records('wrapReports').updateOne({ _id, workspaceId }, { $set: { deliveries: tied } });
  }
}
