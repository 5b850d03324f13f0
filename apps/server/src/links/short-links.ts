import { Refusal, SHORT_CODE_LENGTH, textUpTo } from '@shootday/core';
import { z } from 'zod';
import type { App, Services } from '../services';
import type { GuestLink } from './guest';
import type { LinkKind } from './guest-links';
import { guestPath } from './guest-links';

const idOf = ({ keys }: Services, code: string): string => keys.hash('short link id', code).toString('base64url');

/** A guest's link that fits in a text. Its code has 71 bits, and the database holds only a keyed hash of it. */
export async function shortLink(services: Services, { path, purpose }: LinkKind, link: GuestLink): Promise<string> {
  const { workspaceId, shootId, recordId, generation, expiresAt } = link;
  const code = services.keys
    .hash('short link', [purpose, workspaceId, shootId, recordId, generation].join(' '))
    .toString('base64')
    // A messaging app may end a link at a mark.
    .replace(/[^a-z\d]/gi, '')
    .slice(0, SHORT_CODE_LENGTH);
  await services.database.shortLinks.updateOne(
    { _id: idOf(services, code) },
    { $set: { path, purpose, workspaceId, shootId, recordId, generation, createdAt: new Date() }, $max: { expiresAt } },
    { upsert: true },
  );
  return `${services.publicUrl}/t/${code}`;
}

export function shortLinkRoute(app: App, services: Services): void {
  app.get(
    '/t/:code',
    {
      config: { access: 'link', page: true },
      schema: { summary: 'Leads from a text to its page', returns: 303, params: z.object({ code: textUpTo(100) }) },
    },
    async ({ params }, reply) => {
      const link = await services.database.shortLinks.findOne({ _id: idOf(services, params.code) });
      if (!link)
        throw new Refusal('not_found', 'This link is not complete, or is too old. Ask the production for another.');
      return reply.redirect(guestPath(services, link, link), 303);
    },
  );
}
