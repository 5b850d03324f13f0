import { z } from 'zod';
import { jobKind, mailKind } from '../actions/jobs';
import { defineCollection } from '../records/collection';
import { Email, Flag, Id, Instant, oneOf, recordFields } from '../records/fields';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { line } from '../text';

export const ReportCopy = oneOf(['full', 'client', 'editor']);
export type ReportCopy = z.infer<typeof ReportCopy>;

export const REPORT_COPY_LABELS: Record<ReportCopy, string> = {
  full: 'Whole report',
  client: 'Client’s copy',
  editor: 'Editor’s copy',
};

export const Recipient = z.object({ to: Email, copy: ReportCopy });
export type Recipient = z.infer<typeof Recipient>;

export const Delivery = Recipient.extend({
  status: oneOf(['waiting', 'sent', 'failed']),
  reason: z.string().optional(),
});
export type Delivery = z.infer<typeof Delivery>;

export const DELIVERY_LABELS: Record<Delivery['status'], string> = {
  waiting: 'Waiting',
  sent: 'Sent',
  failed: 'Failed',
};

export const ReportFiles = z.object({ pdfKey: z.string(), clientPdfKey: z.string(), editorPdfKey: z.string() });

export const WrapReport = z.object({
  ...recordFields,
  ...ReportFiles.partial().shape,
  number: z.int(),
  lockedAt: Instant,
  lockedBy: Id,
  /** The warnings that stood when the day was locked. */
  overrides: z.array(z.string()),
  deliveries: z.array(Delivery),
  sentTo: z.array(Email),
  /** The server gave up making its PDFs. */
  failed: z.literal(true).optional(),
});
export type WrapReport = z.infer<typeof WrapReport>;

export function reportKey({ pdfKey, clientPdfKey, editorPdfKey }: WrapReport, copy: ReportCopy): string | undefined {
  return { full: pdfKey, client: clientPdfKey, editor: editorPdfKey }[copy];
}

export function reportProgress({ pdfKey, failed, deliveries }: WrapReport): string {
  if (!pdfKey) return failed ? 'It could not be written. Reopen the day and lock it again.' : 'Being written';
  const thatAre = (status: Delivery['status']): number =>
    deliveries.filter((delivery) => delivery.status === status).length;
  return line(
    `Sent to ${thatAre('sent')} of ${deliveries.length}`,
    thatAre('failed') > 0 && `${thatAre('failed')} failed`,
  );
}

export function latestReportsFirst(day: Day): WrapReport[] {
  return sortBy(day.wrapReports.all(), ({ number }) => -number);
}

const Emails = z.array(Email).max(200, 'must be at most 200 addresses');

export const LockRequest = z.object({
  overrideWarnings: z
    .union([Flag, z.array(z.string())], 'must be true, false or a list of kinds')
    .optional()
    .describe('True overrides every warning. A list overrides only those kinds, such as must_get_left.'),
  sendTo: Emails.optional().describe('Who gets the whole report. The default is every owner and producer.'),
  clientCopyTo: Emails.optional(),
  editorCopyTo: Emails.optional(),
});
export type LockRequest = z.infer<typeof LockRequest>;

/** Addresses as a person types them, with commas or spaces between. */
const TypedEmails = z.string().transform((text, context) => {
  const words = text.split(/[\s,;]+/).filter(Boolean);
  const wrong = words.find((word) => !Email.safeParse(word).success);
  if (wrong) context.addIssue(`has “${wrong}”, which is not an email address`);
  return words;
});

export const TypedRecipients = z.object({ alsoTo: TypedEmails, clientCopyTo: TypedEmails, editorCopyTo: TypedEmails });

export const wrapReportJob = jobKind<{ shootId: string; reportId: string }>('wrap.report');
export const wrapMailJob = mailKind<Recipient & { shootId: string; reportId: string }>('wrap.mail');

export const wrapReports = defineCollection({ scope: 'shoot', noun: 'wrap report', schema: WrapReport });
