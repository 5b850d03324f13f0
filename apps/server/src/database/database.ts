import type { ActionResult, AnyRecord, CollectionName, Job } from '@shootday/core';
import { type Collection, type Db, MongoClient } from 'mongodb';
import { migrate } from './migrate';

/** A record as stored. `shootId` is its scope, where it belongs to a shoot. */
export type RecordDocument = AnyRecord & { _id: string; workspaceId: string; shootId?: string; version: number };

/** One a workspace. `version` rises with every action, and `epoch` is when a backup was last restored, in milliseconds. */
export interface CounterDocument {
  _id: string;
  workspaceId: string;
  version: number;
  epoch: string;
  /** Starts with the process that last wrote. It differs each time, so that every change event shows it. */
  stamp?: string;
}

export interface LogDocument {
  _id: string;
  workspaceId: string;
  version: number;
  type: string;
  actorId: string;
  receivedAt: Date;
  /** The scopes that it changed. */
  scopes: string[];
  result: ActionResult;
  /** An applied action's `Trace`, as JSON. */
  trace?: string;
}

export interface JobDocument extends Job {
  _id: string;
  workspaceId: string;
  /** When a worker may next take it: its turn, the end of a lease, or a retry. */
  dueAt: Date;
  attempts: number;
  /** The operator chose not to send it after a restore. */
  discarded?: boolean;
}

export interface SignInDocument {
  purpose: 'sign-in' | 'workspace';
  email?: string;
  onlyWorkspaceId?: string;
  codeHash?: string;
  linkHash: string;
  expiresAt: Date;
}

export interface LimitDocument {
  _id: string;
  used: number;
  expiresAt: Date;
}

export interface Database {
  client: MongoClient;
  db: Db;
  records(name: CollectionName): Collection<RecordDocument>;
  counters: Collection<CounterDocument>;
  log: Collection<LogDocument>;
  jobs: Collection<JobDocument>;
  signIns: Collection<SignInDocument>;
  limits: Collection<LimitDocument>;
}

/** Connects, and brings the database up to this program's format. */
export async function connectDatabase(url: string, beforeUpgrade?: (database: Database) => unknown): Promise<Database> {
  const client = await MongoClient.connect(url, {
    appName: 'shootday',
    ignoreUndefined: true,
    readConcernLevel: 'majority',
    writeConcern: { w: 'majority', journal: true },
    serverSelectionTimeoutMS: 15_000,
  });
  const db = client.db(client.options.dbName === 'test' ? 'shootday' : undefined);
  const database: Database = {
    client,
    db,
    records: (name) => db.collection(name),
    counters: db.collection('counters'),
    log: db.collection('actionLog'),
    jobs: db.collection('jobs'),
    signIns: db.collection('signIns'),
    limits: db.collection('limits'),
  };
  try {
    const { setName, msg } = await db.command({ hello: 1 });
    if (!setName && msg !== 'isdbgrid')
      throw new Error('It must be a replica set, because changes are written in transactions. One node is enough.');
    await migrate(db, () => beforeUpgrade?.(database));
    return database;
  } catch (error) {
    await client.close();
    throw error;
  }
}
