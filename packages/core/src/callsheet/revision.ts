import { z } from 'zod';
import { jobKind } from '../actions/jobs';
import { defineCollection } from '../records/collection';
import { Id, Instant, recordFields } from '../records/fields';

export const CallsheetRevision = z.object({
  ...recordFields,
  number: z.int(),
  /** The `callsheetKey` of what it said. */
  content: Id,
  records: z.string().optional(),
  issuedAt: Instant,
  issuedBy: Id,
});
export type CallsheetRevision = z.infer<typeof CallsheetRevision>;

export const printRevisionJob = jobKind<{ shootId: string; number: number }>('callsheet.print');

export const callsheetRevisions = defineCollection({
  scope: 'shoot',
  noun: 'callsheet revision',
  schema: CallsheetRevision,
  serverOnly: ['records'],
});
