import { ActionResult, Id, LockRequest, PRODUCERS, Refusal, STAFF, step } from '@shootday/core';
import { fileName, wrapReportTitle } from '@shootday/documents';
import { SignedUrl, signReadUrl } from '../files/signed-urls';
import { IdParams } from '../http/params';
import { PDF } from '../pdf/printer';
import type { App, Services } from '../services';

export function wrapRoutes(app: App, services: Services): void {
  app.post(
    '/shoots/:id/lock',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'Locks the day and sends its wrap report',
        params: IdParams,
        body: LockRequest,
        response: { 200: ActionResult },
      },
    },
    ({ caller, params, body }) => caller.ledger.perform(caller.member, step('shoot.lock', body, params.id)),
  );

  app.get(
    '/shoots/:id/wrap-reports/:reportId/pdf',
    {
      config: { access: STAFF },
      schema: {
        summary: 'A signed URL for a wrap report’s PDF',
        params: IdParams.extend({ reportId: Id }),
        response: { 200: SignedUrl },
      },
    },
    async ({ caller, params }) => {
      const day = await caller.ledger.day(params.id);
      const report = day.wrapReports.get(params.reportId);
      if (!report?.pdfKey) throw new Refusal('not_found', 'That report has no PDF yet.');
      return signReadUrl(services, {
        key: report.pdfKey,
        contentType: PDF,
        fileName: fileName(wrapReportTitle(day.shoot, report), 'pdf'),
      });
    },
  );
}
