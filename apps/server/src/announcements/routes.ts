import { IdOnly, step, unacknowledged } from '@shootday/core';
import { announcementPage } from '@shootday/documents';
import { openCall } from '../callsheet/call-link';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import type { App, Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { openAnnouncement } from './links';

/** A repeat writes nothing, so a link needs no limit on its posts. */
async function acknowledge(workspaceLog: WorkspaceLog, shootId: string, bookingId: string, id: string): Promise<void> {
  if (unacknowledged(await workspaceLog.day(shootId), bookingId).some((message) => message.id === id))
    await workspaceLog.perform({ id: bookingId, role: 'guest' }, step('announcement.acknowledge', { id }, shootId));
}

export function announcementRoutes(app: App, services: Services): void {
  const config = { access: 'link', page: true } as const;
  const params = TokenParams;

  app.get(
    '/a/:token',
    { config, schema: { summary: 'An announcement, for one person', params } },
    async (request, reply) => {
      const sent = await openAnnouncement(services, request.params.token);
      return sendPage(reply, announcementPage(sent.workspace.settings, sent.day, sent));
    },
  );

  app.post(
    '/a/:token',
    { config, schema: { summary: 'Acknowledges an announcement', returns: 303, params } },
    async (request, reply) => {
      const { workspaceLog, day, booking, message } = await openAnnouncement(services, request.params.token);
      await acknowledge(workspaceLog, day.shoot.id, booking.id, message.id);
      return reply.redirect(`/a/${encodeURIComponent(request.params.token)}`, 303);
    },
  );

  app.post(
    '/call/:token/got-it',
    {
      config,
      schema: { summary: 'Acknowledges an announcement from a person’s page', returns: 303, params, body: IdOnly },
    },
    async (request, reply) => {
      const { workspaceLog, day, booking, url } = await openCall(services, request.params.token);
      await acknowledge(workspaceLog, day.shoot.id, booking.id, request.body.id);
      return reply.redirect(url, 303);
    },
  );
}
