import { z } from 'zod';
import type { Values } from '../actions/field-changes';
import { type Booking, isMinor } from '../check-in/booking';
import { Flag, Id, oneOf, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';
import type { Day } from '../records/scopes';
import { callsToCancel } from './cancellations';
import { routesOf } from './personal-call';
import { callsheetKey, currentRevision } from './printed';
import { audienceOf, type CallRecipient, recipients, usualAudience } from './recipients';

export const SendRequest = z.object({
  to: z
    .union([oneOf(['affected', 'everyone']), z.array(Id).max(10_000)], 'must be affected, everyone or a list of ids')
    .optional()
    .describe('Or a list of bookings. The default is those affected, or everyone if a change touches nobody’s call.'),
  onlyAffected: Flag.optional().describe('Leaves out those in the list who have their call already.'),
  message: ShortText.optional().describe('Only those whom this send reaches read it, until it is withdrawn.'),
});
export type SendRequest = z.infer<typeof SendRequest>;

/** Those who were already sent this exact message. */
export function readersOf(day: Day, text: string): Set<string> {
  return new Set(day.callsheetMessages.where('text', text).flatMap(({ bookingIds }) => bookingIds));
}

/** The booked people whom a send would reach. */
export function addresseesOf(day: Day, { to, onlyAffected, message }: SendRequest): CallRecipient[] {
  const people = recipients(day);
  if (Array.isArray(to)) {
    const listed = new Set(to);
    return people.filter(({ booking, affected }) => listed.has(booking.id) && (affected || !onlyAffected));
  }
  const current = currentRevision(day);
  const audience = to ?? usualAudience(people, callsToCancel(day).length, current);
  const behind = new Set(audienceOf(people, audience, current));
  const readers = audience === 'everyone' && message ? readersOf(day, message) : undefined;
  return people.filter((person) => behind.has(person) || (readers && !readers.has(person.booking.id)));
}

/** What a sender saw. A message must not reach someone who became affected afterwards. */
export function sendAsSeen(day: Day, request: SendRequest): Values {
  const readerIds = request.message && addresseesOf(day, request).map(({ booking }) => booking.id);
  return { callsheet: callsheetKey(day), ...(readerIds?.length && { recipients: deriveId(String(readerIds)) }) };
}

/** What a message to one person would do, as the phone and the planner both say it. */
export function messageOutlook(day: Day, booking: Booking): string {
  const reader = isMinor(booking) ? 'their guardian reads' : 'they read';
  const { email, textTo } = routesOf(day, booking);
  const ways = [email && 'in a mail', textTo && 'in a text'].filter(Boolean).join(', ');
  const where = ways ? `${ways} and on their page` : 'on their page, since they have no email or phone';
  const draft = currentRevision(day)
    ? ''
    : ' They also get the callsheet as it stands, with changes that you have not sent.';
  return `Only ${reader} it, ${where}. It stays there until you withdraw it.${draft}`;
}
