import {
  type Day,
  formatDate,
  memberName,
  type Project,
  type ReportCopy,
  type Workspace,
  type WrapReport,
} from '@shootday/core';
import { type MailContent, mail, paperClock } from '../layout';
import { dayCostParts } from '../spending/day-cost';
import { wrapReportTitle } from './wrap-report';

const ATTACHED: Record<ReportCopy, string> = {
  full: 'The day is locked, and its report is attached.',
  client: 'The day’s times and shots are attached, with any changes that you pay for.',
  editor: 'The day’s times and shots are attached, with the log of takes as PDF, CSV and ALE.',
};

/** Given the project, it opens with what the day cost. */
export function wrapMail(
  workspace: Workspace,
  day: Day,
  report: WrapReport,
  copy: ReportCopy,
  project?: Project,
): MailContent {
  const { shoot } = day;
  return mail(wrapReportTitle(shoot, report, copy), `That’s a wrap on ${shoot.title}`, [
    ...(project ? dayCostParts(workspace, project, day) : []),
    ATTACHED[copy],
    report.number > 1 && `It replaces report ${report.number - 1}: the day was reopened and corrected.`,
    {
      facts: [
        ['Date', formatDate(shoot.date, 'long')],
        [
          'Locked',
          `${paperClock(workspace.settings, shoot)(report.lockedAt)} by ${memberName(workspace, report.lockedBy)}`,
        ],
      ],
    },
  ]);
}
