import type { Booking } from '../check-in/booking';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { numberedTitle } from '../scenes/scene-line';
import type { Block } from '../schedule/block';
import { formatMinutes, minutesBetween, minutesLater } from '../time';
import { sendOf } from './personal-call';

export const USUAL_MAKE_UP_MINUTES = 60;

export function firstSceneOf(day: Day, { isTalent, blockIds = [] }: Booking): Block | undefined {
  const blocks = isTalent ? blockIds.flatMap((id) => day.blocks.get(id) ?? []) : [];
  return sortBy(
    blocks.filter(({ movedTo, actualStart }) => !movedTo || actualStart),
    'plannedStart',
  )[0];
}

/** Whether their call still follows the schedule. It stops once they may have been told it. */
export function callFollows(day: Day, { id, followsSchedule, checkedInAt, onSetTime }: Booking): boolean {
  const { status } = day.shoot;
  return (
    !!followsSchedule && !checkedInAt && !sendOf(day, id) && (status === 'planned' || (status === 'live' && !onSetTime))
  );
}

export function timesMovedBy(
  { callTime, pickUpTime, makeUpTime, onSetTime }: Booking,
  minutes: number,
): Partial<Booking> {
  return {
    callTime: minutesLater(callTime, minutes),
    pickUpTime: pickUpTime && minutesLater(pickUpTime, minutes),
    makeUpTime: makeUpTime && minutesLater(makeUpTime, minutes),
    onSetTime: onSetTime && minutesLater(onSetTime, minutes),
  };
}

export function lateCallWarning(day: Day, booking: Booking): string | undefined {
  const first = firstSceneOf(day, booking);
  if (!first || booking.checkedInAt || booking.callTime <= first.plannedStart) return undefined;
  return `This call is ${formatMinutes(minutesBetween(first.plannedStart, booking.callTime))} after ${numberedTitle(first)} starts.`;
}

/** A call that was sent stays, though their first scene has since moved to before they are due on set. */
export function isDueOnSetLate(day: Day, booking: Booking): boolean {
  const { followsSchedule, checkedInAt, callTime, onSetTime = callTime } = booking;
  const start = firstSceneOf(day, booking)?.plannedStart;
  return !!followsSchedule && !checkedInAt && !!start && callTime <= start && start < onSetTime;
}
