import { MINUTE, Refusal } from '@shootday/core';
import type { Database, LimitDocument } from '../database/database';
import type { Services } from '../services';

export interface Limit {
  name: string;
  max: number;
  minutes: number;
  message: string;
}

type Counting = Pick<Services, 'database' | 'clock'>;

function tooMany({ message }: Limit, { expiresAt }: LimitDocument, now: number): Refusal {
  return new Refusal('too_many', `${message} Try again in ${Math.ceil((expiresAt.getTime() - now) / MINUTE)} min.`);
}

/** Counts one use in the database, so that the limit holds across processes, and refuses past it. */
export async function countUse({ database, clock }: Counting, limit: Limit, key: string, uses = 1): Promise<void> {
  const now = clock();
  await database.limits.deleteMany({ expiresAt: { $lte: new Date(now) } });
  const counted = await database.limits.findOneAndUpdate(
    { _id: `${limit.name}/${key}` },
    { $inc: { used: uses }, $setOnInsert: { expiresAt: new Date(now + limit.minutes * MINUTE) } },
    { upsert: true, returnDocument: 'after' },
  );
  if (counted && counted.used > limit.max) throw tooMany(limit, counted, now);
}

/** For a limit that counts only failures: refuses once they are used up, and counts nothing. */
export async function requireUsesLeft({ database, clock }: Counting, limit: Limit, key: string): Promise<void> {
  const now = clock();
  const counted = await database.limits.findOne({ _id: `${limit.name}/${key}`, expiresAt: { $gt: new Date(now) } });
  if (counted && counted.used >= limit.max) throw tooMany(limit, counted, now);
}

export async function forgetUses(database: Database, limits: Limit[], key: string): Promise<void> {
  await database.limits.deleteMany({ _id: { $in: limits.map(({ name }) => `${name}/${key}`) } });
}
