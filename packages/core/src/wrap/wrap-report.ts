import { z } from 'zod';
import { jobKind, mailKind } from '../actions/jobs';
import { DeliveryState } from '../deliveries/delivery';
import { keysOf } from '../records';
import { defineCollection } from '../records/collection';
import { Email, Id, Instant, oneOf, recordFields } from '../records/fields';
import { SceneProgress } from '../scenes/scene-state';

export const REPORT_COPY_LABELS = {
  full: 'Whole report',
  client: 'Client’s copy',
  editor: 'Editor’s copy',
};
export const ReportCopy = oneOf(keysOf(REPORT_COPY_LABELS));
export type ReportCopy = z.infer<typeof ReportCopy>;

export const Recipient = z.object({ to: Email, copy: ReportCopy });
export type Recipient = z.infer<typeof Recipient>;

export const ReportDelivery = Recipient.extend({
  ...DeliveryState.shape,
  /** The member of staff whose address it is. It does not go once they are staff no more. */
  memberId: Id.optional(),
});
export type ReportDelivery = z.infer<typeof ReportDelivery>;

export const ReportFiles = z.object({ pdfKey: z.string(), clientPdfKey: z.string(), editorPdfKey: z.string() });

export const WrapReport = z.object({
  ...recordFields,
  ...ReportFiles.partial().shape,
  number: z.int(),
  lockedAt: Instant,
  lockedBy: Id,
  /** The warnings that stood when the day was locked. */
  overrides: z.array(z.string()),
  /** The project's scenes as they stood at the lock. */
  progress: SceneProgress.optional(),
  deliveries: z.array(ReportDelivery),
  sentTo: z.array(Email),
  /** The server gave up making its PDFs. */
  failed: z.literal(true).optional(),
});
export type WrapReport = z.infer<typeof WrapReport>;

export function reportKey({ pdfKey, clientPdfKey, editorPdfKey }: WrapReport, copy: ReportCopy): string | undefined {
  return { full: pdfKey, client: clientPdfKey, editor: editorPdfKey }[copy];
}

export const wrapReportJob = jobKind<{ shootId: string; reportId: string }>('wrap.report');
export const wrapMailJob = mailKind<Recipient & { shootId: string; reportId: string }>('wrap.mail');

export const wrapReports = defineCollection({ scope: 'shoot', noun: 'wrap report', schema: WrapReport });
