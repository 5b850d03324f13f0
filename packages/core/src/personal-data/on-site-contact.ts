import { IDENTIFYING_FIELDS, ON_SITE_CONTACT_FIELDS } from '../people/identifiers';
import type { CollectionName } from '../records/model-types';
import type { PersonalRecord } from './personal-record';

export function holdsLocations(collection: CollectionName): boolean {
  return collection === 'locations' || collection === 'projectLocations' || collection === 'places';
}

/** A location's own name is not a person's. */
export function identifyingFieldsOf(collection: CollectionName): string[] {
  return holdsLocations(collection) ? ON_SITE_CONTACT_FIELDS : IDENTIFYING_FIELDS;
}

/** A location's present or earlier contact, or one in a held change. */
export function isOnSiteContact({ collection, part }: PersonalRecord): boolean {
  return part === 'onSiteContact' || holdsLocations(collection);
}

/** The JSON of a record, a revision or an action, without these details wherever they are an on-site contact's. */
export function withoutOnSiteContact(json: string, identifiers: readonly string[]): string {
  return JSON.stringify(JSON.parse(json), (field, value) =>
    ON_SITE_CONTACT_FIELDS.includes(field) && identifiers.includes(value) ? undefined : value,
  );
}
