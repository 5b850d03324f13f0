import { FoundPlace, kilometresBetween, type Pin, sortBy } from '@shootday/core';
import { z } from 'zod';
import { type Asker, askService } from './ask-service';

const MAX_LISTED = 5;
const HOSPITAL_RADIUS_KM = 100;
const NUMBER_FIRST = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'FR', 'ZA', 'IN'];

const part = z.string().optional();
const Feature = z.object({
  geometry: z.object({ coordinates: z.array(z.number()) }),
  properties: z.object({
    name: part,
    housenumber: part,
    street: part,
    city: part,
    state: part,
    country: part,
    countrycode: part,
  }),
});
type Properties = z.infer<typeof Feature>['properties'];

function streetOf({ housenumber, street, countrycode = '' }: Properties): string {
  return (NUMBER_FIRST.includes(countrycode) ? [housenumber, street] : [street, housenumber]).filter(Boolean).join(' ');
}

const nearby = (place: Properties): unknown[] => [place.name, streetOf(place), place.city];
const anywhere = (place: Properties): unknown[] => [...nearby(place), place.state, place.country];

async function ask(
  asker: Asker,
  path: 'api' | 'reverse',
  searchParams: Record<string, string | number>,
  partsOf: (place: Properties) => unknown[],
): Promise<FoundPlace[]> {
  const url = `${asker.services.lookUps.placesUrl}/${path}`;
  const schema = z.object({ features: z.array(Feature) });
  const { body } = await askService(asker, { service: 'The map service', url, searchParams, schema });
  const places = body.features.flatMap(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    const label = [...new Set(partsOf(properties))].filter(Boolean).join(', ');
    return (label && FoundPlace.safeParse({ lat, lng, label }).data) || [];
  });
  return places.filter((place, index) => places.findIndex(({ label }) => label === place.label) === index);
}

export function findAddress(asker: Asker, address: string): Promise<FoundPlace[]> {
  return ask(asker, 'api', { q: address.replace(/\s*\n\s*/g, ', '), limit: MAX_LISTED }, anywhere);
}

export function addressesAt(asker: Asker, { lat, lng }: Pin): Promise<FoundPlace[]> {
  return ask(asker, 'reverse', { lat, lon: lng, limit: MAX_LISTED }, nearby);
}

/** The nearest first. A hospital is often mapped as several buildings, so more are asked for than are listed. */
export async function hospitalsNear(asker: Asker, pin: Pin): Promise<FoundPlace[]> {
  const search = {
    lat: pin.lat,
    lon: pin.lng,
    radius: HOSPITAL_RADIUS_KM,
    limit: 3 * MAX_LISTED,
    osm_tag: 'amenity:hospital',
  };
  const named = await ask(asker, 'reverse', search, (place) => (place.name ? nearby(place) : []));
  return sortBy(named, (place) => kilometresBetween(pin, place)).slice(0, MAX_LISTED);
}
