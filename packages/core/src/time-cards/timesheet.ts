import { orderedBookings } from '../check-in/arrivals';
import { type Booking, isMinor, type Meal } from '../check-in/booking';
import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { laterOf, minutesBetween } from '../time';

/** Where the shoot sets no limit, someone who stays longer than this is asked about a meal. */
const USUAL_MINUTES_TO_A_MEAL = 360;

export const GAP_LABELS = { absent: 'Absent', in: 'Not checked in', out: 'Not checked out', meal: 'Meal not recorded' };

export interface Hours {
  booking: Booking;
  /** Why it has no hours. None are guessed. */
  gap?: keyof typeof GAP_LABELS;
  /** The part of each meal that they were there for. */
  meals: Meal[];
  minutesOnSite?: number;
  mealMinutes?: number;
  /** From in to out, less meals. */
  minutesWorked?: number;
}

/** Checked in, and not yet out. */
export function stillOnSite(day: Day): Booking[] {
  return orderedBookings(day).filter(({ checkedInAt, checkedOutAt }) => checkedInAt && !checkedOutAt);
}

/** A meal that was not timed has no end. */
function crewMeals(day: Day): { start: string; end?: string }[] {
  const meals = day.blocks.where('type', 'lunch').map(({ plannedStart, actualStart, actualEnd, endInferred }) => ({
    start: actualStart ?? plannedStart,
    end: actualStart && !endInferred ? actualEnd : undefined,
  }));
  return sortBy(meals, 'start');
}

export function hoursOf(day: Day, booking: Booking): Hours {
  const { checkedInAt: from, checkedOutAt: to } = booking;
  if (!from) return { booking, meals: [], gap: booking.absent ? 'absent' : 'in' };
  const known = booking.meals ?? crewMeals(day);
  const meals = known
    .flatMap(({ start, end }) => (end ? { start: laterOf(start, from), end: to && to < end ? to : end } : []))
    .filter(({ start, end }) => start < end);
  if (!to) return { booking, meals, gap: 'out' };

  const minutesOnSite = minutesBetween(from, to);
  const limit = day.deadlineRules.get(day.shoot.id)?.firstMealMinutes ?? USUAL_MINUTES_TO_A_MEAL;
  const isUntimed = known.some(({ start, end }) => !end && from <= start && start < to);
  if (isUntimed || (!booking.meals && meals.length === 0 && minutesOnSite > limit))
    return { booking, meals, minutesOnSite, gap: 'meal' };
  const mealMinutes = sum(meals, ({ start, end }) => minutesBetween(start, end));
  return { booking, meals, minutesOnSite, mealMinutes, minutesWorked: minutesOnSite - mealMinutes };
}

/** Clients are left out. */
export function timesheet(day: Day): Hours[] {
  return orderedBookings(day).flatMap((booking) => (booking.isClient ? [] : hoursOf(day, booking)));
}

/** A minor's time on site, less meals, school and rest. It is known once those are logged. */
export function minorsWorkMinutes({ booking, minutesWorked }: Hours): number | undefined {
  const { schoolMinutes, restMinutes } = booking;
  if (!isMinor(booking) || minutesWorked === undefined || schoolMinutes === undefined || restMinutes === undefined)
    return undefined;
  return Math.max(0, minutesWorked - schoolMinutes - restMinutes);
}

/** "10.75", as payroll writes it. */
export function decimalHours(minutes: number | undefined): string {
  return minutes === undefined ? '' : (minutes / 60).toFixed(2);
}
