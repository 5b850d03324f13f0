import { type Day, nextShootDay, type Shoot } from '@shootday/core';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';

export async function nextDayOf({ database }: Services, ledger: Ledger, shoot: Shoot): Promise<Day | undefined> {
  const later = await database
    .records('shoots')
    .find<Shoot>({ workspaceId: ledger.workspaceId, date: { $gt: shoot.date }, removed: { $exists: false } })
    .toArray();
  const next = nextShootDay(later, shoot);
  return next && ledger.day(next.id);
}
