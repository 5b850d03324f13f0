import { ERASED_NAME, mentions, redactTrace, type Trace, UNKNOWN_SUBJECT } from '@shootday/core';
import type { AnyBulkWriteOperation, UpdateFilter } from 'mongodb';
import type { LogDocument, WholeDatabase } from '../database/database';
import type { WorkspaceLog } from '../sync/workspace-log';
import type { Redactions } from './redactions';

const aboutAny = (redactions: Redactions): { subjects: { $in: string[] } } => ({
  subjects: { $in: [...redactions.keys(), UNKNOWN_SUBJECT] },
});

/** A text is searched only for the people whom it is known to be about, so a name that is also a word does no harm. */
function among(redactions: Redactions, subjects: readonly string[] = []): Redactions {
  if (subjects.includes(UNKNOWN_SUBJECT)) return redactions;
  const own: Redactions = new Map();
  for (const id of subjects) {
    const redaction = redactions.get(id);
    if (redaction) own.set(id, redaction);
  }
  return own;
}

function namesAny(text: string, redactions: Redactions): boolean {
  return [...redactions.values()].some(({ identifiers }) => mentions(text, identifiers));
}

function updateOf({ trace, result }: LogDocument, redactions: Redactions): UpdateFilter<LogDocument> | undefined {
  if (trace) {
    const logged: Trace = JSON.parse(trace);
    const redacted = redactTrace(logged, redactions);
    if (redacted === logged) return undefined;
    return redacted ? { $set: { trace: JSON.stringify(redacted) } } : { $unset: { trace: true } };
  }
  if (!namesAny(result.message ?? '', redactions)) return undefined;
  return {
    $set: { 'result.message': 'It was about a person who has been erased.' },
    $unset: { 'result.reasons': true },
  };
}

/** Redacts the rows after one version, and returns the version that it reached. */
export async function redactLog(
  { log }: WholeDatabase,
  workspaceLog: WorkspaceLog,
  redactions: Redactions,
  after = 0,
): Promise<number> {
  const { workspaceId } = workspaceLog;
  // Until its checkpoint, a row's trace is the only copy of what it changed.
  const reached = await workspaceLog.checkpointer.run();
  const writes: AnyBulkWriteOperation<LogDocument>[] = [];
  for await (const row of log.find({ workspaceId, ...aboutAny(redactions), version: { $gt: after, $lte: reached } })) {
    const update = updateOf(row, among(redactions, row.subjects));
    if (update) writes.push({ updateOne: { filter: { _id: row._id, workspaceId }, update } });
  }
  if (writes.length > 0) await log.bulkWrite(writes, { ordered: false });
  return reached;
}

export async function redactNotices(
  database: WholeDatabase,
  workspaceLog: WorkspaceLog,
  redactions: Redactions,
): Promise<void> {
  const { workspaceId } = workspaceLog;
  const notices = database.records('notices');
  const naming = (await notices.find({ workspaceId, ...aboutAny(redactions) }).toArray()).filter(
    ({ title, body, subjects, shootId }) => {
      const here = [...among(redactions, subjects as string[])].filter(
        ([, each]) => (each.shootId ?? shootId) === shootId,
      );
      return namesAny(`${title}\n${body}`, new Map(here));
    },
  );
  const theirs = { workspaceId, _id: { $in: naming.map(({ _id }) => _id) } };
  // A dismissal stays, since it is how a device knows that its held action will never be applied.
  await notices.updateMany({ ...theirs, kind: { $ne: 'held_change_dismissed' } }, { $set: { removed: true } });
  // Ahead of every cursor, so that each device replaces its copy.
  await notices.updateMany(theirs, { $set: { title: ERASED_NAME, body: '', version: workspaceLog.version + 1 } });
}
