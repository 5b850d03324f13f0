import { ERASED_NAME, eraseTracesJob, mentionPattern, SYSTEM, step, wrapMailJob } from '@shootday/core';
import type { Filter } from 'mongodb';
import type { Database, LogDocument } from '../database/database';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';

/** Until a row is filed, its trace is the only copy of what it changed. */
async function filedRows(ledger: Ledger): Promise<Filter<LogDocument>> {
  return { workspaceId: ledger.workspaceId, version: { $lte: await ledger.file() } };
}

/** The log keeps old values, for undo and the history. */
export async function eraseTraces(database: Database, ledger: Ledger, ids: string[]): Promise<void> {
  const trace = { $in: ids.map((id) => new RegExp(id)) };
  await database.log.updateMany({ ...(await filedRows(ledger)), trace }, { $unset: { trace: true } });
}

/** The erasure itself logs what it took away. This clears that too, should the server die before it has. */
export function finishErasing({ database }: Services): JobHandler {
  return handleJob(eraseTracesJob, { run: ({ ids }, ledger) => eraseTraces(database, ledger, ids) });
}

/** Other jobs hold only ids, and find nobody to write to once the record is erased. */
async function cancelWrapMail(database: Database, ledger: Ledger, mentions: string[]): Promise<void> {
  const waiting = { workspaceId: ledger.workspaceId, kind: wrapMailJob.name, 'payload.to': { $in: mentions } };
  for (const { _id, payload } of await database.jobs.find(waiting).toArray()) {
    const { shootId, reportId, ...recipient } = payload as NonNullable<typeof wrapMailJob.payload>;
    const failed = { ...recipient, id: reportId, status: 'failed', reason: 'The person was erased.' } as const;
    await ledger.perform(SYSTEM, step('wrapReport.noteDelivery', failed, shootId));
    await database.jobs.deleteOne({ _id });
  }
}

/** Clears what was written about people outside their own records: in notices, waiting mail, summaries and refusals. */
export async function eraseMentions(
  database: Database,
  ledger: Ledger,
  ids: string[],
  mentions: string[],
): Promise<void> {
  const { workspaceId } = ledger;
  const notices = database.records('notices');
  // Ahead of every cursor, so that each device replaces its copy.
  const blank = (): object => ({ $set: { title: ERASED_NAME, body: '', version: ledger.version + 1 } });
  await cancelWrapMail(database, ledger, mentions);
  await notices.updateMany({ workspaceId, subjectId: { $in: ids } }, blank());
  const filed = await filedRows(ledger);
  for (const mention of mentions) {
    const inText = { $regex: mentionPattern(mention) };
    const inJson = mentionPattern(JSON.stringify(mention).slice(1, -1));
    // A name may be an ordinary word, so it is looked for in the summary alone.
    const inTrace = mention.includes('@') ? inJson : `"summary":"(?:[^"\\\\]|\\\\.)*?${inJson}`;
    await Promise.all([
      notices.updateMany({ workspaceId, $or: [{ title: inText }, { body: inText }] }, blank()),
      database.log.updateMany({ ...filed, trace: { $regex: inTrace } }, { $unset: { trace: true } }),
      database.log.updateMany(
        { workspaceId, 'result.message': inText },
        {
          $set: { 'result.message': 'It was about a person who has been erased.' },
          $unset: { 'result.reasons': true },
        },
      ),
    ]);
  }
}
