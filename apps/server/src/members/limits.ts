import { MINUTE, Refusal } from '@shootday/core';
import type { Database } from '../database/database';

export interface Limit {
  name: string;
  most: number;
  minutes: number;
  message: string;
}

/** Counts one use in the database, so that the limit holds across processes, and refuses past it. */
export async function countUse(database: Database, now: number, limit: Limit, key: string): Promise<void> {
  await database.limits.deleteMany({ expiresAt: { $lte: new Date(now) } });
  const counted = await database.limits.findOneAndUpdate(
    { _id: `${limit.name}/${key}` },
    { $inc: { used: 1 }, $setOnInsert: { expiresAt: new Date(now + limit.minutes * MINUTE) } },
    { upsert: true, returnDocument: 'after' },
  );
  if (counted && counted.used > limit.most) {
    throw new Refusal(
      'too_many',
      `${limit.message} Try again in ${Math.ceil((counted.expiresAt.getTime() - now) / MINUTE)} min.`,
    );
  }
}

export async function forgetUses(database: Database, limits: Limit[], key: string): Promise<void> {
  await database.limits.deleteMany({ _id: { $in: limits.map(({ name }) => `${name}/${key}`) } });
}
