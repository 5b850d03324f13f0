import type { Step } from '../actions/envelope';
import type { Booking } from '../check-in/booking';
import type { Day, Project } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { partsOf, scenesWith } from './casting';

/** Those of these people who are still expected or on set, and have nothing left to shoot on the day. */
export function noLongerNeeded(day: Day, personIds: readonly string[] = []): Booking[] {
  const blocks = day.blocks.all().filter((block) => isStillToShoot(day, block));
  return personIds
    .flatMap((personId) => day.bookings.where('personId', personId))
    .filter(
      ({ isTalent, checkedOutAt, absent, blockIds }) =>
        isTalent && !checkedOutAt && !absent && !blocks.some(({ id }) => blockIds?.includes(id)),
    );
}

/** Cast whose scenes are all on other days, or on none. */
export function castWithoutScenes(day: Day, project: Project): Booking[] {
  const hasScenes = ({ personId }: Booking): boolean =>
    partsOf(project, personId).some(({ id }) => scenesWith(project, id).length > 0);
  return day.bookings
    .where('isTalent', true)
    .filter((booking) => !booking.blockIds && !booking.checkedInAt && hasScenes(booking));
}

/** Someone on set is checked out. Anyone else is taken off the day. */
export function standDownSteps(bookings: readonly Booking[]): Step[] {
  return bookings.map(({ id, checkedInAt }) =>
    checkedInAt ? { type: 'booking.checkOut', args: { ids: [id] } } : { type: 'booking.remove', args: { id } },
  );
}
