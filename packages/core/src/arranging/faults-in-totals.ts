import { formatMinutes } from '../time';
import type { Problem } from './problem';
import type { Tally } from './tally';

/** The faults that show without laying the day out: totals past their limits, and who or what is not available. */
export function faultsInTotals({ work, cast, days }: Problem, tally: Tally, day: number): string[] {
  const { room, daylight, darkness } = tally.excessOn(day);
  const missing = new Set(
    work.flatMap(({ unavailable }, index) => (tally.dayOf[index] === day && unavailable[day]) || []),
  );
  return [
    room > 0 && `${formatMinutes(room)} too long`,
    ...[...missing].map((name) => `${name} is not available`),
    daylight > 0 && `${formatMinutes(daylight)} short of daylight`,
    darkness > 0 &&
      (days[day]?.darkness ? `${formatMinutes(darkness)} short of darkness` : 'A night exterior in daylight'),
    ...cast.map(
      ({ name }, who) =>
        tally.minorsExcess(who, day) > 0 && `${formatMinutes(tally.minorsExcess(who, day))} past ${name}’s hours`,
    ),
  ].filter((fault) => fault !== false);
}
