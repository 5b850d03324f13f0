import {
  addressKeyOf,
  DAY,
  type Day,
  type Project,
  previousShootId,
  Refusal,
  type TimeCard,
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

const generationOf = (card: TimeCard): number => Number.parseInt(addressKeyOf(card).slice(0, 6), 16);

export function cardUrl(services: Services, { workspaceId }: WorkspaceLog, day: Day, card: TimeCard): string {
  const link = {
    workspaceId,
    shootId: day.shoot.id,
    recordId: card.id,
    generation: generationOf(card),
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
  if (!own || generationOf(own.card) !== link.generation) throw new Refusal('expired', ADVICE);
  return { ...own, link };
}
