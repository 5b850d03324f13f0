import { z } from 'zod';
import type { Edit } from '../actions/define-edit';
import { orderedBookings } from '../check-in/arrivals';
import { type Booking, departmentOf } from '../check-in/booking';
import { DocumentRef } from '../files/file-ref';
import { defineCollection } from '../records/collection';
import { Id, Name, recordFields } from '../records/fields';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';

export const MAX_ATTACHMENTS = 20;

export const AttachmentFields = z.object({
  name: Name,
  departments: z.array(Name).max(200).optional().describe('With neither this nor bookingIds, it is for everyone.'),
  bookingIds: z.array(Id).max(10_000).optional(),
});

export const SidesKey = Id.describe('For sides, names the scenes and words that they were printed from.');

/** A file that goes with the callsheet: sides, a map, a risk assessment. */
export const Attachment = AttachmentFields.extend({
  ...recordFields,
  order: z.int(),
  file: DocumentRef,
  sidesKey: SidesKey.optional(),
});
export type Attachment = z.infer<typeof Attachment>;

export const attachments = defineCollection({
  scope: 'shoot',
  noun: 'attachment',
  schema: Attachment,
  references: { bookingIds: 'bookings' },
});

export function isForEveryone({ departments, bookingIds }: Attachment): boolean {
  return !departments && !bookingIds;
}

export function isAttachedFor(attachment: Attachment, booking: Booking): boolean {
  const { departments = [], bookingIds = [] } = attachment;
  return isForEveryone(attachment) || bookingIds.includes(booking.id) || departments.includes(departmentOf(booking));
}

export function orderedAttachments(day: Day): Attachment[] {
  return sortBy(day.attachments.all(), 'order', 'id');
}

export function attachmentsFor(day: Day, booking: Booking): Attachment[] {
  return orderedAttachments(day).filter((attachment) => isAttachedFor(attachment, booking));
}

/** The ids of those that a send must reach this person with: their sides, and any that are not for everyone. */
export function ownAttachmentIds(day: Day, booking: Booking): string[] {
  return attachmentsFor(day, booking).flatMap((each) => (each.sidesKey || !isForEveryone(each) ? each.id : []));
}

/** The edit for a choice of departments and people. Choosing none means everyone. */
export function audienceEdit(departments: string[], bookingIds: string[]): Edit<z.infer<typeof AttachmentFields>> {
  return departments.length + bookingIds.length > 0
    ? { departments, bookingIds }
    : { departments: null, bookingIds: null };
}

/** The day's, with any that it is for and that nobody is in any more. */
export function departmentChoices(day: Day, { departments = [] }: Attachment): string[] {
  return [...new Set([...orderedBookings(day).map(departmentOf), ...departments])];
}
