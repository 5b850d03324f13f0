import { ClientAnswer, DAY, isOverage, PDF, REFUSAL_STATUS, Refusal, step, toIso, validate } from '@shootday/core';
import { type Overage, overagePage } from '@shootday/documents';
import { z } from 'zod';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import type { GuestLink } from '../links/guest';
import { guestOf, originOf } from '../links/guest';
import type { LinkKind, OpenedLink } from '../links/guest-links';
import { guestUrl, linkTo, openLink } from '../links/guest-links';
import { countUse, type Limit } from '../members/limits';
import { projectOf } from '../projects/project-of';
import type { App, Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';

const OVERAGE: LinkKind = { path: '/o', purpose: 'overage', advice: 'Ask the producer for a new link.' };
const LIFETIME_MS = 14 * DAY;
const USES: Limit = { name: 'overage uses', max: 30, minutes: 10, message: 'That was too many tries.' };

export function overageLink(services: Services, opened: OpenedDay, id: string): { url: string; expiresAt: string } {
  const link = linkTo(opened, id, services.clock() + LIFETIME_MS);
  return { url: guestUrl(services, OVERAGE, link), expiresAt: toIso(link.expiresAt) };
}

async function open(
  services: Services,
  token: string,
): Promise<Overage & OpenedLink & { path: string; held: boolean }> {
  const opened = await openLink(services, OVERAGE, token);
  const { link, workspaceLog, day } = opened;
  const change = day.budgetChanges.get(link.recordId);
  if (!change || !isOverage(day, change))
    throw new Refusal('expired', 'The production has withdrawn this item. You need do nothing.');
  const held = day.heldActions.where('status', 'held').some(({ actor }) => actor.id === change.id);
  const path = `/o/${encodeURIComponent(token)}`;
  return { ...opened, project: await projectOf(workspaceLog, day), change, held, path };
}

export function overageRoutes(app: App, services: Services): void {
  const config = { access: 'link', page: true } as const;
  const count = (link: GuestLink): Promise<void> => countUse(services, USES, `${link.workspaceId}/${link.recordId}`);

  app.get(
    '/o/:token',
    { config, schema: { summary: 'The client’s page for one change', params: TokenParams } },
    async ({ params }, reply) => {
      const opened = await open(services, params.token);
      return sendPage(reply, overagePage(opened, opened));
    },
  );

  app.post(
    '/o/:token',
    {
      config,
      // Checked below, so that a mistake comes back on the form.
      schema: {
        summary: 'The client’s answer',
        returns: 303,
        refuses: ['blocked', 'conflict'],
        params: TokenParams,
        body: z.object({ answer: z.string(), name: z.string(), words: z.string() }).partial(),
      },
    },
    async (request, reply) => {
      const opened = await open(services, request.params.token);
      const { workspaceLog, day, change, link, path, held } = opened;
      if (held || day.clientAgreements.get(change.id)) return reply.redirect(path, 303);
      await count(link);
      try {
        const answer = { ...validate(ClientAnswer, request.body), ...originOf(request), id: change.id };
        await workspaceLog.perform(guestOf(link), step('budgetChange.answer', answer, link.shootId));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const state = { path, typedName: request.body.name, problem: error.message };
        // The page itself explains an answer that was held or came second, so those need no error.
        if (error.code !== 'locked' && error.code !== 'exists')
          return sendPage(reply.code(REFUSAL_STATUS[error.code]), overagePage(opened, state));
      }
      return reply.redirect(path, 303);
    },
  );

  app.get(
    '/o/:token/pdf',
    { config, schema: { summary: 'The client’s copy', returns: [PDF], params: TokenParams } },
    async ({ params }) => {
      const { link, workspace, project, day, change } = await open(services, params.token);
      await count(link);
      return services.printer.print('overage', workspace, project, day, change);
    },
  );
}
