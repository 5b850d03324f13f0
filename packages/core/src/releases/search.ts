import { z } from 'zod';
import { Shoot } from '../shoots';
import { Release } from './release';

export const MAX_RELEASES_FOUND = 200;

export const FoundReleases = z.object({
  total: z.int(),
  found: z.array(
    z.object({
      release: Release.omit({ terms: true }),
      shoot: Shoot.pick({ id: true, title: true, date: true, timeZone: true, removed: true }),
    }),
  ),
});
export type FoundReleases = z.infer<typeof FoundReleases>;

/** What a release is found by. */
export const RELEASE_SEARCH_FIELDS = [
  'signerName',
  'signerContact',
  'guardianName',
  'guardianContact',
  'invitedEmail',
  'invitedPhone',
  'description',
  'address',
] as const;

export function releaseText(release: Partial<Release>): string {
  return RELEASE_SEARCH_FIELDS.map((field) => release[field]).join(' ');
}
