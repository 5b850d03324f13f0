import { TWELVE_HOUR } from '@shootday/client/browser';
import { clockIn, type Day, type Moment } from '@shootday/core';
import { createContext, use } from 'react';

export const DayContext = createContext<Day | undefined>(undefined);

export function useDay(): Day {
  const day = use(DayContext);
  if (!day) throw new Error('useDay is for the views of a shoot.');
  return day;
}

/** A time of day such as 18:30, in the device's 12- or 24-hour format. */
export function shownClock(time: string): string {
  return clockIn(`2000-01-01T${time}Z`, 'UTC', TWELVE_HOUR);
}

/** Shows set time, in the device's 12- or 24-hour format. Blank where there is no time. */
export function useClock(): (moment: Moment | undefined) => string {
  const { timeZone } = useDay().shoot;
  return (moment) => (moment === undefined ? '' : clockIn(moment, timeZone, TWELVE_HOUR));
}
