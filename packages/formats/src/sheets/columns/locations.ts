import { LocationFields } from '@shootday/core';
import { coordinates, degrees } from '../number-cells';
import { phone, text } from '../text-cells';
import { ANY_NOTES, columnsOf, importOnly, NOTES, PHONE } from './shared';
import * as translations from './translations';

export const locations = columnsOf(LocationFields.shape, translations.LOCATIONS, {
  name: [
    'Name',
    text,
    'location, location name, set location, shoot location, shooting location, filming location, actual location, place, venue, venue name, site, spot, studio, set, title',
  ],
  address: [
    'Address',
    text,
    'street address, full address, street, address line, where',
    { like: /^(?!.*(mail|hospital|parking)).*address/ },
  ],
  addressStart: ['Start of address', text, 'address start', { importOnly }],
  addressLine: ['Address 2', text, 'address line 2, extended address, suite', { importOnly }],
  city: ['City', text, 'town, post town, locality, suburb, village, borough', { importOnly }],
  region: ['State', text, 'province, county, st', { importOnly }],
  postcode: ['Postcode', text, 'zip, zip code, postal code, eircode, pin code', { importOnly }],
  onSiteContactName: [
    'Contact',
    text,
    'contact name, on site contact, site contact, contact person, owner',
    { like: /^(?!.*(phone|mail|cell|tel|number|#)).*\b(contact|rep|manager|coordinator|owner)\b/ },
  ],
  onSiteContactPhone: ['Phone', phone, PHONE, { like: /^(?!.*(hospital|\ber\b|police)).*(phone|\bcell\b|mobile)/ }],
  parking: ['Parking', text, 'parking notes, crew parking', { keywords: ['parking'] }],
  hospital: [
    'Hospital',
    text,
    'nearest hospital, nearest a&e, a&e, emergency room',
    { like: /hospital|\ber\b|a ?& ?e/ },
  ],
  lat: ['Latitude', degrees, 'gps lat'],
  lng: ['Longitude', degrees, 'lon, long'],
  coordinates: [
    'Coordinates',
    coordinates,
    'coords, gps, gps coordinates, geolocation, lat/long, lat/lng, lat/lon, latitude/longitude',
    { importOnly },
  ],
  notes: ['Notes', text, NOTES, { like: ANY_NOTES }],
});
