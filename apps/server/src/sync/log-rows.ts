import { gunzipSync, gzipSync } from 'node:zlib';
import { type FieldChange, memoize, type Trace } from '@shootday/core';
import { Binary } from 'mongodb';
import type { JobDocument, LogDocument } from '../database/database';
import { type Patch, patchOf } from './patches';

// A log row holds all that its action wrote, so that inserting the row is the whole commit.

export type LogRow = Pick<LogDocument, 'version' | 'trace' | 'pending'>;

interface Writes {
  changes: FieldChange[];
  jobs: JobDocument[];
}

// A MongoDB document holds 16 MB. A larger change still applies, but cannot be undone.
const MAX_TRACE_LENGTH = 5_000_000;

/** `changes` are those that the trace does not have. */
export function packWrites(trace: Trace | undefined, { changes, jobs }: Writes): Omit<LogRow, 'version'> {
  const json = trace && JSON.stringify(trace);
  if (trace && json && json.length > MAX_TRACE_LENGTH)
    return packWrites({ ...trace, changes: [], final: true }, { changes: trace.changes.concat(changes), jobs });
  const isEmpty = changes.length + jobs.length === 0;
  return {
    trace: json,
    pending: isEmpty ? undefined : new Binary(gzipSync(JSON.stringify({ changes, jobs }), { level: 1 })),
  };
}

export const writesIn = memoize(({ version, trace, pending }: LogRow): { patches: Patch[]; jobs: JobDocument[] } => {
  const traced = trace ? (JSON.parse(trace) as Trace).changes : [];
  const { changes = [], jobs = [] }: Partial<Writes> = pending
    ? JSON.parse(gunzipSync(pending.value()).toString())
    : {};
  return {
    patches: traced.concat(changes).map((change) => patchOf(change, version)),
    jobs: jobs.map((job) => ({ ...job, dueAt: new Date(job.dueAt) })),
  };
});

export const patchesIn = (row: LogRow): Patch[] => writesIn(row).patches;
