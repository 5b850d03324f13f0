import type { ArgsOf } from '../actions/step';
import type { WorkspaceSettings } from '../members/workspace';
import type { Day } from '../records/scopes';
import type { Location } from '../shoots/location';
import { kilometresBetween, pinOf } from '../shoots/pin';
import { readAddress } from '../shoots/read-address';
import { formatMinutes, isTimeZone, MINUTE, offsetAt, toMs } from '../time';
import type { FoundPlace, LookUpHosts } from './look-ups';

export const PLACES_TEXT = {
  offer: 'Shootday can find each address on the map, list the nearest hospitals and fetch the forecast.',
  whatIsSent: ({ places, weather }: LookUpHosts): string =>
    `Locations’ addresses and pins are sent to ${places}${places === weather ? '' : `, and pins to ${weather}`}, with this server’s web address. No people, dates or titles are sent.`,
  turnOn: 'Turn on look-ups',
  askOwner: 'The workspace’s owner can turn this on, here or in Settings.',
  address: 'Address or map link',
  findHospitals: 'Find hospitals nearby',
  checkHospital: 'The map does not say which of these take emergencies. Ring one or check its site, then confirm it.',
  confirmHospital: 'It takes emergencies',
  formerHospital: (hospital: string): string =>
    `This location has changed, so its hospital is off the callsheet. It was ${hospital}.`,
  keepHospital: 'It is still the nearest',
  noHospitals: 'The map has no hospital nearby. Type the nearest one.',
  chooseMatch: 'Choose the right one, or paste a map link as the address.',
  useMatch: 'Use this one',
  noMatches: 'The map has no match. Paste a map link as the address instead.',
  credit: 'Places © OpenStreetMap contributors',
} as const;

const KILOMETRES_A_MILE = 1.609344;

/** Kilometres, or kilometres an hour, in the unit that the workspace's country uses on its roads. */
export function inRoadUnits({ country }: WorkspaceSettings, kilometres: number): { figure: number; miles: boolean } {
  const miles = country === 'US' || country === 'GB';
  return { miles, figure: miles ? kilometres / KILOMETRES_A_MILE : kilometres };
}

export function distanceText(settings: WorkspaceSettings, location: Location, place: FoundPlace): string {
  const { figure, miles } = inRoadUnits(settings, kilometresBetween(pinOf(location) ?? place, place));
  return `${figure.toFixed(1)} ${miles ? 'miles' : 'km'} in a straight line`;
}

/** Where its pin came from, or why it has none. */
export function pinText(location: Location): string {
  const { address, lookUp, exactPin } = location;
  if (pinOf(location))
    return lookUp?.match ? `Found as ${lookUp.match}.` : exactPin ? 'Pinned from a map link.' : 'It is on the map.';
  if (lookUp) return 'The map does not have this address. Add the town, or paste a map link.';
  if (address && !readAddress(address).words)
    return 'This link holds no pin. Open it, then paste the long link from the address bar.';
  return 'Not on the map yet, so it has no sunrise or forecast.';
}

/** What the button that lists other places says: they are addresses for a pin, or pins for an address. */
export function matchesLabel(location: Location): string {
  return location.address ? 'Wrong place?' : 'Find its address';
}

export function chooseMatch({ id, address }: Location, { label, lat, lng }: FoundPlace): ArgsOf<'location.edit'> {
  return { id, set: address ? { lat, lng, lookUp: { address, match: label } } : { address: label } };
}

export const zoneName = (timeZone: string): string => `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;

/** It is only offered, since an address may have been found in the wrong town. */
export function zoneOffer(
  { shoot, locations }: Day,
  timeZone: string | undefined,
): { text: string; label: string; args: ArgsOf<'shoot.edit'> } | undefined {
  const main = locations.get(shoot.mainLocationId);
  if (!main || !timeZone || !isTimeZone(timeZone) || shoot.status !== 'planned') return undefined;
  const ahead = (offsetAt(toMs(shoot.wrapTime), timeZone) - offsetAt(toMs(shoot.wrapTime), shoot.timeZone)) / MINUTE;
  if (ahead === 0) return undefined;
  return {
    text: `${main.name} is ${formatMinutes(Math.abs(ahead))} ${ahead > 0 ? 'ahead of' : 'behind'} this shoot’s ${zoneName(shoot.timeZone)}. Switching keeps every call at the time that you typed.`,
    label: `Switch to ${zoneName(timeZone)}`,
    args: { id: shoot.id, set: { timeZone } },
  };
}
