import zoneAt from '@photostructure/tz-lookup';
import {
  DayLookUp,
  type FoundPlace,
  FoundPlaces,
  Id,
  type Location,
  LookUpHosts,
  pinOf,
  Refusal,
  readAddress,
  STAFF,
} from '@shootday/core';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { type Asker, asProblem } from './ask-service';
import { lookUpDay } from './look-up-day';
import { addressesAt, findAddress, hospitalsNear } from './photon';

const notPinned = ({ name }: Location): Refusal =>
  new Refusal('blocked', `Give ${name} an address or a map link first.`);

async function matchesOf(asker: Asker, location: Location): Promise<FoundPlace[]> {
  const [{ words }, pin] = [readAddress(location.address ?? ''), pinOf(location)];
  if (words) return findAddress(asker, words);
  if (pin) return addressesAt(asker, pin);
  throw notPinned(location);
}

async function hospitalsOf(asker: Asker, location: Location): Promise<FoundPlace[]> {
  const pin = pinOf(location);
  if (!pin) throw notPinned(location);
  return hospitalsNear(asker, pin);
}

const LISTS = [
  ['matches', 'Places that a location’s address may mean, or with no address, those at its pin', matchesOf],
  ['hospitals', 'The hospitals nearest to a location', hospitalsOf],
] as const;

export function placeRoutes(app: App, services: Services): void {
  const config = { access: STAFF };
  const { placesUrl, weatherUrl } = services.lookUps;
  const hosts = { places: new URL(placesUrl).hostname, weather: new URL(weatherUrl).hostname };

  app.get(
    '/look-ups',
    { config, schema: { summary: 'The hosts that look-ups go to', response: { 200: LookUpHosts } } },
    async () => hosts,
  );

  app.post(
    '/shoots/:id/look-ups',
    {
      config,
      schema: {
        summary: 'Pins the day’s addresses, and fetches its weather',
        params: IdParams,
        response: { 200: DayLookUp },
      },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const problem = await lookUpDay({ services, workspaceLog }, params.id);
      const { shoot, locations } = await workspaceLog.day(params.id);
      const pin = pinOf(locations.get(shoot.mainLocationId));
      return { problem, services: hosts, timeZone: pin && zoneAt(pin.lat, pin.lng) };
    },
  );

  for (const [name, summary, find] of LISTS)
    app.get(
      `/shoots/:id/locations/:locationId/${name}`,
      { config, schema: { summary, params: IdParams.extend({ locationId: Id }), response: { 200: FoundPlaces } } },
      async ({ caller: { workspaceLog }, params }): Promise<FoundPlaces> => {
        const location = (await workspaceLog.day(params.id)).locations.get(params.locationId);
        if (!location) throw new Refusal('not_found', 'That location is not there. It may have been removed.');
        return find({ services, workspaceLog }, location).then(
          (found) => ({ places: found }),
          (error) => ({ places: [], problem: asProblem(error) }),
        );
      },
    );
}
