import type { Day } from '../records/scopes';
import { orderedShots } from '../schedule/running-order';
import { isUnfinished } from '../schedule/shot';
import { openTake } from '../takes/slate';
import { count } from '../text';

export interface WrapWarning {
  kind: 'open_take' | 'must_get_left';
  message: string;
  /** Where it is put right. */
  blockId?: string;
}

export function wrapWarnings(day: Day): WrapWarning[] {
  const warnings: WrapWarning[] = [];
  const take = openTake(day);
  if (take) {
    const shot = day.shots.get(take.shotId);
    warnings.push({
      kind: 'open_take',
      message: `Take ${take.number} of ${shot?.label} is still rolling.`,
      blockId: shot?.blockId,
    });
  }
  const owed = orderedShots(day).filter((shot) => shot.mustGet && isUnfinished(shot));
  if (owed.length > 0) {
    const labels = owed
      .slice(0, 8)
      .map(({ label }) => label)
      .join(', ');
    const message = `${count(owed.length, 'must-get shot')} left: ${labels}${owed.length > 8 ? ' and more' : ''}.`;
    warnings.push({ kind: 'must_get_left', message, blockId: owed[0]?.blockId });
  }
  return warnings;
}
