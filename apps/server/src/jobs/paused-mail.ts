import { LANES_PAUSED_BY_RESTORE } from '@shootday/core';
import type { Database } from '../database/database';

/** The `dueAt` of a job that waits for the operator. */
export const PAUSED = new Date('9999-01-01');

const MAIL_AND_TEXTS = { lane: { $in: LANES_PAUSED_BY_RESTORE } };

export async function pauseMail({ jobs }: Database): Promise<void> {
  await jobs.updateMany(MAIL_AND_TEXTS, { $set: { dueAt: PAUSED } });
}

export function countPausedMail({ jobs }: Database): Promise<number> {
  return jobs.countDocuments({ dueAt: PAUSED });
}

/** Sends the paused mail, or lets each one fail where its sender can see it. Returns how many there were. */
export async function decidePausedMail({ jobs }: Database, verdict: 'send' | 'discard'): Promise<number> {
  const { modifiedCount } = await jobs.updateMany(
    { dueAt: PAUSED },
    { $set: { dueAt: new Date(0), discarded: verdict === 'discard' } },
  );
  return modifiedCount;
}

/** Tries all the mail that is between attempts at once. Returns how many there were. */
export async function retryMail({ jobs }: Database): Promise<number> {
  const waiting = { ...MAIL_AND_TEXTS, failed: true, dueAt: { $lt: PAUSED } } as const;
  return (await jobs.updateMany(waiting, { $set: { dueAt: new Date(0) } })).matchedCount;
}
