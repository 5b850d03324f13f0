import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, recordFields, ShortText } from '../records/fields';

export const CallsheetRevision = z.object({
  ...recordFields,
  number: z.int(),
  /** The `callsheetKey` of what it said. */
  content: Id,
  records: z.string().optional(),
  issuedAt: Instant,
  issuedBy: Id,
  message: ShortText.optional(),
});
export type CallsheetRevision = z.infer<typeof CallsheetRevision>;

export const callsheetRevisions = defineCollection({
  scope: 'shoot',
  noun: 'callsheet revision',
  schema: CallsheetRevision,
  serverOnly: ['records'],
});
