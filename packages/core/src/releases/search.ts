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
export function releaseText(release: Partial<Release>): string {
  const { signerName, signerContact, guardianName, guardianContact, invitedEmail, invitedPhone, description, address } =
    release;
  return [
    signerName,
    signerContact,
    guardianName,
    guardianContact,
    invitedEmail,
    invitedPhone,
    description,
    address,
  ].join(' ');
}
