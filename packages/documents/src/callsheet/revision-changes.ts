import {
  attachmentsFor,
  type Booking,
  CALLSHEET_NOTE_LABELS,
  callsheetNote,
  type Day,
  dayLabel,
  keyContacts,
  type Location,
  line,
  mapLink,
  notesOn,
  sameValue,
  workBlocks,
} from '@shootday/core';
import { paperClock } from '../layout';
import type { PersonalCall } from './personal-call';

const contactsOf = (day: Day): string =>
  keyContacts(day)
    .map(({ personName, phone }) => line(personName, phone))
    .join(', ');

function placeFacts(place: Location): Record<string, string | undefined> {
  return {
    Name: place.name,
    Address: place.address,
    Map: place.address && !place.exactPin ? undefined : mapLink(place),
    Parking: place.parking,
    'On-site contact': line(place.onSiteContactName, place.onSiteContactPhone),
    'Nearest hospital': place.hospital,
  };
}

/** What this revision says that the last one which reached them did not, apart from their own time and place. */
export function revisionChanges({
  settings,
  day,
  previousDay: was,
  booking,
  copy,
  attachments,
}: PersonalCall): string[] {
  if (!was) return [];
  const clock = paperClock(settings, day.shoot);
  const changes: string[] = [];
  function text(label: string, before = '', after = ''): void {
    if (before !== after) changes.push(`${label}: ${after || 'removed'}`);
  }
  function time(label: string, before: string | undefined, after: string | undefined): void {
    if (clock(before) !== clock(after))
      changes.push(`${label}: ${clock(after) || 'removed'}${before ? ` (was ${clock(before)})` : ''}`);
  }
  const others = ({ bookings }: Day): Partial<Booking>[] =>
    bookings
      .all()
      .flatMap(({ order: _, phone: __, keyContact: ___, ...other }) => (other.id === booking.id ? [] : other));

  const own = was.bookings.get(booking.id);
  time('Pick-up', own?.pickUpTime, booking.pickUpTime);
  time('Make-up', own?.makeUpTime, booking.makeUpTime);
  time('On set', own?.onSetTime, booking.onSetTime);
  time('Wrap', was.shoot.wrapTime, day.shoot.wrapTime);
  for (const kind of notesOn(copy))
    text(CALLSHEET_NOTE_LABELS[kind], callsheetNote(was, kind), callsheetNote(day, kind));
  const had = own ? attachmentsFor(was, own) : [];
  for (const { id, name } of attachments)
    if (!had.some((other) => other.id === id)) changes.push(`New attachment: ${name}`);
  text('Key contacts', contactsOf(was), contactsOf(day));
  for (const place of day.locations.all()) {
    const before = was.locations.get(place.id);
    if (!before) changes.push(`New location: ${line(place.name, place.address)}`);
    else
      for (const [label, fact] of Object.entries(placeFacts(place)))
        text(`${label} for ${before.name}`, placeFacts(before)[label], fact);
  }
  for (const { id, name } of was.locations.all()) if (!day.locations.get(id)) changes.push(`Location removed: ${name}`);
  text('Title', line(was.shoot.title, dayLabel(was.shoot)), line(day.shoot.title, dayLabel(day.shoot)));
  text('Booked as', line(own?.personName, own?.role), line(booking.personName, booking.role));
  if (!sameValue(own?.blockIds, booking.blockIds)) changes.push('The scenes for this call have changed.');
  if (!sameValue(workBlocks(was), workBlocks(day))) changes.push('The schedule has changed.');
  if (copy === 'crew' && !sameValue(others(was), others(day)))
    changes.push('Other people’s calls or bookings have changed.');
  return changes;
}
