import { sortBy } from '../records/lists';
import { hasWorkLeft } from '../scenes/scene-state';
import { count } from '../text';
import { NO_LOCATION, type Problem } from './problem';

/** From 07:00 to 18:00, less the crew call and lunch. */
const USUAL_ROOM = 570;

/** About how many days the work that is left would fill, a location at a time, if each had the last day's room. */
export function daysNeeded({ work, days, moveMinutes }: Problem): number {
  const room = days[days.length - 1]?.day.room ?? USUAL_ROOM;
  const filled: { minutes: number; location: number }[] = [];
  const left = work.filter(({ strip }) => hasWorkLeft(strip));
  for (const { minutes, location } of sortBy(
    left,
    (each) => -each.location,
    (each) => -each.minutes,
  )) {
    const withIt = (day: (typeof filled)[number]): number =>
      day.minutes + minutes + (location === NO_LOCATION || day.location === location ? 0 : moveMinutes);
    const day = filled.find((each) => withIt(each) <= room);
    if (day) Object.assign(day, { minutes: withIt(day), location });
    else filled.push({ minutes, location });
  }
  return filled.length;
}

export function daysNeededText(problem: Problem): string {
  const open = problem.days.filter((day) => day.open).length;
  return `The unshot scenes need about ${count(daysNeeded(problem), 'day')}. You have ${open} left.`;
}
