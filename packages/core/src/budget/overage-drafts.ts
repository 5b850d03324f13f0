import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { count } from '../text';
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
  const shot = day.shots.get(delay.shotId);
  const where = shot ? `shot ${shot.label}` : block && blockTitle(block);
  const reason = `${count(delay.minutes, 'extra minute')}${where ? ` on ${where}` : ''}`;
  return { id: delay.id, amount: delay.estimate, reason, payer: 'client' };
}

/** Client delays that have been neither submitted nor discarded. They block nothing. */
export function overageDrafts(day: Day): ReturnType<typeof overageDraft>[] {
  return sortBy(day.delays.where('reason', 'client'), 'at')
    .filter(({ id, notCharged }) => !notCharged && !day.budgetChanges.get(id))
    .map((delay) => overageDraft(day, delay));
}

/** A change's reason as the client reads it. One that still has its draft's words says whose delay it was. */
export function reasonForClient(day: Day, { id, reason }: BudgetChange): string {
  const delay = day.delays.get(id);
  const asDrafted = delay?.reason === 'client' && overageDraft(day, delay).reason === reason;
  return asDrafted ? `${reason}, at your request` : reason;
}
