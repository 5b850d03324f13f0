import { sameValue, type Values } from '../actions/field-changes';
import { defined } from '../records/lists';
import { fold } from '../text';
import { type LocationFields, NO_PIN } from './location';
import { kilometresBetween, pinOf } from './pin';
import { readAddress } from './read-address';

/** A pin that moves less than this, such as to another gate, is still at the same place. */
const SAME_PLACE_KM = 1;

const lettersOf = ({ address = '' }: LocationFields): string => fold(address).replace(/[^\p{L}\p{N}]/gu, '');

/** A map link in the address becomes the pin. Typing another address must not leave people sent to the old pin. */
export function withPin<Place extends LocationFields>(after: Place, before?: Place): Place {
  const repinned = !sameValue(pinOf(before), pinOf(after));
  if (after.address !== before?.address) {
    const { pin, words = before?.address } = readAddress(after.address ?? '');
    if (pin) return { ...after, ...NO_PIN, ...pin, exactPin: true, address: words && readAddress(words).words };
    const isElsewhere = before?.address && (before.exactPin || !lettersOf(after).startsWith(lettersOf(before)));
    if (isElsewhere && !repinned) return { ...after, ...NO_PIN };
  }
  if (!before || !repinned) return after;
  return { ...after, exactPin: undefined, ...(sameValue(before.lookUp, after.lookUp) && { lookUp: undefined }) };
}

function mayHaveMoved(after: LocationFields, before: LocationFields): boolean {
  const [from, to] = [pinOf(before), pinOf(after)];
  if (from && to && !sameValue(from, to)) return kilometresBetween(from, to) > SAME_PLACE_KM;
  return before.address !== undefined && lettersOf(before) !== lettersOf(after);
}

/** A hospital is the nearest to one place. After a move it leaves the callsheet until someone confirms it again. */
export function withHospital<Place extends LocationFields>(after: Place, before: Place, isTyped: boolean): Place {
  if (!after.hospital) return after;
  return !isTyped && mayHaveMoved(after, before)
    ? { ...after, hospital: undefined, formerHospital: after.hospital }
    : { ...after, formerHospital: undefined };
}

export function relocated<Place extends LocationFields>(edit: { before: Place; after: Place; set: Values }): Place {
  return withHospital(withPin(edit.after, edit.before), edit.before, 'hospital' in edit.set);
}

/** A hospital that was chosen for one place must not land on the place that a colleague has since changed it to. */
export function placeOfHospital({ address, lat }: LocationFields, set: Values): Values {
  return set.hospital ? defined({ address, lat }) : {};
}
