import { isMinor } from '../check-in/booking';
import type { Day } from '../records/scopes';
import { generalCall } from '../shoots/day-time';
import { clockChange, clockIn, formatMinutes } from '../time';
import { ageBandOf } from './list-deadlines';
import type { Outlook } from './outlook';
import { rulesOf } from './presets';
import { describeRisk, type ShowClock } from './wording';

function minorWarnings(day: Day, clock: ShowClock): string[] {
  return day.bookings
    .all()
    .filter(isMinor)
    .flatMap(({ personName, age, callTime }) => {
      if (age === undefined) return [`${personName} is a minor with no age, so their time on site is not watched.`];
      const earliest = ageBandOf(rulesOf(day), age)?.earliest ?? '';
      return clockIn(callTime, day.shoot.timeZone) < earliest
        ? [`${personName}, a minor, is called ${clock(Date.parse(callTime))}, before ${earliest}.`]
        : [];
    });
}

/** What to know before the callsheet goes out. None of it blocks sending. */
export function planWarnings(day: Day, { atRisk, timing }: Outlook, clock: ShowClock): string[] {
  const { timeZone, wrapTime } = day.shoot;
  const change = clockChange(generalCall(day) ?? wrapTime, Math.max(timing.wrap, Date.parse(wrapTime)), timeZone);
  return [
    ...atRisk.map((prospect) => `${describeRisk(prospect, clock)}.`),
    ...minorWarnings(day, clock),
    ...(change === 0
      ? []
      : [
          `The clocks go ${change > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(change))} during this shoot. Lengths are in real minutes.`,
        ]),
  ];
}
