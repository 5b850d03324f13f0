import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, recordFields } from '../records/fields';

/** Calls that were moved during the day, kept so that the same slip is not offered twice. */
export const callMoves = defineCollection({
  scope: 'shoot',
  noun: 'move of calls',
  schema: z.object({ ...recordFields, bookingIds: z.array(Id), minutes: z.int() }),
});
