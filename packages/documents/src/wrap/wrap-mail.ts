import {
  type Day,
  formatDate,
  memberName,
  type Project,
  type ReportCopy,
  type Workspace,
  type WrapReport,
} from '@shootday/core';
import { type MailContent, type MailPart, mail, paperClock } from '../layout';
import { dayCostParts } from '../spending/day-cost';
import { reportSummary } from './summary';
import { wrapReportTitle } from './wrap-report';

const ATTACHED: Record<ReportCopy, string> = {
  full: 'The day is locked, and its report is attached.',
  client: 'The day’s times and shots are attached, with any changes that you pay for.',
  editor: 'The day’s times and shots are attached, with the log of takes as PDF, CSV and ALE.',
};

/** It repeats the report's first page. Given the project, it adds what the day cost. */
export function wrapMail(
  workspace: Workspace,
  day: Day,
  report: WrapReport,
  copy: ReportCopy,
  project?: Project,
): MailContent {
  const { shoot } = day;
  const clock = paperClock(workspace.settings, shoot);
  const { headline, times, scenes, money, owed } = reportSummary({ workspace, day, clock }, copy, report.progress);
  const summary: (MailPart | false)[] = [
    headline,
    { facts: [...times, ...scenes, ...money] },
    ...(project ? dayCostParts(workspace, project, day) : []),
    owed.length > 0 && { alert: 'Still owed' },
    owed.length > 0 && { facts: owed },
  ];
  // Once the day has been reopened, its records no longer say what this report does.
  const isCurrent = shoot.status === 'locked' && report.number === day.wrapReports.size;
  return mail(wrapReportTitle(shoot, report, copy), `That’s a wrap on ${shoot.title}`, [
    ...(isCurrent ? summary : []),
    ATTACHED[copy],
    report.number > 1 && `It replaces report ${report.number - 1}: the day was reopened and corrected.`,
    {
      facts: [
        ['Date', formatDate(shoot.date, 'long')],
        ['Locked', `${clock(report.lockedAt)} by ${memberName(workspace, report.lockedBy)}`],
      ],
    },
  ]);
}
