import { CallsheetCopy, currentRevision, Id, MINUTE, Refusal, STAFF, sendOf } from '@shootday/core';
import { z } from 'zod';
import { sendFile } from '../files/send-file';
import { SignedUrl } from '../files/signed-urls';
import { IdParams, TokenParams } from '../http/params';
import { openGuestLink, signGuestLink } from '../links/guest-links';
import type { App, Services } from '../services';
import { callUrl } from './call-link';
import { printCallsheet, revisionPdf } from './callsheet-pdf';

const PURPOSE = 'callsheet pdf';

export function staffRoutes(app: App, services: Services): void {
  const config = { access: STAFF };

  // The URL names the shoot and not a stored file, so that looking at a draft leaves nothing on disk.
  app.get(
    '/shoots/:id/callsheet/pdf',
    {
      config,
      schema: { summary: 'A signed URL for the callsheet’s PDF', params: IdParams, response: { 200: SignedUrl } },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const { id } = (await workspaceLog.day(params.id)).shoot;
      const expiresAt = services.clock() + 10 * MINUTE;
      const link = { workspaceId: workspaceLog.workspaceId, shootId: id, recordId: id, generation: 0, expiresAt };
      return { url: `/callsheets/${signGuestLink(services, PURPOSE, link)}` };
    },
  );

  app.get(
    '/callsheets/:token',
    {
      config: { access: 'link' },
      schema: {
        summary: 'The callsheet as it was sent, or as a draft if it has changed since',
        returns: ['application/pdf'],
        refuses: ['expired'],
        params: TokenParams,
        querystring: z.object({ copy: CallsheetCopy.default('crew') }),
      },
    },
    async ({ params, query: { copy } }, reply) => {
      const { workspaceId, shootId } = openGuestLink(
        services,
        PURPOSE,
        params.token,
        'Open the PDF again from the app.',
      );
      const workspaceLog = await services.workspaceLogs.current(workspaceId);
      const day = await workspaceLog.day(shootId);
      const revision = currentRevision(day);
      const pdf = revision
        ? revisionPdf(services, workspaceLog, day.shoot, revision, copy)
        : printCallsheet(services, workspaceLog, day.shoot, undefined, copy);
      return sendFile(reply, await pdf);
    },
  );

  app.get(
    '/shoots/:id/bookings/:bookingId/call-link',
    {
      config,
      schema: {
        summary: 'The address of one person’s page, to text or share',
        params: IdParams.extend({ bookingId: Id }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const send = sendOf(await workspaceLog.day(params.id), params.bookingId);
      if (!send) throw new Refusal('not_found', 'They have no page until they have been sent the callsheet.');
      return { url: callUrl(services, workspaceLog, params.id, send) };
    },
  );
}
