import { z } from 'zod';
import { numberBetween } from '../records/fields';

export const Pin = z.object({ lat: numberBetween(-90, 90), lng: numberBetween(-180, 180) });
export type Pin = z.infer<typeof Pin>;

export function pinOf({ lat, lng }: Partial<Pin> = {}): Pin | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

const EARTH_RADIUS_KM = 6371;

export function kilometresBetween(from: Pin, to: Pin): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine(to.lat - from.lat) + across));
}
