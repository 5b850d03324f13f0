import { z } from 'zod';
import { type Booking, isMinor } from '../check-in/booking';
import { Id, Instant, Name, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';
import type { Day } from '../records/scopes';

/** When and where one person is wanted. */
export const Call = z.object({
  callTime: Instant,
  makeUpTime: Instant.optional(),
  onSetTime: Instant.optional(),
  wrapTime: Instant,
  locationId: Id.optional(),
  place: Name.optional(),
  address: ShortText.optional(),
});
export type Call = z.infer<typeof Call>;

export function callOf(day: Day, { callTime, makeUpTime, onSetTime, locationId }: Booking): Call {
  const location = day.locations.get(locationId ?? day.shoot.mainLocationId);
  return {
    callTime,
    wrapTime: day.shoot.wrapTime,
    ...(makeUpTime && { makeUpTime }),
    ...(onSetTime && { onSetTime }),
    ...(location && { locationId: location.id, place: location.name }),
    ...(location?.address && { address: location.address }),
  };
}

const timeAndPlace = ({ callTime, locationId, address }: Call): string =>
  JSON.stringify([callTime, locationId, address]);

/** A confirmation is of a time and a place, and stands for as long as they do. */
export function sameTimeAndPlace(a: Call, b: Call): boolean {
  return timeAndPlace(a) === timeAndPlace(b);
}

/** Names the time and place that a person saw, so that their answer cannot land on another. */
export function callKey(call: Call): string {
  return deriveId(timeAndPlace(call));
}

/** How to reach someone. A minor is reached through their guardian, who may be booked too. */
export function reachOf(day: Day, booking: Booking): Pick<Booking, 'email' | 'phone'> {
  if (!isMinor(booking)) return booking;
  const { guardianName = '', guardianEmail, guardianPhone } = booking;
  const namesakes = day.bookings.where('personName', guardianName).filter((other) => !isMinor(other));
  const guardian = namesakes.length === 1 ? namesakes[0] : undefined;
  return { email: guardianEmail ?? guardian?.email, phone: guardianPhone ?? guardian?.phone };
}
