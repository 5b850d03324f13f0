import { lunchCount } from '../check-in/arrivals';
import { type Booking, isMinor } from '../check-in/booking';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { type Block, blockTitle } from '../schedule/block';
import { daylight } from '../schedule/daylight';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import { generalCall } from '../shoots/day-time';
import { DAY, floorToMinute, MINUTE, nextInstantAt } from '../time';
import type { Deadline } from './deadline';
import { rulesOf } from './presets';
import type { AgeBand, DeadlineRules } from './rules';

/** Each meal is due within its time of the call or of the meal before. Where none is planned, the day must end by then. */
function meals(day: Day, blocks: Block[], rules: DeadlineRules): Deadline[] {
  const { firstMealMinutes, nextMealMinutes, graceMinutes = 0, mealRate, mealHeads = lunchCount(day) } = rules;
  const call = generalCall(day);
  const price = mealRate ? { amount: mealRate * mealHeads, periodMinutes: rules.mealPeriodMinutes } : undefined;
  const places = [...blocks.flatMap(({ type }, place) => (type === 'lunch' ? [place] : [])), blocks.length];
  return places.flatMap((startOf, number): Deadline[] => {
    const afterEndOf = places[number - 1];
    const within = number === 0 ? firstMealMinutes : nextMealMinutes;
    if (!within || !call) return [];
    const meal = blocks[startOf];
    const due = (number === 0 ? floorToMinute(call) : 0) + (within + graceMinutes) * MINUTE;
    return [
      {
        id: `meal/${number}`,
        kind: 'meal',
        name: meal ? blockTitle(meal) : number === 0 ? 'A meal' : 'Another meal',
        due,
        afterEndOf,
        startOf,
        price,
      },
    ];
  });
}

export function ageBandOf({ ageBands }: DeadlineRules, age: number): AgeBand | undefined {
  return sortBy(
    ageBands.filter(({ fromAge }) => fromAge <= age),
    ({ fromAge }) => fromAge,
  ).pop();
}

/** The end of a minor's time on site or their latest hour, whichever is first. With no age, only the latest hour is known. */
function minorsLimit(
  day: Day,
  { age, callTime, checkedInAt = callTime }: Booking,
  rules: DeadlineRules,
): number | undefined {
  const band = ageBandOf(rules, age ?? 0);
  if (!band) return undefined;
  // A child who comes early is on site from then. One who comes late gains nothing.
  const arrival = Math.min(floorToMinute(callTime), floorToMinute(checkedInAt));
  const { timeZone } = day.shoot;
  // The latest hour that ends the working day nearest to the call, so that a call after it is already too late.
  const opens = nextInstantAt(floorToMinute(callTime) - DAY + 3 * 60 * MINUTE, band.earliest, timeZone);
  const latest = floorToMinute(nextInstantAt(opens, band.latest, timeZone));
  return age === undefined
    ? latest
    : Math.min(latest, arrival + (band.onSiteMinutes + (rules.minorMealMinutes ?? 0)) * MINUTE);
}

function departures(day: Day, blocks: Block[], rules: DeadlineRules): Deadline[] {
  const watched = day.bookings.all().filter((booking) => !booking.absent && (booking.hardOut || isMinor(booking)));
  return watched.flatMap((booking) => {
    const { id, personName: name, blockIds, hardOut, checkedOutAt } = booking;
    const theirs = blocks.flatMap((block, place) => (blockIds?.includes(block.id) ? [place] : []));
    const leaving = {
      name,
      leftAt: checkedOutAt ? floorToMinute(checkedOutAt) : undefined,
      ...(theirs.length > 0 ? { endOf: theirs } : { startOf: blocks.length }),
    };
    const limit = isMinor(booking) ? minorsLimit(day, booking, rules) : undefined;
    const deadlines: Deadline[] = [];
    if (limit !== undefined) deadlines.push({ ...leaving, id: `minor/${id}`, kind: 'minor', due: limit });
    if (hardOut) deadlines.push({ ...leaving, id: `hard_out/${id}`, kind: 'hard_out', due: floorToMinute(hardOut) });
    return deadlines;
  });
}

function blockTimes(day: Day, block: Block, place: number): Deadline[] {
  const { id, fixed, mustEndBy, endsBySunset } = block;
  const name = blockTitle(block);
  const sunset = endsBySunset && daylight(day, placeOf(day, block)).sunset;
  const deadlines: Deadline[] = [];
  if (fixed)
    deadlines.push({ id: `fixed/${id}`, kind: 'fixed', name, due: floorToMinute(block.plannedStart), startOf: place });
  if (mustEndBy)
    deadlines.push({ id: `must_end/${id}`, kind: 'must_end', name, due: floorToMinute(mustEndBy), endOf: [place] });
  if (sunset) deadlines.push({ id: `light/${id}`, kind: 'light', name, due: sunset, endOf: [place] });
  return deadlines;
}

export function deadlinesOf(day: Day, nextDay?: Day): Deadline[] {
  const blocks = workBlocks(day);
  if (blocks.length === 0) return [];
  const rules = rulesOf(day);
  const { overtimeRate, overtimePeriodMinutes: periodMinutes, restMinutes } = rules;
  const startOf = blocks.length;
  const deadlines: Deadline[] = [
    ...meals(day, blocks, rules),
    ...departures(day, blocks, rules),
    ...blocks.flatMap((block, place) => blockTimes(day, block, place)),
    {
      id: 'wrap',
      kind: 'wrap',
      name: 'Wrap',
      due: floorToMinute(day.shoot.wrapTime),
      startOf,
      price: overtimeRate ? { amount: overtimeRate, periodMinutes } : undefined,
    },
  ];
  const nextCall = nextDay && generalCall(nextDay);
  if (nextCall && restMinutes)
    deadlines.push({
      id: 'rest',
      kind: 'rest',
      name: 'Rest',
      due: floorToMinute(nextCall) - restMinutes * MINUTE,
      startOf,
    });
  return deadlines;
}
