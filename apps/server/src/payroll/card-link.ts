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
import type { LinkKind, OpenedLink } from '../links/guest-links';
import { guestUrl, linkTo, openLink } from '../links/guest-links';
import { projectOf } from '../projects/project-of';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import type { WorkspaceLog } from '../sync/workspace-log';

const LIFETIME_MS = 30 * DAY;
const CARD: LinkKind = {
  path: '/card',
  purpose: 'time card',
  advice: 'Ask the production to send your time card again.',
};

const generationOf = (card: TimeCard): number => Number.parseInt(addressKeyOf(card).slice(0, 6), 16);

export function cardUrl(services: Services, opened: OpenedDay, card: TimeCard): string {
  return guestUrl(services, CARD, linkTo(opened, card.id, services.clock() + LIFETIME_MS, generationOf(card)));
}

export async function previousDay(
  workspaceLog: WorkspaceLog,
  project: Project | undefined,
  { shoot }: Day,
): Promise<Day | undefined> {
  const id = previousShootId(project, shoot.id);
  return id ? workspaceLog.day(id) : undefined;
}

export async function ownCard({ workspaceLog, workspace, day }: OpenedDay, id: string): Promise<OwnCard | undefined> {
  const project = await projectOf(workspaceLog, day);
  const cards = timeCardsOf(day, project, await previousDay(workspaceLog, project, day));
  const card = cards.find((each) => each.id === id);
  return card && { settings: workspace.settings, day, card };
}

export async function openCard(services: Services, token: string): Promise<OwnCard & OpenedLink> {
  const opened = await openLink(services, CARD, token);
  const own = await ownCard(opened, opened.link.recordId);
  if (!own || generationOf(own.card) !== opened.link.generation) throw new Refusal('expired', CARD.advice);
  return { ...opened, ...own };
}
