import type { Day, Workspace } from '@shootday/core';
import { Refusal, type ReportCopy, type WrapReport } from '@shootday/core';
import type { Services } from '../services';

export function reportPdfKey(workspaceId: string, shootId: string, reportId: string, copy: ReportCopy): string {
  return `${workspaceId}/${shootId}/wrap-report-${reportId}-${copy}.pdf`;
}

/** It is printed once, and again after an erasure has deleted it. Only the day as it was locked can give it. */
export async function reportPdf(
  { storage, printer }: Services,
  workspace: Workspace,
  day: Day,
  report: WrapReport,
  copy: ReportCopy,
): Promise<{ key: string; content: Buffer }> {
  const key = reportPdfKey(workspace.settings.id, day.shoot.id, report.id, copy);
  const kept = await storage.read(key);
  if (kept) return { key, content: kept };
  if (day.shoots.get(day.shoot.id)?.status !== 'locked' || report.number < day.wrapReports.size)
    throw new Refusal(
      'not_found',
      'That report was deleted with an erased person’s data, and the day has been reopened since it was made.',
    );
  const { content } = await printer.print('wrapReport', workspace, day, report, copy);
  await storage.create(key, content);
  return { key, content };
}
