import { type Day, linkExpiry, Refusal, type Release, type Shoot, type Workspace } from '@shootday/core';
import { type GuestLink, openGuestLink, signGuestLink } from '../links/guest-links';
import { shortLink } from '../links/short-links';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

/** The QR code's path is short, to keep the code coarse. */
export const SIGNING_WAYS = {
  qr: { path: '/r', advice: 'Ask the crew to show you a new code.' },
  link: { path: '/sign', advice: 'Reply to the mail that it came in, and ask for a new link.' },
};
export type SigningWay = keyof typeof SIGNING_WAYS;

export function signingUrl(services: Services, way: SigningWay, link: GuestLink): string {
  return `${services.publicUrl}${SIGNING_WAYS[way].path}/${signGuestLink(services, `release ${way}`, link)}`;
}

export function shortSigningUrl(
  services: Services,
  { workspaceId }: WorkspaceLog,
  shoot: Shoot,
  { id: recordId, linkGeneration: generation = 0 }: Release,
): Promise<string> {
  const link = { workspaceId, shootId: shoot.id, recordId, generation, expiresAt: linkExpiry(shoot) };
  return shortLink(services, { ...link, path: SIGNING_WAYS.link.path, purpose: 'release link' });
}

export interface OpenedSigning {
  link: GuestLink;
  workspaceLog: WorkspaceLog;
  workspace: Workspace;
  day: Day;
  release: Release;
}

/** It spends nothing: only a completed signature does. */
export async function openSigning(services: Services, way: SigningWay, token: string): Promise<OpenedSigning> {
  const { advice } = SIGNING_WAYS[way];
  const link = openGuestLink(services, `release ${way}`, token, advice);
  const workspaceLog = await services.workspaceLogs.current(link.workspaceId);
  const workspace = await workspaceLog.workspace();
  const day = await workspaceLog.day(link.shootId);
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
