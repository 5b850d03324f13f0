import type { AnyRecord } from '../records/fields';
import { deriveId } from '../records/ids';
import { defineUpgrade } from './upgrade';

// Who checked a person in was not stored.
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** A check-in and a shot's tick each become a record of their own. */
export const checkInsAndTicks = defineUpgrade({
  name: 'check-ins and ticks',
  scope: 'shoot',
  collections: ['shoots', 'bookings', 'checkIns', 'shots', 'takes', 'ticks'],
  records({ shoots: [shoot], bookings, checkIns, shots, takes, ticks }) {
    const known = new Set([...checkIns.map(({ bookingId }) => bookingId), ...ticks.map(({ shotId }) => shotId)]);
    const approved = new Set(takes.filter((take) => take.approved).map(({ shotId }) => shotId));
    const hadShots = (memberId: unknown): boolean =>
      Array.isArray(shoot?.shooterIds) && shoot.shooterIds.includes(memberId);
    const checkInOf = ({ id, checkedInAt: at }: AnyRecord): AnyRecord[] =>
      at && !known.has(id) ? [{ id: deriveId(id, 'check-in'), bookingId: id, at, by: NOBODY }] : [];
    function tickOf({ id, doneAt: at, doneBy: by = NOBODY }: AnyRecord): AnyRecord[] {
      if (!at || known.has(id)) return [];
      // Without a shooter, the credit goes by the role of the one who ticked.
      const shooterId = hadShots(by) ? { shooterId: by } : {};
      return [
        { id: deriveId(id, 'tick'), shotId: id, at, by, ...shooterId, ...(approved.has(id) && { byApproval: true }) },
      ];
    }
    return {
      bookings: bookings.map(({ checkInCancelledAt, ...booking }) =>
        booking.absent ? { ...booking, markedAbsent: true } : booking,
      ),
      checkIns: [...checkIns, ...bookings.flatMap(checkInOf)],
      ticks: [...ticks, ...shots.flatMap(tickOf)],
    };
  },
});
