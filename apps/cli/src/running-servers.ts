import { randomUUID } from 'node:crypto';
import { SECOND } from '@shootday/core';
import type { WholeDatabase } from '@shootday/server';

const BEAT_MS = 5 * SECOND;

/** Lets commands on any machine see that a server is using the database. The returned function withdraws that. */
export async function announceServer(database: WholeDatabase): Promise<() => Promise<unknown>> {
  const _id = randomUUID();
  // A missed beat is made up by the next.
  const beat = (): Promise<unknown> =>
    database.servers.updateOne({ _id }, { $set: { heardAt: new Date() } }, { upsert: true }).catch(() => undefined);
  const timer = setInterval(beat, BEAT_MS);
  await beat();
  return () => {
    clearInterval(timer);
    return database.servers.deleteOne({ _id });
  };
}

export async function anyServerRuns(database: WholeDatabase): Promise<boolean> {
  return (await database.servers.countDocuments({ heardAt: { $gt: new Date(Date.now() - 3 * BEAT_MS) } })) > 0;
}
