import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { line } from '../text';
import type { ReportDelivery, WrapReport } from './wrap-report';

export function reportProgress({ pdfKey, failed, deliveries }: WrapReport): string {
  if (!pdfKey) return failed ? 'It could not be written. Reopen the day and lock it again.' : 'Being written';
  if (deliveries.length === 0) return 'Not mailed to anyone';
  const thatAre = (status: ReportDelivery['status']): number =>
    deliveries.filter((delivery) => delivery.status === status).length;
  return line(
    `Sent to ${thatAre('sent')} of ${deliveries.length}`,
    thatAre('failed') > 0 && `${thatAre('failed')} failed`,
  );
}

export function latestReportsFirst(day: Day): WrapReport[] {
  return sortBy(day.wrapReports.all(), ({ number }) => -number);
}
