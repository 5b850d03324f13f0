import { z } from 'zod';
import { defineCollection } from '../records/collection';
import {
  Email,
  Flag,
  Id,
  Instant,
  Minutes,
  Name,
  Note,
  numberBetween,
  Order,
  oneOf,
  Phone,
  recordFields,
} from '../records/fields';

export const BookingFields = z.object({
  personName: Name,
  /** The job, or for cast, the character. */
  role: Name.optional(),
  department: Name.optional(),
  order: Order,
  email: Email.optional(),
  phone: Phone.optional(),
  reachBy: oneOf(['mail', 'text', 'both']).optional().describe('The default is mail, or with no email, text.'),
  callTime: Instant,
  /** Where to report, if not at the main location. */
  locationId: Id.optional(),
  isTalent: Flag,
  pickUpTime: Instant.optional(),
  makeUpTime: Instant.optional(),
  onSetTime: Instant.optional(),
  makeUpMinutes: Minutes.optional().describe('How long before their first scene they are called.'),
  hardOut: Instant.optional(),
  /** The blocks that they appear in. */
  blockIds: z.array(Id).max(1000).optional(),
  keyContact: Flag.optional(),
  /** Their first meal is then due with the crew's, however early their call. */
  hadBreakfast: Flag.optional(),
  notes: Note.optional(),
  isMinor: Flag.optional(),
  /** In years: 0.5 for six months. */
  age: numberBetween(0, 120).optional(),
  guardianName: Name.optional(),
  guardianEmail: Email.optional(),
  guardianPhone: Phone.optional(),
});

export const BookingIds = z.array(Id).min(1, 'must name someone').max(10_000, 'must be at most 10000');

const Meal = z.object({ start: Instant, end: Instant });
export type Meal = z.infer<typeof Meal>;

/** What a time card needs beside the day's taps. */
export const Breaks = z.object({
  meals: z
    .array(Meal)
    .max(4, 'must be at most 4')
    .refine(
      (meals) => meals.every(({ start, end }, index) => start < end && (meals[index - 1]?.end ?? '') <= start),
      'must each end after they start, and be in order',
    )
    .optional()
    .describe('Their own, in place of the crew’s. An empty list says that they had none.'),
  schoolMinutes: Minutes.optional(),
  restMinutes: Minutes.optional().describe('A minor’s rest and recreation.'),
});

export const Booking = BookingFields.extend({
  ...recordFields,
  ...Breaks.shape,
  /** They are with the client or the agency, and have no time card. */
  isClient: z.literal(true).optional(),
  /** The project's person, whom its name and contacts follow. */
  personId: Id.optional(),
  castNumber: z.int().optional(),
  /** Nobody has typed their call. If they are in a scene, it is counted back from that. */
  followsSchedule: z.literal(true).optional(),
  /** It was made because a scene needs them. */
  forScenes: z.literal(true).optional(),
  /** They have signed a release that covers the whole project. */
  releasedInProject: z.literal(true).optional(),
  /** The earliest of their check-ins. */
  checkedInAt: Instant.optional(),
  checkedOutAt: Instant.optional(),
  /** Others of the same name who are known to be other people. */
  distinctFromIds: z.array(Id).optional(),
  markedAbsent: z.literal(true).optional(),
  /** Marked absent, and not checked in. */
  absent: z.literal(true).optional(),
  /** Until then, an email that was just typed may be the first cell of someone who replaces them. */
  emailIsNewUntil: Instant.optional(),
  erasedAt: Instant.optional(),
  /** The booking of the person whose place they took. */
  replacesId: Id.optional(),
});
export type Booking = z.infer<typeof Booking>;

/** Marked as one, or given an age under 18. */
export function isMinor(booking: Pick<Booking, 'isMinor' | 'age'>): boolean {
  return booking.isMinor === true || (booking.age !== undefined && booking.age < 18);
}

export function departmentOf({ department, isTalent, isClient }: Booking): string {
  return department ?? (isTalent ? 'Cast' : isClient ? 'Client' : 'Crew');
}

export function isBackground({
  isTalent,
  department,
  role,
}: Pick<Booking, 'isTalent' | 'department' | 'role'>): boolean {
  return isTalent && /\b(?:background|extras?|bg|supporting artiste?s?|stand-ins?)\b/i.test(department ?? role ?? '');
}

export const bookings = defineCollection({
  scope: 'shoot',
  noun: 'person',
  schema: Booking,
  references: { locationId: 'locations', blockIds: 'blocks' },
  plannedTimes: ['callTime', 'pickUpTime', 'makeUpTime', 'onSetTime', 'hardOut'],
  duplicated: { part: 'people', fields: [...BookingFields.keyof().options, 'personId', 'followsSchedule'] },
  problem: ({ personName, checkedInAt, checkedOutAt }) =>
    checkedInAt && checkedOutAt && checkedOutAt < checkedInAt
      ? `${personName} cannot leave before they arrive.`
      : undefined,
});
