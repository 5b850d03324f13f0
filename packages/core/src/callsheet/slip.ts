import type { Booking } from '../check-in/booking';
import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { forecast } from '../schedule/forecast';
import { slipOf } from '../schedule/projection';
import { toMs } from '../time';

const WORTH_A_MAIL_MINUTES = 15;

/** Those whose call is still ahead and who have not come early, the soonest first. */
export function notYetIn(day: Day, now: number): Booking[] {
  const expected = day.bookings.all().filter((booking) => !booking.checkedInAt && !booking.absent);
  return sortBy(
    expected.filter(({ callTime }) => toMs(callTime) > now),
    'callTime',
  );
}

export interface SlipOffer {
  bookingIds: string[];
  minutes: number;
}

/** People who would arrive only to wait, because their part of the day has slipped. It changes nothing by itself. */
export function slipOffer(day: Day, now: number): SlipOffer | undefined {
  if (day.shoot.status !== 'live' || day.shoot.calledOff) return undefined;
  const slots = forecast(day, now).slots.filter(({ block }) => block.type !== 'wrap');
  const waits = notYetIn(day, now).flatMap(({ id, blockIds, callTime }) => {
    const first =
      slots.find(({ block }) => blockIds?.includes(block.id)) ??
      slots.find(({ block }) => block.plannedStart >= callTime);
    const moved = sum(day.callMoves.all(), (move) => (move.bookingIds.includes(id) ? move.minutes : 0));
    const minutes = first ? Math.floor((slipOf(first) - moved) / 5) * 5 : 0;
    return minutes >= WORTH_A_MAIL_MINUTES ? [{ id, minutes }] : [];
  });
  const minutes = waits[0]?.minutes;
  if (minutes === undefined) return undefined;
  return { minutes, bookingIds: waits.filter((wait) => wait.minutes >= minutes).map(({ id }) => id) };
}
