import { formatDate, memberName, type Office, type Shoot, type WrapReport } from '@shootday/core';
import { type MailContent, mail, paperClock } from '../layout';
import { wrapReportTitle } from './wrap-report';

export function wrapMail(office: Office, shoot: Shoot, report: WrapReport): MailContent {
  return mail(wrapReportTitle(shoot, report), `That’s a wrap on ${shoot.title}`, [
    'The day is locked, and its report is attached.',
    {
      facts: [
        ['Date', formatDate(shoot.date, 'long')],
        ['Locked', `${paperClock(office.workspace, shoot)(report.lockedAt)} by ${memberName(office, report.lockedBy)}`],
      ],
    },
  ]);
}
