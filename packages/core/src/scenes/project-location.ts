import type { z } from 'zod';
import { OnDays } from '../people';
import { Dates, DayRate } from '../people/person';
import { defineCollection } from '../records/collection';
import { LocationFields } from '../shoots/location';

export const ProjectLocationFields = LocationFields.extend({
  unavailable: Dates.optional().describe('The dates that it is closed.'),
  dayFee: DayRate.optional(),
});

export const ProjectLocation = ProjectLocationFields.extend(OnDays.shape);
export type ProjectLocation = z.infer<typeof ProjectLocation>;

export const projectLocations = defineCollection({
  scope: 'project',
  noun: 'location',
  schema: ProjectLocation,
  producersOnly: ['dayFee'],
});
