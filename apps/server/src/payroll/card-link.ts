import {
  type Booking,
  DAY,
  type Day,
  deriveId,
  type Project,
  previousShootId,
  Refusal,
  reachOf,
  timeCardsOf,
} from '@shootday/core';
import type { OwnCard } from '@shootday/documents';
import { type GuestLink, openGuestLink, signGuestLink } from '../links/guest-links';
import { projectOf } from '../projects/project-of';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

const PURPOSE = 'time card';
const LIFETIME_MS = 30 * DAY;
const ADVICE = 'Ask the production to send your time card again.';

/** A link ends when the card's person or address changes, since the old one may be a stranger's. */
function generationOf(day: Day, booking: Booking): number {
  const { email, phone } = reachOf(day, booking);
  return Number.parseInt(deriveId(booking.personId ?? '', email ?? phone ?? '').slice(0, 6), 16);
}

export function cardUrl(services: Services, { workspaceId }: WorkspaceLog, day: Day, booking: Booking): string {
  const link = {
    workspaceId,
    shootId: day.shoot.id,
    recordId: booking.id,
    generation: generationOf(day, booking),
    expiresAt: services.clock() + LIFETIME_MS,
  };
  return `${services.publicUrl}/card/${signGuestLink(services, PURPOSE, link)}`;
}

export async function previousDay(
  workspaceLog: WorkspaceLog,
  project: Project | undefined,
  { shoot }: Day,
): Promise<Day | undefined> {
  const id = previousShootId(project, shoot.id);
  return id ? workspaceLog.day(id) : undefined;
}

export async function ownCard(
  workspaceLog: WorkspaceLog,
  shootId: string,
  bookingId: string,
): Promise<OwnCard | undefined> {
  const { settings } = await workspaceLog.workspace();
  const day = await workspaceLog.day(shootId);
  const project = await projectOf(workspaceLog, day);
  const card = timeCardsOf(day, project, await previousDay(workspaceLog, project, day)).find(
    ({ id }) => id === bookingId,
  );
  return card && { settings, day, card };
}

export async function openCard(services: Services, token: string): Promise<OwnCard & { link: GuestLink }> {
  const link = openGuestLink(services, PURPOSE, token, ADVICE);
  const own = await ownCard(await services.workspaceLogs.current(link.workspaceId), link.shootId, link.recordId);
  if (!own || generationOf(own.day, own.card.booking) !== link.generation) throw new Refusal('expired', ADVICE);
  return { ...own, link };
}
