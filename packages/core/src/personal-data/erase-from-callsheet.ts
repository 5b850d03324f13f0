import { withMailStopped, withTextStopped } from '../callsheet/callsheet-send';
import { sendOf } from '../callsheet/personal-call';
import type { Booking } from '../check-in/booking';
import { pick } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { ERASED_NAME } from '../text/wording';
import { cutDown } from './cut-down';

export function eraseMessage(day: MutableDay, id: string): void {
  cutDown(day.callsheetMessages, id, ['sentAt', 'sentBy', 'bookingIds'], { text: '', removed: true });
}

/** A reply is their words, and a reason may quote their address. */
function eraseReceipts({ announcementReceipts }: MutableDay, bookingId: string): void {
  for (const { id } of announcementReceipts.where('bookingId', bookingId))
    cutDown(announcementReceipts, id, ['messageId', 'bookingId', 'status', 'acknowledgedAt'], {});
}

export function eraseSend(day: MutableDay, bookingId: string): void {
  eraseReceipts(day, bookingId);
  const send = sendOf(day, bookingId);
  if (send)
    cutDown(day.callsheetSends, send.id, ['bookingId', 'revision', 'call', 'sequence', 'generation'], {
      removed: true,
    });
}

/** The person stays booked and keeps their answer. Whoever had their mail loses the link. */
export function eraseAddressee(day: MutableDay, bookingId: string, identifiers: readonly string[]): void {
  eraseReceipts(day, bookingId);
  const send = sendOf(day, bookingId);
  if (send?.personName && identifiers.includes(send.personName)) eraseSend(day, bookingId);
  else if (send && [send.to, send.textTo].some((address) => address && identifiers.includes(address)))
    day.callsheetSends.put({
      ...withTextStopped(withMailStopped(send)),
      to: undefined,
      textTo: undefined,
      text: undefined,
      reply: undefined,
      textsStopped: undefined,
      sentAt: undefined,
      failure: undefined,
      message: undefined,
      generation: send.generation + 1,
    });
}

/** A revision keeps its own copy of the people whom it listed. */
export function eraseFromRevisions({ callsheetRevisions }: MutableDay, isErased: (listed: Booking) => boolean): void {
  for (const { id, records } of callsheetRevisions.all()) {
    const issued: { bookings?: Booking[] } = JSON.parse(records ?? '{}');
    if (!issued.bookings?.some(isErased)) continue;
    const bookings = issued.bookings.map((listed) =>
      isErased(listed)
        ? { ...pick(listed, ['id', 'order', 'department', 'isTalent', 'callTime']), personName: ERASED_NAME }
        : listed,
    );
    callsheetRevisions.update(id, { records: JSON.stringify({ ...issued, bookings }) });
  }
}
