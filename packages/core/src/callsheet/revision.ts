import { z } from 'zod';
import { orderedBookings } from '../check-in/arrivals';
import { type Booking, isMinor } from '../check-in/booking';
import { defineCollection } from '../records/collection';
import { Id, Instant, recordFields, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';
import { pick, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { workBlocks } from '../schedule/running-order';
import { LocationFields } from '../shoots/location';
import { CallsheetNoteKind, callsheetNote } from './notes';

export const CallsheetRevision = z.object({
  ...recordFields,
  number: z.int(),
  /** The `callsheetKey` of what it said. */
  content: Id,
  issuedAt: Instant,
  issuedBy: Id,
  message: ShortText.optional(),
});
export type CallsheetRevision = z.infer<typeof CallsheetRevision>;

/** The only people whose phone numbers go to everyone. */
export function keyContacts(day: Day): Booking[] {
  return orderedBookings(day).filter((booking) => booking.keyContact && !isMinor(booking));
}

const PRINTED = {
  shoot: ['title', 'date', 'timeZone', 'wrapTime', 'mainLocationId', 'dayNumber', 'dayCount'],
  block: ['type', 'plannedStart', 'plannedMinutes', 'locationId', 'sceneLabel', 'notes'],
  scene: ['sceneNumber', 'setting', 'timeOfDay', 'pageEighths', 'cast'],
  person: ['personName', 'role', 'department', 'isTalent', 'blockIds'],
  call: ['callTime', 'makeUpTime', 'onSetTime', 'locationId'],
} as const;

/** Names all that the day puts on its callsheet. A check-in, a take or a corrected email leaves it the same. */
export function callsheetKey(day: Day): string {
  const content = [
    pick(day.shoot, PRINTED.shoot),
    CallsheetNoteKind.options.map((kind) => callsheetNote(day, kind)),
    sortBy(day.locations.all(), ({ id }) => id).map((location) => pick(location, LocationFields.keyof().options)),
    workBlocks(day).map((block) => pick(block, [...PRINTED.block, ...PRINTED.scene])),
    orderedBookings(day).map((booking) => [pick(booking, [...PRINTED.person, ...PRINTED.call]), isMinor(booking)]),
    keyContacts(day).map(({ id, phone }) => [id, phone]),
  ];
  return deriveId(JSON.stringify(content));
}

export function latestRevision(day: Day): CallsheetRevision | undefined {
  return day.callsheetRevisions.where('number', day.callsheetRevisions.size)[0];
}

/** The latest revision, unless the day has changed since. */
export function currentRevision(day: Day): CallsheetRevision | undefined {
  const latest = latestRevision(day);
  return latest && latest.content === callsheetKey(day) ? latest : undefined;
}

export const callsheetRevisions = defineCollection({
  scope: 'shoot',
  noun: 'callsheet revision',
  schema: CallsheetRevision,
});
