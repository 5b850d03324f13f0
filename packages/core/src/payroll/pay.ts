import { hasEarlyCall } from '../deadlines/meals';
import { rulesOf } from '../deadlines/presets';
import type { OvertimeSteps } from '../projects/project';
import { sum } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import { generalCall } from '../schedule/day-time';
import { floorToMinute, laterOf, minutesBetween } from '../time';
import type { Hours } from '../time-cards/timesheet';
import type { PayTerms } from './time-card';

export const USUAL_RATE_HOURS = 10;
export const USUAL_OVERTIME_STEPS: OvertimeSteps = [
  { afterHours: 0, factor: 1.5 },
  { afterHours: 12, factor: 2 },
];
const QUARTER_HOUR = 15;

export interface Overtime {
  factor: number;
  minutes: number;
  amount: number;
}

export function termsOf({ people, details }: Project, personId: string | undefined): PayTerms | undefined {
  const { dayRate, rateHours: hours = USUAL_RATE_HOURS } = people.get(personId) ?? {};
  return dayRate === undefined ? undefined : { dayRate, hours, steps: details.overtimeSteps ?? USUAL_OVERTIME_STEPS };
}

const payFor = ({ dayRate, hours }: PayTerms, minutes: number, factor: number): number =>
  Math.round((dayRate * factor * minutes) / (hours * 60));

/** By the started quarter hour. Steps of one factor make one line. */
export function overtimeOf(terms: PayTerms, minutesWorked: number): Overtime[] {
  const dayEnds = Math.round(terms.hours * 60);
  const paidUntil = dayEnds + Math.ceil((minutesWorked - dayEnds) / QUARTER_HOUR) * QUARTER_HOUR;
  const starts = terms.steps.map(({ afterHours }) => Math.max(dayEnds, Math.round(afterHours * 60)));
  const byFactor = new Map<number, number>();
  for (const [index, { factor }] of terms.steps.entries()) {
    const minutes = Math.min(paidUntil, starts[index + 1] ?? paidUntil) - (starts[index] ?? 0);
    if (minutes > 0) byFactor.set(factor, (byFactor.get(factor) ?? 0) + minutes);
  }
  return [...byFactor].map(([factor, minutes]) => ({ factor, minutes, amount: payFor(terms, minutes, factor) }));
}

/** Counts the periods that a person went past each meal's due time, until they ate or left. */
export function lateMealCounter(day: Day): (hours: Hours) => number {
  const { firstMealMinutes, nextMealMinutes, graceMinutes = 0, mealPeriodMinutes } = rulesOf(day);
  const [isEarly, crewCall = ''] = [hasEarlyCall(day), generalCall(day)];
  return ({ booking, meals }) => {
    const { callTime, hadBreakfast, checkedOutAt = callTime } = booking;
    const call = isEarly(booking) && !hadBreakfast ? callTime : laterOf(callTime, crewCall || callTime);
    const waits = [call, ...meals.map(({ end }) => end)].map((from, index) => {
      const within = index === 0 ? firstMealMinutes : nextMealMinutes;
      const waited = minutesBetween(floorToMinute(from), floorToMinute(meals[index]?.start ?? checkedOutAt));
      return within ? Math.max(0, Math.ceil((waited - within - graceMinutes) / mealPeriodMinutes)) : 0;
    });
    return sum(waits, Number);
  };
}

/** What one of the shoot's overtime periods costs, with everyone who has a rate on the first step. */
export function crewOvertimeRate(day: Day, project: Project): { rate: number; people: number } {
  const { overtimePeriodMinutes } = rulesOf(day);
  const paid = day.bookings
    .all()
    .flatMap(({ absent, isClient, personId }) => (!absent && !isClient && termsOf(project, personId)) || []);
  return {
    rate: sum(paid, (terms) => payFor(terms, overtimePeriodMinutes, terms.steps[0]?.factor ?? 0)),
    people: paid.length,
  };
}
