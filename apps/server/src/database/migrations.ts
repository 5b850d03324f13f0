import { collectionsIn } from '@shootday/core';
import type { MongoServerError } from 'mongodb';
import { FILE_FIELDS } from '../files/in-use';
import { addDeliveries } from './add-deliveries';
import { adoptOurDigits } from './currency-digits';
import type { WholeDatabase } from './database';
import { addSubjects } from './log-subjects';
import { addMembersToReports } from './report-members';

export interface Migration {
  name: string;
  /** It must be safe to run twice: two processes may start together, and one may die halfway. */
  up(database: WholeDatabase): Promise<unknown>;
}

function unlessMissing(error: MongoServerError): void {
  if (error.codeName !== 'IndexNotFound' && error.codeName !== 'NamespaceNotFound') throw error;
}

/** For what only the server stores. Records change by `UPGRADES` in core. Never rename one that was released. */
export const MIGRATIONS: readonly Migration[] = [
  {
    name: 'first indexes',
    up: ({ db }) =>
      Promise.all([
        db.collection('counters').createIndex({ workspaceId: 1 }),
        db.collection('actionLog').createIndex({ workspaceId: 1, version: 1 }),
        db.collection('actionLog').createIndex({ workspaceId: 1, scopes: 1, version: -1 }),
        db.collection('shoots').createIndex({ workspaceId: 1, version: 1 }),
        db.collection('shoots').createIndex({ workspaceId: 1, shooterIds: 1 }),
        db.collection('bookings').createIndex({ workspaceId: 1, email: 1 }),
        db.collection('presence').createIndex({ workspaceId: 1 }),
        db.collection('members').createIndex({ email: 1 }),
        db.collection('jobs').createIndex({ dueAt: 1 }),
        db.collection('signIns').createIndexes([{ key: { email: 1 } }, { key: { linkHash: 1 } }]),
        db.collection('limits').createIndex({ expiresAt: 1 }),
      ]),
  },
  {
    name: 'one action a version',
    async up({ db }) {
      const log = db.collection('actionLog');
      await log.createIndex({ workspaceId: 1, version: -1 }, { unique: true });
      await log.dropIndex('workspaceId_1_version_1').catch(unlessMissing);
    },
  },
  { name: 'currency digits', up: adoptOurDigits },
  { name: 'deliveries', up: addDeliveries },
  { name: 'subjects in the log', up: addSubjects },
  { name: 'members among the readers of reports', up: addMembersToReports },
  {
    name: 'undone actions',
    up: ({ log }) => log.createIndex({ undoes: 1 }, { sparse: true }),
  },
  {
    name: 'indexes with versions',
    up: ({ records }) =>
      Promise.all([
        records('releases').createIndex({ workspaceId: 1, version: 1 }),
        ...collectionsIn('shoot').map((name) =>
          records(name).dropIndex('workspaceId_1_shootId_1').catch(unlessMissing),
        ),
      ]),
  },
  {
    name: 'files by their hashes',
    async up({ records }) {
      for (const [name, path] of FILE_FIELDS) await records(name).createIndex({ [path]: 1 }, { sparse: true });
    },
  },
];
