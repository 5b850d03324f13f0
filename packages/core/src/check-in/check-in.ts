import type { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Fact } from '../records/facts';
import { Id } from '../records/fields';

export const CheckIn = Fact.extend({ bookingId: Id });
export type CheckIn = z.infer<typeof CheckIn>;

export const checkIns = defineCollection({
  scope: 'shoot',
  noun: 'check-in',
  schema: CheckIn,
  references: { bookingId: 'bookings' },
});
