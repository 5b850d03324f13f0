import { orderedAttachments } from '../attachments/attachment';
import { orderedBookings } from '../check-in/arrivals';
import { type Booking, isMinor } from '../check-in/booking';
import { deriveId } from '../records/ids';
import { pick, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { orderedBlocks } from '../schedule/running-order';
import { LocationFields, NO_PIN } from '../shoots/location';
import { CallsheetNoteKind } from './notes';
import type { CallsheetRevision } from './revision';

/** The only people whose phone numbers go to everyone. */
export function keyContacts(day: Day): Booking[] {
  return orderedBookings(day).filter((booking) => booking.keyContact && !isMinor(booking));
}

const PRINTED = {
  shoot: [
    'id',
    'title',
    'date',
    'timeZone',
    'wrapTime',
    'mainLocationId',
    'dayNumber',
    'dayCount',
    'calledOff',
    'billing',
  ],
  location: ['id', ...LocationFields.omit({ notes: true }).keyof().options],
  block: ['id', 'type', 'plannedStart', 'plannedMinutes', 'locationId', 'sceneLabel', 'notes', 'carriedFromDates'],
  scene: ['sceneNumber', 'setting', 'timeOfDay', 'pageEighths', 'cast', 'castNumbers', 'elements'],
  person: ['id', 'personName', 'role', 'department', 'isTalent', 'blockIds', 'castNumber', 'isClient'],
  attachment: ['id', 'order', 'name', 'file', 'departments', 'bookingIds'],
  call: ['callTime', 'pickUpTime', 'makeUpTime', 'onSetTime', 'locationId'],
} as const;

/** All that the day puts on its callsheet, as the same JSON on every device. A check-in, a take or a corrected email leaves it alone. */
export function printedRecords(day: Day, locations = day.locations.all()): string {
  const contacts = keyContacts(day);
  return JSON.stringify({
    shoots: [pick(day.shoot, PRINTED.shoot)],
    callsheetNotes: CallsheetNoteKind.options.map((kind) => ({ id: kind, kind, text: callsheetNote(day, kind) })),
    locations: sortBy(locations, 'id').map((location) => pick(location, PRINTED.location)),
    blocks: orderedBlocks(day).map((block, order) => ({ ...pick(block, [...PRINTED.block, ...PRINTED.scene]), order })),
    bookings: orderedBookings(day).map((booking, order) => ({
      ...pick(booking, [...PRINTED.person, ...PRINTED.call]),
      ...(contacts.includes(booking) && pick(booking, ['keyContact', 'phone'])),
      isMinor: isMinor(booking),
      order,
    })),
    ...(day.attachments.size > 0 && {
      attachments: orderedAttachments(day).map((each) => pick(each, PRINTED.attachment)),
    }),
  });
}

/** A pin that the server finds by itself is left out, so that it neither makes a revision nor gets a send refused. */
export function callsheetKey(day: Day): string {
  const locations = day.locations.all().map((location) => (location.lookUp ? { ...location, ...NO_PIN } : location));
  return deriveId(printedRecords(day, locations));
}

export function revisionNumbered(day: Day, number: number): CallsheetRevision | undefined {
  return day.callsheetRevisions.where('number', number)[0];
}

export function latestRevision(day: Day): CallsheetRevision | undefined {
  return revisionNumbered(day, day.callsheetRevisions.size);
}

/** The latest revision, unless the day has changed since. */
export function currentRevision(day: Day): CallsheetRevision | undefined {
  const latest = latestRevision(day);
  return latest && latest.content === callsheetKey(day) ? latest : undefined;
}

export function callsheetNote(day: Day, kind: CallsheetNoteKind): string {
  return day.callsheetNotes.where('kind', kind)[0]?.text ?? '';
}
