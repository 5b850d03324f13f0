import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import type { CallsheetMessage } from '../callsheet/message';
import { bookingsOf } from '../coverage/availability';
import { maySee } from '../members/access';
import { idsOf } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';

/** The members who have the day in their app, each with the ids of their bookings. */
export function membersOn(workspace: Workspace, day: Day): { id: string; booked: string[] }[] {
  return workspace.members
    .all()
    .filter((member) => !member.uninvited && maySee(member, workspace, day))
    .map(({ id }) => ({ id, booked: idsOf(bookingsOf(workspace, day, id)) }));
}

/** The title shows on a lock screen. */
export function showNotice(
  { shoot }: Day,
  { id, text }: CallsheetMessage,
  memberIds: string[],
  { notify }: ActionContext,
  title = 'A message for you',
): void {
  const notice = { replaces: id, shootId: shoot.id, subjectId: id, title, body: text, removed: undefined };
  notify(memberIds, { ...notice, kind: 'announcement' });
}

/** Takes it off all of their devices. */
export function removeNotice(messageId: string, memberIds: string[], { notify }: ActionContext): void {
  notify(memberIds, { kind: 'announcement', replaces: messageId, title: 'A message', body: '', removed: true });
}

/** If the withdrawal is undone, those who are booked and have not answered get it again. */
export const followWithdrawnAnnouncements = defineTrigger({
  on: ['callsheetMessages'],
  run(day, changes, context) {
    for (const { before, after } of changes) {
      const receipts = day.announcementReceipts.where('messageId', after.id);
      if (!before || before.removed === after.removed || receipts.length === 0) continue;
      const members = membersOn(context.workspace, day);
      const waiting = members.filter(({ booked }) =>
        receipts.some(({ bookingId, acknowledgedAt }) => !acknowledgedAt && booked.includes(bookingId)),
      );
      if (after.removed) removeNotice(after.id, idsOf(members), context);
      else showNotice(day, after, idsOf(waiting), context);
    }
  },
});
