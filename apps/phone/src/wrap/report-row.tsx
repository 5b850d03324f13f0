import { useClient } from '@shootday/client/react';
import { count, line, type WrapReport } from '@shootday/core';
import { wrapReportTitle } from '@shootday/documents';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, Row } from '../kit';
import { type PdfUse, presentPdf } from '../platform/pdf';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';

export function ReportRow({ report }: { report: WrapReport }): ReactNode {
  const { api } = useClient();
  const { shoot } = useDay();
  const clock = useClock();
  const attempt = useAttempt();
  const { id, number, pdfKey, sentTo, recipients } = report;
  const present = (use: PdfUse): Promise<boolean> =>
    attempt(async () =>
      presentPdf(await api.signedUrl(`shoots/${shoot.id}/wrap-reports/${id}/pdf`), wrapReportTitle(shoot, report), use),
    );
  return (
    <Row
      icon={FileText}
      title={`Wrap report ${number}`}
      detail={line(
        `Locked ${clock(report.lockedAt)}`,
        pdfKey ? `Sent to ${sentTo.length} of ${count(recipients.length, 'person', 'people')}` : 'Being written',
      )}
      onPress={pdfKey ? () => present('view') : undefined}
      controls={
        !!pdfKey && (
          <Button label="Share the report" icon={Share} iconOnly kind="quiet" onPress={() => present('share')} />
        )
      }
    />
  );
}
