import { type Booking, isMinor } from '../check-in/booking';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { type Block, blockTitle } from '../schedule/block';
import { generalCall } from '../schedule/day-time';
import { daylight } from '../schedule/daylight';
import { placeOf } from '../schedule/place';
import { workBlocks } from '../schedule/running-order';
import type { Moment } from '../time';
import { DAY, floorToMinute, MINUTE, nextInstantAt } from '../time';
import type { Deadline } from './deadline';
import { mealDeadlines } from './meals';
import { endOfBlocks, endOfDay, type Progress, startOfBlock } from './moments';
import { rulesOf } from './presets';
import type { AgeBand, DeadlineRules } from './rules';

export function ageBandOf({ ageBands }: Pick<DeadlineRules, 'ageBands'>, age: number): AgeBand | undefined {
  return sortBy(
    ageBands.filter(({ fromAge }) => fromAge <= age),
    'fromAge',
  ).pop();
}

/** The end of a minor's time on site or their latest hour, whichever is first. With no age, only the latest hour is known. */
export function minorsLimit(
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

function about(kind: Deadline['kind'], recordId: string, due: Moment): Pick<Deadline, 'id' | 'kind' | 'due'> {
  return { id: `${kind}/${recordId}`, kind, due: floorToMinute(due) };
}

function departures(progress: Progress, booking: Booking, rules: DeadlineRules): Deadline[] {
  const { day, minute } = progress;
  const { id, personName: name, blockIds, hardOut, checkedInAt, checkedOutAt } = booking;
  const theirs = workBlocks(day).filter((block) => blockIds?.includes(block.id));
  const left = checkedOutAt ? { notBefore: floorToMinute(checkedOutAt), recorded: true } : undefined;
  const finish = left ?? (theirs.length > 0 ? endOfBlocks(progress, theirs) : endOfDay(progress));
  const limit = isMinor(booking) ? minorsLimit(day, booking, rules) : undefined;

  const deadlines: Deadline[] = [];
  if (limit !== undefined && (finish || checkedInAt)) {
    // Once the day is locked, nobody knows how long they stayed.
    const onTheClock = checkedInAt && day.shoot.status === 'live' ? { notBefore: minute } : undefined;
    const leaving = left ?? { ...finish, ...onTheClock, recorded: false, awaits: { bookingId: id } };
    deadlines.push({ ...leaving, ...about('minor', id, limit), name, people: [booking] });
  }
  if (hardOut && finish) deadlines.push({ ...finish, ...about('hard_out', id, hardOut), name, people: [booking] });
  return deadlines;
}

function blockTimes(progress: Progress, block: Block): Deadline[] {
  const { day } = progress;
  const { id, fixed, plannedStart, mustEndBy, endsBySunset } = block;
  const name = blockTitle(block);
  const sunset = endsBySunset && daylight(day, placeOf(day, block)).sunset;
  const end = (mustEndBy || sunset) && endOfBlocks(progress, [block]);
  const start = fixed && startOfBlock(progress, block);
  const deadlines: Deadline[] = [];
  if (start) deadlines.push({ ...start, ...about('fixed', id, plannedStart), name });
  if (end && mustEndBy) deadlines.push({ ...end, ...about('must_end', id, mustEndBy), name });
  if (end && sunset) deadlines.push({ ...end, ...about('light', id, sunset), name });
  return deadlines;
}

export function deadlinesOf(progress: Progress, nextDay?: Day): Deadline[] {
  const { day } = progress;
  const blocks = workBlocks(day);
  if (blocks.length === 0) return [];
  const rules = rulesOf(day);
  const { overtimeRate, overtimePeriodMinutes: periodMinutes, restMinutes } = rules;
  const end = endOfDay(progress);
  const watched = day.bookings.all().filter((booking) => !booking.absent && (booking.hardOut || isMinor(booking)));
  const deadlines: Deadline[] = [
    ...mealDeadlines(progress, rules),
    ...watched.flatMap((booking) => departures(progress, booking, rules)),
    ...blocks.flatMap((block) => blockTimes(progress, block)),
    {
      ...end,
      id: 'wrap',
      kind: 'wrap',
      name: 'Wrap',
      due: floorToMinute(day.shoot.wrapTime),
      price: overtimeRate ? { amount: overtimeRate, periodMinutes } : undefined,
    },
  ];
  const nextCall = nextDay && generalCall(nextDay);
  if (nextCall && restMinutes)
    deadlines.push({
      ...end,
      id: 'rest',
      kind: 'rest',
      name: 'Rest',
      due: floorToMinute(nextCall) - restMinutes * MINUTE,
    });
  return deadlines;
}
