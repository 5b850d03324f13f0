import { z } from 'zod';
import { Id, Instant, oneOf } from '../records/fields';

export const PLAN_COLLECTIONS = ['shoots', 'blocks', 'shots', 'bookings', 'locations', 'budgetCategories'] as const;

export const HistoryEntry = z.object({
  version: z.int(),
  at: Instant,
  actorName: z.string(),
  summary: z.string(),
  changes: z
    .array(
      z.object({
        collection: oneOf(PLAN_COLLECTIONS),
        id: Id,
        before: z.record(z.string(), z.unknown()).optional().describe('An added record has none.'),
        after: z.record(z.string(), z.unknown()),
      }),
    )
    .describe('The first few records of the plan that it changed.'),
  moreChanges: z.int(),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export const HistoryPage = z.object({
  entries: z.array(HistoryEntry).describe('The latest first.'),
  earlier: z.int().optional().describe('Pass it as `before` for the next page.'),
});
export type HistoryPage = z.infer<typeof HistoryPage>;
