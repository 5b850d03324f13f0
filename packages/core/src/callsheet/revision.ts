import { z } from 'zod';
import { jobKind } from '../actions/jobs';
import { defineCollection } from '../records/collection';
import { Id, Instant, recordFields } from '../records/fields';
import { DayWeather } from '../weather/day-weather';

/** A character's code in the day out of days. */
export const CastStatus = z.object({ number: z.int(), character: z.string(), code: z.string() });
export type CastStatus = z.infer<typeof CastStatus>;

export const CallsheetRevision = z.object({
  ...recordFields,
  number: z.int(),
  /** The `callsheetKey` of what it said. */
  content: Id,
  records: z.string().optional(),
  /** These two are kept as they stood. They change with the sky and with other days, and that makes no new revision. */
  weather: DayWeather.optional(),
  castStatuses: z.array(CastStatus).optional(),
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
