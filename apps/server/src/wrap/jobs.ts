import { SYSTEM, step, wrapMailJob, wrapReportJob } from '@shootday/core';
import { fileName, wrapMail, wrapReportPaperwork } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import { PDF } from '../pdf/printer';
import type { Services } from '../services';

export function printWrapReport({ printer, storage }: Services): JobHandler {
  return handleJob(wrapReportJob, {
    async run({ shootId, reportId }, ledger) {
      const office = await ledger.office();
      const day = await ledger.day(shootId);
      const report = day.wrapReports.get(reportId);
      if (!report) return;
      const pdfKey = `${ledger.workspaceId}/${shootId}/wrap-report-${reportId}.pdf`;
      await storage.create(pdfKey, await printer.print(wrapReportPaperwork(office, day, report)));
      await ledger.perform(SYSTEM, step('wrapReport.file', { id: reportId, pdfKey }, shootId));
    },
  });
}

export function mailWrapReport({ mailer, storage }: Services): JobHandler {
  return handleJob(wrapMailJob, {
    async run({ shootId, reportId, to }, ledger) {
      const office = await ledger.office();
      const { shoot, wrapReports } = await ledger.day(shootId);
      const report = wrapReports.get(reportId);
      if (!report?.pdfKey || report.sentTo.includes(to)) return;
      const content = await storage.read(report.pdfKey);
      if (!content) throw new Error('A wrap report’s PDF is missing from storage.');
      const mail = wrapMail(office, shoot, report);
      await mailer.send({
        ...mail,
        to,
        fromName: office.workspace.name,
        attachments: [{ filename: fileName(mail.subject, 'pdf'), contentType: PDF, content }],
      });
      await ledger.perform(SYSTEM, step('wrapReport.markSent', { id: reportId, to }, shootId));
    },
  });
}
