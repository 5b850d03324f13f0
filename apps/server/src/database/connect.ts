import { MongoClient } from 'mongodb';
import type { WholeDatabase } from './database';
import { migrate } from './migrate';

/** Connects, and brings the database up to this program's format. */
export async function connectDatabase(
  url: string,
  beforeUpgrade?: (database: WholeDatabase) => unknown,
): Promise<WholeDatabase> {
  const client = await MongoClient.connect(url, {
    appName: 'shootday',
    ignoreUndefined: true,
    readConcernLevel: 'majority',
    writeConcern: { w: 'majority', journal: true },
    serverSelectionTimeoutMS: 15_000,
  });
  const db = client.db(client.options.dbName === 'test' ? 'shootday' : undefined);
  const database: WholeDatabase = {
    client,
    db,
    records: (name) => db.collection(name),
    counters: db.collection('counters'),
    log: db.collection('actionLog'),
    jobs: db.collection('jobs'),
    deliveries: db.collection('deliveries'),
    mailboxes: db.collection('mailboxes'),
    erasures: db.collection('erasures'),
    optOuts: db.collection('optOuts'),
    shortLinks: db.collection('shortLinks'),
    pushDevices: db.collection('pushDevices'),
    pushClaims: db.collection('pushClaims'),
    signIns: db.collection('signIns'),
    limits: db.collection('limits'),
    presence: db.collection('presence'),
    servers: db.collection('servers'),
  };
  try {
    const { setName, msg } = await db.command({ hello: 1 });
    if (!setName && msg !== 'isdbgrid')
      throw new Error('It must be a replica set, because changes are written in transactions. One node is enough.');
    await migrate(database, () => beforeUpgrade?.(database));
    return database;
  } catch (error) {
    await client.close();
    throw error;
  }
}
