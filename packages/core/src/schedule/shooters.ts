import type { DayDraft } from '../records/draft';
import type { Shot } from './shot';

/** Gives the shot's shooter the shoot for good, so that it stays on their phone if the shot moves on. */
export function rememberShooter(day: DayDraft, { shooterId }: Shot): void {
  const { id, shooterIds = [] } = day.shoot;
  if (shooterId && !shooterIds.includes(shooterId)) day.shoots.update(id, { shooterIds: [...shooterIds, shooterId] });
}
