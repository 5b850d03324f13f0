import { orderedBookings } from '../check-in/arrivals';
import { type Booking, isMinor } from '../check-in/booking';
import { deriveId } from '../records/ids';
import { pick, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { orderedBlocks } from '../schedule/running-order';
import { LocationFields } from '../shoots/location';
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
  block: ['id', 'type', 'plannedStart', 'plannedMinutes', 'locationId', 'sceneLabel', 'notes', 'carriedFromDates'],
  scene: ['sceneNumber', 'setting', 'timeOfDay', 'pageEighths', 'cast', 'castNumbers', 'elements'],
  person: ['id', 'personName', 'role', 'department', 'isTalent', 'blockIds', 'castNumber'],
  call: ['callTime', 'makeUpTime', 'onSetTime', 'locationId'],
} as const;

/** All that the day puts on its callsheet, as the same JSON on every device. A check-in, a take or a corrected email leaves it alone. */
export function printedRecords(day: Day): string {
  const contacts = keyContacts(day);
  return JSON.stringify({
    shoots: [pick(day.shoot, PRINTED.shoot)],
    callsheetNotes: CallsheetNoteKind.options.map((kind) => ({ id: kind, kind, text: callsheetNote(day, kind) })),
    locations: sortBy(day.locations.all(), ({ id }) => id).map((location) =>
      pick(location, ['id', ...LocationFields.keyof().options]),
    ),
    blocks: orderedBlocks(day).map((block, order) => ({ ...pick(block, [...PRINTED.block, ...PRINTED.scene]), order })),
    bookings: orderedBookings(day).map((booking, order) => ({
      ...pick(booking, [...PRINTED.person, ...PRINTED.call]),
      ...(contacts.includes(booking) && pick(booking, ['keyContact', 'phone'])),
      isMinor: isMinor(booking),
      order,
    })),
  });
}

export function callsheetKey(day: Day): string {
  return deriveId(printedRecords(day));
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
