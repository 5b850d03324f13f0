import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { lastTakeNumber } from '../schedule/last-take-number';
import { toMs } from '../time';
import type { Take } from './take';

export function takesOf(day: Day, shotId: string): Take[] {
  return sortBy(day.takes.where('shotId', shotId), 'number', 'rolledAt', 'id');
}

/** "4A take 2". */
export function takeName(day: Day, { shotId, number }: Take): string {
  return `${day.shots.getEvenRemoved(shotId)?.label ?? 'A shot’s'} take ${number}`;
}

export function approvedTake(day: Day, shotId: string): Take | undefined {
  return day.takes.where('shotId', shotId).find((take) => take.approved);
}

export function nextTakeNumber(day: Day, shotId: string): number {
  return (lastTakeNumber(day, shotId) ?? 0) + 1;
}

/** Its shot as the slate showed it. */
export function slatedLabel(day: Day, { slatedAs, shotId }: Take): string {
  return slatedAs ?? day.shots.get(shotId)?.label ?? '';
}

/** Two phones slated the same number. Neither is renumbered, because the number is on the slate. */
export function sharesNumber(day: Day, take: Take): boolean {
  return day.takes.where('shotId', take.shotId).some(({ id, number }) => id !== take.id && number === take.number);
}

export function takeLength({ rolledAt, cutAt }: Take, now: number): number {
  return toMs(cutAt ?? now) - toMs(rolledAt);
}
