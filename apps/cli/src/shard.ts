import { connectDatabase, shardByWorkspace } from '@shootday/server';
import { readSettings } from './settings';

export async function shard(): Promise<void> {
  const { MONGODB_URL } = readSettings();
  if (!MONGODB_URL) throw new Error('Set MONGODB_URL to a sharded cluster’s mongos.');
  const database = await connectDatabase(MONGODB_URL);
  await shardByWorkspace(database).finally(() => database.client.close());
  console.log('The database is sharded by workspace.');
}
