import { orderedBookings } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { minutesBetween, toMs } from '../time';

export interface TimeCard {
  booking: Booking;
  /** From in to out. Without both there are no hours, and none are guessed. */
  minutesOnSite?: number;
  /** The part of each timed lunch that they were there for. */
  mealMinutes?: number;
  minutesWorked?: number;
}

/** Checked in, and not yet out. */
export function stillOnSite(day: Day): Booking[] {
  return orderedBookings(day).filter(({ checkedInAt, checkedOutAt }) => checkedInAt && !checkedOutAt);
}

export function timesheet(day: Day): TimeCard[] {
  const meals = day.blocks
    .where('type', 'lunch')
    .flatMap(({ actualStart, actualEnd, endInferred }) =>
      actualStart && actualEnd && !endInferred ? [{ start: toMs(actualStart), end: toMs(actualEnd) }] : [],
    );
  return orderedBookings(day).map((booking) => {
    const { checkedInAt, checkedOutAt } = booking;
    if (!checkedInAt || !checkedOutAt) return { booking };
    const minutesOnSite = minutesBetween(checkedInAt, checkedOutAt);
    const mealMinutes = sum(meals, ({ start, end }) =>
      Math.max(0, minutesBetween(Math.max(start, toMs(checkedInAt)), Math.min(end, toMs(checkedOutAt)))),
    );
    return { booking, minutesOnSite, mealMinutes, minutesWorked: minutesOnSite - mealMinutes };
  });
}

/** Why a time card has no hours. */
export function timeCardGap({ absent, checkedInAt, checkedOutAt }: Booking): string | undefined {
  if (!checkedInAt) return absent ? 'Absent' : 'Not checked in';
  return checkedOutAt ? undefined : 'Not checked out';
}

/** "10.75", as payroll writes it. */
export function decimalHours(minutes: number | undefined): string {
  return minutes === undefined ? '' : (minutes / 60).toFixed(2);
}
