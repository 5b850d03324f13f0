import { useClient, useWorkspace } from '@shootday/client/react';
import { DELIVERY_LABELS, line, REPORT_COPY_LABELS, ReportCopy, WRAP_TEXT } from '@shootday/core';
import { fileName, wrapReportPaperwork, wrapReportTitle } from '@shootday/documents';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, Row, SectionHeading, Sheet, Tag } from '../kit';
import { type PdfUse, presentFile, presentPaperwork, presentPdf } from '../platform/pdf';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';

const DELIVERY_COLOURS = { waiting: 'amber', sent: 'green', delivered: 'green', failed: 'red' } as const;

/** A report's copies and where they went. Without an id, it previews the day as it stands. */
export function ReportSheet({ id }: { id?: string }): ReactNode {
  const client = useClient();
  const day = useDay();
  const workspace = useWorkspace();
  const act = useAct();
  const maySend = useMay('wrapReport.send');
  const attempt = useAttempt();
  const report = day.wrapReports.get(id);

  async function present(copy: ReportCopy, use: PdfUse): Promise<void> {
    const { api } = client;
    const title = wrapReportTitle(day.shoot, report, copy);
    if (report)
      return presentPdf(await api.signedUrl(`shoots/${day.shoot.id}/wrap-reports/${id}/pdf?copy=${copy}`), title, use);
    if (workspace && client.connection !== 'online')
      return presentPaperwork(wrapReportPaperwork(workspace, day, undefined, copy), use);
    await client.flush();
    return presentFile(
      await api.getBytes(`shoots/${day.shoot.id}/wrap-preview.pdf?copy=${copy}`),
      fileName(title, 'pdf'),
      use,
    );
  }

  return (
    <Sheet title={report ? WRAP_TEXT.report(report.number) : 'Preview the report'}>
      {ReportCopy.options.map((copy) => (
        <Row
          key={copy}
          icon={FileText}
          title={REPORT_COPY_LABELS[copy]}
          onPress={() => attempt(() => present(copy, 'view'))}
          controls={
            <Button
              label={`Share: ${REPORT_COPY_LABELS[copy]}`}
              icon={Share}
              iconOnly
              kind="quiet"
              onPress={() => attempt(() => present(copy, 'share'))}
            />
          }
        />
      ))}
      {!!report?.deliveries.length && <SectionHeading title="Mail" />}
      {report?.deliveries.map(({ to, copy, status, reason }) => (
        <Row
          key={copy + to}
          title={to}
          detail={line(REPORT_COPY_LABELS[copy], reason)}
          trailing={<Tag label={DELIVERY_LABELS[status]} colour={DELIVERY_COLOURS[status]} />}
          controls={
            maySend &&
            !!reason && (
              <Button
                label={WRAP_TEXT.sendAgain(to)}
                icon={RotateCw}
                iconOnly
                kind="quiet"
                onPress={() => act('wrapReport.send', { id: report.id, to, copy })}
              />
            )
          }
        />
      ))}
    </Sheet>
  );
}
