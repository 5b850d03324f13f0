import {
  Flag,
  FoundReleases,
  Id,
  Instant,
  listedReleases,
  PDF,
  QR_LIFETIME_MS,
  Refusal,
  ReleaseKind,
  releaseName,
  rowsOf,
  STAFF,
  step,
  textUpTo,
  toIso,
} from '@shootday/core';
import { fileName, releaseTitle } from '@shootday/documents';
import { releaseLogCsv } from '@shootday/formats';
import { z } from 'zod';
import { zipFile } from '../files/send-file';
import { SignedUrl, signUrl } from '../files/signed-urls';
import { IdParams } from '../http/params';
import { guestUrl, linkTo } from '../links/guest-links';
import { certificateOf, installationSeal } from '../pdf/installation-seal';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';
import { searchReleases } from './search';
import { SIGNING_WAYS } from './signing-links';

const ReleaseParams = IdParams.extend({ releaseId: Id });

export function releaseRoutes(app: App, services: Services): void {
  const config = { access: STAFF };

  app.post(
    '/shoots/:id/releases/:releaseId/qr',
    {
      config,
      schema: {
        summary: 'The address for a QR code: good for 24 hours and one signature. A new id starts a release.',
        refuses: ['blocked', 'locked'],
        params: ReleaseParams,
        body: z.object({ bookingId: Id.optional(), kind: ReleaseKind.optional(), isMinor: Flag.optional() }),
        response: { 200: z.object({ url: z.string(), expiresAt: Instant }) },
      },
    },
    async ({ caller: { workspaceLog, member }, params: { id: shootId, releaseId }, body }) => {
      const opened = await openDay(workspaceLog, shootId);
      if (opened.day.shoot.status === 'locked')
        throw new Refusal('locked', 'This day is locked, so it takes no new releases.');
      await workspaceLog.perform(member, step('release.showQr', { ...body, id: releaseId }, shootId));
      const link = linkTo(opened, releaseId, services.clock() + QR_LIFETIME_MS);
      return { url: guestUrl(services, SIGNING_WAYS.qr, link), expiresAt: toIso(link.expiresAt) };
    },
  );

  app.get(
    '/shoots/:id/releases/:releaseId/pdf',
    {
      config,
      schema: {
        summary: 'A signed URL for a release’s sealed PDF',
        params: ReleaseParams,
        response: { 200: SignedUrl },
      },
    },
    async ({ caller, params }) => {
      // A release outlives a shoot that is removed.
      const { tables } = await caller.workspaceLog.scope(params.id);
      const release = rowsOf(tables, 'releases').get(params.releaseId);
      if (!release?.pdfKey) throw new Refusal('not_found', 'That release has no sealed PDF.');
      const title = releaseTitle({ title: String(tables.shoots.getEvenRemoved(params.id)?.title) }, release);
      return signUrl(services, 'read', { key: release.pdfKey, contentType: PDF, fileName: fileName(title, 'pdf') });
    },
  );

  app.get(
    '/shoots/:id/releases.zip',
    {
      config,
      schema: {
        summary: 'A shoot’s sealed releases, with a log of all of them',
        returns: ['application/zip'],
        params: IdParams,
      },
    },
    async ({ caller, params }) => {
      const day = await caller.workspaceLog.day(params.id);
      const filed = listedReleases(day).flatMap((release) => {
        const name = fileName(releaseName(release), `${release.id.slice(0, 8)}.pdf`);
        return release.pdfKey
          ? { id: release.id, key: release.pdfKey, path: release.status === 'void' ? `Void/${name}` : name }
          : [];
      });
      const log = {
        path: 'Release log.csv',
        text: releaseLogCsv(day, new Map(filed.map(({ id, path }) => [id, path]))),
      };
      return zipFile(services.storage, fileName(`Releases ${day.shoot.title} ${day.shoot.date}`, 'zip'), [
        log,
        ...filed,
      ]);
    },
  );

  app.get(
    '/releases',
    {
      config,
      schema: {
        summary: 'Searches the releases of every shoot, newest first',
        querystring: z.object({ search: textUpTo(200).default('') }),
        response: { 200: FoundReleases },
      },
    },
    ({ caller, query }) => searchReleases(caller, query.search),
  );

  app.get(
    '/releases/certificate',
    {
      config,
      schema: {
        summary: 'The certificate that seals this installation’s releases',
        returns: ['application/pkix-cert'],
      },
    },
    async () => ({
      filename: 'Shootday seal.cer',
      contentType: 'application/pkix-cert',
      content: certificateOf(await installationSeal(services)),
    }),
  );
}
