import { lunchCount } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { groupBy, sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { type Block, blockTitle } from '../schedule/block';
import { generalCall } from '../schedule/day-time';
import { pastSlot } from '../schedule/forecast';
import { workBlocks } from '../schedule/running-order';
import { floorToMinute, MINUTE, minutesLater, toMs } from '../time';
import type { Deadline } from './deadline';
import { endOfDay, type Progress, startOfBlock } from './moments';
import type { DeadlineRules } from './rules';

const EARLY_CALL_MINUTES = 60;

/** Called more than an hour before the crew, so that their first meal is due from their own call. */
export function hasEarlyCall(day: Day): (booking: Booking) => boolean {
  const call = generalCall(day);
  const early = call ? minutesLater(call, -EARLY_CALL_MINUTES) : '';
  return ({ callTime }) => callTime < early;
}

/** A meal that is still to come can move, and with it the time by which the next is due. */
function dueAfter({ day, remaining }: Progress, meal: Block, allowed: number): Pick<Deadline, 'due' | 'afterEndOf'> {
  return remaining.includes(meal)
    ? { due: allowed, afterEndOf: remaining.indexOf(meal) }
    : { due: pastSlot(day, meal).end + allowed };
}

/** Each meal is due within its time of the call or of the meal before. Where none is planned, the day must end by then. */
export function mealDeadlines(progress: Progress, rules: DeadlineRules): Deadline[] {
  const { day, remaining } = progress;
  const { firstMealMinutes, nextMealMinutes, graceMinutes = 0, mealRate, mealHeads = lunchCount(day) } = rules;
  const call = generalCall(day);
  const priceFor = (heads: number): Deadline['price'] =>
    mealRate ? { amount: mealRate * Math.max(0, heads), periodMinutes: rules.mealPeriodMinutes } : undefined;
  const inTurn = [...workBlocks(day).filter((block) => !remaining.includes(block)), ...remaining];
  const meals = inTurn.filter(({ type }) => type === 'lunch');

  return [...meals, undefined].flatMap((meal, number): Deadline[] => {
    const previous = meals[number - 1];
    const within = previous ? nextMealMinutes : firstMealMinutes;
    if (!within || !call) return [];
    const allowed = (within + graceMinutes) * MINUTE;
    const deadline = {
      id: `meal/${number}`,
      kind: 'meal' as const,
      name: meal ? blockTitle(meal) : previous ? 'Another meal' : 'A meal',
      ...(meal ? startOfBlock(progress, meal) : endOfDay(progress)),
      unplanned: !meal,
      awaits: meal && !meal.actualStart ? { blockId: meal.id } : undefined,
    };
    if (previous) return [{ ...deadline, ...dueAfter(progress, previous, allowed), price: priceFor(mealHeads) }];

    const hungry = ({ absent, hadBreakfast, callTime, checkedOutAt }: Booking): boolean =>
      !absent && !hadBreakfast && !(checkedOutAt && toMs(checkedOutAt) <= toMs(callTime) + allowed);
    const early = sortBy(day.bookings.all().filter(hasEarlyCall(day)).filter(hungry), 'order');
    const ownCalls = [...groupBy(early, ({ callTime }) => floorToMinute(callTime))].map(([ownCall, people]) => ({
      ...deadline,
      id: `${deadline.id}/${ownCall}`,
      people,
      due: ownCall + allowed,
      price: priceFor(people.length),
    }));
    return [
      ...ownCalls,
      { ...deadline, due: floorToMinute(call) + allowed, price: priceFor(mealHeads - early.length) },
    ];
  });
}
