import { COLLECTION_NAMES, COLLECTIONS } from '@shootday/core';
import type { Collection, Db } from 'mongodb';
import { MIGRATIONS } from './migrations';

export const DATABASE_FORMAT = MIGRATIONS.length;

const applied = (db: Db): Collection<{ _id: number; name: string }> => db.collection('migrations');

/** 0 for a new database. */
export async function formatOf(db: Db): Promise<number> {
  return (await applied(db).findOne({}, { sort: { _id: -1 } }))?._id ?? 0;
}

export async function migrate(db: Db, beforeUpgrade?: () => unknown, migrations = MIGRATIONS): Promise<void> {
  const format = await formatOf(db);
  if (format > migrations.length) {
    throw new Error(
      `This database was written by a newer Shootday (format ${format}; this one knows ${migrations.length}). Upgrade Shootday to open it.`,
    );
  }
  if (format > 0 && format < migrations.length) await beforeUpgrade?.();
  for (const [index, { name, up }] of migrations.entries()) {
    if (index < format) continue;
    await up(db);
    await applied(db).updateOne({ _id: index + 1 }, { $set: { name } }, { upsert: true });
  }

  // Every entity is read by its scope, so a new one needs no migration.
  const scopeKey = { workspace: {}, shoot: { shootId: 1 }, outbox: { memberId: 1, version: 1 } } as const;
  await Promise.all(
    COLLECTION_NAMES.map((name) =>
      db.collection(name).createIndex({ workspaceId: 1, ...scopeKey[COLLECTIONS[name].scope] }),
    ),
  );
}
