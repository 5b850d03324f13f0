import { z } from 'zod';
import { ShortText } from '../records/fields';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Location } from '../shoots/location';
import { Pin, pinOf } from '../shoots/pin';
import { readAddress } from '../shoots/read-address';

export const FoundPlace = Pin.extend({ label: ShortText.describe('Its name and address.') });
export type FoundPlace = z.infer<typeof FoundPlace>;

const problem = z.string().optional().describe('Why nothing could be looked up.');

export const FoundPlaces = z.object({ places: z.array(FoundPlace), problem });
export type FoundPlaces = z.infer<typeof FoundPlaces>;

export const LookUpHosts = z.object({ places: z.string(), weather: z.string() });
export type LookUpHosts = z.infer<typeof LookUpHosts>;

export const DayLookUp = z.object({
  timeZone: z.string().optional().describe('The zone at the main location’s pin.'),
  services: LookUpHosts,
  problem,
});
export type DayLookUp = z.infer<typeof DayLookUp>;

/** What to search for, if it has no pin and has not been searched for. A link is never sent. */
export function addressToFind(location: Location): string | undefined {
  return pinOf(location) || location.lookUp ? undefined : readAddress(location.address ?? '').words;
}

/** The main one first. */
export function orderedLocations({ shoot, locations }: Day): Location[] {
  return sortBy(locations.all(), ({ id }) => Number(id !== shoot.mainLocationId), 'name');
}

/** A new location that is named after the first part of its address. */
export function locationAt(address: string): Pick<Location, 'name' | 'address'> {
  const [name] = readAddress(address).words?.split(/[,\n]/) ?? [];
  return { name: name?.trim().slice(0, 200) || 'Location', address };
}
