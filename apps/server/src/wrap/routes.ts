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
  reportKey,
  STAFF,
  sceneProgress,
  step,
} from '@shootday/core';
import { fileName, wrapReportTitle } from '@shootday/documents';
import { z } from 'zod';
import { SignedUrl, signUrl } from '../files/signed-urls';
import { FootageQuery } from '../footage/exports';
import { IdParams } from '../http/params';
import { lastHeard } from '../members/presence';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';
import { readableProject } from '../sync/pulls';
import { exportDay } from './day-exports';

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
      const members = await lastHeard(services, workspaceLog.workspaceId);
      const heard = Object.fromEntries(members.map(({ memberId, lastHeardAt }) => [memberId, lastHeardAt]));
      return workspaceLog.perform(member, step('shoot.lock', { ...body, lastHeard: heard }, params.id));
    },
  );

  app.get(
    '/shoots/:id/wrap-preview.pdf',
    {
      config: { access: STAFF },
      schema: {
        summary: 'The wrap report as the day stands',
        returns: [PDF],
        params: IdParams,
        querystring: WhichCopy,
      },
    },
    async ({ caller, params, query }) => {
      const { workspace, day } = await openDay(caller.workspaceLog, params.id);
      const project = await readableProject(caller, day.shoot.projectId ?? '');
      const progress = sceneProgress(project, params.id, services.clock());
      return services.printer.print('wrapReport', workspace, day, undefined, query.copy, progress);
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
      const key = report && reportKey(report, copy);
      if (!key) throw new Refusal('not_found', 'That report has no PDF yet.');
      return signUrl(services, 'read', {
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
        returns: [PDF, 'text/csv', 'text/plain', 'application/xml'],
        params: IdParams.extend({ name: oneOf([...new Set([...DAY_EXPORT_NAMES, ...FOOTAGE_EXPORT_NAMES])]) }),
        querystring: FootageQuery,
      },
    },
    async ({ caller: { workspaceLog }, params, query }) =>
      exportDay(services, await openDay(workspaceLog, params.id), params.name, query),
  );
}
