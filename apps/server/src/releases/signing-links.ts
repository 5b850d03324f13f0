import { linkExpiry, Refusal, type Release } from '@shootday/core';
import type { GuestLink } from '../links/guest';
import type { OpenedLink } from '../links/guest-links';
import { linkTo, openLink } from '../links/guest-links';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';

/** The QR code's path is short, to keep the code coarse. */
export const SIGNING_WAYS = {
  qr: { path: '/r', purpose: 'release qr', advice: 'Ask the crew to show you a new code.' },
  link: {
    path: '/sign',
    purpose: 'release link',
    advice: 'Reply to the mail that it came in, and ask for a new link.',
  },
};
export type SigningWay = keyof typeof SIGNING_WAYS;

/** The link that is mailed or texted. */
export function signingLink(opened: OpenedDay, { id, linkGeneration }: Release): GuestLink {
  return linkTo(opened, id, linkExpiry(opened.day.shoot), linkGeneration);
}

export type OpenedSigning = OpenedLink & { release: Release };

/** It spends nothing: only a completed signature does. */
export async function openSigning(services: Services, way: SigningWay, token: string): Promise<OpenedSigning> {
  const { advice } = SIGNING_WAYS[way];
  const { link, workspaceLog, workspace, day } = await openLink(services, SIGNING_WAYS[way], token);
  const release = day.releases.get(link.recordId);
  if (release && release.status !== 'pending')
    throw new Refusal(
      'expired',
      `It has been used for a signature. If that was yours, you are done. If not: ${advice}`,
    );
  const unbooked = release?.bookingId && !day.bookings.get(release.bookingId);
  if (!release || unbooked || (way === 'link' && link.generation !== release.linkGeneration))
    throw new Refusal('expired', advice);
  return { link, workspaceLog, workspace, day, release };
}
