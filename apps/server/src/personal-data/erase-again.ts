import { randomUUID } from 'node:crypto';
import { jobKind, jobOf, type PersonalRecord } from '@shootday/core';
import type { Database } from '../database/database';
import { jobDocument } from '../jobs/job-document';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { erasePersonalData } from './erase';

const eraseAgainJob = jobKind<{ records: PersonalRecord[] }>('person.eraseAgain', 'quick');

/** A report's reader is known only by their address, which must not be kept. */
export async function rememberErasure(
  { erasures }: Database,
  workspaceId: string,
  erased: PersonalRecord[],
): Promise<void> {
  await erasures.insertOne({
    _id: randomUUID(),
    workspaceId,
    at: new Date(),
    records: erased.filter(({ email }) => !email),
  });
}

/** For a restored backup that was made at this time. The jobs run as the server starts. */
export async function queueErasuresSince({ counters, erasures, jobs }: Database, madeAt: Date): Promise<void> {
  const restored = { workspaceId: { $in: await counters.distinct('workspaceId') }, at: { $gte: madeAt } };
  for await (const { workspaceId, records } of erasures.find(restored))
    await jobs.insertOne(jobDocument(workspaceId, jobOf(eraseAgainJob, { records }), new Date(0)));
}

export function eraseAgain(services: Services): JobHandler {
  return handleJob(eraseAgainJob, {
    run: ({ records }, workspaceLog) => erasePersonalData(services, workspaceLog, records),
  });
}
