import { withEmptyAs } from '../actions/field-changes';
import { sendOf } from '../callsheet/personal-call';
import { type Booking, isMinor } from '../check-in/booking';
import type { Day } from '../records/scopes';
import { standsAlone } from '../shoots/same-project';
import { isolate, isSameName } from '../text';

// A booking is one person. Typing someone else over it must not hand them that person's answer, link and release.

const CONTACTS = ['email', 'phone', 'guardianEmail', 'guardianPhone'] as const;

/** With the name and address that their callsheet went to, since a row is typed over one cell at a time. */
export function asLastSent(day: Day, booking: Booking): Booking {
  const send = sendOf(day, booking.id);
  if (!send) return booking;
  return {
    ...booking,
    personName: send.personName ?? booking.personName,
    ...(!isMinor(booking) && { email: send.to, phone: send.textTo ?? booking.phone }),
  };
}

/** In a project of several days, they may have that history on another one. */
function hasHistory(day: Day, { id, checkedInAt }: Booking): boolean {
  return Boolean(
    !standsAlone(day.shoot) || checkedInAt || sendOf(day, id) || day.releases.where('bookingId', id).length > 0,
  );
}

function mayBeSomeoneElse(day: Day, before: Booking, after: Booking): boolean {
  const touched = before.personName !== after.personName || CONTACTS.some((field) => before[field] !== after[field]);
  return (
    touched &&
    !before.erasedAt &&
    hasHistory(day, before) &&
    !isSameName(asLastSent(day, before).personName, after.personName)
  );
}

type Contacts = Pick<Booking, (typeof CONTACTS)[number]>;

export function hasNewContacts(known: Contacts, after: Contacts): boolean {
  if (known.email && known.email === after.email) return false;
  return CONTACTS.some((field) => after[field] && after[field] !== known[field]);
}

/** A new name with new contacts. */
export function isSomeoneElse(day: Day, before: Booking, after: Booking): boolean {
  return mayBeSomeoneElse(day, before, after) && hasNewContacts(asLastSent(day, before), after);
}

export interface TypedOverQuestion {
  title: string;
  answers: { type: `${'booking' | 'person'}.${'correct' | 'replace'}`; label: string; detail: string }[];
}

export function correctionOrReplacement(
  record: 'booking' | 'person',
  former: string,
  effects: Record<'correct' | 'replace', string>,
): TypedOverQuestion {
  return {
    title: 'A correction or a replacement?',
    answers: [
      { type: `${record}.correct`, label: 'Correct the name', detail: effects.correct },
      { type: `${record}.replace`, label: `Replace ${former}`, detail: effects.replace },
    ],
  };
}

/** What a screen asks before it saves an edit that may have put someone else in a row. */
export function typedOverQuestion(day: Day, id: string, set: Record<string, unknown>): TypedOverQuestion | undefined {
  const before = day.bookings.get(id);
  const after = before && { ...before, ...withEmptyAs(undefined, set) };
  if (!after || !mayBeSomeoneElse(day, before, after)) return undefined;
  const [former, typed] = [isolate(asLastSent(day, before).personName), isolate(after.personName)];
  return correctionOrReplacement('booking', former, {
    correct: `${former} and ${typed} are the same person. Their answer, link, check-in and release stand.`,
    replace: `${former} is taken off the day: their link ends now, and the next send cancels their call. ${typed} takes over the role and call, and nothing else.`,
  });
}
