import { z } from 'zod';
import { type Breaks, isMinor, type Meal } from '../check-in/booking';
import { Minutes } from '../records/fields';
import type { Day } from '../records/scopes';
import { orBlank, TypedHours, typed } from '../records/typed';
import { type ClockReadings, TypedReadings } from '../schedule/bare-clock';
import { formatMinutes, nextInstantAt, toIso, toMs } from '../time';
import { type Hours, timesheet } from './timesheet';

export type TypedBreaks = { meals: string; schoolMinutes?: string; restMinutes?: string };

const NONE = 'None';

/** "12:00 to 12:30, 18:00 to 18:30". */
export function describeMeals({ meals, gap }: Hours, clock: (moment: string) => string): string {
  return meals.map(({ start, end }) => `${clock(start)} to ${clock(end)}`).join(', ') || (gap ? '' : NONE);
}

/** A bare "6:00" is whichever of morning and evening comes first. */
function firstAfter({ shoot }: Day, from: string, [literal, otherHalf = literal]: ClockReadings): string {
  return toIso(Math.min(...[literal, otherHalf].map((clock) => toMs(nextInstantAt(from, clock, shoot.timeZone)))));
}

function parseMeals(day: Day, from: string, text: string): Meal[] | undefined {
  if (/^\s*(none|no)\s*$/i.test(text)) return [];
  const meals: Meal[] = [];
  for (const range of text.split(/[,;]| and /)) {
    const [first, second, extra] = range.split(/[-–—]| to /).map((clock) => TypedReadings.safeParse(clock.trim()).data);
    if (!first || !second || extra) return undefined;
    const start = firstAfter(day, meals[meals.length - 1]?.end ?? from, first);
    meals.push({ start, end: firstAfter(day, start, second) });
  }
  return meals;
}

export function typedBreaks(day: Day, { booking }: Hours): z.ZodType<z.infer<typeof Breaks>, TypedBreaks> {
  const from = booking.checkedInAt ?? booking.callTime;
  return z.object({
    meals: typed((text) => parseMeals(day, from, text), `times, such as 12:00 to 12:30, or ${NONE}`),
    schoolMinutes: orBlank(TypedHours.pipe(Minutes)),
    restMinutes: orBlank(TypedHours.pipe(Minutes)),
  });
}

export function startingBreaks(hours: Hours, clock: (moment: string) => string): TypedBreaks {
  const [schoolMinutes, restMinutes] = [hours.booking.schoolMinutes, hours.booking.restMinutes].map((minutes) =>
    minutes === undefined ? '' : formatMinutes(minutes),
  );
  return { meals: describeMeals(hours, clock), schoolMinutes, restMinutes };
}

/** The ids of the other adults whose meal is asked for, to whom one answer may apply too. */
export function othersWithoutAMeal(day: Day, { booking: asked, gap }: Hours): string[] {
  const lacking = gap === 'meal' && !isMinor(asked) ? timesheet(day).filter((hours) => hours.gap === 'meal') : [];
  return lacking.flatMap(({ booking }) => (booking.id === asked.id || isMinor(booking) ? [] : booking.id));
}
