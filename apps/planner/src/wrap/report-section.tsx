import { Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { performOnServer } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import {
  DELIVERY_LABELS,
  line,
  memberName,
  REPORT_COPY_LABELS,
  Recipient,
  ReportCopy,
  reportProgress,
  step,
  WRAP_TEXT,
  type WrapReport,
} from '@shootday/core';
import { fileName, wrapReportTitle } from '@shootday/documents';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { DialogButton } from '../kit/dialog-button';
import { useSchemaForm } from '../kit/form';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { LocalMailNote } from '../members/local-mail-note';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';

const DELIVERY_COLOURS = { waiting: 'amber', sent: 'green', delivered: 'green', failed: 'red' };

/** Without a report, they preview the day as it stands. */
export function CopyButtons({ report }: { report?: WrapReport }): ReactNode {
  const { shoot } = useDay();
  return ReportCopy.options.map((copy) => (
    <DownloadButton
      key={copy}
      fileName={fileName(wrapReportTitle(shoot, report, copy), 'pdf')}
      from={(api) =>
        report
          ? api.getSigned(`shoots/${shoot.id}/wrap-reports/${report.id}/pdf`, { copy })
          : api.getBytes(`shoots/${shoot.id}/wrap-preview.pdf?copy=${copy}`)
      }
    >
      {REPORT_COPY_LABELS[copy]}
    </DownloadButton>
  ));
}

function SendButton({ report: { id, number } }: { report: WrapReport }): ReactNode {
  const client = useClient();
  const { shoot } = useDay();
  const form = useSchemaForm(Recipient, { to: '', copy: 'client' });
  const send = (): false | Promise<void> =>
    !form.validate().hasErrors &&
    performOnServer(client, step('wrapReport.send', { id, ...form.getTransformedValues() }, shoot.id));
  return (
    <DialogButton label="Send to someone" title={`Send wrap report ${number}`} confirm="Send" onConfirm={send}>
      <TextInput label="To" type="email" data-autofocus {...form.getInputProps('to')} />
      <NativeSelect
        label="Copy"
        data={ReportCopy.options.map((value) => ({ value, label: REPORT_COPY_LABELS[value] }))}
        {...form.getInputProps('copy')}
      />
      <LocalMailNote />
    </DialogButton>
  );
}

export function ReportSection({ report }: { report: WrapReport }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const maySend = useMay('wrapReport.send');
  return (
    <Section
      title={WRAP_TEXT.report(report.number)}
      about={line(
        `Locked ${clock(report.lockedAt)} by ${memberName(useLoadedWorkspace(), report.lockedBy)}`,
        reportProgress(report),
      )}
      actions={
        report.pdfKey && (
          <>
            <CopyButtons report={report} />
            {maySend && <SendButton report={report} />}
          </>
        )
      }
    >
      <RecordList
        rows={report.deliveries.map((delivery) => ({ ...delivery, id: delivery.copy + delivery.to }))}
        columns={[
          { head: 'To', line: 'first', width: '40%', cell: ({ to }) => to },
          { head: 'Copy', width: '25%', cell: ({ copy }) => REPORT_COPY_LABELS[copy] },
          {
            head: 'Mail',
            cell: ({ to, copy, status, reason }) => (
              <Group gap="xs" justify="space-between">
                <Text size="sm" fw={600} c={DELIVERY_COLOURS[status]}>
                  {line(DELIVERY_LABELS[status], reason)}
                </Text>
                {maySend && reason && (
                  <Button
                    size="xs"
                    variant="default"
                    aria-label={WRAP_TEXT.sendAgain(to)}
                    onClick={() => act('wrapReport.send', { id: report.id, to, copy })}
                  >
                    Send again
                  </Button>
                )}
              </Group>
            ),
          },
        ]}
      />
    </Section>
  );
}
