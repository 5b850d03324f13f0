import { isMinor } from '../check-in/booking';
import type { Day } from '../records/scopes';
import { clockChangeNote } from '../schedule/day-time';
import { clockIn, instantAt, toMs } from '../time';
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
        ? [
            `${personName}, a minor, is called ${clock(toMs(callTime))}, but may not start before ${clock(toMs(instantAt(day.shoot.date, earliest, day.shoot.timeZone)))}.`,
          ]
        : [];
    });
}

/** What to know before the callsheet goes out. None of it blocks sending. */
export function planWarnings(day: Day, { atRisk, timing }: Outlook, clock: ShowClock): string[] {
  const clocks = clockChangeNote(day, Math.max(timing.wrap, toMs(day.shoot.wrapTime)));
  return [
    ...atRisk.map((prospect) => `${describeRisk(prospect, clock)}.`),
    ...minorWarnings(day, clock),
    ...(clocks ? [clocks] : []),
  ];
}
