import { z } from 'zod';
import { Id, Instant, recordFields } from './fields';
import { sortBy } from './lists';

/**
 * One person's word that something happened, or that others' did not. Nobody edits another's fact, so the order in
 * which they arrive never matters, and undo takes back only its own.
 */
export const Fact = z.object({
  ...recordFields,
  by: Id,
  /** A fact that only cancels others has no time. */
  at: Instant.optional(),
  cancels: z.array(Id).optional(),
});
type Fact = z.infer<typeof Fact>;

export const FactIds = z.array(Id).max(10_000, 'must be at most 10000');

/** Those that nothing cancels, the earliest first. */
export function uncancelled<F extends Fact>(facts: readonly F[]): (F & { at: string })[] {
  const cancelled = new Set(facts.flatMap(({ cancels = [] }) => cancels));
  return sortBy(
    facts.filter((fact): fact is F & { at: string } => fact.at !== undefined && !cancelled.has(fact.id)),
    ({ at }) => at,
    ({ id }) => id,
  );
}
