import { type FieldChange, subjectsOfChange, type Trace, UNKNOWN_SUBJECT } from '@shootday/core';
import type { AnyBulkWriteOperation } from 'mongodb';
import type { LogDocument, WholeDatabase } from './database';

const ROWS_A_WRITE = 2000;

function subjectsOfRow({ trace, result }: LogDocument): string[] {
  const changes: FieldChange[] = trace ? (JSON.parse(trace) as Trace).changes : [];
  if (changes.length === 0) return trace || result.message ? [UNKNOWN_SUBJECT] : [];
  // A summary names the shooter who was given a shot.
  const shooterIds = changes.flatMap(({ after }) => (typeof after.shooterId === 'string' ? after.shooterId : []));
  return [...new Set([...changes.flatMap(subjectsOfChange), ...shooterIds])];
}

/** Gives subjects to the log rows and notices that were written without them. */
export async function addSubjects({ log, jobs, records }: WholeDatabase): Promise<void> {
  // An erasure used to log what it took away, and leave it to a job to clear that.
  for (const { _id, workspaceId, payload } of await jobs.find({ kind: 'person.eraseTraces' }).toArray()) {
    const $in = (payload as { ids: string[] }).ids.map((id) => new RegExp(id));
    await log.updateMany({ workspaceId, trace: { $in } }, { $unset: { trace: true } });
    await jobs.deleteOne({ _id });
  }

  // An unscheduled scene used to hold a copy of its location. That copy has no id, so no erasure could find its contact.
  for await (const { _id, workspaceId, trace = '' } of log.find({ trace: /"collection":"unscheduledScenes"/ })) {
    const without = JSON.stringify(JSON.parse(trace), (field, value) => (field === 'location' ? undefined : value));
    await log.updateOne({ _id, workspaceId }, { $set: { trace: without } });
  }

  const lacking = { subjects: { $exists: false } };
  const writes: AnyBulkWriteOperation<LogDocument>[] = [];
  for await (const row of log.find(lacking)) {
    const subjects = subjectsOfRow(row);
    const filter = { _id: row._id, workspaceId: row.workspaceId };
    if (subjects.length > 0) writes.push({ updateOne: { filter, update: { $set: { subjects } } } });
    if (writes.length === ROWS_A_WRITE) await log.bulkWrite(writes.splice(0));
  }
  if (writes.length > 0) await log.bulkWrite(writes);

  const notices = records('notices');
  const aboutOne = { kind: { $in: ['callsheet_problem', 'held_change_dismissed'] }, subjectId: { $exists: true } };
  await notices.updateMany({ ...lacking, ...aboutOne }, [{ $set: { subjects: ['$subjectId'] } }]);
  await notices.updateMany(lacking, { $set: { subjects: [UNKNOWN_SUBJECT] } });

  // Most rows are about takes and shots, and cost the index nothing.
  const partialFilterExpression = { subjects: { $exists: true } };
  for (const collection of [log, notices])
    await collection.createIndex({ workspaceId: 1, subjects: 1 }, { partialFilterExpression });
}
