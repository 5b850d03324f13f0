import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Fact, uncancelled } from '../records/facts';
import { Id } from '../records/fields';
import type { Rows } from '../records/table';

/** Someone's word that a shot was got. */
export const Tick = Fact.extend({
  shotId: Id,
  /** Who has the credit. */
  shooterId: Id.optional(),
  /** It came with an approved take, and goes with that approval. */
  byApproval: z.literal(true).optional(),
});
export type Tick = z.infer<typeof Tick>;

/** A shot's ticks that stand, the earliest first. It is done for as long as there is one. */
export function ticksOf(day: { ticks: Rows<Tick> }, shotId: string): (Tick & { at: string })[] {
  return uncancelled(day.ticks.where('shotId', shotId));
}

export const ticks = defineCollection({
  scope: 'shoot',
  noun: 'done mark',
  schema: Tick,
  references: { shotId: 'shots' },
  shooterSees: 'all',
});
