import { CallsheetCopy, currentRevision, Id, MINUTE, PDF, Refusal, STAFF, sendOf } from '@shootday/core';
import { z } from 'zod';
import { SignedUrl } from '../files/signed-urls';
import { IdParams, TokenParams } from '../http/params';
import type { LinkKind } from '../links/guest-links';
import { guestPath, guestUrl, linkTo, openLink } from '../links/guest-links';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';
import { CALL, callLink } from './call-link';
import { printCallsheet, revisionPdf } from './callsheet-pdf';

const SHEET: LinkKind = { path: '/callsheets', purpose: 'callsheet pdf', advice: 'Open the PDF again from the app.' };

export function callsheetRoutes(app: App, services: Services): void {
  const config = { access: STAFF };

  // The URL names the shoot and not a stored file, so that looking at a draft leaves nothing on disk.
  app.get(
    '/shoots/:id/callsheet/pdf',
    {
      config,
      schema: { summary: 'A signed URL for the callsheet’s PDF', params: IdParams, response: { 200: SignedUrl } },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const link = linkTo(await openDay(workspaceLog, params.id), params.id, services.clock() + 10 * MINUTE);
      return { url: guestPath(services, SHEET, link) };
    },
  );

  app.get(
    '/callsheets/:token',
    {
      config: { access: 'link' },
      schema: {
        summary: 'The callsheet as it was sent, or as a draft if it has changed since',
        returns: [PDF],
        refuses: ['expired'],
        params: TokenParams,
        querystring: z.object({ copy: CallsheetCopy.default('crew') }),
      },
    },
    async ({ params, query: { copy } }) => {
      const { workspaceLog, day } = await openLink(services, SHEET, params.token);
      const revision = currentRevision(day);
      return revision
        ? revisionPdf(services, workspaceLog, day.shoot, revision, copy)
        : printCallsheet(services, workspaceLog, day.shoot, undefined, copy);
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
      const opened = await openDay(workspaceLog, params.id);
      const send = sendOf(opened.day, params.bookingId);
      if (!send) throw new Refusal('not_found', 'They have no page until they have been sent the callsheet.');
      return { url: guestUrl(services, CALL, callLink(services, opened, send)) };
    },
  );
}
