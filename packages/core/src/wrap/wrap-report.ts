import { z } from 'zod';
import { jobKind } from '../actions/jobs';
import { defineCollection } from '../records/collection';
import { Email, Flag, Id, Instant, recordFields } from '../records/fields';

export const WrapReport = z.object({
  ...recordFields,
  number: z.int(),
  lockedAt: Instant,
  lockedBy: Id,
  /** The warnings that stood when the day was locked. */
  overrides: z.array(z.string()),
  recipients: z.array(Email),
  pdfKey: z.string().optional(),
  sentTo: z.array(Email),
});
export type WrapReport = z.infer<typeof WrapReport>;

export const LockRequest = z.object({
  overrideWarnings: Flag.optional(),
  sendTo: z.array(Email).max(200).optional().describe('The default is every owner and producer.'),
});

export const wrapReportJob = jobKind<{ shootId: string; reportId: string }>('wrap.report');
export const wrapMailJob = jobKind<{ shootId: string; reportId: string; to: string }>('wrap.mail');

export const wrapReports = defineCollection({ scope: 'shoot', noun: 'wrap report', schema: WrapReport });
