import {
  type DayExport,
  hasLeftStaff,
  membersWith,
  PDF,
  PRODUCERS,
  Refusal,
  type ReportCopy,
  reportKey,
  SYSTEM,
  step,
  wrapMailJob,
  wrapReportJob,
} from '@shootday/core';
import { fileName, wrapMail } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import { projectOf } from '../projects/project-of';
import type { Services } from '../services';
import { exportDay } from './day-exports';

const SENT_ALONG: Partial<Record<ReportCopy, DayExport[]>> = {
  editor: ['editor-log.pdf', 'editor-log.csv', 'editor-log.ale'],
};

export function printWrapReport({ printer, storage }: Services): JobHandler {
  return handleJob(wrapReportJob, {
    async run({ shootId, reportId }, workspaceLog) {
      const workspace = await workspaceLog.workspace();
      const day = await workspaceLog.day(shootId);
      const report = day.wrapReports.get(reportId);
      if (!report || report.pdfKey) return;
      // Every copy is made now, wanted or not: later, the day may have been reopened.
      async function file(copy: ReportCopy): Promise<string> {
        const key = `${workspaceLog.workspaceId}/${shootId}/wrap-report-${reportId}-${copy}.pdf`;
        await storage.create(key, (await printer.print('wrapReport', workspace, day, report, copy)).content);
        return key;
      }
      const [pdfKey, clientPdfKey, editorPdfKey] = await Promise.all([file('full'), file('client'), file('editor')]);
      await workspaceLog.perform(
        SYSTEM,
        step('wrapReport.attachPdfs', { id: reportId, pdfKey, clientPdfKey, editorPdfKey }, shootId),
      );
    },
    async giveUp({ shootId, reportId }, workspaceLog) {
      await workspaceLog.perform(SYSTEM, step('wrapReport.fail', { id: reportId }, shootId));
    },
  });
}

export function mailWrapReport(services: Services): JobHandler {
  return handleDayDelivery(services, wrapMailJob, {
    async prepare({ reportId, to, copy }, opened) {
      const { workspaceLog, workspace, day } = opened;
      const report = day.wrapReports.get(reportId);
      const key = report && reportKey(report, copy);
      const delivery = report?.deliveries.find((each) => each.to === to && each.copy === copy);
      if (!key || delivery?.status !== 'waiting') return;
      if (hasLeftStaff(workspace, day.shoot, delivery))
        throw new Refusal('blocked', 'They left the staff before it went.');
      const logs = await Promise.all((SENT_ALONG[copy] ?? []).map((name) => exportDay(services, opened, name)));
      const content = await services.storage.read(key);
      if (!content) throw new Error('A wrap report’s PDF is missing from storage.');
      const seesPay = copy === 'full' && membersWith(workspace, PRODUCERS, day.shoot).some(({ email }) => email === to);
      const mail = wrapMail(workspace, day, report, copy, seesPay ? await projectOf(workspaceLog, day) : undefined);
      return {
        ...mail,
        to,
        fromName: workspace.settings.name,
        replyTo: workspace.members.get(report.lockedBy)?.email,
        attachments: [{ filename: fileName(mail.subject, 'pdf'), contentType: PDF, content }, ...logs],
      };
    },
    record({ shootId, reportId: id, ...reader }, workspaceLog, { to, ...state }) {
      const bounced = state.status === 'failed' && to !== undefined;
      return workspaceLog.perform(
        SYSTEM,
        step('wrapReport.noteDelivery', { id, ...reader, ...state, bounced }, shootId),
      );
    },
  });
}
