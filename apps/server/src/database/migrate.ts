import { COLLECTION_NAMES, COLLECTIONS, UPGRADES, type Upgrade, withHeldActions } from '@shootday/core';
import type { Collection, Db } from 'mongodb';
import { checkpointEveryWorkspace } from '../sync/checkpointer';
import type { WholeDatabase } from './database';
import { moveDaysIntoProjects } from './days-into-projects';
import { MIGRATIONS, type Migration } from './migrations';
import { upgradeRecords } from './upgrade-records';

export function migrationsWith(upgrades: readonly Upgrade[]): Migration[] {
  return MIGRATIONS.concat(
    upgrades
      .flatMap(withHeldActions)
      .map((upgrade) => ({ name: upgrade.name, up: (database) => upgradeRecords(database, upgrade) })),
    // It runs today's actions, so it needs today's shapes.
    { name: 'days into projects', up: moveDaysIntoProjects },
  );
}

export const DATABASE_FORMAT = migrationsWith(UPGRADES).length;

const applied = (db: Db): Collection<{ _id: number; name: string }> => db.collection('migrations');

/** How many migrations it has had: 0 for a new database. */
export function formatOf(db: Db): Promise<number> {
  return applied(db).countDocuments();
}

export async function migrate(
  database: WholeDatabase,
  beforeUpgrade?: () => unknown,
  migrations = migrationsWith(UPGRADES),
): Promise<void> {
  const { db } = database;
  const done = await applied(db).distinct('name');
  if (done.length > migrations.length) {
    throw new Error(
      `This database was written by a newer Shootday (format ${done.length}; this one knows ${migrations.length}). Upgrade Shootday to open it.`,
    );
  }
  const due = migrations.filter(({ name }) => !done.includes(name));
  if (done.length > 0 && due.length > 0) {
    await beforeUpgrade?.();
    // Rows that a crash left without a checkpoint are in the old shape.
    await checkpointEveryWorkspace(database);
  }
  for (const [index, { name, up }] of due.entries()) {
    await up(database);
    await applied(db).updateOne({ _id: done.length + index + 1 }, { $set: { name } }, { upsert: true });
  }

  // Every entity is read by its scope, so a new one needs no migration.
  const scopeKey = {
    workspace: { version: 1 },
    project: { projectId: 1, version: 1 },
    shoot: { shootId: 1, version: 1 },
    outbox: { memberId: 1, version: 1 },
  } as const;
  await Promise.all(
    COLLECTION_NAMES.map((name) =>
      db.collection(name).createIndex({ workspaceId: 1, ...scopeKey[COLLECTIONS[name].scope] }),
    ),
  );
}
