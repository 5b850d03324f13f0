import {
  ActionResult,
  DAY_EXPORT_NAMES,
  FOOTAGE_EXPORT_NAMES,
  Id,
  LockRequest,
  oneOf,
  PDF,
  PRODUCERS,
  Refusal,
  ReportCopy,
  STAFF,
  sceneProgress,
  step,
} from '@shootday/core';
import { fileName, wrapReportTitle } from '@shootday/documents';
import { z } from 'zod';
import { sendFile } from '../files/send-file';
import { SignedUrl, signReadUrl } from '../files/signed-urls';
import { FootageQuery } from '../footage/exports';
import { IdParams } from '../http/params';
import { lastHeard } from '../members/presence';
import type { App, Services } from '../services';
import { readableProject } from '../sync/pulls';
import { exportDay } from './day-exports';
import { reportPdf } from './report-pdf';

const WhichCopy = z.object({ copy: ReportCopy.default('full') });

export function wrapRoutes(app: App, services: Services): void {
  app.post(
    '/shoots/:id/lock',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'Locks the day and sends its wrap report',
        refuses: ['blocked', 'warnings'],
        params: IdParams,
        body: LockRequest,
        response: { 200: ActionResult },
      },
    },
    async ({ caller: { workspaceLog, member }, params, body }) => {
      const heard = (await lastHeard(services, workspaceLog.workspaceId)).map(({ memberId, lastHeardAt }) => [
        memberId,
        lastHeardAt,
      ]);
      return workspaceLog.perform(
        member,
        step('shoot.lock', { ...body, lastHeard: Object.fromEntries(heard) }, params.id),
      );
    },
  );

  app.get(
    '/shoots/:id/wrap-preview.pdf',
    {
      config: { access: STAFF },
      schema: {
        summary: 'The wrap report as the day stands',
        returns: ['application/pdf'],
        params: IdParams,
        querystring: WhichCopy,
      },
    },
    async ({ caller, params, query }, reply) => {
      const { workspaceLog } = caller;
      const [workspace, day] = [await workspaceLog.workspace(), await workspaceLog.day(params.id)];
      const progress = sceneProgress(
        await readableProject(caller, day.shoot.projectId ?? ''),
        params.id,
        services.clock(),
      );
      return sendFile(
        reply,
        await services.printer.print('wrapReport', workspace, day, undefined, query.copy, progress),
      );
    },
  );

  app.get(
    '/shoots/:id/wrap-reports/:reportId/pdf',
    {
      config: { access: STAFF },
      schema: {
        summary: 'A signed URL for a wrap report’s PDF',
        params: IdParams.extend({ reportId: Id }),
        querystring: WhichCopy,
        response: { 200: SignedUrl },
      },
    },
    async ({ caller, params, query: { copy } }) => {
      const day = await caller.workspaceLog.day(params.id);
      const report = day.wrapReports.get(params.reportId);
      if (!report?.pdfKey) throw new Refusal('not_found', 'That report has no PDF yet.');
      const { key } = await reportPdf(services, await caller.workspaceLog.workspace(), day, report, copy);
      return signReadUrl(services, {
        key,
        contentType: PDF,
        fileName: fileName(wrapReportTitle(day.shoot, report, copy), 'pdf'),
      });
    },
  );

  app.get(
    '/shoots/:id/exports/:name',
    {
      config: { access: STAFF },
      schema: {
        summary: 'The editor’s log, the clips, the timesheet or the budget, as the day stands',
        returns: ['application/pdf', 'text/csv', 'text/plain', 'application/xml'],
        params: IdParams.extend({ name: oneOf([...new Set([...DAY_EXPORT_NAMES, ...FOOTAGE_EXPORT_NAMES])]) }),
        querystring: FootageQuery,
      },
    },
    async ({ caller: { workspaceLog }, params, query }, reply) =>
      sendFile(
        reply,
        await exportDay(
          services,
          await workspaceLog.workspace(),
          await workspaceLog.day(params.id),
          params.name,
          query,
        ),
      ),
  );
}
