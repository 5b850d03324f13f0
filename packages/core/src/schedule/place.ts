import type { Day } from '../records/scopes';
import type { Location } from '../shoots/location';
import type { Block } from './block';

export interface Contact {
  name?: string;
  phone?: string;
}

/** A block with no location is at the main one. A travel block with none is on the road. */
export function placeOf(day: Day, block: Block): Location | undefined {
  return (
    day.locations.get(block.locationId) ??
    (block.type === 'travel' ? undefined : day.locations.get(day.shoot.mainLocationId))
  );
}

/** A travel block never shows the main location's contact, even when it travels there. */
export function contactOf(day: Day, block: Block): Contact | undefined {
  const place = placeOf(day, block);
  if (!place || (block.type === 'travel' && place.id === day.shoot.mainLocationId)) return undefined;
  const { onSiteContactName: name, onSiteContactPhone: phone } = place;
  return name || phone ? { name, phone } : undefined;
}
