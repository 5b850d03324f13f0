import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { formatMinutes } from '../time';
import type { Delay } from '../time-cards/delay';
import type { BudgetChange } from './change';

/** What a request starts with. */
export type ChangeDraft = Partial<Pick<BudgetChange, 'id' | 'categoryId' | 'amount' | 'reason' | 'payer'>>;

/** The change that would charge the client for time that they cost. It takes the delay's id. */
export function overageDraft(
  day: Day,
  delay: Omit<Delay, 'at' | 'notedBy'>,
): ChangeDraft & { id: string; reason: string } {
  const block = day.blocks.get(delay.blockId);
  const where = day.shots.get(delay.shotId)?.label ?? (block && blockTitle(block));
  const reason = `Client: ${formatMinutes(delay.minutes)} more${where ? ` on ${where}` : ''}`;
  return { id: delay.id, amount: delay.estimate, reason, payer: 'client' };
}

/** Client delays that have been neither submitted nor discarded. They block nothing. */
export function overageDrafts(day: Day): ReturnType<typeof overageDraft>[] {
  return sortBy(day.delays.where('reason', 'client'), ({ at }) => at)
    .filter(({ id, notCharged }) => !notCharged && !day.budgetChanges.get(id))
    .map((delay) => overageDraft(day, delay));
}
