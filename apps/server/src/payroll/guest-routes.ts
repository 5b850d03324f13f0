import { CardAnswer, REFUSAL_STATUS, Refusal, step, validate } from '@shootday/core';
import { timeCardPage } from '@shootday/documents';
import { z } from 'zod';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import { guestOf } from '../links/guest';
import { countUse, type Limit } from '../members/limits';
import type { App, Services } from '../services';
import { openCard } from './card-link';

const ANSWERS: Limit = { name: 'time card answers', max: 30, minutes: 10, message: 'That was too many answers.' };

export function ownCardRoutes(app: App, services: Services): void {
  const config = { access: 'link', page: true } as const;

  app.get(
    '/card/:token',
    { config, schema: { summary: 'One person’s time card', params: TokenParams } },
    async ({ params }, reply) => sendPage(reply, timeCardPage(await openCard(services, params.token))),
  );

  app.post(
    '/card/:token',
    {
      config,
      schema: {
        summary: 'Agrees to a time card, or disputes it',
        returns: 303,
        refuses: ['blocked', 'conflict'],
        params: TokenParams,
        // Checked below, so that a mistake comes back on the form.
        body: z.object({ answer: z.string(), message: z.string(), key: z.string() }).partial(),
      },
    },
    async ({ params: { token }, body }, reply) => {
      const { link, workspaceLog } = await openCard(services, token);
      await countUse(services, ANSWERS, `${link.workspaceId}/${link.recordId}`);
      try {
        const answer = { ...validate(CardAnswer, body), id: link.recordId };
        await workspaceLog.perform(guestOf(link), step('timeCard.answer', answer, link.shootId));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const page = timeCardPage(await openCard(services, token), { problem: error.message, typed: body.message });
        return sendPage(reply.code(REFUSAL_STATUS[error.code]), page);
      }
      return reply.redirect(`/card/${encodeURIComponent(token)}`, 303);
    },
  );
}
