import type { Day } from '../records/scopes';
import { hasBegun } from '../schedule/going-live';
import { lastWorked } from '../schedule/last-worked';
import { workBlocks } from '../schedule/running-order';
import { toMs } from '../time';
import { outlook, type Prospect } from './outlook';

/** For the report, which prints no forecast: what a recorded time shows to have been missed, and what nobody recorded. */
export function missedDeadlines(day: Day): Prospect[] {
  if (!hasBegun(day)) return [];
  const { shoot } = day;
  const now = toMs(shoot.lockedAt ?? lastWorked(day, workBlocks(day)) ?? 0);
  const { prospects, unrecorded } = outlook({ day: { ...day, shoot: { ...shoot, status: 'locked' } }, now });
  return prospects.filter((prospect) => prospect.state === 'missed' || unrecorded.includes(prospect));
}
