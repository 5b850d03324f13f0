import type { Day } from '../records/scopes';

/** Over all the days that the shot has been on. */
export function lastTakeNumber(day: Day, shotId: string): number | undefined {
  const numbers = day.takes.where('shotId', shotId).map(({ number }) => number);
  return Math.max(day.shots.getEvenRemoved(shotId)?.earlierTakes ?? 0, ...numbers) || undefined;
}
