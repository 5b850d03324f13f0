import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Name, numberBetween, Phone, recordFields, ShortText } from '../records/fields';
import { wellFormed } from '../text';

export const LocationFields = z.object({
  name: Name,
  address: ShortText.optional(),
  lat: numberBetween(-90, 90).optional(),
  lng: numberBetween(-180, 180).optional(),
  onSiteContactName: Name.optional(),
  onSiteContactPhone: Phone.optional(),
  parking: ShortText.optional(),
  hospital: ShortText.optional(),
});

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

/** A link that opens the phone's map app, or a map in the browser. */
export function mapLink({ address, lat, lng }: Location): string | undefined {
  const query = address || (lat !== undefined && lng !== undefined ? `${lat},${lng}` : undefined);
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
  shooterSees: 'all',
});
