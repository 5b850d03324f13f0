import { z } from 'zod';
import { CalendarDate, Id, Name, TimeZone } from '../records/fields';
import { Release } from './release';

export const MAX_RELEASES_FOUND = 200;

export const FoundReleases = z.object({
  total: z.int(),
  found: z.array(
    z.object({
      release: Release.omit({ terms: true }),
      shoot: z.object({
        id: Id,
        title: Name,
        date: CalendarDate,
        timeZone: TimeZone,
        removed: z.literal(true).optional(),
      }),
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
