import { z } from 'zod';
import { Id, Instant, Name, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';

/** When and where one person is wanted. */
export const Call = z.object({
  callTime: Instant,
  pickUpTime: Instant.optional(),
  makeUpTime: Instant.optional(),
  onSetTime: Instant.optional(),
  wrapTime: Instant,
  locationId: Id.optional(),
  place: Name.optional(),
  address: ShortText.optional(),
  /** They are not to come for it. */
  off: z.literal(true).optional(),
});
export type Call = z.infer<typeof Call>;

// Without an address, the name is all that tells people where to go.
const timeAndPlace = ({ callTime, locationId, place, address, off }: Call): string =>
  JSON.stringify([callTime, locationId, address ?? place, off]);

/** A confirmation is of a time and a place, and stands for as long as they do. */
export function sameTimeAndPlace(a: Call, b: Call): boolean {
  return timeAndPlace(a) === timeAndPlace(b);
}

/** Names the time and place that a person saw, so that their answer cannot land on another. */
export function callKey(call: Call): string {
  return deriveId(timeAndPlace(call));
}
