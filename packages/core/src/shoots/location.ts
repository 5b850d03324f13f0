import { z } from 'zod';
import type { Matcher } from '../records';
import { defineCollection } from '../records/collection';
import { Flag, Id, Name, Note, Phone, recordFields, ShortText } from '../records/fields';
import { fold, wellFormed } from '../text';
import { Pin, pinOf } from './pin';
import { readAddress } from './read-address';

export const LocationFields = z.object({
  name: Name,
  address: ShortText.optional(),
  ...Pin.partial().shape,
  onSiteContactName: Name.optional(),
  onSiteContactPhone: Phone.optional(),
  parking: ShortText.optional(),
  hospital: ShortText.optional(),
  notes: Note.optional().describe('Only staff read them. No callsheet prints them.'),
  formerHospital: ShortText.optional().describe('The hospital that it had before it moved. No callsheet prints it.'),
  lookUp: z
    .object({ address: ShortText, match: ShortText.optional() })
    .optional()
    .describe('The address that was searched for, and what was found. That pin goes when the address changes.'),
  exactPin: Flag.optional().describe('The pin came from a map link, so maps open at it and not at the address.'),
});
export type LocationFields = z.infer<typeof LocationFields>;

export const Location = LocationFields.extend({
  ...recordFields,
  /** The project's location, which it follows. */
  projectLocationId: Id.optional(),
  /** It came with a scene, and goes with the last one. */
  forScenes: z.literal(true).optional(),
  /** A release for it covers the whole project. */
  releasedInProject: z.literal(true).optional(),
});
export type Location = z.infer<typeof Location>;

export const NO_PIN = { lat: undefined, lng: undefined, lookUp: undefined, exactPin: undefined };

const SHORT_MAP_LINK = /^https:\/\/(?:maps\.app\.goo\.gl|goo\.gl\/maps|maps\.apple\/p|osm\.org\/go)\/\S+$/;

/** A link that opens the phone's map app, or a map in the browser. */
export function mapLink({ address = '', exactPin, ...place }: Partial<LocationFields>): string | undefined {
  const { words, link = '' } = readAddress(address);
  if (SHORT_MAP_LINK.test(link)) return link;
  const pin = pinOf(place);
  const query = pin && (exactPin || !address) ? `${pin.lat},${pin.lng}` : words || address || undefined;
  return query && `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(wellFormed(query))}`;
}

export function phoneLink(phone: string): string {
  return `tel:${phone.replace(/\s*(?:ext\.?|x)\s*(?=\d)/i, ',').replace(/[^\d+,]/g, '')}`;
}

export const locations = defineCollection({
  scope: 'shoot',
  noun: 'location',
  schema: Location,
  duplicated: { part: 'locations', fields: [...LocationFields.keyof().options, 'projectLocationId'] },
  shooterSees: Location.omit({ notes: true }).keyof().options,
});

/** Every production has a "House", so the name counts only where the addresses do not differ. */
export const SAME_PLACE: readonly Matcher<Pick<Location, 'name' | 'address'>>[] = [
  { key: ({ name, address = '' }) => fold(`${name} ${address}`) },
  { key: ({ name }) => fold(name), provided: (a, b) => !a.address || !b.address },
];
