import type { Day } from '../records/scopes';
import { rulesOf } from './presets';

/** What to ask of a client for their extra minutes: the cost that they add, or if they add none yet, their share of the overtime rate. */
export function overagePrice(day: Day, minutes: number, addedCost = 0): number | undefined {
  const { overtimeRate = 0, overtimePeriodMinutes } = rulesOf(day);
  return addedCost > 0 ? addedCost : Math.round((overtimeRate * minutes) / overtimePeriodMinutes) || undefined;
}
