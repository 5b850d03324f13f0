const place = (lat: number, lng: number, properties: object): object => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties: { countrycode: 'US', country: 'United States', state: 'California', city: 'Sampleton', ...properties },
});

function placesFor({ pathname, searchParams }: URL): object[] {
  const [lat, lng] = [Number(searchParams.get('lat')), Number(searchParams.get('lon'))];
  if (searchParams.get('osm_tag') === 'amenity:hospital')
    return ['Sample Eye Clinic', 'Example General Hospital', 'St Example’s Medical Center'].map((name, index) =>
      place(lat + 0.012 * (index + 1), lng, {
        name,
        osm_key: 'amenity',
        osm_value: 'hospital',
        housenumber: `${index + 1}00`,
        street: 'Sample Avenue',
      }),
    );
  if (pathname.endsWith('/reverse')) return [place(lat, lng, { housenumber: '1', street: 'Example Street' })];
  const [street = ''] = (searchParams.get('q') ?? '').split(',');
  return /nowhere/i.test(street)
    ? []
    : [
        place(34.0522, -118.2437, { street }),
        place(39.7392, -104.9903, { street, city: 'Exampleville', state: 'Colorado' }),
      ];
}

/** A reply in the form of Photon's. Every street but "Nowhere" is in two invented towns, and each pin has three hospitals. */
export function inventedPlaces(url: URL): object {
  return { type: 'FeatureCollection', features: placesFor(url) };
}
