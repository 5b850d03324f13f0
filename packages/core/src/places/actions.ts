import { defineSystemAction } from '../actions';
import { IdOnly } from '../actions/define-action';
import { ShortText } from '../records/fields';
import { addressToFind, FoundPlace } from './look-ups';

export const recordLookUp = defineSystemAction({
  type: 'location.recordLookUp',
  args: IdOnly.extend({ address: ShortText, found: FoundPlace.optional() }),
  describe: (day, { id }) => `Find ${day.locations.get(id)?.name ?? 'a location'} on the map`,
  apply({ shoot, locations }, { id, address, found }) {
    const location = locations.get(id);
    // It may have been changed or pinned while the service answered.
    if (shoot.status === 'locked' || location?.address !== address || !addressToFind(location)) return;
    locations.update(id, {
      lat: found?.lat,
      lng: found?.lng,
      lookUp: { address, ...(found && { match: found.label }) },
    });
  },
});
