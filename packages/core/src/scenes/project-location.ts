import { z } from 'zod';
import { Dates, DayRate, FromDay } from '../people/person';
import { defineCollection } from '../records/collection';
import { Id, recordFields } from '../records/fields';
import { LocationFields } from '../shoots/location';

export const ProjectLocationFields = LocationFields.extend({
  unavailable: Dates.optional().describe('The dates that it is closed.'),
  dayFee: DayRate.optional(),
});

export const ProjectLocation = ProjectLocationFields.extend({
  ...recordFields,
  order: z.int(),
  fromDay: FromDay,
  /** The days that have it. */
  shootIds: z.array(Id).optional(),
  /** The days that hold a release for it for the whole project. */
  releasedOn: z.array(Id).optional(),
});
export type ProjectLocation = z.infer<typeof ProjectLocation>;

export const projectLocations = defineCollection({
  scope: 'project',
  noun: 'location',
  schema: ProjectLocation,
  producersOnly: ['dayFee'],
});
