import {
  attachmentsFor,
  type CallsheetRevision,
  type CallsheetSend,
  copyFor,
  type Day,
  dayAsIssued,
  idsOf,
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
  const booked = today.bookings.get(booking.id);
  // A file that went by mistake leaves their page at once.
  const stillTheirs = idsOf(booked ? attachmentsFor(today, booked) : []);
  return {
    settings: workspace.settings,
    day,
    previousDay: previous && dayAsIssued(today, previous),
    booking,
    send,
    revision,
    messages: messagesTo(today, booking.id),
    announcements: unacknowledged(today, booking.id),
    copy: copyFor(booked?.isClient ? booked : booking),
    attachments: send.call.off ? [] : attachmentsFor(day, booking).filter(({ id }) => stillTheirs.includes(id)),
    removed: !booked,
    sender: workspace.members.get(send.sentBy ?? revision.issuedBy),
    url,
  };
}
