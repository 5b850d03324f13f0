import { z } from 'zod';
import { BookingFields } from '../check-in/booking';
import { pick } from '../records';
import { defineCollection } from '../records/collection';
import { CalendarDate, Flag, Id, Name, numberBetween, oneOf, recordFields, wholeNumber } from '../records/fields';

export const PERSON_KIND_LABELS = { crew: 'Crew', cast: 'Cast', background: 'Background', client: 'Client' };

export const Dates = z.array(CalendarDate).max(1000, 'must be at most 1000');
export const DayRate = wholeNumber(0, 1e11);
export const RateHours = numberBetween(1, 24);

/** What is the same on every day that a person works. */
export const OWN_DETAILS = [
  'email',
  'phone',
  'reachBy',
  'makeUpMinutes',
  'isMinor',
  'age',
  'guardianName',
  'guardianEmail',
  'guardianPhone',
] as const;

/** What a day starts from, and may change for itself. */
export const USUAL_POSITION = ['role', 'department', 'keyContact'] as const;

export const PersonFields = z.object({
  ...pick(BookingFields.shape, [...USUAL_POSITION, ...OWN_DETAILS]),
  name: Name,
  kind: oneOf(['crew', 'cast', 'background', 'client']),
  birthDate: CalendarDate.optional().describe('A minor’s. It gives their age on each day.'),
  unavailable: Dates.optional().describe('The dates that they cannot work.'),
  dayRate: DayRate.optional(),
  rateHours: RateHours.optional().describe('The hours that the day rate is for. The default is 10.'),
  everyDay: Flag.optional().describe('Each day that is added to the project starts with them.'),
});

/** On a record that was made by typing into a day. It goes with its last day, unless the project has taken it up. */
export const FromDay = z.literal(true).optional();

/** What a project keeps of the days that have a person or a location. */
export const OnDays = z.object({
  ...recordFields,
  order: z.int(),
  fromDay: FromDay,
  shootIds: z.array(Id).optional(),
  /** The days that hold its release for the whole project. */
  releasedOn: z.array(Id).optional(),
});
export type OnDays = z.infer<typeof OnDays>;

export const Person = PersonFields.extend({
  ...OnDays.shape,
  /** So that erasing that person reaches this record too. */
  mergedIntoId: Id.optional(),
  /** Who took over their days, until they are booked again. A day that is restored reads it. */
  replacedById: Id.optional(),
});
export type Person = z.infer<typeof Person>;

export const people = defineCollection({
  scope: 'project',
  noun: 'person',
  schema: Person,
  producersOnly: ['dayRate', 'rateHours'],
});
