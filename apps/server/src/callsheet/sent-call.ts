import {
  type CallsheetRevision,
  type CallsheetSend,
  type Day,
  dayAsIssued,
  type Member,
  messagesTo,
  revisionNumbered,
  unacknowledged,
  type Workspace,
} from '@shootday/core';
import type { PersonalCall } from '@shootday/documents';

export interface SentCall extends PersonalCall {
  send: CallsheetSend;
  revision: CallsheetRevision;
  sender?: Member;
}

/** What one person was sent. Their page, mail, PDF and calendar entry all start here, so they cannot differ. */
export function sentCall(workspace: Workspace, today: Day, send: CallsheetSend, url: string): SentCall | undefined {
  const revision = revisionNumbered(today, send.revision);
  const previous = revisionNumbered(today, send.previousRevision ?? 0);
  const day = (revision && dayAsIssued(today, revision)) ?? today;
  const booking = day.bookings.getEvenRemoved(send.bookingId);
  if (!revision || !booking) return undefined;
  return {
    settings: workspace.settings,
    day,
    previousDay: previous && dayAsIssued(today, previous),
    booking,
    send,
    revision,
    messages: messagesTo(today, booking.id),
    announcements: unacknowledged(today, booking.id),
    removed: !today.bookings.get(booking.id),
    sender: workspace.members.get(send.sentBy ?? revision.issuedBy),
    url,
  };
}
